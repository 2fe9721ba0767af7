import * as v from 'valibot';
import type {EntryContent} from './entries';
import {
  amountSchema,
  calendarDateSchema,
  descriptionSchema,
  fundNameSchema,
  personIdSchema,
  seqSchema,
} from './fields';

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

export function getMoneyDetails(entry: EntryContent): MoneyDetails {
  if (entry.payload === null) {
    return {};
  }
  const result = v.safeParse(moneyDetailsSchema, entry.payload);
  return result.success ? result.output : {};
}
