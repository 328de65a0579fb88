import { parseDecimal, roundTo } from '../input/decimal';
import type { Parsed } from '../input/parsed';
import { TEMPERATURE_UNITS, type Reading, type TemperatureUnit } from '../records';

export type Temperature = Pick<Reading, 'valueC' | 'typedValue' | 'typedUnit'>;

export const READING_RANGE_C = { min: 34, max: 43 } as const;

const TYPED_UNIT: Record<TemperatureUnit, RegExp> = { C: /^°?\s*c?$/i, F: /^°?\s*f?$/i };

export const otherUnit = (unit: TemperatureUnit): TemperatureUnit => (unit === 'C' ? 'F' : 'C');

export const fromCelsius = (valueC: number, unit: TemperatureUnit): number =>
  roundTo(unit === 'C' ? valueC : valueC * 1.8 + 32, 1);

/** What was typed comes back unchanged in its own unit. */
export const valueIn = (temperature: Temperature, unit: TemperatureUnit): number =>
  temperature.typedUnit === unit ? temperature.typedValue : fromCelsius(temperature.valueC, unit);

export const readingRange = (unit: TemperatureUnit) => ({
  min: fromCelsius(READING_RANGE_C.min, unit),
  max: fromCelsius(READING_RANGE_C.max, unit),
});

/** Null outside the accepted range. The two units' ranges don't overlap. */
export function temperatureOf(value: number, typedUnit: TemperatureUnit): Temperature | null {
  const { min, max } = readingRange(typedUnit);
  if (!(value >= min && value <= max)) return null;
  const typedValue = roundTo(value, 1);
  const valueC = typedUnit === 'C' ? typedValue : roundTo((typedValue - 32) / 1.8, 1);
  return { valueC, typedValue, typedUnit };
}

/** As 385 for 38.5. */
export const lacksDecimalPoint = (value: number): boolean =>
  TEMPERATURE_UNITS.some((unit) => temperatureOf(value / 10, unit));

export const parseDegrees = (text: string, unit: TemperatureUnit): number | null =>
  parseDecimal(text, TYPED_UNIT[unit]);

export function parseTemperature(
  text: string,
  unit: TemperatureUnit,
): Parsed<Temperature, 'missing' | 'notANumber' | 'otherUnit' | 'missingPoint' | 'outOfRange'> {
  if (!text.trim()) return { problem: 'missing' };
  const typed = parseDegrees(text, unit);
  if (typed === null) return { problem: 'notANumber' };
  const value = temperatureOf(typed, unit);
  if (value) return { value };
  if (lacksDecimalPoint(typed)) return { problem: 'missingPoint' };
  return { problem: temperatureOf(typed, otherUnit(unit)) ? 'otherUnit' : 'outOfRange' };
}
