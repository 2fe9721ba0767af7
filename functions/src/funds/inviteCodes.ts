import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {getInviteCodeRef} from '../firestore/references';
import {generateCode} from '../common/generateCode';
import {readFundContext, type FundContext} from './fundTransaction';

const MAX_CANDIDATE_COUNT = 20;

/** A code is valid only while its fund still holds it, so replaced codes need no cleanup. */
export async function findFundByCode(
  firestore: Firestore,
  transaction: Transaction,
  code: string,
): Promise<FundContext | null> {
  const claim = await transaction.get(getInviteCodeRef(firestore, code));
  const context = claim.exists
    ? await readFundContext(firestore, transaction, claim.get('fundId'))
    : null;
  return context?.fund.inviteCode === code ? context : null;
}

/**
 * Claims a code that no active fund holds. It reads and then writes, so call it
 * after the transaction's other reads and before its other writes.
 */
export async function claimInviteCode(
  firestore: Firestore,
  transaction: Transaction,
  fundId: string,
): Promise<string> {
  for (let count = 0; count < MAX_CANDIDATE_COUNT; count += 1) {
    const code = generateCode();
    const holder = await findFundByCode(firestore, transaction, code);
    if (holder?.fund.status !== 'active') {
      transaction.set(getInviteCodeRef(firestore, code), {fundId});
      return code;
    }
  }
  throw new Error(
    `No free invite code among ${MAX_CANDIDATE_COUNT} random candidates.`,
  );
}

/** Has the same ordering constraint as `claimInviteCode`. */
export async function replaceInviteCode({
  transaction,
  fundRef,
}: FundContext): Promise<string> {
  const inviteCode = await claimInviteCode(
    fundRef.firestore,
    transaction,
    fundRef.id,
  );
  transaction.update(fundRef, {inviteCode});
  return inviteCode;
}
