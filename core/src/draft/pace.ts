import type { DraftRules, DraftSetup, DraftState } from '@fcl/core/protocol/draftState';
import { RULES } from '@fcl/core/protocol/leagueRules';

/** The rules that a pause may change. */
export const paceOf = ({ pickSeconds, bidSeconds, rtmSeconds, raises }: DraftRules) => ({
  pickSeconds,
  bidSeconds,
  rtmSeconds,
  raises,
});

/** What a reset keeps of a room's pace: all of it, as far as League Settings can hold it. */
export const paceToKeep = (rules: DraftRules) => ({
  ...paceOf(rules),
  bidSeconds: Math.min(rules.bidSeconds, RULES.bidSeconds.schema.maxValue ?? Infinity),
  rtmSeconds: Math.min(rules.rtmSeconds, RULES.rtmSeconds.schema.maxValue ?? Infinity),
});

/** A mock has no settings to keep its pace in, so after a reset its own state does. */
export const withMockPace = (setup: DraftSetup, state: DraftState): DraftSetup =>
  setup.isMock && state.turn > 0 ? { ...setup, rules: { ...setup.rules, ...paceOf(state.rules) } } : setup;
