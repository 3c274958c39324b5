import {
  createApproval,
  createApprovedSession,
  createSession,
  postSignOut,
} from '@fcl/core/protocol/accounts';
import { DONE } from '@fcl/core/protocol/fields';
import { approveDevice, redeemApproval } from '@fcl/server/accounts/signIn/approvals';
import { exchangeGrant } from '@fcl/server/accounts/signIn/oauth';
import { signInPages } from '@fcl/server/accounts/signIn/pages';
import { route } from '@fcl/server/http/route';
import { originForFriends } from '@fcl/server/lanAddresses';
import { closeSessionByHash } from '@fcl/server/sessions/sessions';
import { LOOPBACK } from '@fcl/server/settings';
import type { FastifyInstance } from 'fastify';

export async function signInRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;

  await app.register(signInPages);

  route(app, createSession, async ({ request, body }) => ({
    token: await exchangeGrant(context, request.host, body),
  }));

  route(app, createApproval, ({ request, ...session }) => {
    const origin = request.headers.origin ?? `${request.protocol}://${request.host}`;
    const sharedOrigin = LOOPBACK.test(request.hostname) && originForFriends(context.settings);
    return approveDevice(context, session, sharedOrigin || origin);
  });

  route(app, createApprovedSession, async ({ body }) => ({
    token: await redeemApproval(context, body.approval),
  }));

  route(app, postSignOut, async ({ body }) => {
    await closeSessionByHash(context, body.tokenHash);
    return DONE;
  });
}
