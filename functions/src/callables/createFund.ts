import type {CallableResponse} from '@ledger/api';
import type {Founding, Fund} from '@ledger/documents/funds';
import {computeFundId, GENESIS_HASH} from '@ledger/integrity/hash';
import {areTermsAcceptable} from '@ledger/terms';
import {getFundRef} from '../firestore/references';
import type {Dependencies} from '../dependencies';
import {requireMember} from '../funds/access';
import {readFundContext} from '../funds/fundTransaction';
import {claimInviteCode} from '../funds/inviteCodes';
import {requireEligibleUser} from '../funds/userFunds';
import {writeActiveMembership} from '../funds/writeMemberships';
import {sealHead} from '../integrity/seal';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

/** A retry with the same terms and nonce returns the existing fund. */
export async function createFund(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'createFund'>> {
  const {firestore, sealKeys, getTime} = dependencies;
  const userId = requireUserId(caller);
  const {nonce, ...terms} = parseRequest('createFund', data);
  const founding: Founding = {...terms, createdBy: userId, nonce};
  const fundId = computeFundId(founding);

  return firestore.runTransaction(async transaction => {
    const existing = await readFundContext(firestore, transaction, fundId);
    if (existing) {
      // A creator who was removed must not learn the current code.
      await requireMember(existing, userId);
      return {fundId, inviteCode: existing.fund.inviteCode};
    }

    const now = getTime();
    if (!areTermsAcceptable(terms, terms.currency, now)) {
      throw createRefusal('invalid');
    }
    const {displayName} = await requireEligibleUser(
      firestore,
      transaction,
      userId,
    );
    const inviteCode = await claimInviteCode(firestore, transaction, fundId);

    const head = {id: fundId, headSeq: 0, headHash: GENESIS_HASH};
    const fund: Fund = {
      ...head,
      ...terms,
      founding,
      status: 'active',
      headSeal: sealHead(sealKeys, head),
      alarm: null,
      inviteCode,
      createdBy: userId,
      createdAt: now,
      peopleCount: 1,
      amountSumMinor: 0,
    };
    const fundRef = getFundRef(firestore, fundId);
    transaction.create(fundRef, fund);
    writeActiveMembership(
      {transaction, fundRef, fund},
      {userId, displayName, role: 'organizer', joinedAt: now},
    );
    return {fundId, inviteCode};
  });
}
