import type {MoneyType} from '@ledger/documents/entries';
import type {ColumnMeaning, DateOrder, Sheet} from '@ledger/sheets/types';

export interface SheetSource {
  sheet: Sheet;
  /** Null for pasted text. */
  fileName: string | null;
}

export interface ReadChoices {
  meanings: readonly ColumnMeaning[];
  defaultType: MoneyType;
  dateOrder?: DateOrder;
}
