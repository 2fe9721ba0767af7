/** Firestore collection ids. The last three are subcollections of a fund. */
export const COLLECTIONS = {
  users: 'users',
  funds: 'funds',
  /** Keyed by clientId. */
  entries: 'entries',
  /** Keyed by userId. */
  memberships: 'memberships',
  guests: 'guests',
} as const;
