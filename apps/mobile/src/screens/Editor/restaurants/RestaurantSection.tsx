import type { RestaurantStatus } from '@kerasma/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListEditorRestaurantsInfiniteQuery } from '../../../api/editorRestaurants.api';
import { SearchField } from '../../../components/forms/SearchField';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { RestaurantList } from './RestaurantList';
import { StatusChips } from './StatusChips';
import { UnsavedDraftsCard } from './UnsavedDraftsCard';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

export function RestaurantSection(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<RestaurantStatus>();
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const filter = useMemo(() => ({ status, query }), [status, query]);
  const { data, currentData, isError } = useListEditorRestaurantsInfiniteQuery(filter);
  // `data` holds the previous filter's counts while a request is in flight, which keeps the chips from jumping.
  const statusCounts = (isError ? currentData : data)?.pages[0]?.statusCounts;

  function resetFilter(): void {
    setSearchText('');
    setStatus(undefined);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('editor.restaurants.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <StatusChips value={status} counts={statusCounts} onChange={setStatus} />
      <UnsavedDraftsCard />
      <RestaurantList filter={filter} onResetFilter={resetFilter} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
