import { type LiveDraft, useDraftStore } from '@/stores/draft';
import { useEffect, useEffectEvent } from 'react';

/** Hears of every change of the draft's state, even those that come too fast to be drawn. */
export function useDraftChange(listener: (after: LiveDraft, before: LiveDraft) => void): void {
  const store = useDraftStore();
  const hear = useEffectEvent(listener);
  useEffect(
    () => store.subscribe((after, before) => after.state !== before.state && hear(after, before)),
    [store],
  );
}
