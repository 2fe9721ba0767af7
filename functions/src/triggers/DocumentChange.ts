import type {DocumentSnapshot} from 'firebase-admin/firestore';

/**
 * Events arrive late, repeated and out of order. A handler uses one to decide
 * whether to act, and then acts on the current documents.
 */
export interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}
