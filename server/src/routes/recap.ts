import { getDraftResults } from '@fcl/core/protocol/draftResults';
import { route } from '@fcl/server/http/route';
import { resultsCsv } from '@fcl/server/recap/resultsCsv';
import { loadRealTeams } from '@fcl/server/tournaments/tournament';
import type { FastifyInstance } from 'fastify';

export function recapRoutes(app: FastifyInstance): void {
  route(app, getDraftResults, ({ params, userId }) =>
    app.rooms.visit(params.draftId, userId, async ({ seating, state, facts }) =>
      resultsCsv(seating, state, facts.pool, await loadRealTeams(app.context.db, seating.tournamentId)),
    ),
  );
}
