import { ageInMonths, birthDateProblem } from '../../src/domain/children/age';
import { nextColour } from '../../src/domain/children/colour';
import { buildProfiles } from '../../src/domain/children/profile';
import { isWeighingDue, parseWeight, weightBand, weightDoubt } from '../../src/domain/children/weight';
import { ageText } from '../../src/i18n/childPhrases';
import { createWords } from '../../src/i18n/words';
import { aChild, aProfileEntry, at, LOCALES } from '../support/builders';
import { inTimeZone } from '../support/timeZone';

const now = at('10:00');

describe('age', () => {
  test('is in completed months on the phone’s calendar', () => {
    expect(ageInMonths('2026-11-30', Date.parse('2027-02-28T12:00Z'))).toBe(2);
    expect(ageInMonths('2026-11-30', Date.parse('2027-03-01T00:00Z'))).toBe(3);
    expect(inTimeZone('Pacific/Auckland', () => ageInMonths('2026-10-11', at('03:00')))).toBe(3);
    expect(inTimeZone('America/Los_Angeles', () => ageInMonths('2026-10-11', at('03:00')))).toBe(2);
  });

  test.each([
    ['2027-01-10', '1 day'],
    ['2026-12-29', '13 days'],
    ['2026-11-30', '6 weeks'],
    ['2025-07-01', '18 months'],
    ['2025-01-11', '2 years'],
  ])('since %s reads "%s"', (birthDate, text) => {
    expect(ageText(createWords(LOCALES.GB), birthDate, now)).toBe(text);
  });
});

test.each([
  ['', 'missing'],
  ['2026-02-30', 'invalid'],
  ['0025-11-01', 'invalid'],
  ['2027-01-12', 'future'],
  ['2027-01-11', null],
])('the birth date "%s" has the problem %s', (text, problem) => {
  expect(birthDateProblem(text, now)).toBe(problem);
});

describe('weight', () => {
  test.each([
    ['12,5', 'kg', { value: 12.5 }],
    ['24', 'lb', { value: 10.886 }],
    ['1', 'kg', { value: 1 }],
    ['150', 'kg', { value: 150 }],
    ['0.9', 'kg', { problem: 'outOfRange' }],
    ['150.1', 'kg', { problem: 'outOfRange' }],
    ['3500', 'kg', { problem: 'looksLikeGrams' }],
    ['7 lb 8', 'lb', { problem: 'notANumber' }],
  ])('"%s" %s gives %j', (text, unit, result) => {
    expect(parseWeight(text, unit)).toEqual(result);
  });

  test('has a band that is interpolated, and whose last column serves older ages', () => {
    expect(weightBand('2025-07-12', now)).toEqual({ lowKg: 7.2, highKg: 13.5 });
    expect(weightBand('2005-01-01', now)).toMatchObject({ lowKg: 37.4, highKg: 89 });
  });

  test('outside the band is questioned, with the other unit where that fits', () => {
    expect(weightDoubt(24, 'kg', '2025-07-01', now)).toEqual({ fit: 'high', likelyKg: 10.886 });
    expect(weightDoubt(4.99, 'lb', '2025-07-01', now)).toEqual({ fit: 'low', likelyKg: 11 });
    expect(weightDoubt(60, 'kg', '2025-07-01', now)).toEqual({ fit: 'high', likelyKg: null });
    expect(weightDoubt(11, 'kg', '2025-07-01', now)).toBeNull();
  });

  test.each([
    ['2026-09-01', '2026-12-11'],
    ['2025-11-01', '2026-10-11'],
    ['2022-01-01', '2026-07-11'],
  ])('of a child born %s is due again when it is from %s', (birthDate, weighed) => {
    expect(isWeighingDue(Date.parse(weighed), birthDate, now)).toBe(true);
    expect(isWeighingDue(Date.parse(weighed), birthDate, at('10:00', -1))).toBe(false);
  });
});

describe('a profile', () => {
  const entry = (fields) => aProfileEntry({ childId: 'a', recordedAt: now, ...fields });

  test('takes the newest weighing that is not deleted, and the id settles a tie', () => {
    const entries = [
      entry({ id: 'y', kind: 'weight', weightKg: 11 }),
      entry({ id: 'x', kind: 'weight', weightKg: 12 }),
      entry({ kind: 'weight', weightKg: 9, recordedAt: now - 1 }),
      entry({ kind: 'weight', weightKg: 24, recordedAt: now + 1, deleted: true }),
    ];
    const [profile] = buildProfiles([aChild({ id: 'a' })], entries);
    expect(profile.weighings.map(({ weightKg }) => weightKg)).toEqual([11, 12, 9]);
    expect(profile.weightKg).toBe(11);
  });

  test('takes in the entries of a merged duplicate', () => {
    const children = [aChild({ id: 'a', mergedInto: 'b' }), aChild({ id: 'b' })];
    expect(
      buildProfiles(children, [entry({ kind: 'avoid', medicine: 'ibuprofen', reason: 'Asthma' })]),
    ).toMatchObject([{ ids: ['b', 'a'], avoid: { ibuprofen: 'Asthma' } }]);
  });

  test('in a circle of merges is the one with the lowest id', () => {
    const children = [
      aChild({ id: 'a', mergedInto: 'c' }),
      aChild({ id: 'c', mergedInto: 'b' }),
      aChild({ id: 'b', mergedInto: 'c' }),
    ];
    expect(buildProfiles(children, [])).toMatchObject([{ ids: ['b', 'a', 'c'] }]);
  });

  test('ignores a pointer to a deleted one', () => {
    expect(
      buildProfiles([aChild({ id: 'a', mergedInto: 'b' }), aChild({ id: 'b', deleted: true })], []),
    ).toMatchObject([{ ids: ['a'] }]);
  });

  test('gets the colour that is least in use', () =>
    expect(nextColour([{ colour: 0 }, { colour: 2 }])).toBe(1));
});
