import type { CommandOf } from '@fcl/core/protocol/draftCommands';
import {
  type DraftPace,
  draftPaceSchema,
  type DraftRules,
  type DraftState,
} from '@fcl/core/protocol/draftState';
import type { Refusal } from '@fcl/core/refusal';
import { MINUTE, SECOND } from '@fcl/core/time';
import { fullClockMs } from './clock';
import { accept, type Decision, refuse } from './decision';
import { changePause } from './pause';
import { statusRefusal } from './refusals';

const LONGEST_CLOCK_MINUTES = 15;

/** Refuses to replace clocks that were changed elsewhere after the sender had `seen` them. */
export function clocksChangedRefusal(rules: DraftRules, seen: DraftPace | undefined): Refusal | null {
  const names = draftPaceSchema.keyof().options;
  if (names.every((name) => (seen?.[name] ?? rules[name]) === rules[name])) return null;
  const auction =
    rules.draftType === 'auction' ? `, ${rules.bidSeconds} s to bid and ${rules.rtmSeconds} s to match` : '';
  return {
    code: 'changedElsewhere',
    message: `The pace was changed elsewhere: ${rules.pickSeconds} s a turn${auction}.`,
  };
}

export const setClocks = (
  state: DraftState,
  { clocks, seen }: CommandOf<'setClocks'>,
  at: number,
): Decision =>
  refuse(statusRefusal(state, 'paused') ?? clocksChangedRefusal(state.rules, seen)) ??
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
