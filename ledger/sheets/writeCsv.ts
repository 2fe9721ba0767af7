import Papa from 'papaparse';
import {findEntry, type Entry, type EntryType} from '../documents/entries';
import {mapInSlices} from '../mapInSlices';
import {getEntryDate} from '../queries/entryDates';
import {replayLinks, resolvePersonId} from '../queries/links';
import {formatDecimal, getDecimalMark} from '../money/formatMoney';
import {getMoneyDetails} from '../documents/payloads';
import {
  computeRunningBalances,
  getMoneyEffect,
  indexReversals,
} from '../queries/totals';
import {cleanCell} from './cells';
import {escapeText} from './escaping';

const COLUMNS = [
  'seq',
  'date',
  'type',
  'name',
  'pledge',
  'contribution',
  'spending',
  'balance',
  'currency',
  'memo',
  'category',
  'receiptNote',
  'status',
  'reversesSeq',
  'actor',
  'entryId',
  'personId',
] as const;

type Column = (typeof COLUMNS)[number];

const NON_TEXT_COLUMNS: readonly Column[] = [
  'date',
  'pledge',
  'contribution',
  'spending',
  'balance',
];

/** The reader must know these words; see `vocabulary.ts`. */
interface CsvLabels {
  columns: Record<Column, string>;
  types: Record<EntryType, string>;
  reversed: string;
}

export interface CsvOptions {
  entries: readonly Entry[];
  currency: string;
  /** Where the decimal mark is a comma, spreadsheets expect semicolons between cells. */
  locale: string;
  labels: CsvLabels;
  getPersonName: (personId: string) => string;
  describeSettings: (entry: Entry) => string;
  /** A row above the header, for a Broken fund. */
  notice?: string;
  pause: () => Promise<void>;
}

function toTextCell(text: string): string {
  // The reader takes U+FFFD as a sign of a wrong encoding.
  return escapeText(cleanCell(text).replace(/\uFFFD/g, '?'));
}

/** One row for each entry. A reversal is negative, so each amount column sums to its total. */
export async function writeCsv({
  entries,
  currency,
  locale,
  labels,
  getPersonName,
  describeSettings,
  notice,
  pause,
}: CsvOptions): Promise<string> {
  const decimalMark = getDecimalMark(locale);
  const links = replayLinks(entries);
  const reversals = indexReversals(entries);
  const balances = computeRunningBalances(entries);
  const formatAmount = (amountMinor: number): string =>
    formatDecimal(amountMinor, currency).replace('.', decimalMark);
  const formatLine = (cells: string[]): string =>
    Papa.unparse([cells], {
      delimiter: decimalMark === ',' ? ';' : ',',
      // Some spreadsheets split at commas and semicolons alike.
      quotes: (value: string) => /[,;]/.test(value),
    });

  const entryLines = await mapInSlices(entries, pause, (entry, index) => {
    const {category} = getMoneyDetails(entry);
    const effect = getMoneyEffect(entry, entries);
    const personId = entry.memberId && resolvePersonId(links, entry.memberId);
    const original =
      entry.reversesSeq === null
        ? entry
        : findEntry(entries, entry.reversesSeq);
    const name = personId ? getPersonName(personId) : original?.recipient;
    const values: Partial<Record<Column, string | null>> = {
      seq: String(entry.seq),
      date: getEntryDate(entry),
      type: labels.types[entry.type],
      // A name made only of invisible characters must not become a missing one.
      name: name && (cleanCell(name) || '?'),
      ...(effect && {[effect.type]: formatAmount(effect.amountMinor)}),
      balance: formatAmount(balances[index] ?? 0),
      currency,
      memo: entry.type === 'settings' ? describeSettings(entry) : entry.memo,
      category,
      receiptNote: entry.receiptNote,
      status: reversals.has(entry.seq) ? labels.reversed : null,
      reversesSeq: entry.reversesSeq?.toString(),
      actor: getPersonName(entry.actorId),
      entryId: entry.clientId,
      personId,
    };
    return formatLine(
      COLUMNS.map(column => {
        const value = values[column] ?? '';
        return value === '' || NON_TEXT_COLUMNS.includes(column)
          ? value
          : toTextCell(value);
      }),
    );
  });

  const noticeLines = notice ? [formatLine([toTextCell(notice)])] : [];
  const headerLine = formatLine(COLUMNS.map(column => labels.columns[column]));
  const table = [...noticeLines, headerLine, ...entryLines].join('\r\n');
  return `${Papa.BYTE_ORDER_MARK}${table}\r\n`;
}
