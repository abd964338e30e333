import {
  CUISINE_LABELS,
  CUISINES,
  FEATURE_LABELS,
  FEATURES,
  PRICE_LEVELS,
  REGION_LABELS,
  REGIONS,
} from '@kerasma/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Field, type FieldProps } from '../../../components/forms/Field';
import { formatPriceLevel } from '../../../i18n/formatters';
import { useLanguage } from '../../../i18n/useLanguage';
import type { FormFieldName } from '../../../store/editorDrafts/formValues';
import { FEATURE_ICONS } from '../../../theme';
import { toggleItem, toggleOption } from '../listEdits';
import { FieldAnchor } from './TabScrollView';
import { useChipColumnStyle } from './useChipColumnStyle';
import { useFormField } from './useFormField';

/** The window width, at the default text size, from which the four region labels fit on one line. */
const MIN_REGION_ROW_WIDTH = 390;

function ChipField({
  name,
  children,
  ...fieldProps
}: FieldProps & { name: FormFieldName; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldAnchor name={name}>
      <Field label={t(`restaurantForm.fields.${name}`)} {...fieldProps}>
        <ChipGroup>{children}</ChipGroup>
      </Field>
    </FieldAnchor>
  );
}

export function CuisinesField(): ReactElement {
  const { t } = useTranslation();
  const labels = CUISINE_LABELS[useLanguage()];
  const { value, updateValue, getError } = useFormField('cuisines', t('restaurantForm.required.cuisines'));
  const [mainCuisine] = value;
  const hint = mainCuisine
    ? t('restaurantForm.basics.mainCuisine', { cuisine: labels[mainCuisine] })
    : t('restaurantForm.basics.cuisineHint');

  return (
    <ChipField name="cuisines" hint={hint} error={getError()}>
      {CUISINES.map(cuisine => (
        <Chip
          key={cuisine}
          label={labels[cuisine]}
          isSelected={value.includes(cuisine)}
          onPress={() => updateValue(cuisines => toggleItem(cuisines, cuisine))}
        />
      ))}
    </ChipField>
  );
}

export function PriceLevelField(): ReactElement {
  const { t } = useTranslation();
  const chipStyle = useChipColumnStyle(PRICE_LEVELS.length);
  const { value, updateValue, getError } = useFormField(
    'priceLevel',
    t('restaurantForm.required.priceLevel'),
  );

  return (
    <ChipField
      name="priceLevel"
      hint={value ? t(`restaurant.priceLevel.${value}`) : undefined}
      error={getError()}
    >
      {PRICE_LEVELS.map(priceLevel => (
        <Chip
          key={priceLevel}
          role="radio"
          label={formatPriceLevel(priceLevel)}
          aria-label={t(`restaurant.priceLevel.${priceLevel}`)}
          isSelected={value === priceLevel}
          onPress={() => updateValue(() => priceLevel)}
          style={chipStyle}
        />
      ))}
    </ChipField>
  );
}

export function FeaturesField(): ReactElement {
  const labels = FEATURE_LABELS[useLanguage()];
  const { value, updateValue } = useFormField('features');

  return (
    <ChipField name="features" isOptional>
      {FEATURES.map(feature => (
        <Chip
          key={feature}
          icon={FEATURE_ICONS[feature]}
          label={labels[feature]}
          isSelected={value.includes(feature)}
          onPress={() => updateValue(features => toggleOption(FEATURES, features, feature))}
        />
      ))}
    </ChipField>
  );
}

export function RegionField(): ReactElement {
  const { t } = useTranslation();
  const labels = REGION_LABELS[useLanguage()];
  const { width, fontScale } = useWindowDimensions();
  const chipStyle = useChipColumnStyle(width / fontScale < MIN_REGION_ROW_WIDTH ? 2 : REGIONS.length);
  const { value, updateValue, getError } = useFormField('region', t('restaurantForm.required.region'));

  return (
    <ChipField name="region" error={getError()}>
      {REGIONS.map(region => (
        <Chip
          key={region}
          role="radio"
          label={labels[region]}
          isSelected={value === region}
          onPress={() => updateValue(() => region)}
          style={chipStyle}
        />
      ))}
    </ChipField>
  );
}
