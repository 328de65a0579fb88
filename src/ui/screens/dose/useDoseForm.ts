import { useEffect, useState } from 'react';

import { rememberedBottle, repeatOf, statusOf, type ChildOverview } from '../../../domain/children/overview';
import { amountOf, LARGEST_AMOUNT, mgIn, parseAmount } from '../../../domain/dosing/amount';
import { breachKeys, checkDose, isSameDose } from '../../../domain/dosing/checkDose';
import { bottlesToAskAbout } from '../../../domain/dosing/repeatDose';
import { isSameStrength, strengthOf, type Strength } from '../../../domain/dosing/strength';
import { resolveEntryTime, RIGHT_NOW, type EntryTime } from '../../../domain/input/entryTime';
import { newest } from '../../../domain/order';
import { MAX_LENGTH, timeOf, type Dose, type Medicine } from '../../../domain/records';
import { amountText } from '../../../i18n/dosePhrases';
import type { Words } from '../../../i18n/words';
import { useHost, useServices } from '../../hooks/appContext';
import { useDosesAround } from '../../hooks/queries';
import { lengthProblem, useFormScreen } from '../../hooks/useFormScreen';
import { useNow } from '../../hooks/useNow';
import type { RootStackParams } from '../../navigation/routes';

interface DoseValues {
  medicine: Medicine;
  strength: Strength | null;
  amount: string;
  time: EntryTime;
  note: string;
  reason: string;
  /** The breaches that were on screen when the reason was given. */
  reasonCovers: string[];
}

function amountProblem(words: Words, text: string, { form }: Strength): string | null {
  const { problem } = parseAmount(text, form);
  const figures = {
    example: words.format.number(form === 'liquid' ? 2.5 : 0.5),
    most: amountText(words, LARGEST_AMOUNT[form], form),
  };
  return problem ? words.t(`dose.problem.${problem}`, figures) : null;
}

/** What is typed in Log Medicine, and what the rules say of it at this moment. */
export function useDoseForm(
  live: ChildOverview,
  { medicine: asked, dose: edited, moved }: RootStackParams['LogMedicine'],
) {
  const { words, device } = useHost();
  const { t, format, region } = words;
  const now = useNow();
  const [id] = useState(() => edited?.id ?? device.newId());
  const recorded = edited ?? moved;
  const { child } = live;
  const { sync } = useServices();
  useEffect(() => void sync.refresh(), [sync]);
  const overview = { ...live, doses: live.doses.filter((dose) => dose.id !== id) };

  function lastUse(medicine: Medicine): Pick<DoseValues, 'medicine' | 'strength' | 'amount'> {
    const { strength, amount } = repeatOf(overview, statusOf(overview, medicine, region, now), now);
    return { medicine, strength, amount: amount && !recorded ? format.number(amount) : '' };
  }

  const valuesOf = (dose: Dose): DoseValues => ({
    medicine: dose.medicine,
    strength: strengthOf(dose),
    amount: format.number(amountOf(dose)),
    time: { at: dose.givenAt },
    note: dose.note ?? '',
    reason: dose.overrideReason ?? '',
    reasonCovers: [],
  });

  const [initial] = useState<DoseValues>(() =>
    recorded
      ? valuesOf(recorded)
      : {
          ...lastUse(asked ?? newest(overview.doses, timeOf)?.medicine ?? 'paracetamol'),
          time: RIGHT_NOW,
          note: '',
          reason: '',
          reasonCovers: [],
        },
  );
  const form = useFormScreen(initial, (values) => ({
    strength: !values.strength && t('strength.missing'),
    amount: values.strength && amountProblem(words, values.amount, values.strength),
    note: lengthProblem(words, values.note, MAX_LENGTH.note),
    reason: lengthProblem(words, values.reason, MAX_LENGTH.reason),
  }));

  const { medicine, strength, time, reason, reasonCovers } = form.values;
  const amount = (strength && parseAmount(form.values.amount, strength.form).value) ?? null;
  const mg = strength && amount ? mgIn(amount, strength) : 0;
  const givenAt = resolveEntryTime(time, now);
  const doses = useDosesAround(overview, 'at' in time ? time.at : null);
  const status = statusOf(overview, medicine, region, now);
  const check = checkDose({ child, medicine, doses, region, now }, { id, givenAt, mg });

  const keys = breachKeys(check);
  const isAsStored = isSameDose(edited, { medicine, givenAt, mg });
  const reasonApplies = isAsStored || keys.every((key) => reasonCovers.includes(key));
  const isBlocked = keys.length > 0 && !isAsStored;
  useEffect(() => {
    if (isBlocked) device.vibrate('blocked');
  }, [isBlocked, device]);

  return {
    ...form,
    id,
    child,
    edited,
    moved,
    now,
    status,
    check,
    /** An edit that changes only the note is never blocked. */
    isBlocked,
    amount,
    mg,
    /** Empty again when a limit is broken that the caregiver had not seen. */
    reason: reasonApplies ? reason : '',
    bottlesToAskAbout: strength ? [] : bottlesToAskAbout(status, rememberedBottle(overview, medicine)),

    chooseMedicine(chosen: Medicine) {
      if (chosen === medicine) return;
      const last = chosen === recorded?.medicine ? initial : lastUse(chosen);
      form.set('medicine', chosen);
      form.set('strength', last.strength);
      form.set('amount', last.amount);
      form.set('reasonCovers', []);
    },

    chooseStrength(chosen: Strength) {
      // The same mL from another bottle is another dose.
      if (!strength || !isSameStrength(strength, chosen)) form.set('amount', '');
      form.set('strength', chosen);
    },

    giveReason(text: string) {
      form.set('reason', text);
      form.set('reasonCovers', keys);
    },
  };
}

export type DoseForm = ReturnType<typeof useDoseForm>;
