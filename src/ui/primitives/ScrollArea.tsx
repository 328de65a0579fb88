import { createContext, useContext, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLUMN, SPACE } from '../theme/tokens';

interface Scroller {
  reveal(view: View | null, options?: { onlyIfAbove: boolean }): void;
  toTop(): void;
  /** Reveals the view again when the keyboard shrinks the area. */
  keepInView(view: View | null): void;
}

const ScrollerContext = createContext<Scroller | null>(null);

export const useScroller = () => useContext(ScrollerContext);

export function ScrollArea({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const frame = useRef({ offset: 0, height: 0 });
  const focused = useRef<View>(null);

  const scroller = useMemo<Scroller>(
    () => ({
      toTop: () => scrollView.current?.scrollTo({ y: 0, animated: false }),
      reveal(view, options) {
        if (!content.current) return;
        view?.measureLayout(content.current, (_left, top, _width, height) => {
          const { offset, height: visible } = frame.current;
          const y = Math.min(top, Math.max(offset, top + height + SPACE.l - visible));
          if (visible > 0 && (options?.onlyIfAbove ? y < offset : y !== offset))
            scrollView.current?.scrollTo({ y });
        });
      },
      keepInView(view) {
        focused.current = view;
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        frame.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        frame.current.height = nativeEvent.layout.height;
        scroller.reveal(focused.current);
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN, gap: SPACE.m, paddingBottom: SPACE.m } });
