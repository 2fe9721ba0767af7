import {useCallback} from 'react';
import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm, type UseFormHandleSubmit} from 'react-hook-form';
import * as v from 'valibot';
import {codeSchema} from '@ledger/fields';
import {useFormField} from './useFormField';

const formSchema = v.object({code: codeSchema});

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  setCode(code: string): void;
  handleSubmit: UseFormHandleSubmit<{code: string}>;
}

/** A form for one sign-in or invite code, validated on submit. */
export function useCodeForm(): CodeForm {
  const {control, handleSubmit, setValue, clearErrors} = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {code: ''},
  });
  const {field, errorMessage} = useFormField({control, name: 'code'});

  const setCode = useCallback(
    (code: string) => {
      setValue('code', code);
      clearErrors('code');
    },
    [clearErrors, setValue],
  );

  return {
    code: field.value,
    errorMessage,
    setCode,
    handleSubmit,
  };
}
