import { CUISINES, parseCuisineLabel, type SuggestionInput } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Field } from '../../components/forms/Field';

/** The value is a cuisine's label, because the API takes free text and shows it to editors. */
export function CuisineField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<SuggestionInput, 'cuisine'>({ name: 'cuisine' });
  const parsed = parseCuisineLabel(field.value ?? '');

  return (
    <Field label={t('suggestions.form.cuisine')} isOptional>
      <ChipGroup>
        {CUISINES.map(cuisine => {
          const label = t(`cuisines.${cuisine}`);
          const isSelected = parsed.ok && parsed.value === cuisine;
          return (
            <Chip
              key={cuisine}
              label={label}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? '' : label)}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
