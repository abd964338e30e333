import { CUISINES, PRICE_LEVELS, type Feature } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { FEATURE_ICONS, SPACING } from '../../../theme';
import { ChipGroup } from '../../controls/ChipGroup';
import { Field } from '../../forms/Field';
import { CriterionChip } from '../CriterionChip';
import type { FilterProps } from '../filterEdits';
import { RegionFilter } from './RegionFilter';
import { TimeFilter } from './TimeFilter';

// The other features are warnings, such as cash only, which no diner searches for.
const SEARCHABLE_FEATURES: Feature[] = [
  'seaView',
  'outdoorSeating',
  'parking',
  'nonSmoking',
  'vegetarianOptions',
  'veganOptions',
  'wheelchairAccess',
];

/** Every filter except the text. */
export function FilterControls(filterProps: FilterProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.groups}>
      <Field label={t('search.groups.region')}>
        <RegionFilter {...filterProps} />
      </Field>
      <Field label={t('search.groups.price')}>
        <ChipGroup>
          {PRICE_LEVELS.map(priceLevel => (
            <CriterionChip
              key={priceLevel}
              criterion={{ kind: 'priceLevel', priceLevel }}
              style={[styles.priceChip, isLargeText && styles.widePriceChip]}
              {...filterProps}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('search.groups.when')}>
        <ChipGroup>
          <CriterionChip criterion={{ kind: 'openNow' }} {...filterProps} />
          <CriterionChip criterion={{ kind: 'openThisMonth' }} {...filterProps} />
          <TimeFilter {...filterProps} />
        </ChipGroup>
      </Field>
      <Field label={t('search.groups.cuisine')}>
        <ChipGroup>
          {CUISINES.map(cuisine => (
            <CriterionChip key={cuisine} criterion={{ kind: 'cuisine', cuisine }} {...filterProps} />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('search.groups.features')}>
        <ChipGroup>
          {SEARCHABLE_FEATURES.map(feature => (
            <CriterionChip
              key={feature}
              criterion={{ kind: 'feature', feature }}
              icon={FEATURE_ICONS[feature]}
              {...filterProps}
            />
          ))}
        </ChipGroup>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg },
  priceChip: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: SPACING.xs },
  widePriceChip: { flexBasis: '44%' },
});
