import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tint, withOpacity } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text, type Tone } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: 'error' | 'warning';
  title: string;
  body: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'> | null;
  children?: ReactNode;
}

export function Notice({ tone, title, body, icon, action, children }: NoticeProps) {
  const palette = usePalette();
  const colour = palette[tone];
  useAnnouncement(`${title}. ${body}`);
  const surface = {
    backgroundColor: tint(palette, colour),
    borderColor: withOpacity(colour, tone === 'error' ? 1 : 0.5),
  };
  return (
    <Stack gap="s" style={[styles.notice, surface]}>
      <Stack gap="xs" role="alert">
        <Row>
          <Icon name={icon ?? (tone === 'error' ? 'alert' : 'warning')} colour={colour} />
          <Text variant={tone === 'error' ? 'subheading' : 'strong'} tone={tone}>
            {title}
          </Text>
        </Row>
        <Text variant={tone === 'error' ? 'body' : 'small'}>{body}</Text>
      </Stack>
      {children}
      {action && <Button kind="secondary" {...action} />}
    </Stack>
  );
}

/** A quiet line with an icon. */
export function Hint({ icon, tone = 'second', children }: { icon: IconName; tone?: Tone; children: string }) {
  return (
    <Row>
      <Icon name={icon} colour={usePalette()[tone]} size={16} />
      <Text variant="small" tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, borderRadius: RADIUS.card, borderWidth: 1 },
});
