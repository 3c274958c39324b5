import { listActivity } from '@fcl/core/protocol/activity';
import { DONE } from '@fcl/core/protocol/fields';
import { createLeague, getLeague, joinLeague, listLeagues, previewInvite } from '@fcl/core/protocol/leagues';
import { leaveLeague, renameTeam, setLoyalty } from '@fcl/core/protocol/members';
import { route } from '@fcl/server/http/route';
import { loadActivityPage } from '@fcl/server/leagues/activityFeed';
import { changeLeague } from '@fcl/server/leagues/league';
import { changeTeamName } from '@fcl/server/leagues/members';
import { describeLeague, summarizeLeaguesOf } from '@fcl/server/setup/describeLeague';
import { foundLeague } from '@fcl/server/setup/foundLeague';
import { acceptInvite, describeInvite } from '@fcl/server/setup/invites';
import { chooseLoyalty } from '@fcl/server/setup/loyalties';
import { unseatTeam } from '@fcl/server/setup/seats';
import type { FastifyInstance } from 'fastify';

export function leagueRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, bus, clock } = context;

  route(app, listLeagues, ({ userId }) => summarizeLeaguesOf(db, userId, clock.now()));
  route(app, createLeague, async ({ userId, body }) => ({
    leagueId: await foundLeague(context, userId, body),
  }));
  route(app, previewInvite, ({ userId, body }) => describeInvite(context, userId, body.code));
  route(app, joinLeague, async ({ userId, body }) => ({
    leagueId: await acceptInvite(context, userId, body.code, body.teamName),
  }));
  route(app, getLeague, (membership) => describeLeague(context, membership));
  route(app, listActivity, ({ league, query }) => loadActivityPage(db, league, query.before));

  route(app, setLoyalty, async ({ userId, params: { leagueId, teamId }, body }) => {
    await changeLeague(context, leagueId, (tx, league) =>
      chooseLoyalty(tx, league, { ...body, userId, teamId }, clock.now()),
    );
    return DONE;
  });

  route(app, renameTeam, async ({ team, body }) => {
    await changeLeague(context, team.leagueId, (tx, league) =>
      changeTeamName(tx, league, team.id, body.teamName, clock.now()),
    );
    return DONE;
  });

  route(app, leaveLeague, async ({ team, userId }) => {
    await changeLeague(context, team.leagueId, (tx, league) =>
      unseatTeam(tx, league, team.id, 'left', clock.now()),
    );
    bus.publish('accessRevoked', { userId });
    return DONE;
  });
}
