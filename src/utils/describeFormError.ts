import type {TFunction} from 'i18next';
import type {FormError} from '@ledger/forms/formFields';
import {MAX_LENGTH, MIN_FUND_NAME_LENGTH} from '@ledger/limits';

export function describeFormError(code: FormError, t: TFunction): string {
  return t(`validation.${code}`, {
    ...MAX_LENGTH,
    minFundName: MIN_FUND_NAME_LENGTH,
  });
}
