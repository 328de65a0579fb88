import { buildProfiles, findProfile } from '../children/profile';
import { mgPerMl } from '../dosing/strength';
import type { Instant, MedicineSetting, RecordSet, StoredRecord } from '../records';
import { FORMAT_VERSION } from './format';

export interface AllData extends RecordSet {
  medicineSettings: MedicineSetting[];
}

const iso = (at: Instant) => new Date(at).toISOString();

const portable = <Row extends StoredRecord>({ syncState, ...row }: Row) => ({
  ...row,
  updatedAt: iso(row.updatedAt),
});

export function writeBackup(data: AllData, now: Instant): string {
  const profiles = buildProfiles(data.children, data.profileEntries);
  const childIds = new Set(data.children.map(({ id }) => id));
  const owned = <Row extends { childId: string }>(rows: Row[]) =>
    rows.filter((row) => childIds.has(row.childId));
  const file = {
    formatVersion: FORMAT_VERSION,
    exportedAt: iso(now),
    children: data.children.map((child) => ({
      ...portable(child),
      createdAt: iso(child.createdAt),
      weightKg: findProfile(profiles, child.id)?.weightKg ?? null,
    })),
    profileEntries: owned(data.profileEntries).map((entry) => ({
      ...portable(entry),
      recordedAt: iso(entry.recordedAt),
    })),
    readings: owned(data.readings).map((reading) => ({
      ...portable(reading),
      takenAt: iso(reading.takenAt),
    })),
    doses: owned(data.doses).map((dose) => ({ ...portable(dose), givenAt: iso(dose.givenAt) })),
    medicineSettings: owned(data.medicineSettings).map((setting) => ({
      ...setting,
      lastStrengthMgPerMl: mgPerMl(setting),
      updatedAt: iso(setting.updatedAt),
    })),
  };
  return JSON.stringify(file, null, 1);
}
