import { suggestAmount } from '../../src/domain/dosing/amount';
import { checkDose } from '../../src/domain/dosing/checkDose';
import { doseStatus } from '../../src/domain/dosing/doseStatus';
import cases from '../fixtures/dose-cases.json';
import { aChild, aDose, liquid } from '../support/builders';
import { inTimeZone } from '../support/timeZone';

function answer({ child, medicine, region, now, doses, strengthMgPerMl, proposed }) {
  const situation = {
    child: aChild(child),
    medicine,
    region,
    now: Date.parse(now),
    doses: doses.map((dose) => aDose({ ...dose, givenAt: Date.parse(dose.givenAt) })),
  };
  const { restriction, wait, last24h, suggestion } = doseStatus(situation);
  const check = proposed && checkDose(situation, { ...proposed, givenAt: Date.parse(proposed.givenAt) });
  return {
    doctorFirst: restriction?.kind === 'doctorFirst',
    waitUntil: wait && new Date(wait.until).toISOString().replace('.000', ''),
    heldBy: wait?.heldBy ?? null,
    ...last24h,
    suggestedMg: suggestion?.highMg,
    suggestedMl:
      suggestion && strengthMgPerMl ? suggestAmount(suggestion, liquid(strengthMgPerMl, 1)) : undefined,
    breaches: check?.breaches.map(({ kind }) => kind),
  };
}

test('there are 35 worked cases', () => expect(cases).toHaveLength(35));

test.each(cases)('$name', (worked) => {
  expect(inTimeZone(worked.timeZone, () => answer(worked))).toEqual(worked.expected);
});
