import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FieldMessage} from '@components/atoms/FieldMessage';
import {Banner} from '@components/molecules/Banner';
import {SPACING} from '@constants/theme';
import {useOpenPerson} from '@hooks/useOpenPerson';
import {usePersonName} from '@hooks/usePersonName';
import {ArchivedNotice} from '@screens/shared/ArchivedNotice';
import {PledgeTotalsCard} from '@screens/shared/PledgeTotalsCard';
import type {PersonDetails} from '../usePerson';
import {OtherNames} from './OtherNames';
import {PersonActions} from './PersonActions';

interface PersonSummaryProps {
  details: PersonDetails;
  hasEntries: boolean;
}

export function PersonSummary({
  details,
  hasEntries,
}: PersonSummaryProps): ReactElement {
  const {t} = useTranslation();
  const getPersonName = usePersonName();
  const openPerson = useOpenPerson();
  const {person, linkedPeople, totals, totalsWithPending, targetId} = details;
  return (
    <View style={styles.summary}>
      <ArchivedNotice />
      {targetId === undefined ? (
        <PledgeTotalsCard
          totals={totals}
          totalsWithPending={totalsWithPending}
        />
      ) : (
        <Banner
          variant="info"
          icon="link"
          message={t('person.linkedTo', {name: getPersonName(targetId)})}
          onPress={() => openPerson(targetId)}
        />
      )}
      <OtherNames person={person} linkedPeople={linkedPeople} />
      <PersonActions details={details} />
      {hasEntries && <FieldMessage hint={t('person.balanceHint')} />}
    </View>
  );
}

const styles = StyleSheet.create({summary: {gap: SPACING.md}});
