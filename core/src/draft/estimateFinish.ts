import type { DraftRules, DraftState } from '@fcl/core/protocol/draftState';
import { meanOf } from '@fcl/core/statistics';
import { SECOND } from '@fcl/core/time';
import { isPlayedByServer, totalOpenSpots } from './teams';

// Assumed until a room has shown its own pace.
const SHARE_OF_CLOCK_TO_PICK = 0.4;
const SHARE_OF_CLOCK_TO_NOMINATE = 0.2;
const BIDDING_SECONDS = 35;
const BOT_SHARE_OF_TIME = 0.1;
/** How many real picks weigh as much as the assumption. */
const ASSUMPTION_WEIGHT = 3;

type Pace = Pick<DraftRules, 'draftType' | 'pickSeconds'>;

const assumedPickMs = ({ draftType, pickSeconds }: Pace) =>
  SECOND *
  (draftType === 'snake'
    ? pickSeconds * SHARE_OF_CLOCK_TO_PICK
    : pickSeconds * SHARE_OF_CLOCK_TO_NOMINATE + BIDDING_SECONDS);

export const likelyDraftMs = (rules: Pace & { teamCount: number; rosterSize: number }) =>
  Math.round(rules.teamCount * rules.rosterSize * assumedPickMs(rules));

/** When the draft would end if it ran on from now at its pace so far, pauses aside. */
export function estimateFinish(state: DraftState, now: number): number {
  const { rules, teams, picks, playedMs } = state;
  const assumedMs = meanOf(
    teams.map((team) => assumedPickMs(rules) * (isPlayedByServer(state, team) ? BOT_SHARE_OF_TIME : 1)),
  );
  const pickMs = (playedMs + ASSUMPTION_WEIGHT * assumedMs) / (picks.length + ASSUMPTION_WEIGHT);
  return Math.round(now + totalOpenSpots(teams) * pickMs);
}
