import {useCallback, useState} from 'react';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useFundSelector} from '@hooks/useFund';
import {selectFund} from '@store/funds/fundSelectors';
import {useAppStore} from '@store/hooks';
import {markFundSeen} from '@store/session/preferenceThunks';
import {selectLastSeenSeq} from '@store/session/sessionSlice';

/**
 * Marks the fund as seen while the trail has focus, and returns the seq that was
 * last seen before this visit. Opening an entry does not end the visit.
 */
export function useTrailVisit(): number | null {
  const navigation = useNavigation();
  const store = useAppStore();
  const fund = useFundSelector(selectFund);
  const [baselineSeq, setBaselineSeq] = useState(() =>
    fund ? selectLastSeenSeq(store.getState(), fund.id) : null,
  );

  // Depends on `fund` so that it runs again when the head moves.
  useFocusEffect(
    useCallback(() => {
      if (!fund) {
        return;
      }
      const lastSeenSeq = selectLastSeenSeq(store.getState(), fund.id);
      setBaselineSeq(current => current ?? lastSeenSeq);
      store.dispatch(markFundSeen(fund.id));
    }, [store, fund]),
  );

  useFocusEffect(
    useCallback(() => {
      return function endVisit(): void {
        const rootStack = navigation.getParent()?.getParent();
        if (rootStack?.getState().index === 0) {
          setBaselineSeq(null);
        }
      };
    }, [navigation]),
  );

  return baselineSeq;
}
