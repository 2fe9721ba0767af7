import type {TFunction} from 'i18next';
import type {SheetProblem} from '@ledger/sheets/types';

/** Only some messages quote the `line` and `text` at fault. */
export function describeSheetProblem(
  problem: SheetProblem,
  t: TFunction,
  {line = 0, text = ''}: {line?: number; text?: string} = {},
): string {
  return t(`sheetImport.problems.${problem}`, {line, text});
}
