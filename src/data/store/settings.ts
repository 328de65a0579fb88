import type { WeightUnit } from '../../domain/children/weight';
import type { Caregiver, Family } from '../../domain/family/family';
import type { Instant, Method, RecordKind, TemperatureUnit } from '../../domain/records';
import type { Device } from '../device/device';
import { putRows } from './rows';
import { settings, type Database } from './schema';

export const THEME_CHOICES = ['system', 'dark', 'light'] as const;

export interface Settings extends Caregiver {
  disclaimerAcceptedAt: Instant | null;
  /** The first launch's choice between offline and sync has been made. */
  storageChosen: boolean;
  selectedChildId: string | null;
  unit: TemperatureUnit;
  weightUnit: WeightUnit;
  theme: (typeof THEME_CHOICES)[number];
  lastMethod: Method;
  remindersEnabled: boolean;
  voiceEnabled: boolean;
  /** Keys of the double-dose alerts that were settled on this phone. */
  settledAlerts: string[];
  purgedAt: Instant;

  syncEnabled: boolean;
  family: Family | null;
  /** Children that the caregiver chose not to share with this family. */
  keptLocalIds: string[];
  /** Profiles that this phone doesn't share though the family has them, from a backup or an earlier family. */
  alsoInFamily: string[];
  /** On the server's clock. This phone holds all that was synced before it. */
  pulledUntil: Record<RecordKind, Instant>;
  /** A child has arrived whose records may lie behind those cursors, as when one is brought back. */
  mustPullAll: boolean;
  lastSyncedAt: Instant | null;
}

export const NO_FAMILY = {
  family: null,
  keptLocalIds: [],
  alsoInFamily: [],
  pulledUntil: { children: 0, profileEntries: 0, doses: 0, readings: 0 },
  mustPullAll: false,
  lastSyncedAt: null,
} satisfies Partial<Settings>;

export const freshSettings = ({ newId, locale }: Device): Settings => ({
  deviceId: newId(),
  uid: null,
  disclaimerAcceptedAt: null,
  storageChosen: false,
  selectedChildId: null,
  unit: locale.temperatureUnit,
  weightUnit: 'kg',
  theme: 'system',
  lastMethod: 'ear',
  remindersEnabled: false,
  voiceEnabled: true,
  settledAlerts: [],
  purgedAt: 0,
  syncEnabled: false,
  caregiverName: null,
  ...NO_FAMILY,
});

export const writeSettings = (db: Database, changes: Partial<Settings>): Promise<void> =>
  putRows(
    db,
    settings,
    Object.entries(changes).map(([key, value]) => ({ key, value: JSON.stringify(value) })),
  );

export async function loadSettings(db: Database, device: Device): Promise<Settings> {
  const fresh = freshSettings(device);
  const rows = await db.select().from(settings);
  if (rows.length === 0) await writeSettings(db, fresh);
  return { ...fresh, ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])) };
}
