import { ADVICE_LIMITS } from '../domain/limits';
import type { Reading, TemperatureUnit } from '../domain/records';
import type { Advice } from '../domain/temperature/advice';
import { fromCelsius, valueIn, type Temperature } from '../domain/temperature/scale';
import { severityOf } from '../domain/temperature/severity';
import { dotted, type Words } from './words';

export const degreesText = ({ t, format }: Words, value: number, unit: TemperatureUnit): string =>
  `${format.degrees(value)} ${t(`units.${unit}`)}`;

export const temperatureText = (words: Words, temperature: Temperature, unit: TemperatureUnit): string =>
  degreesText(words, valueIn(temperature, unit), unit);

/** "39.2 °C · High" */
export const readingTitle = (words: Words, reading: Reading, unit: TemperatureUnit): string =>
  dotted(temperatureText(words, reading, unit), words.t(`severity.${severityOf(reading.valueC)}`));

/** A banner's words, with its figures taken from the limits table. */
export function adviceText(words: Words, kind: Advice['kind'], unit: TemperatureUnit) {
  const limit: { underMonths?: number; fromC?: number; underC?: number; days?: number } = ADVICE_LIMITS[kind];
  const degrees = degreesText(words, fromCelsius(limit.fromC ?? limit.underC ?? 0, unit), unit);
  return {
    title: words.t(`advice.${kind}.title`),
    body: words.t(`advice.${kind}.body`, { degrees, months: limit.underMonths ?? 0, days: limit.days ?? 0 }),
  };
}
