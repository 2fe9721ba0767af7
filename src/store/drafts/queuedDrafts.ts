import type {StoredDraft} from '@db/local/DraftStorage';
import type {DraftRefusal, DraftResult} from '@ledger/api';
import type {QueuedDraft} from './draftsSlice';

export function toQueuedDraft(stored: StoredDraft): QueuedDraft {
  return {
    ...stored,
    state: stored.refusal ? 'failed' : 'pending',
    attempts: 0,
    lastError: null,
  };
}

export function filterByState(
  drafts: QueuedDraft[],
  state: QueuedDraft['state'],
): QueuedDraft[] {
  return drafts.filter(queued => queued.state === state);
}

export function markFailed(
  queued: QueuedDraft,
  refusal: DraftRefusal,
): QueuedDraft {
  return {...queued, state: 'failed', refusal};
}

export function applyResult(
  queued: QueuedDraft,
  results: DraftResult[],
): QueuedDraft {
  const result = results.find(
    ({clientId}) => clientId === queued.draft.clientId,
  );
  if (!result) {
    throw new Error(
      `commitEntry returned no result for clientId ${queued.draft.clientId}`,
    );
  }
  return result.status === 'committed'
    ? {...queued, state: 'committed'}
    : markFailed(queued, result.reason);
}

export function listClientIds(drafts: readonly QueuedDraft[]): string[] {
  return drafts.map(({draft}) => draft.clientId);
}
