import type { DocumentReference } from 'firebase-admin/firestore';

import { db, families } from '../database';

/** The family's own document goes last, so that an erase that was cut short can be found and finished. */
async function eraseFamily(family: DocumentReference) {
  for (const collection of await family.listCollections()) await db.recursiveDelete(collection);
  await family.delete();
}

export async function eraseIfAbandoned(familyId: string): Promise<void> {
  const family = await families.doc(familyId).get();
  if (family.data()?.memberIds.length === 0) await eraseFamily(family.ref);
}

export async function eraseAbandonedFamilies(): Promise<void> {
  const abandoned = await families.where('memberIds', '==', []).get();
  for (const family of abandoned.docs) await eraseFamily(family.ref);
}
