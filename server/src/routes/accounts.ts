import {
  createSession,
  deleteMe,
  deleteOtherSessions,
  deleteSession,
  getMe,
  putMe,
  putSignInsSeen,
} from '@fcl/core/protocol/accounts';
import { DONE } from '@fcl/core/protocol/fields';
import { markSignInsSeen } from '@fcl/server/accounts/consoleSignIns';
import { deleteAccount } from '@fcl/server/accounts/deleteAccount';
import { loadMe, rename } from '@fcl/server/accounts/profile';
import { exchangeGrant } from '@fcl/server/accounts/signIn/oauth';
import { signInPages } from '@fcl/server/accounts/signIn/pages';
import { route } from '@fcl/server/http/route';
import { closeSessions } from '@fcl/server/sessions/sessions';
import type { FastifyInstance } from 'fastify';

export async function accountRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const { db, clock } = context;

  await app.register(signInPages);

  route(app, createSession, async ({ request, body }) => ({
    token: await exchangeGrant(context, request.host, body),
  }));

  route(app, deleteSession, async (session) => {
    await closeSessions(context, session, 'this');
    return DONE;
  });

  route(app, deleteOtherSessions, async (session) => {
    await closeSessions(context, session, 'others');
    await markSignInsSeen(db, session.sessionId, clock.now());
    return DONE;
  });

  route(app, getMe, (session) => loadMe(db, session));

  route(app, putMe, async ({ body, ...session }) => {
    await rename(context, session.userId, body.displayName);
    return loadMe(db, session);
  });

  route(app, deleteMe, async ({ userId }) => {
    await deleteAccount(context, userId);
    return DONE;
  });

  route(app, putSignInsSeen, async ({ sessionId, body }) => {
    await markSignInsSeen(db, sessionId, Math.min(body.until, clock.now()));
    return DONE;
  });
}
