import type {Language} from '@constants/languages';
import type {EntryContent} from '@ledger/documents/entries';
import type {Founding} from '@ledger/documents/funds';
import {prepareReport, type ReportData} from '@reports/prepareReport';
import {createFormatters} from '@utils/formatters';
import {createI18n} from '@utils/i18n';
import {buildChain} from '../../ledger/buildChain';

interface ReportOptions {
  contents?: Partial<EntryContent>[];
  terms?: Partial<Founding>;
  namesById?: Record<string, string>;
  status?: ReportData['status'];
  language?: Language;
}

const LOCALES = {en: 'en-US', es: 'es-ES'};

/** Ben owes 50.00 and Chidi 80.00. Dora's only contribution is reversed. */
const SAMPLE_CONTENTS: Partial<EntryContent>[] = [
  {type: 'pledge', memberId: 'ben', amountMinor: 200_00},
  {type: 'pledge', memberId: 'chidi', amountMinor: 80_00},
  {memberId: 'ana', amountMinor: 500_00, payload: {paidOn: '2026-12-13'}},
  {memberId: 'ben', amountMinor: 150_00, memo: 'First part'},
  {memberId: 'dora', amountMinor: 70_00},
  {type: 'reversal', reversesSeq: 5, memberId: 'dora', amountMinor: 70_00},
  {amountMinor: 40_50, memo: 'Bake sale'},
  {
    type: 'spending',
    recipient: 'Hardware shop',
    amountMinor: 100_00,
    receiptNote: 'Invoice 12',
    payload: {category: 'Materials'},
  },
];

export function createReport({
  contents = SAMPLE_CONTENTS,
  terms,
  namesById,
  status = 'verified',
  language = 'en',
}: ReportOptions = {}) {
  const names = {
    ana: 'Ana',
    ben: 'Ben',
    chidi: 'Chidi',
    dora: 'Dora',
    ...namesById,
  };
  const guests = Object.entries(names).map(([id, displayName]) => ({
    id,
    displayName,
    formerNames: [],
  }));
  return prepareReport(
    {
      ...buildChain(contents, terms),
      people: {memberships: [], guests},
      status,
      today: '2027-01-08',
    },
    createI18n(language).t,
    createFormatters({language, deviceLocale: LOCALES[language]}),
  );
}
