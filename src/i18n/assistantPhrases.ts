import { amountOf } from '../domain/dosing/amount';
import type { DoseStatus } from '../domain/dosing/doseStatus';
import type { SyncStatus } from '../domain/family/syncStatus';
import type { Child, Dose, Instant, Reading } from '../domain/records';
import type { Advice } from '../domain/temperature/advice';
import { severityOf } from '../domain/temperature/severity';
import { amountText, medicineWord, mgText, strengthText } from './dosePhrases';
import { restrictionReason } from './limitPhrases';
import { blindSpotText } from './syncPhrases';
import { adviceText, temperatureText } from './temperaturePhrases';
import { when } from './timePhrases';
import type { Words } from './words';

export function sayStatus(words: Words, { name }: Child, status: DoseStatus, now: Instant): string {
  const { t } = words;
  const { restriction, wait, lastDose, suggestion } = status;
  const names = { name, medicine: medicineWord(words, status.medicine) };
  const last = lastDose
    ? t('assistant.lastDose', { ...names, when: when(words, lastDose.givenAt, now) })
    : t('assistant.noDose', names);
  if (restriction)
    return `${t(`status.${restriction.kind}`)}. ${restrictionReason(words, restriction)}. ${last}`;
  if (suggestion?.limitedByDailyCap)
    return `${t('assistant.allowedInPart', { mg: mgText(words, suggestion.highMg) })} ${last}`;
  if (!wait) return `${t('status.allowed')}. ${last}`;
  const notYet = t('assistant.notYet', { when: when(words, wait.until, now) });
  return `${notYet} ${wait.heldBy === 'gap' ? last : t('assistant.dailyLimit', names)}`;
}

export const sayDoseSaved = (words: Words, { name }: Child, dose: Dose): string =>
  words.t('assistant.doseSaved', {
    name,
    medicine: medicineWord(words, dose.medicine),
    mg: mgText(words, dose.mg),
    amount: amountText(words, amountOf(dose), dose.form),
    // Spelled out, since a voice reads "mg/5 mL" with its slash.
    strength: dose.form === 'liquid' ? strengthText(words, dose) : mgText(words, dose.labelMg),
  });

export function sayReadingSaved(words: Words, { name }: Child, reading: Reading, advice: Advice[]): string {
  const { t } = words;
  const saved = t('assistant.readingSaved', {
    name,
    temperature: temperatureText(words, reading, reading.typedUnit),
    method: t(`method.${reading.method}`).toLowerCase(),
    severity: t(`severity.${severityOf(reading.valueC)}`),
  });
  const banners = advice.map(({ kind }) => adviceText(words, kind, reading.typedUnit));
  return [saved, ...banners.map(({ title, body }) => `${title}. ${body}`)].join(' ');
}

export function saySyncCaveat(
  words: Words,
  child: Child,
  status: SyncStatus,
  saved: boolean,
  now: Instant,
): string[] {
  const isUnsent = saved && status.pending > 0 && child.familyId === status.familyId;
  const blindSpot = blindSpotText(words, child, { ...status, proven: status.proven && !isUnsent }, now);
  return [isUnsent ? words.t('assistant.notSent') : null, blindSpot].filter((sentence) => sentence !== null);
}
