import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '@components/molecules/SelectField';
import {
  PickerSheet,
  sortByLabel,
  type PickerOption,
} from '@components/organisms/PickerSheet';
import {useFormatters} from '@hooks/useFormatters';
import {useFormField} from '@hooks/useFormField';
import {usePreferredCurrencies} from '@hooks/usePreferredCurrencies';
import {CURRENCY_CODES} from '@ledger/money/currencies';
import type {TermsControl} from '../useTermsForm';

interface CurrencyFieldProps {
  control: TermsControl;
  disabled: boolean;
}

export function CurrencyField({
  control,
  disabled,
}: CurrencyFieldProps): ReactElement {
  const {t} = useTranslation();
  const {getCurrencyName} = useFormatters();
  const preferredCurrencies = usePreferredCurrencies();
  const [isOpen, setIsOpen] = useState(false);
  const {field, errorMessage} = useFormField({
    control,
    name: 'currency',
    rules: {deps: 'target'},
  });

  const options = useMemo(() => {
    function toOption(code: string): PickerOption {
      return {value: code, label: getCurrencyName(code), description: code};
    }
    const preferredCodes = new Set(preferredCurrencies);
    const otherCodes = CURRENCY_CODES.filter(code => !preferredCodes.has(code));
    return [
      ...Array.from(preferredCodes, toOption),
      ...sortByLabel(otherCodes.map(toOption)),
    ];
  }, [getCurrencyName, preferredCurrencies]);

  return (
    <>
      <SelectField
        label={t('createFund.fields.currency')}
        value={
          field.value && `${getCurrencyName(field.value)} (${field.value})`
        }
        hint={t('createFund.fields.currencyHint')}
        error={errorMessage}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        searchable
        visible={isOpen}
        title={t('createFund.fields.currency')}
        searchLabel={t('createFund.fields.currencySearch')}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
