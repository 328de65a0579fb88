import { useState } from 'react';

import type { DoseCheck } from '../../../domain/dosing/checkDose';
import { breachText } from '../../../i18n/limitPhrases';
import { clockTime } from '../../../i18n/timePhrases';
import { useCaregiver, useWords } from '../../hooks/appContext';
import { Chips } from '../../primitives/Chips';
import { Section } from '../../primitives/Layout';
import { Notice } from '../../primitives/Notice';
import { TextField } from '../../primitives/TextField';
import type { DoseForm } from './useDoseForm';

export const blockTone = ({ level }: DoseCheck) => (level === 'red' ? 'error' : 'warning');

export function DoseBlock({ form: { child, check, status, values, now } }: { form: DoseForm }) {
  const words = useWords();
  const { t } = words;
  const me = useCaregiver();
  const isNow = 'minutesAgo' in values.time;
  const wait = isNow && !status.restriction ? status.wait : null;
  // The daily cap can hold the next dose before a typed amount has broken it.
  const kind = check.breaches[0]?.kind ?? wait?.heldBy;
  if (!kind) return null;

  const heading = t(`block.title.${check.level === 'clear' ? 'dayCount' : kind}`);
  const sentences = check.breaches.map((breach) =>
    breachText(words, breach, values.medicine, { child, me, now }),
  );
  if (check.level !== 'red')
    sentences.push(t(check.level === 'amber' ? 'block.packsDoseByAge' : 'dose.reduced'));
  return (
    <Notice
      tone={blockTone(check)}
      title={
        wait ? t('block.waitUntil', { title: heading, time: clockTime(words, wait.until, now) }) : heading
      }
      body={sentences.join(' ')}
    />
  );
}

/** The likeliest first, since the second line of chips can lie under the fold. */
const QUICK_REASONS = {
  error: ['given', 'clinician', 'pack'],
  warning: ['pack', 'given', 'clinician'],
} as const;

export function OverrideReason({ form }: { form: DoseForm }) {
  const { t } = useWords();
  const quick: string[] = QUICK_REASONS[blockTone(form.check)].map((reason) => t(`block.reason.${reason}`));
  const another = t('block.anotherReason');
  const [typing, setTyping] = useState(form.reason !== '' && !quick.includes(form.reason));

  function choose(choice: string) {
    setTyping(choice === another);
    if (choice !== another || !typing) form.giveReason(choice === another ? '' : choice);
    else form.giveReason(form.values.reason);
  }

  const isTypedReasonLapsed = form.reason !== form.values.reason;
  return (
    <Section title={t('block.reasons')}>
      <Chips
        label={t('block.reasons')}
        options={[...quick, another]}
        selected={typing && !isTypedReasonLapsed ? another : form.reason}
        nameOf={String}
        onSelect={choose}
      />
      {typing && (
        <TextField
          label={t('block.yourReason')}
          autoFocus={form.values.reason === ''}
          value={form.values.reason}
          error={form.errorOf('reason')}
          onChangeText={form.giveReason}
        />
      )}
    </Section>
  );
}
