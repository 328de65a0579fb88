import { parseDecimal, roundTo } from '../input/decimal';
import type { Parsed } from '../input/parsed';
import { WEIGHT_BANDS } from '../limits';
import type { CalendarDate, Instant } from '../records';
import { ageInDays, ageInMonths, completedMonths } from './age';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const WEIGHT_RANGE_KG = { min: 1, max: 150 } as const;

const KG_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const TYPED_UNIT: Record<WeightUnit, RegExp> = { kg: /^(kgs?|kilos?)$/i, lb: /^(lbs?|pounds?)$/i };
const DAYS_PER_MONTH = 365.25 / 12;

const toKg = (value: number, unit: WeightUnit): number => roundTo(value * KG_PER[unit], 3);
export const fromKg = (kg: number, unit: WeightUnit): number => kg / KG_PER[unit];
export const otherWeightUnit = (unit: WeightUnit): WeightUnit => (unit === 'kg' ? 'lb' : 'kg');

export function parseWeight(
  text: string,
  unit: WeightUnit,
): Parsed<number, 'notANumber' | 'looksLikeGrams' | 'outOfRange'> {
  const typed = parseDecimal(text, TYPED_UNIT[unit]);
  if (typed === null) return { problem: 'notANumber' };
  const kg = toKg(typed, unit);
  if (kg >= WEIGHT_RANGE_KG.min && kg <= WEIGHT_RANGE_KG.max) return { value: kg };
  return { problem: typed >= 1000 ? 'looksLikeGrams' : 'outOfRange' };
}

export function weightBand(birthDate: CalendarDate, at: Instant): { lowKg: number; highKg: number } {
  const months = ageInDays(birthDate, at) / DAYS_PER_MONTH;
  const { rows } = WEIGHT_BANDS;
  const before = rows.filter((row) => row.months <= months).at(-1) ?? rows[0];
  const after = rows.find((row) => row.months > months);
  if (!after) return before;
  const share = (months - before.months) / (after.months - before.months);
  const between = (from: number, to: number) => roundTo(from + (to - from) * share, 1);
  return { lowKg: between(before.lowKg, after.lowKg), highKg: between(before.highKg, after.highKg) };
}

export function weightForAge(kg: number, birthDate: CalendarDate, at: Instant): 'low' | 'usual' | 'high' {
  const band = weightBand(birthDate, at);
  if (kg < band.lowKg) return 'low';
  return kg > band.highKg ? 'high' : 'usual';
}

export interface WeightDoubt {
  fit: 'low' | 'high';
  /** What the same number comes to in the other unit, where that suits the age. */
  likelyKg: number | null;
}

/** Pounds typed as kilograms more than double every dose and trip no cap, so the age has to catch it. */
export function weightDoubt(
  kg: number,
  typedIn: WeightUnit,
  birthDate: CalendarDate,
  at: Instant,
): WeightDoubt | null {
  const fit = weightForAge(kg, birthDate, at);
  if (fit === 'usual') return null;
  const swapped = toKg(roundTo(fromKg(kg, typedIn), 2), otherWeightUnit(typedIn));
  return { fit, likelyKg: weightForAge(swapped, birthDate, at) === 'usual' ? swapped : null };
}

export function isWeighingDue(weighedAt: Instant, birthDate: CalendarDate, now: Instant): boolean {
  const age = ageInMonths(birthDate, now);
  const goodForMonths = age < 6 ? 1 : age < 24 ? 3 : 6;
  return completedMonths(weighedAt, now) >= goodForMonths;
}
