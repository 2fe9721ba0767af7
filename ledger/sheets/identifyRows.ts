import {createUuidDeriver} from '../ids';
import {cleanText, foldText} from '../text';
import type {SheetRow} from './types';

export interface IdentifiedRow {
  row: SheetRow;
  clientId: string;
  /** One-based position among the rows that have the same content. */
  occurrence: number;
}

/** No cell contains it; see `cleanCell`. */
const FIELD_SEPARATOR = '\n';

/** Identifies a row by content, not line. Stored clientIds depend on this format. */
function getContentKey(row: SheetRow): string {
  if (row.entryId !== null) {
    // A truncated cell can end in a lone surrogate, which has no UTF-8 form to hash.
    return cleanText(row.entryId);
  }
  const statedDate = row.isYearAssumed
    ? row.date?.slice('YYYY-'.length)
    : row.date;
  return [
    row.type,
    foldText(row.name),
    row.amountMinor,
    statedDate,
    row.memo && foldText(row.memo),
  ].join(FIELD_SEPARATOR);
}

/**
 * Pass every row of the sheet, selected or not: identical rows are told apart by
 * their occurrence number, which must not depend on the selection.
 */
export function identifyRows(
  rows: readonly SheetRow[],
  fundId: string,
): IdentifiedRow[] {
  const deriveClientId = createUuidDeriver(fundId, 'import');
  const occurrenceCounts = new Map<string, number>();
  return rows.map(row => {
    const contentKey = getContentKey(row);
    const occurrence = (occurrenceCounts.get(contentKey) ?? 0) + 1;
    occurrenceCounts.set(contentKey, occurrence);
    const clientId = deriveClientId(contentKey + FIELD_SEPARATOR + occurrence);
    return {row, clientId, occurrence};
  });
}
