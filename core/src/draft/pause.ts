import { SELF_RESUME_MS } from '@fcl/core/protocol/constants';
import type { EventOf } from '@fcl/core/protocol/draftEvents';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { fullClockMs, playedMsAt, startClock } from './clock';
import { accept, type Decision, refuse } from './decision';
import { statusRefusal } from './refusals';
import type { Actor } from './room';

export const pause = (state: DraftState, at: number): Decision =>
  refuse(statusRefusal(state, 'live')) ?? accept({ type: 'pause', at, reason: 'commissioner' });

/** Stops whatever was running when the server went away: a clock, or the wait to resume after an earlier outage. */
export const pauseForOutage = (state: DraftState, at: number): Decision =>
  state.status === 'live' || state.pause?.resumeAt
    ? accept({ type: 'pause', at, reason: 'outage' })
    : accept();

/** Whether an outage's pause is waiting for managers, and more than half of them are back. */
export function isReadyToResume({ pause, teams }: DraftState, presentTeamIds: ReadonlySet<string>): boolean {
  if (pause?.reason !== 'outage' || pause.resumeAt !== null) return false;
  const managed = teams.filter(({ isBot }) => !isBot);
  return managed.filter(({ id }) => presentTeamIds.has(id)).length > managed.length / 2;
}

export const scheduleResume = (
  state: DraftState,
  at: number,
  presentTeamIds: ReadonlySet<string>,
): Decision =>
  isReadyToResume(state, presentTeamIds)
    ? accept({ type: 'resumeScheduled', at, resumeAt: at + SELF_RESUME_MS })
    : accept();

/** Turns an outage's pause into one that only the commissioner lifts. */
export const hold = ({ pause }: DraftState, at: number): Decision =>
  pause?.reason === 'outage'
    ? accept({ type: 'hold', at })
    : refuse({ code: 'nothingToHold', message: 'The draft is not about to resume by itself.' });

export function resume({ pause }: DraftState, actor: Actor, at: number): Decision {
  if (!pause) return refuse({ code: 'draftNotPaused', message: 'The draft is not paused.' });
  const byCommissioner = actor.role === 'commissioner';
  if (!byCommissioner && at < (pause.resumeAt ?? Infinity)) {
    return refuse({ code: 'pauseHeld', message: 'Only the commissioner can resume now.' });
  }
  return accept({ type: 'resume', at, byCommissioner });
}

export function afterPause(state: DraftState, { at, reason }: EventOf<'pause'>): DraftState {
  const { clock } = state;
  const leftMs = clock ? Math.max(0, clock.deadlineAt - at) : (state.pause?.remainingMs ?? 0);
  const isOutage = reason === 'outage';
  return {
    ...state,
    status: 'paused',
    clock: null,
    playedMs: isOutage ? state.playedMs : playedMsAt(state, at),
    pause: { reason, remainingMs: isOutage ? Math.max(leftMs, fullClockMs(state)) : leftMs, resumeAt: null },
  };
}

export const afterResume = ({ isCalled: _, ...state }: DraftState, at: number): DraftState =>
  startClock({ ...state, status: 'live', pause: null }, at, state.pause?.remainingMs);

export const changePause = (state: DraftState, change: Partial<DraftState['pause']>): DraftState => ({
  ...state,
  pause: state.pause && { ...state.pause, ...change },
});
