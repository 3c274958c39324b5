import { useDraft } from '@/stores/draft';
import { squadOf } from '@fcl/core/draft/availablePlayers';
import { barsOn } from '@fcl/core/draft/eligibility';
import { describeStanding } from '@fcl/core/rosters/squadRules/describeStanding';
import { tally } from '@fcl/core/rosters/squadRules/tally';
import { useMemo } from 'react';
import { useRoom } from './roomContext';
import { usePicks, useRules } from './selectors';

/** Whom the squad rules keep from this user's team, and why. */
export function useMyBars() {
  const { pool, myTeamId } = useRoom();
  return useDraft(({ state }) => barsOn(state, pool, myTeamId));
}

/** What a team still needs, and how near it is to the overseas limit. Empty without squad rules. */
export function useSquadStanding(teamId: string): string {
  const { pool } = useRoom();
  const [picks, rules] = [usePicks(), useRules()];
  return useMemo(
    () => describeStanding(rules.squadRules, tally(squadOf({ picks, rules }, pool, teamId))),
    [picks, rules, pool, teamId],
  );
}

export const useHasFinalRaise = () =>
  useDraft(({ state: { rules } }) => rules.rtmStyle === 'finalRaise' && rules.rtmCards > 0);
