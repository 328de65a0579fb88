import { and, eq, lt, notInArray, or } from 'drizzle-orm';

import { isShared } from '../../domain/family/family';
import { RECORD_KINDS } from '../../domain/records';
import { DAY } from '../../domain/time';
import { selectRecords } from '../store/rows';
import {
  childColumn,
  children,
  doses,
  medicineSettings,
  profileEntries,
  readings,
  RECORD_TABLES,
} from '../store/schema';
import { freshSettings } from '../store/settings';
import type { Transaction } from '../store/Transaction';

const PURGE_AFTER_DAYS = 30;

const CHILD_TABLES = [profileEntries, doses, readings, medicineSettings];

/** Erases what was deleted over 30 days ago, but not a delete that the family has yet to hear of. */
export async function purgeDeleted(tx: Transaction): Promise<void> {
  const cutOff = tx.now - PURGE_AFTER_DAYS * DAY;
  const shared = (await selectRecords(tx.db, 'children')).filter((child) => isShared(child, tx.settings));
  const sharedIds = shared.map(({ id }) => id);
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    const owesNobody = or(eq(table.syncState, 'synced'), notInArray(childColumn(kind), sharedIds));
    const isOld = lt(table.updatedAt, cutOff);
    await tx.db.delete(table).where(and(eq(table.deleted, true), isOld, owesNobody));
  }
  const kept = (await selectRecords(tx.db, 'children')).map(({ id }) => id);
  for (const table of CHILD_TABLES) await tx.db.delete(table).where(notInArray(table.childId, kept));
  await tx.changeSettings({ purgedAt: tx.now });
  tx.emptiesLog = true;
}

/** Hard deletes, so that nothing is left to push to the family. */
export async function eraseEverything(tx: Transaction): Promise<void> {
  for (const table of [children, ...CHILD_TABLES]) await tx.db.delete(table);
  await tx.changeSettings(freshSettings(tx.device));
  tx.recordsChanged = true;
  tx.emptiesLog = true;
}
