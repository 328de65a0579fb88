import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Palette } from '../theme/palette';
import { RADIUS, SPACE } from '../theme/tokens';
import { Section } from './Layout';
import { useScroller } from './ScrollArea';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Spoken and scrolled into view, since Save can be far from the field at fault. */
export function FieldError({ message }: { message?: string | null }) {
  const view = useRef<View>(null);
  const scroller = useScroller();
  useAnnouncement(message);
  useEffect(() => scroller?.reveal(view.current), [scroller, message]);
  if (!message) return null;
  return (
    <View ref={view} role="alert" collapsable={false}>
      <Text variant="smallStrong" tone="error">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  hint?: string | null;
  error?: string | null;
}

export function Field({
  label,
  hint,
  error,
  children,
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }) {
  return (
    <View ref={ref} collapsable={false}>
      <Section title={label}>
        {children}
        <FieldError message={error} />
        {!!hint && !error && (
          <Text variant="small" tone="second">
            {hint}
          </Text>
        )}
      </Section>
    </View>
  );
}

export const fieldSurface = (palette: Palette) =>
  ({
    minHeight: 52,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  }) satisfies ViewStyle;
