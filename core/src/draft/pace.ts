import type { DraftRules } from '@fcl/core/protocol/draftState';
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
