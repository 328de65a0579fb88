import { eq, sql } from 'drizzle-orm';

import { DELETED_FROM_FAMILY } from '../../domain/family/family';
import { ENTRY_KINDS, type Child } from '../../domain/records';
import { selectRecords } from '../store/rows';
import { children, medicineSettings, RECORD_TABLES } from '../store/schema';
import type { Transaction } from '../store/Transaction';
import { requireChild } from './refusals';

/** A delete marker holds its id on the server for good, so such a child can return only under new ids. */
async function withNewIds(tx: Transaction, child: Child): Promise<Child> {
  const stamp = tx.stamp();
  const childId = stamp.id;
  for (const kind of ENTRY_KINDS) {
    const table = RECORD_TABLES[kind];
    await tx.db
      .update(table)
      .set({ childId, id: sql`lower(hex(randomblob(16)))`, syncState: 'pending' })
      .where(eq(table.childId, child.id));
  }
  await tx.db.update(medicineSettings).set({ childId }).where(eq(medicineSettings.childId, child.id));
  for (const duplicate of await selectRecords(tx.db, 'children', {
    where: eq(children.mergedInto, child.id),
  })) {
    if (!duplicate.deleted) await tx.edit('children', duplicate, { mergedInto: childId });
  }
  await tx.db.delete(children).where(eq(children.id, child.id));
  if (tx.settings.selectedChildId === child.id) await tx.changeSettings({ selectedChildId: childId });
  return { ...child, ...stamp };
}

export async function shareProfile(tx: Transaction, child: Child): Promise<void> {
  const { family, alsoInFamily } = tx.settings;
  if (!family || child.familyId === family.id) return;
  const isMarkerOnServer = child.familyId === DELETED_FROM_FAMILY && !alsoInFamily.includes(child.id);
  const shareable = isMarkerOnServer ? await withNewIds(tx, child) : child;
  await tx.edit('children', shareable, { familyId: family.id });
}

export const shareChild = async (tx: Transaction, childId: string) =>
  shareProfile(tx, await requireChild(tx, childId));

export const keepChildLocal = (tx: Transaction, childId: string) =>
  tx.changeSettings({ keptLocalIds: [...tx.settings.keptLocalIds, childId] });

export const askAgainAboutChild = (tx: Transaction, childId: string) =>
  tx.changeSettings({ keptLocalIds: tx.settings.keptLocalIds.filter((id) => id !== childId) });
