import * as v from 'valibot';
import type {EntryContent} from './entries';
import {
  amountSchema,
  calendarDateSchema,
  descriptionSchema,
  fundNameSchema,
  personIdSchema,
  seqSchema,
} from '../fields';

export const termsChangeSchema = v.object({
  kind: v.literal('terms'),
  name: v.exactOptional(fundNameSchema),
  description: v.exactOptional(descriptionSchema),
  targetMinor: v.exactOptional(amountSchema),
  deadline: v.exactOptional(calendarDateSchema),
});

/** Merges the totals of the guest `personId` into those of `targetId`. */
export const linkChangeSchema = v.object({
  kind: v.literal('link'),
  personId: personIdSchema,
  targetId: personIdSchema,
});

// Payloads hold ids and never names, so that an account can be erased without
// changing a hash.
const settingsChangeSchema = v.variant('kind', [
  termsChangeSchema,
  linkChangeSchema,
  v.object({
    kind: v.picklist([
      'unlink',
      'rename',
      'promote',
      'stepDown',
      'remove',
      'leave',
    ]),
    personId: personIdSchema,
  }),
  v.object({kind: v.literal('archive')}),
]);

const moneyDetailsSchema = v.object({
  paidOn: v.optional(calendarDateSchema),
  category: v.optional(v.string()),
  correctsSeq: v.optional(seqSchema),
});

export type TermsChange = v.InferOutput<typeof termsChangeSchema>;
export type SettingsChange = v.InferOutput<typeof settingsChangeSchema>;
export type MoneyDetails = v.InferOutput<typeof moneyDetailsSchema>;

/** Null for other entry types and for an unknown `kind`. */
export function getSettingsChange(entry: EntryContent): SettingsChange | null {
  if (entry.type !== 'settings') {
    return null;
  }
  const result = v.safeParse(settingsChangeSchema, entry.payload);
  return result.success ? result.output : null;
}

export function listSettingsChanges(
  entries: readonly EntryContent[],
): SettingsChange[] {
  return entries
    .filter(entry => entry.type === 'settings')
    .flatMap(entry => getSettingsChange(entry) ?? []);
}

const moneyDetailsCache = new WeakMap<object, MoneyDetails>();

function parseMoneyDetails(payload: object): MoneyDetails {
  const result = v.safeParse(moneyDetailsSchema, payload);
  return result.success ? result.output : {};
}

/** Parses each payload object once, so it can be called for every entry. */
export function getMoneyDetails({
  payload,
}: EntryContent): Readonly<MoneyDetails> {
  if (payload === null) {
    return {};
  }
  const details = moneyDetailsCache.get(payload) ?? parseMoneyDetails(payload);
  moneyDetailsCache.set(payload, details);
  return details;
}
