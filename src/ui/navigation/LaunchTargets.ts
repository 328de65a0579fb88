import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { LaunchTarget } from '../../data/device/device';
import { useHost } from '../hooks/appContext';
import { useSelectedOverview } from '../hooks/queries';
import { useTask } from '../hooks/useTask';
import { closeSheets } from '../primitives/Sheet';
import type { RootStackParams } from './routes';

const FORMS = { logMedicine: 'LogMedicine', logTemperature: 'LogTemperature' } as const;

/** Follows reminders, quick actions and shortcuts. It is mounted once the navigator is ready for them. */
export function LaunchTargets({ navigation }: { navigation: NavigationContainerRef<RootStackParams> }) {
  const { device, words } = useHost();
  const child = useSelectedOverview()?.child;
  const { changeSettings } = useTask();

  const follow = useEffectEvent((target: LaunchTarget) => {
    closeSheets();
    if (target.to === 'assistant') {
      navigation.dispatch(
        StackActions.push('Assistant', { command: target.command, medicine: target.medicine }),
      );
    } else if (child && target.to === 'child') {
      void changeSettings({ selectedChildId: target.childId });
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    } else if (child && target.to !== 'child') {
      navigation.dispatch(StackActions.push(FORMS[target.to], { childId: child.id }));
    }
  });

  useEffect(() => {
    device.launcher.offerQuickActions({
      logTemperature: words.t('reading.log'),
      logMedicine: words.t('dose.log'),
    });
    return device.launcher.onLaunch((target) => follow(target));
  }, [device, words]);

  return null;
}
