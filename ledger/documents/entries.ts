import * as v from 'valibot';
import {isPlainObject, parseDocument, type Parsed} from './parseDocument';
import {seqSchema, timestampSchema, wholeNumberSchema} from '../fields';
import {
  HASHED_ENTRY_FIELDS,
  isHashable,
  isSameHashInput,
} from '../integrity/hash';

export const MONEY_TYPES = ['pledge', 'contribution', 'spending'] as const;
export const ENTRY_TYPES = [...MONEY_TYPES, 'reversal', 'settings'] as const;

export type MoneyType = (typeof MONEY_TYPES)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];

const nullableTextSchema = v.nullish(v.string(), null);

const payloadSchema = v.custom<Record<string, unknown>>(
  value => isPlainObject(value) && isHashable(value),
);

const entrySchema = v.object({
  fundId: v.string(),
  seq: seqSchema,
  clientId: v.string(),
  type: v.picklist(ENTRY_TYPES),
  amountMinor: wholeNumberSchema,
  memberId: nullableTextSchema,
  actorId: v.string(),
  recipient: nullableTextSchema,
  receiptNote: nullableTextSchema,
  memo: nullableTextSchema,
  reversesSeq: v.nullish(seqSchema, null),
  payload: v.nullish(payloadSchema, null),
  createdAt: timestampSchema,
  committedAt: timestampSchema,
  prevHash: v.string(),
  hash: v.string(),
});

export type Entry = Parsed<v.InferOutput<typeof entrySchema>>;

/** The fields of an entry that do not depend on its position in the chain. */
export type EntryContent = Omit<
  Entry,
  'fundId' | 'seq' | 'committedAt' | 'prevHash' | 'hash' | 'isMalformed'
>;

/** The seq of an entry whose stored seq is not a positive integer. */
export const INVALID_SEQ = 0;

export const EMPTY_CONTENT = {
  amountMinor: 0,
  memberId: null,
  recipient: null,
  receiptNote: null,
  memo: null,
  reversesSeq: null,
  payload: null,
} as const;

const ENTRY_DEFAULTS: Entry = {
  ...EMPTY_CONTENT,
  fundId: '',
  seq: INVALID_SEQ,
  clientId: '',
  type: 'settings',
  actorId: '',
  createdAt: 0,
  committedAt: 0,
  prevHash: '',
  hash: '',
};

export function parseEntry(document: unknown): Entry {
  return parseDocument(entrySchema, ENTRY_DEFAULTS, document);
}

export function isMoneyType(type: EntryType): type is MoneyType {
  return type !== 'reversal' && type !== 'settings';
}

export function isSameEntry(first: Entry, second: Entry): boolean {
  return (
    first === second ||
    (first.hash === second.hash &&
      first.clientId === second.clientId &&
      first.committedAt === second.committedAt &&
      first.isMalformed === second.isMalformed &&
      HASHED_ENTRY_FIELDS.every(field =>
        isSameHashInput(first[field], second[field]),
      ))
  );
}

/** When the entry was recorded. The server time caps a device clock that runs ahead. */
export function getEntryTime(entry: Entry): number {
  return Math.min(entry.createdAt, entry.committedAt);
}

/** Also searches a tampered list, in which seq and index disagree. */
export function findEntry(
  entries: readonly Entry[],
  seq: number,
): Entry | undefined {
  const entry = entries[seq - 1];
  return entry?.seq === seq ? entry : entries.find(other => other.seq === seq);
}
