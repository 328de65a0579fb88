import { saveDose } from '../../../data/services/doses';
import { amountOf, isLargeAmount, LARGE_AMOUNT_ML } from '../../../domain/dosing/amount';
import { breachKeys } from '../../../domain/dosing/checkDose';
import { isSameStrength, type Strength } from '../../../domain/dosing/strength';
import { optionalText } from '../../../domain/input/text';
import {
  amountText,
  amountWithStrength,
  doseTitle,
  medicineWord,
  mgText,
  strengthText,
} from '../../../i18n/dosePhrases';
import { factsForAdvice } from '../../../i18n/limitPhrases';
import { dayAndTime } from '../../../i18n/timePhrases';
import { capitalised, dotted } from '../../../i18n/words';
import { timeProblemText } from '../../components/TimeField';
import { useHost } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { Button } from '../../primitives/Button';
import type { DoseForm } from './useDoseForm';

export function SaveDoseButton({ form }: { form: DoseForm }) {
  const { words, device } = useHost();
  const { t } = words;
  const { confirm, tell } = useDialogs();
  const { id, child, check, isBlocked, amount, mg, reason } = form;
  const { medicine, strength, time, note } = form.values;
  const { name } = child;
  const needsReason = isBlocked && !reason.trim();

  async function isIntended(typed: number, bottle: Strength): Promise<boolean> {
    const previous = form.edited ?? form.moved ?? form.status.lastDose;
    const wasConfirmedBefore = previous && amountOf(previous) === typed && isSameStrength(previous, bottle);
    if (wasConfirmedBefore || !isLargeAmount(typed, bottle.form)) return true;
    const title = t('dose.largeTitle', { amount: amountWithStrength(words, typed, bottle) });
    return confirm(
      { title, body: t('dose.largeBody', { mg: mgText(words, mg), usual: LARGE_AMOUNT_ML }) },
      t('dose.largeConfirm'),
    );
  }

  async function save() {
    if (!strength || !amount || !(await isIntended(amount, strength))) return;
    const override = { reason, covers: breachKeys(check) };
    const draft = {
      id,
      childId: child.id,
      medicine,
      strength,
      amount,
      time,
      note: optionalText(note),
      override,
      movedFromId: form.moved?.id,
    };
    const result = await form.write((tx) => saveDose(tx, draft));
    if (result.outcome === 'badTime') return form.reject('time', timeProblemText(words, result.problem));
    if (result.outcome === 'blocked')
      return tell({ title: t('dose.changedTitle'), body: t('dose.changedBody'), tone: 'error' });

    device.vibrate('saved');
    form.close();
    if (isBlocked && result.check.level === 'red') {
      await tell({
        title: t('dose.adviceTitle'),
        body: `${t('dose.adviceBody', { name })}\n\n${factsForAdvice(words, child, result.dose, result.check)}`,
        tone: 'error',
        icon: 'urgent',
      });
    }
    form.offerUndo([result.change, ...result.alsoChanged], { entry: doseTitle(words, result.dose), name });
  }

  const what =
    strength && amount
      ? dotted(
          capitalised(medicineWord(words, medicine)),
          strengthText(words, strength),
          'at' in time && dayAndTime(words, time.at, form.now),
        )
      : undefined;
  return (
    <Button
      label={
        strength && amount
          ? t('dose.save', { amount: amountText(words, amount, strength.form), name })
          : t('dose.saveDose', { name })
      }
      detail={needsReason ? t('dose.needsReason') : what}
      kind={isBlocked && check.level === 'red' ? 'danger' : 'primary'}
      disabled={needsReason}
      onPress={() => form.submit(save)}
    />
  );
}
