import { useState } from 'react';

import {
  BACKDATING_DAYS,
  correctedTime,
  entryTimeProblem,
  intendedTime,
  resolveEntryTime,
  type EntryTime,
  type EntryTimeProblem,
} from '../../domain/input/entryTime';
import type { Instant } from '../../domain/records';
import { floorToMinute } from '../../domain/time';
import { ago, dayAndTime, duration } from '../../i18n/timePhrases';
import { capitalised, dotted, type Words } from '../../i18n/words';
import { useHost } from '../hooks/appContext';
import { useNow } from '../hooks/useNow';
import { Chips } from '../primitives/Chips';
import { Field, FieldError } from '../primitives/Field';
import { useIsNarrow } from '../theme/useIsNarrow';

interface TimeFieldProps {
  value: EntryTime;
  /** The time of the entry being corrected. */
  storedAt?: Instant;
  error?: string;
  onChange(time: EntryTime): void;
}

const CHOICES = [0, 15, 30, 'pick'] as const;

export const timeProblemText = ({ t }: Words, problem: EntryTimeProblem) =>
  t(`form.${problem}`, { days: BACKDATING_DAYS });

export function TimeField({ value, storedAt, error, onChange }: TimeFieldProps) {
  const { words, DateField } = useHost();
  const { t } = words;
  const now = useNow();
  const isNarrow = useIsNarrow();
  const [timesAsked, setTimesAsked] = useState(0);
  const [assumedYesterday, setAssumedYesterday] = useState(false);
  const picked = 'at' in value ? value.at : null;
  const problem = picked === null ? null : entryTimeProblem(picked, now, storedAt);

  function pick(typed: Instant) {
    const at = (assumedYesterday ? correctedTime : intendedTime)(typed, now);
    if (at !== typed) setAssumedYesterday(at < typed);
    onChange({ at });
  }

  function choose(choice: (typeof CHOICES)[number]) {
    if (choice !== 'pick') return onChange({ minutesAgo: choice });
    setTimesAsked(timesAsked + 1);
    onChange({ at: resolveEntryTime(value, now) });
  }

  return (
    <Field
      label={t('form.time')}
      hint={
        picked === null || problem
          ? null
          : dotted(capitalised(dayAndTime(words, picked, now)), ago(words, picked, now))
      }
    >
      <Chips
        label={t('form.time')}
        options={CHOICES}
        perRow={isNarrow ? 2 : undefined}
        selected={'at' in value ? 'pick' : CHOICES.find((choice) => choice === value.minutesAgo)}
        nameOf={(choice) =>
          choice === 'pick'
            ? t('form.pick')
            : choice
              ? t('time.ago', { span: duration(words, choice) })
              : t('form.now')
        }
        onSelect={choose}
      />
      {picked !== null && (
        <DateField
          key={timesAsked}
          label={t('form.dateAndTime')}
          mode="datetime"
          value={picked}
          startOpen={timesAsked > 0}
          onChange={(at) => at !== null && pick(floorToMinute(at))}
        />
      )}
      {/* Always about the time shown now. A refused save only brings it back into view. */}
      <FieldError key={error} message={problem && timeProblemText(words, problem)} />
    </Field>
  );
}
