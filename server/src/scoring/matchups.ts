import type { ResponseOf } from '@fcl/core/protocol/endpoint';
import type { getContributions, PeriodTable } from '@fcl/core/protocol/scoring';
import { currentPeriod, periodMatches } from '@fcl/core/scoring/periods';
import { contributionsOf } from '@fcl/core/scoring/scorePeriod';
import { periodTableOf } from '@fcl/core/scoring/standings';
import type { Db } from '@fcl/server/db/database';
import { findById } from '@fcl/server/findById';
import type { League } from '@fcl/server/leagues/league';
import { loadLeaguePool } from '@fcl/server/rosters/leaguePool';
import { loadResults } from '@fcl/server/tournaments/results';
import { loadSeason } from './season';

export async function loadPeriodTable(
  db: Db,
  league: League,
  now: number,
  periodId?: string,
): Promise<PeriodTable | null> {
  const season = await loadSeason(db, league);
  const { matches } = await loadResults(db, league.tournamentId);
  const period = periodId
    ? findById(season.periods, periodId, 'period')
    : currentPeriod(season, matches, now);
  return period ? periodTableOf(season, period, matches) : null;
}

export async function loadContributions(
  db: Db,
  league: League,
  { periodId, teamId }: { periodId: string; teamId: string },
): Promise<ResponseOf<typeof getContributions>> {
  const season = await loadSeason(db, league);
  const { matches } = await loadResults(db, league.tournamentId);
  const ownMatches = periodMatches(season, findById(season.periods, periodId, 'period'), matches);
  const lines = contributionsOf(findById(season.teams, teamId, 'team'), ownMatches);
  const scorerIds = lines.map(({ playerId }) => playerId);
  const pool = await loadLeaguePool(db, league, scorerIds);
  return lines.map(({ playerId, ...line }) => ({ player: findById(pool, playerId, 'player'), ...line }));
}
