import type { Totals } from '@fcl/core/cricket/figures';
import type { UncountedReason } from '@fcl/core/protocol/scoring';
import { coversStart, type LineupSpot } from '@fcl/core/rosters/spots';
import type { ScoredMatch } from './season';

interface TeamHistory {
  rosterSpots: readonly LineupSpot[];
  lineupSpots: readonly LineupSpot[];
}

const coversPlayer = (spots: readonly LineupSpot[], playerId: string, startAt: number) =>
  spots.some((spot) => spot.playerId === playerId && coversStart(spot, startAt));

function whyUncounted(team: TeamHistory, playerId: string, match: ScoredMatch): UncountedReason | null {
  const { startAt, status } = match;
  if (!coversPlayer(team.rosterSpots, playerId, startAt))
    return coversPlayer(team.rosterSpots, playerId, Infinity) ? 'notYetOwned' : null;
  if (status === 'abandoned') return 'abandoned';
  return coversPlayer(team.lineupSpots, playerId, startAt) ? null : 'benched';
}

/** The figures that did not score for a team, by those whom it owned at the match's start or owns now. */
export function uncountedLines(team: TeamHistory, matches: readonly ScoredMatch[]) {
  const lines: { playerId: string; match: ScoredMatch; totals: Totals; reason: UncountedReason }[] = [];
  for (const match of matches) {
    for (const [playerId, totals] of match.totals) {
      const reason = whyUncounted(team, playerId, match);
      if (reason) lines.push({ playerId, match, totals, reason });
    }
  }
  return lines;
}
