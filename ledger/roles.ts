import type {Draft} from './drafts';
import {MONEY_TYPES, type MoneyType} from './entries';
import type {Membership, Role} from './people';

export function listRecordableTypes(role: Role): readonly MoneyType[] {
  return role === 'organizer' ? MONEY_TYPES : ['pledge', 'contribution'];
}

/** Members record only their own pledges and contributions. */
export function canCommitDraft(
  actor: Pick<Membership, 'userId' | 'role'>,
  draft: Draft,
): boolean {
  if (actor.role === 'organizer') {
    return true;
  }
  return (
    'memberId' in draft &&
    draft.memberId === actor.userId &&
    draft.correctsSeq === null
  );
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
