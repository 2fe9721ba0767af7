import {isLastOrganizer} from '@ledger/recording/roles';
import {selectPendingDrafts} from '../drafts/draftSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';
import {selectMemberships} from './peopleSelectors';

export function selectIsLastOrganizer(
  state: RootState,
  fundId: string,
): boolean {
  const userId = selectUserId(state);
  return (
    userId !== null && isLastOrganizer(selectMemberships(state, fundId), userId)
  );
}

/** Drafts that the server has not answered, and that a change of role or status could still fail. */
export function selectUnansweredDraftCount(
  state: RootState,
  fundId: string,
): number {
  return selectPendingDrafts(state, fundId).filter(
    queued => queued.state !== 'committed',
  ).length;
}
