import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../hooks/appContext';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { CentredMessage, type CentredMessageProps } from '../primitives/CentredMessage';
import { Stack } from '../primitives/Layout';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { usePalette } from '../theme/theme';
import { SPACE } from '../theme/tokens';

interface EmptyStateProps extends CentredMessageProps {
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ children, ...message }: EmptyStateProps) {
  return (
    <Card style={styles.empty}>
      <CentredMessage {...message} />
      {children}
    </Card>
  );
}

interface ErrorStateProps {
  title?: string;
  body?: string;
  onRetry(): void;
}

export function ErrorState({ title, body, onRetry }: ErrorStateProps) {
  const { t } = useWords();
  const heading = title ?? t('states.readFailedTitle');
  useAnnouncement(heading);
  return (
    <Stack role="alert">
      <EmptyState
        icon="alert"
        colour={usePalette().error}
        title={heading}
        body={body ?? t('states.readFailedBody')}
      >
        <Button kind="secondary" icon="renew" label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Stack>
  );
}

/** The outline of what is coming, which is calmer than a spinner for a wait this short. */
export function LoadingState() {
  return (
    <Stack gap="s" accessible role="progressbar" aria-label={useWords().t('states.loading')}>
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={[styles.outline, { opacity }]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: SPACE.xxl },
  outline: { height: 66 },
});
