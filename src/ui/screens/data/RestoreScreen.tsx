import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { restoreBackup, type OpenedBackup } from '../../../data/backup/backup';
import { buildProfiles, type ChildProfile } from '../../../domain/children/profile';
import { weightForAge } from '../../../domain/children/weight';
import { isShared } from '../../../domain/family/family';
import type { LogEntry } from '../../../domain/records';
import { ageAndWeight } from '../../../i18n/childPhrases';
import { dotted } from '../../../i18n/words';
import { ChildAvatar } from '../../components/ChildAvatar';
import { StackScreen } from '../../components/Screen';
import { useCaregiver, useSetting, useWords } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Section } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Hint } from '../../primitives/Notice';
import { SwitchRow } from '../../primitives/SwitchRow';
import { Text } from '../../primitives/Text';
import { showToast } from '../../primitives/Toast';
import { useOpenedBackup } from './RestoreButton';

const toggled = <Item,>(items: Item[], item: Item, on: boolean) =>
  on ? [...items, item] : items.filter((other) => other !== item);

function AgeAndWeight({ child }: { child: ChildProfile }) {
  const words = useWords();
  const now = useNow();
  const [latest] = child.weighings;
  return (
    <>
      <Text variant="small" tone="second">
        {ageAndWeight(words, child, useSetting('weightUnit'), now)}
      </Text>
      {latest && weightForAge(latest.weightKg, child.birthDate, latest.recordedAt) !== 'usual' && (
        <Hint icon="weight" tone="warning">
          {words.t('restore.oddWeight')}
        </Hint>
      )}
    </>
  );
}

function RestorePreview({ backup, questions }: OpenedBackup) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const me = useCaregiver();
  const { run, write, busy } = useTask();
  const [bringBack, setBringBack] = useState(questions.bringBack);
  const [sameChild, setSameChild] = useState(questions.sameChild.filter(({ likely }) => likely));

  const contents = useMemo(
    () =>
      buildProfiles(backup.children, backup.profileEntries).map((child) => {
        const countOf = (entries: LogEntry[]) =>
          entries.filter(({ childId, deleted }) => !deleted && child.ids.includes(childId)).length;
        return { child, readings: countOf(backup.readings), doses: countOf(backup.doses) };
      }),
    [backup],
  );

  async function restore() {
    const changed = await write((tx) => restoreBackup(tx, backup, { bringBack, sameChild }));
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t(changed ? 'restore.done' : 'restore.unchanged') });
  }

  const confirm = <Button label={t('restore.confirm')} busy={busy} onPress={() => void run(restore)} />;
  return (
    <StackScreen title={t('restore.title')} footer={confirm}>
      <Section title={t('restore.made', { date: format.date(backup.exportedAt) })}>
        {contents.map(({ child, readings, doses }) => (
          <ListRow
            key={child.id}
            leading={<ChildAvatar child={child} />}
            title={child.name}
            detail={dotted(t('counts.readings', { count: readings }), t('counts.doses', { count: doses }))}
          >
            <AgeAndWeight child={child} />
          </ListRow>
        ))}
        <Hint icon="info">{t(contents.length > 0 ? 'restore.how' : 'restore.nothing')}</Hint>
      </Section>
      {questions.bringBack.length + questions.sameChild.length > 0 && (
        <Section title={t('restore.questions')}>
          {questions.bringBack.map((child) => (
            <SwitchRow
              key={child.id}
              icon="restore"
              title={t('restore.bringBack', { name: child.name })}
              detail={t('restore.bringBackDetail')}
              value={bringBack.includes(child)}
              onChange={(on) => setBringBack(toggled(bringBack, child, on))}
            />
          ))}
          {questions.sameChild.map((match) => (
            <SwitchRow
              key={match.restored.id + match.existing.id}
              icon="merge"
              title={t('restore.same', { restored: match.restored.name, existing: match.existing.name })}
              detail={t(
                isShared(match.existing, me) || isShared(match.restored, me)
                  ? 'restore.sameSharedDetail'
                  : 'restore.sameDetail',
              )}
              value={sameChild.includes(match)}
              onChange={(on) => setSameChild(toggled(sameChild, match, on))}
            />
          ))}
        </Section>
      )}
    </StackScreen>
  );
}

export function RestoreScreen() {
  // Taken over from the store, so that the file's memory goes when this screen does.
  const [opened] = useState(useOpenedBackup((state) => state.opened));
  useEffect(() => useOpenedBackup.setState({ opened: null }), []);
  return opened && <RestorePreview {...opened} />;
}
