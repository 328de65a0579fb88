import { weightBand } from '../children/weight';
import { DOSE_LIMITS, type MgLimit } from '../limits';
import type { Instant, Medicine } from '../records';
import { forWeight, toMg, toMicrograms } from './quantities';
import type { DosedChild } from './situation';

export interface Caps {
  lowMg: number;
  doseMg: number;
  dayMg: number;
}

export function capsAtWeight(medicine: Medicine, weightKg: number): Caps {
  const { lowDose, fullDose, daily } = DOSE_LIMITS[medicine];
  const apply = ({ mgPerKg, maxMg }: MgLimit) =>
    toMg(Math.min(forWeight(mgPerKg, weightKg), toMicrograms(maxMg)));
  return { lowMg: apply(lowDose), doseMg: apply(fullDose), dayMg: apply(daily) };
}

/** With no weight on record, what is too much for the heaviest child of this age is still too much. */
export const weightToCheckAgainst = (child: DosedChild, at: Instant): number =>
  child.weightKg ?? weightBand(child.birthDate, at).highKg;

/** With no weight these block a dose, but are never shown as guidance. */
export function enforcedCaps(child: DosedChild, medicine: Medicine, at: Instant): Caps {
  const caps = capsAtWeight(medicine, weightToCheckAgainst(child, at));
  return child.weightKg === null ? { ...caps, dayMg: DOSE_LIMITS[medicine].daily.maxMg } : caps;
}
