import type { SqlConnection } from '../device/device';

const STORED = `
  id TEXT PRIMARY KEY NOT NULL,
  created_by TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  sync_state TEXT NOT NULL`;

/** The step at index n takes the database from version n to n + 1. A released step never changes. */
const MIGRATIONS = [
  `CREATE TABLE children (${STORED},
     family_id TEXT, name TEXT NOT NULL, birth_date TEXT NOT NULL, colour INTEGER NOT NULL,
     merged_into TEXT, created_at INTEGER NOT NULL) WITHOUT ROWID;

   CREATE TABLE profile_entries (${STORED},
     child_id TEXT NOT NULL, kind TEXT NOT NULL, recorded_at INTEGER NOT NULL,
     weight_kg REAL, medicine TEXT, reason TEXT, excess_mg_per_kg REAL) WITHOUT ROWID;

   CREATE TABLE readings (${STORED},
     child_id TEXT NOT NULL, note TEXT, logged_by TEXT,
     value_c REAL NOT NULL, typed_value REAL NOT NULL, typed_unit TEXT NOT NULL,
     method TEXT NOT NULL, taken_at INTEGER NOT NULL) WITHOUT ROWID;
   CREATE INDEX readings_by_time ON readings (child_id, deleted, taken_at, id);
   CREATE INDEX readings_unsent ON readings (sync_state, child_id, taken_at) WHERE sync_state <> 'synced';

   CREATE TABLE doses (${STORED},
     child_id TEXT NOT NULL, note TEXT, logged_by TEXT,
     medicine TEXT NOT NULL, form TEXT NOT NULL, label_mg REAL NOT NULL, label_ml REAL,
     strength_mg_per_ml REAL, volume_ml REAL, pieces REAL, mg REAL NOT NULL,
     given_at INTEGER NOT NULL, override_reason TEXT) WITHOUT ROWID;
   CREATE INDEX doses_by_time ON doses (child_id, deleted, given_at, id);
   CREATE INDEX doses_by_medicine ON doses (child_id, deleted, medicine, given_at, id);
   CREATE INDEX doses_unsent ON doses (sync_state, child_id, given_at) WHERE sync_state <> 'synced';

   CREATE TABLE medicine_settings (
     child_id TEXT NOT NULL, medicine TEXT NOT NULL, form TEXT NOT NULL, label_mg REAL NOT NULL,
     label_ml REAL, last_volume_ml REAL, updated_at INTEGER NOT NULL,
     PRIMARY KEY (child_id, medicine)) WITHOUT ROWID;

   CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;`,
];

export class NewerDatabaseError extends Error {}

/** Runs inside a transaction, so an interrupted migration leaves the old version whole. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index >= version) await connection.execAsync(`${step} PRAGMA user_version = ${index + 1};`);
  }
}
