import rateLimit from '@fastify/rate-limit';
import { HOUR, MINUTE } from '@fcl/core/time';
import { TooMany } from '@fcl/server/refused';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Counted in each process's memory, so that no address is ever stored. */
export const RATE_LIMITS = {
  user: { max: 3000, timeWindow: MINUTE, what: 'requests' },
  address: { max: 1200, timeWindow: MINUTE, what: 'requests from your network' },
  signIn: { max: 150, timeWindow: 10 * MINUTE, what: 'sign-in attempts from your network' },
  wrongInvite: { max: 20, timeWindow: HOUR, what: 'wrong invites from your network' },
  socket: { max: 300, timeWindow: MINUTE, what: 'connections' },
};
type Kind = keyof typeof RATE_LIMITS;

const CALLERS_REMEMBERED = 50_000;

declare module 'fastify' {
  interface FastifyInstance {
    /** Counts a request, and refuses it past the limit; or takes that count back. */
    limitRate: Record<Kind, (request: FastifyRequest, how?: { refund: true }) => Promise<void>>;
  }
}

export async function addRateLimits(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false });

  function limiter(kind: Kind, keyGenerator?: (request: FastifyRequest) => string) {
    const { what, ...limit } = RATE_LIMITS[kind];
    const options = { ...limit, cache: CALLERS_REMEMBERED, ...(keyGenerator && { keyGenerator }) };
    const count = app.createRateLimit(options);
    return async (request: FastifyRequest, how?: { refund: true }) => {
      const counted = await count(request, how);
      if (!how && !counted.isAllowed && counted.isExceeded) throw new TooMany(what, counted.ttl);
    };
  }

  const byUser = (request: FastifyRequest) => String(request.session?.userId);
  app.decorate('limitRate', {
    user: limiter('user', byUser),
    socket: limiter('socket', byUser),
    wrongInvite: limiter('wrongInvite'),
    address: limiter('address'),
    signIn: limiter('signIn'),
  });
}
