import { expoDevice } from '../../src/data/device/expoDevice';

/** A browser gives SQLite no shared memory, so it can keep a write-ahead log only with the file to itself. */
export async function openBrowserDatabase() {
  const database = await expoDevice.openDatabase();
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}
