import {
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FormError} from '@ledger/forms/formFields';
import {describeFormError} from '@utils/describeFormError';

/** `useController` for a ledger schema, whose messages are error codes. */
export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(
  props: UseControllerProps<Values, Name, Output>,
): {
  field: ControllerRenderProps<Values, Name>;
  errorMessage: string | undefined;
} {
  const {t} = useTranslation();
  const {field, fieldState} = useController(props);
  const errorCode = fieldState.error?.message as FormError | undefined;
  return {field, errorMessage: errorCode && describeFormError(errorCode, t)};
}
