import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '@components/atoms/Avatar';
import {useFund} from '@hooks/useFund';
import {useOpenPerson} from '@hooks/useOpenPerson';
import type {GroupedRow} from '../groupRows';
import {TotalsRow} from './TotalsRow';

export const PersonRow = memo(function PersonRowView({
  row: {person, linkedPeople, totals, totalsWithPending},
  first,
  last,
}: Pick<GroupedRow, 'row' | 'first' | 'last'>): ReactElement {
  const {t} = useTranslation();
  const {userId} = useFund();
  const openPerson = useOpenPerson();
  const name = person.displayName ?? t('navigation.formerMember');
  const linkedNames = linkedPeople
    .map(({displayName}) => displayName)
    .join(', ');
  return (
    <TotalsRow
      leading={<Avatar name={name} />}
      title={person.id === userId ? t('members.ownName', {name}) : name}
      description={t(`members.kinds.${person.kind}`)}
      note={linkedNames && t('members.linkedNames', {names: linkedNames})}
      totals={totals}
      totalsWithPending={totalsWithPending}
      first={first}
      last={last}
      onPress={() => openPerson(person.id)}
    />
  );
});
