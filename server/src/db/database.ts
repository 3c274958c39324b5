import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { logLastingFailure } from '@fcl/server/log';
import type { Settings } from '@fcl/server/settings';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate, refuseNewerDatabase } from './migrate';
import { SharedSqliteDialect } from './sqliteDialect';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export const openDatabase = async (location: Location) => prepare(await connect(location), migrate);
export const openSqlite = async (file: string) => prepare(await connectSqlite(file), migrate);

/** Opens the database with its tables as they are. */
export function connect({ databaseUrl, dataDir }: Location): Promise<Db> {
  return databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(inDataDir(dataDir, 'fcl.sqlite'));
}

export function inDataDir(dataDir: string, name: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, name);
}

export function connectSqlite(file: string): Promise<Db> {
  const db: Db = new Kysely({
    dialect: new SharedSqliteDialect(new Sqlite(file, { timeout: 0 })),
  });
  return prepare(db, async () => {
    await refuseNewerDatabase(db);
    await sql`pragma journal_mode = wal`.execute(db);
    // WAL mode does not sync each commit by default, and on macOS a plain sync stops at the drive's cache.
    await sql`pragma synchronous = full`.execute(db);
    await sql`pragma fullfsync = on`.execute(db);
    // A deleted account must not linger in free pages.
    await sql`pragma secure_delete = on`.execute(db);
  });
}

function connectPostgres(connectionString: string): Promise<Db> {
  // Our bigints are times and counts, all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  // The timeout frees the locks of a frozen process.
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: 10_000,
  });
  pool.on('error', (error) => {
    if (!pool.ending) logLastingFailure('Lost a database connection', error);
  });
  // A connection in use reports its loss through its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return prepare(new Kysely({ dialect: new PostgresDialect({ pool }) }), refuseNewerDatabase);
}

async function prepare(db: Db, step: (db: Db) => Promise<void>): Promise<Db> {
  try {
    await step(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
