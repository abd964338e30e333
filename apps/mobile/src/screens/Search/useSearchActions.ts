import type { AreaSummary, SearchFilter } from '@kerasma/shared';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { setFilterArea } from '../../components/search/filterEdits';
import { useAppNavigation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { querySubmitted, searchFilterChanged, selectSearchFilter } from '../../store/search.slice';

/** Each action leaves the Search screen, and adds its text or `name` to the recent searches. */
export interface SearchActions {
  searchText: (text: string) => void;
  searchArea: (summary: AreaSummary, name: string) => void;
  openRestaurant: (restaurantId: string, name: string) => void;
}

/** Reads the filter from the store when called, so that the actions keep their identity while the diner types. */
export function useSearchActions(stopTyping: () => void): SearchActions {
  const store = useAppStore();
  const navigation = useAppNavigation();

  return useMemo(() => {
    const getFilter = (): SearchFilter => selectSearchFilter(store.getState());

    function showResults(filter: SearchFilter, recentQuery: string): void {
      store.dispatch(searchFilterChanged(filter));
      store.dispatch(querySubmitted(recentQuery));
      stopTyping();
      navigation.navigate('Results');
    }

    return {
      searchText: text => showResults({ ...getFilter(), query: text }, text),
      searchArea: (summary, name) =>
        showResults(setFilterArea({ ...getFilter(), query: '', regions: [] }, summary), name),
      openRestaurant(restaurantId, name) {
        store.dispatch(querySubmitted(name));
        Keyboard.dismiss();
        navigation.navigate('RestaurantDetail', { restaurantId });
      },
    };
  }, [store, navigation, stopTyping]);
}
