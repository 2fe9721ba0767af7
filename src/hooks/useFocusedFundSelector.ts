import {useMemo} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useAppStore} from '@store/hooks';
import type {RootState} from '@store/types';
import {useFundSelector} from './useFund';

/** For a costly selector: while the screen is hidden, it keeps its last result. */
export function useFocusedFundSelector<Value>(
  selector: (state: RootState, fundId: string) => Value,
): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(
    () => (isFocused ? null : store.getState()),
    [isFocused, store],
  );
  return useFundSelector((state, fundId) =>
    selector(stateAtBlur ?? state, fundId),
  );
}
