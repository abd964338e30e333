import { getIslandTime, NEARBY_RADIUS_METERS, type SortOrder } from '@kerasma/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchResults } from '../../../hooks/useCatalogQuery';
import { selectRestaurants } from '../../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectIslandPosition } from '../../../store/location.slice';
import { IconButton } from '../../controls/IconButton';
import { CatalogPlaceholder } from '../../feedback/CatalogPlaceholder';
import { Screen } from '../../layout/Screen';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { useSheet } from '../../sheets/useSheet';
import type { FilterProps } from '../filterEdits';
import { EmptyResults } from './EmptyResults';
import { FilterSheet } from './FilterSheet';
import { QuickFilters } from './QuickFilters';
import type { RadiusLimit } from './radius';
import { ResultsList } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { ResultsNotices } from './ResultsNotices';
import { ResultsSkeleton } from './ResultsSkeleton';
import { ResultsToolbar, type ViewMode } from './ResultsToolbar';

interface ResultsViewProps extends FilterProps {
  title: string;
  initialSort?: SortOrder;
  radiusLimit?: RadiusLimit;
}

/** The whole of the Results screen, and of Nearby once it has a position. */
export function ResultsView({
  title,
  initialSort = 'relevance',
  radiusLimit,
  ...filterProps
}: ResultsViewProps): ReactElement {
  const { t } = useTranslation();
  const { filter } = filterProps;
  const filterSheet = useSheet();
  const hasCatalog = useAppSelector(state => selectRestaurants(state).length > 0);
  const hasPosition = useAppSelector(state => selectIslandPosition(state) !== undefined);
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const [chosenSort, setChosenSort] = useState(initialSort);

  const sort = chosenSort === 'distance' && !hasPosition ? 'relevance' : chosenSort;
  const radiusMeters = radiusLimit?.isEnabled ? NEARBY_RADIUS_METERS : undefined;
  const query = useMemo(() => ({ filter, sort, radiusMeters }), [filter, sort, radiusMeters]);
  const results = useSearchResults(query);
  const statusTime = useMemo(
    () => (filter.openAt ? getIslandTime(new Date(filter.openAt)) : undefined),
    [filter.openAt],
  );

  function renderBody(): ReactElement {
    if (!hasCatalog) return <CatalogPlaceholder skeleton={<ResultsSkeleton />} />;
    if (results.length === 0) {
      return (
        <>
          <QuickFilters hasSuggestions={false} radiusLimit={radiusLimit} {...filterProps} />
          <ResultsNotices />
          <EmptyResults radiusLimit={radiusLimit} {...filterProps} />
        </>
      );
    }
    return (
      <>
        <ResultsToolbar
          resultCount={results.length}
          sort={sort}
          hasPosition={hasPosition}
          viewMode={viewMode}
          onSortChange={setChosenSort}
          onViewModeChange={setViewMode}
        />
        {viewMode === 'list' ? (
          <>
            <QuickFilters hasSuggestions radiusLimit={radiusLimit} {...filterProps} />
            <ResultsList query={query} results={results} statusTime={statusTime} />
          </>
        ) : (
          <>
            <ResultsNotices statusTime={statusTime} />
            <ResultsMap filter={filter} results={results} statusTime={statusTime} />
          </>
        )}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title}>
        {hasCatalog && <IconButton icon="filters" label={t('search.filters')} onPress={filterSheet.open} />}
      </ScreenHeader>
      {renderBody()}
      <FilterSheet controller={filterSheet} resultCount={results.length} {...filterProps} />
    </Screen>
  );
}
