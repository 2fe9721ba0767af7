import {useCallback} from 'react';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {
  useController,
  useForm,
  type UseFormHandleSubmit,
} from 'react-hook-form';
import * as v from 'valibot';
import {codeSchema} from '@ledger/fields';
import {useFieldError} from './useFieldError';

const formSchema = v.object({code: codeSchema});

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  setCode(code: string): void;
  handleSubmit: UseFormHandleSubmit<{code: string}>;
}

/** A form for one sign-in or invite code, validated on submit. */
export function useCodeForm(): CodeForm {
  const formatError = useFieldError();
  const {control, handleSubmit, setValue, clearErrors} = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {code: ''},
  });
  const {field, fieldState} = useController({control, name: 'code'});
  const errorCode = fieldState.error?.message;

  const setCode = useCallback(
    (code: string) => {
      setValue('code', code);
      clearErrors('code');
    },
    [clearErrors, setValue],
  );

  return {
    code: field.value,
    errorMessage: errorCode && formatError(errorCode),
    setCode,
    handleSubmit,
  };
}
