import {LIMITS} from '../limits';
import {parseList} from './parseList';
import {parseTable} from './parseTable';
import type {Sheet, SheetContext, SheetProblem} from './types';
import {isSummaryLabel} from './vocabulary';

export type SheetResult =
  {ok: true; sheet: Sheet} | {ok: false; problem: SheetProblem; line?: number};

/** Parsing stops here. The margin over the row limit is for titles and totals. */
const MAX_RECORD_COUNT = LIMITS.sheetRows + 100;
/** A byte order mark, Excel's separator hint or a Markdown code fence. */
const WRAPPER_TEXT = /^\uFEFF?(?:"?sep=.*|```\w*)$|^\uFEFF/gim;

function exceedsByteLimit(text: string): boolean {
  let byteCount = 0;
  for (
    let index = 0;
    index < text.length && byteCount <= LIMITS.sheetBytes;
    index++
  ) {
    const code = text.charCodeAt(index);
    const isSurrogate = code >= 0xd800 && code <= 0xdfff;
    byteCount +=
      1 + Number(code >= 0x80) + Number(code >= 0x800 && !isSurrogate);
  }
  return byteCount > LIMITS.sheetBytes;
}

function exceedsRowLimit({records, skipped}: Sheet): boolean {
  const headerRowCount = 1;
  return (
    records.length + skipped.length + headerRowCount >= MAX_RECORD_COUNT ||
    records
      .slice(LIMITS.sheetRows)
      .some(({cells}) => !cells.some(isSummaryLabel))
  );
}

/** Splits a pasted list or the text of a CSV or TSV file into cells, for `readRows`. */
export function parseSheet(source: string, context: SheetContext): SheetResult {
  if (exceedsByteLimit(source)) {
    return {ok: false, problem: 'tooLarge'};
  }
  if (source.includes('\uFFFD') || source.includes('\0')) {
    return {ok: false, problem: 'undecodable'};
  }
  const text = source.replace(/\r\n?/g, '\n').replace(WRAPPER_TEXT, '');
  if (text.trim() === '') {
    return {ok: false, problem: 'empty'};
  }

  const table = parseTable(text, MAX_RECORD_COUNT, context);
  if (table && table.malformedLine !== null) {
    return {ok: false, problem: 'malformedQuotes', line: table.malformedLine};
  }
  const sheet = table?.sheet ?? parseList(text, MAX_RECORD_COUNT, context);
  return exceedsRowLimit(sheet)
    ? {ok: false, problem: 'tooManyRows'}
    : {ok: true, sheet};
}
