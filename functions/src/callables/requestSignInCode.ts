import * as logger from 'firebase-functions/logger';
import type {CallableResponse} from '@ledger/api';
import {isPlainObject} from '@ledger/documents/parseDocument';
import type {Dependencies} from '../dependencies';
import {reserveAttempt} from '../rateLimits/reserveAttempt';
import type {Caller} from '../requests/caller';
import {parseRequest} from '../requests/parseRequest';
import {createRefusal} from '../requests/refusals';
import {composeSignInMail} from '../signIn/composeSignInMail';
import {storeSignInCode} from '../signIn/signInCodes';
import {generateCode} from '../common/generateCode';

/** Omits the error's message, which can quote the recipient. */
function logMailFailure(error: unknown): void {
  const {code, responseCode} = isPlainObject(error) ? error : {};
  logger.error('Sending the sign-in mail failed.', {code, responseCode});
}

/** Never looks up the account, so the reply cannot reveal whether one exists. */
export async function requestSignInCode(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<CallableResponse<'requestSignInCode'>> {
  const request = parseRequest('requestSignInCode', data);
  const reservation = await reserveAttempt(dependencies, [
    {limit: 'codesPerEmail', subject: request.email},
    {limit: 'codesPerIpAddress', subject: caller.ipAddress},
  ]);

  const code = generateCode();
  try {
    await dependencies.mailer.sendMail(composeSignInMail(request, code));
  } catch (error) {
    logMailFailure(error);
    await reservation.release();
    throw createRefusal('mail-failed');
  }
  // Stored last: a failed send is not counted, so it must not grant new guesses.
  await storeSignInCode(dependencies, request.email, code);
  return null;
}
