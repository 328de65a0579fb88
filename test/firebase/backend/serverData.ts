import './adminEnvironment';

import { families } from '../../../functions/src/database';
import { COLLECTIONS } from './documents';

export { db, families, joinAttempts, memberships } from '../../../functions/src/database';

export const read = async (reference) => (await reference.get()).data();

export const readFamily = (familyId) => read(families.doc(familyId));

export async function store(familyId, collection, record, syncedAt = new Date()) {
  const reference = families.doc(familyId).collection(collection).doc(record.id);
  await reference.set({ ...record, syncedAt });
  return reference;
}

export const sortedIds = (documents) => documents.map(({ id }) => id).sort();

export async function recordIdsIn(familyId) {
  const pages = await Promise.all(COLLECTIONS.map((name) => families.doc(familyId).collection(name).get()));
  return sortedIds(pages.flatMap((page) => page.docs));
}
