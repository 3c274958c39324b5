import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Endpoint, fillPath, type RequestOf, type ResponseOf } from '@fcl/core/protocol/endpoint';
import type { Refusal } from '@fcl/core/refusal';
import { type Context } from '@fcl/server/context';
import { openSqlite } from '@fcl/server/db/database';
import { openContext } from '@fcl/server/openContext';
import { buildServer } from '@fcl/server/server';
import { openSession } from '@fcl/server/sessions/sessions';
import { readSettings } from '@fcl/server/settings';
import { createPostgresDatabase, dropPostgresDatabase } from './postgres';
import { TestClock } from './testClock';

export const TEST_START = Date.parse('2027-03-01T12:00:00Z');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<typeof addUser>>;

/** Calls endpoints over HTTP. A refusal rejects with `{ status, code, message, fields }`. */
export function apiCaller(url: string, token?: string, headers: Record<string, string> = {}) {
  return async <E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<ResponseOf<E>> => {
    const { params, query, body } = (request ?? {}) as Record<string, Record<string, string> | undefined>;
    const response = await fetch(`${url}${fillPath(endpoint.path, params)}?${new URLSearchParams(query)}`, {
      method: endpoint.method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const answer = await response.json();
    if (!response.ok)
      throw Object.assign(new Error((answer as Refusal).message), answer, { status: response.status });
    return answer as ResponseOf<E>;
  };
}

/** A signed-in user, written straight to the database. */
export async function addUser(
  context: Context,
  url: string,
  displayName = `User ${randomUUID().slice(0, 8)}`,
) {
  const id = randomUUID();
  const email = `${id}@example.com`;
  await context.db
    .insertInto('users')
    .values({ id, email, displayName, nameKey: displayName.toLowerCase(), createdAt: context.clock.now() })
    .execute();
  const token = await openSession(context, id);
  return { id, email, displayName, token, call: apiCaller(url, token) };
}

interface Options {
  clock?: TestClock;
  /** Settings. With `FCL_DATA_DIR` or `DATABASE_URL` the database outlives the server and can be shared. */
  env?: Record<string, string | undefined>;
}

/** The real server on a free loopback port, with an empty database: PostgreSQL in that test project, else in memory. */
export async function startTestServer({ clock = new TestClock(TEST_START), env = {} }: Options = {}) {
  const postgresUrl = process.env.TEST_POSTGRES_URL;
  const scratchDir = mkdtempSync(join(tmpdir(), 'fcl-test-'));
  const isOwnDatabase = !env.DATABASE_URL && !env.FCL_DATA_DIR;
  const DATABASE_URL = isOwnDatabase && postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined;
  const printed: string[] = [];
  const notices: { userId: string; title: string; body: string }[] = [];
  const context = await openContext(
    readSettings({ FCL_DATA_DIR: scratchDir, DATABASE_URL, PORT: '0', ...env }),
    'server',
    {
      ...(isOwnDatabase && !postgresUrl && { db: await openSqlite(':memory:') }),
      clock,
      print: (line) => void printed.push(line),
      notifier: { notify: (userId, title, body) => void notices.push({ userId, title, body }) },
    },
  );
  const app = await buildServer(context);
  const url = await app.listen({ host: '127.0.0.1', port: context.settings.port });
  return {
    app,
    context,
    db: context.db,
    url,
    clock,
    printed,
    notices,
    /** Calls with no token. */
    call: apiCaller(url),
    addUser: (displayName?: string) => addUser(context, url, displayName),
    /** Moves the clock on, then runs whatever became due. */
    async advance(ms: number) {
      clock.advance(ms);
      await app.chores.runAll();
    },
    async close() {
      await app.close();
      if (DATABASE_URL) await dropPostgresDatabase(DATABASE_URL);
      rmSync(scratchDir, { recursive: true, force: true });
    },
  };
}
