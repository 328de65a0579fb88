import { removeDoubledEntry, settleDoubleDose } from '../../../data/services/doses';
import { findDoubleDoses, type DoubleDose } from '../../../domain/dosing/doubleDose';
import { canChange } from '../../../domain/family/family';
import { doseTitle, medicineName } from '../../../i18n/dosePhrases';
import { otherAuthor, whoGave } from '../../../i18n/limitPhrases';
import type { ChildScreenProps } from '../../components/childScreens';
import { useCaregiver, useSetting, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { ask } from '../../primitives/Dialog';
import { Notice } from '../../primitives/Notice';

export function DoubleDoseAlert({ overview: { child, doses } }: ChildScreenProps) {
  const words = useWords();
  const { t } = words;
  const me = useCaregiver();
  const settled = useSetting('settledAlerts');
  const now = useNow();
  const { run, write, offerUndo } = useTask();
  const { confirm, tell } = useDialogs();
  const alert = findDoubleDoses(child, doses, me, now).find(({ key }) => !settled.includes(key));
  if (!alert) return null;

  const facts = [
    t('doubleDose.heading', { medicine: medicineName(words, alert.later.medicine), name: child.name }),
    ...[alert.earlier, alert.later].map((dose) => whoGave(words, dose, { child, me, now })),
  ].join(' ');

  async function oneDose(pair: DoubleDose) {
    const { later } = pair;
    const who = otherAuthor(words, later, child, me);
    if (who && !canChange(later, child, me))
      return tell({
        title: t('doubleDose.theirsTitle', { who }),
        body: t('doubleDose.theirsBody'),
        icon: 'people',
      });
    const question = { title: t('doubleDose.removeTitle'), body: t('doubleDose.removeBody') };
    if (await confirm(question, t('doubleDose.remove'))) {
      const change = await write((tx) => removeDoubledEntry(tx, pair));
      offerUndo([change], { entry: doseTitle(words, later), name: child.name });
    }
  }

  async function twoDoses({ key }: DoubleDose) {
    const advice = { title: t('doubleDose.callTitle'), body: t('doubleDose.callBody', { name: child.name }) };
    if (
      await confirm(
        { ...advice, tone: 'error', icon: 'urgent' },
        t('doubleDose.understood'),
        t('actions.close'),
      )
    ) {
      await write((tx) => settleDoubleDose(tx, key));
    }
  }

  const settle = async () => {
    const next = await ask(
      { title: t('doubleDose.question'), body: `${facts} ${t('doubleDose.askEachOther')}` },
      [
        { label: t('doubleDose.one'), answer: oneDose },
        { label: t('doubleDose.two'), answer: twoDoses },
        { label: t('actions.cancel'), kind: 'link' },
      ],
    );
    await next?.(alert);
  };

  return (
    <Notice
      tone="error"
      title={t('doubleDose.title')}
      body={facts}
      action={{ label: t('doubleDose.settle'), onPress: () => void run(settle) }}
    />
  );
}
