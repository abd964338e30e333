import { getSearchCompletions } from '@kerasma/shared';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/controls/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import { selectCatalogIndex, selectSyncedVoteCounts } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { AreaSection } from './AreaSection';
import { RestaurantCompletion } from './RestaurantCompletion';
import { RowSection } from './RowSection';
import type { SearchActions } from './useSearchActions';

interface CompletionsProps {
  text: string;
  actions: SearchActions;
}

export const Completions = memo(function Completions({ text, actions }: CompletionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const voteCountsById = useAppSelector(selectSyncedVoteCounts);
  const { restaurants, areas, dishes } = useMemo(
    () => getSearchCompletions(catalogIndex, text, voteCountsById),
    [catalogIndex, text, voteCountsById],
  );

  // A cuisine or a combination of words can have results without having completions.
  if (restaurants.length + areas.length + dishes.length === 0) {
    return (
      <>
        <ListRow
          icon="search"
          label={t('search.completions.searchFor', { text })}
          onPress={() => actions.searchText(text)}
        />
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t('search.completions.none')}
        </AppText>
      </>
    );
  }
  return (
    <>
      <AreaSection title={t('search.completions.areas')} areas={areas} onSelect={actions.searchArea} />
      <RowSection title={t('search.completions.restaurants')}>
        {restaurants.map(restaurant => (
          <RestaurantCompletion
            key={restaurant.id}
            restaurant={restaurant}
            onPress={() => actions.openRestaurant(restaurant.id, formatName(restaurant))}
          />
        ))}
      </RowSection>
      <RowSection title={t('search.completions.dishes')}>
        {dishes.map(dish => (
          <ListRow
            key={dish.name}
            icon="restaurant"
            label={formatName(dish)}
            description={t('restaurant.count', { count: dish.restaurantCount })}
            onPress={() => actions.searchText(formatName(dish))}
          />
        ))}
      </RowSection>
    </>
  );
});

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xl, textAlign: 'center' },
});
