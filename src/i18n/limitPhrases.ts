import type { ChildProfile } from '../domain/children/profile';
import type { Breach, DoseCheck } from '../domain/dosing/checkDose';
import type { DoseStatus, Wait } from '../domain/dosing/doseStatus';
import type { Restriction } from '../domain/dosing/restriction';
import { isAuthor, type Caregiver } from '../domain/family/family';
import { DOSE_LIMITS } from '../domain/limits';
import type { Child, Dose, Instant, LogEntry, Medicine } from '../domain/records';
import { minutesUntil } from '../domain/time';
import { weightText } from './childPhrases';
import { doseTitle, medicineWord, mgText } from './dosePhrases';
import { duration, when } from './timePhrases';
import { capitalised, dotted, type Words } from './words';

/** Who logged an entry, or null if it was whoever holds this phone. */
export function otherAuthor({ t }: Words, entry: LogEntry, child: Child, me: Caregiver): string | null {
  if (isAuthor(entry, me)) return entry.loggedBy === me.caregiverName ? null : entry.loggedBy;
  return entry.loggedBy ?? (child.familyId === null ? null : t('family.anotherCaregiver'));
}

export function restrictionReason(words: Words, restriction: Restriction): string {
  const { t } = words;
  if (restriction.kind === 'avoid') return t('status.avoidReason', { reason: restriction.reason });
  if (restriction.cause === 'age') return t('status.tooYoung', { months: restriction.underMonths });
  return restriction.cause === 'weight'
    ? t('status.tooLight', { kg: restriction.underKg })
    : t('status.afterExcess');
}

/** "Allowed now", "2 h 15 min", "Ask a doctor first" or "Do not give". */
export function statusHeadline(words: Words, { restriction, wait }: DoseStatus, now: Instant): string {
  if (restriction) return words.t(`status.${restriction.kind}`);
  return wait ? duration(words, minutesUntil(wait.until, now)) : words.t('status.allowed');
}

/** "Next at 17:30 · 4 h gap" */
export const waitText = (words: Words, wait: Wait, medicine: Medicine, now: Instant): string =>
  dotted(
    words.t('status.next', { when: when(words, wait.until, now) }),
    new Date(wait.until).getTimezoneOffset() !== new Date(now).getTimezoneOffset() &&
      words.t('time.afterClockChange'),
    wait.heldBy === 'gap'
      ? words.t('status.gap', { hours: DOSE_LIMITS[medicine].gap.hours })
      : words.t('status.dailyLimit'),
  );

export interface Scene {
  child: ChildProfile;
  me: Caregiver;
  now: Instant;
}

/** "Dad gave 240 mg at 13:30." */
export const whoGave = (words: Words, dose: Dose, { child, me, now }: Scene): string =>
  capitalised(
    words.t('block.gave', {
      who: otherAuthor(words, dose, child, me) ?? words.t('family.you'),
      mg: mgText(words, dose.mg),
      when: when(words, dose.givenAt, now),
    }),
  );

export function breachText(words: Words, breach: Breach, medicine: Medicine, scene: Scene): string {
  const { t } = words;
  const limits = DOSE_LIMITS[medicine];
  switch (breach.kind) {
    case 'avoid':
    case 'doctorFirst':
      return `${restrictionReason(words, breach)}.`;
    case 'gap': {
      const rule = t('block.gap', { medicine: medicineWord(words, medicine), hours: limits.gap.hours });
      return `${whoGave(words, breach.nearest, scene)} ${capitalised(rule)}`;
    }
    case 'dayCount':
      return t('block.dayCount', { doses: breach.count, most: limits.dailyDoses.count });
    case 'doseMg':
    case 'dayMg':
      if (breach.kind === 'doseMg' && scene.child.weightKg === null)
        return t('block.tooMuchForAge', { mg: mgText(words, breach.mg) });
      return t(`block.${breach.kind}`, { mg: mgText(words, breach.mg), cap: mgText(words, breach.capMg) });
  }
}

/** What a poison line will ask about a dose. */
export function factsForAdvice(
  words: Words,
  child: ChildProfile,
  dose: Dose,
  { breaches, fullestDay }: DoseCheck,
): string {
  const { t } = words;
  const gap = breaches.find((breach) => breach.kind === 'gap');
  const facts = [
    doseTitle(words, dose),
    gap &&
      t('dose.sinceOther', {
        span: duration(words, Math.abs(minutesUntil(dose.givenAt, gap.nearest.givenAt))),
      }),
    fullestDay.count > 1 &&
      t('dose.inDay', {
        doses: t('counts.doses', { count: fullestDay.count }),
        mg: mgText(words, fullestDay.mg),
      }),
    child.weightKg && t('dose.weighs', { weight: weightText(words, child.weightKg) }),
  ];
  return t('dose.adviceFacts', { facts: facts.filter(Boolean).join(', ') });
}
