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

  async function plan() {
    const overviews = await store.read(async (db) => loadOverviews(db, await loadProfiles(db), now()));
    const upcoming: Reminder[] = [];
    const stillTrue: string[] = [];
    for (const overview of overviews) {
      for (const medicine of MEDICINES) {
        const { child } = overview;
        const id = `${child.id}:${medicine}`;
        const { wait, restriction } = statusOf(overview, medicine, words.region, now());
        if (restriction) continue;
        if (wait)
          upcoming.push({ id, childId: child.id, at: wait.until, ...reminderText(words, child, medicine) });
        else stillTrue.push(id);
      }
    }
    return { upcoming, stillTrue };
  }

  /** The one place that schedules: it replaces every reminder with what the records now say. */
  const rebuild = coalesced(async () => {
    const wanted = store.settings.getState().remindersEnabled;
    try {
      const permitted = wanted && (await notifications.isPermitted());
      const { upcoming = [], stillTrue = [] } = permitted ? await plan() : {};
      await notifications.replaceAll(upcoming);
      await notifications.dismissAllBut(stillTrue);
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
