import { create } from 'zustand';

import { createSignal } from '../../src/data/async';
import type {
  Device,
  Launcher,
  LaunchTarget,
  Notifications,
  QuickAction,
  Reminder,
} from '../../src/data/device/device';

interface PhoneState {
  notificationsAllowed: boolean;
  reminders: Reminder[];
  quickActions: Partial<Record<QuickAction, string>>;
  lastOutput: string;
}

/** What a phone would do outside the app. The tools show it. */
export const usePhone = create<PhoneState>(() => ({
  notificationsAllowed: true,
  reminders: [],
  quickActions: {},
  lastOutput: '',
}));

const report = (lastOutput: string) => usePhone.setState({ lastOutput });

export const output = {
  vibrate: (event) => report(`Vibrated: ${event}`),
  speak: (text) => report(`Spoke: ${text}`),
  shareMessage: async (text) => report(`Shared: ${text}`),
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? '' : theme;
  },
} satisfies Partial<Device>;

export const notifications: Notifications = {
  isPermitted: async () => usePhone.getState().notificationsAllowed,
  askPermission: async () => report('Asked to allow notifications'),
  openSettings: async () => report('Opened the phone’s settings'),
  replaceAll: async (reminders) => usePhone.setState({ reminders }),
  // The preview has no lock screen.
  dismissAllBut: async () => {},
};

const launches = createSignal<LaunchTarget>();

export const launch = launches.emit;

export const launcher: Launcher = {
  offerQuickActions: (quickActions) => usePhone.setState({ quickActions }),
  onLaunch: launches.subscribe,
};
