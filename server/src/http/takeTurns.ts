import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/**
 * Starts one read in each turn of the event loop. Reads that arrive together would otherwise all be worked out
 * before any bid or timer, and enough of them would pause a draft.
 */
export function readInTurns(app: FastifyInstance): void {
  let lastTurn = Promise.resolve();
  app.addHook('preHandler', async ({ method }) => {
    if (method === 'GET') await (lastTurn = lastTurn.then(() => setImmediate()));
  });
}
