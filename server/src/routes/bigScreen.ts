import {
  changeBigScreenLink,
  getBigScreenLink,
  getSpectatorRoom,
  makeBigScreenLink,
  withdrawBigScreenLink,
} from '@fcl/core/protocol/bigScreen';
import { DONE } from '@fcl/core/protocol/fields';
import {
  loadBigScreen,
  makeBigScreen,
  showInviteOnBigScreen,
  withdrawBigScreen,
} from '@fcl/server/drafts/bigScreen';
import { describeForSpectators } from '@fcl/server/drafts/describeForSpectators';
import { route } from '@fcl/server/http/route';
import { originForFriends } from '@fcl/server/lanAddresses';
import { loadDraftId } from '@fcl/server/leagues/league';
import { bearerToken } from '@fcl/server/sessions/sessions';
import type { FastifyInstance } from 'fastify';

export function bigScreenRoutes(app: FastifyInstance): void {
  const { context } = app;

  route(app, getBigScreenLink, async ({ league }) => {
    const screen = await loadBigScreen(context.db, league.id);
    return { link: screen ? { code: screen.code, showsInvite: screen.showsInvite === 1 } : null };
  });

  route(app, makeBigScreenLink, async ({ league }) => {
    await makeBigScreen(context, league.id);
    return DONE;
  });

  route(app, changeBigScreenLink, async ({ league, body }) => {
    await showInviteOnBigScreen(context, league.id, body.showsInvite);
    return DONE;
  });

  route(app, withdrawBigScreenLink, async ({ league, userId }) => {
    await withdrawBigScreen(context, league.id);
    // By the time that the commissioner is told, the room has put its spectators out.
    await app.rooms.visit(await loadDraftId(context.db, league.id), userId, () => undefined);
    return DONE;
  });

  route(app, getSpectatorRoom, ({ request }) => {
    const origin = originForFriends(context.settings) ?? `${request.protocol}://${request.host}`;
    return app.rooms.spectate(bearerToken(request.headers.authorization), (room) =>
      describeForSpectators(context.db, room, origin),
    );
  });
}
