import {
  EMPTY_SEARCH_FILTER,
  findMostRestrictiveCriterion,
  NEARBY_RADIUS_METERS,
  removeFilterCriterion,
} from '@kerasma/shared';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogQuery, useSearchResults } from '../../../hooks/useCatalogQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectCatalogIndex } from '../../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../feedback/EmptyState';
import type { FilterProps } from '../filterEdits';
import { useSearchLabels } from '../useSearchLabels';
import { NEARBY_RADIUS_KILOMETERS, type RadiusLimit } from './radius';

interface EmptyResultsProps extends FilterProps {
  radiusLimit?: RadiusLimit;
}

/** Offers the criterion whose removal helps most, or else the nearest match beyond the radius. */
export function EmptyResults({ filter, onFilterChange, radiusLimit }: EmptyResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatDistance } = useFormatters();
  const { formatCriterion } = useSearchLabels();
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const radiusMeters = radiusLimit?.isEnabled ? NEARBY_RADIUS_METERS : undefined;
  const query = useCatalogQuery({ filter, sort: 'distance', radiusMeters });
  const removal = useMemo(() => findMostRestrictiveCriterion(catalogIndex, query), [catalogIndex, query]);
  const [nearest] = useSearchResults({ filter, sort: 'distance' });

  if (!removal && radiusLimit && nearest?.distanceMeters !== undefined) {
    return (
      <EmptyState
        icon="road"
        title={t('results.nothingNearby.title', { kilometers: NEARBY_RADIUS_KILOMETERS })}
        message={t('results.nothingNearby.message', {
          name: formatName(nearest.restaurant),
          distance: formatDistance(nearest.distanceMeters),
        })}
      >
        <Button label={t('results.nothingNearby.showNearest')} onPress={() => radiusLimit.onChange(false)} />
      </EmptyState>
    );
  }

  const criterion = removal ? formatCriterion(removal.criterion) : '';
  return (
    <EmptyState
      icon="search"
      title={t('results.empty.title')}
      message={
        removal
          ? t('results.empty.withoutCriterion', { criterion, count: removal.resultCount })
          : t('results.empty.startAgain')
      }
    >
      <Button label={t('common.reset')} onPress={() => onFilterChange(EMPTY_SEARCH_FILTER)} />
      {removal && (
        <Button
          variant="tinted"
          label={t('results.empty.removeCriterion', { criterion })}
          onPress={() => onFilterChange(removeFilterCriterion(filter, removal.criterion))}
        />
      )}
    </EmptyState>
  );
}
