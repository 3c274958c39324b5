import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@fcl/core/time';
import type { Database } from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Kysely,
  type QueryResult,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const CACHED_SQL_CHARACTERS = 200_000;
const LONGEST_WAIT_MS = 10 * SECOND;
const LONGEST_RETRY_DELAY_MS = 25;

// A deferred transaction that reads and then writes fails at once if another process wrote in between.
const BEGIN = CompiledQuery.raw('begin immediate');
const BEGIN_OR_FAIL = CompiledQuery.raw('begin immediate /* without waiting */');
const ROLLBACK = CompiledQuery.raw('rollback');

export const isLockError = (error: unknown) =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('SQLITE_BUSY');

/** Whether another process holds SQLite's write lock just now. */
export function isWriteLocked<Tables>(db: Kysely<Tables>): Promise<boolean> {
  return db.connection().execute(async (connection) => {
    try {
      await connection.executeQuery(BEGIN_OR_FAIL);
    } catch (error) {
      if (isLockError(error)) return true;
      throw error;
    }
    await connection.executeQuery(ROLLBACK);
    return false;
  });
}

/** Waits for another process's lock on a timer, letting reads through. SQLite's own wait would stop the event loop. */
export class PatientSqliteDriver extends SqliteDriver {
  private patientConnection?: DatabaseConnection;

  constructor(private readonly database: Database) {
    // Preparing a small statement takes longer than running it.
    const statements = new LRUCache<string, SqliteStatement>({
      maxSize: CACHED_SQL_CHARACTERS,
      sizeCalculation: (_, sql) => sql.length,
      memoMethod: (sql) => database.prepare(sql),
    });
    super({ database: { prepare: (sql) => statements.memo(sql), close: () => database.close() } });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return (this.patientConnection ??= {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    });
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(BEGIN);
  }

  private async execute<Row>(
    connection: DatabaseConnection,
    query: CompiledQuery,
  ): Promise<QueryResult<Row>> {
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    for (let delayMs = 1; ; delayMs = Math.min(2 * delayMs, LONGEST_RETRY_DELAY_MS)) {
      try {
        return await connection.executeQuery<Row>(query);
      } catch (error) {
        if (!isLockError(error) || query.sql === BEGIN_OR_FAIL.sql || performance.now() > giveUpAt)
          throw error;
      }
      await this.standAside(delayMs);
    }
  }

  /** Outside a transaction a refused statement has done nothing, so others can have the connection meanwhile. */
  private async standAside(delayMs: number): Promise<void> {
    if (this.database.inTransaction) return setTimeout(delayMs);
    await this.releaseConnection();
    await setTimeout(delayMs);
    await super.acquireConnection();
  }
}
