import { useDraftStore } from '@/stores/draft';
import type { DraftEvent } from '@fcl/core/protocol/draftEvents';
import { useEffect, useState } from 'react';

/** The latest event that `matters`, for `shownMs`. The store is heard directly, since several events may share one drawing. */
export function useRecentEvent(matters: (event: DraftEvent) => boolean, shownMs: number): DraftEvent | null {
  const store = useDraftStore();
  const [event, setEvent] = useState<DraftEvent | null>(null);
  useEffect(
    () =>
      store.subscribe(({ lastEvent }, before) => {
        if (lastEvent && lastEvent !== before.lastEvent && matters(lastEvent)) setEvent(lastEvent);
      }),
    [store, matters],
  );
  useEffect(() => {
    const timer = setTimeout(() => setEvent(null), shownMs);
    return () => clearTimeout(timer);
  }, [event, shownMs]);
  return event;
}
