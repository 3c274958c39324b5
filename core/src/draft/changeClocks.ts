import { type DraftPace, draftPaceSchema, type DraftState } from '@fcl/core/protocol/draftState';
import { MINUTE, SECOND } from '@fcl/core/time';
import { fullClockMs } from './clock';
import { accept, type Decision, refuse } from './decision';
import { changePause } from './pause';
import { statusRefusal } from './refusals';

const LONGEST_CLOCK_MINUTES = 15;

export const setClocks = (state: DraftState, clocks: DraftPace, at: number): Decision =>
  refuse(statusRefusal(state, 'paused')) ??
  accept({ type: 'clocksChanged', at, clocks, was: draftPaceSchema.parse(state.rules) });

/** A frozen clock whose length was changed starts again at the new length; any other keeps what it had. */
export function afterClocksChanged(state: DraftState, clocks: DraftPace): DraftState {
  const next = {
    ...state,
    rules: { ...state.rules, ...clocks, raises: clocks.raises ?? state.rules.raises },
  };
  return fullClockMs(next) === fullClockMs(state)
    ? next
    : changePause(next, { remainingMs: fullClockMs(next) });
}

const remainingWith = ({ pause }: DraftState, seconds: number) =>
  (pause?.remainingMs ?? 0) + seconds * SECOND;

export function addTime(state: DraftState, seconds: number, at: number): Decision {
  if (remainingWith(state, seconds) > LONGEST_CLOCK_MINUTES * MINUTE) {
    return refuse({
      code: 'clockTooLong',
      message: `A clock holds at most ${LONGEST_CLOCK_MINUTES} minutes.`,
    });
  }
  return refuse(statusRefusal(state, 'paused')) ?? accept({ type: 'timeAdded', at, seconds });
}

export const afterTimeAdded = (state: DraftState, seconds: number): DraftState =>
  changePause(state, { remainingMs: remainingWith(state, seconds) });
