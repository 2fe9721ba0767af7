import {isPlainObject} from '@ledger/documents/parseDocument';
import {hashText} from '@ledger/integrity/hash';

export function addChecksum(value: unknown): {
  value: unknown;
  checksum: string;
} {
  return {value, checksum: hashText(JSON.stringify(value))};
}

/** Returns what was passed to `addChecksum`, or null if `stored` is damaged. */
export function readChecksummed<Value>(stored: unknown): Value | null {
  const isIntact =
    isPlainObject(stored) &&
    stored.checksum === addChecksum(stored.value ?? null).checksum;
  return isIntact ? (stored.value as Value) : null;
}
