import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';

import { bright, withOpacity } from '../theme/palette';
import { themedStyles, usePalette } from '../theme/theme';
import { COLUMN, PINNED_TEXT_GROWTH, RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { useIsNarrow } from '../theme/useIsNarrow';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useAnnouncement } from './useAnnouncement';

interface Toast {
  message: string;
  /** Something no longer counts. */
  warns?: boolean;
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
  const isNarrow = useIsNarrow();
  const { t } = useTranslation();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, warns, action } = toast;
  const colour = warns ? palette.warning : palette.accent;
  function act() {
    hideToast();
    action?.onPress();
  }
  return (
    <View style={styles.anchor}>
      <Row role="status" style={[styles.toast, warns && styles.warning]}>
        {!isNarrow && <Icon name={warns ? 'warning' : 'check'} colour={colour} />}
        <Text
          variant="smallStrong"
          numberOfLines={3}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <Button kind="tinted" ignoreStrayTap label={action.label} onPress={act} />}
        {/* This end lies over the cards' plus buttons, so a tap meant for one must not be Undo. */}
        <Touch label={t('actions.dismiss')} onPress={hideToast} style={styles.dismiss}>
          <Icon name="close" colour={palette.second} />
        </Touch>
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
  warning: {
    borderColor: bright(palette.warning),
    boxShadow: `0 0 16px ${withOpacity(palette.warning, 0.2)}`,
  },
  message: { flex: 1 },
  dismiss: {
    width: TOUCH_TARGET + SPACE.xs,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
