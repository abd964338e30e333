import { EMPTY_SEARCH_FILTER, type SearchFilter, type SortOrder } from '@kerasma/shared';
import { useAppNavigation } from '../../navigation/routes';

type OpenResults = (title: string, filter: Partial<SearchFilter>, sort?: SortOrder) => void;

/** Returns a function that opens Results with a filter of its own, leaving the Search tab's filter alone. */
export function useOpenResults(): OpenResults {
  const navigation = useAppNavigation();
  return (title, filter, sort) =>
    navigation.navigate('Results', { title, sort, filter: { ...EMPTY_SEARCH_FILTER, ...filter } });
}
