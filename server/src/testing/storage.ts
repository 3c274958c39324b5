import type { Db } from '@fcl/server/db/database';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { createPostgresDatabase } from './postgres';
import { scratchFolder } from './scratchFiles';
import { startTestServer } from './testServer';

/** Settings for an empty database that several servers can share: by default, of this test project's kind. */
export async function newStorage(postgresUrl = process.env.TEST_POSTGRES_URL ?? null) {
  return {
    FCL_DATA_DIR: scratchFolder(),
    DATABASE_URL: postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined,
  };
}

/** A server with settings of its own, closed when the test ends. */
export async function serverWith(env: Record<string, string | undefined>) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  return server;
}

/** Every row of every table, as sorted lines of text. */
export async function everyRow(db: Db): Promise<string[]> {
  const lines: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    for (const row of rows) lines.push(`${name} ${JSON.stringify(row)}`);
  }
  return lines.sort();
}
