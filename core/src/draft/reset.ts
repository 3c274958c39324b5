import type { DraftState } from '@fcl/core/protocol/draftState';
import { accept, type Decision, refuse } from './decision';
import { NEW_DRAFT, withSetup } from './lobby';
import { statusRefusal } from './refusals';

export const reset = (state: DraftState, at: number): Decision =>
  refuse(statusRefusal(state, 'paused', 'done')) ?? accept({ type: 'reset', at });

/** Back to the lobby. Turn numbers run on, so that no command from before the reset can land after it. */
export const afterReset = ({ turn, rules, teams, isMock }: DraftState): DraftState =>
  withSetup({ ...NEW_DRAFT, turn: turn + 1 }, { rules, seats: teams, isMock });
