import { themedStyles, usePalette } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { fieldSurface } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface FieldButtonProps {
  label: string;
  icon: IconName;
  value: string;
  aside?: string | null;
  onPress(): void;
}

/** A field whose value is chosen somewhere else: in a sheet or a picker. */
export function FieldButton({ label, icon, value, aside, onPress }: FieldButtonProps) {
  const palette = usePalette();
  return (
    <Touch label={`${label}: ${value}`} onPress={onPress} style={useStyles().field}>
      <Icon name={icon} colour={palette.accent} />
      <Row spread fill>
        <Text variant="strong">{value}</Text>
        <Text variant="small" tone="second">
          {aside}
        </Text>
      </Row>
      <Icon name="forward" colour={palette.second} size={18} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    ...fieldSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.m,
  },
}));
