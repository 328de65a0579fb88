import { type QueryDocumentSnapshot, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { CHILD_RECORD_COLLECTIONS, CHILDREN, db } from '../database';
import { DAY } from '../time';
import { deleteMatching } from './deleteMatching';

const UNDO_PERIOD = 30 * DAY;

/**
 * Goes by `childId` alone: a `mergedInto` pointer to a deleted profile is ignored, so the duplicate that
 * holds it is a child again and keeps its records. Markers stay, for phones that are still away.
 */
export async function eraseRecordsOf(marker: QueryDocumentSnapshot): Promise<void> {
  const family = marker.ref.parent.parent;
  if (!family) return;

  // An undo may arrive while this runs.
  const isUnchanged = async (transaction: Transaction) =>
    (await transaction.get(marker.ref)).updateTime?.isEqual(marker.updateTime) ?? false;

  for (const name of CHILD_RECORD_COLLECTIONS) {
    const records = family.collection(name).where('childId', '==', marker.id).where('deleted', '==', false);
    await deleteMatching(records, isUnchanged);
  }
}

/** Old markers are visited again each day, because a phone that was away may upload a record late. */
export async function eraseRecordsOfDeletedChildren(now: number): Promise<void> {
  const markers = await db
    .collectionGroup(CHILDREN)
    .where('deleted', '==', true)
    .where('syncedAt', '<', Timestamp.fromMillis(now - UNDO_PERIOD))
    // Should the run time out, it has done the children that have just fallen due.
    .orderBy('syncedAt', 'desc')
    .select()
    .get();
  for (const marker of markers.docs) await eraseRecordsOf(marker);
}
