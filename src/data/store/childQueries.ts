import { and, desc, eq, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';

import { RULES_REACH_DAYS, type ChildOverview } from '../../domain/children/overview';
import { buildProfiles, type ChildProfile } from '../../domain/children/profile';
import { oldestFirst } from '../../domain/order';
import { MEDICINES, timeOf, type Dose, type Instant, type LogEntry } from '../../domain/records';
import { DAY } from '../../domain/time';
import { selectRecords } from './rows';
import { doses, medicineSettings, RECORD_TABLES, TIME_COLUMNS, type Database } from './schema';

export type LogKind = 'doses' | 'readings';

export const loadProfiles = async (db: Database): Promise<ChildProfile[]> =>
  buildProfiles(...(await Promise.all([selectRecords(db, 'children'), selectRecords(db, 'profileEntries')])));

/** Every read of a child's log goes through here, along an index and newest first. */
function selectLog<Kind extends LogKind>(
  db: Database,
  kind: Kind,
  ids: string[],
  only?: SQL,
  limit?: number,
) {
  const table = RECORD_TABLES[kind];
  return selectRecords(db, kind, {
    where: and(inArray(table.childId, ids), eq(table.deleted, false), only),
    orderBy: [desc(TIME_COLUMNS[kind]), desc(table.id)],
    limit,
  });
}

const withinReach = (kind: LogKind, of: Instant) => gte(TIME_COLUMNS[kind], of - RULES_REACH_DAYS * DAY);

export async function loadOverviews(db: Database, profiles: ChildProfile[], now: Instant) {
  const allIds = profiles.flatMap(({ ids }) => ids);
  const [recentDoses, recentReadings, bottles] = await Promise.all([
    selectLog(db, 'doses', allIds, withinReach('doses', now)),
    selectLog(db, 'readings', allIds, withinReach('readings', now)),
    db.select().from(medicineSettings),
  ]);

  const overviews: ChildOverview[] = [];
  for (const child of profiles) {
    const isTheirs = ({ childId }: { childId: string }) => child.ids.includes(childId);
    const given = recentDoses.filter(isTheirs);
    for (const medicine of MEDICINES.filter((name) => !given.some((dose) => dose.medicine === name))) {
      given.push(...(await selectLog(db, 'doses', child.ids, eq(doses.medicine, medicine), 1)));
    }
    const taken = recentReadings.filter(isTheirs);
    const readings = taken.length > 0 ? taken : await selectLog(db, 'readings', child.ids, undefined, 1);
    overviews.push({ child, doses: given, readings, medicineSettings: bottles.filter(isTheirs) });
  }
  return overviews;
}

/** All that checking a dose at `givenAt` needs, including any that a wrong clock dated in the future. */
export function loadDosesAround(
  db: Database,
  ids: string[],
  givenAt: Instant,
  now: Instant,
): Promise<Dose[]> {
  const dayAfter = givenAt + DAY;
  const until = dayAfter < now ? lte(doses.givenAt, dayAfter) : undefined;
  return selectLog(db, 'doses', ids, and(withinReach('doses', givenAt), until));
}

export const HISTORY_PAGE_SIZE = 40;

export const asHistoryPage = (logs: LogEntry[][]): LogEntry[] =>
  oldestFirst(logs.flat(), timeOf).reverse().slice(0, HISTORY_PAGE_SIZE);

/** The entries that come after `last` in the list. Paging by key costs the same at any depth. */
export async function loadHistoryPage(db: Database, ids: string[], kinds: LogKind[], last: LogEntry | null) {
  const older = (kind: LogKind) =>
    last
      ? sql`(${TIME_COLUMNS[kind]}, ${RECORD_TABLES[kind].id}) < (${timeOf(last)}, ${last.id})`
      : undefined;
  return asHistoryPage(
    await Promise.all(kinds.map((kind) => selectLog(db, kind, ids, older(kind), HISTORY_PAGE_SIZE))),
  );
}
