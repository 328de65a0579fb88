import { addDays } from 'date-fns/addDays';
import { getHours } from 'date-fns/getHours';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';

import type { Instant } from '../records';
import { DAY, floorToMinute, HOUR, MINUTE } from '../time';

export const BACKDATING_DAYS = 7;

/** A relative choice is counted from the moment of saving, however long the form was open. */
export type EntryTime = { minutesAgo: number } | { at: Instant };

export type EntryTimeProblem = 'future' | 'tooOld';

export const RIGHT_NOW: EntryTime = { minutesAgo: 0 };

export const resolveEntryTime = (time: EntryTime, now: Instant): Instant =>
  'at' in time ? time.at : now - time.minutesAgo * MINUTE;

/** An entry being corrected passes its stored time, which may be of any age. */
export function entryTimeProblem(at: Instant, now: Instant, storedAt?: Instant): EntryTimeProblem | null {
  if (at === storedAt) return null;
  if (at > now) return 'future';
  const earliest = floorToMinute(Math.min(now, storedAt ?? now)) - BACKDATING_DAYS * DAY;
  return at < earliest ? 'tooOld' : null;
}

/**
 * Someone who picks 23:50 at 00:10 means last night. The reach is under 12 hours, so that a slip
 * between a.m. and p.m. is refused as a future time and not moved to yesterday.
 */
export function intendedTime(picked: Instant, now: Instant): Instant {
  // When the clocks go back an hour comes twice. The later one is safe, since it gives the longer wait.
  const hourLater = picked + HOUR;
  if (hourLater <= now && getHours(hourLater) === getHours(picked)) return hourLater;
  if (picked <= now || !isSameDay(picked, now)) return picked;
  const lastNight = subDays(picked, 1).getTime();
  return now - lastNight < 11 * HOUR ? lastNight : picked;
}

/** After `intendedTime` has put yesterday into the picker, a corrected time may belong to today again. */
export function correctedTime(picked: Instant, now: Instant): Instant {
  const dayLater = addDays(picked, 1).getTime();
  return intendedTime(isSameDay(dayLater, now) && dayLater <= now ? dayLater : picked, now);
}
