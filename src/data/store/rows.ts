import { asc, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordKind, RecordSet, RecordTypes } from '../../domain/records';
import { RECORD_TABLES, TIME_COLUMNS, type Database } from './schema';

interface Selection {
  where?: SQL;
  orderBy?: SQL[];
  limit?: number;
}

export async function selectRecords<Kind extends RecordKind>(
  db: Database,
  kind: Kind,
  { where, orderBy = [], limit = -1 }: Selection = {},
): Promise<RecordTypes[Kind][]> {
  const table: SQLiteTable = RECORD_TABLES[kind];
  const rows: unknown[] = await db
    .select()
    .from(table)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  // RECORD_TABLES checks each table's rows against its kind, which drizzle can't follow through a generic.
  return rows as RecordTypes[Kind][];
}

export const selectByIds = <Kind extends RecordKind>(db: Database, kind: Kind, ids: string[]) =>
  selectRecords(db, kind, {
    where: inArray(RECORD_TABLES[kind].id, sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`),
  });

export async function selectById<Kind extends RecordKind>(db: Database, kind: Kind, id: string) {
  return (await selectByIds(db, kind, [id]))[0] ?? null;
}

const selectInOrder = <Kind extends RecordKind>(db: Database, kind: Kind) =>
  selectRecords(db, kind, { orderBy: [asc(TIME_COLUMNS[kind]), asc(RECORD_TABLES[kind].id)] });

export const selectEverything = async (db: Database): Promise<RecordSet> => ({
  children: await selectInOrder(db, 'children'),
  profileEntries: await selectInOrder(db, 'profileEntries'),
  doses: await selectInOrder(db, 'doses'),
  readings: await selectInOrder(db, 'readings'),
});

const ROWS_PER_STATEMENT = 2000;

/** Inserts or replaces. The rows travel as one JSON parameter, far quicker than a parameter per value. */
export async function putRows(db: Database, table: SQLiteTable, rows: readonly object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => column.name).join(', '));
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const json = JSON.stringify(chunk.map((row) => columns.map(([key]): unknown => Reflect.get(row, key))));
    await db.run(sql`INSERT OR REPLACE INTO ${table} (${names}) SELECT ${values} FROM json_each(${json})`);
  }
}
