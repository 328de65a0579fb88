import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useNow } from '../hooks/useNow';

/** What has been read reaches only so far back from the time of reading, so a clock that goes back reads again. */
export function ClockWatch() {
  const queryClient = useQueryClient();
  const now = useNow();
  const previous = useRef(now);
  useEffect(() => {
    if (now < previous.current) void queryClient.invalidateQueries();
    previous.current = now;
  }, [now, queryClient]);
  return null;
}
