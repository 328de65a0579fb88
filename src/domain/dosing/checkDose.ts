import { DOSE_LIMITS } from '../limits';
import { oldestFirst } from '../order';
import type { Dose } from '../records';
import { HOUR } from '../time';
import { enforcedCaps } from './caps';
import { toMg, toMicrograms, totalMicrograms } from './quantities';
import { restrictionOn, type Restriction } from './restriction';
import { dosesOf, leavesWindowAt, windowEndingAt, type Situation } from './situation';

export interface ProposedDose extends Pick<Dose, 'givenAt' | 'mg'> {
  /** The dose being edited, which is left out of its own check. */
  id?: string;
}

export type Breach =
  | Restriction
  | { kind: 'gap'; nearest: Dose }
  | { kind: 'dayCount'; count: number }
  | { kind: 'doseMg' | 'dayMg'; mg: number; capMg: number };

export interface DoseCheck {
  /** Most serious first. Any of them blocks saving until a reason is given. */
  breaches: Breach[];
  level: 'clear' | 'amber' | 'red';
  /** The fullest 24 hours that contain this dose, counting it. */
  fullestDay: { count: number; mg: number };
}

// Packs dose by age, and a correct pack dose is often a little over the figure by weight.
const isSlight = (breach: Breach) =>
  'capMg' in breach && toMicrograms(breach.mg) * 3 <= toMicrograms(breach.capMg) * 4;

/** Checks the gap on both sides of a dose, and every 24 hours that contain it. */
export function checkDose(situation: Situation, proposed: ProposedDose): DoseCheck {
  const { child, medicine } = situation;
  const limits = DOSE_LIMITS[medicine];
  const caps = enforcedCaps(child, medicine, proposed.givenAt);
  const present = Math.max(situation.now, proposed.givenAt);
  // A wrong clock can date a dose in the future, but it has been given by now all the same.
  const others = dosesOf(medicine, situation.doses)
    .filter((dose) => dose.id !== proposed.id)
    .map((dose) => ({ ...dose, givenAt: Math.min(dose.givenAt, present), recorded: dose }));

  const all = [...others, proposed];
  const leavesAt = leavesWindowAt(proposed);
  const days = all
    .filter(({ givenAt }) => givenAt >= proposed.givenAt && givenAt < leavesAt)
    .map(({ givenAt }) => windowEndingAt(givenAt, all));
  const fullestDay = {
    count: Math.max(...days.map((day) => day.length)),
    mg: toMg(Math.max(...days.map(totalMicrograms))),
  };

  const distance = (dose: Dose) => Math.abs(dose.givenAt - proposed.givenAt);
  const tooClose = others.filter((dose) => distance(dose) < limits.gap.hours * HOUR);
  const [nearest] = oldestFirst(tooClose, distance);
  const earlier = others.filter(({ givenAt }) => givenAt <= proposed.givenAt);
  const restriction = restrictionOn({ ...situation, doses: earlier, now: proposed.givenAt });

  const breaches: Breach[] = [];
  if (restriction) breaches.push(restriction);
  if (nearest) breaches.push({ kind: 'gap', nearest: nearest.recorded });
  if (fullestDay.count > limits.dailyDoses.count)
    breaches.push({ kind: 'dayCount', count: fullestDay.count });
  if (proposed.mg > caps.doseMg) breaches.push({ kind: 'doseMg', mg: proposed.mg, capMg: caps.doseMg });
  if (fullestDay.mg > caps.dayMg) breaches.push({ kind: 'dayMg', mg: fullestDay.mg, capMg: caps.dayMg });

  // With no weight the caps are already the most lenient, so no excess over them is slight.
  const isCalm = child.weightKg !== null && breaches.every(isSlight);
  return { breaches, level: breaches.length === 0 ? 'clear' : isCalm ? 'amber' : 'red', fullestDay };
}

type Given = Pick<Dose, 'medicine' | 'givenAt' | 'mg'>;

/** Whether two versions of a dose are the same to the rules. */
export const isSameDose = (a: Given | null | undefined, b: Given): boolean =>
  a?.medicine === b.medicine && a.givenAt === b.givenAt && a.mg === b.mg;

/** A reason covers what was on screen when it was given: no other limit, other dose or far larger excess. */
export const breachKeys = ({ breaches }: DoseCheck): string[] =>
  breaches.map((breach) => `${breach.kind}:${breach.kind === 'gap' ? breach.nearest.id : isSlight(breach)}`);
