import { useWords } from '../../hooks/appContext';
import { useSyncStatus } from '../../hooks/queries';
import { Notice } from '../../primitives/Notice';

export function SyncProblem() {
  const { t } = useWords();
  const status = useSyncStatus();
  if (status?.pausedBy)
    return (
      <Notice
        tone="error"
        icon="cloudAlert"
        title={t('sync.badge.paused')}
        body={t(`sync.paused.${status.pausedBy}`)}
      />
    );
  if (!status?.refused) return null;
  return (
    <Notice
      tone="warning"
      icon="cloudAlert"
      title={t('sync.badge.notSent', { refused: status.refused })}
      body={t('sync.notSentDetail')}
    />
  );
}
