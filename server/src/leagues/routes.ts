import { createLeague, getLeague, joinLeague, listLeagues, previewInvite } from '@fcl/core/protocol/leagues';
import { listActivity } from '@fcl/core/protocol/activity';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { loadActivityPage } from './activityFeed';
import { describeLeague, summarizeLeaguesOf } from './describeLeague';
import { foundLeague } from './foundLeague';
import { acceptInvite, describeInvite } from './invites';

export function leagueRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

  route(app, listLeagues, ({ userId }) => summarizeLeaguesOf(db, userId));
  route(app, createLeague, async ({ userId, body }) => ({
    leagueId: await foundLeague(context, userId, body),
  }));
  route(app, previewInvite, ({ userId, body }) => describeInvite(context, userId, body.code));
  route(app, joinLeague, async ({ userId, body }) => ({
    leagueId: await acceptInvite(context, userId, body.code, body.teamName),
  }));
  route(app, getLeague, (membership) => describeLeague(db, membership, clock.now()));
  route(app, listActivity, ({ league, query }) => loadActivityPage(db, league, query.before));
}
