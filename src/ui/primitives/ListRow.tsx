import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, usePalette } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { cardSurface } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ListRowProps {
  title: string;
  detail?: string | null;
  /** Replaces the title and the detail for a screen reader. */
  label?: string;
  icon?: IconName;
  colour?: string;
  leading?: ReactNode;
  /** Stands at the end of the title's line, or under it when there is no room. */
  aside?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
  /** Makes the row a switch. */
  checked?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  label,
  icon,
  colour,
  leading,
  aside,
  trailing,
  children,
  checked,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const palette = usePalette();
  const content = (
    <>
      {icon ? <IconTile icon={icon} colour={colour} /> : leading}
      <Stack fill>
        <Row spread>
          <Text variant="strong">{title}</Text>
          {aside}
        </Row>
        {!!detail && (
          <Text variant="small" tone="second">
            {detail}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (onPress && <Icon name="forward" colour={palette.muted} size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch
      label={label ?? (detail ? `${title}, ${detail}` : title)}
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    ...cardSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
  },
}));
