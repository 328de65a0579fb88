import { useCallback, useSyncExternalStore } from 'react';

import type { Instant } from '../../domain/records';
import { floorToMinute } from '../../domain/time';
import { useHost } from './appContext';

/**
 * The current minute. It looks each second, because a timer aimed at the next minute would miss a
 * change to the phone's clock, but it renders only when the minute is a new one.
 */
export function useNow(): Instant {
  const { device } = useHost();
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, 1000);
      const unsubscribe = device.onActiveChange(look);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [device],
  );
  return useSyncExternalStore(subscribe, () => floorToMinute(device.now()));
}
