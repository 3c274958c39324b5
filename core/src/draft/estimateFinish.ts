import { RTM_SECONDS } from '@fcl/core/protocol/constants';
import type { DraftRules, DraftState } from '@fcl/core/protocol/draftState';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { meanOf } from '@fcl/core/statistics';
import { SECOND } from '@fcl/core/time';
import { isPlayedByServer, totalOpenSpots } from './teams';

// Assumed until a room has shown its own pace.
const SHARE_OF_CLOCK_TO_PICK = 0.4;
const SHARE_OF_CLOCK_TO_NOMINATE = 0.2;
/** From a lot's first bid to its last, by the smallest raise allowed. The bid clock then runs out once. */
const BIDDING_SECONDS = { byOne: 20, stepped: 14 };
const WINDOWS_PER_CARD = 2;
const BOT_SHARE_OF_TIME = 0.1;
/** How many real picks weigh as much as the assumption. */
const ASSUMPTION_WEIGHT = 3;

type Pace = Pick<DraftRules, 'draftType' | 'pickSeconds' | 'bidSeconds' | 'raises'>;

const assumedPickMs = ({ draftType, pickSeconds, bidSeconds, raises }: Pace) =>
  SECOND *
  (draftType === 'snake'
    ? pickSeconds * SHARE_OF_CLOCK_TO_PICK
    : pickSeconds * SHARE_OF_CLOCK_TO_NOMINATE + BIDDING_SECONDS[raises] + bidSeconds);

export const pickCount = (rules: Pick<LeagueRules, 'teamCount' | 'rosterSize' | 'retentions'>) =>
  rules.teamCount * rules.rosterSize - rules.retentions.length;

export function likelyDraftMs(rules: LeagueRules): number {
  const cards = rules.draftType === 'auction' ? rules.teamCount * rules.rtmCards : 0;
  // Only a change to the usual window counts: the time for bidding allows for that.
  const rtmMs = cards * WINDOWS_PER_CARD * (rules.rtmSeconds - RTM_SECONDS) * SECOND;
  return Math.round(pickCount(rules) * assumedPickMs(rules) + rtmMs);
}

/** When the draft would end if it ran on from now at its pace so far, pauses aside. */
export function estimateFinish(state: DraftState, now: number): number {
  const { rules, teams, picks, playedMs } = state;
  const assumedMs = meanOf(
    teams.map((team) => assumedPickMs(rules) * (isPlayedByServer(state, team) ? BOT_SHARE_OF_TIME : 1)),
  );
  const pickMs = (playedMs + ASSUMPTION_WEIGHT * assumedMs) / (picks.length + ASSUMPTION_WEIGHT);
  return Math.round(now + totalOpenSpots(teams) * pickMs);
}
