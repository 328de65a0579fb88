import { useRef, useState, type ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { themedStyles, usePalette } from '../theme/theme';
import { mostTextGrowth, SPACE, TYPE } from '../theme/tokens';
import { useIsNarrow } from '../theme/useIsNarrow';
import { fieldSurface } from './Field';
import { IconButton } from './IconTile';
import { Row } from './Layout';
import { useScroller } from './ScrollArea';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
  label: string;
  downLabel: string;
  upLabel: string;
  unit: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onStep(direction: 1 | -1): void;
  /** What the number comes to. It stays in view with the number when the keyboard opens. */
  children: ReactNode;
}

/** As shares of the font size. */
const DIGIT_WIDTH = 2 / 3;
const SEPARATOR_WIDTH = 1 / 3;
const LEAST_WIDTH = 2.6;

/** A large number that can be typed, or stepped with one thumb. */
export function Stepper({
  label,
  downLabel,
  upLabel,
  unit,
  value,
  autoFocus,
  onChangeText,
  onStep,
  children,
}: StepperProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const scroller = useScroller();
  const frame = useRef<View>(null);
  // On focus the number becomes a placeholder, so that typing replaces it. Not selectTextOnFocus:
  // Android selects again when the field widens, and a typed 7.5 would become 5.
  const [valueAtFocus, setValueAtFocus] = useState<string | null>(null);
  const [stepped, setStepped] = useState(false);
  useAnnouncement(stepped ? `${value} ${unit}` : null, { interrupt: true });

  const fontSize = useIsNarrow() ? 34 : TYPE.hero.fontSize;
  const growth = mostTextGrowth(fontSize);
  const digits = value.replace(/[.,]/g, '').length;
  const width = Math.max(digits * DIGIT_WIDTH + (value.length - digits) * SEPARATOR_WIDTH, LEAST_WIDTH);

  function setFocused(focused: boolean) {
    setValueAtFocus(focused ? value : null);
    scroller?.keepInView(focused ? frame.current : null);
  }

  function type(text: string) {
    setValueAtFocus(null);
    setStepped(false);
    onChangeText(text);
  }

  function step(direction: 1 | -1) {
    setStepped(true);
    onStep(direction);
  }

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Row>
        <IconButton icon="minus" ignoreStrayTap label={downLabel} onPress={() => step(-1)} />
        <Row fill wrap gap="xs" style={styles.number}>
          <TextInput
            aria-label={label}
            value={value === valueAtFocus ? '' : value}
            placeholder={value}
            placeholderTextColor={palette.muted}
            onChangeText={type}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            autoFocus={autoFocus}
            inputMode="decimal"
            autoComplete="off"
            keyboardAppearance={palette.scheme}
            selectionColor={palette.accent}
            maxFontSizeMultiplier={growth}
            style={[
              styles.input,
              { fontSize, width: width * fontSize * Math.min(fontScale, growth) + SPACE.xs },
            ]}
          />
          <Text variant="subheading" tone="second" style={styles.unit}>
            {unit}
          </Text>
        </Row>
        <IconButton icon="add" ignoreStrayTap label={upLabel} onPress={() => step(1)} />
      </Row>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: SPACE.s },
  number: { justifyContent: 'center', alignItems: 'flex-end' },
  input: {
    ...fieldSurface(palette),
    // No line height: iOS would put all of the spare room above the digits.
    fontFamily: TYPE.hero.fontFamily,
    letterSpacing: TYPE.hero.letterSpacing,
    maxWidth: '100%',
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    color: palette.text,
  },
  unit: { paddingBottom: 6 },
}));
