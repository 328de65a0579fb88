/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;

export const MEDICINES = ['paracetamol', 'ibuprofen'] as const;
export type Medicine = (typeof MEDICINES)[number];

export const DOSE_FORMS = ['liquid', 'tablet', 'suppository'] as const;
export type DoseForm = (typeof DOSE_FORMS)[number];

export const METHODS = ['ear', 'forehead', 'armpit', 'oral', 'rectal'] as const;
export type Method = (typeof METHODS)[number];

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const PROFILE_ENTRY_KINDS = ['weight', 'avoid', 'avoidLifted', 'adviceTaken'] as const;
type ProfileEntryKind = (typeof PROFILE_ENTRY_KINDS)[number];

export const SYNC_STATES = ['pending', 'synced', 'conflict'] as const;
type SyncState = (typeof SYNC_STATES)[number];

export const MAX_LENGTH = { name: 40, note: 500, reason: 200 } as const;
export const CHILD_COLOUR_COUNT = 6;

export interface StoredRecord {
  id: string;
  /** This phone's device id, or a Firebase uid once the record is shared. */
  createdBy: string;
  updatedAt: Instant;
  deleted: boolean;
  /** Never leaves the phone. */
  syncState: SyncState;
}

export interface Child extends StoredRecord {
  /** The family that the child is, or last was, shared with. */
  familyId: string | null;
  name: string;
  birthDate: CalendarDate;
  /** From 0 to under CHILD_COLOUR_COUNT. */
  colour: number;
  /** Set on a duplicate profile: the profile that is the same child. */
  mergedInto: string | null;
  createdAt: Instant;
}

/** A fact about a child, in a record of its own so that any caregiver can add one. */
export interface ProfileEntry extends StoredRecord {
  childId: string;
  kind: ProfileEntryKind;
  recordedAt: Instant;
  /** For `weight` only, to the gram. */
  weightKg: number | null;
  /** For `avoid` and `avoidLifted` only. */
  medicine: Medicine | null;
  /** For `avoid` only. */
  reason: string | null;
  /** For `adviceTaken` only: how large an excess of paracetamol the advice was about. */
  excessMgPerKg: number | null;
}

interface LoggedRecord extends StoredRecord {
  childId: string;
  note: string | null;
  /** The caregiver's name. It stays true when `createdBy` changes in a new family. */
  loggedBy: string | null;
}

export interface Reading extends LoggedRecord {
  /** To one decimal. Severity comes from this. */
  valueC: number;
  /** Kept because 101.0 °F would come back from 38.3 °C as 100.9. */
  typedValue: number;
  typedUnit: TemperatureUnit;
  method: Method;
  takenAt: Instant;
}

export interface Dose extends LoggedRecord {
  medicine: Medicine;
  form: DoseForm;
  /** As the label prints it: mg in `labelMl` of a liquid, or in one tablet or suppository. */
  labelMg: number;
  /** These three are set for a liquid only. */
  labelMl: number | null;
  strengthMgPerMl: number | null;
  volumeMl: number | null;
  /** Set for tablets and suppositories only. */
  pieces: number | null;
  mg: number;
  givenAt: Instant;
  overrideReason: string | null;
}

/** The bottle or pack that this phone last used for a child. It is not synced. */
export interface MedicineSetting {
  childId: string;
  medicine: Medicine;
  form: DoseForm;
  labelMg: number;
  labelMl: number | null;
  lastVolumeMl: number | null;
  updatedAt: Instant;
}

export interface RecordTypes {
  children: Child;
  profileEntries: ProfileEntry;
  doses: Dose;
  readings: Reading;
}

export type RecordKind = keyof RecordTypes;
export type RecordSet = { [Kind in RecordKind]: RecordTypes[Kind][] };

/** The kinds of record that belong to a child. */
export const ENTRY_KINDS = ['profileEntries', 'doses', 'readings'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** In the order that another phone needs them. */
export const RECORD_KINDS = ['children', ...ENTRY_KINDS] as const;

/** A line of a child's history. */
export type LogEntry = Reading | Dose;

export const isDose = (entry: LogEntry): entry is Dose => 'givenAt' in entry;
export const timeOf = (entry: LogEntry): Instant => (isDose(entry) ? entry.givenAt : entry.takenAt);
