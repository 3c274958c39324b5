import { DONE } from '@fcl/core/protocol/fields';
import * as api from '@fcl/core/protocol/waivers';
import { route } from '@fcl/server/http/route';
import { loadClaimResults, loadPendingClaims } from '@fcl/server/market/claims';
import { cancelClaim, placeClaim } from '@fcl/server/waivers/claims';
import type { FastifyInstance } from 'fastify';

export function waiverRoutes(app: FastifyInstance): void {
  const { context } = app;

  route(app, api.listClaims, async ({ league, team }) => ({
    pending: await loadPendingClaims(context.db, league.id, team.id),
    results: await loadClaimResults(context.db, team.id),
  }));

  route(app, api.placeClaim, ({ team, body: { leagueId, ...terms } }) => placeClaim(context, team, terms));

  route(app, api.cancelClaim, async ({ params, userId }) => {
    await cancelClaim(context, params.id, userId);
    return DONE;
  });
}
