import type {Firestore} from 'firebase-admin/firestore';

/** Deletes the server's rate limit counters, for every address and account. */
export function clearRateLimits(adminFirestore: Firestore): Promise<void> {
  return adminFirestore.recursiveDelete(
    adminFirestore.collection('rateLimits'),
  );
}
