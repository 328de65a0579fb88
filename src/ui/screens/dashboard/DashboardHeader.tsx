import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { ChildProfile } from '../../../domain/children/profile';
import { badgeFor, type SyncBadge as BadgeKind } from '../../../domain/family/syncStatus';
import { ageAndWeight } from '../../../i18n/childPhrases';
import { badgeText } from '../../../i18n/syncPhrases';
import { ChildAvatar } from '../../components/ChildAvatar';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { useSetting, useWords } from '../../hooks/appContext';
import { useSyncStatus } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { Icon, type IconName } from '../../primitives/Icon';
import { Row, Stack } from '../../primitives/Layout';
import { Text, type Tone } from '../../primitives/Text';
import { Touch } from '../../primitives/Touch';
import { tint } from '../../theme/palette';
import { usePalette } from '../../theme/theme';
import { PINNED_TEXT_GROWTH, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

const BADGE_LOOKS: Record<BadgeKind, [IconName, Tone]> = {
  off: ['phone', 'second'],
  noFamily: ['people', 'second'],
  synced: ['cloudDone', 'second'],
  unproven: ['cloud', 'second'],
  pending: ['cloudUp', 'warning'],
  offline: ['cloudOff', 'warning'],
  notSent: ['cloudAlert', 'error'],
  paused: ['cloudAlert', 'error'],
};

function SyncBadge() {
  const words = useWords();
  const palette = usePalette();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const isNarrow = useIsNarrow();
  if (!status) return null;
  const [icon, tone] = BADGE_LOOKS[badgeFor(status)];
  const text = badgeText(words, status);
  const yieldsToName = isNarrow && !status.enabled;
  return (
    <Touch
      testID="sync-badge"
      label={words.t('sync.badgeLabel', { status: text })}
      onPress={() => navigation.navigate('Family')}
      style={styles.badgeTarget}
    >
      <Row gap="xs" style={[styles.badge, { backgroundColor: tint(palette, palette[tone]) }]}>
        <Icon name={icon} colour={palette[tone]} size={yieldsToName ? 18 : 14} />
        {!yieldsToName && (
          <Text
            variant="smallStrong"
            tone={tone}
            maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
            style={styles.badgeText}
          >
            {text}
          </Text>
        )}
      </Row>
    </Touch>
  );
}

export const DashboardHeader = memo(function DashboardHeader({ child }: { child: ChildProfile }) {
  const words = useWords();
  const facts = ageAndWeight(words, child, useSetting('weightUnit'), useNow());
  return (
    <Row>
      <ChildSwitcher summary={`${child.name}, ${facts}`} style={styles.switcher}>
        <ChildAvatar child={child} />
        <Stack fill>
          <Row gap="xs">
            <Text variant="heading" numberOfLines={1}>
              {child.name}
            </Text>
            <Icon name="down" colour={usePalette().text} />
          </Row>
          <Text variant="small" tone="second" maxFontSizeMultiplier={PINNED_TEXT_GROWTH}>
            {facts}
          </Text>
        </Stack>
      </ChildSwitcher>
      <SyncBadge />
    </Row>
  );
});

const styles = StyleSheet.create({
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: TOUCH_TARGET },
  badgeTarget: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '42%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  badge: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
  badgeText: { fontSize: 12 },
});
