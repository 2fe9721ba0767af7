import * as v from 'valibot';
import type {Entry} from './documents/entries';
import {checkpointSchema, type Alarm} from './integrity/faults';
import {
  amountSchema,
  calendarDateSchema,
  codeSchema,
  currencySchema,
  descriptionSchema,
  emailSchema,
  fundIdSchema,
  fundNameSchema,
  personIdSchema,
  uuidSchema,
} from './fields';
import type {Terms} from './documents/funds';
import {LIMITS} from './limits';

/** The default region of Cloud Functions, which the server does not override. */
export const FUNCTIONS_REGION = 'us-central1';

export const RESEND_DELAY_SECONDS = 30;

/** A refused call carries one of these in `details.reason`. */
export const refusalSchema = v.object({
  reason: v.picklist([
    'unauthenticated',
    'invalid',
    'permission-denied',
    'not-found',
    'already-member',
    'archived',
    'resource-exhausted',
    'wrong-code',
    'expired-code',
    'too-many-attempts',
    'mail-failed',
    'last-organizer',
    'fund-full',
    'too-many-funds',
  ]),
  /** Accompanies `resource-exhausted`. */
  retryAfterSeconds: v.optional(v.number()),
});

export type Refusal = v.InferOutput<typeof refusalSchema>;

/** The only outcomes that fail a draft. Any thrown error is retried instead. */
export const DRAFT_REFUSALS = [
  'role',
  'removed',
  'archived',
  'invalid',
  'already-reversed',
  'fund-full',
  // Set by the device, when the user forgets a fund that the server no longer holds.
  'vanished',
] as const;

export type DraftRefusal = (typeof DRAFT_REFUSALS)[number];

export type DraftResult =
  | {clientId: string; status: 'committed'; entry: Entry}
  | {clientId: string; status: 'refused'; reason: DraftRefusal};

/** Drafts are validated one by one, so that an invalid one cannot block a batch. */
export interface UnparsedDraft {
  clientId: string;
}

const fundRequestSchema = v.object({fundId: fundIdSchema});
const memberRequestSchema = v.object({
  fundId: fundIdSchema,
  userId: personIdSchema,
});

export const REQUEST_SCHEMAS = {
  requestSignInCode: v.object({
    email: emailSchema,
    language: v.optional(v.picklist(['en', 'es']), 'en'),
  }),
  confirmSignInCode: v.object({email: emailSchema, code: codeSchema}),
  deleteAccount: v.object({}),
  createFund: v.object({
    name: fundNameSchema,
    description: descriptionSchema,
    targetMinor: amountSchema,
    currency: currencySchema,
    deadline: calendarDateSchema,
    nonce: uuidSchema,
  }),
  joinFund: v.object({
    code: codeSchema,
    step: v.picklist(['preview', 'confirm']),
  }),
  commitEntry: v.object({
    fundId: fundIdSchema,
    /** Must be the session's user, so that a draft is never sent as someone else. */
    actorId: personIdSchema,
    drafts: v.pipe(
      v.array(v.looseObject({clientId: uuidSchema})),
      v.minLength(1),
      v.maxLength(LIMITS.draftsPerCommit),
    ),
  }),
  checkFund: v.object({
    fundId: fundIdSchema,
    checkpoints: v.pipe(
      v.array(checkpointSchema),
      v.maxLength(LIMITS.checkpointsPerCheck),
    ),
    /** Asks the server to verify the whole chain. It is never taken as proof. */
    hasFault: v.boolean(),
  }),
  regenerateCode: fundRequestSchema,
  archiveFund: fundRequestSchema,
  leaveFund: fundRequestSchema,
  stepDown: fundRequestSchema,
  promoteMember: memberRequestSchema,
  removeMember: memberRequestSchema,
};

export interface FundPreview extends Omit<Terms, 'description'> {
  fundId: string;
  organizerName: string | null;
}

interface Responses {
  requestSignInCode: null;
  confirmSignInCode: {token: string};
  deleteAccount: null;
  createFund: {fundId: string; inviteCode: string};
  joinFund: FundPreview;
  commitEntry: {results: DraftResult[]};
  checkFund: {alarm: Alarm | null};
  regenerateCode: {inviteCode: string};
  archiveFund: null;
  leaveFund: null;
  stepDown: null;
  promoteMember: null;
  removeMember: null;
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableRequest<Name extends CallableName> = v.InferOutput<
  (typeof REQUEST_SCHEMAS)[Name]
>;
export type CallableResponse<Name extends CallableName> = Responses[Name];
