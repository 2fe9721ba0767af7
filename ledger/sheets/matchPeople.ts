import {deriveUuid, toGuestId} from '../ids';
import {resolvePersonId, type PersonLinks} from '../queries/links';
import {foldText} from '../text';
import type {SheetRow} from './types';

export interface NamedPerson {
  id: string;
  displayName: string;
}

export interface KnownPeople {
  fundId: string;
  /** Members and guests, including linked guests and those only in the queue. */
  people: readonly NamedPerson[];
  links: PersonLinks;
}

export interface MatchedPerson extends NamedPerson {
  isNew: boolean;
}

function groupIdsByName(people: readonly NamedPerson[]): Map<string, string[]> {
  const idsByName = new Map<string, string[]>();
  for (const {id, displayName} of people) {
    const nameKey = foldText(displayName);
    const ids = idsByName.get(nameKey) ?? [];
    idsByName.set(nameKey, ids.includes(id) ? ids : [...ids, id]);
  }
  return idsByName;
}

/** Returns a function that finds a row's giver in the fund, or derives a new guest. */
export function createPersonMatcher(
  rows: readonly SheetRow[],
  {fundId, people, links}: KnownPeople,
): (row: SheetRow) => MatchedPerson | 'ambiguousName' {
  const namesById = new Map(
    people.map(({id, displayName}) => [id, displayName]),
  );
  const existingIdsByName = groupIdsByName(
    people.map(person => ({...person, id: resolvePersonId(links, person.id)})),
  );
  const sourceIdsByName = groupIdsByName(
    rows.flatMap(({personId, name}) =>
      personId === null ? [] : {id: personId, displayName: name},
    ),
  );

  function matchPerson({
    name,
    personId,
  }: SheetRow): MatchedPerson | 'ambiguousName' {
    const nameKey = foldText(name);
    const sourceIds = sourceIdsByName.get(nameKey) ?? [];
    const namesakeIds = existingIdsByName.get(nameKey) ?? [];
    const isNameUnique = sourceIds.length <= 1 && namesakeIds.length <= 1;
    if (personId === null && !isNameUnique) {
      return 'ambiguousName';
    }
    const sourceId = personId ?? sourceIds[0];
    const guestId = toGuestId(deriveUuid(fundId, 'guest', sourceId ?? nameKey));
    const id =
      [sourceId, isNameUnique ? namesakeIds[0] : undefined].find(
        candidateId => candidateId !== undefined && namesById.has(candidateId),
      ) ?? guestId;
    return {
      id,
      displayName: namesById.get(id) ?? name,
      isNew: !namesById.has(id),
    };
  }

  // Caching also gives every spelling of a new name the first one's display name.
  const cache = new Map<string, MatchedPerson | 'ambiguousName'>();
  return row => {
    const key = JSON.stringify([row.personId, foldText(row.name)]);
    const match = cache.get(key) ?? matchPerson(row);
    cache.set(key, match);
    return match;
  };
}
