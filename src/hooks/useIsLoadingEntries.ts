import {selectReplica} from '@store/funds/fundSelectors';
import {useFundSelector} from './useFund';

/** A cached fund shows its summary before its entries have been read from disk. */
export function useIsLoadingEntries(): boolean {
  return useFundSelector(
    (state, fundId) => selectReplica(state, fundId) === undefined,
  );
}
