import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Child } from '../../domain/records';
import { useWords } from '../hooks/appContext';
import { IconButton } from '../primitives/IconTile';
import { Row, Stack } from '../primitives/Layout';
import { ScrollArea } from '../primitives/ScrollArea';
import { Text } from '../primitives/Text';
import { hideToast, ToastHost } from '../primitives/Toast';
import { themedStyles } from '../theme/theme';
import { COLUMN, PINNED_TEXT_GROWTH, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { ChildAvatar } from './ChildAvatar';

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays clear of the keyboard and the home bar. */
  footer?: ReactNode;
  /** The tab bar already clears the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

const FocusedToast = () => (useIsFocused() ? <ToastHost /> : null);

export function Screen({ header, footer, aboveTabs, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = aboveTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!aboveTabs}
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <Stack
        fill
        style={{
          paddingTop: insets.top,
          paddingBottom: bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View style={styles.header}>{header}</View>
        <Stack fill>
          {children}
          <FocusedToast />
        </Stack>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Stack>
    </KeyboardAvoidingView>
  );
}

interface StackScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  title: string;
  /** Whom the screen is about. */
  child?: Child;
  subtitle?: string;
}

/** A screen that opens over the tabs. */
export function StackScreen({ title, child, subtitle = child?.name, footer, children }: StackScreenProps) {
  const { t } = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  // The last screen's Undo must not sit over this screen's fields.
  useLayoutEffect(hideToast, []);
  const header = (
    <Row>
      <IconButton icon="close" label={t('actions.close')} onPress={() => navigation.goBack()} />
      <Stack fill>
        <Text
          variant="subheading"
          role="heading"
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            tone="second"
            centred
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          >
            {subtitle}
          </Text>
        )}
      </Stack>
      <View style={styles.corner}>{child && <ChildAvatar child={child} />}</View>
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollArea>{children}</ScrollArea>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { ...COLUMN, paddingVertical: SPACE.m },
  corner: { width: TOUCH_TARGET, alignItems: 'flex-end' },
  footer: { ...COLUMN, gap: SPACE.s, paddingTop: SPACE.s, paddingBottom: SPACE.m },
}));
