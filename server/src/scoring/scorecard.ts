import type { LeagueScorecard } from '@fcl/core/protocol/scoring';
import { periodMatches } from '@fcl/core/scoring/periods';
import { contributionsOf } from '@fcl/core/scoring/scorePeriod';
import type { Db } from '@fcl/server/db/database';
import { findById } from '@fcl/server/findById';
import type { League } from '@fcl/server/leagues/league';
import { loadLeaguePool } from '@fcl/server/rosters/leaguePool';
import { linesOf, loadResults } from '@fcl/server/tournaments/results';
import { loadSeason } from './season';

/** A match as one league sees it: without excluded franchises' players, and with whom each line scores for. */
export async function loadScorecard(db: Db, league: League, matchId: string): Promise<LeagueScorecard> {
  const { matches } = await loadResults(db, league.tournamentId);
  const match = findById(matches, matchId, 'match');
  const season = await loadSeason(db, league);

  const isInSchedule = season.periods.some((period) => periodMatches(season, period, [match]).length > 0);
  const scoresFor = new Map(
    season.teams.flatMap((team) =>
      contributionsOf(team, isInSchedule ? [match] : []).map(({ playerId }) => [playerId, team.id] as const),
    ),
  );
  const pool = await loadLeaguePool(db, league, scoresFor.keys());
  return {
    match,
    isInSchedule,
    lines: linesOf(match).flatMap(({ innings, position, playerId, ...figures }) => {
      const player = pool.find(({ id }) => id === playerId);
      return player ? { innings, position, player, figures, teamId: scoresFor.get(playerId) ?? null } : [];
    }),
  };
}
