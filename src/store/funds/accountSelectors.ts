import {createSelector} from '@reduxjs/toolkit';
import {isLastOrganizer} from '@ledger/recording/roles';
import {selectUserId} from '../session/sessionSlice';
import type {RootState} from '../types';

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
