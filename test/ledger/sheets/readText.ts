import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseSheet} from '@ledger/sheets/parseSheet';
import {readRows, type ReadOptions} from '@ledger/sheets/readRows';

export const CONTEXT = {currency: 'EUR', locale: 'en-US', today: '2027-01-08'};

export function readText(text: string, overrides: Partial<ReadOptions> = {}) {
  const options = {...CONTEXT, ...overrides};
  const result = parseSheet(text, options);
  if (!result.ok) {
    throw new Error(`parseSheet refused the text: ${result.problem}`);
  }
  return readRows(result.sheet, options);
}

export function readFixture(
  fileName: string,
  overrides: Partial<ReadOptions> = {},
) {
  return readText(
    readFileSync(join(__dirname, '../../fixtures/sheets', fileName), 'utf8'),
    overrides,
  );
}
