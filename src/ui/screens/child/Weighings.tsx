import { useNavigation } from '@react-navigation/native';

import { deleteEntry } from '../../../data/services/entries';
import type { ChildProfile } from '../../../domain/children/profile';
import { isWeighingDue } from '../../../domain/children/weight';
import { canChange } from '../../../domain/family/family';
import { weighedAgo, weightText } from '../../../i18n/childPhrases';
import { useCaregiver, useWords } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Icon } from '../../primitives/Icon';
import { Row, Section, Stack } from '../../primitives/Layout';
import { Text } from '../../primitives/Text';
import { Touch } from '../../primitives/Touch';
import { themedStyles, usePalette } from '../../theme/theme';
import { SPACE, TOUCH_TARGET } from '../../theme/tokens';

export function Weighings({ child }: { child: ChildProfile }) {
  const words = useWords();
  const { t, format } = words;
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const me = useCaregiver();
  const now = useNow();
  const { run, write, offerUndo } = useTask();
  const [latest] = child.weighings;
  const needsWeighing = !latest || isWeighingDue(latest.recordedAt, child.birthDate, now);

  async function remove(id: string, entry: string) {
    offerUndo([await write((tx) => deleteEntry(tx, 'profileEntries', id))], { entry, name: child.name });
  }

  return (
    <Section title={t('profile.weight')}>
      <Card style={styles.card}>
        <Row spread wrap style={styles.current}>
          <Stack style={styles.figure}>
            <Text variant={latest ? 'figure' : 'subheading'}>
              {latest ? weightText(words, latest.weightKg) : t('profile.noWeight')}
              {latest && (
                <Text
                  variant="small"
                  tone="second"
                  style={styles.echo}
                >{`  ${weightText(words, latest.weightKg, 'lb')}`}</Text>
              )}
            </Text>
            {latest && (
              <Text variant="small" tone={needsWeighing ? 'warning' : 'second'}>
                {t('profile.weighed', { ago: weighedAgo(words, latest.recordedAt, now) })}
              </Text>
            )}
          </Stack>
          <Button
            kind="tinted"
            label={t(latest ? 'profile.update' : 'weight.add')}
            onPress={() => navigation.navigate('Weight', { childId: child.id })}
          />
        </Row>
        {child.weighings.map((weighing) => {
          const shown = {
            weight: weightText(words, weighing.weightKg),
            date: format.date(weighing.recordedAt),
          };
          return (
            <Row key={weighing.id} style={styles.weighing}>
              <Row spread fill>
                <Text variant="small" tone="second">
                  {shown.date}
                </Text>
                <Text variant="smallStrong">{shown.weight}</Text>
              </Row>
              {canChange(weighing, child, me) && (
                <Touch
                  ignoreStrayTap
                  label={t('profile.removeWeighing', shown)}
                  onPress={() => void run(() => remove(weighing.id, shown.weight))}
                  style={styles.remove}
                >
                  <Icon name="trash" colour={palette.second} size={18} />
                </Touch>
              )}
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, paddingBottom: 0 },
  current: { paddingBottom: SPACE.l },
  figure: { maxWidth: '100%' },
  echo: { letterSpacing: 0 },
  weighing: { minHeight: TOUCH_TARGET, borderTopWidth: 1, borderColor: palette.border },
  remove: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
}));
