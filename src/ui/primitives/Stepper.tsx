import { TextInput, useWindowDimensions } from 'react-native';

import { themedStyles, usePalette } from '../theme/theme';
import { mostTextGrowth, TYPE } from '../theme/tokens';
import { IconButton } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  downLabel: string;
  upLabel: string;
  unit: string;
  value: string;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
}

const DIGIT_WIDTH = 32;
const SEPARATOR_WIDTH = 16;

/** A large number that can be typed, or stepped with one thumb. */
export function Stepper({ label, downLabel, upLabel, unit, value, onChangeText, onStep }: StepperProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const growth = mostTextGrowth(TYPE.hero.fontSize);
  const digits = value.replace(/[.,]/g, '').length;
  const width = Math.max(digits, 2) * DIGIT_WIDTH + (value.length - digits) * SEPARATOR_WIDTH;
  return (
    <Row>
      <IconButton icon="minus" label={downLabel} onPress={() => onStep(-1)} />
      <Row fill wrap gap="xs" style={styles.number}>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus
          keyboardAppearance={palette.scheme}
          selectionColor={palette.accent}
          maxFontSizeMultiplier={growth}
          style={[styles.input, { width: width * Math.min(fontScale, growth) }]}
        />
        <Text variant="subheading" tone="second" style={styles.unit}>
          {unit}
        </Text>
      </Row>
      <IconButton icon="add" label={upLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  number: { justifyContent: 'center', alignItems: 'flex-end' },
  input: {
    ...TYPE.hero,
    maxWidth: '100%',
    padding: 0,
    textAlign: 'center',
    color: palette.text,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  unit: { paddingBottom: 6 },
}));
