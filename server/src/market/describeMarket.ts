import type { MarketView } from '@fcl/core/protocol/market';
import { matchesAhead } from '@fcl/core/scoring/periods';
import type { Db } from '@fcl/server/db/database';
import type { Membership } from '@fcl/server/leagues/membership';
import { loadPeriods } from '@fcl/server/leagues/periods';
import { loadLeaguePool } from '@fcl/server/rosters/leaguePool';
import { loadResults, seasonRecordsOf } from '@fcl/server/tournaments/results';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import { loadMarket } from './market';
import { loadNextRunAt } from './waiverRuns';

/** The market as one manager sees it, with enough about each player to decide on a move. */
export async function describeMarket(db: Db, { league, team }: Membership, now: number): Promise<MarketView> {
  const market = await loadMarket(db, league);
  const ownedIds = market.teams.flatMap(({ playerIds }) => playerIds);
  const pool = await loadLeaguePool(db, league, ownedIds);
  const results = await loadResults(db, league.tournamentId);
  const recordOf = seasonRecordsOf(results);
  const ahead = matchesAhead(await loadPeriods(db, league.id), results.matches, now);
  const realTeams = await loadRealTeams(db, league.tournamentId);
  const codeOf = (realTeamId: string | null) =>
    realTeams.find(({ id }) => id === realTeamId)?.shortCode ?? 'TBC';
  const franchises = new Map(
    realTeams.map(({ id, shortCode }) => {
      const next = ahead.find(({ homeId, awayId }) => homeId === id || awayId === id);
      const nextMatch = next && {
        startAt: next.startAt,
        opponent: codeOf(next.homeId === id ? next.awayId : next.homeId),
      };
      return [id, { franchise: shortCode, nextMatch: nextMatch ?? null }];
    }),
  );

  return {
    ...market,
    leagueId: league.id,
    myTeamId: team.id,
    isCommissioner: league.commissionerId === team.userId,
    timeZone: league.rules.timeZone,
    nextRunAt: await loadNextRunAt(db, league, now),
    hasOpenFixtures: ahead.some(({ homeId, awayId }) => homeId === null || awayId === null),
    players: pool.map((player) => ({
      ...player,
      ...(franchises.get(player.realTeamId) ?? { franchise: '', nextMatch: null }),
      season: recordOf(player.id),
    })),
  };
}
