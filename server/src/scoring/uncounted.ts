import type { ResponseOf } from '@fcl/core/protocol/endpoint';
import type { getUncountedLines } from '@fcl/core/protocol/scoring';
import { type ScoredMatch, scoreMatch } from '@fcl/core/scoring/season';
import { uncountedLines } from '@fcl/core/scoring/uncountedLines';
import { matchesIn } from '@fcl/core/tournament/periods';
import type { Db } from '@fcl/server/db/database';
import { loadLinesPlayed } from '@fcl/server/feed/lines';
import { findById } from '@fcl/server/findById';
import type { League } from '@fcl/server/leagues/league';
import { loadLeaguePool } from '@fcl/server/rosters/leaguePool';
import { loadResults } from '@fcl/server/tournaments/results';
import { loadSeason } from './season';

/** An abandoned match with what was played of it. */
async function withPlay(db: Db, tournamentId: string, match: ScoredMatch): Promise<ScoredMatch> {
  const lines = await loadLinesPlayed(db, tournamentId, match.id);
  return { ...match, totals: scoreMatch({ ...match, status: 'done' }, lines).totals };
}

export async function loadUncountedLines(
  db: Db,
  league: League,
  { periodId, teamId }: { periodId: string; teamId: string },
): Promise<ResponseOf<typeof getUncountedLines>> {
  const season = await loadSeason(db, league);
  const { lineupSpots } = findById(season.teams, teamId, 'team');
  const results = await loadResults(db, league.tournamentId);
  const matches: ScoredMatch[] = [];
  for (const match of matchesIn(findById(season.periods, periodId, 'period'), results.matches))
    matches.push(match.status === 'abandoned' ? await withPlay(db, league.tournamentId, match) : match);
  const rosterSpots = await db
    .selectFrom('rosterSpots')
    .select(['playerId', 'fromAt', 'toAt'])
    .where((eb) => eb.and({ leagueId: league.id, teamId }))
    .execute();

  const lines = uncountedLines({ rosterSpots, lineupSpots }, matches);
  const playerIds = lines.map(({ playerId }) => playerId);
  const pool = await loadLeaguePool(db, league, playerIds);
  return lines.map(({ playerId, ...line }) => ({ player: findById(pool, playerId, 'player'), ...line }));
}
