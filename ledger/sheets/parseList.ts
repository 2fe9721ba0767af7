import {toAsciiDigits} from '../text';
import {cleanCell, isTrueForMost} from './cells';
import {
  LIST_COLUMNS,
  matchQualifier,
  parseListItem,
  type ListItem,
  type Qualifier,
} from './parseListItem';
import type {Sheet, SheetContext, SkipReason} from './types';
import {toKeyword} from './vocabulary';

interface ListLine {
  line: number;
  text: string;
  /** `text` without chat formatting, numbering or bullet. */
  body: string;
  hasMarker: boolean;
}

const MAX_LINE_LENGTH = 500;
/** "[13/12/2026, 10:15] Ana: ", which a chat app puts before a copied message. */
const MESSAGE_PREFIX =
  /^(?:\[[\d/.,: apm-]{8,}\]|[\d/.]{6,},? \d{1,2}:\d{2}[ apm.]* -) (?:[^:]+: (?=.*\p{L}{2}))?/iu;
const CHAT_FORMATTING = /[*_`~]/g;
const STRIKETHROUGH = /~\S[^~]*\d[^~]*~/;
const BULLET = /^(?:[•·▪◦>]|[-–*](?= |\p{L}[^*]*$))/u;
const NUMBERING = /^[#(]?(\d{1,4})(?: ?[.)]+-?(?!\d)|\)|\uFE0F?\u20E3)/;
const BARE_NUMBERING = /^#?(\d{1,4})(?: ?[-–:,] ?| |$)/;
const HEADING_FILLER = /\b(?:list|lista|of|de|the|our|so far)\b/g;
const ENDS_WITH_YEAR = /\p{L} 20[2-4]\d\W*$/u;
const DASH_SEPARATOR = /[-–] .*\d|\p{L}[-–]\d/u;
const MINUS_AFTER_NAME = /[\p{L}\d] [-–]\d/u;

function splitLines(source: string, maxLineCount: number): ListLine[] {
  const lines: ListLine[] = [];
  let previousNumber = 0;
  for (const [index, rawText] of source.split('\n').entries()) {
    const text = rawText && cleanCell(rawText);
    if (text === '') {
      continue;
    }
    const message = toAsciiDigits(text).replace(MESSAGE_PREFIX, '');
    const body = cleanCell(
      message.replace(BULLET, '').replace(CHAT_FORMATTING, ' '),
    );
    // "3 Ana" is numbering only in sequence; otherwise 3 is the amount.
    const bareNumbering = BARE_NUMBERING.exec(body);
    const isInSequence = [1, previousNumber + 1].includes(
      Number(bareNumbering?.[1]),
    );
    const numbering =
      NUMBERING.exec(body) ?? (isInSequence ? bareNumbering : null);
    previousNumber = numbering ? Number(numbering[1]) : previousNumber;
    lines.push({
      line: index + 1,
      text,
      body: body.slice(numbering?.[0].length).trim(),
      hasMarker: numbering !== null || BULLET.test(message),
    });
    if (lines.length >= maxLineCount) {
      break;
    }
  }
  return lines;
}

/** Counts the lines above a numbered list, or a first line like "Party 2026". */
function countTitleLines(lines: ListLine[]): number {
  if (isTrueForMost(lines, ({hasMarker}) => hasMarker)) {
    return lines.findIndex(({hasMarker}) => hasMarker);
  }
  const firstBody = lines[0]?.body ?? '';
  return ENDS_WITH_YEAR.test(firstBody) || !/\d/.test(firstBody) ? 1 : 0;
}

/** Only a bare heading counts: "Funeral expenses" may title a list of givers. */
function matchSectionHeading({body}: ListLine): Qualifier | null {
  return matchQualifier(toKeyword(body).replace(HEADING_FILLER, ''));
}

function parseLine(
  {text, body}: ListLine,
  hasDashSeparators: boolean,
  context: SheetContext,
): ListItem | SkipReason {
  if (text.length > MAX_LINE_LENGTH) {
    return 'memoTooLong';
  }
  if (STRIKETHROUGH.test(text)) {
    return 'reversed';
  }
  if (hasDashSeparators && MINUS_AFTER_NAME.test(body)) {
    return 'ambiguousSign';
  }
  return parseListItem(body, context);
}

/** Reads a chat list: one name and amount a line, under optional headings. */
export function parseList(
  source: string,
  maxLineCount: number,
  context: SheetContext,
): Sheet {
  const lines = splitLines(source, maxLineCount);
  const titleLineCount = countTitleLines(lines);
  const hasDashSeparators = lines.some(({body}) =>
    DASH_SEPARATOR.test(body.slice(0, MAX_LINE_LENGTH)),
  );
  const sheet: Sheet = {
    delimiter: null,
    columns: LIST_COLUMNS.map(meaning => ({header: '', sample: '', meaning})),
    records: [],
    skipped: [],
  };
  let section: ListItem = {};
  for (const [index, listLine] of lines.entries()) {
    const {line, text} = listLine;
    const heading = matchSectionHeading(listLine);
    section = heading ?? section;
    const item =
      heading || index < titleLineCount
        ? 'heading'
        : parseLine(listLine, hasDashSeparators, context);
    if (typeof item === 'string') {
      sheet.skipped.push({line, text, reason: item});
    } else {
      const cells = LIST_COLUMNS.map(
        column => item[column] ?? section[column] ?? '',
      );
      sheet.records.push({line, text, cells});
    }
  }
  return sheet;
}
