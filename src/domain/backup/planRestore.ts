import { haveSameName, looksLikeSameChild, resolveMerges } from '../children/merges';
import { buildProfiles, findProfile } from '../children/profile';
import { canChange, type Caregiver } from '../family/family';
import { isDose, timeOf, type Child, type LogEntry, type StoredRecord } from '../records';
import { floorToMinute } from '../time';
import type { AllData } from './writeBackup';

interface ChildMatch {
  restored: Child;
  existing: Child;
  /** Both the name and the birth date match. With one in common they may be twins or cousins. */
  likely: boolean;
}

/** What only the caregiver can decide. The same shape, cut down to the accepted items, is the answer. */
export interface RestoreQuestions {
  bringBack: Child[];
  sameChild: ChildMatch[];
}

const survivors = (children: Child[]) => resolveMerges(children).map(({ child }) => child);
const isAmong = (children: Child[], { id }: Child) => children.some((child) => child.id === id);

export function restoreQuestions(inFile: Child[], onPhone: Child[]): RestoreQuestions {
  const addedByHand = survivors(onPhone).filter((child) => !isAmong(inFile, child));
  const arriving = survivors(inFile).filter((child) => !isAmong(onPhone, child));
  const pairs = arriving.flatMap((restored) =>
    addedByHand
      .filter((existing) => existing.birthDate === restored.birthDate || haveSameName(existing, restored))
      .map((existing) => ({ restored, existing, likely: looksLikeSameChild(restored, existing) })),
  );
  const matched = pairs
    .filter(({ likely }) => likely)
    .flatMap(({ restored, existing }) => [restored, existing]);
  return {
    bringBack: survivors(inFile).filter(({ id }) =>
      onPhone.some((child) => child.id === id && child.deleted),
    ),
    sameChild: pairs.filter(
      (pair) => pair.likely || !(matched.includes(pair.restored) || matched.includes(pair.existing)),
    ),
  };
}

/** Pairs each arriving entry with the same event logged again by hand, under another profile of the same child. */
function relogged<Entry extends LogEntry>(
  inFile: Entry[],
  onPhone: Entry[],
  children: Child[],
): Map<string, Entry> {
  const twins = new Map<string, Entry>();
  const merged = buildProfiles(children, []).filter(({ duplicates }) => duplicates.length > 0);
  if (merged.length === 0) return twins;
  const eventOf = (entry: LogEntry) =>
    [
      findProfile(merged, entry.childId)?.id ?? entry.childId,
      floorToMinute(timeOf(entry)),
      isDose(entry) ? [entry.medicine, entry.mg] : entry.valueC,
    ].join();
  const missingFrom = (others: Entry[]) => {
    const ids = new Set(others.map(({ id }) => id));
    return ({ id, deleted }: Entry) => !deleted && !ids.has(id);
  };
  const byHand = new Map(onPhone.filter(missingFrom(inFile)).map((entry) => [eventOf(entry), entry]));
  for (const entry of inFile.filter(missingFrom(onPhone))) {
    const twin = byHand.get(eventOf(entry));
    if (!twin || twin.childId === entry.childId) continue;
    twins.set(entry.id, twin);
    // One entry by hand stands for one in the file. A second in the file was a second dose.
    byHand.delete(eventOf(entry));
  }
  return twins;
}

function newerRows<Row extends StoredRecord>(
  inFile: Row[],
  onPhone: Row[],
  mayReplace: (row: Row) => boolean,
) {
  const existing = new Map(onPhone.map((row) => [row.id, row]));
  return inFile.flatMap((row) => {
    const ours = existing.get(row.id);
    if (!ours) return [row];
    if (row.updatedAt <= ours.updatedAt || !mayReplace(ours)) return [];
    // A file never changes who owns a record, or whom a child is shared with.
    return [{ ...row, createdBy: ours.createdBy, ...('familyId' in ours && { familyId: ours.familyId }) }];
  });
}

/** A file never deletes a child: that takes a confirmation. */
export const childrenToRestore = (inFile: Child[], onPhone: Child[], me: Caregiver): Child[] =>
  newerRows(inFile, onPhone, (child) => canChange(child, child, me)).filter(
    (child) => !child.deleted || !isAmong(onPhone, child),
  );

/** The file's entries that are new or newer. `onPhone` already holds the restored and merged children. */
export function entriesToRestore(
  inFile: AllData,
  onPhone: AllData,
  me: Caregiver,
): Omit<AllData, 'children'> {
  const { children } = onPhone;
  const mayReplace = (row: StoredRecord & { childId: string }) =>
    children.every((child) => child.id !== row.childId || canChange(row, child, me));
  const wasShared = ({ childId }: LogEntry) =>
    inFile.children.some(({ id, familyId }) => id === childId && familyId !== null);

  function log<Entry extends LogEntry>(theirs: Entry[], ours: Entry[]): Entry[] {
    const twins = relogged(theirs, ours, children);
    return newerRows(theirs, ours, mayReplace).flatMap((entry) => {
      const twin = twins.get(entry.id);
      if (!twin) return [entry];
      // A family would send the file's copy again, so there the one by hand gives way.
      const retired = { ...twin, deleted: true, updatedAt: twin.updatedAt + 1, syncState: 'pending' };
      return wasShared(entry) && mayReplace(twin) ? [entry, retired] : [];
    });
  }

  return {
    profileEntries: newerRows(inFile.profileEntries, onPhone.profileEntries, mayReplace),
    doses: log(inFile.doses, onPhone.doses),
    readings: log(inFile.readings, onPhone.readings),
    medicineSettings: inFile.medicineSettings.filter(
      ({ childId, medicine, updatedAt }) =>
        !onPhone.medicineSettings.some(
          (ours) => ours.childId === childId && ours.medicine === medicine && ours.updatedAt >= updatedAt,
        ),
    ),
  };
}
