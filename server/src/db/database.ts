import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '@fcl/server/settings';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate, refuseNewerDatabase } from './migrate';
import { SharedSqliteDialect } from './sqliteDialect';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Db> {
  if (databaseUrl) return openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, 'fcl.sqlite'));
}

export function openSqlite(file: string): Promise<Db> {
  const db: Db = new Kysely({
    dialect: new SharedSqliteDialect(new Sqlite(file, { timeout: 10_000 })),
  });
  return prepare(db, async () => {
    await sql`pragma journal_mode = wal`.execute(db);
    // WAL mode does not sync each commit by default.
    await sql`pragma synchronous = full`.execute(db);
    // A deleted account must not linger in free pages.
    await sql`pragma secure_delete = on`.execute(db);
  });
}

function openPostgres(connectionString: string): Promise<Db> {
  // Our bigints are times and counts, all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  // The timeout frees the locks of a frozen process.
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: 10_000,
  });
  pool.on('error', (error) => {
    if (!pool.ending) console.error(`Lost a database connection: ${error.message}`);
  });
  // A connection in use reports its loss through its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return prepare(new Kysely({ dialect: new PostgresDialect({ pool }) }));
}

async function prepare(db: Db, configure?: () => Promise<void>): Promise<Db> {
  try {
    await refuseNewerDatabase(db);
    await configure?.();
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
