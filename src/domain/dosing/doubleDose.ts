import { isAuthor, type Caregiver } from '../family/family';
import { DOSE_LIMITS } from '../limits';
import { oldestFirst } from '../order';
import type { Child, Dose, Instant } from '../records';
import { DAY, HOUR } from '../time';

export interface DoubleDose {
  /** The same on every phone. */
  key: string;
  earlier: Dose;
  later: Dose;
}

/** Long enough for a phone that was away for a weekend to hear of it. */
const ALERT_DAYS = 3;

/** Two caregivers' doses of one medicine inside its gap, newest first. */
export function findDoubleDoses(
  child: Pick<Child, 'familyId'>,
  doses: readonly Dose[],
  me: Caregiver,
  now: Instant,
): DoubleDose[] {
  // A child who was never shared has one caregiver, even if a backup brought an older phone's id.
  if (child.familyId === null) return [];
  const caregiverOf = (dose: Dose) => (isAuthor(dose, me) ? me.deviceId : dose.createdBy);
  // In a new family one member owns every earlier dose, and only the names still differ.
  const areTwoPeople = (a: Dose, b: Dose) =>
    caregiverOf(a) !== caregiverOf(b) || (a.loggedBy ?? b.loggedBy) !== (b.loggedBy ?? a.loggedBy);
  const ordered = oldestFirst(doses, (dose) => dose.givenAt);
  return ordered
    .flatMap((later, index) =>
      now - later.givenAt >= ALERT_DAYS * DAY
        ? []
        : ordered
            .slice(0, index)
            .filter(
              (earlier) =>
                later.givenAt - earlier.givenAt < DOSE_LIMITS[later.medicine].gap.hours * HOUR &&
                earlier.medicine === later.medicine &&
                areTwoPeople(earlier, later),
            )
            .map((earlier) => ({ key: `${earlier.id}+${later.id}`, earlier, later })),
    )
    .reverse();
}
