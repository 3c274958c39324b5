import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '@fcl/server/settings';
import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { migrate, refuseNewerDatabase } from './migrate';
import { explainCertificate, postgresDialect, refuseTransactionPooler } from './postgres';
import { SharedSqliteDialect } from './sqliteDialect';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export const SQLITE_FILE = 'fcl.sqlite';

export async function openDatabase(location: Location): Promise<Db> {
  return prepare(await connect(location), async (db) => {
    if (location.databaseUrl) await refuseTransactionPooler(db);
    await migrate(db);
  });
}

export const openSqlite = async (file: string) => prepare(await connectSqlite(file), migrate);

/** Opens the database with its tables as they are. */
export function connect({ databaseUrl, dataDir }: Location): Promise<Db> {
  return databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(inDataDir(dataDir, SQLITE_FILE));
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
    // A checkpoint holds up every bid behind it, and one of the default 1,000 pages takes nearly three times as long.
    await sql`pragma wal_autocheckpoint = 200`.execute(db);
    // A deleted account must not linger in free pages.
    await sql`pragma secure_delete = on`.execute(db);
  });
}

function connectPostgres(url: string): Promise<Db> {
  const db: Db = new Kysely({ dialect: postgresDialect(url) });
  return prepare(db, refuseNewerDatabase).catch(explainCertificate);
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
