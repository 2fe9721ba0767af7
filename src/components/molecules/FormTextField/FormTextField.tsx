import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Maps the resolver's message, such as an error code, to translated text. */
  formatError?: (message: string) => string;
}

/** A `TextField` bound to react-hook-form. The `error` prop overrides the form's error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const message = fieldState.error?.message;
  const formError = message && formatError ? formatError(message) : message;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? formError}
    />
  );
}
