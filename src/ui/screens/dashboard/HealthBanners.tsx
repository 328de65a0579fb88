import { recordAdviceTaken } from '../../../data/services/children';
import { urgentAdviceFor } from '../../../domain/children/overview';
import { paracetamolExcess } from '../../../domain/dosing/restriction';
import { adviceFor, type Advice } from '../../../domain/temperature/advice';
import { medicineWord, mgText } from '../../../i18n/dosePhrases';
import { adviceText, temperatureText } from '../../../i18n/temperaturePhrases';
import { when } from '../../../i18n/timePhrases';
import type { ChildScreenProps } from '../../components/childScreens';
import { useSetting, useWords } from '../../hooks/appContext';
import { useOverviews } from '../../hooks/queries';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { ListRow } from '../../primitives/ListRow';
import { Notice } from '../../primitives/Notice';
import { usePalette } from '../../theme/theme';
import { DoubleDoseAlert } from './DoubleDoseAlert';

function ExcessBanner({ overview: { child, doses } }: ChildScreenProps) {
  const words = useWords();
  const { t } = words;
  const { run, write } = useTask();
  const { confirm } = useDialogs();
  const excess = paracetamolExcess(child, doses, useNow());
  if (!excess) return null;

  const settle = async () => {
    const question = { title: t('excess.question'), body: t('excess.consequence'), icon: 'doctor' } as const;
    if (await confirm(question, t('excess.confirm')))
      await write((tx) => recordAdviceTaken(tx, child.id, excess));
  };
  return (
    <Notice
      tone="error"
      icon="urgent"
      title={t('excess.title')}
      body={t('excess.body', {
        name: child.name,
        mg: mgText(words, excess.mg),
        medicine: medicineWord(words, 'paracetamol'),
      })}
      action={{
        label: t('excess.settle'),
        onPress: () => void run(settle),
      }}
    />
  );
}

/** Only a pointer, so that one child's reading is never taken for another's. */
function SiblingWarning({ overview }: ChildScreenProps) {
  const { t } = useWords();
  const { error } = usePalette();
  const { changeSettings } = useTask();
  const { id, name } = overview.child;
  if (!urgentAdviceFor(overview, useNow())) return null;
  return (
    <ListRow
      icon="urgent"
      colour={error}
      title={t('advice.forSibling', { name })}
      onPress={() => void changeSettings({ selectedChildId: id })}
    />
  );
}

/** Most urgent first. An overdose can arrive from another phone, so it shows whichever child is selected. */
export function HealthBanners({ overview }: ChildScreenProps) {
  const words = useWords();
  const unit = useSetting('unit');
  const everyChild = useOverviews();
  const now = useNow();
  const { name, birthDate } = overview.child;
  const advice = adviceFor(birthDate, overview, now);

  function banner(item: Advice) {
    const { title, body } = adviceText(words, item.kind, unit);
    const measured =
      'reading' in item &&
      words.t('advice.measured', {
        name,
        temperature: temperatureText(words, item.reading, unit),
        when: when(words, item.reading.takenAt, now),
      });
    return (
      <Notice
        key={item.kind}
        tone={item.urgent ? 'error' : 'warning'}
        icon={item.urgent ? 'urgent' : 'doctor'}
        title={title}
        body={measured ? `${measured} ${body}` : body}
      />
    );
  }

  return (
    <>
      {advice.filter(({ urgent }) => urgent).map(banner)}
      {everyChild.map((each) => (
        <ExcessBanner key={each.child.id} overview={each} />
      ))}
      {everyChild.map((each) => (
        <DoubleDoseAlert key={each.child.id} overview={each} />
      ))}
      {everyChild
        .filter(({ child }) => child.id !== overview.child.id)
        .map((each) => (
          <SiblingWarning key={each.child.id} overview={each} />
        ))}
      {advice.filter(({ urgent }) => !urgent).map(banner)}
    </>
  );
}
