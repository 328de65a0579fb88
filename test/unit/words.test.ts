import { medicineName } from '../../src/i18n/dosePhrases';
import { duration, when } from '../../src/i18n/timePhrases';
import { createWords } from '../../src/i18n/words';
import { at, LOCALES } from '../support/builders';
import { inTimeZone } from '../support/timeZone';

const british = createWords(LOCALES.GB);

test('waits read in hours and minutes', () => {
  expect([120, 135, 40].map((minutes) => duration(british, minutes))).toEqual([
    '2 h',
    '2 h 15 min',
    '40 min',
  ]);
});

test('a time on another day names the day', () => {
  const texts = [at('17:30'), at('06:00', 1), at('23:50', -1), at('08:00', -3)].map((time) =>
    when(british, time, at('10:00')),
  );
  expect(texts).toEqual(['at 17:30', 'tomorrow at 06:00', 'yesterday at 23:50', 'Fri 8 Jan at 08:00']);
});

test('numbers follow the locale and are never grouped', () => {
  expect(createWords(LOCALES.DE).format.number(1200.5)).toBe('1200,5');
});

test('the phone’s own clock setting beats the language’s habit', () => {
  expect(createWords({ ...LOCALES.US, uses24HourClock: true }).format.time(at('00:30'))).toBe('00:30');
  expect(createWords(LOCALES.US).format.time(at('00:30'))).toMatch(/^12:30\sAM$/);
});

test('times follow the phone into another time zone', () => {
  expect(british.format.time(at('10:00'))).toBe('10:00');
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 60_000);
  expect(inTimeZone('Europe/Berlin', () => british.format.time(at('10:00')))).toBe('11:00');
});

test('North America sees both names, acetaminophen first', () => {
  expect(medicineName(createWords(LOCALES.US), 'paracetamol')).toBe('Acetaminophen (paracetamol)');
  expect(medicineName(british, 'paracetamol')).toBe('Paracetamol');
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { t } = createWords(LOCALES.GB);
    expect([0, 1, 2].map((count) => t('counts.doses', { count }))).toEqual(['0 doses', '1 dose', '2 doses']);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
