import { initializeApp } from 'firebase-admin/app';
import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';

/** Times are milliseconds since 1970. */
export interface Family {
  /** In order of joining. Empty only while the family is being erased. */
  memberIds: string[];
  memberNames: Record<string, string | null>;
  ownerId: string;
  inviteCode: string | null;
  inviteExpiresAt: number;
  createdAt: number;
}

interface Membership {
  familyId: string;
}

interface JoinAttempts {
  failedAt: number[];
  expiresAt: number;
}

export const db = getFirestore(initializeApp());

export const families = db.collection('families') as CollectionReference<Family>;

/** By uid. Two calls from one user contend for this document, so they can't end in two families. */
export const memberships = db.collection('memberships') as CollectionReference<Membership>;

/** By uid. */
export const joinAttempts = db.collection('joinAttempts') as CollectionReference<JoinAttempts>;

export const CHILDREN = 'children';
export const CHILD_RECORD_COLLECTIONS = ['profileEntries', 'readings', 'doses'];
