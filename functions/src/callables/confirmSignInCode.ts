import type {CallableResponse} from '@ledger/api';
import type {Caller} from '../calls/caller';
import {parseRequest} from '../calls/parseRequest';
import {createRefusal} from '../calls/refusals';
import type {Dependencies} from '../dependencies';
import {findOrCreateAccount} from '../signIn/accounts';
import {redeemSignInCode} from '../signIn/signInCodes';

export async function confirmSignInCode(
  dependencies: Dependencies,
  _caller: Caller,
  data: unknown,
): Promise<CallableResponse<'confirmSignInCode'>> {
  const {email, code} = parseRequest('confirmSignInCode', data);
  const result = await redeemSignInCode(dependencies, email, code);
  if (result !== 'accepted') {
    throw createRefusal(result);
  }
  const userId = await findOrCreateAccount(dependencies, email);
  return {token: await dependencies.auth.createCustomToken(userId)};
}
