import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import { parseAssistantLink } from '../../domain/assistant/commands';
import type { Launcher, QuickAction } from './device';

const QUICK_ACTIONS: { id: QuickAction; icon: string }[] = [
  {
    id: 'logTemperature',
    icon: Platform.OS === 'ios' ? 'symbol:thermometer.medium' : 'shortcut_temperature',
  },
  { id: 'logMedicine', icon: Platform.OS === 'ios' ? 'symbol:pills' : 'shortcut_medicine' },
];

// A constant for the life of the process, so it must be acted on once only.
let startingAction = QuickActions.initial;

export const phoneLauncher: Launcher = {
  offerQuickActions(titles) {
    const items = QUICK_ACTIONS.map((action) => ({ ...action, title: titles[action.id] }));
    // Android refuses while no screen is showing. The items from the last launch then stay.
    QuickActions.setItems(items).catch(() => {});
  },

  onLaunch(listener) {
    function fromQuickAction(action?: QuickActions.Action) {
      const known = QUICK_ACTIONS.find(({ id }) => id === action?.id);
      if (known) listener({ to: known.id });
    }

    function fromReminder(response: NotificationResponse | null) {
      const childId = response?.notification.request.content.data?.childId;
      if (typeof childId !== 'string') return;
      clearLastNotificationResponse();
      listener({ to: 'child', childId });
    }

    function fromLink(url: string | null) {
      const link = parseAssistantLink(url ?? '');
      if (link) listener({ to: 'assistant', ...link });
    }

    fromQuickAction(startingAction);
    startingAction = undefined;
    fromReminder(getLastNotificationResponse());
    void Linking.getInitialURL().then(fromLink);

    const subscriptions = [
      QuickActions.addListener(fromQuickAction),
      addNotificationResponseReceivedListener(fromReminder),
      Linking.addEventListener('url', ({ url }) => fromLink(url)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
