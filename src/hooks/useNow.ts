import { useEffect, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';

const TICK_INTERVAL_MS = 10_000;

/** Server time. Ticks on multiples of 10 s, so a change at a whole minute shows on time. */
export function useNow(): number {
  const { clock, gateways } = useRuntime();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime() {
      const time = clock.getTime();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(updateTime, TICK_INTERVAL_MS - (time % TICK_INTERVAL_MS));
    }
    const stopWatchingOffset = clock.watchOffset(updateTime);
    const stopWatchingForeground = gateways.system.watchForeground(updateTime);

    return () => {
      clearTimeout(timer);
      stopWatchingOffset();
      stopWatchingForeground();
    };
  }, [clock, gateways]);

  return now;
}
