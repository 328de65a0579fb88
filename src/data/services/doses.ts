import { measuresOf } from '../../domain/dosing/amount';
import { breachKeys, checkDose, isSameDose, type DoseCheck } from '../../domain/dosing/checkDose';
import type { DoubleDose } from '../../domain/dosing/doubleDose';
import type { Strength } from '../../domain/dosing/strength';
import { entryTimeProblem, resolveEntryTime } from '../../domain/input/entryTime';
import { optionalText } from '../../domain/input/text';
import type { Dose, Medicine, MedicineSetting } from '../../domain/records';
import { floorToMinute } from '../../domain/time';
import { loadDosesAround } from '../store/childQueries';
import { putRows, selectById } from '../store/rows';
import { medicineSettings } from '../store/schema';
import type { Transaction } from '../store/Transaction';
import {
  deleteEntry,
  forgetUnusedBottle,
  prepareEntry,
  type BadTime,
  type EntryChange,
  type EntryDraft,
} from './entries';
import { WriteRefused } from './refusals';

export interface DoseDraft extends EntryDraft {
  medicine: Medicine;
  strength: Strength;
  amount: number;
  /** `covers` holds the keys of the breaches that the caregiver saw. */
  override: { reason: string; covers: string[] } | null;
  /** The same dose under another child, which this one replaces. */
  movedFromId?: string;
}

export type DoseOutcome =
  | { outcome: 'saved'; dose: Dose; check: DoseCheck; change: EntryChange; alsoChanged: EntryChange[] }
  | { outcome: 'blocked'; check: DoseCheck }
  | BadTime;

/** Checks and writes in one transaction, since another caregiver's dose can arrive while a form is open. */
export async function saveDose(tx: Transaction, draft: DoseDraft): Promise<DoseOutcome> {
  const { medicine, strength, override } = draft;
  const { now } = tx;
  const { child, change, fields } = await prepareEntry(tx, 'doses', draft);
  const givenAt = floorToMinute(resolveEntryTime(draft.time, now));
  const problem = entryTimeProblem(givenAt, now, change.before?.givenAt);
  if (problem) return { outcome: 'badTime', problem };

  const proposed = { ...fields, ...measuresOf(draft.amount, strength), medicine, givenAt };
  const doses = await loadDosesAround(tx.db, child.ids, givenAt, now);
  const check = checkDose({ child, medicine, doses, region: tx.device.locale.region, now }, proposed);
  const reason = optionalText(override?.reason ?? '');
  const isCovered = breachKeys(check).every((key) => reason && override?.covers.includes(key));
  if (!isCovered && !isSameDose(change.before, proposed)) return { outcome: 'blocked', check };

  const dose = {
    ...proposed,
    overrideReason: check.level === 'clear' ? null : reason,
  };
  await tx.put('doses', [dose]);
  if (change.before) await forgetUnusedBottle(tx, change.before);

  // Correcting or backdating an earlier dose, or moving one from another child, says nothing of the bottle in use now.
  const isLatest = !doses.some(
    (other) => other.medicine === medicine && other.id !== dose.id && other.givenAt > givenAt,
  );
  if (isLatest && !draft.movedFromId) {
    const bottle = { ...strength, childId: child.id, medicine, lastVolumeMl: dose.volumeMl, updatedAt: now };
    await putRows(tx.db, medicineSettings, [bottle satisfies MedicineSetting]);
  }
  const alsoChanged = draft.movedFromId ? [await deleteEntry(tx, 'doses', draft.movedFromId)] : [];
  return { outcome: 'saved', dose, check, change, alsoChanged };
}

/** The other caregiver may have deleted their entry while this one was being asked. */
export async function removeDoubledEntry(
  tx: Transaction,
  { earlier, later }: DoubleDose,
): Promise<EntryChange> {
  const other = await selectById(tx.db, 'doses', earlier.id);
  if (other?.deleted || !isSameDose(other, earlier)) throw new WriteRefused('otherDoseGone');
  return deleteEntry(tx, 'doses', later.id);
}

/** Far more than can be raised in the days that an alert lasts. */
const SETTLED_ALERTS_KEPT = 200;

export const settleDoubleDose = (tx: Transaction, key: string) =>
  tx.changeSettings({ settledAlerts: [...tx.settings.settledAlerts, key].slice(-SETTLED_ALERTS_KEPT) });
