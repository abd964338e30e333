import { CUISINES } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { selectRestaurants } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, CUISINE_ICONS, RADII } from '../../theme';
import { DiscoverSection } from './DiscoverSection';
import { useOpenResults } from './useOpenResults';

/** Omits the cuisines that no restaurant serves. */
const selectCuisineCounts = createSelector([selectRestaurants], restaurants =>
  CUISINES.map(cuisine => ({
    cuisine,
    count: restaurants.filter(restaurant => restaurant.cuisines.includes(cuisine)).length,
  })).filter(({ count }) => count > 0),
);

export function CuisineSection(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openResults = useOpenResults();
  const cuisineCounts = useAppSelector(selectCuisineCounts);

  return (
    <DiscoverSection title={t('discover.cuisines')} isCarousel>
      {cuisineCounts.map(({ cuisine, count }) => (
        <Touchable
          key={cuisine}
          onPress={() => openResults(t(`cuisines.${cuisine}`), { cuisines: [cuisine] })}
          style={styles.card}
        >
          <Icon name={CUISINE_ICONS[cuisine]} size={21} color="accent" />
          <AppText variant="bodyStrong" style={styles.name}>
            {t(`cuisines.${cuisine}`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('discover.placeCount', { count })}
          </AppText>
        </Touchable>
      ))}
    </DiscoverSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minWidth: 102,
    alignItems: 'flex-start',
    gap: 1,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.tile,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { marginTop: 4 },
}));
