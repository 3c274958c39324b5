import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { LeaguePlayer, PlayerDetail, RosterPlayer, Squad } from '@fcl/core/protocol/rosters';
import { lineupRightsRefusal } from '@fcl/core/rosters/lineup';
import { lockedRealTeamIds, nextMatchOf } from '@fcl/core/rosters/locks';
import { ghostScores } from '@fcl/core/scoring/ghostScores';
import type { Db } from '@fcl/server/db/database';
import { findById } from '@fcl/server/findById';
import { loadTeam, type League } from '@fcl/server/leagues/league';
import { loadResults, seasonRecordsOf } from '@fcl/server/tournaments/results';
import { loadLeaguePool } from './leaguePool';
import { selectLineupSpots } from './lineups';
import { loadLockedLineup } from './periodLock';
import { loadOwners } from './rosters';

/** A league's pool, with the means to say where any of its players stands. */
async function surveyPool(db: Db, league: League, now: number) {
  const results = await loadResults(db, league.tournamentId);
  const { matches, format } = results;
  const owners = await loadOwners(db, league.id);
  const pool = await loadLeaguePool(db, league, owners.keys());
  const starting = await selectLineupSpots(db, league.id).where('toAt', 'is', null).execute();
  const starterIds = new Set(starting.map(({ playerId }) => playerId));
  const locked = lockedRealTeamIds(matches, format, now);
  const recordOf = seasonRecordsOf(results);
  const realTeamIds = [...new Set(pool.map(({ realTeamId }) => realTeamId))];
  const nextMatches = new Map(realTeamIds.map((id) => [id, nextMatchOf(id, matches, format, now)]));

  const summarise = ({ id, name, realTeamId, role, origin, photoUrl, rank }: PoolPlayer): LeaguePlayer => ({
    id,
    name,
    realTeamId,
    role,
    origin,
    photoUrl,
    rank,
    season: recordOf(id),
    teamId: owners.get(id) ?? null,
    isStarting: starterIds.has(id),
    isLocked: locked.includes(realTeamId),
    nextMatch: nextMatches.get(realTeamId) ?? null,
  });
  const describe = (player: PoolPlayer): RosterPlayer => ({
    ...summarise(player),
    liveLine: nextMatches.get(player.realTeamId)?.totals.get(player.id) ?? null,
  });
  return { pool, matches, owners, summarise, describe };
}

export async function loadLeaguePlayers(db: Db, league: League, now: number): Promise<LeaguePlayer[]> {
  const { pool, summarise } = await surveyPool(db, league, now);
  return pool.map(summarise);
}

export async function loadSquad(
  db: Db,
  league: League,
  teamId: string,
  userId: string,
  now: number,
): Promise<Squad> {
  const team = await loadTeam(db, league.id, teamId);
  const { pool, owners, describe } = await surveyPool(db, league, now);
  return {
    players: pool.filter(({ id }) => owners.get(id) === teamId).map(describe),
    canSetLineup: lineupRightsRefusal(league, team, userId) === null,
    lockedLineup: await loadLockedLineup(db, league, teamId, now),
  };
}

export async function loadPlayerDetail(
  db: Db,
  league: League,
  playerId: string,
  now: number,
): Promise<PlayerDetail> {
  const { pool, matches, describe } = await surveyPool(db, league, now);
  const player = findById(pool, playerId, 'player');
  const history = await db
    .selectFrom('rosterSpots')
    .selectAll()
    .where('leagueId', '=', league.id)
    .where('playerId', '=', playerId)
    .orderBy('fromAt')
    .orderBy('toAt', (order) => order.asc().nullsLast())
    .execute();
  return {
    ...describe(player),
    past: player.past,
    played: matches.flatMap((match) => {
      const totals = match.totals.get(playerId);
      return totals ? { match, totals } : [];
    }),
    history,
    ghostScores: ghostScores(history, matches),
  };
}
