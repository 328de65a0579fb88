import { StyleSheet, View } from 'react-native';

import type { Child } from '../../domain/records';
import { Text } from '../primitives/Text';
import { tint } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface ChildAvatarProps {
  child: Pick<Child, 'name' | 'colour'>;
  large?: boolean;
}

export function ChildAvatar({ child, large }: ChildAvatarProps) {
  const palette = usePalette();
  const colour = palette.children[child.colour] ?? palette.accent;
  const [initial] = Array.from(child.name.toUpperCase());
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        large && styles.large,
        { backgroundColor: tint(palette, colour), borderColor: colour },
      ]}
    >
      <Text variant={large ? 'title' : 'subheading'} colour={colour} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 76, height: 76, borderWidth: 3 },
});
