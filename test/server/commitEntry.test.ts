import {HEAD_FAULT} from '@ledger/integrity/faults';
import {createUuid, toGuestId} from '@ledger/ids';
import {isHeadSealed} from '../../functions/src/integrity/seal';
import {createDraft, createTestFund, type TestFund} from './support/funds';
import {createClient, createUser, dependencies} from './support/host';
import {createArray, getOutcome} from './support/outcomes';
import {forgeEntry} from './support/tampering';

let fund: TestFund;

beforeEach(async () => {
  fund = await createTestFund({entryCount: 1});
});

test('a refused draft blocks no other in its batch', async () => {
  const memberId = fund.member.userId;
  expect(
    await fund.sendDrafts(
      fund.member,
      createDraft({memberId}),
      createDraft({type: 'spending', recipient: 'Hardware shop'}),
      createDraft({memberId: 'a/b'}),
      createDraft({memberId, memo: 'x'.repeat(141)}),
      createDraft({memberId, type: 'pledge'}),
    ),
  ).toEqual([2, 'role', 'invalid', 'invalid', 3]);
});

test('parallel commits form one valid chain', async () => {
  const seqs = await Promise.all(
    createArray(20, () => fund.sendDrafts(fund.organizer, createDraft())),
  );
  expect(new Set(seqs.flat())).toEqual(
    new Set(createArray(20, index => index + 2)),
  );
  expect(await fund.runAudit()).toBeNull();
});

test('a draft sent three times at once is committed once', async () => {
  const draft = createDraft();
  expect(
    await Promise.all(
      createArray(3, () => fund.sendDrafts(fund.organizer, draft)),
    ),
  ).toEqual([[2], [2], [2]]);
});

test('a removed member can retry a committed draft but not add one', async () => {
  const memberId = fund.member.userId;
  const draft = createDraft({memberId});
  await fund.sendDrafts(fund.member, draft);
  await fund.removeMember();
  expect(
    await fund.sendDrafts(fund.member, draft, createDraft({memberId})),
  ).toEqual([2, 'removed']);
});

test('a retry finds an entry whose clientId field was altered', async () => {
  await fund.getEntryRef(1).update({clientId: createUuid()});
  expect(
    await fund.sendDrafts(
      fund.organizer,
      createDraft({clientId: fund.getEntryRef(1).id}),
    ),
  ).toEqual([1]);
});

test("another actor's clientId is refused", async () => {
  const draft = createDraft({
    clientId: fund.getEntryRef(1).id,
    memberId: fund.member.userId,
  });
  expect(await fund.sendDrafts(fund.member, draft)).toEqual(['invalid']);
});

test("a stranger's draft is refused as removed", async () => {
  expect(await fund.sendDrafts(await createUser(), createDraft())).toEqual([
    'removed',
  ]);
});

test("an actorId other than the session's is unauthenticated", async () => {
  const session = {...fund.member, userId: fund.organizer.userId};
  expect(await getOutcome(fund.sendDrafts(session, createDraft()))).toBe(
    'unauthenticated',
  );
});

test('a missing fund fails the call and no draft', async () => {
  await fund.fundRef.delete();
  expect(await getOutcome(fund.sendDrafts(fund.organizer, createDraft()))).toBe(
    'not-found',
  );
});

test('an archived fund refuses drafts', async () => {
  await fund.organizer.call('archiveFund', {fundId: fund.fundId});
  expect(await fund.sendDrafts(fund.organizer, createDraft())).toEqual([
    'archived',
  ]);
});

test('a corrected entry cannot be reversed again', async () => {
  expect(
    await fund.sendDrafts(fund.organizer, createDraft({correctsSeq: 1})),
  ).toEqual([3]);
  expect(
    await fund.sendDrafts(
      fund.organizer,
      createDraft({type: 'reversal', reversesSeq: 1}),
    ),
  ).toEqual(['already-reversed']);
});

test('a renamed guest keeps the former name', async () => {
  const id = toGuestId(createUuid());
  await fund.sendDrafts(
    fund.organizer,
    createDraft({memberId: id, guestName: 'Rosa'}),
  );
  await fund.sendDrafts(
    fund.organizer,
    createDraft({
      type: 'settings',
      change: {kind: 'rename', personId: id, displayName: 'Rosa M.'},
    }),
  );
  const guest = await fund.fundRef.collection('guests').doc(id).get();
  expect(guest.data()).toEqual({
    id,
    displayName: 'Rosa M.',
    formerNames: ['Rosa'],
  });
  expect(await fund.runAudit()).toBeNull();
});

test('a terms entry updates the fund', async () => {
  await fund.sendDrafts(
    fund.organizer,
    createDraft({
      type: 'settings',
      change: {kind: 'terms', targetMinor: 2000_00},
    }),
  );
  expect(await fund.readFund()).toMatchObject({targetMinor: 2000_00});
  expect(await fund.runAudit()).toBeNull();
});

test('text with a lone surrogate still verifies once stored', async () => {
  expect(
    await fund.sendDrafts(fund.organizer, createDraft({memo: 'Thanks \ud83d'})),
  ).toEqual([2]);
  expect(await fund.runAudit()).toBeNull();
});

test('a commit leaves tampered fund fields as they are', async () => {
  await fund.fundRef.update({targetMinor: 'malformed'});
  await fund.sendDrafts(fund.organizer, createDraft());
  expect(await fund.readFund()).toMatchObject({
    headSeq: 2,
    targetMinor: 'malformed',
  });
});

test('restoring a tampered currency also verifies entries committed meanwhile', async () => {
  await fund.fundRef.update({currency: 'USD'});
  expect(await fund.sendDrafts(fund.organizer, createDraft())).toEqual([2]);
  expect(await fund.readFund()).toMatchObject({currency: 'USD'});
  await fund.fundRef.update({currency: 'EUR'});
  expect(await fund.runAudit()).toBeNull();
});

test('extending an unsealed head records, raises the alarm and does not seal', async () => {
  await forgeEntry(fund);
  expect(await fund.sendDrafts(fund.organizer, createDraft())).toEqual([3]);
  const stored = await fund.readFund();
  expect(stored.alarm).toMatchObject(HEAD_FAULT);
  expect(isHeadSealed(dependencies.sealKeys, stored)).toBe(false);
});

test('after a key rotation, the next commit seals with the new key', async () => {
  const client = createClient(fund.organizer, {
    sealKeys: ['new-key', ...dependencies.sealKeys],
  });
  await fund.sendDrafts({...fund.organizer, ...client}, createDraft());
  expect(isHeadSealed(['new-key'], await fund.readFund())).toBe(true);
});
