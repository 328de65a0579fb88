import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { bright, tint, withOpacity } from '../theme/palette';
import { usePalette } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { useScroller } from './ScrollArea';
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
  const view = useRef<View>(null);
  const scroller = useScroller();
  useEffect(() => {
    if (tone === 'error') scroller?.reveal(view.current, { onlyIfAbove: true });
  }, [scroller, tone]);
  const surface = {
    backgroundColor: tint(palette, colour),
    borderColor: withOpacity(bright(colour), tone === 'error' ? 1 : 0.6),
  };
  return (
    <View ref={view} style={[styles.notice, surface]}>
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
    </View>
  );
}

interface HintProps {
  icon: IconName;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
  children: string;
}

/** A quiet line with an icon. */
export function Hint({ icon, tone = 'second', ...text }: HintProps) {
  return (
    <Row style={styles.hint}>
      <Icon name={icon} colour={usePalette()[tone]} size={17} />
      <Text variant="small" tone={tone} {...text} />
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'flex-start' },
  notice: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
