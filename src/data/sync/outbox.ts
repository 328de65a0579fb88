import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';

import { resolveMerges } from '../../domain/children/merges';
import { isAuthor } from '../../domain/family/family';
import { RECORD_KINDS, type Child, type RecordKind, type RecordTypes } from '../../domain/records';
import { shareProfile } from '../services/sharing';
import { selectRecords } from '../store/rows';
import { childColumn, RECORD_TABLES, TIME_COLUMNS, type Database } from '../store/schema';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink } from './FamilyServer';

/** SQLite is the only queue: a row is in the outbox while it is unsent and its child is shared. */
function unsent(kind: RecordKind, children: Child[], familyId: string) {
  const shared = children.filter(
    (child) => child.familyId === familyId && (kind === 'children' || !child.deleted),
  );
  const ids = shared.map(({ id }) => id);
  // A literal, or SQLite can't tell that the partial index applies.
  return and(sql`${RECORD_TABLES[kind].syncState} <> 'synced'`, inArray(childColumn(kind), ids));
}

export async function countUnsent(db: Database, familyId: string) {
  const children = await selectRecords(db, 'children');
  const totals = { pending: 0, refused: 0 };
  for (const kind of RECORD_KINDS) {
    const { syncState } = RECORD_TABLES[kind];
    const groups = await db
      .select({ syncState, rows: count() })
      .from(RECORD_TABLES[kind])
      .where(unsent(kind, children, familyId))
      .groupBy(syncState);
    for (const group of groups) totals[group.syncState === 'pending' ? 'pending' : 'refused'] += group.rows;
  }
  return totals;
}

/** Doses logged under a duplicate of a shared child are that child's, so the family must get them too. */
async function shareDuplicates(tx: Transaction, familyId: string): Promise<void> {
  const unshared = resolveMerges(await selectRecords(tx.db, 'children'))
    .filter(({ child }) => child.familyId === familyId)
    .flatMap(({ duplicates }) => duplicates)
    .find((duplicate) => duplicate.familyId !== familyId);
  if (!unshared) return;
  await shareProfile(tx, unshared);
  await shareDuplicates(tx, familyId);
}

/**
 * After a pull, a pending row under another id is one that the server lacks, and only its sender can
 * own it. `updatedAt` stays, so that a row from an old backup still loses to a later delete.
 */
function adopt<Row extends RecordTypes[RecordKind]>(tx: Transaction, row: Row, uid: string): Row {
  const { caregiverName } = tx.settings;
  const needsName = 'loggedBy' in row && row.loggedBy === null && isAuthor(row, tx.settings);
  return { ...row, createdBy: uid, ...(needsName && { loggedBy: caregiverName }) };
}

/** Small, so that a dose logged during a long upload waits for one batch at most. */
const BATCH_SIZE = 100;

export interface Batch {
  kind: RecordKind;
  rows: RecordTypes[RecordKind][];
}

/** The next rows to send: children first, and the most recent of each kind. */
export async function nextBatch(tx: Transaction, { familyId, uid }: FamilyLink): Promise<Batch | null> {
  await shareDuplicates(tx, familyId);
  const children = await selectRecords(tx.db, 'children');
  for (const kind of RECORD_KINDS) {
    const pending = await selectRecords(tx.db, kind, {
      where: and(unsent(kind, children, familyId), eq(RECORD_TABLES[kind].syncState, 'pending')),
      orderBy: [desc(TIME_COLUMNS[kind])],
      limit: BATCH_SIZE,
    });
    if (pending.length === 0) continue;
    const rows = pending.map((row) => (row.createdBy === uid ? row : adopt(tx, row, uid)));
    const adopted = rows.filter((row) => !pending.includes(row));
    await tx.put(kind, adopted);
    return { kind, rows };
  }
  return null;
}

/** Leaves alone a row that was edited while its older version was on the way. */
export async function markSent(tx: Transaction, { kind, rows }: Batch, syncState: 'synced' | 'conflict') {
  // The dashboard shows whether the last dose has been sent, and History shows what was refused.
  tx.recordsChanged ||= kind === 'doses' || syncState === 'conflict';
  const table = RECORD_TABLES[kind];
  const versions = JSON.stringify(rows.map(({ id, updatedAt }) => [id, updatedAt]));
  await tx.db
    .update(table)
    .set({ syncState })
    .where(
      sql`(${table.id}, ${table.updatedAt}) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${versions}))`,
    );
}

/** On entering a family nothing is known to be on its server, until the first pull shows it there. */
export async function markAllPending(tx: Transaction): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) await tx.db.update(table).set({ syncState: 'pending' });
}

/** A refusal may have been the server's fault, so each new session tries once more. */
export async function retryRefused(tx: Transaction): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    const isRefused = sql`${table.syncState} <> 'synced' AND ${table.syncState} = 'conflict'`;
    const retried = await tx.db
      .update(table)
      .set({ syncState: 'pending' })
      .where(isRefused)
      .returning({ id: table.id });
    tx.recordsChanged ||= retried.length > 0;
  }
}
