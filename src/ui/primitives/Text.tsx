import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { themedStyles } from '../theme/theme';
import { mostTextGrowth, TYPE } from '../theme/tokens';

export type Tone = 'text' | 'second' | 'muted' | 'accent' | 'warning' | 'error';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  /** For the colours that depend on data: a medicine's, a severity's or a child's. */
  colour?: string;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', colour, centred, style, ...rest }: TextProps) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={mostTextGrowth(TYPE[variant].fontSize)}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        centred && styles.centred,
        !!colour && { color: colour },
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  ...TYPE,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  text: { color: palette.text },
  second: { color: palette.second },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  warning: { color: palette.warning },
  error: { color: palette.error },
}));
