import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createPortal } from 'react-dom';

import { createApp } from '../src/App';
import { expoDevice } from '../src/data/device/expoDevice';
import { BrowserDateField } from './standIns/BrowserDateField';
import { browserFiles } from './standIns/browserFiles';
import { movableNow } from './standIns/clock';
import { launcher, notifications, output } from './standIns/phone';
import { Tools } from './tools/Tools';

function createPreview() {
  const { App, services } = createApp({
    device: {
      ...expoDevice,
      ...output,
      now: movableNow,
      notifications,
      launcher,
      files: browserFiles,
      openFamilyServer: async () => (await import('./standIns/emulatorProject')).openEmulatorProject(),
    },
    DateField: BrowserDateField,
    assistant: /Android/.test(navigator.userAgent) ? 'androidShortcuts' : 'siri',
  });
  const beside = document.getElementById('tools');
  return function Preview() {
    return (
      <>
        <App />
        {beside && createPortal(<Tools services={services} />, beside)}
      </>
    );
  };
}

function SecondTab() {
  return (
    <main className="message">
      <h1>Feverlight is open in another tab</h1>
      <p>One tab at a time can use its database. Close the other tab, and this one takes over.</p>
      <p>For a second phone, use a private window or another browser profile.</p>
    </main>
  );
}

const LOCK = 'feverlight-database';
// A tab that is reloading needs a moment to let go.
const patience = AbortSignal.timeout(1000);

navigator.locks
  .request(LOCK, { signal: patience }, () => {
    registerRootComponent(createPreview());
    return new Promise(() => {});
  })
  .catch((error) => {
    if (error !== patience.reason) throw error;
    registerRootComponent(SecondTab);
    void navigator.locks.request(LOCK, () => location.reload());
  });
