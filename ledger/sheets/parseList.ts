import {toAsciiDigits} from '../text';
import {cleanCell, isTrueForMost} from './cells';
import {LIST_COLUMNS, parseListItem, type ListItem} from './parseListItem';
import {splitSections, type ListLine} from './splitSections';
import type {Sheet, SheetContext, SkipReason} from './types';
import {isCheckMarkLegend} from './vocabulary';

const MAX_LINE_LENGTH = 500;
/** "[13/12/2026, 10:15] Ana: ", which a chat app puts before a copied message. */
const MESSAGE_PREFIX =
  /^(?:\[[\d/.,: apm-]{8,}\]|[\d/.]{6,},? \d{1,2}:\d{2}[ apm.]* -) (?:[^:]+: (?=.*\p{L}{2}))?/iu;
const CHAT_FORMATTING = /[*_`~]/g;
const STRIKETHROUGH = /~\S[^~]*\d[^~]*~/;
const BULLET = /^(?:[•·▪◦>]|[-–*](?= |\p{L}[^*]*$))/u;
const NUMBERING = /^[#(]?(\d{1,4})(?: ?[.)]+-?(?!\d)|\)|\uFE0F?\u20E3)/;
const BARE_NUMBERING = /^#?(\d{1,4})(?: ?[-–:,] ?| |$)/;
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
      startsNumbering: Number(numbering?.[1]) === 1,
    });
    if (lines.length >= maxLineCount) {
      break;
    }
  }
  return lines;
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
  const hasDashSeparators = lines.some(({body}) =>
    DASH_SEPARATOR.test(body.slice(0, MAX_LINE_LENGTH)),
  );
  const {headings, sections} = splitSections(
    lines.map(line => ({
      ...line,
      item: parseLine(line, hasDashSeparators, context),
    })),
  );
  const hasLegend = lines.some(({body}) => isCheckMarkLegend(body));
  const sheet: Sheet = {
    delimiter: null,
    columns: LIST_COLUMNS.map(meaning => ({header: '', sample: '', meaning})),
    records: [],
    skipped: headings.map(({line, text}) => ({line, text, reason: 'heading'})),
  };
  for (const section of sections) {
    const isNumbered = isTrueForMost(section.lines, ({hasMarker}) => hasMarker);
    const defaults: ListItem =
      section.defaults === 'ambiguous' ? {} : {...section.defaults};
    if (hasLegend && defaults.type !== 'spending') {
      defaults.status ??= 'unpaid';
    }
    for (const {line, text, hasMarker, item} of section.lines) {
      const isOutsideList = isNumbered && !hasMarker;
      if (typeof item === 'string') {
        const isProse = isOutsideList && item === 'ambiguousUnit';
        sheet.skipped.push({
          line,
          text,
          reason: isProse ? 'outsideList' : item,
        });
      } else if (isOutsideList && !item.type) {
        sheet.skipped.push({line, text, reason: 'outsideList'});
      } else if (section.defaults === 'ambiguous' && !item.type) {
        sheet.skipped.push({line, text, reason: 'ambiguousHeading'});
      } else {
        const cells = LIST_COLUMNS.map(
          column => item[column] ?? defaults[column] ?? '',
        );
        sheet.records.push({line, text, cells});
      }
    }
  }
  return sheet;
}
