import Papa from 'papaparse';
import {cleanCell} from './cells';
import {unescapeText} from './escaping';
import type {SheetRecord} from './types';

interface SplitText {
  records: SheetRecord[];
  /** The line of the first malformed quoted field, which absorbs later rows. */
  malformedLine: number | null;
}

const MAX_COLUMN_COUNT = 200;
/** Bounds pattern matching. It exceeds every field's limit, so a cut cell is never recorded. */
const MAX_CELL_LENGTH = 600;

/** Papa Parse recognizes a quote only directly after the delimiter. */
function trimAroundQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(quotedField, '$1$2');
}

export function splitRecords(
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
        const cells = data
          .slice(0, MAX_COLUMN_COUNT)
          .map(
            cell =>
              cell && unescapeText(cleanCell(cell)).slice(0, MAX_CELL_LENGTH),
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
