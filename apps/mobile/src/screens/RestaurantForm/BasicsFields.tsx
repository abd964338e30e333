import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SPACING } from '../../theme';
import { CuisinesField, FeaturesField, PriceLevelField } from './fields/ChoiceFields';
import { RestaurantTextField } from './fields/RestaurantTextField';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function BasicsFields(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <RestaurantTextField name="name" nextName="nameGreek" autoCapitalize="words" autoCorrect={false} />
      <RestaurantTextField name="nameGreek" autoCapitalize="words" autoCorrect={false} />
      <CuisinesField />
      <PriceLevelField />
      <RestaurantTextField name="description" multiline />
      <RestaurantTextField name="descriptionGreek" multiline />
      <FeaturesField />
      <View style={styles.sectionHeader}>
        <SectionHeader title={t('restaurantForm.basics.contacts')} />
      </View>
      <RestaurantTextField name="phone" nextName="website" inputMode="tel" />
      <RestaurantTextField name="website" nextName="facebook" inputMode="url" {...VERBATIM_INPUT} />
      <RestaurantTextField name="facebook" nextName="email" inputMode="url" {...VERBATIM_INPUT} />
      <RestaurantTextField name="email" inputMode="email" {...VERBATIM_INPUT} />
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginBottom: -SPACING.md },
});
