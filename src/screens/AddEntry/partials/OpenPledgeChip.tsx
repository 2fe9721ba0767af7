import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {usePersonName} from '@hooks/usePersonName';
import {resolvePersonId} from '@ledger/queries/links';
import {formatAmountInput} from '@ledger/money/formatMoney';
import {
  selectLinksWithPending,
  selectPersonTotalsWithPending,
} from '@store/funds/totalsSelectors';
import type {EntryFormProps} from '../types';

interface OpenPledgeChipProps extends EntryFormProps {
  onFill: (amountText: string) => void;
}

export function OpenPledgeChip({
  form,
  onFill,
}: OpenPledgeChipProps): ReactElement | null {
  const {t} = useTranslation();
  const {fund, userId} = useFund();
  const {locale, formatMoney} = useFormatters();
  const getPersonName = usePersonName();
  const links = useFundSelector(selectLinksWithPending);
  const personTotals = useFundSelector(selectPersonTotalsWithPending);
  const selectedId = useWatch({control: form.control, name: 'personId'});
  const personId = resolvePersonId(links, selectedId);
  const outstanding = personTotals.get(personId)?.outstanding ?? 0;

  if (outstanding === 0) {
    return null;
  }
  const amount = formatMoney(outstanding, fund.currency);
  return (
    <Chip
      icon="handshake"
      label={
        personId === userId
          ? t('entryForm.fillOwnPledge', {amount})
          : t('entryForm.fillPledge', {name: getPersonName(personId), amount})
      }
      onPress={() =>
        onFill(formatAmountInput(outstanding, fund.currency, locale))
      }
    />
  );
}
