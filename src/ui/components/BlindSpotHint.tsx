import type { Child } from '../../domain/records';
import { blindSpotText } from '../../i18n/syncPhrases';
import { useWords } from '../hooks/appContext';
import { useSyncStatus } from '../hooks/queries';
import { useNow } from '../hooks/useNow';
import { Hint } from '../primitives/Notice';

/** Stands beside any answer about a shared child while this phone may lack another's dose. */
export function BlindSpotHint({ child }: { child: Child }) {
  const words = useWords();
  const status = useSyncStatus();
  const now = useNow();
  const text = status && blindSpotText(words, child, status, now);
  if (!text) return null;
  return (
    <Hint icon="cloudOff" tone="warning">
      {text}
    </Hint>
  );
}
