import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps & { label: string };

export function TextField({
  label,
  isOptional,
  error,
  hint,
  counter,
  style,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} isOptional={isOptional} error={error} hint={hint} counter={counter} style={style}>
      <InputBox aria-label={label} isInvalid={!!error} {...props} />
    </Field>
  );
}
