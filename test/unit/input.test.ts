import { parseDecimal } from '../../src/domain/input/decimal';
import { correctedTime, entryTimeProblem, intendedTime } from '../../src/domain/input/entryTime';
import { at } from '../support/builders';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['0.5', 0.5],
  ['0,5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  ['1.875', 1.875],
  ['1,875', 1.875],
  [' 38,5\u00a0', 38.5],
  ['３８．５', 38.5],
  ['٣٨٫٥', 38.5],
  ['12,5 KG', 12.5],
])('"%s" is %d', (text, value) => {
  expect(parseDecimal(text, /^kg$/i)).toBe(value);
});

test.each(['', '.', '2,5.1', '1 2', '-5', '1e3', '0x10', '5..', '1/2', '1½', '24 lb', 'Infinity'])(
  '"%s" is no number of kg',
  (text) => {
    expect(parseDecimal(text, /^kg$/i)).toBeNull();
  },
);

describe('the time of an entry', () => {
  test('can be up to 7 days back, and never ahead', () => {
    const problems = [at('10:01'), at('10:00'), at('10:00', -7), at('09:59', -7)].map((time) =>
      entryTimeProblem(time, at('10:00')),
    );
    expect(problems).toEqual(['future', null, null, 'tooOld']);
  });

  test('can be corrected however old it is', () => {
    expect(entryTimeProblem(at('09:00', -40), at('10:00'), at('10:00', -40))).toBeNull();
  });

  test('is last night when 23:50 is picked at 00:10', () =>
    expect(intendedTime(at('23:50'), at('00:10'))).toBe(at('23:50', -1)));

  test('is today again when that is corrected to 00:05, but not when it is corrected to 22:00', () => {
    expect(correctedTime(at('00:05', -1), at('00:10'))).toBe(at('00:05'));
    expect(correctedTime(at('22:00', -1), at('00:10'))).toBe(at('22:00', -1));
  });

  test('is the later one of an hour that came twice', () => {
    const [first, second, now] = ['00:30', '01:30', '01:40'].map((time) => Date.parse(`2027-10-31T${time}Z`));
    expect([intendedTime(first, now), intendedTime(first, second - 1)]).toEqual([second, first]);
  });

  test('is not moved to yesterday by a slip between a.m. and p.m.', () => {
    expect(intendedTime(at('20:55'), at('09:00'))).toBe(at('20:55'));
  });
});
