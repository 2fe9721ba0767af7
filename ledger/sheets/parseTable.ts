import Papa from 'papaparse';
import {cleanCell, isAmountLike, isTrueForMost, unescapeFormula} from './cells';
import {detectColumns, isAmountColumn} from './detectColumns';
import type {Sheet, SheetContext, SheetRecord} from './types';
import {matchHeader} from './vocabulary';

interface SplitText {
  records: SheetRecord[];
  /** The line of the first malformed quoted field, which absorbs later rows. */
  malformedLine: number | null;
}

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_RECORD_COUNT = 40;
const MIN_KNOWN_HEADER_COUNT = 2;
const MAX_HEADER_LENGTH = 60;
/** A comma that is neither punctuation nor part of a number. */
const DELIMITING_COMMA = /[^\d\s],\S|\d,[^\d\s]/;

/** Papa Parse recognizes a quote only directly after the delimiter. */
function trimAroundQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(quotedField, '$1$2');
}

function splitRecords(
  text: string,
  delimiter: string,
  maxRecordCount: number,
): SplitText {
  const result: SplitText = {records: [], malformedLine: null};
  let line = 1;
  Papa.parse<string[]>(trimAroundQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({data, errors}, parser) => {
      const source = data.join(delimiter);
      if (errors.length > 0) {
        result.malformedLine ??= line;
      }
      if (data.some(cell => cell.trim() !== '')) {
        const cells = data.map(
          cell => cell && unescapeFormula(cleanCell(cell)),
        );
        result.records.push({line, text: source, cells});
      }
      line += source.split('\n').length;
      if (result.records.length >= maxRecordCount) {
        parser.abort();
      }
    },
  });
  return result;
}

function hasAmount({cells}: SheetRecord, context: SheetContext): boolean {
  return cells.some(cell => isAmountLike(cell, context));
}

function hasSeveralValues({cells}: SheetRecord): boolean {
  return cells.filter(Boolean).length > 1;
}

function countKnownHeaders(record: SheetRecord, context: SheetContext): number {
  return hasAmount(record, context)
    ? 0
    : record.cells.filter(
        cell => cell.length <= MAX_HEADER_LENGTH && matchHeader(cell),
      ).length;
}

/** `index` is -1 when the table has no header row. */
function findHeader(
  records: SheetRecord[],
  context: SheetContext,
): {index: number; knownCount: number} {
  const counts = records.map(record => countKnownHeaders(record, context));
  const knownCount = Math.max(0, ...counts);
  if (knownCount >= MIN_KNOWN_HEADER_COUNT) {
    return {index: counts.indexOf(knownCount), knownCount};
  }
  const index = records.findIndex(record => hasAmount(record, context)) - 1;
  const record = records[index];
  return {
    index: record && hasSeveralValues(record) ? index : -1,
    knownCount: 0,
  };
}

function toSheet(
  records: SheetRecord[],
  delimiter: string,
  headerIndex: number,
  context: SheetContext,
): Sheet {
  const dataRecords = records.slice(headerIndex + 1);
  return {
    delimiter,
    columns: detectColumns(
      records[headerIndex]?.cells ?? [],
      dataRecords,
      context,
    ),
    records: dataRecords,
    skipped: records
      .slice(0, Math.max(headerIndex, 0))
      .map(({line, text}) => ({line, text, reason: 'heading'})),
  };
}

/** Tells a table without known headers from a list such as "Ana 1,000". */
function isTabular({delimiter, columns, records}: Sheet): boolean {
  const isDelimited = (record: SheetRecord): boolean =>
    delimiter === ','
      ? DELIMITING_COMMA.test(record.text)
      : record.cells.length > 1;
  return (
    isTrueForMost(records, isDelimited) &&
    columns.some(({meaning}) => isAmountColumn(meaning))
  );
}

/**
 * Returns null when `text` is not a table. The delimiter is the one that reveals
 * the most known headers; title rows and decimal commas mislead Papa Parse's guess.
 */
export function parseTable(
  text: string,
  maxRecordCount: number,
  context: SheetContext,
): {sheet: Sheet; malformedLine: number | null} | null {
  const layout = DELIMITERS.filter(delimiter => text.includes(delimiter))
    .map(delimiter => {
      const {records} = splitRecords(text, delimiter, SAMPLE_RECORD_COUNT);
      return {delimiter, records, header: findHeader(records, context)};
    })
    .sort((first, second) => second.header.knownCount - first.header.knownCount)
    .find(
      ({delimiter, records, header}) =>
        header.knownCount > 0 ||
        isTabular(toSheet(records, delimiter, header.index, context)),
    );
  if (!layout) {
    return null;
  }
  const {records, malformedLine} = splitRecords(
    text,
    layout.delimiter,
    maxRecordCount,
  );
  return {
    sheet: toSheet(records, layout.delimiter, layout.header.index, context),
    malformedLine,
  };
}
