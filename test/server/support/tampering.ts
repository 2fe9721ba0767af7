import {appendEntry} from '@ledger/integrity/chain';
import {EMPTY_CONTENT} from '@ledger/documents/entries';
import {createDraft, type TestFund} from './funds';
import {clock} from './host';

/** Appends a correctly hashed entry and moves the head, without the seal key. */
export async function forgeEntry(testFund: TestFund) {
  const {fund, entry} = appendEntry(
    await testFund.readFund(),
    {...EMPTY_CONTENT, ...createDraft(), actorId: testFund.organizer.userId},
    clock.time,
  );
  await testFund.fundRef.collection('entries').doc(entry.clientId).set(entry);
  await testFund.fundRef.set(fund);
}

/** Commits an entry that `rollBack` removes, leaving the earlier, validly sealed head. */
export async function prepareRollback(
  testFund: TestFund,
  beforeCommit?: () => Promise<unknown>,
) {
  const earlierFund = await testFund.readFund();
  await beforeCommit?.();
  const draft = createDraft();
  await testFund.sendDrafts(testFund.organizer, draft);
  const latestFund = await testFund.readFund();
  const entry = await testFund.fundRef
    .collection('entries')
    .doc(draft.clientId)
    .get();
  return {
    latestFund,
    async rollBack() {
      const {docs} = await entry.ref.parent
        .where('seq', '>', earlierFund.headSeq)
        .get();
      await Promise.all(docs.map(({ref}) => ref.delete()));
      await testFund.fundRef.set(earlierFund);
    },
    async restoreHead() {
      const {headSeq, headHash, headSeal} = latestFund;
      await entry.ref.set(entry.data()!);
      await testFund.fundRef.update({headSeq, headHash, headSeal});
    },
  };
}
