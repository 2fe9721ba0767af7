import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormError} from '@ledger/forms/formFields';
import {MAX_LENGTH, MIN_FUND_NAME_LENGTH} from '@ledger/limits';

/** Returns a function that translates the error code of a ledger schema. */
export function useFieldError(): (code: string) => string {
  const {t} = useTranslation();
  return useCallback(
    code =>
      t(`validation.${code as FormError}`, {
        ...MAX_LENGTH,
        minFundName: MIN_FUND_NAME_LENGTH,
      }),
    [t],
  );
}
