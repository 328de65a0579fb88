import { isSameDose } from '../../domain/dosing/checkDose';
import type { RecordKind, RecordTypes } from '../../domain/records';
import { selectByIds } from '../store/rows';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink, SharedDocument } from './FamilyServer';
import { settleSharing } from './incomingChildren';

type LocalRecord = RecordTypes[RecordKind];

/** A newer version of a dose that someone else has come to own. It can't replace theirs, so both count. */
function correctionOf(theirs: SharedDocument, ours: LocalRecord): LocalRecord[] {
  if (!('givenAt' in ours && 'givenAt' in theirs) || ours.deleted || ours.updatedAt <= theirs.updatedAt)
    return [];
  if (isSameDose(ours, theirs)) return [];
  // Every phone that holds this version makes the same id.
  return [{ ...ours, id: `${ours.id.slice(0, 48)}-${ours.updatedAt}`, syncState: 'pending' }];
}

function rowsToStore(theirs: SharedDocument, ours: LocalRecord | undefined, uid: string): LocalRecord[] {
  if (!ours) return theirs.deleted ? [] : [{ ...theirs, syncState: 'synced' }];
  // A marker hides a row and keeps its contents.
  const serverCopy: LocalRecord = { ...ours, ...theirs, syncState: 'synced' };
  if (ours.syncState === 'synced') return theirs.updatedAt > ours.updatedAt ? [serverCopy] : [];
  if (theirs.createdBy === uid && ours.updatedAt > theirs.updatedAt) return [];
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
  const rows: LocalRecord[] = [];
  for (const theirs of documents) {
    const ours = local.get(theirs.id);
    const settled =
      kind === 'children'
        ? await settleSharing(tx, link, theirs, ours && 'familyId' in ours ? ours : null)
        : null;
    rows.push(...(settled ?? rowsToStore(theirs, ours, link.uid)));
  }
  await tx.put(kind, rows);
}
