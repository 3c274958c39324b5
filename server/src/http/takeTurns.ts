import { setImmediate } from 'node:timers/promises';
import { giveWay, WORK_BETWEEN_RESTS_MS } from '@fcl/server/giveWay';
import type { FastifyInstance } from 'fastify';

/** Ends once the read that has just begun has had its turn of the event loop, and a long one a rest after it. */
async function endOfTurn(): Promise<void> {
  const startedAt = performance.now();
  await setImmediate();
  if (performance.now() - startedAt > WORK_BETWEEN_RESTS_MS) await giveWay();
}

/**
 * Starts one read in each turn of the event loop. Reads that arrive together would otherwise all be worked out
 * before any bid or timer, and enough of them would pause a draft.
 */
export function readInTurns(app: FastifyInstance): void {
  let nextTurn = Promise.resolve();
  app.addHook('preHandler', async ({ method }) => {
    if (method !== 'GET') return;
    const myTurn = nextTurn;
    nextTurn = myTurn.then(endOfTurn);
    await myTurn;
  });
}
