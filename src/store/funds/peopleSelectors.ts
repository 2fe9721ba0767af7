import {createSelector} from '@reduxjs/toolkit';
import {getChangedGuest} from '@ledger/recording/draftEffects';
import {
  indexPeople,
  type Guest,
  type Membership,
  type Role,
} from '@ledger/documents/people';
import {isLastOrganizer} from '@ledger/recording/roles';
import {selectPendingDrafts} from '../drafts/draftSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';
import {selectFundState} from './fundSelectors';

const NO_MEMBERSHIPS: readonly Membership[] = [];
const NO_GUESTS: readonly Guest[] = [];

function selectMemberships(
  state: RootState,
  fundId: string,
): readonly Membership[] {
  return selectFundState(state, fundId)?.people.memberships ?? NO_MEMBERSHIPS;
}

function selectGuests(state: RootState, fundId: string): readonly Guest[] {
  return selectFundState(state, fundId)?.people.guests ?? NO_GUESTS;
}

export const selectOwnRole = createSelector(
  [selectMemberships, selectUserId],
  (memberships, ownId): Role =>
    memberships.find(({userId}) => userId === ownId)?.role ?? 'member',
);

// Most drafts change no guest, and a new array would draw every row again.
const selectGuestsWithPending = createSelector(
  [selectGuests, selectPendingDrafts],
  (committedGuests, drafts): readonly Guest[] => {
    const guests = new Map(committedGuests.map(guest => [guest.id, guest]));
    let hasChanged = false;
    for (const {draft} of drafts) {
      const guest = getChangedGuest(draft, guests);
      if (guest) {
        guests.set(guest.id, guest);
        hasChanged = true;
      }
    }
    return hasChanged ? [...guests.values()] : committedGuests;
  },
);

/** Members and guests by id, including guests that pending drafts add or rename. */
export const selectPeople = createSelector(
  [selectMemberships, selectGuestsWithPending],
  (memberships, guests) => indexPeople({memberships, guests}),
);

export function selectIsLastOrganizer(
  state: RootState,
  fundId: string,
): boolean {
  const userId = selectUserId(state);
  return (
    userId !== null && isLastOrganizer(selectMemberships(state, fundId), userId)
  );
}

/** Active funds whose only organizer is the user. They block account deletion. */
export const selectLastOrganizerFunds = createSelector(
  [(state: RootState) => state.funds.byId, selectUserId],
  (fundsById, userId) =>
    Object.values(fundsById)
      .filter(
        ({fund, people}) =>
          fund.status === 'active' &&
          userId !== null &&
          isLastOrganizer(people.memberships, userId),
      )
      .map(({fund}) => fund),
);
