import type { Endpoint, ParsedRequestOf, ResponseOf } from '@fcl/core/protocol/endpoint';
import { refusalSchema } from '@fcl/core/protocol/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate, bearerToken, type Session } from '../accounts/sessions';
import { type Membership, requireCommissioner, requireMembership } from '../leagues/membership';

interface Callers {
  public: unknown;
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
}

/** Serves an endpoint: checks who calls, validates the request, and sends only the fields that it declares. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Promise<ResponseOf<E>>,
): void {
  const { method, path, summary, access, params, query, body, response } = endpoint;
  app.route({
    method,
    url: path,
    schema: {
      summary,
      ...(access !== 'public' && { security: [{ session: [] }] }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: response, '4xx': refusalSchema },
    },
    async onRequest(request) {
      if (access !== 'public')
        request.session = await authenticate(app.context, bearerToken(request.headers.authorization));
    },
    async handler(request) {
      const { params, query, body, session } = request;
      const membership =
        session && access !== 'user'
          ? await requireMembership(app.context.db, leagueIdOf(request), session.userId)
          : null;
      if (session && membership && access === 'commissioner')
        requireCommissioner(membership.league, session.userId);
      return handle({ params, query, body, request, ...session, ...membership } as Call<E>);
    },
  });
}

function leagueIdOf({ params, body }: FastifyRequest): string {
  return (params as { leagueId?: string }).leagueId ?? (body as { leagueId: string }).leagueId;
}
