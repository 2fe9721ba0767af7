import type {Database} from '@db/Backend';

/** A failed read proves nothing; the user's own membership tells removal from deletion. */
export async function fetchAccess(
  database: Database,
  fundId: string,
  userId: string,
): Promise<'active' | 'removed' | 'missing' | 'unknown'> {
  try {
    const membership = await database.fetchMembership(fundId, userId);
    if (membership?.status === 'removed') {
      return 'removed';
    }
    return membership && (await database.fetchFund(fundId))
      ? 'active'
      : 'missing';
  } catch {
    return 'unknown';
  }
}
