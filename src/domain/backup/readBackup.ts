import * as v from 'valibot';

import { birthDateProblem } from '../children/age';
import { buildProfiles, findProfile } from '../children/profile';
import {
  CHILD_COLOUR_COUNT,
  RECORD_KINDS,
  type Instant,
  type ProfileEntry,
  type StoredRecord,
} from '../records';
import { DAY } from '../time';
import { backupFile, FORMAT_VERSION } from './format';
import type { AllData } from './writeBackup';

export const LARGEST_BACKUP_MB = 50;

export interface Backup extends AllData {
  exportedAt: Instant;
}

export type BackupProblem =
  | { cause: 'tooLarge' | 'empty' | 'cutOff' | 'notJson' | 'foreign' | 'newer' }
  | { cause: 'damaged'; field: string };

type FileContents = v.InferOutput<typeof backupFile>;

/** Of two rows with one id, the newer stands. */
function toRecords<Row extends Omit<StoredRecord, 'syncState'>>(rows: Row[]) {
  const byId = new Map<string, Row & StoredRecord>();
  for (const row of rows) {
    if (row.updatedAt >= (byId.get(row.id)?.updatedAt ?? 0))
      byId.set(row.id, { ...row, syncState: 'pending' });
  }
  return [...byId.values()];
}

function toBackup(file: FileContents): Backup {
  const children = toRecords(
    file.children.map(({ weightKg, ...child }, index) => ({
      ...child,
      colour: child.colour ?? index % CHILD_COLOUR_COUNT,
    })),
  );
  const profiles = buildProfiles(children, toRecords(file.profileEntries));
  const bareWeights = file.children
    .filter((child) => child.weightKg !== null && !findProfile(profiles, child.id)?.weightKg)
    .map(({ id, createdBy, updatedAt, weightKg }): Omit<ProfileEntry, 'syncState'> => ({
      // The child's own id, so that restoring again finds the same weighing.
      id,
      createdBy,
      updatedAt,
      deleted: false,
      childId: id,
      kind: 'weight',
      recordedAt: updatedAt,
      weightKg,
      medicine: null,
      reason: null,
      excessMgPerKg: null,
    }));
  return {
    exportedAt: file.exportedAt,
    children,
    profileEntries: toRecords([...file.profileEntries, ...bareWeights]),
    readings: toRecords(file.readings),
    doses: toRecords(file.doses),
    medicineSettings: file.medicineSettings.filter((setting) => setting !== null),
  };
}

function whyNotJson(text: string): BackupProblem {
  if (!text) return { cause: 'empty' };
  if (!text.startsWith('{')) return { cause: text.includes('"formatVersion"') ? 'notJson' : 'foreign' };
  const isClosed = text.endsWith('}') && text.split('{').length <= text.split('}').length;
  return { cause: isClosed ? 'notJson' : 'cutOff' };
}

const damagedAt = (path: unknown[]): BackupProblem => ({
  cause: 'damaged',
  field: path.map((step) => (typeof step === 'number' ? `#${step + 1}` : String(step))).join(' › '),
});

/** The path of a value that is well formed, but can't be true beside the others. */
function findContradiction(file: FileContents, backup: Backup): unknown[] | null {
  const childIds = new Set(file.children.map(({ id }) => id));
  for (const kind of RECORD_KINDS) {
    const seen = new Map<string, { updatedAt: Instant }>();
    for (const [index, row] of file[kind].entries()) {
      const sameId = seen.get(row.id);
      if (sameId?.updatedAt === row.updatedAt && JSON.stringify(sameId) !== JSON.stringify(row))
        return [kind, index, 'id'];
      if ('childId' in row && !childIds.has(row.childId)) return [kind, index, 'childId'];
      seen.set(row.id, row);
    }
  }
  const profiles = buildProfiles(backup.children, backup.profileEntries);
  for (const [index, { id, birthDate, weightKg, updatedAt }] of file.children.entries()) {
    if (birthDateProblem(birthDate, Math.max(file.exportedAt, updatedAt) + DAY))
      return ['children', index, 'birthDate'];
    const hasWeighings = file.profileEntries.some((entry) => entry.childId === id && entry.weightKg);
    const newest = findProfile(profiles, id)?.weightKg;
    if (hasWeighings && weightKg && newest && weightKg !== newest) return ['children', index, 'weightKg'];
  }
  return null;
}

/** Takes a file whole or not at all: a skipped dose would make every later answer wrong. */
export function readBackup(fileText: string): Backup | BackupProblem {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  let json: { formatVersion?: unknown; children?: unknown } | null;
  try {
    json = JSON.parse(text);
  } catch {
    return whyNotJson(text);
  }
  if (typeof json?.formatVersion === 'number' && json.formatVersion > FORMAT_VERSION)
    return { cause: 'newer' };
  if (!json?.formatVersion || !json.children) return { cause: 'foreign' };

  const parsed = v.safeParse(backupFile, json, { abortEarly: true });
  if (!parsed.success) return damagedAt(parsed.issues[0].path?.map(({ key }) => key) ?? []);

  const backup = toBackup(parsed.output);
  const contradiction = findContradiction(parsed.output, backup);
  return contradiction ? damagedAt(contradiction) : backup;
}
