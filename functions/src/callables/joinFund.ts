import type {CallableResponse, FundPreview} from '@ledger/api';
import {canAddPerson} from '@ledger/recording/capacity';
import type {Dependencies} from '../dependencies';
import {
  readMembership,
  readOrganizers,
  requireActiveFund,
} from '../funds/access';
import {
  readFundConsistently,
  runFundTransaction,
  type FundContext,
} from '../funds/fundTransaction';
import {findFundByCode} from '../funds/inviteCodes';
import {requireEligibleUser} from '../funds/userFunds';
import {writeActiveMembership} from '../funds/writeMemberships';
import {reserveAttempt} from '../rateLimits/reserveAttempt';
import {requireUserId, type Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';

/** Returns the id of the active fund that holds `code`, or counts a failed attempt. */
async function resolveInviteCode(
  dependencies: Dependencies,
  caller: Caller,
  code: string,
): Promise<string> {
  const {firestore} = dependencies;
  const {release, retryAfterSeconds} = await reserveAttempt(dependencies, [
    {limit: 'failedJoinsPerUser', subject: requireUserId(caller)},
    {limit: 'failedJoinsPerIpAddress', subject: caller.ipAddress},
  ]);
  const holder = await firestore.runTransaction(
    transaction => findFundByCode(firestore, transaction, code),
    {readOnly: true},
  );
  if (holder?.fund.status === 'active') {
    await release();
    return holder.fund.id;
  }
  if (retryAfterSeconds > 0) {
    throw createRefusal('resource-exhausted', {retryAfterSeconds});
  }
  throw createRefusal(holder ? 'archived' : 'not-found');
}

async function requireAdmission(
  context: FundContext,
  userId: string,
  code: string,
): Promise<{displayName: string | null; isNewPerson: boolean}> {
  const {transaction, fundRef, fund} = context;
  // The code or the status can change after resolveInviteCode has read them.
  if (fund.inviteCode !== code) {
    throw createRefusal('not-found');
  }
  requireActiveFund(fund);
  const membership = await readMembership(context, userId);
  if (membership?.status === 'active') {
    throw createRefusal('already-member');
  }
  const isNewPerson = membership === null;
  if (isNewPerson && !canAddPerson(fund.peopleCount)) {
    throw createRefusal('fund-full');
  }
  const {displayName} = await requireEligibleUser(
    fundRef.firestore,
    transaction,
    userId,
  );
  return {displayName, isNewPerson};
}

async function readPreview(context: FundContext): Promise<FundPreview> {
  const {id, name, targetMinor, currency, deadline} = context.fund;
  const [organizer] = await readOrganizers(context);
  return {
    fundId: id,
    name,
    targetMinor,
    currency,
    deadline,
    organizerName: organizer?.displayName ?? null,
  };
}

export async function joinFund(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'joinFund'>> {
  const {firestore, getTime} = dependencies;
  const userId = requireUserId(caller);
  const {code, step} = parseRequest('joinFund', data);
  const fundId = await resolveInviteCode(dependencies, caller, code);

  const preview = await readFundConsistently(
    firestore,
    fundId,
    async context => {
      await requireAdmission(context, userId, code);
      return readPreview(context);
    },
  );
  if (!preview) {
    throw createRefusal('not-found');
  }

  if (step === 'confirm') {
    await runFundTransaction(firestore, fundId, async context => {
      const {transaction, fundRef, fund} = context;
      const {displayName, isNewPerson} = await requireAdmission(
        context,
        userId,
        code,
      );
      writeActiveMembership(context, {
        userId,
        displayName,
        role: 'member',
        joinedAt: getTime(),
      });
      if (isNewPerson) {
        transaction.update(fundRef, {peopleCount: fund.peopleCount + 1});
      }
    });
  }
  return preview;
}
