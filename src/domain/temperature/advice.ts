import { ageInMonths } from '../children/age';
import { ADVICE_LIMITS } from '../limits';
import { newest } from '../order';
import type { CalendarDate, Dose, Instant, Reading } from '../records';
import { DAY, HOUR } from '../time';
import { isFever, isStale } from './severity';

const { newbornFever, newbornLow, babyFever, veryHighFever, lowTemperature, longFever, longMedicine } =
  ADVICE_LIMITS;

const READING_RULES = {
  newbornFever: (valueC, months) => months < newbornFever.underMonths && valueC >= newbornFever.fromC,
  newbornLow: (valueC, months) => months < newbornLow.underMonths && valueC < newbornLow.underC,
  veryHighFever: (valueC) => valueC >= veryHighFever.fromC,
  babyFever: (valueC, months) => months < babyFever.underMonths && valueC >= babyFever.fromC,
} satisfies Record<string, (valueC: number, months: number) => boolean>;

type ReadingRule = keyof typeof READING_RULES;
const MOST_URGENT_FIRST: ReadingRule[] = ['newbornFever', 'newbornLow', 'veryHighFever', 'babyFever'];

export const ADVICE_KINDS = [...MOST_URGENT_FIRST, 'longFever', 'longMedicine', 'lowTemperature'] as const;

export type Advice =
  | { kind: ReadingRule | 'lowTemperature'; urgent: boolean; reading: Reading }
  | { kind: 'longFever' | 'longMedicine'; urgent: false };

const RUN_ENDS_AFTER = 48 * HOUR;

/** When the latest run of events began and ended. 48 hours without one ends a run. */
export function latestRun(times: Instant[]): { from: Instant; to: Instant } | null {
  const [to, ...earlier] = [...times].sort((a, b) => b - a);
  if (to === undefined) return null;
  let from = to;
  for (const time of earlier) {
    if (from - time >= RUN_ENDS_AFTER) break;
    from = time;
  }
  return { from, to };
}

function currentRunLength(times: Instant[], now: Instant): number {
  const run = latestRun(times);
  return run && now - run.to < RUN_ENDS_AFTER ? run.to - run.from : 0;
}

/** The banners that readings and doses raise, most urgent first. */
export function adviceFor(
  birthDate: CalendarDate,
  { readings, doses }: { readings: readonly Reading[]; doses: readonly Dose[] },
  now: Instant,
): Advice[] {
  const takenAt = (reading: Reading) => reading.takenAt;
  // A banner outlives a later normal reading: medicine lowers a temperature without treating its cause.
  const raised = readings
    .filter((reading) => now - reading.takenAt < DAY)
    .map((reading) => {
      const months = ageInMonths(birthDate, reading.takenAt);
      return {
        ...reading,
        rule: MOST_URGENT_FIRST.find((rule) => READING_RULES[rule](reading.valueC, months)),
      };
    });

  const advice = MOST_URGENT_FIRST.flatMap((kind): Advice[] => {
    const matching = raised.filter(({ rule }) => rule === kind);
    const reading = newest(matching, takenAt);
    return reading ? [{ kind, urgent: true, reading }] : [];
  });

  const feverTimes = readings.filter(isFever).map(takenAt);
  if (currentRunLength(feverTimes, now) >= longFever.days * DAY)
    advice.push({ kind: 'longFever', urgent: false });

  const doseTimes = doses.map((dose) => dose.givenAt);
  if (currentRunLength(doseTimes, now) > longMedicine.days * DAY) {
    advice.push({ kind: 'longMedicine', urgent: false });
  }

  const latest = newest(readings, takenAt);
  const isLow = latest && latest.valueC < lowTemperature.underC && !isStale(latest, now);
  if (isLow && !advice.some(({ kind }) => kind === 'newbornLow')) {
    advice.push({ kind: 'lowTemperature', urgent: false, reading: latest });
  }
  return advice;
}
