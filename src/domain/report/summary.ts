import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { ChildOverview } from '../children/overview';
import { enforcedCaps } from '../dosing/caps';
import { toMg, totalMicrograms } from '../dosing/quantities';
import { dosesOf, windowEndingAt } from '../dosing/situation';
import { oldestFirst } from '../order';
import {
  MEDICINES,
  timeOf,
  type Dose,
  type Instant,
  type LogEntry,
  type Medicine,
  type Reading,
} from '../records';
import { latestRun } from '../temperature/advice';
import { isFever } from '../temperature/severity';
import { DAY } from '../time';

const REPORT_DAYS = 7;

export interface IllnessSummary {
  /** A midnight, so that the first day's totals are whole. */
  from: Instant;
  /** It may be before `from`, and is then only the earliest that is known here. */
  feverBegan: Instant | null;
  peak: Reading | null;
  /** Calendar days can hide an excess that straddles midnight. */
  overDailyLimit: { medicine: Medicine; mg: number; until: Instant }[];
  /** From the first day with an entry until today. */
  days: { day: Instant; peak: Reading | null; doses: Dose[] }[];
  /** Oldest first. */
  entries: LogEntry[];
}

export const peakOf = (readings: Reading[]): Reading | null =>
  oldestFirst(readings, timeOf).reduce<Reading | null>(
    (peak, reading) =>
      peak && (peak.valueC - reading.valueC || peak.typedValue - reading.typedValue) > 0 ? peak : reading,
    null,
  );

export function summariseIllness(overview: ChildOverview, now: Instant): IllnessSummary {
  const from = startOfDay(now - REPORT_DAYS * DAY).getTime();
  const readings = overview.readings.filter(({ takenAt }) => takenAt >= from);
  const doses = overview.doses.filter(({ givenAt }) => givenAt >= from);
  const entries = oldestFirst([...readings, ...doses], timeOf);
  const fever = latestRun(overview.readings.filter(isFever).map(timeOf));
  const [first] = entries;
  const days = first ? eachDayOfInterval({ start: Math.min(timeOf(first), now), end: now }) : [];
  return {
    from,
    feverBegan: fever && fever.to >= from ? fever.from : null,
    peak: peakOf(readings),
    overDailyLimit: MEDICINES.flatMap((medicine) => {
      const given = dosesOf(medicine, overview.doses);
      return dosesOf(medicine, doses)
        .map(({ givenAt }) => ({
          medicine,
          until: givenAt,
          mg: toMg(totalMicrograms(windowEndingAt(givenAt, given))),
        }))
        .filter(({ mg }) => mg > enforcedCaps(overview.child, medicine, now).dayMg)
        .sort((a, b) => b.mg - a.mg)
        .slice(0, 1);
    }),
    days: days.map((day) => {
      const isThatDay = (entry: LogEntry) => isSameDay(Math.min(timeOf(entry), now), day);
      return { day: day.getTime(), peak: peakOf(readings.filter(isThatDay)), doses: doses.filter(isThatDay) };
    }),
    entries,
  };
}
