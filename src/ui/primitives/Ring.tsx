import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { bright, withOpacity } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { useIsNarrow } from '../theme/useIsNarrow';
import { Icon, type IconName } from './Icon';

interface RingProps {
  /** 1 is closed. */
  share: number;
  colour: string;
  icon: IconName;
  /** A lit disc, which reads from across a dark room where a ring does not. */
  solid?: boolean;
}

const SIZE = 60;
const STROKE = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE };
const LENGTH = 2 * Math.PI * RING.r;

export const Ring = memo(function Ring({ share, colour, icon, solid }: RingProps) {
  const palette = usePalette();
  const side = useIsNarrow() ? 44 : SIZE;
  return (
    <View aria-hidden style={[styles.ring, { width: side, height: side }]}>
      <Svg width={side} height={side} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.drawing}>
        <Circle {...RING} stroke={withOpacity(palette.outline, 0.28)} fill={solid ? colour : 'none'} />
        <Circle
          {...RING}
          stroke={bright(colour)}
          fill="none"
          strokeLinecap="round"
          strokeDasharray={[share * LENGTH, LENGTH]}
        />
      </Svg>
      <Icon name={icon} colour={solid ? palette.onSolid : colour} size={solid ? side / 2 : 22} />
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
