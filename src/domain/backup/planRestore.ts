import { haveSameName, looksLikeSameChild, resolveMerges } from '../children/merges';
import { buildProfiles, findProfile } from '../children/profile';
import { canChange, type Caregiver } from '../family/family';
import { characterCount } from '../input/text';
import { isDose, MAX_LENGTH, timeOf, type Child, type LogEntry, type StoredRecord } from '../records';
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

const onlyLiveIn = (here: Child[], there: Child[]) =>
  survivors(here).filter(({ id }) => !there.some((child) => child.id === id && !child.deleted));

export function restoreQuestions(inFile: Child[], onPhone: Child[]): RestoreQuestions {
  const addedByHand = onlyLiveIn(onPhone, inFile);
  const arriving = onlyLiveIn(inFile, onPhone);
  const pairs = arriving.flatMap((restored) =>
    addedByHand
      .filter((existing) => existing.birthDate === restored.birthDate || haveSameName(existing, restored))
      .map((existing) => ({ restored, existing, likely: looksLikeSameChild(restored, existing) })),
  );
  const matched = pairs
    .filter(({ likely }) => likely)
    .flatMap(({ restored, existing }) => [restored, existing]);
  return {
    bringBack: arriving.filter((child) => isAmong(onPhone, child)),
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
  broughtBack: string[],
): Map<Entry, Entry> {
  const twins = new Map<Entry, Entry>();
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
  const byHand = new Map(
    onPhone
      .filter(missingFrom(inFile))
      .filter(({ childId }) => !broughtBack.includes(childId))
      .map((entry) => [eventOf(entry), entry]),
  );
  const returning = onPhone.filter(({ childId, deleted }) => !deleted && broughtBack.includes(childId));
  for (const entry of [...inFile.filter(missingFrom(onPhone)), ...returning]) {
    const twin = byHand.get(eventOf(entry));
    if (!twin || twin.childId === entry.childId) continue;
    twins.set(entry, twin);
    // One entry by hand stands for one in the file. A second in the file was a second dose.
    byHand.delete(eventOf(entry));
  }
  return twins;
}

const rewritten = <Entry extends LogEntry>(entry: Entry, changes: Partial<LogEntry>): Entry => ({
  ...entry,
  ...changes,
  updatedAt: entry.updatedAt + 1,
  syncState: 'pending',
});

/** The entry by hand gives way, since a family or a later restore would bring the original again. */
function asOneEntry<Entry extends LogEntry>(original: Entry, byHand: Entry): Entry[] {
  const note = [...new Set([original.note, byHand.note])].filter(Boolean).join('\n') || null;
  const gainsNote = note !== original.note && characterCount(note ?? '') <= MAX_LENGTH.note;
  return [rewritten(byHand, { deleted: true }), ...(gainsNote ? [rewritten(original, { note })] : [])];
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
  broughtBack: string[],
): Omit<AllData, 'children'> {
  const { children } = onPhone;
  const mayReplace = (row: StoredRecord & { childId: string }) =>
    children.every((child) => child.id !== row.childId || canChange(row, child, me));

  /** Where an id comes twice, the later row stands. */
  const log = <Entry extends LogEntry>(theirs: Entry[], ours: Entry[]): Entry[] => [
    ...newerRows(theirs, ours, mayReplace),
    ...[...relogged(theirs, ours, children, broughtBack)].flatMap(([original, byHand]) => {
      if (mayReplace(byHand)) return asOneEntry(original, byHand);
      return mayReplace(original) ? [rewritten(original, { deleted: true })] : [];
    }),
  ];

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
