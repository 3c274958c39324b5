import { type ReactNode, useDeferredValue } from 'react';

/** What can wait a frame, such as the long end of a page. The rest is painted first, so a screen opens sooner. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
