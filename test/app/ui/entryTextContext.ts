import type {EntryTextContext} from '@utils/describeEntry';
import {createFormatters} from '@utils/formatters';
import {createI18n} from '@utils/i18n';

const NAMES: Record<string, string> = {ana: 'Ana', ben: 'Ben'};

export const textContext: EntryTextContext = {
  t: createI18n('en').t,
  formatters: createFormatters({language: 'en', deviceLocale: 'en-US'}),
  currency: 'EUR',
  getPersonName: personId => NAMES[personId],
};
