import * as Notifications from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';
import { Linking } from 'react-native';

import { phoneLauncher } from '../../src/data/device/phoneLauncher';
import { phoneNotifications } from '../../src/data/device/phoneNotifications';

// These show the order and the contents of our calls, not what a phone makes of them.
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'logMedicine' },
  addListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () =>
    ['true', 'stale'].map((identifier) => ({ request: { identifier } })),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const calledAt = (mocked) => mocked.mock.invocationCallOrder[0];

test('the quick action that started the app is followed once, and later launches as they come', () => {
  const targets = [];
  phoneLauncher.onLaunch((target) => targets.push(target))();
  phoneLauncher.onLaunch((target) => targets.push(target));

  QuickActions.addListener.mock.lastCall[0]({ id: 'logTemperature' });
  const reminder = { request: { content: { data: { childId: 'ben' } } } };
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: reminder });
  const [, openLink] = Linking.addEventListener.mock.lastCall;
  openLink({ url: 'feverlight://assistant/eraseEverything' });
  openLink({ url: 'feverlight://assistant/logDose?medicine=ibuprofen' });

  expect(targets).toEqual([
    { to: 'logMedicine' },
    { to: 'logTemperature' },
    { to: 'child', childId: 'ben' },
    { to: 'assistant', command: 'logDose', medicine: 'ibuprofen' },
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [true, null, true],
  [true, { importance: 6 }, true],
  [true, { importance: 2 }, false],
  [false, null, false],
])('with permission %s and the channel %j, reminders can come: %s', async (granted, channel, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await phoneNotifications.isPermitted()).toBe(expected);
});

test('the channel is made before permission is asked, and a new reminder replaces the old one', async () => {
  await phoneNotifications.askPermission('Dose reminders');
  expect(calledAt(Notifications.setNotificationChannelAsync)).toBeLessThan(
    calledAt(Notifications.requestPermissionsAsync),
  );

  await phoneNotifications.replaceAll([
    { id: 'ada:ibuprofen', childId: 'ada', at: 5000, title: 'Ada', body: 'Now' },
  ]);
  const { cancelAllScheduledNotificationsAsync: cancel, scheduleNotificationAsync: schedule } = Notifications;
  expect(calledAt(cancel)).toBeLessThan(calledAt(schedule));
  expect(schedule.mock.lastCall[0]).toMatchObject({
    content: { data: { childId: 'ada' } },
    trigger: { date: 5000, channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0] },
  });
});

test('only the delivered reminders that are no longer true are dismissed', async () => {
  await phoneNotifications.dismissAllBut(['true']);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['stale']]);
});
