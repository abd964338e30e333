import type { SearchFilter } from '@kerasma/shared';
import { useState } from 'react';
import { selectNowMs } from '../../store/deviceStatus.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchFilterChanged, selectSearchFilter } from '../../store/search.slice';
import { removeExpiredTime, type FilterProps } from './filterEdits';

/** The Search tab's filter, which survives a restart. */
export function useStoredFilter(): FilterProps {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectSearchFilter);
  return { filter, onFilterChange: changedFilter => void dispatch(searchFilterChanged(changedFilter)) };
}

/** A filter that lasts as long as the calling screen. */
export function useLocalFilter(initialFilter: SearchFilter): FilterProps {
  const nowMs = useAppSelector(selectNowMs);
  const [editedFilter, setEditedFilter] = useState(initialFilter);
  const filter = removeExpiredTime(editedFilter, nowMs);
  if (filter !== editedFilter) setEditedFilter(filter);
  return { filter, onFilterChange: setEditedFilter };
}
