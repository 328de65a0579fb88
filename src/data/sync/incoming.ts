import type { RecordKind, RecordTypes } from '../../domain/records';
import { selectByIds } from '../store/rows';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink, SharedDocument } from './FamilyServer';

type LocalRecord = RecordTypes[RecordKind];

function serverCopyWins(theirs: SharedDocument, ours: LocalRecord, { uid, familyId }: FamilyLink): boolean {
  // A child that was brought back for this phone alone is out of the family's reach.
  if (theirs.deleted && 'familyId' in ours && ours.familyId !== familyId) return false;
  if (ours.syncState === 'synced') return theirs.updatedAt > ours.updatedAt;
  // An unsent change to another member's record can never be sent, however new it is.
  return theirs.createdBy !== uid || theirs.updatedAt >= ours.updatedAt;
}

/** Takes the server's documents where they win. A marker hides a row and keeps its contents. */
export async function applyIncoming(
  tx: Transaction,
  link: FamilyLink,
  kind: RecordKind,
  documents: SharedDocument[],
) {
  if (documents.length === 0) return;
  const ids = documents.map(({ id }) => id);
  const local = new Map((await selectByIds(tx.db, kind, ids)).map((record) => [record.id, record]));

  const winners = documents.flatMap((theirs): LocalRecord[] => {
    const ours = local.get(theirs.id);
    if (ours && !serverCopyWins(theirs, ours, link)) return [];
    if (!theirs.deleted) return [{ ...theirs, syncState: 'synced' }];
    return ours ? [{ ...ours, ...theirs, syncState: 'synced' }] : [];
  });
  await tx.put(kind, winners);
}
