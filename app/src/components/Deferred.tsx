import { type ReactNode, useDeferredValue } from 'react';

/** What can wait a frame, such as the long end of a page. The rest is painted first, so a screen opens sooner. */
export function Deferred({ children, meanwhile }: { children: ReactNode; meanwhile?: ReactNode }) {
  return useDeferredValue(true, false) ? children : meanwhile;
}
