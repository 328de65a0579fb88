import { createStore } from 'zustand/vanilla';

import { statusOf } from '../../domain/children/overview';
import { MEDICINES } from '../../domain/records';
import { reminderText } from '../../i18n/dosePhrases';
import type { Words } from '../../i18n/words';
import { coalesced } from '../async';
import type { Reminder } from '../device/device';
import { loadOverviews, loadProfiles } from '../store/childQueries';
import type { Store } from '../store/store';

export function createReminders(store: Store, words: Words) {
  const { notifications, now } = store.device;
  /** Why reminders that were asked for will not come. */
  const health = createStore<{ problem: 'denied' | 'failed' | null }>(() => ({ problem: null }));

  async function plan(): Promise<Reminder[]> {
    const overviews = await store.read(async (db) => loadOverviews(db, await loadProfiles(db), now()));
    return overviews.flatMap((overview) =>
      MEDICINES.flatMap((medicine) => {
        const { child } = overview;
        const { wait, restriction } = statusOf(overview, medicine, words.region, now());
        if (!wait || restriction) return [];
        const text = reminderText(words, child, medicine);
        return { id: `${child.id}:${medicine}`, childId: child.id, at: wait.until, ...text };
      }),
    );
  }

  /** The one place that schedules: it replaces every reminder with what the records now say. */
  const rebuild = coalesced(async () => {
    const wanted = store.settings.getState().remindersEnabled;
    try {
      const permitted = wanted && (await notifications.isPermitted());
      await notifications.replaceAll(permitted ? await plan() : []);
      health.setState({ problem: wanted && !permitted ? 'denied' : null });
    } catch {
      health.setState({ problem: wanted ? 'failed' : null });
    }
  });

  async function setEnabled(remindersEnabled: boolean): Promise<void> {
    if (remindersEnabled) await notifications.askPermission(words.t('reminders.channel'));
    await store.changeSettings({ remindersEnabled });
    await rebuild();
  }

  return { health, rebuild, setEnabled };
}
