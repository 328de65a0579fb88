import { and, eq, gt, inArray, ne, or } from 'drizzle-orm';

import { findProfile } from '../../domain/children/profile';
import { DELETED_FROM_FAMILY } from '../../domain/family/family';
import { ENTRY_KINDS, type Child } from '../../domain/records';
import { loadProfiles } from '../store/childQueries';
import { selectRecords } from '../store/rows';
import { doses, RECORD_TABLES } from '../store/schema';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink, SharedDocument } from './FamilyServer';

/** A copy that was deleted here gives way to the family's profile, without what went with the copy. */
async function eraseUnsentEntries(tx: Transaction, childId: string): Promise<void> {
  for (const table of ENTRY_KINDS.map((kind) => RECORD_TABLES[kind]))
    await tx.db.delete(table).where(and(eq(table.childId, childId), ne(table.syncState, 'synced')));
}

async function noteAlsoInFamily(tx: Transaction, id: string, isSo: boolean): Promise<void> {
  const { alsoInFamily } = tx.settings;
  if (alsoInFamily.includes(id) === isSo) return;
  await tx.changeSettings({
    alsoInFamily: isSo ? [...alsoInFamily, id] : alsoInFamily.filter((other) => other !== id),
  });
}

/** Whether this phone holds something of a child that whoever deleted her never saw. */
async function outlivesDeletion(tx: Transaction, uid: string, marker: SharedDocument, ours: Child) {
  const isOursNewer = ours.updatedAt > marker.updatedAt;
  // Out of the family at the time, or restored since. Only her own author can bring her back for everyone.
  if (ours.syncState !== 'synced') return !(isOursNewer && marker.createdBy === uid);
  if (isOursNewer) return false;
  const ids = findProfile(await loadProfiles(tx.db), ours.id)?.ids ?? [];
  const isUnseen = or(
    ne(doses.syncState, 'synced'),
    and(eq(doses.createdBy, uid), gt(doses.updatedAt, marker.updatedAt)),
  );
  const where = and(inArray(doses.childId, ids), eq(doses.deleted, false), isUnseen);
  return (await selectRecords(tx.db, 'doses', { where, limit: 1 })).length > 0;
}

/** The rows to store where a child's document changes whom she is shared with. Null where the newer version just wins. */
export async function settleSharing(
  tx: Transaction,
  { uid, familyId }: FamilyLink,
  theirs: SharedDocument,
  ours: Child | null,
): Promise<Child[] | null> {
  const isHere = ours !== null && !ours.deleted;
  const isUnshared = ours !== null && ours.familyId !== familyId;
  await noteAlsoInFamily(tx, theirs.id, isHere && isUnshared && !theirs.deleted);

  if ('birthDate' in theirs && (!ours || (isUnshared && !isHere))) {
    await eraseUnsentEntries(tx, theirs.id);
    await tx.changeSettings({ mustPullAll: true });
    return [{ ...theirs, syncState: 'synced' }];
  }
  // Even where the family has the same profile, this phone's records of it are shared only on request.
  if (isUnshared) return [];
  if (isHere && theirs.deleted && (await outlivesDeletion(tx, uid, theirs, ours)))
    return [{ ...ours, familyId: DELETED_FROM_FAMILY, syncState: 'pending' }];
  return null;
}
