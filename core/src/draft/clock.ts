import type { DraftState } from '@fcl/core/protocol/draftState';
import { SECOND } from '@fcl/core/time';

/** The whole length of the clock that the draft is on: pick or nomination, bid, or Right to Match. */
export function fullClockMs({ lot, rules }: Pick<DraftState, 'lot' | 'rules'>): number {
  if (!lot) return rules.pickSeconds * SECOND;
  return (lot.rtm ? rules.rtmSeconds : rules.bidSeconds) * SECOND;
}

export const playedMsAt = ({ playedMs, clock }: DraftState, at: number) =>
  playedMs + (clock ? Math.max(0, at - clock.startedAt) : 0);

export const startClock = (state: DraftState, at: number, ms = fullClockMs(state)): DraftState => ({
  ...state,
  clock: { startedAt: at, deadlineAt: at + ms },
  playedMs: playedMsAt(state, at),
});

/** Opens a new turn that waits, on a full clock, for the commissioner to resume. */
export const pauseOnFullClock = (state: DraftState): DraftState => ({
  ...state,
  status: 'paused',
  turn: state.turn + 1,
  pause: { reason: 'commissioner', remainingMs: fullClockMs(state), resumeAt: null },
});
