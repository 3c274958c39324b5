import * as api from '@fcl/core/protocol/trades';
import { termsOfOffer } from '@fcl/core/trades/offer';
import { route } from '@fcl/server/http/route';
import { requireCommissioner } from '@fcl/server/leagues/membership';
import { actOnTrade, changeTrades } from '@fcl/server/trades/changeTrades';
import { accept, propose, reject, withdraw } from '@fcl/server/trades/offers';
import { override, vote } from '@fcl/server/trades/review';
import { listTrades, viewOf } from '@fcl/server/trades/views';
import type { FastifyInstance } from 'fastify';

export function tradeRoutes(app: FastifyInstance): void {
  const { context } = app;

  route(app, api.listTrades, ({ team }) => listTrades(context.db, team, context.clock.now()));

  route(app, api.proposeTrade, async ({ team, body: { leagueId, ...offer } }) => {
    const terms = termsOfOffer(team.id, offer);
    return viewOf(await changeTrades(context, leagueId, (change) => propose(change, terms)), [], team.id);
  });

  route(app, api.acceptTrade, (call) =>
    actOnTrade(context, call, (change, offer, team) => accept(change, offer, team, call.body.drops)),
  );

  route(app, api.rejectTrade, (call) => actOnTrade(context, call, reject));

  route(app, api.cancelTrade, (call) => actOnTrade(context, call, withdraw));

  route(app, api.voteOnTrade, (call) =>
    actOnTrade(context, call, (change, trade, team) => vote(change, trade, team, call.body.veto)),
  );

  route(app, api.overrideTrade, (call) =>
    actOnTrade(
      context,
      call,
      (change, trade, team) => {
        requireCommissioner(change.league, call.userId);
        return override(change, trade, team, call.body);
      },
      ['trades', 'rosters', 'activity'],
    ),
  );
}
