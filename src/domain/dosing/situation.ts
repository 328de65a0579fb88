import type { ChildProfile } from '../children/profile';
import type { Region } from '../limits';
import type { Dose, Instant, Medicine } from '../records';
import { hoursAfter } from '../time';

export type DosedChild = Pick<ChildProfile, 'birthDate' | 'weightKg' | 'avoid' | 'adviceTaken'>;

/** All that the dose rules know. */
export interface Situation {
  child: DosedChild;
  medicine: Medicine;
  /** The child's doses, of any medicine and in any order. */
  doses: readonly Dose[];
  region: Region;
  now: Instant;
}

export const dosesOf = (medicine: Medicine, doses: readonly Dose[]): Dose[] =>
  doses.filter((dose) => dose.medicine === medicine);

export const leavesWindowAt = (dose: Pick<Dose, 'givenAt'>): Instant => hoursAfter(dose.givenAt, 24);

/** The doses in the 24 hours up to `end`. One that is exactly 24 hours old has left. */
export function windowEndingAt<T extends Pick<Dose, 'givenAt'>>(end: Instant, doses: readonly T[]): T[] {
  const start = hoursAfter(end, -24);
  return doses.filter(({ givenAt }) => givenAt > start && givenAt <= end);
}
