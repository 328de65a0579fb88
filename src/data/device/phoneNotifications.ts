import * as Expo from 'expo-notifications';
import { Linking } from 'react-native';

import type { Notifications } from './device';

const CHANNEL_ID = 'dose-reminders';

Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Local notifications only. The push-token calls would contact Expo's servers, so none is made. */
export const phoneNotifications: Notifications = {
  async isPermitted() {
    const { granted } = await Expo.getPermissionsAsync();
    const channel = await Expo.getNotificationChannelAsync(CHANNEL_ID);
    return granted && channel?.importance !== Expo.AndroidImportance.NONE;
  },

  async askPermission(name) {
    // Android shows no prompt until a channel exists.
    await Expo.setNotificationChannelAsync(CHANNEL_ID, { name, importance: Expo.AndroidImportance.HIGH });
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSettings: () => Linking.openSettings(),

  async replaceAll(reminders) {
    await Expo.cancelAllScheduledNotificationsAsync();
    for (const { id, at, childId, title, body } of reminders) {
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { childId } },
        trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
      });
    }
  },

  async dismissAllBut(ids) {
    for (const { request } of await Expo.getPresentedNotificationsAsync()) {
      if (!ids.includes(request.identifier)) await Expo.dismissNotificationAsync(request.identifier);
    }
  },
};
