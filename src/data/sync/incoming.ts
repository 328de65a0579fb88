import { isSameDose } from '../../domain/dosing/checkDose';
import { DELETED_FROM_FAMILY } from '../../domain/family/family';
import type { RecordKind, RecordTypes } from '../../domain/records';
import { selectByIds } from '../store/rows';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink, SharedDocument } from './FamilyServer';

type LocalRecord = RecordTypes[RecordKind];

/** A newer version of a dose that someone else has come to own. It can't replace theirs, so both count. */
function correctionOf(theirs: SharedDocument, ours: LocalRecord): LocalRecord[] {
  if (!('givenAt' in ours && 'givenAt' in theirs) || ours.deleted || ours.updatedAt <= theirs.updatedAt)
    return [];
  if (isSameDose(ours, theirs)) return [];
  // Every phone that holds this version makes the same id.
  return [{ ...ours, id: `${ours.id.slice(0, 48)}-${ours.updatedAt}`, syncState: 'pending' }];
}

function rowsToStore(
  theirs: SharedDocument,
  ours: LocalRecord | undefined,
  { uid, familyId }: FamilyLink,
): LocalRecord[] {
  if (!ours) return theirs.deleted ? [] : [{ ...theirs, syncState: 'synced' }];
  // A marker hides a row and keeps its contents.
  const serverCopy: LocalRecord = { ...ours, ...theirs, syncState: 'synced' };
  const isChild = 'familyId' in ours;
  // Even where the family has the same profile, this phone's records of it are shared only on request.
  if (isChild && ours.familyId !== familyId) return [];
  if (ours.syncState === 'synced') return theirs.updatedAt > ours.updatedAt ? [serverCopy] : [];
  if (theirs.createdBy === uid && ours.updatedAt > theirs.updatedAt) return [];
  // Deleted while this phone was out of the family, or restored since: it may hold doses that still count.
  if (isChild && theirs.deleted && !ours.deleted)
    return [{ ...ours, familyId: DELETED_FROM_FAMILY, syncState: 'pending' }];
  return [serverCopy, ...correctionOf(theirs, ours)];
}

export async function applyIncoming(
  tx: Transaction,
  link: FamilyLink,
  kind: RecordKind,
  documents: SharedDocument[],
) {
  if (documents.length === 0) return;
  const ids = documents.map(({ id }) => id);
  const local = new Map((await selectByIds(tx.db, kind, ids)).map((record) => [record.id, record]));
  const rows = documents.flatMap((theirs) => rowsToStore(theirs, local.get(theirs.id), link));
  await tx.put(kind, rows);

  for (const { id, deleted, updatedAt } of kind === 'children' ? documents : []) {
    if (deleted && !local.has(id))
      await tx.changeSettings({ unseenDeletions: { ...tx.settings.unseenDeletions, [id]: updatedAt } });
  }
}
