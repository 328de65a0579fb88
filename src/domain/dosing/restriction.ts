import { ageInMonths } from '../children/age';
import { ADVICE_LIMITS, DOSE_LIMITS, youngestMonths } from '../limits';
import type { Dose, Instant } from '../records';
import { DAY } from '../time';
import { weightToCheckAgainst } from './caps';
import { forWeight, toMg, totalMicrograms } from './quantities';
import { dosesOf, windowEndingAt, type DosedChild, type Situation } from './situation';

export interface ParacetamolExcess {
  /** The most that was given in any 24 hours. */
  mg: number;
  /** Rounded up. A dose that syncs late, or a corrected weight, can raise it after advice was taken. */
  mgPerKg: number;
  /** Advice settles the excess only if it was taken at or after this. */
  knownSince: Instant;
}

export function paracetamolExcess(
  child: DosedChild,
  doses: readonly Dose[],
  now: Instant,
): ParacetamolExcess | null {
  const { mgPerKg, lastsDays } = ADVICE_LIMITS.paracetamolExcess;
  const weightKg = weightToCheckAgainst(child, now);
  const given = dosesOf('paracetamol', doses);
  const isSettled = (excess: ParacetamolExcess) =>
    child.adviceTaken.some(
      ({ recordedAt, excessMgPerKg }) =>
        recordedAt >= excess.knownSince && (excessMgPerKg ?? 0) >= excess.mgPerKg,
    );
  const unsettled = given
    .filter((dose) => now - dose.givenAt < lastsDays * DAY)
    .map((dose) => windowEndingAt(dose.givenAt, given))
    .filter((day) => totalMicrograms(day) >= forWeight(mgPerKg, weightKg))
    .map((day) => ({
      mg: toMg(totalMicrograms(day)),
      mgPerKg: Math.ceil(totalMicrograms(day) / forWeight(1, weightKg)),
      // A dose that was backdated after the call is news that the advice did not cover.
      knownSince: day.reduce((latest, dose) => Math.max(latest, dose.givenAt, dose.updatedAt), 0),
    }))
    .filter((excess) => !isSettled(excess));
  if (unsettled.length === 0) return null;
  const most = (figure: keyof ParacetamolExcess) => Math.max(...unsettled.map((excess) => excess[figure]));
  return { mg: most('mg'), mgPerKg: most('mgPerKg'), knownSince: most('knownSince') };
}

/** A reason not to give the medicine that no amount of waiting removes. */
export type Restriction =
  | { kind: 'avoid'; reason: string }
  | { kind: 'doctorFirst'; cause: 'age'; underMonths: number }
  | { kind: 'doctorFirst'; cause: 'weight'; underKg: number }
  | { kind: 'doctorFirst'; cause: 'excess' };

export function restrictionOn({ child, medicine, doses, region, now }: Situation): Restriction | null {
  const reason = child.avoid[medicine];
  if (reason !== undefined) return { kind: 'avoid', reason };

  const { underKg } = DOSE_LIMITS[medicine].doctorFirst;
  const underMonths = youngestMonths(medicine, region);
  if (ageInMonths(child.birthDate, now) < underMonths)
    return { kind: 'doctorFirst', cause: 'age', underMonths };
  if (underKg !== null && child.weightKg !== null && child.weightKg < underKg) {
    return { kind: 'doctorFirst', cause: 'weight', underKg };
  }
  if (medicine === 'paracetamol' && paracetamolExcess(child, doses, now)) {
    return { kind: 'doctorFirst', cause: 'excess' };
  }
  return null;
}
