import {useMemo, useState} from 'react';
import type {NamedPerson} from '@ledger/sheets/matchPeople';
import type {Sheet} from '@ledger/sheets/types';
import {
  buildPreviewItems,
  type PreviewItem,
  type SectionName,
} from './previewItems';
import type {ImportPlanState} from './useImportPlan';

const MAX_EXPANDED_SKIP_COUNT = 5;

export function usePreviewItems(
  sheet: Sheet,
  {plan, reading}: ImportPlanState,
  newPeople: readonly NamedPerson[],
): {
  items: PreviewItem[];
  setExpanded: (name: SectionName, isExpanded: boolean) => void;
} {
  const [overrides, setOverrides] = useState<
    Partial<Record<SectionName, boolean>>
  >({});
  const {problem, skipped} = reading;

  const items = useMemo(() => {
    const hasNoRows = problem === 'noAmountColumn' || problem === 'noRows';
    return buildPreviewItems(
      {sheet, plan, unreadRows: skipped, newPeople},
      {
        columns: hasNoRows,
        people: false,
        imported: false,
        skipped:
          hasNoRows ||
          skipped.length + plan.skipped.length <= MAX_EXPANDED_SKIP_COUNT,
        ...overrides,
      },
    );
  }, [newPeople, overrides, plan, problem, sheet, skipped]);

  return {
    items,
    setExpanded: (name, isExpanded) =>
      setOverrides(current => ({...current, [name]: isExpanded})),
  };
}
