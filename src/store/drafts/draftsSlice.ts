import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import type {StoredDraft} from '@db/local/DraftStorage';
import {setUser} from '../session/sessionSlice';

export interface QueuedDraft extends StoredDraft {
  /** A `committed` draft waits here until the stored ledger shows its entry. */
  state: 'pending' | 'syncing' | 'failed' | 'committed';
  attempts: number;
  lastError: string | null;
}

/** In `createdAt` order. */
const initialState: QueuedDraft[] = [];

// `current` avoids an Immer proxy per draft; an import queues up to 5,000.
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    addDrafts: (state, action: PayloadAction<QueuedDraft[]>) =>
      current(state).concat(action.payload),
    /** Ignores drafts that have left the queue. */
    replaceDrafts(state, action: PayloadAction<QueuedDraft[]>) {
      const replacements = new Map(
        action.payload.map(queued => [queued.draft.clientId, queued]),
      );
      return current(state).map(
        queued => replacements.get(queued.draft.clientId) ?? queued,
      );
    },
    removeDrafts(state, action: PayloadAction<string[]>) {
      const clientIds = new Set(action.payload);
      return current(state).filter(
        queued => !clientIds.has(queued.draft.clientId),
      );
    },
  },
  extraReducers: builder => builder.addCase(setUser, () => initialState),
});

export const {addDrafts, replaceDrafts, removeDrafts} = draftsSlice.actions;
