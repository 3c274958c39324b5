import { clockOffset, serverNow } from '@/api/serverClock';
import { SECOND } from '@fcl/core/time';
import { useCallback, useSyncExternalStore } from 'react';

/** The server's time, in steps that fall on `alignTo`. Call it in the smallest part that shows time. */
export function useServerNow(stepMs = SECOND, alignTo = 0): number {
  const lastStep = useCallback(
    () => alignTo + Math.floor((serverNow() - alignTo) / stepMs) * stepMs,
    [stepMs, alignTo],
  );
  const subscribe = useCallback(
    (redraw: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, lastStep() + stepMs - serverNow());
        redraw();
      };
      tick();
      const unsubscribe = clockOffset.subscribe(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [lastStep, stepMs],
  );
  return useSyncExternalStore(subscribe, lastStep);
}
