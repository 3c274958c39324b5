import { useServerNow } from '@/hooks/useServerNow';
import { useDraft } from '@/stores/draft';
import { SECOND } from '@fcl/core/time';

/** Redraws its caller each second, so keep that small. */
export const useSecondsUntil = (instant: number) =>
  Math.max(0, (instant - useServerNow(SECOND, instant)) / SECOND);

/** On the draft's clock, running or frozen; null if there is none. */
export function useSecondsLeft(): number | null {
  const deadlineAt = useDraft(({ state }) => state.clock?.deadlineAt);
  const frozenMs = useDraft(({ state }) => (state.isCalled ? undefined : state.pause?.remainingMs));
  const running = useSecondsUntil(deadlineAt ?? 0);
  if (frozenMs !== undefined) return Math.ceil(frozenMs / SECOND);
  return deadlineAt === undefined ? null : running;
}
