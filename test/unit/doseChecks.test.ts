import { checkDose } from '../../src/domain/dosing/checkDose';
import { doseStatus } from '../../src/domain/dosing/doseStatus';
import { findDoubleDoses } from '../../src/domain/dosing/doubleDose';
import { bottleInHand, bottlesToAskAbout, repeatAmount } from '../../src/domain/dosing/repeatDose';
import { paracetamolExcess } from '../../src/domain/dosing/restriction';
import { aChild, aDose, aSituation, at, liquid } from '../support/builders';

const check = (mg, fields) => checkDose(aSituation(fields), { mg, givenAt: at('10:00') });

describe('the level of a block', () => {
  test.each([
    [150, 'clear'],
    [150.001, 'amber'],
    [200, 'amber'],
    [200.001, 'red'],
  ])('%d mg for 10 kg is %s', (mg, level) => {
    expect(check(mg).level).toBe(level);
  });

  test('any breach that is not of an mg limit is red', () => {
    expect(check(100, { doses: [aDose({ givenAt: at('06:01') })] }).level).toBe('red');
  });

  test('with no weight, a dose that is too much for the heaviest child of that age is red', () => {
    const child = aChild({ weightKg: null, birthDate: '2026-01-11' });
    expect([177, 178].map((mg) => check(mg, { child }).level)).toEqual(['clear', 'red']);
  });
});

test('an edit is checked without its old self', () => {
  const dose = aDose();
  expect(checkDose(aSituation({ doses: [dose] }), { ...dose, givenAt: at('09:30') }).breaches).toEqual([]);
});

test('a dose dated in the future counts, however far the clock is out', () => {
  const doses = [aDose({ givenAt: at('10:00', 3) })];
  expect(doseStatus(aSituation({ doses }))).toMatchObject({ allowed: false, last24h: { count: 1 } });
  expect(check(120, { doses }).breaches).toEqual([{ kind: 'gap', nearest: doses[0] }]);
});

test('a medicine to avoid has no suggestion, and its wait still shows', () => {
  const situation = aSituation({ child: aChild({ avoid: { paracetamol: 'Allergy' } }), doses: [aDose()] });
  expect(doseStatus(situation)).toMatchObject({
    restriction: { kind: 'avoid', reason: 'Allergy' },
    suggestion: null,
    wait: { until: at('14:00') },
  });
  expect(doseStatus({ ...situation, medicine: 'ibuprofen' }).allowed).toBe(true);
});

describe('75 mg/kg of paracetamol in 24 hours', () => {
  const doses = [aDose({ mg: 400, givenAt: at('02:00') }), aDose({ mg: 350, givenAt: at('08:00') })];

  test('is reached at exactly that figure', () => {
    expect(paracetamolExcess(aChild(), doses, at('10:00'))).toMatchObject({ mg: 750 });
    expect(paracetamolExcess(aChild({ weightKg: 10.001 }), doses, at('10:00'))).toBeNull();
  });

  test('makes paracetamol "ask a doctor first" for 7 days', () => {
    expect(doseStatus(aSituation({ doses, now: at('07:59', 7) })).restriction).toMatchObject({
      cause: 'excess',
    });
    expect(doseStatus(aSituation({ doses, now: at('08:00', 7) })).allowed).toBe(true);
  });

  const advised = aChild({ adviceTaken: [{ recordedAt: at('09:00'), excessMgPerKg: 75 }] });

  test('returns when an earlier dose syncs late, or the weight is corrected downwards', () => {
    const loggedOffline = aDose({ givenAt: at('05:00'), updatedAt: at('05:00') });
    expect(paracetamolExcess(advised, [...doses, loggedOffline], at('10:00'))).toMatchObject({ mgPerKg: 87 });
    expect(paracetamolExcess({ ...advised, weightKg: 5 }, doses, at('10:00'))).toMatchObject({
      mgPerKg: 150,
    });
  });

  test('gives the figure of a second excess, not of a larger one that is settled', () => {
    const child = aChild({ adviceTaken: [{ recordedAt: at('11:00', -3), excessMgPerKg: 120 }] });
    const first = aDose({ mg: 1200, givenAt: at('10:00', -3) });
    expect(paracetamolExcess(child, [first, ...doses], at('10:00'))).toMatchObject({ mg: 750, mgPerKg: 75 });
  });

  test('ends with advice, and returns for a dose that the advice did not know of', () => {
    expect(paracetamolExcess(advised, doses, at('10:00'))).toBeNull();
    const backdated = aDose({ givenAt: at('05:00'), updatedAt: at('09:30') });
    expect(paracetamolExcess(advised, [...doses, backdated], at('10:00'))).toMatchObject({ mg: 870 });
  });
});

describe('the last amount is prefilled', () => {
  const prefilled = (doses, { strength = liquid(120, 5), now = at('18:00'), child = aChild() } = {}) =>
    repeatAmount(child, doseStatus(aSituation({ child, doses, now })), strength, now);

  test('from the same strength, however it is written', () => {
    expect(prefilled([aDose()], { strength: liquid(24, 1) })).toBe(5);
    expect(prefilled([aDose()], { strength: liquid(250, 5) })).toBeNull();
  });

  test('for under 7 days', () => {
    expect(prefilled([aDose()], { now: at('09:59', 7) })).toBe(5);
    expect(prefilled([aDose()], { now: at('10:00', 7) })).toBeNull();
  });

  test('only within today’s limits', () => {
    expect(prefilled([aDose()], { child: aChild({ weightKg: 7.9 }) })).toBeNull();
    expect(prefilled([aDose({ mg: 370, givenAt: at('02:00') }), aDose()])).toBeNull();
    expect(prefilled([aDose()], { child: aChild({ birthDate: '2026-12-01' }) })).toBeNull();
  });

  test('never from a bottle that this phone did not use last', () => {
    const status = doseStatus(aSituation({ doses: [aDose(liquid(250, 5))] }));
    expect(bottleInHand(status, liquid(120, 5))).toBeNull();
    expect(bottlesToAskAbout(status, liquid(120, 5))).toEqual([liquid(250, 5), liquid(120, 5)]);
    expect(bottlesToAskAbout(status, liquid(250, 5))).toEqual([]);
  });

  test('never with an impossible strength from a backup', () => {
    expect(bottleInHand(doseStatus(aSituation()), liquid(2.4, 1))).toBeNull();
  });
});

describe('a possible double dose', () => {
  const me = { deviceId: 'phone', uid: 'mum', family: { id: 'f' } };
  const found = (second, familyId = 'f') =>
    findDoubleDoses({ familyId }, [aDose(second), aDose()], me, at('15:00')).length;

  test('is two caregivers’ doses of one medicine inside its gap', () => {
    expect(found({ createdBy: 'dad', givenAt: at('13:59') })).toBe(1);
    expect(found({ createdBy: 'dad', givenAt: at('14:00') })).toBe(0);
    expect(found({ createdBy: 'dad', medicine: 'ibuprofen' })).toBe(0);
  });

  test('is not one caregiver under two ids', () => {
    expect(found({ createdBy: 'phone' })).toBe(0);
    expect(found({ createdBy: 'old-phone' }, null)).toBe(0);
  });
});
