import { and, eq, notExists } from 'drizzle-orm';

import type { EntryTime, EntryTimeProblem } from '../../domain/input/entryTime';
import type { Dose, EntryKind, RecordTypes } from '../../domain/records';
import type { LogKind } from '../store/childQueries';
import { selectById } from '../store/rows';
import { doses, medicineSettings } from '../store/schema';
import type { Transaction } from '../store/Transaction';
import { requireChild, requireOwnership } from './refusals';

export interface EntryDraft {
  /** Chosen when the form opens, so that saving twice writes one record. */
  id: string;
  childId: string;
  time: EntryTime;
  note: string | null;
}

export interface BadTime {
  outcome: 'badTime';
  problem: EntryTimeProblem;
}

/** Enough to take a write back. */
export interface EntryChange<Kind extends EntryKind = EntryKind> {
  kind: Kind;
  id: string;
  before: RecordTypes[Kind] | null;
  removes?: boolean;
}

/** What saving a dose and a reading have in common: the child, the version being replaced, and shared fields. */
export async function prepareEntry<Kind extends LogKind>(tx: Transaction, kind: Kind, draft: EntryDraft) {
  const [child, before] = await Promise.all([
    requireChild(tx, draft.childId),
    selectById(tx.db, kind, draft.id),
  ]);
  requireOwnership(tx, before, child);
  const change: EntryChange<Kind> = { kind, id: draft.id, before };
  const fields = {
    ...tx.stamp(before),
    id: draft.id,
    childId: before?.childId ?? child.id,
    loggedBy: before ? before.loggedBy : tx.settings.caregiverName,
    note: draft.note,
  };
  return { child, change, fields };
}

async function ownEntry(tx: Transaction, kind: EntryKind, id: string) {
  const entry = await selectById(tx.db, kind, id);
  if (entry) requireOwnership(tx, entry, await requireChild(tx, entry.childId));
  return entry;
}

/** With no dose left to compare it with, a strength that was picked by mistake would be assumed again. */
export async function forgetUnusedBottle(tx: Transaction, { childId, medicine }: Dose) {
  const given = tx.db
    .select({ id: doses.id })
    .from(doses)
    .where(and(eq(doses.childId, childId), eq(doses.deleted, false), eq(doses.medicine, medicine)));
  await tx.db
    .delete(medicineSettings)
    .where(
      and(eq(medicineSettings.childId, childId), eq(medicineSettings.medicine, medicine), notExists(given)),
    );
}

export async function deleteEntry(tx: Transaction, kind: EntryKind, id: string): Promise<EntryChange> {
  const before = await ownEntry(tx, kind, id);
  if (before) await tx.remove(kind, before);
  if (before && 'givenAt' in before) await forgetUnusedBottle(tx, before);
  return { kind, id, before, removes: true };
}

/** A newer write, not a rollback: the change may have reached another phone already. */
export async function undoChange(tx: Transaction, { kind, id, before }: EntryChange): Promise<EntryChange> {
  if (!before || before.deleted) return deleteEntry(tx, kind, id);
  const current = await ownEntry(tx, kind, id);
  if (current) await tx.edit(kind, current, before);
  if (current && 'givenAt' in current) await forgetUnusedBottle(tx, current);
  return { kind, id, before: current };
}

export async function undoChanges(tx: Transaction, changes: EntryChange[]): Promise<EntryChange[]> {
  const undone: EntryChange[] = [];
  for (const change of changes) undone.push(await undoChange(tx, change));
  return undone;
}
