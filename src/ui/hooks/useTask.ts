import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { undoChanges, type EntryChange } from '../../data/services/entries';
import { WriteRefused } from '../../data/services/refusals';
import type { Settings } from '../../data/store/settings';
import type { Store } from '../../data/store/store';
import { ServerError } from '../../data/sync/FamilyServer';
import { showToast } from '../primitives/Toast';
import { useServices, useWords } from './appContext';
import { untilReread } from './queries';
import { useDialogs } from './useDialogs';

type UsualCause = 'write' | 'file';

const NOTICEABLE_WAIT = 200;

/** How a screen changes things: one task at a time, and no failure in silence. */
export function useTask() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { t } = useWords();
  const { tell } = useDialogs();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function explain(error: unknown, usualCause: UsualCause): string {
    if (error instanceof WriteRefused) return t(`failure.${error.reason}`);
    return error instanceof ServerError ? t(`family.problem.${error.problem}`) : t(`failure.${usualCause}`);
  }

  const report = (error: unknown, usualCause: UsualCause = 'write') =>
    void tell({ title: t('failure.title'), body: explain(error, usualCause), tone: 'error' });

  async function run(task: () => Promise<unknown>, usualCause?: UsualCause): Promise<void> {
    if (running.current) return;
    running.current = true;
    const spinner = setTimeout(setBusy, NOTICEABLE_WAIT, true);
    try {
      await task();
    } catch (error) {
      report(error, usualCause);
    }
    running.current = false;
    clearTimeout(spinner);
    setBusy(false);
  }

  /** Resolves once the screens know of the write, so that no form closes onto a stale "Allowed now". */
  const write: Store['write'] = async (work) => {
    const result = await services.store.write(work);
    await untilReread(queryClient);
    return result;
  };

  return {
    busy,
    run,
    write,
    change: (work: Parameters<Store['write']>[0]) => run(() => write(work)),
    changeSettings: (changes: Partial<Settings>) => services.store.changeSettings(changes).catch(report),

    /** `entry` names what was saved or removed, and `name` the child. */
    offerUndo(changes: EntryChange[], names: { entry: string; name: string }) {
      const toast = (made: EntryChange[], otherwise: string) =>
        made.every(({ removes }) => removes)
          ? { message: t('form.removed', names), warns: true }
          : { message: otherwise };
      async function undo() {
        const undone = await write((tx) => undoChanges(tx, changes));
        const redo = () => void run(() => write((tx) => undoChanges(tx, undone)));
        showToast({
          ...toast(undone, t('form.undone')),
          action: { label: t('actions.redo'), onPress: redo },
        });
      }
      showToast({
        ...toast(changes, t('form.saved', names)),
        action: { label: t('actions.undo'), onPress: () => void run(undo) },
      });
    },
  };
}
