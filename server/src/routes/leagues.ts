import { listActivity } from '@fcl/core/protocol/activity';
import { DONE } from '@fcl/core/protocol/fields';
import { createLeague, getLeague, joinLeague, listLeagues, previewInvite } from '@fcl/core/protocol/leagues';
import { leaveLeague, renameTeam, setCare, setLoyalty } from '@fcl/core/protocol/members';
import type { Db } from '@fcl/server/db/database';
import { route } from '@fcl/server/http/route';
import { loadActivityPage } from '@fcl/server/leagues/activityFeed';
import { changeLeague, type League, loadDraftId } from '@fcl/server/leagues/league';
import { changeTeamName } from '@fcl/server/leagues/members';
import { type Membership, requireMembership } from '@fcl/server/leagues/membership';
import { logFailure } from '@fcl/server/log';
import { chooseCare } from '@fcl/server/setup/care';
import { depart } from '@fcl/server/setup/departures';
import { describeLeague, summarizeLeaguesOf } from '@fcl/server/setup/describeLeague';
import { foundLeague } from '@fcl/server/setup/foundLeague';
import { acceptInvite, describeInvite } from '@fcl/server/setup/invites';
import { chooseLoyalty } from '@fcl/server/setup/loyalties';
import type { FastifyInstance } from 'fastify';

export function leagueRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, bus, clock } = context;

  route(app, listLeagues, ({ userId }) => summarizeLeaguesOf(db, userId, clock.now()));
  route(app, createLeague, async ({ userId, body }) => ({
    leagueId: await foundLeague(context, userId, body),
  }));
  route(app, previewInvite, ({ userId, body }) => describeInvite(context, userId, body.code));
  route(app, joinLeague, async ({ userId, body }) => {
    const { leagueId, hasTakenSeat } = await acceptInvite(context, userId, body.code, body.teamName);
    // The seat is theirs and its link is spent, whatever becomes of this.
    if (hasTakenSeat)
      await app.rooms
        .startAfresh(await loadDraftId(db, leagueId), userId)
        .catch((error: unknown) => logFailure('A new manager may still be in auto mode', error));
    return { leagueId };
  });

  route(app, getLeague, (membership) => describeLeague(context, membership));
  route(app, listActivity, ({ league, query }) => loadActivityPage(db, league, query.before));

  route(app, setLoyalty, async ({ userId, params: { leagueId, teamId }, body }) => {
    await changeLeague(context, leagueId, (tx, league) =>
      chooseLoyalty(tx, league, { ...body, userId, teamId }, clock.now()),
    );
    return DONE;
  });

  route(app, setCare, async ({ userId, params: { leagueId, teamId }, body: { on } }) => {
    await changeLeague(context, leagueId, (tx, league) =>
      chooseCare(tx, league, { userId, teamId, on }, clock.now()),
    );
    return DONE;
  });

  /** Reads the caller's team again under the league's lock, since it may just have changed hands. */
  function changeOwnTeam(
    { league: { id }, userId }: { league: League; userId: string },
    act: (tx: Db, own: Membership) => Promise<void>,
  ) {
    return changeLeague(context, id, async (tx) => act(tx, await requireMembership(tx, id, userId)));
  }

  route(app, renameTeam, async (call) => {
    await changeOwnTeam(call, (tx, { team }) =>
      changeTeamName(tx, team, { ...call.body, byCommissioner: false }, clock.now()),
    );
    return DONE;
  });

  route(app, leaveLeague, async (call) => {
    await changeOwnTeam(call, (tx, { league, team }) => depart(tx, league, team, 'left', clock.now()));
    bus.publish('accessRevoked', { userId: call.userId });
    return DONE;
  });
}
