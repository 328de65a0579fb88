import { DOSE_LIMITS } from '../limits';
import { oldestFirst } from '../order';
import type { Dose, Instant, Medicine } from '../records';
import { ceilToMinute, hoursAfter } from '../time';
import type { MgRange } from './amount';
import { enforcedCaps, type Caps } from './caps';
import { toMg, toMicrograms, totalMicrograms } from './quantities';
import { restrictionOn, type Restriction } from './restriction';
import { dosesOf, leavesWindowAt, type Situation } from './situation';

export interface Wait {
  until: Instant;
  heldBy: 'gap' | 'dayCount' | 'dayMg';
}

export interface DoseStatus {
  medicine: Medicine;
  /** True only with no wait and no restriction. */
  allowed: boolean;
  wait: Wait | null;
  restriction: Restriction | null;
  lastDose: Dose | null;
  last24h: { count: number; mg: number };
  /** Null with no weight. */
  caps: Caps | null;
  /** What may be given now; its top is the suggested dose. Null unless allowed, or with no weight. */
  suggestion: (MgRange & { limitedByDailyCap: boolean }) | null;
}

/** When enough of the oldest doses have left the window. Null if there is room already. */
function roomAt(inWindow: Dose[], hasRoom: (remaining: Dose[]) => boolean): Instant | null {
  if (hasRoom(inWindow)) return null;
  const lastToLeave = inWindow.find((_, index) => hasRoom(inWindow.slice(index + 1)));
  return lastToLeave ? leavesWindowAt(lastToLeave) : null;
}

function longestWait(ends: [Wait['heldBy'], Instant | null][], now: Instant): Wait | null {
  let longest: Wait | null = null;
  for (const [heldBy, end] of ends) {
    if (end !== null && end > (longest?.until ?? now)) longest = { until: ceilToMinute(end), heldBy };
  }
  return longest;
}

/** When the next dose is allowed. The dashboard, the form, the assistant and the reminders all ask this. */
export function doseStatus(situation: Situation): DoseStatus {
  const { child, medicine, now } = situation;
  const limits = DOSE_LIMITS[medicine];
  const caps = enforcedCaps(child, medicine, now);
  const given = oldestFirst(dosesOf(medicine, situation.doses), (dose) => dose.givenAt);
  const lastDose = given.at(-1) ?? null;
  // No upper bound: a dose that another phone's fast clock dated in the future was still given.
  const inWindow = given.filter((dose) => leavesWindowAt(dose) > now);
  const mgLeftAfter = (doses: Dose[]) => toMg(toMicrograms(caps.dayMg) - totalMicrograms(doses));

  const wait = longestWait(
    [
      ['dayCount', roomAt(inWindow, (doses) => doses.length < limits.dailyDoses.count)],
      ['dayMg', roomAt(inWindow, (doses) => mgLeftAfter(doses) >= caps.lowMg)],
      ['gap', lastDose && hoursAfter(lastDose.givenAt, limits.gap.hours)],
    ],
    now,
  );
  const restriction = restrictionOn(situation);
  const allowed = !wait && !restriction;
  const hasWeight = child.weightKg !== null;
  const highMg = Math.min(caps.doseMg, mgLeftAfter(inWindow));

  return {
    medicine,
    allowed,
    wait,
    restriction,
    lastDose,
    last24h: { count: inWindow.length, mg: toMg(totalMicrograms(inWindow)) },
    caps: hasWeight ? caps : null,
    suggestion:
      allowed && hasWeight ? { lowMg: caps.lowMg, highMg, limitedByDailyCap: highMg < caps.doseMg } : null,
  };
}
