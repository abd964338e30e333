import { listFilterCriteria, type SearchFilter, type SortOrder } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFilterCriterion } from '../../components/search/filterEdits';
import { ResultsView } from '../../components/search/results/ResultsView';
import { useLocalFilter, useStoredFilter } from '../../components/search/useFilter';
import { useSearchLabels } from '../../components/search/useSearchLabels';
import type { ScreenProps } from '../../navigation/routes';

interface ResultsOptions {
  sort?: SortOrder;
  title?: string;
}

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactElement {
  const { filter, ...options } = route.params ?? {};
  // Navigating to a Results screen that is already on top changes its parameters without mounting it again.
  const key = JSON.stringify(route.params);

  return filter ? (
    <LocalFilterResults key={key} initialFilter={filter} {...options} />
  ) : (
    <StoredFilterResults key={key} {...options} />
  );
}

function StoredFilterResults({ sort, title }: ResultsOptions): ReactElement {
  const filterProps = useStoredFilter();
  const defaultTitle = useDefaultTitle(filterProps.filter);
  return <ResultsView title={title ?? defaultTitle} initialSort={sort} {...filterProps} />;
}

function LocalFilterResults({
  initialFilter,
  sort,
  title,
}: ResultsOptions & { initialFilter: SearchFilter }): ReactElement {
  const filterProps = useLocalFilter(initialFilter);
  const defaultTitle = useDefaultTitle(filterProps.filter);
  const isTitleAccurate = listFilterCriteria(initialFilter).every(criterion =>
    hasFilterCriterion(filterProps.filter, criterion),
  );
  return (
    <ResultsView
      title={title && isTitleAccurate ? title : defaultTitle}
      initialSort={sort}
      {...filterProps}
    />
  );
}

/** Names the region or the area when the filter has exactly one. */
function useDefaultTitle({ regions, area }: SearchFilter): string {
  const { t } = useTranslation();
  const { formatCriterion } = useSearchLabels();
  const [region, secondRegion] = regions;

  if (!region || secondRegion) return t('results.title');
  return formatCriterion(area ? { kind: 'area', area } : { kind: 'region', region });
}
