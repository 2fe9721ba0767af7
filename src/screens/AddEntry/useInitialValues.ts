import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {useRouteParams} from '@hooks/useRouteParams';
import {useToday} from '@hooks/useToday';
import {findEntry, isMoneyType} from '@ledger/documents/entries';
import {
  EMPTY_ENTRY_FORM,
  toCorrectionValues,
  type EntryFormValues,
} from '@ledger/forms/entryForm';
import {selectReplica} from '@store/funds/fundSelectors';

/** Only a correction depends on the entries, so only it can be loading or missing. */
export function useInitialValues(): EntryFormValues | 'loading' | 'missing' {
  const {fund, userId} = useFund();
  const {locale} = useFormatters();
  const today = useToday();
  const replica = useFundSelector(selectReplica);
  const {
    type = EMPTY_ENTRY_FORM.type,
    personId = userId,
    correctsSeq,
  } = useRouteParams<'AddEntry'>();

  if (correctsSeq === undefined) {
    return {...EMPTY_ENTRY_FORM, type, personId};
  }
  if (!replica) {
    return 'loading';
  }
  const original = findEntry(replica.entries, correctsSeq);
  return original && isMoneyType(original.type)
    ? toCorrectionValues(original, {currency: fund.currency, locale}, today)
    : 'missing';
}
