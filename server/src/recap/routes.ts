import { getDraftResults } from '@fcl/core/protocol/draftResults';
import type { FastifyInstance } from 'fastify';
import { route } from '@fcl/server/http/route';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import { resultsCsv } from './resultsCsv';

export function recapRoutes(app: FastifyInstance): void {
  route(app, getDraftResults, ({ params, userId }) =>
    app.rooms.visit(params.draftId, userId, async ({ seating, state, facts }) =>
      resultsCsv(seating, state, facts.pool, await loadRealTeams(app.context.db, seating.tournamentId)),
    ),
  );
}
