import {appendEntry} from '@ledger/integrity/chain';
import {
  EMPTY_CONTENT,
  type Entry,
  type EntryContent,
} from '@ledger/documents/entries';
import {parseFund, type Founding} from '@ledger/documents/funds';
import {computeFundId, GENESIS_HASH} from '@ledger/integrity/hash';
import {deriveUuid} from '@ledger/ids';

export const START_TIME = Date.UTC(2027, 0, 8, 12);

/** A valid chain of `contents`, in a fund founded by `ana`. */
export function buildChain(
  contents: Partial<EntryContent>[],
  terms: Partial<Founding> = {},
) {
  const founding = {
    name: 'Roof repair',
    description: '',
    targetMinor: 150_000,
    currency: 'EUR',
    deadline: '2027-02-06',
    createdBy: 'ana',
    nonce: deriveUuid('nonce'),
    ...terms,
  };
  let fund = parseFund(computeFundId(founding), {
    ...founding,
    founding,
    status: 'active',
    headSeq: 0,
    headHash: GENESIS_HASH,
    headSeal: GENESIS_HASH,
    inviteCode: '482913',
    createdAt: START_TIME,
    peopleCount: 1,
    amountSumMinor: 0,
  });
  const entries: Entry[] = [];
  for (const content of contents) {
    const appended = appendEntry(
      fund,
      {
        ...EMPTY_CONTENT,
        type: 'contribution',
        actorId: 'ana',
        clientId: deriveUuid('entry', entries.length),
        createdAt: START_TIME,
        ...content,
      },
      START_TIME,
    );
    fund = appended.fund;
    entries.push(appended.entry);
  }
  return {fund, entries};
}
