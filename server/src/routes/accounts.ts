import {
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
import { route } from '@fcl/server/http/route';
import { closeSessions } from '@fcl/server/sessions/sessions';
import type { FastifyInstance } from 'fastify';

export function accountRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { db, clock } = context;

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
