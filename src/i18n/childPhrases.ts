import { ageInMonths, noonOn, spanSince, toCalendarDate } from '../domain/children/age';
import type { ChildProfile } from '../domain/children/profile';
import { fromKg, type WeightUnit } from '../domain/children/weight';
import type { CalendarDate, Instant } from '../domain/records';
import { dayName } from './timePhrases';
import { dotted, type Words } from './words';

export function ageText({ t }: Words, birthDate: CalendarDate, now: Instant): string {
  const { unit, count } = spanSince(birthDate, now);
  return t(`time.${unit}`, { count });
}

/** "4 years 3 months · born 2 October 2022" */
export function ageAndBirth(words: Words, birthDate: CalendarDate, now: Instant): string {
  const { t, format } = words;
  const oddMonths = spanSince(birthDate, now).unit === 'years' ? ageInMonths(birthDate, now) % 12 : 0;
  const age = [
    ageText(words, birthDate, now),
    ...(oddMonths ? [t('time.months', { count: oddMonths })] : []),
  ];
  return dotted(age.join(' '), t('profile.born', { date: format.date(noonOn(birthDate)) }));
}

/** Babies are weighed to 10 g. A figure converted from pounds is not that exact. */
export function weightNumber({ format }: Words, kg: number, unit: WeightUnit): string {
  const isExact = unit === 'kg' && Math.round(kg * 1000) % 10 === 0;
  return format.number(fromKg(kg, unit), isExact ? 2 : 1);
}

export const weightText = (words: Words, kg: number, unit: WeightUnit = 'kg'): string =>
  words.t(`units.${unit}`, { value: weightNumber(words, kg, unit) });

/** "4 years · 16 kg" */
export const ageAndWeight = (
  words: Words,
  { birthDate, weightKg }: ChildProfile,
  unit: WeightUnit,
  now: Instant,
): string => dotted(ageText(words, birthDate, now), weightKg !== null && weightText(words, weightKg, unit));

export function weighedAgo(words: Words, at: Instant, now: Instant): string {
  const date = toCalendarDate(at);
  const { unit, count } = spanSince(date, now);
  if (unit === 'days' && count < 2) return dayName(words, Math.min(at, now), now);
  return words.t('time.ago', { span: ageText(words, date, now) });
}
