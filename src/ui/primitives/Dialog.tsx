import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { themedStyles, usePalette } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { cardSurface } from './Card';
import { CentredMessage } from './CentredMessage';
import type { IconName } from './Icon';
import { useOpenSheets } from './Sheet';
import { useAnnouncement } from './useAnnouncement';

export interface Message {
  title: string;
  body: string;
  tone?: 'accent' | 'warning' | 'error';
  icon?: IconName;
}

/** One with no answer cancels, as Android's back button does. */
type Choice<Answer> = Pick<ButtonProps, 'label' | 'kind'> & { answer?: Answer };

interface OpenDialog extends Message {
  buttons: ButtonProps[];
  cancel(): void;
}

const useQueue = create<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

export function ask<const Answer>(message: Message, choices: Choice<Answer>[]): Promise<Answer | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function close(answer?: Answer) {
      resolve(answer);
      // A moment later, so that a follow-up question takes over the same modal.
      setTimeout(() =>
        useQueue.setState(({ queue }) => ({ queue: queue.filter((other) => other !== dialog) })),
      );
    }
    const buttons = choices.map(({ label, kind = 'secondary', answer }) => ({
      label,
      kind,
      onPress: () => close(answer),
    }));
    const dialog: OpenDialog = { ...message, buttons, cancel: () => close() };
    useQueue.setState(({ queue }) => ({ queue: [...queue, dialog] }));
  });
}

export function DialogHost() {
  const dialog = useQueue(({ queue }) => queue[0]);
  const styles = useStyles();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(dialog?.title);
  // iOS drops a modal that is presented over another, and never tries it again.
  const mustWait = useOpenSheets() > 0;
  if (!dialog || mustWait) return null;
  const { title, body, tone = 'warning', icon = 'warning', buttons, cancel } = dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <View style={[styles.backdrop, { paddingTop: top + SPACE.l, paddingBottom: bottom + SPACE.l }]}>
        <ScrollView
          onAccessibilityEscape={cancel}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <CentredMessage icon={icon} colour={palette[tone]} title={title} body={body} />
          {buttons.map((button, index) => (
            <Button key={index} {...button} />
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: { ...cardSurface(palette), flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: RADIUS.sheet },
  content: { padding: SPACE.gutter, gap: SPACE.s },
}));
