import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryTextContext} from '@utils/describeEntry';
import {useFormatters} from './useFormatters';
import {useFund} from './useFund';
import {usePersonName} from './usePersonName';

/** What `describeEntry` and the entry rows need, for the fund on screen. */
export function useEntryTextContext(): EntryTextContext {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {currency} = useFund().fund;
  const getPersonName = usePersonName();
  return useMemo(
    () => ({t, formatters, currency, getPersonName}),
    [t, formatters, currency, getPersonName],
  );
}
