import {LIMITS} from '@ledger/limits';
import type {Membership} from '@ledger/documents/people';
import {getMembershipsRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {createRefusal} from '../requests/refusals';
import type {FundContext} from './fundTransaction';
import {incrementJoinCount} from './userFunds';
import {writeSettingsEntry} from './writeEntries';

const RESULTING_STATES = {
  promote: {role: 'organizer', status: 'active'},
  stepDown: {role: 'member', status: 'active'},
  remove: {role: 'member', status: 'removed'},
  leave: {role: 'member', status: 'removed'},
} satisfies Record<string, Pick<Membership, 'role' | 'status'>>;

/** Creates or reactivates a membership. Joining writes no entry. */
export function writeActiveMembership(
  {transaction, fundRef, fund}: FundContext,
  member: Omit<Membership, 'fundId' | 'status'>,
): void {
  transaction.set(getMembershipsRef(fundRef).doc(member.userId), {
    ...member,
    fundId: fund.id,
    status: 'active',
    // Keeps an entry from before a rejoin from accounting for a later removal.
    joinedAtSeq: fund.headSeq,
  });
  incrementJoinCount(fundRef.firestore, transaction, member.userId);
}

/** Updates a membership and writes the settings entry that accounts for it. */
export function writeMembershipChange(
  dependencies: Dependencies,
  context: FundContext,
  actorId: string,
  change: {kind: keyof typeof RESULTING_STATES; personId: string},
): void {
  const {transaction, fundRef, fund} = context;
  const state = RESULTING_STATES[change.kind];
  // Leaving and removing must still work in a full fund.
  if (state.status === 'active' && fund.headSeq >= LIMITS.entriesPerFund) {
    throw createRefusal('fund-full');
  }
  transaction.update(getMembershipsRef(fundRef).doc(change.personId), state);
  writeSettingsEntry(dependencies, context, actorId, change);
}
