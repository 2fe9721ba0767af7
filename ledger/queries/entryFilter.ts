import type {Entry, EntryContent, EntryType} from '../documents/entries';
import {toEntryContents} from '../recording/draftEffects';
import type {Draft} from '../recording/drafts';
import {resolvePersonId, type PersonLinks} from './links';
import {formatDecimal} from '../money/formatMoney';
import {parseSignedAmount} from '../money/parseAmount';
import {getMoneyDetails, getSettingsChange} from '../documents/payloads';
import type {Person} from '../documents/people';
import {foldText, toAsciiDigits} from '../text';

export interface EntryFilter {
  type: EntryType | null;
  personId: string | null;
  query: string;
}

interface FilterContext {
  people: ReadonlyMap<string, Person>;
  links: PersonLinks;
  currency: string;
  locale: string;
}

/** A draft has no seq. */
type EntryPredicate = (content: EntryContent & {seq?: number}) => boolean;

export const EMPTY_FILTER: EntryFilter = {
  type: null,
  personId: null,
  query: '',
};

// Folding and payload parsing are too slow to repeat for every entry on each keystroke.
const searchTextCache = new WeakMap<EntryContent, string>();

function buildSearchText(content: EntryContent): string {
  const change = getSettingsChange(content);
  const texts =
    change?.kind === 'terms'
      ? [change.name, change.description]
      : [
          content.memo,
          content.recipient,
          content.receiptNote,
          getMoneyDetails(content).category,
        ];
  return foldText(texts.join(' '));
}

function getSearchText(content: EntryContent): string {
  const text = searchTextCache.get(content) ?? buildSearchText(content);
  searchTextCache.set(content, text);
  return text;
}

/** The people that `content` is about, or its actor if it names nobody. */
function listSubjectIds(content: EntryContent): string[] {
  const change = getSettingsChange(content);
  if (change === null || !('personId' in change)) {
    return [content.memberId ?? content.actorId];
  }
  return change.kind === 'link'
    ? [change.personId, change.targetId]
    : [change.personId];
}

function createPersonPredicate(
  personIds: readonly string[],
  links: PersonLinks,
): (personId: string) => boolean {
  const resolvedIds = new Set(personIds.map(id => resolvePersonId(links, id)));
  return personId => resolvedIds.has(resolvePersonId(links, personId));
}

function createNamePredicate(
  word: string,
  {people, links}: FilterContext,
): EntryPredicate {
  const matchingIds = [...people.values()]
    .filter(({displayName, formerNames}) =>
      foldText([displayName, ...formerNames].join(' ')).includes(word),
    )
    .map(({id}) => id);
  const isMatchingPerson = createPersonPredicate(matchingIds, links);
  return content =>
    isMatchingPerson(content.actorId) ||
    listSubjectIds(content).some(isMatchingPerson);
}

/** Matches an amount typed in full in any accepted form, or its leading digits. */
function createAmountPredicate(
  text: string,
  {currency, locale}: FilterContext,
): EntryPredicate {
  const parsed = parseSignedAmount(text, {currency, locale});
  const typedAmountMinor = parsed.ok ? Math.abs(parsed.amountMinor) : null;
  const prefix = toAsciiDigits(text).replace(',', '.');
  const isNumeric = /^\d/.test(prefix);
  return ({amountMinor}) =>
    amountMinor > 0 &&
    (amountMinor === typedAmountMinor ||
      (isNumeric && formatDecimal(amountMinor, currency).startsWith(prefix)));
}

function createWordPredicate(
  word: string,
  context: FilterContext,
): EntryPredicate {
  const matchesName = createNamePredicate(word, context);
  const matchesAmount = createAmountPredicate(word, context);
  const typedSeq = /^#\d+$/.test(word) ? Number(word.slice(1)) : null;
  return content =>
    content.seq === typedSeq ||
    getSearchText(content).includes(word) ||
    matchesName(content) ||
    matchesAmount(content);
}

function createQueryPredicate(
  query: string,
  context: FilterContext,
): EntryPredicate {
  if (query.trim() === '') {
    return () => true;
  }
  const wordPredicates = foldText(query)
    .split(' ')
    .map(word => createWordPredicate(word, context));
  // An amount can contain spaces, as in "1 500,00 €".
  const matchesAmount = createAmountPredicate(query, context);
  return content =>
    wordPredicates.every(matchesWord => matchesWord(content)) ||
    matchesAmount(content);
}

export function isFilterActive({type, personId, query}: EntryFilter): boolean {
  return type !== null || personId !== null || query.trim() !== '';
}

/** Linked people count as one, and every word of the query must match. */
export function createEntryPredicate(
  {type, personId, query}: EntryFilter,
  context: FilterContext,
): EntryPredicate {
  const matchesQuery = createQueryPredicate(query, context);
  const isSelectedPerson =
    personId === null ? null : createPersonPredicate([personId], context.links);
  return content =>
    (type === null || content.type === type) &&
    (!isSelectedPerson || listSubjectIds(content).some(isSelectedPerson)) &&
    matchesQuery(content);
}

/** Tests the entries that `draft` will become: a reversal takes its person and amount from `entries`. */
export function matchesDraft(
  predicate: EntryPredicate,
  draft: Draft,
  actorId: string,
  entries: readonly Entry[],
): boolean {
  return toEntryContents(draft, actorId, entries).some(predicate);
}
