import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle, ViewStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

const regular = 'Inter_400Regular';
const semibold = 'Inter_600SemiBold';
const heavy = 'Inter_800ExtraBold';

export const TYPE = {
  hero: { fontFamily: heavy, fontSize: 48, lineHeight: 56, letterSpacing: -1.5 },
  title: { fontFamily: heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: {
    fontFamily: heavy,
    fontSize: 26,
    lineHeight: 31,
    letterSpacing: -0.7,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: heavy, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caps: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** Numerals and tracked capitals grow less with the phone's text size, so that neither breaks across lines. */
export const mostTextGrowth = (fontSize: number) => (fontSize >= 22 ? 1.3 : fontSize <= 12 ? 1.5 : 2);

/** For text that never scrolls away, which must leave room for a field and the keyboard. */
export const PINNED_TEXT_GROWTH = 1.3;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 16, sheet: 24, round: 999 };
export const TOUCH_TARGET = 48;

/** Keeps lines readable on a tablet. */
export const COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: SPACE.gutter,
} satisfies ViewStyle;
