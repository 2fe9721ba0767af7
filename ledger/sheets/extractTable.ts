import type {MoneyType} from '../documents/entries';
import {isAmountColumn} from './amountColumns';
import {isAmountLike} from './cells';
import {detectColumns} from './detectColumns';
import type {Sheet, SheetContext, SheetRecord, SkippedRow} from './types';
import {
  isExactHeader,
  matchHeader,
  matchInnerHeading,
  matchSectionHeading,
} from './vocabulary';

interface HeaderMatch {
  /** -1 when the table has no header row. */
  index: number;
  knownCount: number;
}

const MIN_KNOWN_HEADER_COUNT = 2;

function hasAmount({cells}: SheetRecord, context: SheetContext): boolean {
  return cells.some(cell => isAmountLike(cell, context));
}

function isAmountHeader(header: string): boolean {
  return isAmountColumn(matchHeader(header)?.meaning);
}

/** The row with the most known headers or, failing that, the row above the first amount. */
export function findHeader(
  records: SheetRecord[],
  context: SheetContext,
): HeaderMatch {
  const counts = records.map(record =>
    hasAmount(record, context) ? 0 : record.cells.filter(matchHeader).length,
  );
  const knownCount = Math.max(0, ...counts);
  if (knownCount >= MIN_KNOWN_HEADER_COUNT) {
    return {index: counts.indexOf(knownCount), knownCount};
  }
  const index = records.findIndex(record => hasAmount(record, context)) - 1;
  const valueCount = records[index]?.cells.filter(Boolean).length ?? 0;
  return {index: valueCount > 1 ? index : -1, knownCount: 0};
}

/** The index of the blank column before a second table on the right, if there is one. */
function findTableEnd(headers: string[]): number | undefined {
  const amountIndex = headers.findIndex(isAmountHeader);
  const blankIndex = headers.indexOf('', amountIndex);
  const laterHeaders = headers.slice(blankIndex).filter(Boolean);
  return amountIndex >= 0 &&
    blankIndex >= 0 &&
    laterHeaders.length > 1 &&
    laterHeaders.some(isAmountHeader)
    ? blankIndex
    : undefined;
}

function isHeaderRow(values: string[]): boolean {
  return (
    values.filter(isExactHeader).length >= MIN_KNOWN_HEADER_COUNT &&
    values.every(matchHeader) &&
    values.some(isAmountHeader)
  );
}

/** Separates a table's rows from the headings and other tables around them. */
export function extractTable(
  allRecords: SheetRecord[],
  delimiter: string,
  headerIndex: number,
  context: SheetContext,
): Sheet {
  const headers = allRecords[headerIndex]?.cells ?? [];
  const endIndex = findTableEnd(headers);
  const records: SheetRecord[] = [];
  const skipped: SkippedRow[] = [];
  let sectionType: MoneyType | undefined;
  let isInOtherTable = false;

  for (const [index, {line, text, cells}] of allRecords.entries()) {
    if (index === headerIndex) {
      continue;
    }
    const labels = /\d/.test(text) ? [] : cells.filter(Boolean);
    const matchHeading =
      records.length > 0 ? matchInnerHeading : matchSectionHeading;
    const headingType =
      labels.length === 1 ? matchHeading(text)?.type : undefined;
    sectionType = headingType ?? sectionType;
    if (index < headerIndex || headingType) {
      skipped.push({line, text, reason: 'heading'});
    } else if (isHeaderRow(labels)) {
      isInOtherTable = labels.join() !== headers.filter(Boolean).join();
      skipped.push({line, text, reason: 'heading'});
    } else if (isInOtherTable) {
      skipped.push({line, text, reason: 'otherTable'});
    } else {
      records.push({line, text, sectionType, cells: cells.slice(0, endIndex)});
      const otherText = cells
        .slice(endIndex ?? cells.length)
        .join(' ')
        .trim();
      if (otherText !== '') {
        skipped.push({line, text: otherText, reason: 'otherTable'});
      }
    }
  }
  const columns = detectColumns(headers.slice(0, endIndex), records, context);
  return {delimiter, columns, records, skipped};
}
