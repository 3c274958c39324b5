import type { Access, Endpoint, ParsedRequestOf, ResponseOf } from '@fcl/core/protocol/endpoint';
import { id, refusalSchema } from '@fcl/core/protocol/fields';
import { type Membership, requireCommissioner, requireMembership } from '@fcl/server/leagues/membership';
import { Refused } from '@fcl/server/refused';
import { authenticate, bearerToken, type Session } from '@fcl/server/sessions/sessions';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { actOnce } from './actOnce';

interface Callers {
  public: unknown;
  feed: unknown;
  user: Session;
  manager: Session & Membership;
  commissioner: Session & Membership;
}

export type Call<E extends Endpoint> = ParsedRequestOf<E> &
  Callers[E['access']] & { request: FastifyRequest };

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyInstance {
    /** Supplied by the feature that issues feed tokens. */
    isFeedToken(token: string): Promise<boolean>;
  }
}

export const SECURITY_SCHEMES = {
  session: { type: 'http', scheme: 'bearer', description: 'A token from POST /auth/session' },
  feedToken: { type: 'http', scheme: 'bearer', description: 'A token that the operator issues with fcl' },
} as const;

const changeHeaders = z.looseObject({
  'idempotency-key': id
    .optional()
    .describe('A repeat with the same key gets the first answer and does not act'),
});

/** Serves an endpoint: checks who calls, validates the request, and sends only the fields that it declares. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E>>,
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  const isUsersChange =
    method !== 'GET' && !endpoint.isRepeatable && access !== 'public' && access !== 'feed';

  async function act(request: FastifyRequest) {
    const { params, query, body, session } = request;
    const membership =
      session && access !== 'user'
        ? await requireMembership(app.context.db, leagueIdOf(request), session.userId)
        : null;
    if (session && membership && access === 'commissioner')
      requireCommissioner(membership.league, session.userId);
    return handle({ params, query, body, request, ...session, ...membership } as Call<E>);
  }

  app.route({
    method,
    url: path,
    schema: {
      summary,
      ...(access !== 'public' && { security: [{ [access === 'feed' ? 'feedToken' : 'session']: [] }] }),
      ...(isUsersChange && { headers: changeHeaders }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response, '4xx': refusalSchema },
    },
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      await admit(app, access, request);
    },
    handler(request) {
      const { session, headers } = request;
      const key = headers['idempotency-key'];
      if (!isUsersChange || !session || typeof key !== 'string') return act(request);
      return actOnce(app.context, { userId: session.userId, key }, request, () => act(request));
    },
  });
}

/** Only callers without a good token count against their address, which a room full of friends may share. */
async function admit(app: FastifyInstance, access: Access, request: FastifyRequest): Promise<void> {
  if (access === 'public') return app.limitRate.address(request);
  const token = bearerToken(request.headers.authorization);
  try {
    if (access === 'feed') return await requireFeedToken(app, token);
    request.session = await authenticate(app.context, token);
  } catch (error) {
    if (error instanceof Refused) await app.limitRate.address(request);
    throw error;
  }
  await app.limitRate.user(request);
}

async function requireFeedToken(app: FastifyInstance, token: string | undefined): Promise<void> {
  if (!token || !(await app.isFeedToken(token)))
    throw new Refused(401, { code: 'feedTokenNeeded', message: 'Send a feed token that fcl issued.' });
}

function leagueIdOf({ params, body }: FastifyRequest): string {
  return (params as { leagueId?: string }).leagueId ?? (body as { leagueId: string }).leagueId;
}
