import type {TFunction} from 'i18next';
import {LIMITS, MAX_LENGTH} from '@ledger/limits';
import type {SheetProblem, SkipReason} from '@ledger/sheets/types';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Only some messages quote the `line` and `text` at fault. */
export function describeSheetProblem(
  problem: SheetProblem,
  t: TFunction,
  {line = 0, text = ''}: {line?: number; text?: string} = {},
): string {
  return t(`sheetImport.problems.${problem}`, {
    ...LIMITS,
    sheetMegabytes: LIMITS.sheetBytes / BYTES_PER_MEGABYTE,
    line,
    text,
  });
}

export function describeSkipReason(reason: SkipReason, t: TFunction): string {
  return t(`sheetImport.skipReasons.${reason}`, MAX_LENGTH);
}
