import { checkDose } from '../dosing/checkDose';
import { doseStatus, type DoseStatus } from '../dosing/doseStatus';
import { bottleInHand, repeatAmount } from '../dosing/repeatDose';
import { strengthOf, type Strength } from '../dosing/strength';
import type { Region } from '../limits';
import type { Dose, Instant, Medicine, MedicineSetting, Reading } from '../records';
import { adviceFor, type Advice } from '../temperature/advice';
import type { ChildProfile } from './profile';

/** No rule looks further back: 7 days of backdating or of a banner, a 24 h window, and a day to spare. */
export const RULES_REACH_DAYS = 9;

/** A child's recent records, with the latest reading and doses however old. Its size does not grow with history. */
export interface ChildOverview {
  child: ChildProfile;
  doses: Dose[];
  readings: Reading[];
  medicineSettings: MedicineSetting[];
}

export const statusOf = (
  overview: ChildOverview,
  medicine: Medicine,
  region: Region,
  now: Instant,
): DoseStatus => doseStatus({ child: overview.child, doses: overview.doses, medicine, region, now });

export const urgentAdviceFor = (overview: ChildOverview, now: Instant): Advice | undefined =>
  adviceFor(overview.child.birthDate, overview, now).find(({ urgent }) => urgent);

/** Until the wait after it is over, so that every caregiver sees what its author was told once. */
export function lastDoseNeedsAdvice(
  { child, doses }: ChildOverview,
  { medicine, lastDose, wait }: DoseStatus,
  region: Region,
  now: Instant,
): boolean {
  if (!wait || !lastDose?.overrideReason) return false;
  return checkDose({ child, doses, medicine, region, now }, lastDose).level === 'red';
}

export function rememberedBottle({ medicineSettings }: ChildOverview, medicine: Medicine): Strength | null {
  const [latest] = medicineSettings
    .filter((setting) => setting.medicine === medicine)
    .sort((a, b) => b.updatedAt - a.updatedAt);
  return latest ? strengthOf(latest) : null;
}

/** What the next dose can take from the last without a question, on the card, in the form or by voice. */
export function repeatOf(overview: ChildOverview, status: DoseStatus, now: Instant) {
  const strength = bottleInHand(status, rememberedBottle(overview, status.medicine));
  return { strength, amount: strength && repeatAmount(overview.child, status, strength, now) };
}
