import { Linking, StyleSheet } from 'react-native';

import {
  ADVICE_LIMITS,
  DOSE_LIMITS,
  SOURCES,
  WEIGHT_BANDS,
  youngestMonths,
  type SourceId,
} from '../../../domain/limits';
import { MEDICINES, type Medicine } from '../../../domain/records';
import { ADVICE_KINDS } from '../../../domain/temperature/advice';
import { medicineName, medicineWord } from '../../../i18n/dosePhrases';
import { adviceText } from '../../../i18n/temperaturePhrases';
import type { Words } from '../../../i18n/words';
import { StackScreen } from '../../components/Screen';
import { useSetting, useWords } from '../../hooks/appContext';
import { Card } from '../../primitives/Card';
import { Icon } from '../../primitives/Icon';
import { Section, Stack } from '../../primitives/Layout';
import { ListRow } from '../../primitives/ListRow';
import { Text } from '../../primitives/Text';
import { usePalette } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';

type CitedRule = [rule: string, sources: readonly SourceId[]];

const SOURCE_IDS = Object.keys(SOURCES);

function medicineRules({ t, region }: Words, medicine: Medicine): CitedRule[] {
  const { gap, dailyDoses, lowDose, fullDose, daily, doctorFirst } = DOSE_LIMITS[medicine];
  const months = youngestMonths(medicine, region);
  return [
    [t('limits.gap', gap), gap.sources],
    [t('limits.dailyDoses', { doses: dailyDoses.count }), dailyDoses.sources],
    [t('limits.fullDose', fullDose), fullDose.sources],
    [t('limits.lowDose', lowDose), lowDose.sources],
    [t('limits.daily', daily), daily.sources],
    [
      doctorFirst.underKg
        ? t('limits.doctorFirstOrLight', { months, kg: doctorFirst.underKg })
        : t('limits.doctorFirst', { months }),
      doctorFirst.sources,
    ],
  ];
}

function Rules({ title, rules }: { title: string; rules: CitedRule[] }) {
  const { t } = useWords();
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {rules.map(([rule, sources]) => (
          <Stack key={rule}>
            <Text>{rule}</Text>
            <Text variant="small" tone="second">
              {sources.length > 0
                ? t('limits.cited', {
                    count: sources.length,
                    numbers: sources
                      .map((id) => SOURCE_IDS.indexOf(id) + 1)
                      .sort((a, b) => a - b)
                      .join(', '),
                  })
                : t('limits.own')}
            </Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

export function LimitsScreen() {
  const words = useWords();
  const { t } = words;
  const { accent } = usePalette();
  const unit = useSetting('unit');
  const { paracetamolExcess } = ADVICE_LIMITS;
  const warnings: CitedRule[] = [
    ...ADVICE_KINDS.map((kind): CitedRule => [
      adviceText(words, kind, unit).body,
      ADVICE_LIMITS[kind].sources,
    ]),
    [
      t('limits.excess', {
        mgPerKg: paracetamolExcess.mgPerKg,
        medicine: medicineWord(words, 'paracetamol'),
      }),
      paracetamolExcess.sources,
    ],
    [t('limits.weightBands'), WEIGHT_BANDS.sources],
  ];
  return (
    <StackScreen title={t('limits.title')}>
      <Text tone="second">{t('limits.intro')}</Text>
      {MEDICINES.map((medicine) => (
        <Rules key={medicine} title={medicineName(words, medicine)} rules={medicineRules(words, medicine)} />
      ))}
      <Rules title={t('limits.warnings')} rules={warnings} />
      <Section title={t('limits.sources')}>
        {Object.values(SOURCES).map(({ title, url }, index) => (
          <ListRow
            key={title}
            title={`${index + 1}. ${title}`}
            trailing={url && <Icon name="link" colour={accent} />}
            onPress={url ? () => void Linking.openURL(url) : undefined}
          />
        ))}
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.m } });
