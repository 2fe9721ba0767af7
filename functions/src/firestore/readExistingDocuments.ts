import type {
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

export async function readExistingDocuments(
  transaction: Transaction,
  refs: readonly DocumentReference[],
): Promise<DocumentSnapshot[]> {
  // getAll throws when called with no reference.
  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  return snapshots.filter(snapshot => snapshot.exists);
}
