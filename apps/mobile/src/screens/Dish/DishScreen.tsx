import { EMPTY_SEARCH_FILTER, GLOSSARY, groupRestaurantsByGlossaryEntry } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { ListDivider } from '../../components/layout/Divider';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RestaurantRow } from '../../components/restaurant/RestaurantRow';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSearchResults } from '../../hooks/useCatalogQuery';
import { useOpenRestaurant } from '../../hooks/useOpenRestaurant';
import type { ScreenProps } from '../../navigation/routes';
import { selectRestaurants } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { SCREEN_MARGIN } from '../../theme';
import { DishHeader } from './DishHeader';

const selectRestaurantsByEntryId = createSelector([selectRestaurants], groupRestaurantsByGlossaryEntry);

export function DishScreen({ route: { params } }: ScreenProps<'Dish'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const openRestaurant = useOpenRestaurant();
  const entry = GLOSSARY.find(({ id }) => id === params.entryId);
  const servingRestaurants = useAppSelector(state => selectRestaurantsByEntryId(state).get(params.entryId));
  const allResults = useSearchResults({ filter: EMPTY_SEARCH_FILTER, sort: 'distance' });

  const results = useMemo(() => {
    const restaurants = new Set(servingRestaurants);
    return allResults.filter(result => restaurants.has(result.restaurant));
  }, [allResults, servingRestaurants]);

  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} />
      <List
        data={results}
        keyExtractor={result => result.restaurant.id}
        renderItem={({ item }) => (
          <RestaurantRow
            restaurant={item.restaurant}
            distanceMeters={item.distanceMeters}
            onPress={openRestaurant}
          />
        )}
        ItemSeparatorComponent={ListDivider}
        ListHeaderComponent={entry && <DishHeader entry={entry} restaurantCount={results.length} />}
        ListEmptyComponent={
          <Banner
            icon="info"
            title={t('glossary.notServed.title')}
            message={t('glossary.notServed.message')}
            style={styles.banner}
          />
        }
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN },
});
