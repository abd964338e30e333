import type { FieldErrorCode } from '@kerasma/shared';
import { useCallback } from 'react';
import { get, useController, useFormContext, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldName, RestaurantFormValues } from '../../../store/editorDrafts/formValues';

interface FormField<Value> {
  value: Value;
  /** Stable. `update` receives the value at the time of the call. */
  updateValue: (update: (value: Value) => Value) => void;
  /** Validates the field now, and on every later change. */
  markTouched: () => void;
  /** Returns the translated error of the field, or of a path inside it such as `0.opens`. */
  getError: (path?: string) => string | undefined;
}

/** Binds one field. A list is one field, replaced whole on each edit. */
export function useFormField<Name extends FormFieldName>(
  name: Name,
  requiredMessage?: string,
): FormField<RestaurantFormValues[Name]> {
  type Value = RestaurantFormValues[Name];
  const { t } = useTranslation();
  const { getValues } = useFormContext<RestaurantFormValues>();
  const { field, formState } = useController({ name });
  const { onChange } = field;

  return {
    value: field.value,
    updateValue: useCallback(
      (update: (value: Value) => Value) => onChange(update(getValues()[name])),
      [getValues, name, onChange],
    ),
    markTouched: field.onBlur,
    getError(path) {
      const error: FieldError | undefined = get(formState.errors, path ? `${name}.${path}` : name);
      const code = error?.type as FieldErrorCode | undefined;
      if (code === 'required' && requiredMessage) return requiredMessage;
      return code && t(`errors.field.${code}`);
    },
  };
}
