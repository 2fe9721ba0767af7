import type {NewDraft} from '@ledger/recording/drafts';
import type {Entry} from '@ledger/documents/entries';
import {createUuid} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import type {Session} from './sessions';

type WithoutClientId<Union> = Union extends unknown
  ? Omit<Union, 'clientId'>
  : never;

export type DraftInput = WithoutClientId<NewDraft> & {
  clientId?: string;
  createdAt?: number;
};

/** Commits any number of drafts, in order. Throws if one is refused. */
export async function commitDrafts(
  actor: Session,
  fundId: string,
  inputs: DraftInput[],
): Promise<Entry[]> {
  const unsentDrafts = inputs.map(input => ({
    clientId: createUuid(),
    createdAt: Date.now(),
    ...input,
  }));
  const entries: Entry[] = [];
  while (unsentDrafts.length > 0) {
    const drafts = unsentDrafts.splice(0, LIMITS.draftsPerCommit);
    const {results} = await actor.call('commitEntry', {
      fundId,
      actorId: actor.userId,
      drafts,
    });
    for (const result of results) {
      if (result.status === 'refused') {
        throw new Error(
          `Draft ${result.clientId} was refused: ${result.reason}.`,
        );
      }
      entries.push(result.entry);
    }
  }
  return entries;
}
