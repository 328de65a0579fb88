import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { CHILDREN, families, type Family, memberships } from '../database';
import { refusal } from '../refusal';

export async function readFamily(transaction: Transaction, familyId: string): Promise<Family | undefined> {
  return (await transaction.get(families.doc(familyId))).data();
}

export async function readFamilyAsMember(
  transaction: Transaction,
  familyId: string,
  uid: string,
): Promise<Family> {
  const family = await readFamily(transaction, familyId);
  if (!family?.memberIds.includes(uid)) throw refusal('not-member');
  return family;
}

export async function currentFamilyId(transaction: Transaction, uid: string): Promise<string | undefined> {
  const membership = (await transaction.get(memberships.doc(uid))).data();
  if (!membership) return undefined;
  // The family has the last word, so that erasing one in the console locks nobody out.
  const family = await readFamily(transaction, membership.familyId);
  return family?.memberIds.includes(uid) ? membership.familyId : undefined;
}

export function addMember(
  transaction: Transaction,
  familyId: string,
  family: Family,
  { uid, name }: { uid: string; name: string | null },
): void {
  transaction.set(memberships.doc(uid), { familyId });
  transaction.set(families.doc(familyId), {
    ...family,
    memberIds: [...family.memberIds, uid],
    memberNames: { ...family.memberNames, [uid]: name },
  });
}

export async function dropMember(
  transaction: Transaction,
  familyId: string,
  family: Family,
  uid: string,
): Promise<void> {
  const memberIds = family.memberIds.filter((id) => id !== uid);
  const memberNames = Object.fromEntries(Object.entries(family.memberNames).filter(([id]) => id !== uid));
  const ownerId = family.ownerId === uid ? memberIds[0] : family.ownerId;
  if (ownerId) await handOverChildren(transaction, familyId, uid, ownerId);

  transaction.delete(memberships.doc(uid));
  transaction.update(families.doc(familyId), {
    memberIds,
    memberNames,
    // Nobody may join a family that is about to be erased.
    ...(ownerId ? { ownerId } : { inviteCode: null }),
  });
}

/** Delete markers stay as they are, since a new `syncedAt` would put off the erasing of their records. */
async function handOverChildren(transaction: Transaction, familyId: string, from: string, to: string) {
  const children = await transaction.get(
    families.doc(familyId).collection(CHILDREN).where('createdBy', '==', from).where('deleted', '==', false),
  );
  for (const child of children.docs) {
    transaction.update(child.ref, {
      createdBy: to,
      updatedAt: FieldValue.increment(1),
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
}
