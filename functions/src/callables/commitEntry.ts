import type {
  CollectionReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import type {CallableResponse} from '@ledger/api';
import {
  listCommitReads,
  planCommit,
  type CommitInput,
  type CommitReads,
} from '@ledger/recording/commit';
import {isGuestId} from '@ledger/ids';
import {toEntry, toGuest, toMembership} from '@ledger/documents/snapshots';
import {readExistingDocuments} from '../firestore/readExistingDocuments';
import {
  getEntriesRef,
  getGuestsRef,
  getMembershipsRef,
} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {runFundTransaction, type FundContext} from '../funds/fundTransaction';
import {writeEntries} from '../funds/writeEntries';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

async function readCommitDocuments(
  {transaction, fundRef}: FundContext,
  {clientIds, reversedSeqs, personIds}: CommitReads,
): Promise<Pick<CommitInput, 'entries' | 'memberships' | 'guests'>> {
  const readByIds = (
    collection: CollectionReference,
    ids: string[],
  ): Promise<DocumentSnapshot[]> =>
    readExistingDocuments(
      transaction,
      ids.map(id => collection.doc(id)),
    );
  const entriesRef = getEntriesRef(fundRef);
  const reversalQueries = reversedSeqs.flatMap(seq => [
    entriesRef.where('seq', '==', seq),
    entriesRef.where('reversesSeq', '==', seq),
  ]);

  const [committedEntries, memberships, guests, reversalResults] =
    await Promise.all([
      readByIds(entriesRef, clientIds),
      readByIds(
        getMembershipsRef(fundRef),
        personIds.filter(id => !isGuestId(id)),
      ),
      readByIds(getGuestsRef(fundRef), personIds.filter(isGuestId)),
      Promise.all(reversalQueries.map(query => transaction.get(query))),
    ]);
  return {
    entries: [
      ...committedEntries,
      ...reversalResults.flatMap(({docs}) => docs),
    ].map(toEntry),
    memberships: memberships.map(toMembership),
    guests: guests.map(toGuest),
  };
}

export async function commitEntry(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'commitEntry'>> {
  const userId = requireUserId(caller);
  const {fundId, actorId, drafts} = parseRequest('commitEntry', data);
  if (actorId !== userId) {
    throw createRefusal('unauthenticated');
  }
  const reads = listCommitReads(actorId, drafts);

  return runFundTransaction(dependencies.firestore, fundId, async context => {
    const {transaction, fundRef, fund} = context;
    const documents = await readCommitDocuments(context, reads);
    const plan = planCommit({
      ...documents,
      fund,
      actorId,
      drafts,
      serverTime: dependencies.getTime(),
    });
    if (plan.newEntries.length > 0) {
      writeEntries(dependencies, context, plan.fund, plan.newEntries);
    }
    for (const guest of plan.changedGuests) {
      transaction.set(getGuestsRef(fundRef).doc(guest.id), guest);
    }
    return {results: plan.results};
  });
}
