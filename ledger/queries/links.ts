import type {EntryContent} from '../documents/entries';
import {listSettingsChanges} from '../documents/payloads';

/** Maps each linked guest to the person whose totals include theirs. */
export type PersonLinks = ReadonlyMap<string, string>;

function listLinkPath(directLinks: PersonLinks, personId: string): string[] {
  const path: string[] = [];
  for (
    let id: string | undefined = personId;
    id !== undefined;
    id = directLinks.get(id)
  ) {
    path.push(id);
  }
  return path;
}

export function replayLinks(entries: readonly EntryContent[]): PersonLinks {
  const directLinks = new Map<string, string>();
  for (const change of listSettingsChanges(entries)) {
    if (change.kind === 'unlink') {
      directLinks.delete(change.personId);
    }
    // Two organizers can link a pair in opposite directions; the first link stands.
    if (
      change.kind === 'link' &&
      !listLinkPath(directLinks, change.targetId).includes(change.personId)
    ) {
      directLinks.set(change.personId, change.targetId);
    }
  }
  return new Map(
    [...directLinks.keys()].map(id => [
      id,
      listLinkPath(directLinks, id).pop() ?? id,
    ]),
  );
}

export function resolvePersonId(links: PersonLinks, personId: string): string {
  return links.get(personId) ?? personId;
}
