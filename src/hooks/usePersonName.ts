import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPeople} from '@store/funds/peopleSelectors';
import {useFundSelector} from './useFund';

/** Returns a function that names any person id of the fund on screen. */
export function usePersonName(): (personId: string) => string {
  const {t} = useTranslation();
  const people = useFundSelector(selectPeople);
  return useCallback(
    personId =>
      people.get(personId)?.displayName ?? t('navigation.formerMember'),
    [people, t],
  );
}
