import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackgroundImage } from '../../components/BackgroundImage';
import { Touchable } from '../../components/controls/Touchable';
import { PhotoScrim } from '../../components/PhotoScrim';
import { REGION_IMAGES } from '../../components/regionImages';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { DiscoverSection } from './DiscoverSection';
import { selectRegionCounts } from './restaurantCounts';
import { useOpenResults } from './useOpenResults';

export function RegionSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openResults = useOpenResults();
  const regionCounts = useAppSelector(selectRegionCounts);

  return (
    <DiscoverSection title={t('discover.explore')}>
      <View style={styles.grid}>
        {regionCounts.map(({ region, count }) => (
          <Touchable
            key={region}
            onPress={() => openResults(t(`regions.${region}`), { regions: [region] })}
            style={styles.tile}
          >
            <BackgroundImage source={REGION_IMAGES[region]} />
            <PhotoScrim edge="bottom" height="70%" opacity={0.8} />
            <AppText variant="rowTitle" color="white">
              {t(`regions.${region}`)}
            </AppText>
            <AppText variant="caption" color="white">
              {t('discover.placeCount', { count })}
            </AppText>
          </Touchable>
        ))}
      </View>
    </DiscoverSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: 118,
    justifyContent: 'flex-end',
    gap: 2,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.black,
  },
}));
