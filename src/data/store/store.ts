import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSignal, type Unsubscribe } from '../async';
import type { Device, SqlConnection } from '../device/device';
import { migrate } from './migrations';
import type { Database } from './schema';
import { loadSettings, type Settings } from './settings';
import { Transaction } from './Transaction';

export interface Store {
  device: Device;
  /** A mirror of the committed settings. */
  settings: Pick<StoreApi<Settings>, 'getState' | 'getInitialState' | 'subscribe'>;
  read<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  changeSettings(changes: Partial<Settings>): Promise<void>;
  onRecordsChanged(listener: () => void): Unsubscribe;
}

const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;       -- A dose that was confirmed survives a flat battery.
  PRAGMA wal_autocheckpoint = 100; -- Each launch reads the log, so it is kept short.
  PRAGMA secure_delete = ON;       -- Erased records don't linger in free pages.
`;

async function atomically<Result>(connection: SqlConnection, work: () => Promise<Result>): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and a second rollback must not hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

export async function openStore(device: Device): Promise<Store> {
  const connection = await device.openDatabase();
  const db = drizzle(async (query, params) => ({
    rows: (await connection.getAllAsync<object>(query, params)).map(Object.values),
  }));
  await connection.execAsync(PRAGMAS);
  const saved = await atomically(connection, async () => {
    await migrate(connection);
    return loadSettings(db, device);
  });
  const settings = createStore(() => saved);
  const recordsChanged = createSignal();

  // There is one connection, so a read outside this queue could see a write that then rolls back.
  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = Promise.allSettled([result]).then(() => {});
    return result;
  }

  const write: Store['write'] = (work) =>
    enqueue(async () => {
      const tx = new Transaction(db, device, settings.getState());
      const result = await atomically(connection, () => work(tx));
      settings.setState(tx.settings, true);
      if (tx.recordsChanged) recordsChanged.emit();
      // The change is safe either way, and the daily purge tries again.
      if (tx.emptiesLog) await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
      return result;
    });

  return {
    device,
    settings,
    read: (work) => enqueue(() => work(db)),
    write,
    changeSettings: (changes) => write((tx) => tx.changeSettings(changes)),
    onRecordsChanged: recordsChanged.subscribe,
  };
}
