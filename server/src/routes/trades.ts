import * as api from '@fcl/core/protocol/trades';
import { termsOfOffer } from '@fcl/core/trades/offer';
import { route } from '@fcl/server/http/route';
import { requireCommissioner } from '@fcl/server/leagues/membership';
import { actOnTrade, atDesk } from '@fcl/server/trades/desk';
import { accept, propose, reject, withdraw } from '@fcl/server/trades/offers';
import { override, vote } from '@fcl/server/trades/review';
import { listTrades, viewOf } from '@fcl/server/trades/views';
import type { FastifyInstance } from 'fastify';

export function tradeRoutes(app: FastifyInstance): void {
  const { context } = app;

  route(app, api.listTrades, ({ team }) => listTrades(context.db, team, context.clock.now()));

  route(app, api.proposeTrade, async ({ team, body: { leagueId, ...offer } }) => {
    const terms = termsOfOffer(team.id, offer);
    return viewOf(await atDesk(context, leagueId, (desk) => propose(desk, terms)), [], team.id);
  });

  route(app, api.acceptTrade, (call) =>
    actOnTrade(context, call, (desk, offer, team) => accept(desk, offer, team, call.body.drops)),
  );

  route(app, api.rejectTrade, (call) => actOnTrade(context, call, reject));

  route(app, api.cancelTrade, (call) => actOnTrade(context, call, withdraw));

  route(app, api.voteOnTrade, (call) =>
    actOnTrade(context, call, (desk, trade, team) => vote(desk, trade, team, call.body.veto)),
  );

  route(app, api.overrideTrade, (call) =>
    actOnTrade(context, call, (desk, trade, team) => {
      requireCommissioner(desk.league, call.userId);
      return override(desk, trade, team, call.body);
    }),
  );
}
