import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Instant } from '../domain/records';
import { minutesSince } from '../domain/time';
import type { Words } from './words';

const MINUTES_PER_DAY = 24 * 60;
const NEARBY_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};
const YEAR_SHOWN_AFTER_DAYS = 180;

/** "2 h", "2 h 15 min" or "40 min". */
export function duration({ t }: Words, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
}

export function ago(words: Words, at: Instant, now: Instant): string {
  const { t } = words;
  const minutes = minutesSince(at, now);
  if (minutes === 0) return t('time.justNow');
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return t('time.ago', { span: days >= 2 ? t('time.days', { count: days }) : duration(words, minutes) });
}

/** "today", "yesterday" or a date. */
export function dayName({ t, format }: Words, at: Instant, now: Instant): string {
  const days = differenceInCalendarDays(at, now);
  const nearby = NEARBY_DAYS[days];
  if (nearby) return t(`time.${nearby}`);
  return Math.abs(days) > YEAR_SHOWN_AFTER_DAYS ? format.date(at) : format.day(at);
}

export const dayAndTime = (words: Words, at: Instant, now: Instant): string =>
  words.t('time.dayAt', { day: dayName(words, at, now), time: words.format.time(at) });

const isToday = (at: Instant, now: Instant) => differenceInCalendarDays(at, now) === 0;

/** "17:30" or "tomorrow at 06:00". */
export const clockTime = (words: Words, at: Instant, now: Instant): string =>
  isToday(at, now) ? words.format.time(at) : dayAndTime(words, at, now);

/** "at 17:30" or "tomorrow at 06:00". */
export const when = (words: Words, at: Instant, now: Instant): string =>
  isToday(at, now) ? words.t('time.at', { time: words.format.time(at) }) : dayAndTime(words, at, now);
