import { mergeChildren } from '../../data/services/children';
import { canMerge } from '../../domain/family/family';
import type { Child } from '../../domain/records';
import { showToast } from '../primitives/Toast';
import { useCaregiver, useWords } from './appContext';
import { useTask } from './useTask';

export function useMerging(child: Child) {
  const { t } = useWords();
  const me = useCaregiver();
  const { run, write } = useTask();
  return {
    canMergeWith: (other: Child) => canMerge(child, other, me) || canMerge(other, child, me),
    merge: (other: Child) =>
      run(async () => {
        await write((tx) => mergeChildren(tx, child.id, other.id));
        showToast({ message: t('merge.done') });
      }),
  };
}
