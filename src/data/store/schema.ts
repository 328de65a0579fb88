import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import {
  DOSE_FORMS,
  MEDICINES,
  METHODS,
  PROFILE_ENTRY_KINDS,
  SYNC_STATES,
  TEMPERATURE_UNITS,
  type RecordKind,
  type RecordTypes,
} from '../../domain/records';

export type Database = SqliteRemoteDatabase;

const stored = () => ({
  id: text('id').primaryKey(),
  createdBy: text('created_by').notNull(),
  updatedAt: integer('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  syncState: text('sync_state', { enum: SYNC_STATES }).notNull(),
});

const logged = () => ({
  ...stored(),
  childId: text('child_id').notNull(),
  note: text('note'),
  loggedBy: text('logged_by'),
});

const labelled = () => ({
  medicine: text('medicine', { enum: MEDICINES }).notNull(),
  form: text('form', { enum: DOSE_FORMS }).notNull(),
  labelMg: real('label_mg').notNull(),
  labelMl: real('label_ml'),
});

export const children = sqliteTable('children', {
  ...stored(),
  familyId: text('family_id'),
  name: text('name').notNull(),
  birthDate: text('birth_date').notNull(),
  colour: integer('colour').notNull(),
  mergedInto: text('merged_into'),
  createdAt: integer('created_at').notNull(),
});

export const profileEntries = sqliteTable('profile_entries', {
  ...stored(),
  childId: text('child_id').notNull(),
  kind: text('kind', { enum: PROFILE_ENTRY_KINDS }).notNull(),
  recordedAt: integer('recorded_at').notNull(),
  weightKg: real('weight_kg'),
  medicine: text('medicine', { enum: MEDICINES }),
  reason: text('reason'),
  excessMgPerKg: real('excess_mg_per_kg'),
});

export const readings = sqliteTable('readings', {
  ...logged(),
  valueC: real('value_c').notNull(),
  typedValue: real('typed_value').notNull(),
  typedUnit: text('typed_unit', { enum: TEMPERATURE_UNITS }).notNull(),
  method: text('method', { enum: METHODS }).notNull(),
  takenAt: integer('taken_at').notNull(),
});

export const doses = sqliteTable('doses', {
  ...logged(),
  ...labelled(),
  strengthMgPerMl: real('strength_mg_per_ml'),
  volumeMl: real('volume_ml'),
  pieces: real('pieces'),
  mg: real('mg').notNull(),
  givenAt: integer('given_at').notNull(),
  overrideReason: text('override_reason'),
});

export const medicineSettings = sqliteTable('medicine_settings', {
  childId: text('child_id').notNull(),
  ...labelled(),
  lastVolumeMl: real('last_volume_ml'),
  updatedAt: integer('updated_at').notNull(),
});

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

export const RECORD_TABLES = { children, profileEntries, doses, readings } satisfies {
  [Kind in RecordKind]: { $inferSelect: RecordTypes[Kind] };
};

/** When the thing that a record describes took place. */
export const TIME_COLUMNS = {
  children: children.createdAt,
  profileEntries: profileEntries.recordedAt,
  doses: doses.givenAt,
  readings: readings.takenAt,
};

export const childColumn = (kind: RecordKind) =>
  kind === 'children' ? children.id : RECORD_TABLES[kind].childId;
