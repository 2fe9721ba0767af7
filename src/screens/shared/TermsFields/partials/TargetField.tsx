import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormTextField} from '@components/molecules/FormTextField';
import {useFormatters} from '@hooks/useFormatters';
import {createTargetSchema} from '@ledger/forms/termsForm';
import type {TermsControl} from '../useTermsForm';

export function TargetField({control}: {control: TermsControl}): ReactElement {
  const {t} = useTranslation();
  const {locale, formatMoney} = useFormatters();
  const [target, currency] = useWatch({control, name: ['target', 'currency']});
  const parsed = v.safeParse(createTargetSchema(currency, locale), target);
  const hint = parsed.success
    ? t('createFund.fields.parsedTarget', {
        amount: formatMoney(parsed.output, currency),
      })
    : undefined;
  return (
    <FormTextField
      control={control}
      name="target"
      label={t('createFund.fields.target')}
      hint={hint}
      suffix={currency}
      inputMode="decimal"
      autoComplete="off"
    />
  );
}
