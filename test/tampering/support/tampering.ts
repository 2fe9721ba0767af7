import {FieldValue} from 'firebase-admin/firestore';
import {appendEntry} from '@ledger/integrity/chain';
import {COLLECTIONS} from '@ledger/documents/collections';
import type {Entry} from '@ledger/documents/entries';
import type {Fault} from '@ledger/integrity/faults';
import type {Fund} from '@ledger/documents/funds';
import {GENESIS_HASH} from '@ledger/integrity/hash';
import {createUuid} from '@ledger/ids';
import type {Account} from '../../support/accounts';
import {adminFirestore} from '../../support/admin';
import {
  getEntryReference,
  getFundReference,
  readEntries,
} from '../../support/funds';
import {waitForValue} from '../../support/waitForValue';
import {
  HEAD_SEQ,
  readFund,
  SPENDING,
  SPENDING_SEQ,
  type TestFund,
} from './testFund';

// These writes use the Admin SDK: they bypass the rules, but have no seal key.

type Fields = Record<string, unknown>;

export const ALTERED_AMOUNT_FAULT: Fault = {
  kind: 'content',
  firstBadSeq: SPENDING_SEQ,
};

export const LAST_ENTRY_FAULT: Fault = {
  kind: 'headMismatch',
  firstBadSeq: HEAD_SEQ,
};

/** Atomically sets the head to that of `fund`, and writes and deletes entries. */
function writeChain(
  {id, headSeq, headHash, headSeal, amountSumMinor}: Fund,
  {written = [], deleted = []}: {written?: Entry[]; deleted?: Entry[]},
) {
  const batch = adminFirestore.batch();
  written.forEach(entry => batch.set(getEntryReference(entry), entry));
  deleted.forEach(entry => batch.delete(getEntryReference(entry)));
  batch.update(getFundReference(id), {
    headSeq,
    headHash,
    headSeal,
    amountSumMinor,
  });
  return batch.commit();
}

export function updateFund({fundId}: TestFund, fields: Fields) {
  return getFundReference(fundId).update(fields);
}

export function updateMembership(
  {fundId}: TestFund,
  {userId}: Account,
  fields: Fields,
) {
  return getFundReference(fundId)
    .collection(COLLECTIONS.memberships)
    .doc(userId)
    .update(fields);
}

export function updateEntry(fund: TestFund, seq: number, fields: Fields) {
  return getEntryReference(fund.getEntry(seq)).update(fields);
}

export function deleteEntry(fund: TestFund, seq: number) {
  return getEntryReference(fund.getEntry(seq)).delete();
}

export function writeEntry(entry: Entry) {
  return getEntryReference(entry).set(entry);
}

export function alterAmount(fund: TestFund) {
  return updateEntry(fund, SPENDING_SEQ, {amountMinor: 520_00});
}

export function swapEntries(
  fund: TestFund,
  firstSeq: number,
  secondSeq: number,
) {
  return writeChain(fund.originalFund, {
    written: [
      {...fund.getEntry(firstSeq), seq: secondSeq},
      {...fund.getEntry(secondSeq), seq: firstSeq},
    ],
  });
}

/** Deletes the last entry and restores the earlier, validly sealed head. */
export function rollBackHead({fundBeforeLastEntry, entries}: TestFund) {
  return writeChain(fundBeforeLastEntry, {deleted: entries.slice(-1)});
}

/** Restores the original entries and head, and deletes any later entry. */
export async function restoreChain({fundId, originalFund, entries}: TestFund) {
  const storedEntries = await readEntries(fundId);
  await writeChain(originalFund, {
    written: entries,
    deleted: storedEntries.filter(({seq}) => seq > originalFund.headSeq),
  });
}

/** Returns a second spending, correctly linked and hashed, and the fund that ends with it. */
export function forgeEntry({originalFund, getEntry}: TestFund) {
  const content = {...getEntry(SPENDING_SEQ), clientId: createUuid()};
  return appendEntry(originalFund, content, Date.now());
}

export function appendForgedEntry(testFund: TestFund) {
  const {fund, entry} = forgeEntry(testFund);
  return writeChain(fund, {written: [entry]});
}

/** Doubles every amount, and recomputes every hash and the head. */
export function recomputeChain({originalFund, entries}: TestFund) {
  let fund = {
    ...originalFund,
    headSeq: 0,
    headHash: GENESIS_HASH,
    amountSumMinor: 0,
  };
  const written: Entry[] = [];
  for (const original of entries) {
    const content = {...original, amountMinor: original.amountMinor * 2};
    const appended = appendEntry(fund, content, original.committedAt);
    fund = appended.fund;
    written.push(appended.entry);
  }
  return writeChain(fund, {written});
}

/** Makes the member an organizer for the duration of one `commitEntry` call. */
export async function spendWithAlteredRole(fund: TestFund) {
  await updateMembership(fund, fund.member, {role: 'organizer'});
  await fund.commitDraft(SPENDING, fund.member);
  await updateMembership(fund, fund.member, {role: 'member'});
}

export async function readAlarm({fundId}: TestFund) {
  return (await readFund(fundId)).alarm ?? null;
}

export function waitForAlarm(fund: TestFund) {
  return waitForValue(async () => (await readAlarm(fund)) !== null, true);
}

export async function deleteAlarm(fund: TestFund) {
  await waitForAlarm(fund);
  await updateFund(fund, {alarm: FieldValue.delete()});
}

/** Deletes everything in one commit, unlike `recursiveDelete`. */
export async function deleteFundRecursively({fundId}: TestFund) {
  const fundReference = getFundReference(fundId);
  const batch = adminFirestore.batch().delete(fundReference);
  for (const collection of await fundReference.listCollections()) {
    const references = await collection.listDocuments();
    references.forEach(reference => batch.delete(reference));
  }
  await batch.commit();
}
