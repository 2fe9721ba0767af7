import type {CallableResponse} from '@ledger/api';
import type {Checkpoint} from '@ledger/integrity/faults';
import {toEntry} from '@ledger/documents/snapshots';
import {getEntriesRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {requireMember} from '../funds/access';
import {readFundConsistently, type FundContext} from '../funds/fundTransaction';
import {auditFund} from '../integrity/auditFund';
import {
  listContradictedCheckpoints,
  listAuthenticCheckpoints,
} from '../integrity/checkpoints';
import {isHeadSealed, type SealKeys} from '../integrity/seal';
import {reserveAttempt} from '../rateLimits/reserveAttempt';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

/** Reads only the entries at the head and at `reportedCheckpoints`. */
async function passesQuickCheck(
  sealKeys: SealKeys,
  {transaction, fundRef, fund}: FundContext,
  reportedCheckpoints: readonly Checkpoint[],
): Promise<boolean> {
  if (fund.alarm || fund.isMalformed || !isHeadSealed(sealKeys, fund)) {
    return false;
  }
  const checkpoints = listAuthenticCheckpoints(
    sealKeys,
    fund,
    reportedCheckpoints,
  );
  const seqs = checkpoints.map(({seq}) => seq);
  const {docs} = await transaction.get(
    getEntriesRef(fundRef).where('seq', 'in', seqs),
  );
  return (
    listContradictedCheckpoints(fund, docs.map(toEntry), checkpoints).length ===
    0
  );
}

/** A caller's report can start an audit, but only the audit's own findings raise an alarm. */
export async function checkFund(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'checkFund'>> {
  const {firestore, sealKeys} = dependencies;
  const userId = requireUserId(caller);
  const {fundId, checkpoints, hasFault} = parseRequest('checkFund', data);

  const needsAudit = await readFundConsistently(
    firestore,
    fundId,
    async context => {
      await requireMember(context, userId);
      return (
        hasFault || !(await passesQuickCheck(sealKeys, context, checkpoints))
      );
    },
  );
  if (needsAudit === null) {
    throw createRefusal('not-found');
  }
  if (!needsAudit) {
    return {alarm: null};
  }
  // Only audits are counted: counting a quick check would cost more than running it.
  await reserveAttempt(dependencies, [
    {limit: 'auditsPerMembership', subject: `${fundId}/${userId}`},
  ]);
  return {alarm: await auditFund(dependencies, fundId, checkpoints)};
}
