import { View } from 'react-native';

import { bright, withOpacity } from '../theme/palette';
import { themedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  colour: string;
  /** 1 is full. */
  share: number;
  /** What is about to be added, drawn fainter. */
  added?: number;
}

export function ProgressBar({ label, colour, share, added = 0 }: ProgressBarProps) {
  const filled = Math.min(1, share) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled)}
      style={useStyles().track}
    >
      <View style={{ width: `${filled}%`, backgroundColor: bright(colour) }} />
      <View
        style={{
          width: `${Math.min(100 - filled, added * 100)}%`,
          backgroundColor: withOpacity(bright(colour), 0.4),
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: withOpacity(palette.outline, 0.28),
  },
}));
