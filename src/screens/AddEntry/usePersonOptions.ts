import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  sortByLabel,
  type PickerOption,
} from '@components/organisms/PickerSheet';
import {useFormatters} from '@hooks/useFormatters';
import {useFund, useFundSelector} from '@hooks/useFund';
import {usePersonName} from '@hooks/usePersonName';
import {NOBODY_ID} from '@ledger/forms/entryForm';
import {selectPeople} from '@store/funds/peopleSelectors';
import {
  selectLinksWithPending,
  selectPersonTotalsWithPending,
} from '@store/funds/totalsSelectors';
import {joinParts} from '@utils/joinParts';

interface PersonOptions {
  /** The user, then "nobody", then everyone else by name. */
  options: PickerOption[];
  describeOption(personId: string): string;
}

export function usePersonOptions(allowsNobody: boolean): PersonOptions {
  const {t} = useTranslation();
  const {fund, role, userId} = useFund();
  const {formatMoney} = useFormatters();
  const getPersonName = usePersonName();
  const people = useFundSelector(selectPeople);
  const links = useFundSelector(selectLinksWithPending);
  const personTotals = useFundSelector(selectPersonTotalsWithPending);

  const options = useMemo(() => {
    const toOption = (id: string): PickerOption => ({
      value: id,
      label: getPersonName(id),
    });
    if (role !== 'organizer') {
      return [toOption(userId)];
    }
    const nobody = {value: NOBODY_ID, label: t('members.nobody')};
    const otherIds = [...people.keys()].filter(id => id !== userId);
    return [
      toOption(userId),
      ...(allowsNobody ? [nobody] : []),
      ...sortByLabel(otherIds.map(toOption)),
    ];
  }, [allowsNobody, getPersonName, people, role, t, userId]);

  function describeKind(personId: string): string | null {
    if (personId === userId) {
      return t('entryForm.person.you');
    }
    const kind = people.get(personId)?.kind;
    return kind === 'guest' || kind === 'removed'
      ? t(`members.kinds.${kind}`)
      : null;
  }

  function describeOpenPledge(personId: string): string | null {
    const outstanding = personTotals.get(personId)?.outstanding ?? 0;
    return outstanding > 0
      ? t('entryForm.person.openPledge', {
          amount: formatMoney(outstanding, fund.currency),
        })
      : null;
  }

  function describeOption(personId: string): string {
    if (personId === NOBODY_ID) {
      return t('members.nobodyHint');
    }
    const targetId = links.get(personId);
    if (targetId !== undefined) {
      return t('entryForm.person.linked', {name: getPersonName(targetId)});
    }
    return joinParts([describeKind(personId), describeOpenPledge(personId)]);
  }

  return {options, describeOption};
}
