import {startTransition, useCallback, useState} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {useFundSelector} from '@hooks/useFund';
import {TRANSITION_DURATION_MS} from '@hooks/useIsAfterTransition';
import {computeChartData, type ChartData} from '@ledger/queries/chartData';
import type {Entry} from '@ledger/documents/entries';
import {selectReplica} from '@store/funds/fundSelectors';
import {createPause} from '@utils/timeSlicing';

// Also merges the updates of a draining queue.
const DEBOUNCE_MS = TRANSITION_DURATION_MS;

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
  const isCurrent = result?.entries === entries;

  useFocusEffect(
    useCallback(() => {
      if (!entries || isCurrent) {
        return undefined;
      }
      let isCancelled = false;
      const timer = setTimeout(async () => {
        const data = await computeChartData(entries, createPause());
        if (!isCancelled) {
          startTransition(() => setResult({entries, data}));
        }
      }, DEBOUNCE_MS);
      return () => {
        isCancelled = true;
        clearTimeout(timer);
      };
    }, [entries, isCurrent]),
  );

  return result?.data ?? null;
}
