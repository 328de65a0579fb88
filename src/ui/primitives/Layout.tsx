import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Text } from './Text';

const GAPS = StyleSheet.create({
  xs: { gap: SPACE.xs },
  s: { gap: SPACE.s },
  m: { gap: SPACE.m },
  l: { gap: SPACE.l },
});

interface StackProps extends ViewProps {
  gap?: keyof typeof GAPS;
  /** Takes the room that is left in its row. */
  fill?: boolean;
}

export function Stack({ gap, fill, style, ...rest }: StackProps) {
  return <View style={[gap && GAPS[gap], fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  /** Pushes the ends apart, and moves the last to a new line when large text leaves no room. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 's', fill, spread, wrap, style, ...rest }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        GAPS[gap],
        fill && styles.fill,
        wrap ? styles.wrap : styles.tightLines,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Stack gap="s" style={styles.section}>
      <Text variant="caps" tone="accent" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  tightLines: { rowGap: 0 },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fill: { flex: 1 },
  section: { marginTop: SPACE.xs },
});
