import type {Fund} from '@ledger/documents/funds';
import type {DraftInput} from '../../../dev/client/commitDrafts';
import type {Account} from '../../support/accounts';
import {
  commitDrafts,
  createSharedFund,
  getFundReference,
} from '../../support/funds';

export const HEAD_SEQ = 4;
export const SPENDING_SEQ = 3;

export const CONTRIBUTION = {
  type: 'contribution',
  amountMinor: 50_00,
  memberId: null,
} satisfies DraftInput;

export const SPENDING = {
  type: 'spending',
  amountMinor: 320_00,
  recipient: 'Roofer',
  receiptNote: 'Invoice 17',
  category: 'Labour',
} satisfies DraftInput;

export async function readFund(fundId: string) {
  return (await getFundReference(fundId).get()).data() as Fund;
}

/**
 * Creates a fund of `entryCount` entries through the callables: a pledge, a
 * contribution, a spending, then contributions.
 */
export async function createTestFund(entryCount = HEAD_SEQ) {
  const {fundId, organizer, member} = await createSharedFund();
  const earlierEntries = await commitDrafts(organizer, fundId, [
    {type: 'pledge', amountMinor: 500_00, memberId: member.userId},
    {type: 'contribution', amountMinor: 400_00, memberId: member.userId},
    SPENDING,
    ...Array.from({length: entryCount - HEAD_SEQ}, () => CONTRIBUTION),
  ]);
  const fundBeforeLastEntry = await readFund(fundId);
  const lastEntries = await commitDrafts(organizer, fundId, [CONTRIBUTION]);
  const entries = [...earlierEntries, ...lastEntries];

  return {
    fundId,
    organizer,
    member,
    entries,
    fundBeforeLastEntry,
    originalFund: await readFund(fundId),
    getEntry: (seq: number) => entries[seq - 1]!,
    commitDraft: (
      draft: DraftInput = CONTRIBUTION,
      actor: Account = organizer,
    ) => commitDrafts(actor, fundId, [draft]),
  };
}

export type TestFund = Awaited<ReturnType<typeof createTestFund>>;
