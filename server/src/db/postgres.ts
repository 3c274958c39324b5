import { logLastingFailure } from '@fcl/server/log';
import { CompiledQuery, type Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

// This frees the locks of a frozen process. It is not a start-up parameter, as PgBouncer refuses those.
const LIMIT_IDLE_TRANSACTIONS = CompiledQuery.raw('set idle_in_transaction_session_timeout = 10000');

export function postgresDialect(connectionString: string): PostgresDialect {
  // Our bigints are times and counts, all far below 2^53.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  pool.on('error', (error) => {
    if (!pool.ending) logLastingFailure('Lost a database connection', error);
  });
  // A connection in use reports its loss through its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({
    pool,
    onCreateConnection: async (connection) => void (await connection.executeQuery(LIMIT_IDLE_TRANSACTIONS)),
  });
}

export function explainCertificate(error: NodeJS.ErrnoException): never {
  if (!/CERT|VERIFY/.test(error.code ?? '')) throw error;
  throw new Error(
    `PostgreSQL's certificate could not be checked (${error.message}). Add sslrootcert=FILE to DATABASE_URL, with its authority's certificate, or sslmode=no-verify to encrypt without checking.`,
    { cause: error },
  );
}

/** Behind such a pooler, two connections take turns on one session, and signals between processes would be lost unnoticed. */
export function refuseTransactionPooler<Shape>(db: Kysely<Shape>): Promise<void> {
  const sessionOf = async (connection: Kysely<Shape>) =>
    (await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(connection)).rows[0]?.pid;
  return db.connection().execute(async (held) => {
    if ((await sessionOf(db)) === (await sessionOf(held)))
      throw new Error(
        'DATABASE_URL names a pooler in transaction mode. Use session mode, or PostgreSQL itself.',
      );
  });
}
