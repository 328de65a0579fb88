import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { undoMerge } from '../../../data/services/children';
import { statusOf } from '../../../domain/children/overview';
import { canChange } from '../../../domain/family/family';
import { DOSE_LIMITS } from '../../../domain/limits';
import { MEDICINES, type Medicine } from '../../../domain/records';
import { ageAndBirth } from '../../../i18n/childPhrases';
import { medicineName, mgRangeText, mgText } from '../../../i18n/dosePhrases';
import { restrictionReason } from '../../../i18n/limitPhrases';
import { dotted } from '../../../i18n/words';
import { ChildAvatar } from '../../components/ChildAvatar';
import { forRouteChild, type ChildScreenProps } from '../../components/childScreens';
import { StackScreen } from '../../components/Screen';
import { useCaregiver, useWords } from '../../hooks/appContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Section } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Text } from '../../primitives/Text';
import { usePalette } from '../../theme/theme';
import { Weighings } from './Weighings';

const LONG_NAME = 14;

function MedicineLimits({ overview, medicine }: ChildScreenProps & { medicine: Medicine }) {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const { caps, restriction } = statusOf(overview, medicine, words.region, useNow());
  const { gap, dailyDoses } = DOSE_LIMITS[medicine];
  const name = medicineName(words, medicine);
  if (restriction) {
    const isAvoided = restriction.kind === 'avoid';
    const detail = dotted(t(`status.${restriction.kind}`), restrictionReason(words, restriction));
    return (
      <ListRow
        icon={isAvoided ? 'avoid' : 'doctor'}
        colour={isAvoided ? palette.error : palette.warning}
        title={name}
        detail={detail}
      />
    );
  }
  const doses = t('counts.doses', { count: dailyDoses.count });
  return (
    <ListRow
      icon="pill"
      colour={palette.medicine[medicine]}
      title={caps ? `${name} ${mgRangeText(words, caps.lowMg, caps.doseMg)}` : name}
      detail={dotted(
        t('profile.spacing', gap),
        t('profile.perDay', { limit: caps ? `${doses}, ${mgText(words, caps.dayMg)}` : doses }),
      )}
    />
  );
}

export const ProfileScreen = forRouteChild(function Profile({ overview }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const me = useCaregiver();
  const { run, write } = useTask();
  const { confirm } = useDialogs();
  const { child } = overview;
  const childId = child.id;
  const avoided = MEDICINES.filter((medicine) => medicine in child.avoid).map((medicine) =>
    medicineName(words, medicine),
  );
  const ownDuplicates = child.duplicates.filter((duplicate) => canChange(duplicate, duplicate, me));
  const edit = (
    <Button
      kind="secondary"
      icon="edit"
      label={t('child.edit')}
      onPress={() => navigation.navigate('EditChild', { childId })}
    />
  );

  async function separate(id: string, name: string) {
    const label = t('merge.separate', { name });
    const agreed = await confirm(
      { title: `${label}?`, body: t('merge.separateBody', { name: child.name }), icon: 'merge' },
      t('merge.separateConfirm'),
    );
    if (agreed) await write((tx) => undoMerge(tx, id));
  }

  return (
    <StackScreen title={t('profile.title')} footer={edit}>
      <Card style={styles.hero}>
        <ChildAvatar child={child} large />
        <Text variant={child.name.length > LONG_NAME ? 'heading' : 'title'} centred>
          {child.name}
        </Text>
        <Text variant="small" tone="second" centred>
          {ageAndBirth(words, child.birthDate, useNow())}
        </Text>
      </Card>
      <Weighings child={child} />
      <Section title={t(child.weightKg === null ? 'profile.limitsWithoutWeight' : 'profile.limits')}>
        {MEDICINES.map((medicine) => (
          <MedicineLimits key={medicine} overview={overview} medicine={medicine} />
        ))}
        <ListRow
          icon="avoid"
          title={t('avoid.title')}
          detail={avoided.join(', ') || t('avoid.none')}
          onPress={() => navigation.navigate('Avoid', { childId })}
        />
      </Section>
      {ownDuplicates.length > 0 && (
        <Section title={t('merge.merged')}>
          {ownDuplicates.map(({ id, name }) => (
            <Button
              key={id}
              kind="secondary"
              icon="merge"
              label={t('merge.separate', { name })}
              onPress={() => void run(() => separate(id, name))}
            />
          ))}
        </Section>
      )}
    </StackScreen>
  );
});

const styles = StyleSheet.create({ hero: { alignItems: 'center' } });
