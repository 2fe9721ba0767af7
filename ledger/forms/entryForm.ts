import * as v from 'valibot';
import type {CalendarDate} from '../calendar';
import type {MoneyDraft} from '../recording/drafts';
import {isMoneyType, type Entry, type MoneyType} from '../documents/entries';
import {getEntryDate} from '../queries/entryDates';
import {
  calendarDateSchema,
  categorySchema,
  memoSchema,
  receiptNoteSchema,
  recipientSchema,
} from '../fields';
import {createAmountTextSchema} from './formFields';
import {isGuestId} from '../ids';
import {resolvePersonId, type PersonLinks} from '../queries/links';
import {formatAmountInput} from '../money/formatMoney';
import type {AmountOptions} from '../money/parseAmount';
import {getMoneyDetails} from '../documents/payloads';
import type {Person} from '../documents/people';

/** The `personId` of a contribution from nobody. No real id contains `*`. */
export const NOBODY_ID = '*nobody';

/** The form as typed. Fields that do not apply to `type` are kept, but not saved. */
export interface EntryFormValues {
  type: MoneyType;
  amount: string;
  /** Empty until a person is selected. */
  personId: string;
  /** Set while `personId` is a guest that this entry adds. */
  newGuestName: string;
  recipient: string;
  receiptNote: string;
  memo: string;
  paidOn: string;
  category: string;
}

export type ParsedEntryForm = {
  /** In minor units. */
  amount: number;
  memo: string | null;
  paidOn: string;
} & (
  | {type: 'pledge' | 'contribution'; personId: string; newGuestName: string}
  | {
      type: 'spending';
      recipient: string;
      receiptNote: string | null;
      category: string | null;
    }
);

export const EMPTY_ENTRY_FORM: EntryFormValues = {
  type: 'contribution',
  amount: '',
  personId: '',
  newGuestName: '',
  recipient: '',
  receiptNote: '',
  memo: '',
  paidOn: '',
  category: '',
};

export function createEntryFormSchema(
  amountOptions: AmountOptions,
): v.GenericSchema<EntryFormValues, ParsedEntryForm> {
  const commonFields = {
    amount: createAmountTextSchema(amountOptions),
    memo: v.unwrap(memoSchema),
    paidOn: v.union([v.literal(''), calendarDateSchema], 'date'),
    personId: v.string(),
    newGuestName: v.string(),
    recipient: v.string(),
    receiptNote: v.string(),
    category: v.string(),
  };
  return v.variant('type', [
    v.object({
      ...commonFields,
      type: v.literal('pledge'),
      personId: v.pipe(v.string(), v.notValues(['', NOBODY_ID], 'person')),
    }),
    v.object({
      ...commonFields,
      type: v.literal('contribution'),
      personId: v.pipe(v.string(), v.nonEmpty('person')),
    }),
    v.object({
      ...commonFields,
      type: v.literal('spending'),
      recipient: recipientSchema,
      receiptNote: v.unwrap(receiptNoteSchema),
      category: v.unwrap(categorySchema),
    }),
  ]);
}

export function toMoneyDraft(
  form: ParsedEntryForm,
  identity: Pick<MoneyDraft, 'clientId' | 'createdAt' | 'correctsSeq'>,
  {people, links}: {people: ReadonlyMap<string, Person>; links: PersonLinks},
): MoneyDraft {
  const common = {
    ...identity,
    amountMinor: form.amount,
    memo: form.memo,
    paidOn: form.paidOn || null,
  };
  if (form.type === 'spending') {
    const {type, recipient, receiptNote, category} = form;
    return {...common, type, recipient, receiptNote, category};
  }
  if (form.personId === NOBODY_ID) {
    return {...common, type: 'contribution', memberId: null, guestName: null};
  }
  // A correction stays with a linked guest, so that unlinking restores their totals.
  const memberId =
    identity.correctsSeq === null
      ? resolvePersonId(links, form.personId)
      : form.personId;
  const name = people.get(memberId)?.displayName ?? form.newGuestName;
  const guestName = isGuestId(memberId) && name !== '' ? name : null;
  return {...common, type: form.type, memberId, guestName};
}

/** The values with which a correction of `entry` starts. */
export function toCorrectionValues(
  entry: Entry,
  {currency, locale}: AmountOptions,
  today: CalendarDate,
): EntryFormValues {
  // Without a date of payment, the replacement would be dated `today`.
  const entryDate = getEntryDate(entry);
  const defaultPaidOn = entryDate < today ? entryDate : '';
  const {paidOn = defaultPaidOn, category = ''} = getMoneyDetails(entry);
  const type = isMoneyType(entry.type) ? entry.type : EMPTY_ENTRY_FORM.type;
  return {
    type,
    amount: formatAmountInput(entry.amountMinor, currency, locale),
    personId: entry.memberId ?? (type === 'contribution' ? NOBODY_ID : ''),
    newGuestName: '',
    recipient: entry.recipient ?? '',
    receiptNote: entry.receiptNote ?? '',
    memo: entry.memo ?? '',
    paidOn,
    category,
  };
}

/**
 * The values after "Save and add another". Another person is not carried over,
 * so that the next amount cannot be credited to them by mistake.
 */
export function getNextEntryValues(
  {type, personId, paidOn}: EntryFormValues,
  userId: string,
): EntryFormValues {
  const isPersonKept = personId === userId || personId === NOBODY_ID;
  return {
    ...EMPTY_ENTRY_FORM,
    type,
    paidOn,
    personId: isPersonKept ? personId : '',
  };
}
