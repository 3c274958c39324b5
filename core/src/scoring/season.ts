import type { CategoryId } from '@fcl/core/cricket/categories';
import { type Figures, inningsTotals, sumTotals, type Totals } from '@fcl/core/cricket/figures';
import type { Match } from '@fcl/core/protocol/cricket';
import type { CategoryWeights } from '@fcl/core/protocol/rules/scoringRules';
import type { Period } from '@fcl/core/protocol/schedule';
import type { MatchScore } from '@fcl/core/protocol/scoring';
import type { LineupSpot } from '@fcl/core/rosters/spots';

export interface SeasonTeam {
  id: string;
  lineupSpots: readonly LineupSpot[];
}

/** All that a league brings to scoring. */
export interface Season {
  /** In draft order. */
  teams: readonly SeasonTeam[];
  /** In order of start. */
  periods: readonly Period[];
  categories: readonly CategoryId[];
  weights?: CategoryWeights;
  draftEndedAt: number | null;
}

/** What one player did in one innings of a match. */
export interface PlayerLine extends Figures {
  playerId: string;
  innings: number;
}

export interface ScoredMatch extends MatchScore {
  /** By player. Empty unless the match has figures that count. */
  totals: ReadonlyMap<string, Totals>;
  /** When its result came in. */
  resultAt: number | null;
}

export const isCounted = ({ status }: Pick<Match, 'status'>) => status === 'live' || status === 'done';

export function scoreMatch(
  match: MatchScore,
  lines: readonly PlayerLine[],
  resultAt: number | null = null,
): ScoredMatch {
  const totals = new Map<string, Totals>();
  for (const line of isCounted(match) ? lines : []) {
    const earlier = totals.get(line.playerId);
    totals.set(line.playerId, sumTotals([inningsTotals(line), ...(earlier ? [earlier] : [])]));
  }
  return { ...match, totals, resultAt };
}
