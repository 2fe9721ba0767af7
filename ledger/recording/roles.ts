import {toOwnContent} from './draftEffects';
import type {Draft} from './drafts';
import {
  MONEY_TYPES,
  type EntryContent,
  type MoneyType,
} from '../documents/entries';
import {
  getMoneyDetails,
  getSettingsChange,
  type SettingsChange,
} from '../documents/payloads';
import type {Membership, Role} from '../documents/people';

export function listRecordableTypes(role: Role): readonly MoneyType[] {
  return role === 'organizer' ? MONEY_TYPES : ['pledge', 'contribution'];
}

/** Members record only their own pledges and contributions, and their leaving. */
export function requiresOrganizer(entry: EntryContent): boolean {
  if (entry.type === 'pledge' || entry.type === 'contribution') {
    return (
      entry.memberId !== entry.actorId ||
      getMoneyDetails(entry).correctsSeq !== undefined
    );
  }
  return getSettingsChange(entry)?.kind !== 'leave';
}

export function canCommitDraft(
  {userId, role}: Pick<Membership, 'userId' | 'role'>,
  draft: Draft,
): boolean {
  return (
    role === 'organizer' || !requiresOrganizer(toOwnContent(draft, userId))
  );
}

export function updateOrganizerIds(
  organizerIds: Set<string>,
  change: SettingsChange,
): void {
  if (change.kind === 'promote') {
    organizerIds.add(change.personId);
  }
  if (
    change.kind === 'stepDown' ||
    change.kind === 'remove' ||
    change.kind === 'leave'
  ) {
    organizerIds.delete(change.personId);
  }
}

export function listOrganizerIds(memberships: readonly Membership[]): string[] {
  return memberships
    .filter(({role, status}) => role === 'organizer' && status === 'active')
    .map(({userId}) => userId);
}

/** The last organizer cannot leave, step down or be removed. */
export function isLastOrganizer(
  memberships: readonly Membership[],
  userId: string,
): boolean {
  const organizerIds = listOrganizerIds(memberships);
  return organizerIds.length === 1 && organizerIds[0] === userId;
}
