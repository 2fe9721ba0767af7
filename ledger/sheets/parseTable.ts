import {isAmountColumn} from './amountColumns';
import {isAmountLike, isTrueForMost} from './cells';
import {extractTable, findHeader} from './extractTable';
import {splitRecords} from './splitRecords';
import type {Sheet, SheetContext, SheetRecord} from './types';
import {isExactHeader} from './vocabulary';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 50_000;
const SAMPLE_RECORD_COUNT = 40;
/** A comma that is neither punctuation nor part of a number. */
const DELIMITING_COMMA = /[^\d\s],\S|\d,[^\d\s]/;
/** The start of "1. Ana - 1,500". */
const NUMBERED_LIST_ITEM = /^\d+[.)] ?\p{L}.*[-:] ?\d/u;

/** Tells a table from a list whose amounts or prose contain the delimiter. */
function isTabular(
  {delimiter, columns, records}: Sheet,
  hasKnownHeaders: boolean,
  context: SheetContext,
): boolean {
  if (hasKnownHeaders && columns.some(({header}) => isExactHeader(header))) {
    return true;
  }
  const isDelimited = ({text, cells}: SheetRecord): boolean =>
    delimiter === ',' ? DELIMITING_COMMA.test(text) : cells.length > 1;
  const numericColumns = columns.filter(({sample}) =>
    isAmountLike(sample, context),
  );
  return (
    isTrueForMost(records, isDelimited) &&
    (numericColumns.length > 1 ||
      columns.some(({meaning}) => isAmountColumn(meaning)))
  );
}

/**
 * Returns null when `text` is not a table. The delimiter is the one that reveals
 * the most known headers, which title rows and decimal commas do not affect.
 */
export function parseTable(
  text: string,
  maxRecordCount: number,
  context: SheetContext,
): {sheet: Sheet; malformedLine: number | null} | null {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const layout = DELIMITERS.filter(delimiter => sample.includes(delimiter))
    .map(delimiter => {
      const {records} = splitRecords(sample, delimiter, SAMPLE_RECORD_COUNT);
      return {delimiter, records, header: findHeader(records, context)};
    })
    .filter(
      ({records}) =>
        !isTrueForMost(records, ({cells}) =>
          NUMBERED_LIST_ITEM.test(cells[0] ?? ''),
        ),
    )
    .sort((first, second) => second.header.knownCount - first.header.knownCount)
    .find(({delimiter, records, header}) =>
      isTabular(
        extractTable(records, delimiter, header.index, context),
        header.knownCount > 0,
        context,
      ),
    );
  if (!layout) {
    return null;
  }
  const {delimiter, header} = layout;
  const {records, malformedLine} = splitRecords(
    text,
    delimiter,
    maxRecordCount,
  );
  return {
    sheet: extractTable(records, delimiter, header.index, context),
    malformedLine,
  };
}
