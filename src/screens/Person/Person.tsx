import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {LoadingState} from '@components/molecules/LoadingState';
import {useFund} from '@hooks/useFund';
import {useIsLoadingEntries} from '@hooks/useIsLoadingEntries';
import {EntryList} from '@screens/shared/EntryList';
import {FundScreen} from '@screens/shared/FundScreen';
import {PersonSummary} from './partials/PersonSummary';
import {usePerson} from './usePerson';
import {usePersonEntries} from './usePersonEntries';

export function Person(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fund} = useFund();
  const isLoading = useIsLoadingEntries();
  const details = usePerson();
  const {person, name, isOwnPage, canRecord} = details;
  const {entries, drafts} = usePersonEntries(person.id);

  return (
    <FundScreen
      title={name}
      subtitle={t(`members.kinds.${person.kind}`)}
      scrollable={false}
      footer={
        canRecord && (
          <Button
            icon="plus"
            label={t(isOwnPage ? 'person.recordOwn' : 'person.record')}
            onPress={() =>
              navigation.navigate('AddEntry', {
                fundId: fund.id,
                personId: person.id,
              })
            }
          />
        )
      }>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EntryList
          entries={entries}
          drafts={drafts}
          header={
            <PersonSummary details={details} hasEntries={entries.length > 0} />
          }
          emptyState={
            <EmptyState
              icon="receipt"
              title={t('person.emptyTitle')}
              message={t('person.emptyMessage', {name})}
            />
          }
        />
      )}
    </FundScreen>
  );
}
