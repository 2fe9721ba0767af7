import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {COLLECTIONS} from '@ledger/documents/collections';

export function getUsersRef(firestore: Firestore): CollectionReference {
  return firestore.collection(COLLECTIONS.users);
}

export function getFundRef(
  firestore: Firestore,
  fundId: string,
): DocumentReference {
  return firestore.collection(COLLECTIONS.funds).doc(fundId);
}

export function getEntriesRef(fundRef: DocumentReference): CollectionReference {
  return fundRef.collection(COLLECTIONS.entries);
}

export function getMembershipsRef(
  fundRef: DocumentReference,
): CollectionReference {
  return fundRef.collection(COLLECTIONS.memberships);
}

export function getGuestsRef(fundRef: DocumentReference): CollectionReference {
  return fundRef.collection(COLLECTIONS.guests);
}

export function getInviteCodeRef(
  firestore: Firestore,
  code: string,
): DocumentReference {
  return firestore.collection('inviteCodes').doc(code);
}

export function getSignInCodeRef(
  firestore: Firestore,
  emailHash: string,
): DocumentReference {
  return firestore.collection('signInCodes').doc(emailHash);
}

export function getRateLimitRef(
  firestore: Firestore,
  subjectHash: string,
): DocumentReference {
  return firestore.collection('rateLimits').doc(subjectHash);
}
