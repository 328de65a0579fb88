import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that is left in its row. */
  fill?: boolean;
}

export function Stack({ gap, fill, style, ...rest }: StackProps) {
  return <View style={[gap && { gap: SPACE[gap] }, fill && styles.fill, style]} {...rest} />;
}

interface RowProps extends StackProps {
  /** Pushes the ends apart, and moves the last to a new line when large text leaves no room. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 's', fill, spread, wrap, style, ...rest }: RowProps) {
  const gaps = { columnGap: SPACE[gap], rowGap: wrap ? SPACE[gap] : 0 };
  return (
    <View
      style={[
        styles.row,
        gaps,
        fill && styles.fill,
        (spread || wrap) && styles.wrap,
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
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  section: { marginTop: SPACE.xs },
});
