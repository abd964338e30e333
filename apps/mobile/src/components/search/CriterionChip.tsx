import type { FilterCriterion } from '@kerasma/shared';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../controls/Chip';
import { hasFilterCriterion, toggleFilterCriterion, type FilterProps } from './filterEdits';
import { useSearchLabels } from './useSearchLabels';

interface CriterionChipProps extends FilterProps, Omit<ComponentProps<typeof Chip>, 'label'> {
  criterion: FilterCriterion;
}

/** Adds `criterion` to the filter, or removes it. */
export function CriterionChip({
  criterion,
  filter,
  onFilterChange,
  ...props
}: CriterionChipProps): ReactElement {
  const { t } = useTranslation();
  const label = useSearchLabels().formatCriterion(criterion);

  return (
    <Chip
      label={label}
      aria-label={
        criterion.kind === 'priceLevel'
          ? `${label}, ${t(`restaurant.priceLevel.${criterion.priceLevel}`)}`
          : label
      }
      isSelected={hasFilterCriterion(filter, criterion)}
      onPress={() => onFilterChange(toggleFilterCriterion(filter, criterion))}
      {...props}
    />
  );
}
