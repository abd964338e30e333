import { REGIONS, type Region } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackgroundImage } from '../../components/BackgroundImage';
import { Touchable } from '../../components/controls/Touchable';
import { PhotoScrim } from '../../components/PhotoScrim';
import { REGION_IMAGES } from '../../components/regionImages';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../theme';

export function RegionTiles({ onSelect }: { onSelect: (region: Region) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {REGIONS.map(region => (
        <Touchable key={region} onPress={() => onSelect(region)} style={styles.tile}>
          <BackgroundImage source={REGION_IMAGES[region]} />
          <PhotoScrim edge="bottom" height="60%" />
          <AppText
            variant="rowTitle"
            color="white"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.name}
          >
            {t(`regions.${region}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    width: 420,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    gap: SPACING.md,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    height: 112,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.black,
  },
  name: { margin: SPACING.md },
}));
