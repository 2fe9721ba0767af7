import {
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {onCall, type HttpsFunction} from 'firebase-functions/https';
import {setGlobalOptions} from 'firebase-functions/options';
import type {CallableName} from '@ledger/api';
import {COLLECTIONS} from '@ledger/documents/collections';
import {CALLABLE_HANDLERS} from './callables';
import {getDependencies, SECRETS} from './environment';
import {getCaller} from './requests/caller';
import {checkEntryChange} from './triggers/checkEntryChange';
import {checkFundChange} from './triggers/checkFundChange';
import {checkMembershipChange} from './triggers/checkMembershipChange';
import {copyDisplayName} from './triggers/copyDisplayName';

const USER_PATH = `${COLLECTIONS.users}/{userId}` as const;
const FUND_PATH = `${COLLECTIONS.funds}/{fundId}` as const;
const ENTRY_PATH = `${FUND_PATH}/${COLLECTIONS.entries}/{clientId}` as const;
const MEMBERSHIP_PATH =
  `${FUND_PATH}/${COLLECTIONS.memberships}/{userId}` as const;

// An audit reads a fund's whole chain into memory.
setGlobalOptions({secrets: SECRETS, memory: '1GiB', timeoutSeconds: 120});

function defineCallable(name: CallableName): HttpsFunction {
  return onCall<unknown>(request =>
    CALLABLE_HANDLERS[name](
      getDependencies(),
      getCaller(request),
      request.data,
    ),
  );
}

export const archiveFund = defineCallable('archiveFund');
export const checkFund = defineCallable('checkFund');
export const commitEntry = defineCallable('commitEntry');
export const confirmSignInCode = defineCallable('confirmSignInCode');
export const createFund = defineCallable('createFund');
export const deleteAccount = defineCallable('deleteAccount');
export const joinFund = defineCallable('joinFund');
export const leaveFund = defineCallable('leaveFund');
export const promoteMember = defineCallable('promoteMember');
export const regenerateCode = defineCallable('regenerateCode');
export const removeMember = defineCallable('removeMember');
export const requestSignInCode = defineCallable('requestSignInCode');
export const stepDown = defineCallable('stepDown');

export const onUserUpdated = onDocumentUpdated(
  {document: USER_PATH, retry: true},
  ({data}) => data && copyDisplayName(getDependencies(), data),
);

export const onFundWritten = onDocumentWritten(
  {document: FUND_PATH, retry: true},
  ({params, data}) =>
    data && checkFundChange(getDependencies(), params.fundId, data),
);

export const onMembershipWritten = onDocumentWritten(
  {document: MEMBERSHIP_PATH, retry: true},
  ({params, data}) =>
    data && checkMembershipChange(getDependencies(), params, data),
);

// Entry creation has no trigger: an import would run it thousands of times.
export const onEntryUpdated = onDocumentUpdated(
  {document: ENTRY_PATH, retry: true},
  ({params, data}) =>
    data &&
    checkEntryChange(getDependencies(), params.fundId, [
      data.before,
      data.after,
    ]),
);

export const onEntryDeleted = onDocumentDeleted(
  {document: ENTRY_PATH, retry: true},
  ({params, data}) =>
    data && checkEntryChange(getDependencies(), params.fundId, [data]),
);
