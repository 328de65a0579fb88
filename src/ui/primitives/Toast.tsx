import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { withOpacity } from '../theme/palette';
import { themedStyles, usePalette } from '../theme/theme';
import { COLUMN, PINNED_TEXT_GROWTH, RADIUS, SPACE } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const SHOWN_FOR = 8000;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (toast: Toast) => useToast.setState({ toast });
export const hideToast = () => useToast.setState({ toast: null });

/** Floats at the foot of its parent. Screens put it above their main button, where a repeated tap can't hit Undo. */
export function ToastHost() {
  const { toast } = useToast();
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, action } = toast;
  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <View style={styles.anchor}>
      <Row role="status" style={styles.toast}>
        <Icon name="check" colour={palette.accent} />
        <Text
          variant="smallStrong"
          numberOfLines={3}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button kind="tinted" ignoreStrayTap label={action.label} onPress={act} />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { ...COLUMN, position: 'absolute', bottom: SPACE.s },
  toast: {
    minHeight: 60,
    padding: 6,
    paddingLeft: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: withOpacity(palette.accent, 0.5),
    backgroundColor: palette.card,
    boxShadow: `0 0 16px ${withOpacity(palette.accent, 0.2)}`,
  },
  message: { flex: 1 },
}));
