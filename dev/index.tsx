import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createPortal } from 'react-dom';

import { createApp } from '../src/App';
import { expoDevice } from '../src/data/device/expoDevice';
import { openBrowserDatabase } from './standIns/browserDatabase';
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
      openDatabase: openBrowserDatabase,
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

// One tab at a time can use the database. One that is reloading needs a moment to let go.
const explanation = setTimeout(() => {
  document.getElementById('root')?.append(document.querySelector('template')?.content ?? '');
}, 500);

void navigator.locks.request('feverlight-database', () => {
  clearTimeout(explanation);
  document.querySelector('.message')?.remove();
  registerRootComponent(createPreview());
  return new Promise(() => {});
});
