import { ADVICE_LIMITS } from '../limits';
import type { Instant, Reading } from '../records';
import { HOUR } from '../time';

/** Each runs up to the start of the next. There is no adjustment by method. */
export const SEVERITY_BANDS = [
  { severity: 'low', fromC: -Infinity },
  { severity: 'normal', fromC: ADVICE_LIMITS.lowTemperature.underC },
  { severity: 'raised', fromC: 37.5 },
  { severity: 'fever', fromC: 38 },
  { severity: 'high', fromC: 39 },
  { severity: 'veryHigh', fromC: 40 },
] as const;

export type Severity = (typeof SEVERITY_BANDS)[number]['severity'];

export const severityOf = (valueC: number): Severity =>
  SEVERITY_BANDS.filter(({ fromC }) => valueC >= fromC).at(-1)?.severity ?? 'low';

export const isFever = ({ valueC }: Pick<Reading, 'valueC'>): boolean =>
  ['fever', 'high', 'veryHigh'].includes(severityOf(valueC));

/** After this long a reading says nothing of the present, on the dashboard or along a chart line. */
export const READING_LIFETIME = 12 * HOUR;

export const isStale = (reading: Pick<Reading, 'takenAt'>, now: Instant): boolean =>
  now - reading.takenAt > READING_LIFETIME;
