import { parseDecimal } from '../input/decimal';
import type { Parsed } from '../input/parsed';
import { TEMPERATURE_UNITS } from '../records';
import { lacksDecimalPoint, temperatureOf, type Temperature } from '../temperature/scale';

const DIGITS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const SPOKEN = /^(?:it['’]?s\s+)?([\d.,]+?)\s*(?:°|degrees?)?\s*(c|celsius|centigrade|f|fahrenheit)?[.!]?$/i;

/** Reads a dictated temperature. The ranges don't overlap, so the number itself gives the unit. */
export function parseSpokenTemperature(speech: string): Parsed<Temperature, 'notANumber' | 'outOfRange'> {
  const joined = speech
    .trim()
    .toLowerCase()
    .replace(' and a half', '.5')
    .replace(/[a-z]+/g, (word) => (DIGITS.includes(word) ? String(DIGITS.indexOf(word)) : word))
    .replace(/(\d)\s*(?:point|dot|comma|[.,])\s*(\d)/i, '$1.$2');
  const [, digits = '', namedUnit] = SPOKEN.exec(joined) ?? [];
  const degrees = parseDecimal(digits);
  if (degrees === null || lacksDecimalPoint(degrees)) return { problem: 'notANumber' };
  const value = TEMPERATURE_UNITS.filter((unit) => !namedUnit || namedUnit.toUpperCase().startsWith(unit))
    .map((unit) => temperatureOf(degrees, unit))
    .find((temperature) => temperature !== null);
  return value ? { value } : { problem: 'outOfRange' };
}
