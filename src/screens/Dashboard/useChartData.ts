import {startTransition, useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useFundSelector} from '@hooks/useFund';
import {useIsAfterTransition} from '@hooks/useIsAfterTransition';
import {computeChartData, type ChartData} from '@ledger/queries/chartData';
import type {Entry} from '@ledger/documents/entries';
import {selectReplica} from '@store/funds/fundSelectors';
import {createPause} from '@utils/timeSlicing';

// Merges the updates of a draining queue.
const DEBOUNCE_MS = 350;

/**
 * Computes chart data after the totals are drawn, and only while the screen is
 * focused. Null until the first result; then the latest finished result.
 */
export function useChartData(): ChartData | null {
  const entries = useFundSelector(
    (state, fundId) => selectReplica(state, fundId)?.entries,
  );
  const [result, setResult] = useState<{
    entries: readonly Entry[];
    data: ChartData;
  }>();
  const isAfterTransition = useIsAfterTransition();

  useFocusEffect(
    useCallback(() => {
      if (!isAfterTransition || !entries || entries === result?.entries) {
        return undefined;
      }
      const delayMs = result ? DEBOUNCE_MS : 0;
      let isCancelled = false;
      const timer = setTimeout(async () => {
        const data = await computeChartData(entries, createPause());
        if (!isCancelled) {
          startTransition(() => setResult({entries, data}));
        }
      }, delayMs);
      return () => {
        isCancelled = true;
        clearTimeout(timer);
      };
    }, [entries, isAfterTransition, result]),
  );

  return result?.data ?? null;
}
