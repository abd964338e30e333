import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RegionField } from './fields/ChoiceFields';
import { CoordinatesField } from './fields/CoordinatesField';
import { RestaurantTextField } from './fields/RestaurantTextField';

const PLACE_NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;

export function LocationFields(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <RegionField />
      <CoordinatesField />
      <RestaurantTextField
        name="area"
        nextName="areaGreek"
        hint={t('restaurantForm.location.areaHint')}
        {...PLACE_NAME_INPUT}
      />
      <RestaurantTextField name="areaGreek" nextName="address" {...PLACE_NAME_INPUT} />
      <RestaurantTextField name="address" nextName="addressGreek" {...PLACE_NAME_INPUT} />
      <RestaurantTextField
        name="addressGreek"
        hint={t('restaurantForm.location.addressGreekHint')}
        {...PLACE_NAME_INPUT}
      />
    </>
  );
}
