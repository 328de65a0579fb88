import { StyleSheet, View } from 'react-native';

import { tint } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { RADIUS, TOUCH_TARGET } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface IconTileProps {
  icon: IconName;
  colour?: string;
  size?: number;
}

export function IconTile({ icon, colour, size = 40 }: IconTileProps) {
  const palette = usePalette();
  const ink = colour ?? palette.accent;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(palette, ink) }]}>
      <Icon name={icon} colour={ink} size={size > TOUCH_TARGET ? 28 : 20} />
    </View>
  );
}

interface IconButtonProps extends Omit<IconTileProps, 'size'> {
  label: string;
  onPress(): void;
  disabled?: boolean;
  ignoreStrayTap?: boolean;
}

export function IconButton({ icon, colour, ...touch }: IconButtonProps) {
  const { second } = usePalette();
  return (
    <Touch {...touch} style={touch.disabled && styles.disabled}>
      <IconTile icon={icon} colour={colour ?? second} size={TOUCH_TARGET} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
