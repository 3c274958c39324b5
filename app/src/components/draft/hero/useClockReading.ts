import { useDraft } from '@/stores/draft';
import { useSecondsLeft } from './useSecondsLeft';

export const GOING_ONCE_SECONDS = 6;
const GOING_TWICE_SECONDS = 3;

/** What the draft's clock says; null if there is none. */
export function useClockReading(): { seconds: number; caption: string; isUrgent: boolean } | null {
  const seconds = useSecondsLeft();
  const caption = useDraft(({ state: { pause, lot, rules } }) => {
    if (pause) return 'Paused';
    if (lot) return lot.rtm ? 'to answer' : 'to bid';
    return rules.draftType === 'snake' ? 'to pick' : 'to nominate';
  });
  if (seconds === null) return null;
  const isUrgent = seconds <= GOING_ONCE_SECONDS && caption !== 'Paused';
  const call = seconds <= GOING_TWICE_SECONDS ? 'Going twice' : 'Going once';
  return { seconds, caption: isUrgent && caption === 'to bid' ? call : caption, isUrgent };
}
