import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import type { Locale } from '../../i18n/format';
import type { Device } from './device';

function phoneLocale(): Locale {
  const [{ languageTag, regionCode, decimalSeparator, temperatureUnit }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    tag: languageTag,
    region: regionCode,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    uses24HourClock: uses24hourClock,
  };
}

/** The parts of a device that Expo provides on every platform. */
export const expoDevice = {
  now: () => Date.now(),
  newId: randomUUID,
  locale: phoneLocale(),
  // On Android, a retry that shared the cached connection would lose it when the first try is collected.
  openDatabase: () => openDatabaseAsync('feverlight.db', { useNewConnection: true }),

  onActiveChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    // A launch by Siri begins in the background, so no change is reported.
    if (AppState.currentState === 'background') listener(false);
    return () => subscription.remove();
  },

  onOnlineChange(listener) {
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    const subscription = addNetworkStateListener(report);
    void getNetworkStateAsync().then(report);
    return () => subscription.remove();
  },

  vibrate(event) {
    void notificationAsync(
      event === 'saved' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  },
} satisfies Partial<Device>;
