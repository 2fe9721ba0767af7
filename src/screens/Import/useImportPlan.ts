import {useEffect, useMemo, useState} from 'react';
import {useFundSelector} from '@hooks/useFund';
import {useIsLoadingEntries} from '@hooks/useIsLoadingEntries';
import {identifyRows} from '@ledger/sheets/identifyRows';
import {planImport, type ImportPlan} from '@ledger/sheets/planImport';
import {readRows, type SheetReading} from '@ledger/sheets/readRows';
import type {Sheet} from '@ledger/sheets/types';
import {selectImportTarget} from '@store/funds/importSelectors';
import {waitForPaint} from '@utils/timeSlicing';
import type {ReadChoices} from './types';
import {useSheetContext} from './useSheetContext';

export interface ImportPlanState {
  choices: ReadChoices;
  changeChoices: (changes: Partial<ReadChoices>) => void;
  reading: SheetReading;
  plan: ImportPlan;
  /** There is no plan to show yet. */
  isLoading: boolean;
  /** `reading` and `plan` do not reflect `choices` yet. */
  isStale: boolean;
}

const EMPTY_READING: SheetReading = {
  rows: [],
  skipped: [],
  dateQuestion: null,
  problem: null,
};

/** Each step reruns only when its own input changes, so a sync rehashes no row. */
export function useImportPlan(sheet: Sheet): ImportPlanState {
  const context = useSheetContext();
  const target = useFundSelector(selectImportTarget);
  const isLoadingEntries = useIsLoadingEntries();
  const [choices, setChoices] = useState<ReadChoices>({
    meanings: sheet.columns.map(({meaning}) => meaning),
    defaultType: 'contribution',
  });
  const [appliedChoices, setAppliedChoices] = useState<ReadChoices>();

  useEffect(() => {
    void waitForPaint().then(() => setAppliedChoices(choices));
  }, [choices]);

  const reading = useMemo(
    () =>
      appliedChoices
        ? readRows(sheet, {...context, ...appliedChoices})
        : EMPTY_READING,
    [appliedChoices, context, sheet],
  );
  const rows = useMemo(
    () => identifyRows(reading.rows, target.fundId),
    [reading.rows, target.fundId],
  );
  const plan = useMemo(() => planImport(rows, target), [rows, target]);

  return {
    choices,
    changeChoices: changes => setChoices(current => ({...current, ...changes})),
    reading,
    plan,
    isLoading: appliedChoices === undefined || isLoadingEntries,
    isStale: appliedChoices !== choices,
  };
}
