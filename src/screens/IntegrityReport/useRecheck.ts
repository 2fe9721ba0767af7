import {useState} from 'react';
import {useFund, useFundSelector} from '@hooks/useFund';
import {selectIsOnline} from '@store/app/appSlice';
import {selectSyncActivity} from '@store/funds/fundSelectors';
import {recheckFund} from '@store/funds/fundThunks';
import {useAppDispatch, useAppSelector} from '@store/hooks';

export type RecheckState =
  'idle' | 'offline' | 'running' | 'failed' | 'finished';

interface Recheck {
  state: RecheckState;
  /** From 0 to 1. */
  progress: number;
  canStart: boolean;
  startRecheck: () => void;
}

export function useRecheck(): Recheck {
  const dispatch = useAppDispatch();
  const {fund} = useFund();
  const isOnline = useAppSelector(selectIsOnline);
  const {isAuditing, hasFailed, progress} = useFundSelector(selectSyncActivity);
  const [wasRequested, setWasRequested] = useState(false);

  function getState(): RecheckState {
    if (!isOnline) {
      return 'offline';
    }
    if (isAuditing) {
      return hasFailed ? 'failed' : 'running';
    }
    return wasRequested ? 'finished' : 'idle';
  }

  function startRecheck(): void {
    dispatch(recheckFund(fund.id));
    setWasRequested(true);
  }

  // An automatic audit can begin during a press, so it does not disable the button.
  const state = getState();
  const canStart = isOnline && !(wasRequested && state === 'running');
  return {state, progress, canStart, startRecheck};
}
