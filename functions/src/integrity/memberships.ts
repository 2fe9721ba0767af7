import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {Entry} from '@ledger/documents/entries';
import type {Fund} from '@ledger/documents/funds';
import {getSettingsChange} from '@ledger/documents/payloads';
import {replaySettings} from '@ledger/terms';

/** Maps each user who left or was removed to the seq of the last such entry. */
function getDepartureSeqs(entries: readonly Entry[]): Map<string, number> {
  const departureSeqs = new Map<string, number>();
  for (const entry of entries) {
    const change = getSettingsChange(entry);
    if (change?.kind === 'remove' || change?.kind === 'leave') {
      departureSeqs.set(change.personId, entry.seq);
    }
  }
  return departureSeqs;
}

/**
 * Whether the chain accounts for the role and status of each of `memberships`.
 * `entries` is in seq order and includes every settings entry about those users.
 */
export function doMembershipsMatchChain(
  fund: Fund,
  entries: readonly Entry[],
  memberships: readonly DocumentSnapshot[],
): boolean {
  const {organizerIds} = replaySettings(fund.founding, entries);
  const departureSeqs = getDepartureSeqs(entries);
  return memberships.every(membership => {
    // Unparsed, because a parser default would hide a tampered value.
    const {
      fundId,
      userId,
      role,
      status,
      joinedAtSeq = 0,
    } = membership.data() ?? {};
    const hasDeparted = (departureSeqs.get(membership.id) ?? 0) > joinedAtSeq;
    return (
      fundId === fund.id &&
      userId === membership.id &&
      role === (organizerIds.has(membership.id) ? 'organizer' : 'member') &&
      status === (hasDeparted ? 'removed' : 'active')
    );
  });
}

/** The server never deletes a membership or a guest. */
export function isAnyPersonMissing(
  fund: Fund,
  entries: readonly Entry[],
  memberships: readonly DocumentSnapshot[],
  guestCount: number,
): boolean {
  const userIds = new Set(memberships.map(({id}) => id));
  return (
    userIds.size + guestCount < fund.peopleCount ||
    entries.some(({actorId}) => !userIds.has(actorId))
  );
}
