import * as fc from 'fast-check';

import { mgIn, suggestAmount } from '../../src/domain/dosing/amount';
import { checkDose } from '../../src/domain/dosing/checkDose';
import { doseStatus } from '../../src/domain/dosing/doseStatus';
import { presetsFor } from '../../src/domain/dosing/strength';
import { MINUTE } from '../../src/domain/time';
import { aChild, aDose, aSituation, seeded, tablet } from '../support/builders';
import { inTimeZone } from '../support/timeZone';

const medicines = fc.constantFrom('paracetamol', 'ibuprofen');
const CLOCK_CHANGES = ['2027-03-14T07:00Z', '2027-03-28T01:00Z', '2027-10-31T01:00Z'].map(Date.parse);

const situations = fc
  .record({
    grams: fc.integer({ min: 5000, max: 90_000 }),
    medicine: medicines,
    near: fc.constantFrom(...CLOCK_CHANGES),
    minutesOn: fc.integer({ min: -1440, max: 1440 }),
    doses: fc.array(
      fc.record({
        medicine: medicines,
        minutesAgo: fc.integer({ min: -300, max: 1700 }),
        mgPerKg: fc.integer({ min: 2, max: 28 }),
      }),
      { maxLength: 8 },
    ),
  })
  .map(({ grams, medicine, near, minutesOn, doses }) => {
    const now = near + minutesOn * MINUTE;
    return aSituation({
      now,
      medicine,
      child: aChild({ birthDate: '2020-01-01', weightKg: grams / 1000 }),
      doses: doses.map((dose) =>
        aDose({
          medicine: dose.medicine,
          givenAt: now - dose.minutesAgo * MINUTE,
          mg: (dose.mgPerKg * grams) / 1000,
        }),
      ),
    });
  });

function expectSuggestionToPass(situation) {
  const { allowed, suggestion } = doseStatus(situation);
  expect(allowed).toBe(true);
  const measured = [...presetsFor(situation.medicine, null), tablet(250)].map((strength) =>
    mgIn(suggestAmount(suggestion, strength) ?? 0, strength),
  );
  for (const mg of [suggestion.highMg, ...measured]) {
    expect(checkDose(situation, { mg, givenAt: situation.now }).breaches).toEqual([]);
  }
}

test('"Allowed now" means that the suggested amount passes every check', () => {
  fc.assert(
    fc.property(
      situations.filter((situation) => doseStatus(situation).allowed),
      expectSuggestionToPass,
    ),
    seeded(400),
  );
});

test('the same holds at the announced time, and not a minute before it', () => {
  const limitsSeen = new Set();
  fc.assert(
    fc.property(situations, (situation) => {
      const { wait, restriction, caps } = doseStatus(situation);
      fc.pre(wait !== null && restriction === null);
      limitsSeen.add(wait.heldBy);
      expectSuggestionToPass({ ...situation, now: wait.until });

      const early = { ...situation, now: wait.until - MINUTE };
      expect(doseStatus(early)).toMatchObject({ allowed: false, wait: { until: wait.until } });
      expect(checkDose(early, { mg: caps.lowMg, givenAt: early.now }).level).not.toBe('clear');
    }),
    seeded(400),
  );
  expect(limitsSeen).toEqual(new Set(['gap', 'dayCount', 'dayMg']));
});

test('the order of entry changes no wait', () => {
  const shuffled = situations.chain((situation) =>
    fc.tuple(
      fc.constant(situation),
      fc.shuffledSubarray(situation.doses, { minLength: situation.doses.length }),
    ),
  );
  fc.assert(
    fc.property(shuffled, ([situation, doses]) => {
      expect(doseStatus({ ...situation, doses })).toEqual(doseStatus(situation));
    }),
    seeded(300),
  );
});

test.each(['America/New_York', 'Europe/Berlin', 'Asia/Kathmandu', 'Australia/Lord_Howe'])(
  'the time zone changes no wait: %s',
  (zone) => {
    const samples = fc.sample(situations, seeded(300));
    const localHour = () => new Date(samples[0].now).toTimeString();
    expect(inTimeZone(zone, localHour)).not.toBe(inTimeZone('UTC', localHour));
    expect(inTimeZone(zone, () => samples.map(doseStatus))).toEqual(
      inTimeZone('UTC', () => samples.map(doseStatus)),
    );
  },
);
