import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { temperatureLine, trendMarks } from '../../../domain/chart/layout';
import { newest } from '../../../domain/order';
import { timeOf, type Reading } from '../../../domain/records';
import { valueIn } from '../../../domain/temperature/scale';
import { isStale, severityOf } from '../../../domain/temperature/severity';
import { ago } from '../../../i18n/timePhrases';
import { dotted } from '../../../i18n/words';
import { SeverityPill } from '../../components/SeverityPill';
import { useSetting, useWords } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Row } from '../../primitives/Layout';
import { Text } from '../../primitives/Text';
import { withOpacity } from '../../theme/palette';
import { usePalette } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

function Trend({ readings, colour }: { readings: Reading[]; colour: string }) {
  const size = { width: useIsNarrow() ? 72 : 112, height: 48 };
  const marks = trendMarks(readings, size);
  const latest = marks.at(-1);
  const line = temperatureLine(marks);
  if (!latest || !line.includes('L')) return null;
  return (
    <View aria-hidden>
      <Svg {...size}>
        <Path
          d={line}
          fill="none"
          stroke={colour}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={latest.x} cy={latest.y} r={4} fill={colour} />
      </Svg>
    </View>
  );
}

export const FeverCard = memo(function FeverCard({ readings }: { readings: Reading[] }) {
  const words = useWords();
  const { t, format } = words;
  const palette = usePalette();
  const navigation = useNavigation();
  const unit = useSetting('unit');
  const now = useNow();
  const latest = newest(readings, timeOf);
  const stale = latest !== null && isStale(latest, now);
  const current = latest && !stale ? severityOf(latest.valueC) : null;
  const ink = current ? palette.severityText[current] : palette.second;
  const glow = current && palette.severityFill[current];

  return (
    <Card testID="fever-status" style={[styles.card, !!glow && { borderColor: withOpacity(glow, 0.55) }]}>
      {!!glow && (
        <LinearGradient
          colors={[withOpacity(glow, 0.17), withOpacity(glow, 0)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.75, y: 0.75 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row spread>
        <Text variant="caps" colour={ink}>
          {t(stale ? 'reading.old' : 'reading.temperature')}
        </Text>
        {latest && <SeverityPill severity={severityOf(latest.valueC)} stale={stale} />}
      </Row>
      {latest ? (
        <Row spread>
          <Text variant="hero" tone={stale ? 'muted' : 'text'}>
            {format.degrees(valueIn(latest, unit))}
            <Text variant="subheading" tone="second">{` ${t(`units.${unit}`)}`}</Text>
          </Text>
          {!stale && <Trend readings={readings} colour={ink} />}
        </Row>
      ) : (
        <Text variant="heading" style={styles.none}>
          {t('reading.none')}
        </Text>
      )}
      <Row spread>
        <Text variant="small" tone="second">
          {latest
            ? dotted(t(`method.${latest.method}`), ago(words, latest.takenAt, now))
            : t('reading.noneHint')}
        </Text>
        <Button kind="link" label={t('help.title')} onPress={() => navigation.navigate('Help')} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: 0, paddingTop: SPACE.m, paddingBottom: 0 },
  none: { marginTop: SPACE.m },
});
