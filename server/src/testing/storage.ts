import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import type { Db } from '../db/database';
import { createPostgresDatabase } from './postgres';
import { startTestServer } from './testServer';

/** Settings for an empty database that several servers can share: by default, of this test project's kind. */
export async function newStorage(postgresUrl = process.env.TEST_POSTGRES_URL ?? null) {
  const FCL_DATA_DIR = mkdtempSync(join(tmpdir(), 'fcl-test-'));
  onTestFinished(() => rmSync(FCL_DATA_DIR, { recursive: true, force: true }));
  return { FCL_DATA_DIR, DATABASE_URL: postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined };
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
