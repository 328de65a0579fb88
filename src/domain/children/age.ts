import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Instant } from '../records';

export const toCalendarDate = (at: Instant): CalendarDate => lightFormat(at, 'yyyy-MM-dd');

/** Noon on the phone's calendar, which no clock change can move to another day. */
export const noonOn = (date: CalendarDate): Instant => parseISO(`${date}T12:00`).getTime();

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(noonOn(text));

export const ageInDays = (birthDate: CalendarDate, at: Instant): number =>
  Math.max(0, differenceInCalendarDays(at, noonOn(birthDate)));

/** Where a month lacks the starting day, it completes on the 1st of the next: never early. */
export function completedMonths(from: Instant, to: Instant): number {
  const start = new Date(from);
  const end = new Date(to);
  const months = (end.getFullYear() - start.getFullYear()) * 12 + end.getMonth() - start.getMonth();
  return Math.max(0, end.getDate() < start.getDate() ? months - 1 : months);
}

export const ageInMonths = (birthDate: CalendarDate, at: Instant): number =>
  completedMonths(noonOn(birthDate), at);

export interface Span {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** The time since a date, in the unit that a parent would use for an age. */
export function spanSince(date: CalendarDate, now: Instant): Span {
  const days = ageInDays(date, now);
  const months = ageInMonths(date, now);
  if (days < 14) return { unit: 'days', count: days };
  if (months < 3) return { unit: 'weeks', count: Math.floor(days / 7) };
  if (months < 24) return { unit: 'months', count: months };
  return { unit: 'years', count: Math.floor(months / 12) };
}

const EARLIEST_BIRTH_DATE: CalendarDate = '1900-01-01';

export function birthDateProblem(text: string, now: Instant): 'missing' | 'invalid' | 'future' | null {
  if (!text) return 'missing';
  if (!isCalendarDate(text) || text < EARLIEST_BIRTH_DATE) return 'invalid';
  return text > toCalendarDate(now) ? 'future' : null;
}
