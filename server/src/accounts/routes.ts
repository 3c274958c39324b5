import {
  deleteOtherSessions,
  deleteSession,
  getMe,
  putMe,
  putSignInsSeen,
} from '@fcl/core/protocol/accounts';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { markSignInsSeen } from './consoleSignIns';
import { loadMe, rename } from './profile';
import { closeSessions } from './sessions';

const DONE = { ok: true } as const;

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
    await rename(db, session.userId, body.displayName);
    return loadMe(db, session);
  });

  route(app, putSignInsSeen, async ({ sessionId, body }) => {
    await markSignInsSeen(db, sessionId, Math.min(body.until, clock.now()));
    return DONE;
  });
}
