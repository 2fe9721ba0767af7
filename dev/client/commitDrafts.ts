import type {DistributiveOmit, NewDraft} from '@ledger/recording/drafts';
import type {Entry} from '@ledger/documents/entries';
import {createUuid} from '@ledger/ids';
import {LIMITS} from '@ledger/limits';
import {splitIntoChunks} from '@utils/splitIntoChunks';
import type {Session} from './sessions';

export type DraftInput = DistributiveOmit<NewDraft, 'clientId'> & {
  clientId?: string;
  createdAt?: number;
};

/** Commits any number of drafts, in order. Throws if one is refused. */
export async function commitDrafts(
  actor: Session,
  fundId: string,
  inputs: DraftInput[],
): Promise<Entry[]> {
  const allDrafts = inputs.map(input => ({
    clientId: createUuid(),
    createdAt: Date.now(),
    ...input,
  }));
  const entries: Entry[] = [];
  for (const drafts of splitIntoChunks(allDrafts, LIMITS.draftsPerCommit)) {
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
