import {useCallback, useMemo, useState} from 'react';
import {useFundSelector} from '@hooks/useFund';
import {
  summarizeImport,
  type ImportSummary,
  type PlannedRow,
} from '@ledger/sheets/planImport';
import type {SheetRow} from '@ledger/sheets/types';
import {selectImportTarget} from '@store/funds/importSelectors';
import {getRowKey} from './previewItems';

export interface RowSelection {
  summary: ImportSummary;
  isSelected: (row: SheetRow) => boolean;
  toggleRow: (row: SheetRow) => void;
  toggleAll: () => void;
}

export function useRowSelection(rows: readonly PlannedRow[]): RowSelection {
  const target = useFundSelector(selectImportTarget);
  const [excludedKeys, setExcludedKeys] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const isSelected = useCallback(
    (row: SheetRow) => !excludedKeys.has(getRowKey(row)),
    [excludedKeys],
  );
  const summary = useMemo(
    () =>
      summarizeImport(
        rows.filter(({row}) => isSelected(row)),
        target,
      ),
    [isSelected, rows, target],
  );

  const toggleRow = useCallback((row: SheetRow) => {
    const key = getRowKey(row);
    setExcludedKeys(current => {
      const keys = new Set(current);
      if (keys.has(key)) {
        keys.delete(key);
      } else {
        keys.add(key);
      }
      return keys;
    });
  }, []);

  function toggleAll(): void {
    const areAllSelected = summary.drafts.length === rows.length;
    setExcludedKeys(
      new Set(areAllSelected ? rows.map(({row}) => getRowKey(row)) : []),
    );
  }

  return {summary, isSelected, toggleRow, toggleAll};
}
