import type {ReactElement} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useFormField} from '@hooks/useFormField';
import {TextField, type TextFieldProps} from '../TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. The `error` prop overrides the form's error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {field, errorMessage} = useFormField({control, name});

  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? errorMessage}
    />
  );
}
