import type {Fund} from '@ledger/documents/funds';
import type {Membership} from '@ledger/documents/people';
import {isLastOrganizer} from '@ledger/recording/roles';
import {toMembership} from '@ledger/documents/snapshots';
import {getMembershipsRef} from '../firestore/references';
import {createRefusal} from '../requests/refusals';
import type {FundContext} from './fundTransaction';

export async function readMembership(
  {transaction, fundRef}: FundContext,
  userId: string,
): Promise<Membership | null> {
  const snapshot = await transaction.get(
    getMembershipsRef(fundRef).doc(userId),
  );
  return snapshot.exists ? toMembership(snapshot) : null;
}

/** Returns the active organizers, earliest to join first. */
export async function readOrganizers({
  transaction,
  fundRef,
}: FundContext): Promise<Membership[]> {
  const {docs} = await transaction.get(
    getMembershipsRef(fundRef).where('role', '==', 'organizer'),
  );
  return docs
    .map(toMembership)
    .filter(({status}) => status === 'active')
    .sort((first, second) => first.joinedAt - second.joinedAt);
}

export async function requireMember(
  context: FundContext,
  userId: string,
): Promise<Membership> {
  const membership = await readMembership(context, userId);
  if (membership?.status !== 'active') {
    throw createRefusal('permission-denied');
  }
  return membership;
}

export async function requireOrganizer(
  context: FundContext,
  userId: string,
): Promise<void> {
  const {role} = await requireMember(context, userId);
  if (role !== 'organizer') {
    throw createRefusal('permission-denied');
  }
}

/** Refuses if the fund would have no organizer without `userId`. */
export async function requireOtherOrganizer(
  context: FundContext,
  userId: string,
): Promise<void> {
  if (isLastOrganizer(await readOrganizers(context), userId)) {
    throw createRefusal('last-organizer');
  }
}

export function requireActiveFund(fund: Fund): void {
  if (fund.status === 'archived') {
    throw createRefusal('archived');
  }
}
