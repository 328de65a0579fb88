import { entryTimeProblem, resolveEntryTime } from '../../domain/input/entryTime';
import type { Method, Reading } from '../../domain/records';
import type { Temperature } from '../../domain/temperature/scale';
import type { Transaction } from '../store/Transaction';
import { prepareEntry, type BadTime, type EntryChange, type EntryDraft } from './entries';

export interface ReadingDraft extends EntryDraft {
  temperature: Temperature;
  method: Method;
}

export type ReadingOutcome = { outcome: 'saved'; reading: Reading; change: EntryChange } | BadTime;

export async function saveReading(tx: Transaction, draft: ReadingDraft): Promise<ReadingOutcome> {
  const { change, fields } = await prepareEntry(tx, 'readings', draft);
  const takenAt = resolveEntryTime(draft.time, tx.now);
  const problem = entryTimeProblem(takenAt, tx.now, change.before?.takenAt);
  if (problem) return { outcome: 'badTime', problem };

  const reading = { ...fields, ...draft.temperature, method: draft.method, takenAt };
  await tx.put('readings', [reading]);
  if (!change.before) await tx.changeSettings({ lastMethod: draft.method });
  return { outcome: 'saved', reading, change };
}
