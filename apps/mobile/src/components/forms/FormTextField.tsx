import type { FieldErrorCode } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error'> {
  name: FieldPath<Values>;
  /** Replaces the general message of an error code. */
  errorMessages?: Partial<Record<FieldErrorCode, string>>;
}

/** A TextField bound to the enclosing FormProvider, whose resolver comes from createResolver. */
export function FormTextField<Values extends FieldValues>({
  name,
  errorMessages,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Values>({ name });
  const errorCode = fieldState.error?.type as FieldErrorCode | undefined;

  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorCode && (errorMessages?.[errorCode] ?? t(`errors.field.${errorCode}`))}
      {...props}
    />
  );
}
