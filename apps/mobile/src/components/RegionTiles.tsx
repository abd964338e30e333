import { REGIONS, type Region } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { selectRestaurants } from '../store/catalog/catalog.selectors';
import { useAppSelector } from '../store/hooks';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { BackgroundImage } from './BackgroundImage';
import { Touchable } from './controls/Touchable';
import { PhotoScrim } from './PhotoScrim';
import { REGION_IMAGES } from './regionImages';

const selectRegionCounts = createSelector([selectRestaurants], restaurants =>
  REGIONS.map(region => ({
    region,
    count: restaurants.filter(restaurant => restaurant.region === region).length,
  })),
);

export function RegionTiles({ onSelect }: { onSelect: (region: Region) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const regionCounts = useAppSelector(selectRegionCounts);
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.grid}>
      {regionCounts.map(({ region, count }) => (
        <Touchable
          key={region}
          onPress={() => onSelect(region)}
          style={[styles.tile, isLargeText && styles.wideTile]}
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
  );
}

const useStyles = createThemedStyles(colors => ({
  // The width lets the grid fill a parent that sizes itself to its content.
  grid: { width: 600, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '47%',
    minHeight: 118,
    justifyContent: 'flex-end',
    gap: 2,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.black,
  },
  wideTile: { flexBasis: '100%', minHeight: 160 },
}));
