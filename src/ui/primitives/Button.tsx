import { ActivityIndicator } from 'react-native';

import { tint, withOpacity } from '../theme/palette';
import { themedStyles, usePalette } from '../theme/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { useIsNarrow } from '../theme/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'primary' | 'secondary' | 'tinted' | 'danger' | 'link';
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row with other buttons. */
  grow?: boolean;
  ignoreStrayTap?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  detail,
  icon,
  disabled,
  busy,
  grow,
  ...touch
}: ButtonProps) {
  const styles = useStyles();
  const { onSolid, text, accent, error, muted } = usePalette();
  const hidesIcon = useIsNarrow() && grow;
  const ink = disabled
    ? muted
    : { primary: onSolid, secondary: text, tinted: accent, danger: error, link: accent }[kind];
  return (
    <Touch
      label={detail ? `${label}, ${detail}` : label}
      {...touch}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.base, styles[disabled ? 'secondary' : kind], grow && styles.grow]}
    >
      <Row>
        {busy ? (
          <ActivityIndicator color={ink} aria-hidden />
        ) : (
          icon && !hidesIcon && <Icon name={icon} colour={ink} size={18} />
        )}
        <Text
          variant={kind === 'link' ? 'smallStrong' : 'strong'}
          colour={ink}
          centred={kind !== 'link'}
          numberOfLines={2}
        >
          {label}
        </Text>
      </Row>
      {!!detail && (
        <Text variant="small" colour={ink} centred>
          {detail}
        </Text>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  base: {
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grow: { flexGrow: 1 },
  primary: {
    backgroundColor: palette.accent,
    borderColor: palette.accent,
    boxShadow: `0 4px 14px ${withOpacity(palette.accent, 0.22)}`,
  },
  secondary: { backgroundColor: palette.field, borderColor: palette.border },
  tinted: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    backgroundColor: tint(palette, palette.accent),
    borderColor: withOpacity(palette.accent, 0.5),
  },
  danger: { backgroundColor: tint(palette, palette.error), borderColor: withOpacity(palette.error, 0.5) },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, borderWidth: 0 },
}));
