import {
  EMPTY_CONTENT,
  type Entry,
  type EntryContent,
} from '@ledger/documents/entries';
import {getHeadCheckpoint, type Fund} from '@ledger/documents/funds';
import type {Membership} from '@ledger/documents/people';
import {
  verifySnapshot,
  type FundCopy,
  type Replica,
} from '@ledger/integrity/replica';

export function createContent(fields: Partial<EntryContent>): EntryContent {
  return {
    ...EMPTY_CONTENT,
    clientId: 'entry',
    type: 'contribution',
    actorId: 'ana',
    createdAt: 1_800_000_000_000,
    ...fields,
  };
}

export const pledge = createContent({
  clientId: 'pledge',
  type: 'pledge',
  memberId: 'ben',
  amountMinor: 500_00,
});
export const contribution = createContent({
  clientId: 'contribution',
  memberId: 'ben',
  amountMinor: 400_00,
});
export const spending = createContent({
  clientId: 'spending',
  type: 'spending',
  recipient: 'Hardware shop',
  amountMinor: 320_00,
});

/** Changes fields of the entry at `seq` without rehashing it. */
export function alterEntry(
  copy: FundCopy,
  seq: number,
  fields: Partial<Entry>,
) {
  return {
    ...copy,
    entries: copy.entries.map(entry =>
      entry.seq === seq ? {...entry, ...fields} : entry,
    ),
  };
}

export function alterFund(copy: FundCopy, fields: Partial<Fund>) {
  return {...copy, fund: {...copy.fund, ...fields}};
}

/** The replica of a device that had verified `verified` and then read `current`. */
export async function createReplica(
  verified: FundCopy | null,
  current: FundCopy,
  organizerIds = ['ana'],
): Promise<Replica> {
  const memberships = organizerIds.map((userId): Membership => ({
    fundId: current.fund.id,
    userId,
    displayName: userId,
    role: 'organizer',
    status: 'active',
    joinedAt: 0,
  }));
  const replica = await verifySnapshot(
    null,
    {
      ...current,
      fromSeq: 1,
      people: {memberships, guests: []},
      arePeopleAtHead: true,
    },
    {
      checkpoints: verified ? [getHeadCheckpoint(verified.fund)] : [],
      shouldReuseHashes: false,
      pause: async () => {},
    },
  );
  return {...replica, verified};
}
