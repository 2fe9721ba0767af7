import type {CallableName, CallableResponse} from '@ledger/api';
import type {Dependencies} from '../dependencies';
import type {Caller} from '../requests/caller';
import {archiveFund} from './archiveFund';
import {checkFund} from './checkFund';
import {commitEntry} from './commitEntry';
import {confirmSignInCode} from './confirmSignInCode';
import {createFund} from './createFund';
import {deleteAccount} from './deleteAccount';
import {joinFund} from './joinFund';
import {leaveFund} from './leaveFund';
import {promoteMember} from './promoteMember';
import {regenerateCode} from './regenerateCode';
import {removeMember} from './removeMember';
import {requestSignInCode} from './requestSignInCode';
import {stepDown} from './stepDown';

type CallableHandlers = {
  [Name in CallableName]: (
    dependencies: Dependencies,
    caller: Caller,
    data: unknown,
  ) => Promise<CallableResponse<Name>>;
};

/** Each handler checks the session, then `data`, then the caller's role. */
export const CALLABLE_HANDLERS: CallableHandlers = {
  archiveFund,
  checkFund,
  commitEntry,
  confirmSignInCode,
  createFund,
  deleteAccount,
  joinFund,
  leaveFund,
  promoteMember,
  regenerateCode,
  removeMember,
  requestSignInCode,
  stepDown,
};
