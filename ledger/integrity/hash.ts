import canonicalize from 'canonicalize';
import {SHA256} from 'crypto-es';

export const GENESIS_HASH = '0'.repeat(64);

/** The hash also covers the fund's `currency`. */
export const HASHED_ENTRY_FIELDS = [
  'fundId',
  'seq',
  'prevHash',
  'type',
  'amountMinor',
  'memberId',
  'actorId',
  'recipient',
  'receiptNote',
  'memo',
  'reversesSeq',
  'payload',
  'createdAt',
] as const;

const FOUNDING_FIELDS = [
  'name',
  'description',
  'targetMinor',
  'currency',
  'deadline',
  'createdBy',
  'nonce',
] as const;

export type HashedEntryField = (typeof HASHED_ENTRY_FIELDS)[number];
type FoundingField = (typeof FOUNDING_FIELDS)[number];

function isEmptyValue(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) {
    return Object.keys(value).length === 0;
  }
  return value === undefined || value === '';
}

function replaceEmptyWithNull(value: unknown): unknown {
  return isEmptyValue(value) ? null : value;
}

function pickFields<Field extends string>(
  source: Record<Field, unknown>,
  fields: readonly Field[],
): Record<string, unknown> {
  return Object.fromEntries(
    fields.map(field => [field, replaceEmptyWithNull(source[field])]),
  );
}

/** RFC 8785. */
function toCanonicalJson(value: unknown): string {
  return canonicalize(value) ?? 'null';
}

/** False for a value that has no JSON form, such as one that contains NaN. */
export function isHashable(value: unknown): boolean {
  try {
    toCanonicalJson(value);
    return true;
  } catch {
    return false;
  }
}

export function hashText(text: string): string {
  return SHA256(text).toString();
}

export function hashEntry(
  entry: Record<HashedEntryField, unknown>,
  currency: string,
): string {
  return hashText(
    toCanonicalJson({...pickFields(entry, HASHED_ENTRY_FIELDS), currency}),
  );
}

/** Every entry hash covers the fund id, and through it the founding terms. */
export function computeFundId(
  founding: Record<FoundingField, unknown>,
): string {
  return hashText(toCanonicalJson(pickFields(founding, FOUNDING_FIELDS))).slice(
    0,
    32,
  );
}

/** Whether two values of one field are the same input to the hash. */
export function isSameHashInput(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    toCanonicalJson(replaceEmptyWithNull(first)) ===
      toCanonicalJson(replaceEmptyWithNull(second))
  );
}

/** The first 16 hex digits of `hash` in groups of four, for people to compare. */
export function formatFingerprint(hash: string): string {
  return [0, 4, 8, 12].map(start => hash.slice(start, start + 4)).join(' ');
}
