import type { RestaurantTextField as TextFieldName } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { TextFieldProps } from '../../../components/forms/TextField';
import type { RestaurantFormValues } from '../../../store/editorDrafts/formValues';
import { FieldAnchor } from './TabScrollView';

interface RestaurantTextFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'error'> {
  name: TextFieldName;
  /** The field that the keyboard's return key focuses. */
  nextName?: TextFieldName;
}

export function RestaurantTextField({ name, nextName, ...props }: RestaurantTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<RestaurantFormValues>();
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { enterKeyHint: props.multiline ? undefined : 'done' };

  return (
    <FieldAnchor name={name}>
      <FormTextField<RestaurantFormValues>
        name={name}
        label={t(`restaurantForm.fields.${name}`)}
        isOptional={name !== 'name'}
        errorMessages={name === 'name' ? { required: t('restaurantForm.required.name') } : undefined}
        // The phone would otherwise offer the editor's own name, number and address.
        autoComplete="off"
        {...returnKeyProps}
        {...props}
      />
    </FieldAnchor>
  );
}
