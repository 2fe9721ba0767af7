import type {Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {createUuid} from '@ledger/ids';
import {commitDrafts} from '../../../dev/client/commitDrafts';
import type {Session} from '../../../dev/client/sessions';
import {auditFund} from '../../../functions/src/integrity/auditFund';
import {clock, createUser, dependencies, firestore} from './host';
import {createArray} from './outcomes';

export function createFundRequest(overrides = {}) {
  return {
    name: 'Roof repair',
    description: '',
    targetMinor: 1500_00,
    currency: 'EUR',
    deadline: '2099-01-01',
    nonce: createUuid(),
    ...overrides,
  };
}

/** A contribution of 10.00 from nobody in particular, unless `overrides` differ. */
export function createDraft(overrides = {}) {
  return {
    clientId: createUuid(),
    createdAt: clock.time,
    type: 'contribution' as const,
    amountMinor: 10_00,
    memberId: null,
    ...overrides,
  };
}

/** A fund of the in-process host, with the organizer Ana and the member Ben. */
export async function createTestFund({entryCount = 0} = {}) {
  const [organizer, member] = await Promise.all([
    createUser('Ana'),
    createUser('Ben'),
  ]);
  const {fundId, inviteCode} = await organizer.call(
    'createFund',
    createFundRequest(),
  );
  await member.call('joinFund', {code: inviteCode, step: 'confirm'});
  const entries = await commitDrafts(
    organizer,
    fundId,
    createArray(entryCount, () => createDraft()),
  );
  const fundRef = firestore.doc(`funds/${fundId}`);
  const getMembershipRef = ({userId}: Session) =>
    fundRef.collection('memberships').doc(userId);

  return {
    organizer,
    member,
    fundId,
    inviteCode,
    fundRef,
    getMembershipRef,
    getEntryRef: (seq: number) =>
      fundRef.collection('entries').doc(entries[seq - 1]!.clientId),
    readFund: async () => (await fundRef.get()).data() as Fund,
    readMembership: async (user: Session) =>
      (await getMembershipRef(user).get()).data(),
    async readEntries() {
      const {docs} = await fundRef.collection('entries').orderBy('seq').get();
      return docs.map(entry => entry.data() as Entry);
    },
    /** Resolves to each draft's seq, or to the reason for its refusal. */
    async sendDrafts(actor: Session, ...drafts: {clientId: string}[]) {
      const {results} = await actor.call('commitEntry', {
        fundId,
        actorId: actor.userId,
        drafts,
      });
      return results.map(result =>
        result.status === 'committed' ? result.entry.seq : result.reason,
      );
    },
    promoteMember: () =>
      organizer.call('promoteMember', {fundId, userId: member.userId}),
    removeMember: () =>
      organizer.call('removeMember', {fundId, userId: member.userId}),
    runAudit: () => auditFund(dependencies, fundId),
  };
}

export type TestFund = Awaited<ReturnType<typeof createTestFund>>;
