import { repeatOf, statusOf, type ChildOverview } from '../../domain/children/overview';
import { RIGHT_NOW } from '../../domain/input/entryTime';
import type { Medicine } from '../../domain/records';
import { adviceFor } from '../../domain/temperature/advice';
import type { Temperature } from '../../domain/temperature/scale';
import { sayDoseSaved, sayReadingSaved, sayStatus } from '../../i18n/assistantPhrases';
import { medicineWord } from '../../i18n/dosePhrases';
import type { Words } from '../../i18n/words';
import { saveDose } from '../services/doses';
import { saveReading } from '../services/readings';
import type { Transaction } from '../store/Transaction';

export interface CommandContext {
  tx: Transaction;
  words: Words;
  overview: ChildOverview;
  /** The request's id, which becomes the record's. */
  id: string;
}

const draftFor = ({ id, overview }: CommandContext) => ({
  id,
  childId: overview.child.id,
  time: RIGHT_NOW,
  note: null,
});

export const tellStatus = ({ tx, words, overview }: CommandContext, medicine: Medicine): string =>
  sayStatus(words, overview.child, statusOf(overview, medicine, words.region, tx.now), tx.now);

/** Saves only what the form would have prefilled and let through. Voice never overrides. */
export async function repeatDose(context: CommandContext, medicine: Medicine): Promise<string> {
  const { tx, words, overview } = context;
  const { child } = overview;
  const status = statusOf(overview, medicine, words.region, tx.now);
  if (!status.allowed) return `${tellStatus(context, medicine)} ${words.t('assistant.nothingRecorded')}`;

  const { strength, amount } = repeatOf(overview, status, tx.now);
  const result =
    strength && amount
      ? await saveDose(tx, { ...draftFor(context), medicine, strength, amount, override: null })
      : null;
  if (result?.outcome === 'saved') return sayDoseSaved(words, child, result.dose);
  return words.t('assistant.cannotRepeat', { name: child.name, medicine: medicineWord(words, medicine) });
}

export async function logTemperature(context: CommandContext, temperature: Temperature): Promise<string> {
  const { tx, words, overview } = context;
  const result = await saveReading(tx, { ...draftFor(context), temperature, method: tx.settings.lastMethod });
  if (result.outcome !== 'saved') return words.t('assistant.failed');
  const readings = [...overview.readings, result.reading];
  const advice = adviceFor(overview.child.birthDate, { ...overview, readings }, tx.now);
  return sayReadingSaved(words, overview.child, result.reading, advice);
}
