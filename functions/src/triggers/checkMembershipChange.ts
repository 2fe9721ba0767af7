import {getEntriesRef, getMembershipsRef} from '../firestore/references';
import {toSortedEntries} from '../firestore/toSortedEntries';
import type {Dependencies} from '../dependencies';
import {readFundConsistently} from '../funds/fundTransaction';
import {auditFund} from '../integrity/auditFund';
import {doMembershipsMatchChain} from '../integrity/memberships';
import type {DocumentChange} from './DocumentChange';

const VERIFIED_FIELDS = ['fundId', 'userId', 'role', 'status', 'joinedAtSeq'];

/** Audits the fund if the role changed, the chain does not account for the membership, or an alarm may now clear. */
export async function checkMembershipChange(
  dependencies: Dependencies,
  {fundId, userId}: {fundId: string; userId: string},
  {before, after}: DocumentChange,
): Promise<void> {
  if (VERIFIED_FIELDS.every(field => before.get(field) === after.get(field))) {
    return;
  }
  // A role can be granted, used and restored before the first event arrives.
  // The current membership then matches, and only the whole chain shows the use.
  const hasRoleChanged =
    before.exists && before.get('role') !== after.get('role');
  const needsAudit = await readFundConsistently(
    dependencies.firestore,
    fundId,
    async ({transaction, fundRef, fund}) => {
      if (hasRoleChanged || fund.alarm) {
        return true;
      }
      const [membership, entries] = await Promise.all([
        transaction.get(getMembershipsRef(fundRef).doc(userId)),
        transaction.get(
          getEntriesRef(fundRef).where('payload.personId', '==', userId),
        ),
      ]);
      return !doMembershipsMatchChain(fund, toSortedEntries(entries.docs), [
        membership,
      ]);
    },
  );
  if (needsAudit) {
    await auditFund(dependencies, fundId);
  }
}
