import type {TFunction} from 'i18next';
import {MAX_LENGTH} from '@ledger/limits';
import type {SheetProblem, SkipReason} from '@ledger/sheets/types';

/** Only some messages quote the `line` and `text` at fault. */
export function describeSheetProblem(
  problem: SheetProblem,
  t: TFunction,
  {line = 0, text = ''}: {line?: number; text?: string} = {},
): string {
  return t(`sheetImport.problems.${problem}`, {line, text});
}

export function describeSkipReason(reason: SkipReason, t: TFunction): string {
  return t(`sheetImport.skipReasons.${reason}`, MAX_LENGTH);
}
