import { MONTHS } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { TextButton } from '../../../components/controls/TextButton';
import { useFormatters } from '../../../i18n/useFormatters';
import { FieldSection } from '../fields/FieldSection';
import { useChipColumnStyle } from '../fields/useChipColumnStyle';
import { useFormField } from '../fields/useFormField';
import { toggleOption } from '../listEdits';

export function SeasonField(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatSeason } = useFormatters();
  const chipStyle = useChipColumnStyle(4);
  const requiredMessage = t('restaurantForm.required.seasonMonths');
  const { value, updateValue, getError } = useFormField('seasonMonths', requiredMessage);
  const isAllYear = value.length === MONTHS.length;

  return (
    <FieldSection
      name="seasonMonths"
      hint={formatSeason(value) || requiredMessage}
      error={getError()}
      accessory={
        <TextButton
          label={isAllYear ? t('common.clear') : t('calendar.allYear')}
          onPress={() => updateValue(() => (isAllYear ? [] : [...MONTHS]))}
        />
      }
    >
      <ChipGroup>
        {MONTHS.map(month => (
          <Chip
            key={month}
            label={formatMonth(month, 'short')}
            aria-label={formatMonth(month)}
            isSelected={value.includes(month)}
            onPress={() => updateValue(months => toggleOption(MONTHS, months, month))}
            style={chipStyle}
          />
        ))}
      </ChipGroup>
    </FieldSection>
  );
}
