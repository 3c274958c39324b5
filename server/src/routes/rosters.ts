import { DONE } from '@fcl/core/protocol/fields';
import { getLeaguePlayers, getPlayerDetail, getSquad, putLineup } from '@fcl/core/protocol/rosters';
import { route } from '@fcl/server/http/route';
import { loadLeaguePlayers, loadPlayerDetail, loadSquad } from '@fcl/server/rosters/players';
import { setLineup } from '@fcl/server/rosters/setLineup';
import type { FastifyInstance } from 'fastify';

export function rosterRoutes(app: FastifyInstance): void {
  const { db, clock } = app.context;
  route(app, getLeaguePlayers, ({ league }) => loadLeaguePlayers(db, league, clock.now()));
  route(app, getPlayerDetail, ({ league, params }) =>
    loadPlayerDetail(db, league, params.playerId, clock.now()),
  );
  route(app, getSquad, ({ league, params, userId }) =>
    loadSquad(db, league, params.teamId, userId, clock.now()),
  );
  route(app, putLineup, async ({ params, body, userId }) => {
    await setLineup(app.context, { ...params, ...body, userId });
    return DONE;
  });
}
