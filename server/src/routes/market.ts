import { listAttention } from '@fcl/core/protocol/attention';
import { getMarket } from '@fcl/core/protocol/market';
import { route } from '@fcl/server/http/route';
import { loadAttention } from '@fcl/server/market/attention';
import { loadMarket } from '@fcl/server/market/market';
import { loadNextRunAt } from '@fcl/server/market/waiverRuns';
import { loadLeaguePool } from '@fcl/server/rosters/leaguePool';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import type { FastifyInstance } from 'fastify';

export function marketRoutes(app: FastifyInstance): void {
  const { db, clock } = app.context;

  route(app, listAttention, ({ userId }) => loadAttention(db, userId, clock.now()));

  route(app, getMarket, async ({ league, team, userId }) => {
    const realTeams = await loadRealTeams(db, league.tournamentId);
    const shortCodes = new Map(realTeams.map(({ id, shortCode }) => [id, shortCode]));
    const market = await loadMarket(db, league);
    const ownedIds = market.teams.flatMap(({ playerIds }) => playerIds);
    const pool = await loadLeaguePool(db, league, ownedIds);
    return {
      ...market,
      leagueId: league.id,
      myTeamId: team.id,
      isCommissioner: league.commissionerId === userId,
      timeZone: league.rules.timeZone,
      nextRunAt: await loadNextRunAt(db, league, clock.now()),
      players: pool.map((player) => ({ ...player, franchise: shortCodes.get(player.realTeamId) ?? '' })),
    };
  });
}
