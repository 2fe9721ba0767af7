import type {ListItem} from './parseListItem';
import type {SkipReason} from './types';
import {
  isCheckMarkLegend,
  listQualifiers,
  matchInnerHeading,
  matchSectionHeading,
  type Qualifier,
} from './vocabulary';

export interface ListLine {
  line: number;
  text: string;
  /** `text` without chat formatting, numbering or bullet. */
  body: string;
  hasMarker: boolean;
  startsNumbering: boolean;
}

interface ParsedLine extends ListLine {
  item: ListItem | SkipReason;
}

/** What a heading states for each line below it. */
type SectionDefaults = Qualifier | 'ambiguous';

interface Section {
  defaults: SectionDefaults;
  lines: ParsedLine[];
}

const MAX_HEADING_LENGTH = 80;
const ENDS_WITH_YEAR = /\p{L} 20[2-4]\d\W*$/u;
/** A final colon, bold type or capitals. */
const HEADING_STYLE = /:\W*$|^\*.+\*$|^(?=.*\p{Lu})\P{Ll}*$/u;

function resolveDefaults(
  qualifiers: Qualifier[],
  previous: SectionDefaults,
): SectionDefaults {
  const types = qualifiers.flatMap(({type}) => type ?? []);
  const status = qualifiers.find(qualifier => qualifier.status)?.status;
  if (types.includes('pledge')) {
    // "Pledges received" may list promises or payments.
    return status === 'paid' || types.includes('contribution')
      ? 'ambiguous'
      : {type: 'pledge'};
  }
  if (types.length > 0) {
    // "Funeral expenses contributions" lists contributions.
    return {
      type: types.includes('contribution') ? 'contribution' : 'spending',
      status,
    };
  }
  // Below "Expenses", "Paid" or "Family" may be a subheading or start a list of givers.
  if (previous === 'ambiguous' || previous.type === 'spending') {
    return 'ambiguous';
  }
  if (status) {
    return {status};
  }
  return previous.type === 'pledge' ? 'ambiguous' : previous;
}

function hasHeadingStyle(text: string): boolean {
  return text.length <= MAX_HEADING_LENGTH && HEADING_STYLE.test(text);
}

/** Returns null unless `line` is a heading. */
function readHeading(
  {text, body, hasMarker, item}: ParsedLine,
  previousItem: ListLine | undefined,
  nextLine: ListLine | undefined,
): Qualifier[] | null {
  const hasDigit = /\d/.test(body);
  const bareHeading = hasDigit ? undefined : matchSectionHeading(body);
  if (bareHeading) {
    return [bareHeading];
  }
  // A longer heading counts only between two lists: above the first, it is a title.
  const isBetweenLists =
    nextLine && previousItem?.hasMarker === nextLine.hasMarker;
  if (!isBetweenLists || hasMarker || text.length > MAX_HEADING_LENGTH) {
    return null;
  }
  if (nextLine.startsNumbering) {
    return item === 'total' ? null : listQualifiers(body);
  }
  const isEmphasized = hasHeadingStyle(text) && !hasHeadingStyle(nextLine.text);
  return !hasDigit && (isEmphasized || matchInnerHeading(body))
    ? listQualifiers(body)
    : null;
}

function isTitle({body, hasMarker}: ListLine): boolean {
  return !hasMarker && (ENDS_WITH_YEAR.test(body) || !/\d/.test(body));
}

/** Groups the lines of a chat list under their headings. */
export function splitSections(lines: ParsedLine[]): {
  headings: ListLine[];
  sections: Section[];
} {
  const headings: ListLine[] = [];
  let section: Section = {defaults: {}, lines: []};
  const sections = [section];
  let previousItem: ListLine | undefined;
  for (const [index, line] of lines.entries()) {
    const isLegend = isCheckMarkLegend(line.body);
    const qualifiers = isLegend
      ? null
      : readHeading(line, previousItem, lines[index + 1]);
    if (qualifiers) {
      section = {
        defaults: resolveDefaults(qualifiers, section.defaults),
        lines: [],
      };
      sections.push(section);
    }
    if (qualifiers || isLegend || (index === 0 && isTitle(line))) {
      headings.push(line);
    } else {
      section.lines.push(line);
      previousItem = typeof line.item === 'string' ? previousItem : line;
    }
  }
  return {headings, sections};
}
