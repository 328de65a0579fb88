import { StyleSheet, View } from 'react-native';

import { tint } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Text } from './Text';

interface PillProps {
  text: string;
  colour: string;
  dot: string;
}

export function Pill({ text, colour, dot }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tint(usePalette(), dot) }]}>
      <View style={[styles.dot, { backgroundColor: dot }]} />
      <Text variant="smallStrong" colour={colour}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
});
