import {useMemo} from 'react';
import {useFundSelector} from '@hooks/useFund';
import {selectIsOnline} from '@store/app/appSlice';
import {selectFundDrafts} from '@store/drafts/draftSelectors';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {selectEntries} from '@store/funds/fundSelectors';
import {useAppSelector} from '@store/hooks';

type ImportPhase = 'sending' | 'waiting' | 'complete' | 'failed';

interface ImportProgress {
  phase: ImportPhase;
  recordedCount: number;
  failedDrafts: QueuedDraft[];
}

export function useImportProgress(
  clientIds: ReadonlySet<string>,
): ImportProgress {
  const isOnline = useAppSelector(selectIsOnline);
  const entries = useFundSelector(selectEntries);
  const drafts = useFundSelector(selectFundDrafts).filter(({draft}) =>
    clientIds.has(draft.clientId),
  );
  const failedDrafts = drafts.filter(({state}) => state === 'failed');
  const recordedCount = useMemo(
    () => entries.filter(({clientId}) => clientIds.has(clientId)).length,
    [clientIds, entries],
  );

  function getPhase(): ImportPhase {
    if (drafts.length === failedDrafts.length) {
      return recordedCount < clientIds.size ? 'failed' : 'complete';
    }
    const isBackingOff = drafts.some(
      ({state, lastError}) => state === 'pending' && lastError !== null,
    );
    return isOnline && !isBackingOff ? 'sending' : 'waiting';
  }

  return {phase: getPhase(), recordedCount, failedDrafts};
}
