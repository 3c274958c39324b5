import { DONE } from '@fcl/core/protocol/fields';
import { deleteLeague } from '@fcl/core/protocol/leagues';
import { rollDraftOrder, saveSettings } from '@fcl/core/protocol/leagueSettings';
import {
  addSeat,
  handOverLeague,
  makeSeatCode,
  removeTeam,
  renameSeat,
  replaceInviteCode,
} from '@fcl/core/protocol/members';
import type { Db } from '@fcl/server/db/database';
import { route } from '@fcl/server/http/route';
import { changeLeague, type League, loadTeam } from '@fcl/server/leagues/league';
import { appointCommissioner, changeTeamName } from '@fcl/server/leagues/members';
import { requireCommissioner } from '@fcl/server/leagues/membership';
import { changeSettings, rerollOrder } from '@fcl/server/setup/changeSettings';
import { depart } from '@fcl/server/setup/departures';
import { renewInviteCode } from '@fcl/server/setup/invites';
import { clearLoyaltiesTo } from '@fcl/server/setup/loyalties';
import { addTeam, loadUnmanagedTeam, offerSeat } from '@fcl/server/setup/seats';
import type { FastifyInstance } from 'fastify';

export function commissionerRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { bus, clock, notifier } = context;

  /** Checks the role again under the league's lock, since it may just have been handed over. */
  function govern<Result>(
    caller: { league: League; userId: string },
    act: (tx: Db, league: League, now: number) => Promise<Result>,
  ): Promise<Result> {
    return changeLeague(context, caller.league.id, (tx, league) => {
      requireCommissioner(league, caller.userId);
      return act(tx, league, clock.now());
    });
  }

  route(app, saveSettings, async (call) => {
    const { seen, ...changes } = call.body;
    const cleared = await govern(call, async (tx, league, now) => {
      await changeSettings(tx, league, { changes, seen }, now);
      return clearLoyaltiesTo(tx, league.id, changes.excludedRealTeamIds ?? [], now);
    });
    for (const { userId, franchise } of cleared)
      if (userId)
        notifier.notify(userId, 'Choose another franchise', `${franchise} was excluded from your league.`);
    return DONE;
  });

  route(app, rollDraftOrder, async (call) => {
    await govern(call, (tx, league, now) => rerollOrder(tx, league, call.body.seen, now));
    return DONE;
  });

  route(app, replaceInviteCode, async (call) => {
    await govern(call, (tx, league, now) => renewInviteCode(tx, league.id, now));
    return DONE;
  });

  route(app, addSeat, async (call) => ({
    teamId: await govern(call, (tx, league, now) =>
      addTeam(tx, league, { userId: null, name: call.body.teamName }, now),
    ),
  }));

  route(app, makeSeatCode, async (call) => ({
    code: await govern(call, async (tx, league, now) =>
      offerSeat(tx, await loadUnmanagedTeam(tx, league.id, call.params.teamId), now),
    ),
  }));

  route(app, renameSeat, async (call) => {
    await govern(call, async (tx, league, now) => {
      const team = await loadUnmanagedTeam(tx, league.id, call.params.teamId);
      await changeTeamName(tx, team, { ...call.body, byCommissioner: true }, now);
    });
    return DONE;
  });

  route(app, removeTeam, async (call) => {
    const { userId } = await govern(call, async (tx, league, now) => {
      const team = await loadTeam(tx, league.id, call.params.teamId);
      await depart(tx, league, team, 'removed', now);
      return team;
    });
    if (userId) bus.publish('accessRevoked', { userId });
    return DONE;
  });

  route(app, handOverLeague, async (call) => {
    await govern(call, async (tx, league, now) =>
      appointCommissioner(tx, league, await loadTeam(tx, league.id, call.body.teamId), 'commissioner', now),
    );
    return DONE;
  });

  route(app, deleteLeague, async (call) => {
    await govern(call, (tx, league) => tx.deleteFrom('leagues').where('id', '=', league.id).execute());
    return DONE;
  });
}
