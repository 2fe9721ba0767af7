import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {DetailRow} from '@components/molecules/DetailRow';
import {ListRow} from '@components/molecules/ListRow';
import {useOpenPerson} from '@hooks/useOpenPerson';
import {usePersonName} from '@hooks/usePersonName';
import type {RosterRow} from '@ledger/queries/roster';

export function OtherNames({
  person: {formerNames},
  linkedPeople,
}: Pick<RosterRow, 'person' | 'linkedPeople'>): ReactElement | null {
  const {t} = useTranslation();
  const getPersonName = usePersonName();
  const openPerson = useOpenPerson();
  if (formerNames.length === 0 && linkedPeople.length === 0) {
    return null;
  }
  return (
    <Card padded={false}>
      {formerNames.length > 0 && (
        <DetailRow
          label={t('person.formerNames', {count: formerNames.length})}
          value={formerNames.join(', ')}
        />
      )}
      {linkedPeople.map(({id}) => (
        <ListRow
          key={id}
          icon="link"
          title={getPersonName(id)}
          subtitle={t('person.linkedName')}
          chevron
          onPress={() => openPerson(id)}
        />
      ))}
    </Card>
  );
}
