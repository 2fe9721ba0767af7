import type {EntryContent} from '../documents/entries';
import type {PersonLinks} from './links';
import {getSettingsChange} from '../documents/payloads';
import type {Person} from '../documents/people';
import {compareText, createWordMatcher, foldText} from '../text';
import {ZERO_PERSON_TOTALS, type PersonTotals} from './totals';

export const PERSON_TOTAL_NAMES = [
  'pledged',
  'collected',
  'outstanding',
] as const;

/** Links and the totals that follow from them. */
export interface LinkedTotals {
  links: PersonLinks;
  totalsById: ReadonlyMap<string, PersonTotals>;
}

export interface TotalsPair {
  totals: PersonTotals;
  totalsWithPending: PersonTotals;
}

export interface RosterRow extends TotalsPair {
  person: Person;
  /** The guests whose amounts count for `person` once pending drafts commit. */
  linkedPeople: readonly Person[];
}

export type RosterOrder = 'name' | 'outstanding';

/** An id with no document, as in a tampered fund, reads as a deleted account. */
export function getPerson(
  people: ReadonlyMap<string, Person>,
  id: string,
): Person {
  return (
    people.get(id) ?? {id, displayName: null, kind: 'removed', formerNames: []}
  );
}

function groupIdsByTarget(links: PersonLinks): Map<string, string[]> {
  const idsByTarget = new Map<string, string[]>();
  for (const [personId, targetId] of links) {
    const ids = idsByTarget.get(targetId) ?? [];
    ids.push(personId);
    idsByTarget.set(targetId, ids);
  }
  return idsByTarget;
}

/**
 * A row for everyone but linked guests. A guest whose link or unlink is pending
 * keeps a row, so that the rows add up both with and without pending drafts.
 */
export function buildRoster(
  people: ReadonlyMap<string, Person>,
  committed: LinkedTotals,
  withPending: LinkedTotals,
): RosterRow[] {
  const idsByTarget = groupIdsByTarget(withPending.links);
  const ids = new Set([
    ...people.keys(),
    ...committed.totalsById.keys(),
    ...withPending.totalsById.keys(),
  ]);
  return [...ids]
    .filter(id => !(committed.links.has(id) && withPending.links.has(id)))
    .map(id => ({
      person: getPerson(people, id),
      linkedPeople: (idsByTarget.get(id) ?? []).map(linkedId =>
        getPerson(people, linkedId),
      ),
      totals: committed.totalsById.get(id) ?? ZERO_PERSON_TOTALS,
      totalsWithPending: withPending.totalsById.get(id) ?? ZERO_PERSON_TOTALS,
    }));
}

/** The part of the fund's collected total that came from nobody in particular. */
export function getUnattributedTotals(
  fundCollected: number,
  totalsById: ReadonlyMap<string, PersonTotals>,
): PersonTotals {
  const attributed = [...totalsById.values()].reduce(
    (sum, {collected}) => sum + collected,
    0,
  );
  return {...ZERO_PERSON_TOTALS, collected: fundCollected - attributed};
}

/** Counts pending drafts, so that a payment recorded offline is not asked for again. */
export function hasOutstandingPledge({totalsWithPending}: TotalsPair): boolean {
  return totalsWithPending.outstanding > 0;
}

// Sorts after every name.
const DELETED_ACCOUNT_SORT_KEY = '\uffff';

/** `outstanding` puts the largest first, and equal amounts in name order. */
export function sortRoster(
  rows: readonly RosterRow[],
  order: RosterOrder,
): RosterRow[] {
  return rows
    .map(row => ({
      row,
      name: foldText(row.person.displayName ?? DELETED_ACCOUNT_SORT_KEY),
      amount: order === 'outstanding' ? row.totalsWithPending.outstanding : 0,
    }))
    .sort(
      (first, second) =>
        second.amount - first.amount ||
        compareText(first.name, second.name) ||
        compareText(first.row.person.id, second.row.person.id),
    )
    .map(({row}) => row);
}

/** Keeps the rows whose current, former and linked names contain every word of `query`. */
export function searchRoster(
  rows: readonly RosterRow[],
  query: string,
): readonly RosterRow[] {
  if (query.trim() === '') {
    return rows;
  }
  const matchesQuery = createWordMatcher(query);
  return rows.filter(({person, linkedPeople}) => {
    const names = [person, ...linkedPeople].flatMap(
      ({displayName, formerNames}) => [displayName, ...formerNames],
    );
    return matchesQuery(names.join(' '));
  });
}

/** The person that `content` is about: the giver, or the subject of a settings change. */
export function getSubjectId(content: EntryContent): string | null {
  const change = getSettingsChange(content);
  return change && 'personId' in change ? change.personId : content.memberId;
}

/** Whom the guest `personId` can be linked to, in name order. None forms a cycle. */
export function listLinkTargets(
  rows: readonly RosterRow[],
  links: PersonLinks,
  personId: string,
): Person[] {
  return sortRoster(rows, 'name')
    .map(({person}) => person)
    .filter(
      ({id, displayName}) =>
        id !== personId && displayName !== null && !links.has(id),
    );
}
