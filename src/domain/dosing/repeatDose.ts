import type { Instant } from '../records';
import { DAY } from '../time';
import { amountOf } from './amount';
import { enforcedCaps } from './caps';
import type { DoseStatus } from './doseStatus';
import type { DosedChild } from './situation';
import { isPlausibleStrength, isSameStrength, isUsualStrength, strengthOf, type Strength } from './strength';

const REPEATABLE_DAYS = 7;

/**
 * The bottle that can be assumed without asking. If the latest dose came from another strength than
 * this phone remembers, there are two in the house and neither can be.
 */
export function bottleInHand(status: DoseStatus, remembered: Strength | null): Strength | null {
  if (!remembered || !isPlausibleStrength(status.medicine, remembered)) return null;
  const isVouchedFor = status.lastDose
    ? isSameStrength(status.lastDose, remembered)
    : isUsualStrength(status.medicine, remembered);
  return isVouchedFor ? strengthOf(remembered) : null;
}

/** The bottles to ask about when none can be assumed. */
export function bottlesToAskAbout(status: DoseStatus, remembered: Strength | null): Strength[] {
  if (!status.lastDose || bottleInHand(status, remembered)) return [];
  return [status.lastDose, remembered]
    .filter((strength) => strength !== null)
    .filter((strength) => isPlausibleStrength(status.medicine, strength))
    .map(strengthOf);
}

/** The last amount, if it is from this strength, recent, and within today's limits. */
export function repeatAmount(
  child: DosedChild,
  { medicine, lastDose, suggestion, restriction, wait }: DoseStatus,
  strength: Strength,
  now: Instant,
): number | null {
  if (restriction || wait?.heldBy === 'dayMg') return null;
  if (!lastDose || !isSameStrength(lastDose, strength)) return null;
  if (now - lastDose.givenAt >= REPEATABLE_DAYS * DAY) return null;
  const mostMg = suggestion?.highMg ?? enforcedCaps(child, medicine, now).doseMg;
  return lastDose.mg <= mostMg ? amountOf(lastDose) : null;
}
