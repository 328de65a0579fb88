import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createSignal } from '../../data/async';
import { themedStyles } from '../theme/theme';
import { COLUMN, PINNED_TEXT_GROWTH, RADIUS, SPACE } from '../theme/tokens';
import { IconButton } from './IconTile';
import { Row } from './Layout';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { hideToast } from './Toast';

interface SheetProps {
  title: string;
  onClose(): void;
  /** The main action. It stays clear of the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = 160;
const DRAG_TO_CLOSE = 90;

const DISMISSAL = 300;

/** How many sheets are open, or still on their way out. */
export const useOpenSheets = create(() => 0);

const closing = createSignal();

export const closeSheets = closing.emit;

/** Open for as long as it is rendered. iOS can't show a dialog over it, so ask questions inside it. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);

  useEffect(() => closing.subscribe(onClose), [onClose]);
  useEffect(() => {
    hideToast();
    useOpenSheets.setState((open) => open + 1, true);
    return () => void setTimeout(() => useOpenSheets.setState((open) => open - 1, true), DISMISSAL);
  }, []);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.s)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > DRAG_TO_CLOSE ? onClose() : offset.set(withTiming(0))));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACE.xl }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.s }, position]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row>
                  <Text
                    variant="subheading"
                    role="heading"
                    maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            <ScrollArea>{children}</ScrollArea>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: palette.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN,
    paddingHorizontal: 0,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.s },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
}));
