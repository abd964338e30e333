import { listFilterCriteria, type FilterCriterion } from '@kerasma/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../theme';
import { Chip } from '../../controls/Chip';
import { ChipScroller } from '../../controls/ChipGroup';
import { CriterionChip } from '../CriterionChip';
import { getCriterionKey, type FilterProps } from '../filterEdits';
import { NEARBY_RADIUS_KILOMETERS, type RadiusLimit } from './radius';

const SUGGESTED_CRITERIA: FilterCriterion[] = [
  { kind: 'openNow' },
  { kind: 'feature', feature: 'seaView' },
  { kind: 'feature', feature: 'parking' },
  { kind: 'feature', feature: 'outdoorSeating' },
  { kind: 'feature', feature: 'vegetarianOptions' },
];

const CRITERION_ICONS: Partial<Record<FilterCriterion['kind'], IconName>> = {
  query: 'search',
  area: 'pin',
  openAt: 'clock',
};

interface QuickFiltersProps extends FilterProps {
  hasSuggestions: boolean;
  radiusLimit?: RadiusLimit;
}

/** The active criteria, then common ones to add. */
export function QuickFilters({
  filter,
  onFilterChange,
  hasSuggestions,
  radiusLimit,
}: QuickFiltersProps): ReactElement {
  const { t } = useTranslation();
  // A pressed suggestion keeps its position, so that it does not scroll out of view.
  const [pressedKeys, setPressedKeys] = useState<ReadonlySet<string>>(new Set());
  const leadingCriteria = listFilterCriteria(filter).filter(
    criterion => !hasSuggestions || !pressedKeys.has(getCriterionKey(criterion)),
  );
  const leadingKeys = leadingCriteria.map(getCriterionKey);
  const suggestions = hasSuggestions
    ? SUGGESTED_CRITERIA.filter(criterion => !leadingKeys.includes(getCriterionKey(criterion)))
    : [];

  return (
    <ChipScroller>
      {radiusLimit && (
        <Chip
          icon="locate"
          label={t('results.withinRadius', { kilometers: NEARBY_RADIUS_KILOMETERS })}
          isSelected={radiusLimit.isEnabled}
          onPress={() => radiusLimit.onChange(!radiusLimit.isEnabled)}
        />
      )}
      {leadingCriteria.map(criterion => (
        <CriterionChip
          key={getCriterionKey(criterion)}
          criterion={criterion}
          icon={CRITERION_ICONS[criterion.kind]}
          isRemovable
          filter={filter}
          onFilterChange={onFilterChange}
        />
      ))}
      {suggestions.map(criterion => (
        <CriterionChip
          key={getCriterionKey(criterion)}
          criterion={criterion}
          filter={filter}
          onFilterChange={changedFilter => {
            setPressedKeys(new Set(pressedKeys).add(getCriterionKey(criterion)));
            onFilterChange(changedFilter);
          }}
        />
      ))}
    </ChipScroller>
  );
}
