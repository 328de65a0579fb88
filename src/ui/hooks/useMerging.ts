import { mergeChildren } from '../../data/services/children';
import { canMerge, isShared } from '../../domain/family/family';
import type { Child } from '../../domain/records';
import { showToast } from '../primitives/Toast';
import { useCaregiver, useWords } from './appContext';
import { useDialogs } from './useDialogs';
import { useTask } from './useTask';

export function useMerging(child: Child) {
  const { t } = useWords();
  const me = useCaregiver();
  const { run, write } = useTask();
  const { confirm } = useDialogs();

  /** A merge can be undone, but what it has sent to the family can't be called back. */
  async function agreesToShare(other: Child) {
    if (isShared(child, me) === isShared(other, me)) return true;
    const { name } = isShared(child, me) ? other : child;
    return confirm(
      { title: t('merge.shareTitle', { name }), body: t('merge.shareBody'), icon: 'people' },
      t('merge.shareConfirm'),
    );
  }

  return {
    canMergeWith: (other: Child) => canMerge(child, other, me) || canMerge(other, child, me),
    merge: (other: Child) =>
      run(async () => {
        if (!(await agreesToShare(other))) return;
        await write((tx) => mergeChildren(tx, child.id, other.id));
        showToast({ message: t('merge.done') });
      }),
  };
}
