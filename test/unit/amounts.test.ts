import {
  amountRange,
  isLargeAmount,
  measuresOf,
  mgIn,
  parseAmount,
  stepAmount,
  suggestAmount,
} from '../../src/domain/dosing/amount';
import { capsAtWeight } from '../../src/domain/dosing/caps';
import { percentOfCap } from '../../src/domain/dosing/quantities';
import { isUsualStrength, parseStrength, presetsFor } from '../../src/domain/dosing/strength';
import { amountWithStrength } from '../../src/i18n/dosePhrases';
import { createWords } from '../../src/i18n/words';
import { liquid, LOCALES, tablet } from '../support/builders';

test('limit arithmetic is exact at every weight', () => {
  for (let tenths = 10; tenths <= 666; tenths++)
    expect(capsAtWeight('paracetamol', tenths / 10).doseMg).toBe(tenths * 1.5);
  expect(mgIn(20.5, liquid(120, 5))).toBe(492);
  expect(mgIn(3, liquid(100, 3))).toBe(100);
});

test('only the cap itself reads 100%', () => {
  expect([599, 600, 601].map((mg) => percentOfCap(mg, 600))).toEqual([99, 100, 101]);
});

describe('the suggested amount', () => {
  test('rounds down to 0.5 mL', () =>
    expect(suggestAmount({ lowMg: 100, highMg: 150 }, liquid(120, 5))).toBe(6));

  test('rounds down to 0.1 mL where 0.5 mL falls below the range', () => {
    expect(suggestAmount({ lowMg: 65, highMg: 97.5 }, liquid(100, 1))).toBe(0.9);
  });

  test('is whole suppositories, but may be half a tablet', () => {
    const range = { lowMg: 125, highMg: 187.5 };
    const suppository = (mg) => ({ ...tablet(mg), form: 'suppository' });
    expect(
      [tablet(125), suppository(125), suppository(250)].map((each) => suggestAmount(range, each)),
    ).toEqual([1.5, 1, null]);
  });

  test('is never 0', () => {
    expect(suggestAmount({ lowMg: 10, highMg: 15 }, liquid(200, 1))).toBeNull();
    expect(suggestAmount({ lowMg: 100, highMg: 150 }, tablet(500))).toBeNull();
  });

  test('has a range that is rounded inwards', () => {
    expect(amountRange({ lowMg: 100, highMg: 150 }, liquid(120, 5))).toEqual({ low: 4.2, high: 6.2 });
  });
});

describe('a typed amount', () => {
  test('is never rounded', () => {
    expect(measuresOf(parseAmount('1.875', 'liquid').value, liquid(50, 1.25))).toMatchObject({
      volumeMl: 1.875,
      mg: 75,
      strengthMgPerMl: 40,
    });
  });

  test.each([
    ['', 'missing'],
    ['2,5.1', 'notANumber'],
    ['5 mg', 'notANumber'],
    ['0', 'zero'],
    ['501', 'tooLarge'],
    ['1.8755', 'tooPrecise'],
  ])('"%s" is refused as %s', (text, problem) => {
    expect(parseAmount(text, 'liquid')).toEqual({ problem });
  });

  test('over 20 mL is questioned', () =>
    expect([20, 20.5].map((ml) => isLargeAmount(ml, 'liquid'))).toEqual([false, true]));

  test('steps to the next half, and never to 0', () => {
    expect([stepAmount(1.875, 1), stepAmount(1.875, -1), stepAmount(0.5, -1)]).toEqual([2, 1.5, 0.5]);
  });
});

describe('a typed strength', () => {
  const parse = (mg, ml, medicine = 'paracetamol') => parseStrength(medicine, { form: 'liquid', mg, ml });
  const outcome = (mg, ml) =>
    parse(mg, ml).problem ??
    (isUsualStrength('paracetamol', parse(mg, ml).value) ? 'accepted' : 'questioned');

  test.each([
    ['120', '5', 'accepted'],
    ['24', '1', 'accepted'],
    ['120 mg', '5ml', 'accepted'],
    ['120', '', 'mlMissing'],
    ['120', '1', 'questioned'],
    ['5', '1', 'implausible'],
    ['5', '120', 'implausible'],
    ['2,4', '1', 'implausible'],
    ['2,4%', '1', 'mgMissing'],
  ])('%s mg in "%s" mL is %s', (mg, ml, expected) => expect(outcome(mg, ml)).toBe(expected));

  test('must lie within 10–200 mg/mL, or 10–100 for ibuprofen', () => {
    expect(['9.9', '10', '200', '201'].map((mg) => !parse(mg, '1').problem)).toEqual([
      false,
      true,
      true,
      false,
    ]);
    expect(['100', '101'].map((mg) => !parse(mg, '1', 'ibuprofen').problem)).toEqual([true, false]);
  });

  test('of "1,000" mg a tablet is refused, not read as 1 mg', () => {
    expect(parseStrength('paracetamol', { form: 'tablet', mg: '1,000', ml: '' })).toEqual({
      problem: 'implausible',
    });
  });
});

test('presets list the region’s own first', () => {
  const labels = (medicine, region) =>
    presetsFor(medicine, region)
      .map(({ labelMg, labelMl }) => `${labelMg}/${labelMl}`)
      .join(' ');
  expect(labels('paracetamol', 'GB')).toBe('120/5 250/5 160/5 125/5 200/5 240/5 80/1 100/1');
  expect(labels('paracetamol', 'CA')).toMatch(/^160\/5 120\/5/);
  expect(labels('ibuprofen', 'GB')).toBe('100/5 200/5 50/1.25');
});

test('tablets are mg each times how many, in halves', () => {
  expect(measuresOf(parseAmount('1,5', 'tablet').value, tablet(250))).toMatchObject({
    pieces: 1.5,
    volumeMl: null,
    mg: 375,
  });
  expect(['½', '1/2', '1½', '1 1/2', '11/2'].map((text) => parseAmount(text, 'tablet').value)).toEqual([
    0.5,
    0.5,
    1.5,
    1.5,
    undefined,
  ]);
  expect(parseAmount('0.3', 'suppository')).toEqual({ problem: 'notHalves' });
});

test('mL are put into words with their strength', () => {
  expect(amountWithStrength(createWords(LOCALES.DE), 1.875, liquid(50, 1.25))).toBe(
    '1,875 mL of 50 mg/1,25 mL',
  );
  expect(amountWithStrength(createWords(LOCALES.GB), 1, tablet(500))).toBe('1 tablet of 500 mg');
});
