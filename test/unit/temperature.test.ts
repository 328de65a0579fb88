import { adviceFor } from '../../src/domain/temperature/advice';
import { parseTemperature, valueIn } from '../../src/domain/temperature/scale';
import { isStale, severityOf } from '../../src/domain/temperature/severity';
import { aDose, aReading, at } from '../support/builders';
import { testPhone } from '../support/testPhone';

test.each([
  ['low', '34.0', '35.9', '93.2', '96.7'],
  ['normal', '36.0', '37.4', '96.8', '99.4'],
  ['raised', '37.5', '37.9', '99.5', '100.3'],
  ['fever', '38.0', '38.9', '100.4', '102.1'],
  ['high', '39.0', '39.9', '102.2', '103.9'],
  ['veryHigh', '40.0', '43.0', '104.0', '109.4'],
])('%s runs from %s to %s °C, and from %s to %s °F', (severity, ...ends) => {
  const found = ends.map((text, index) =>
    severityOf(parseTemperature(text, index < 2 ? 'C' : 'F').value.valueC),
  );
  expect(found).toEqual([severity, severity, severity, severity]);
});

test.each([
  ['33.9', 'C', 'outOfRange'],
  ['43.1', 'C', 'outOfRange'],
  ['93.1', 'F', 'outOfRange'],
  ['109.5', 'F', 'outOfRange'],
  ['101.3', 'C', 'otherUnit'],
  ['38,5', 'F', 'otherUnit'],
  ['385', 'C', 'missingPoint'],
  ['38.5.', 'C', 'notANumber'],
  ['38,5 °C', 'C', undefined],
])('"%s" °%s has the problem %s', (text, unit, problem) => {
  expect(parseTemperature(text, unit).problem).toBe(problem);
});

test('all 163 accepted °F values come back from the database as typed', async () => {
  const phone = await testPhone();
  const ada = await phone.addChild();
  const typed = Array.from({ length: 400 }, (_, tenths) => (80 + tenths / 10).toFixed(1)).filter(
    (text) => parseTemperature(text, 'F').value,
  );
  for (const text of typed) await phone.reading(ada, Number(text), { unit: 'F' });
  const { readings } = await phone.records();
  expect(typed).toHaveLength(163);
  expect(readings.map((reading) => phone.words.format.degrees(valueIn(reading, 'F'))).sort()).toEqual(
    typed.sort(),
  );
});

test('a reading is current for 12 hours', () => {
  expect([at('22:00'), at('22:01')].map((now) => isStale(aReading(39, at('10:00')), now))).toEqual([
    false,
    true,
  ]);
});

describe('banners', () => {
  const kinds = (birthDate, readings, { doses = [], now = at('10:00') } = {}) =>
    adviceFor(birthDate, { readings, doses }, now).map(({ kind }) => kind);
  const [newborn, fourMonths, sixMonths] = ['2026-11-30', '2026-09-01', '2026-07-11'];

  test.each([
    [newborn, 37.9, []],
    [newborn, 38, ['newbornFever']],
    [newborn, 40.5, ['newbornFever']],
    [newborn, 35.9, ['newbornLow']],
    [fourMonths, 38.9, []],
    [fourMonths, 39, ['babyFever']],
    [sixMonths, 39.9, []],
    [sixMonths, 40, ['veryHighFever']],
    [sixMonths, 35.9, ['lowTemperature']],
  ])('born %s, %d °C raises %j', (birthDate, valueC, expected) => {
    expect(kinds(birthDate, [aReading(valueC, at('09:00'))])).toEqual(expected);
  });

  test('go by the age at the reading, and last 24 hours even after a normal one', () => {
    const readings = [aReading(38.2, at('20:00', -1)), aReading(36.8, at('08:00'))];
    expect(kinds('2026-10-11', readings, { now: at('19:59') })).toEqual(['newbornFever']);
    expect(kinds('2026-10-11', readings, { now: at('20:00') })).toEqual([]);
  });

  test('come for 5 days of fever, unless 48 hours passed without one', () => {
    const onDays = (...days) => days.map((day) => aReading(38.5, at('09:00', -day)));
    expect(kinds(sixMonths, onDays(0, 1, 2, 3, 4, 5))).toEqual(['longFever']);
    expect(kinds(sixMonths, onDays(0, 1, 2, 3, 4))).toEqual([]);
    expect(kinds(sixMonths, onDays(0, 1, 3, 4, 5))).toEqual([]);
    expect(kinds(sixMonths, onDays(2, 3, 4, 5, 6, 7))).toEqual([]);
  });

  test('come for more than 3 days of medicine, after the urgent ones', () => {
    const doses = [0, 1, 2, 3].map((day) => aDose({ givenAt: at('05:00', -day) }));
    expect(kinds(sixMonths, [], { doses })).toEqual([]);
    expect(kinds(sixMonths, [aReading(40, at('09:00'))], { doses: [...doses, aDose()] })).toEqual([
      'veryHighFever',
      'longMedicine',
    ]);
  });
});
