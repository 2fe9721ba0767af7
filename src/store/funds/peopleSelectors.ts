import {createSelector} from '@reduxjs/toolkit';
import {getChangedGuest} from '@ledger/draftEffects';
import {
  listPeople,
  type Guest,
  type Membership,
  type Person,
  type Role,
} from '@ledger/people';
import {selectPendingDrafts} from '../drafts/draftSelectors';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';
import {selectFundState} from './fundSelectors';

const NO_MEMBERSHIPS: readonly Membership[] = [];
const NO_GUESTS: readonly Guest[] = [];

export function selectMemberships(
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

/** Members and guests by id, including guests that pending drafts add or rename. */
export const selectPeople = createSelector(
  [selectMemberships, selectGuests, selectPendingDrafts],
  (memberships, committedGuests, drafts): ReadonlyMap<string, Person> => {
    const guests = new Map(committedGuests.map(guest => [guest.id, guest]));
    for (const {draft} of drafts) {
      const guest = getChangedGuest(draft, guests);
      if (guest) {
        guests.set(guest.id, guest);
      }
    }
    return new Map(
      listPeople({memberships, guests: [...guests.values()]}).map(person => [
        person.id,
        person,
      ]),
    );
  },
);
