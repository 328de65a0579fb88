import { and, eq, ne } from 'drizzle-orm';

import { DELETED_FROM_FAMILY } from '../../domain/family/family';
import { ENTRY_KINDS, type Child, type EntryKind } from '../../domain/records';
import { selectRecords } from '../store/rows';
import { doses, RECORD_TABLES } from '../store/schema';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink, SharedDocument } from './FamilyServer';

const onlyOnThisPhone = (kind: EntryKind, childId: string) =>
  and(eq(RECORD_TABLES[kind].childId, childId), ne(RECORD_TABLES[kind].syncState, 'synced'));

/** Even where the family has the same profile, this phone's records of it are shared only on request. */
async function meetUnsharedCopy(tx: Transaction, theirs: SharedDocument, ours: Child): Promise<Child[]> {
  if (!ours.deleted || !('birthDate' in theirs)) return [];
  // The copy was deleted here, so the family's takes its place, without what went with the copy.
  for (const kind of ENTRY_KINDS)
    await tx.db.delete(RECORD_TABLES[kind]).where(onlyOnThisPhone(kind, ours.id));
  return [{ ...theirs, syncState: 'synced' }];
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
  const where = and(onlyOnThisPhone('doses', ours.id), eq(doses.deleted, false));
  return !isOursNewer && (await selectRecords(tx.db, 'doses', { where, limit: 1 })).length > 0;
}

/** The rows to store where a child's document changes whom she is shared with. Null where the newer version just wins. */
export async function settleSharing(
  tx: Transaction,
  { uid, familyId }: FamilyLink,
  theirs: SharedDocument,
  ours: Child | null,
): Promise<Child[] | null> {
  const { id, deleted, updatedAt } = theirs;
  const isUnshared = ours !== null && ours.familyId !== familyId;
  await noteAlsoInFamily(tx, id, isUnshared && !ours.deleted && !deleted);
  if (isUnshared) return meetUnsharedCopy(tx, theirs, ours);
  if (!deleted || ours?.deleted) return null;

  if (!ours)
    await tx.changeSettings({ unseenDeletions: { ...tx.settings.unseenDeletions, [id]: updatedAt } });
  else if (await outlivesDeletion(tx, uid, theirs, ours))
    return [{ ...ours, familyId: DELETED_FROM_FAMILY, syncState: 'pending' }];
  return null;
}
