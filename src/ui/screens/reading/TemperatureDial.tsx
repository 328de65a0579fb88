import { StyleSheet, View } from 'react-native';

import type { TemperatureUnit } from '../../../domain/records';
import {
  fromCelsius,
  otherUnit,
  parseDegrees,
  parseTemperature,
  readingRange,
  type Temperature,
} from '../../../domain/temperature/scale';
import { SEVERITY_BANDS, severityOf } from '../../../domain/temperature/severity';
import { degreesText } from '../../../i18n/temperaturePhrases';
import type { Words } from '../../../i18n/words';
import { SeverityPill } from '../../components/SeverityPill';
import { useWords } from '../../hooks/appContext';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { FieldError } from '../../primitives/Field';
import { Row } from '../../primitives/Layout';
import { Stepper } from '../../primitives/Stepper';
import { Text } from '../../primitives/Text';
import { useAnnouncement } from '../../primitives/useAnnouncement';
import { usePalette } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';

interface TemperatureDialProps {
  text: string;
  unit: TemperatureUnit;
  temperature?: Temperature;
  error?: string;
  onChangeText(text: string): void;
  onSwitchUnit(unit: TemperatureUnit): void;
}

/** Where stepping begins. The field itself starts empty, so that no reading is saved by default. */
const STEP_FROM_C = 38;

export function temperatureProblem(words: Words, text: string, unit: TemperatureUnit): string | null {
  const { t, format } = words;
  const { problem } = parseTemperature(text, unit);
  const { min, max } = readingRange(unit);
  if (!problem) return null;
  return t(`reading.problem.${problem}`, {
    example: format.degrees(fromCelsius(38.5, unit)),
    other: t(`units.${otherUnit(unit)}`),
    min: format.degrees(min),
    max: degreesText(words, max, unit),
  });
}

export function TemperatureDial({
  text,
  unit,
  temperature,
  error,
  onChangeText,
  onSwitchUnit,
}: TemperatureDialProps) {
  const words = useWords();
  const { t, format } = words;
  const palette = usePalette();
  const severity = temperature && severityOf(temperature.valueC);
  useAnnouncement(severity && t(`severity.${severity}`));
  const fitsOtherUnit = parseTemperature(text, unit).problem === 'otherUnit';

  function step(direction: 1 | -1) {
    const { min, max } = readingRange(unit);
    const current = temperature && parseDegrees(text, unit);
    onChangeText(
      format.degrees(
        current ? Math.min(max, Math.max(min, current + direction / 10)) : fromCelsius(STEP_FROM_C, unit),
      ),
    );
  }

  return (
    <Card>
      <Stepper
        label={t('reading.temperature')}
        unit={t(`units.${unit}`)}
        downLabel={t('reading.lower')}
        upLabel={t('reading.higher')}
        value={text}
        autoFocus={text === ''}
        onChangeText={onChangeText}
        onStep={step}
      >
        <Row gap="xs" aria-hidden style={styles.scale}>
          {SEVERITY_BANDS.slice(1).map((band) => (
            <View
              key={band.severity}
              style={[
                styles.band,
                band.severity === severity && styles.currentBand,
                { backgroundColor: palette.severityFill[band.severity] },
              ]}
            />
          ))}
        </Row>
        <FieldError message={fitsOtherUnit ? temperatureProblem(words, text, unit) : error} />
        {fitsOtherUnit ? (
          <Button
            kind="tinted"
            label={t('reading.switchUnit', { unit: t(`units.${otherUnit(unit)}`) })}
            onPress={() => onSwitchUnit(otherUnit(unit))}
          />
        ) : (
          <View role="status" style={styles.verdict}>
            {severity ? (
              <SeverityPill severity={severity} />
            ) : (
              <Text variant="small" tone="second">
                {t('form.typeOrStep')}
              </Text>
            )}
          </View>
        )}
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { height: SPACE.gutter },
  band: { flex: 1, height: 6, borderRadius: RADIUS.round, opacity: 0.45 },
  currentBand: { height: 12, opacity: 1 },
  verdict: { minHeight: 26, alignItems: 'center', justifyContent: 'center' },
});
