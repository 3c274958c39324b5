import { statfs } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { endpoint } from '@fcl/core/protocol/endpoint';
import { DONE, done } from '@fcl/core/protocol/fields';
import { SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { isLockError, isWriteLocked } from '@fcl/server/db/sqliteDriver';
import { route } from '@fcl/server/http/route';
import { logLastingFailure } from '@fcl/server/log';
import { Refused } from '@fcl/server/refused';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

/** With less, a small write may pass where the next real one would not. */
const LEAST_FREE_BYTES = 8 * 1024 * 1024;

const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server answers, and its database can be read and written',
  access: 'public',
  response: done,
});

const CANNOT_STORE = new Refused(503, {
  code: 'unavailable',
  message: 'The server cannot store anything. Its disk may be full, or its database down.',
});

/** Makes a write that changes nothing. Another program's lock is no fault of the server's, and a restart would not lift it. */
async function tryWriting({ db, settings }: Context): Promise<void> {
  // A new table needs a new page on the disk.
  if (settings.databaseUrl)
    return void (await sql`create temp table health on commit drop as select 1`.execute(db));
  const { bavail, bsize } = await statfs(settings.dataDir);
  if (bavail * bsize < LEAST_FREE_BYTES) throw new Error('The disk is full.');
  if (await isWriteLocked(db)) return;
  await sql`pragma user_version = 0`.execute(db).catch((error: unknown) => {
    if (!isLockError(error)) throw error;
  });
}

export function healthRoute(app: FastifyInstance): void {
  let latestTry: Promise<void> | undefined;

  route(app, getHealth, async () => {
    // Anyone may ask, so all who do within a second share one write.
    if (!latestTry) {
      latestTry = tryWriting(app.context);
      const forget = () => setTimeout(SECOND, undefined, { ref: false }).then(() => (latestTry = undefined));
      latestTry.then(forget, forget);
    }
    await latestTry.catch((error: unknown) => {
      logLastingFailure('The health check failed', error);
      throw CANNOT_STORE;
    });
    return DONE;
  });
}
