import { RESTAURANT_STATUSES, type EditorRestaurantPage, type RestaurantStatus } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip';
import { ChipScroller } from '../../../components/controls/ChipGroup';

interface StatusChipsProps {
  /** Undefined selects every status. */
  value: RestaurantStatus | undefined;
  counts: EditorRestaurantPage['statusCounts'] | undefined;
  onChange: (status: RestaurantStatus | undefined) => void;
}

export function StatusChips({ value, counts, onChange }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();

  function getLabel(status: RestaurantStatus): string {
    const label = t(`editor.restaurants.filters.${status}`);
    return counts ? t('editor.labelWithCount', { label, count: counts[status] }) : label;
  }

  return (
    <ChipScroller>
      <Chip
        role="radio"
        label={t('editor.restaurants.all')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {RESTAURANT_STATUSES.map(status => (
        <Chip
          key={status}
          role="radio"
          label={getLabel(status)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipScroller>
  );
}
