import { registerRootComponent } from 'expo';
import * as Speech from 'expo-speech';
import { Appearance, Platform, Share } from 'react-native';

import { serveAssistant } from './modules/assistant';
import { createApp } from './src/App';
import { expoDevice } from './src/data/device/expoDevice';
import { phoneFiles } from './src/data/device/phoneFiles';
import { phoneLauncher } from './src/data/device/phoneLauncher';
import { phoneNotifications } from './src/data/device/phoneNotifications';
import { configuredServer } from './src/data/firebase/configuredServer';
import { NativeDateField } from './src/ui/device/NativeDateField';

const { App, services } = createApp({
  device: {
    ...expoDevice,
    notifications: phoneNotifications,
    files: phoneFiles,
    launcher: phoneLauncher,
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    speak: (text) => void Speech.stop().then(() => Speech.speak(text, { language: 'en' })),
    shareMessage: (message) => Share.share({ message }),
    openFamilyServer: configuredServer,
  },
  DateField: NativeDateField,
  assistant: Platform.OS === 'ios' ? 'siri' : 'androidShortcuts',
});

serveAssistant(async (request) => (await services()).assistant(request));
registerRootComponent(App);
