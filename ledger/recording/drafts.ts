import * as v from 'valibot';
import {
  amountSchema,
  calendarDateSchema,
  categorySchema,
  displayNameSchema,
  memoSchema,
  personIdSchema,
  receiptNoteSchema,
  recipientSchema,
  seqSchema,
  timestampSchema,
  uuidSchema,
} from '../fields';
import {linkChangeSchema, termsChangeSchema} from '../documents/payloads';

const commonFields = {clientId: uuidSchema, createdAt: timestampSchema};

const moneyFields = {
  ...commonFields,
  amountMinor: amountSchema,
  memo: memoSchema,
  paidOn: v.nullish(calendarDateSchema, null),
  /** Makes the draft a correction: it yields a reversal of this seq, then the replacement. */
  correctsSeq: v.nullish(seqSchema, null),
};

// Every draft for a new guest carries the name, so that none depends on another
// draft having been committed.
const guestNameSchema = v.nullish(displayNameSchema, null);

export const draftSchema = v.variant('type', [
  v.object({
    ...moneyFields,
    type: v.literal('pledge'),
    memberId: personIdSchema,
    guestName: guestNameSchema,
  }),
  v.object({
    ...moneyFields,
    type: v.literal('contribution'),
    /** Null for money from nobody in particular. */
    memberId: v.nullable(personIdSchema),
    guestName: guestNameSchema,
  }),
  v.object({
    ...moneyFields,
    type: v.literal('spending'),
    recipient: recipientSchema,
    receiptNote: receiptNoteSchema,
    category: categorySchema,
  }),
  v.object({
    ...commonFields,
    type: v.literal('reversal'),
    reversesSeq: seqSchema,
    memo: memoSchema,
  }),
  v.object({
    ...commonFields,
    type: v.literal('settings'),
    // Changes of role, membership and status are written by their own callables.
    change: v.variant('kind', [
      termsChangeSchema,
      linkChangeSchema,
      v.object({kind: v.literal('unlink'), personId: personIdSchema}),
      v.object({
        kind: v.literal('rename'),
        personId: personIdSchema,
        displayName: displayNameSchema,
      }),
    ]),
  }),
]);

export type Draft = v.InferOutput<typeof draftSchema>;
export type MoneyDraft = Extract<Draft, {amountMinor: number}>;
export type SettingsDraft = Extract<Draft, {type: 'settings'}>;

export type DistributiveOmit<Union, Key extends string> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** A draft before the queue assigns its `createdAt`. Optional fields may be absent. */
export type NewDraft = DistributiveOmit<
  v.InferInput<typeof draftSchema>,
  'createdAt'
>;

/** The seq that `draft` reverses, alone or as part of a correction. */
export function getReversedSeq(draft: Draft): number | null {
  if (draft.type === 'settings') {
    return null;
  }
  return draft.type === 'reversal' ? draft.reversesSeq : draft.correctsSeq;
}

export function listPersonIds(draft: Draft): string[] {
  if (draft.type === 'pledge' || draft.type === 'contribution') {
    return draft.memberId === null ? [] : [draft.memberId];
  }
  if (draft.type !== 'settings' || draft.change.kind === 'terms') {
    return [];
  }
  const {change} = draft;
  return change.kind === 'link'
    ? [change.personId, change.targetId]
    : [change.personId];
}
