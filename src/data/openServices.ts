import { DAY } from '../domain/time';
import type { Words } from '../i18n/words';
import { createAssistant } from './assistant/assistant';
import type { Device } from './device/device';
import { purgeDeleted } from './services/housekeeping';
import { createReminders } from './services/reminders';
import { openStore } from './store/store';
import { createMembership } from './sync/membership';
import { SyncEngine } from './sync/SyncEngine';

/** Opens the database and connects what follows from it. The screens and the assistant share one set. */
export async function openServices(device: Device, words: Words) {
  const store = await openStore(device);
  const reminders = createReminders(store, words);
  const sync = new SyncEngine(store);

  function tidyUp() {
    void reminders.rebuild();
    // A purge that fails loses nothing, and runs again on the next return to the app.
    if (Math.abs(device.now() - store.settings.getState().purgedAt) >= DAY)
      store.write(purgeDeleted).catch(() => {});
  }

  store.onRecordsChanged(() => void reminders.rebuild());
  device.onOnlineChange((online) => sync.setOnline(online));
  device.onActiveChange((active) => {
    sync.setActive(active);
    if (active) tidyUp();
  });
  tidyUp();
  void sync.refresh();

  return {
    device,
    store,
    reminders,
    sync,
    family: createMembership(store, sync),
    assistant: createAssistant({ store, words, sync, rebuildReminders: reminders.rebuild }),
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;
