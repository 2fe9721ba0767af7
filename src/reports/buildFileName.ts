import type {ReportData} from './prepareReport';

const EXTENSIONS = {
  statement: 'pdf',
  csv: 'csv',
  record: 'json',
  verifiedRecord: 'json',
} as const;

export type FileKind = keyof typeof EXTENSIONS;

/** In code points. At four bytes each, the file name stays under 255 bytes. */
const MAX_FUND_NAME_LENGTH = 40;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** "Roof-repair-statement-2027-01-08.pdf". Only letters and digits of the fund's name are kept. */
export function buildFileName(
  kind: FileKind,
  {t, fund, today}: ReportData,
): string {
  const name = Array.from(fund.name).slice(0, MAX_FUND_NAME_LENGTH).join('');
  const words = name.match(WORD) ?? [];
  const parts = [...words, t(`reports.files.${kind}.fileName`), today];
  return `${parts.join('-')}.${EXTENSIONS[kind]}`;
}
