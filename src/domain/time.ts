import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Instant } from './records';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
/** Always 24 elapsed hours, which a calendar day is not when the clocks change. */
export const DAY = 24 * HOUR;

// Arithmetic, because startOfMinute goes through local time and slips an hour when the clocks go back.
export const floorToMinute = (at: Instant): Instant => Math.floor(at / MINUTE) * MINUTE;
export const ceilToMinute = (at: Instant): Instant => Math.ceil(at / MINUTE) * MINUTE;

export const hoursAfter = (at: Instant, hours: number): Instant => addHours(at, hours).getTime();

export const minutesUntil = (at: Instant, now: Instant): number =>
  differenceInMinutes(at, now, { roundingMethod: 'ceil' });

export const minutesSince = (at: Instant, now: Instant): number =>
  Math.max(0, differenceInMinutes(floorToMinute(now), floorToMinute(at)));
