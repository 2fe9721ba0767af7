import type {CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import type {Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';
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
