import { nextColour } from '../../domain/children/colour';
import type { Identity } from '../../domain/children/merges';
import type { ParacetamolExcess } from '../../domain/dosing/restriction';
import { canChange, canMerge } from '../../domain/family/family';
import type { Instant, Medicine, ProfileEntry } from '../../domain/records';
import { loadProfiles } from '../store/childQueries';
import { selectRecords } from '../store/rows';
import type { Transaction } from '../store/Transaction';
import { requireChild, requireOwnership, WriteRefused } from './refusals';

const NO_DETAILS = { weightKg: null, medicine: null, reason: null, excessMgPerKg: null };

type Fact = Pick<ProfileEntry, 'kind'> & Partial<Pick<ProfileEntry, keyof typeof NO_DETAILS>>;

async function addProfileEntry(tx: Transaction, childId: string, fact: Fact, notBefore: Instant = 0) {
  const child = await requireChild(tx, childId);
  const entry = { ...tx.stamp(), childId: child.id, ...NO_DETAILS, ...fact };
  const isReplaced = (other: ProfileEntry) =>
    child.ids.includes(other.childId) &&
    !other.deleted &&
    (entry.medicine ? other.medicine === entry.medicine : other.kind === entry.kind);
  // The newest entry holds, so a correction must be newer than one that a fast clock dated.
  const replaced = (await selectRecords(tx.db, 'profileEntries')).filter(isReplaced);
  const recordedAt = Math.max(tx.now, notBefore, ...replaced.map((other) => other.recordedAt + 1));
  await tx.put('profileEntries', [{ ...entry, recordedAt }]);
}

export const recordWeight = (tx: Transaction, childId: string, weightKg: number) =>
  addProfileEntry(tx, childId, { kind: 'weight', weightKg });

export const markToAvoid = (tx: Transaction, childId: string, medicine: Medicine, reason: string) =>
  addProfileEntry(tx, childId, { kind: 'avoid', medicine, reason });

export const liftAvoidMark = (tx: Transaction, childId: string, medicine: Medicine) =>
  addProfileEntry(tx, childId, { kind: 'avoidLifted', medicine });

export const recordAdviceTaken = (tx: Transaction, childId: string, excess: ParacetamolExcess) =>
  addProfileEntry(tx, childId, { kind: 'adviceTaken', excessMgPerKg: excess.mgPerKg }, excess.knownSince);

export async function addChild(
  tx: Transaction,
  { weightKg, ...identity }: Identity & { weightKg: number | null },
): Promise<string> {
  const colour = nextColour(await loadProfiles(tx.db));
  const child = { ...tx.stamp(), ...identity, colour, familyId: null, mergedInto: null, createdAt: tx.now };
  await tx.put('children', [child]);
  if (weightKg !== null) await recordWeight(tx, child.id, weightKg);
  await tx.changeSettings({ selectedChildId: child.id });
  return child.id;
}

export async function editChild(tx: Transaction, id: string, identity: Identity): Promise<void> {
  const child = await requireChild(tx, id);
  requireOwnership(tx, child, child);
  await tx.edit('children', child, identity);
}

/** Hides the child and so all their records, which the purge erases with the profile. */
export async function deleteChild(tx: Transaction, id: string): Promise<void> {
  const child = await requireChild(tx, id);
  requireOwnership(tx, child, child);
  for (const profile of [child, ...child.duplicates]) {
    if (canChange(profile, profile, tx.settings)) await tx.remove('children', profile);
  }
}

/** The first profile points at the second, or the other way round where only that is permitted. */
export async function mergeChildren(tx: Transaction, firstId: string, secondId: string): Promise<void> {
  const first = await requireChild(tx, firstId);
  const second = await requireChild(tx, secondId);
  if (first.id === second.id) return;
  const [duplicate, into] = canMerge(first, second, tx.settings) ? [first, second] : [second, first];
  if (!canMerge(duplicate, into, tx.settings)) throw new WriteRefused('notYours');
  await tx.edit('children', duplicate, { mergedInto: into.id });
}

export async function undoMerge(tx: Transaction, duplicateId: string): Promise<void> {
  const child = await requireChild(tx, duplicateId);
  const duplicate = child.duplicates.find(({ id }) => id === duplicateId) ?? child;
  requireOwnership(tx, duplicate, duplicate);
  await tx.edit('children', duplicate, { mergedInto: null });
}
