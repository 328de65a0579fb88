import type { Instant, RecordKind, RecordTypes, StoredRecord } from '../../domain/records';
import type { Device } from '../device/device';
import { putRows } from './rows';
import { RECORD_TABLES, type Database } from './schema';
import { writeSettings, type Settings } from './settings';

/** One atomic change. The store tells the app what it did only after it commits. */
export class Transaction {
  readonly now: Instant;
  recordsChanged = false;
  /** Set by a change that erases records or writes very many, so that neither stays in SQLite's log. */
  emptiesLog = false;

  constructor(
    readonly db: Database,
    readonly device: Device,
    public settings: Settings,
  ) {
    this.now = device.now();
  }

  /** The bookkeeping for a write made on this phone: to a new record, or over `previous`. */
  stamp(previous?: StoredRecord | null): StoredRecord {
    return {
      id: previous?.id ?? this.device.newId(),
      createdBy: previous?.createdBy ?? this.settings.uid ?? this.settings.deviceId,
      // Rises even when the clock has gone back, or the edit would lose to its own earlier version.
      updatedAt: Math.max(this.now, (previous?.updatedAt ?? 0) + 1),
      deleted: false,
      syncState: 'pending',
    };
  }

  async put<Kind extends RecordKind>(kind: Kind, records: readonly RecordTypes[Kind][]): Promise<void> {
    this.recordsChanged ||= records.length > 0;
    await putRows(this.db, RECORD_TABLES[kind], records);
  }

  edit<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind], changes: Partial<RecordTypes[Kind]>) {
    return this.put(kind, [{ ...record, ...changes, ...this.stamp(record) }]);
  }

  remove<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]) {
    return this.put(kind, [{ ...record, ...this.stamp(record), deleted: true }]);
  }

  async changeSettings(changes: Partial<Settings>): Promise<void> {
    await writeSettings(this.db, changes);
    this.settings = { ...this.settings, ...changes };
  }
}
