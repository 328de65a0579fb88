import { View } from 'react-native';

import { themedStyles } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'colour'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes a far larger target than the knob. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
  return <ListRow {...row} checked={value} onPress={() => onChange(!value)} trailing={track} />;
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.card },
}));
