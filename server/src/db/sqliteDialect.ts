import type { Database } from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { SqliteThread } from './sqliteThread';

const CACHED_SQL_CHARACTERS = 200_000;

class AtomicMigrations extends SqliteAdapter {
  // Otherwise Kysely migrates outside a transaction, and a kill would leave half a migration.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite for a file that the server and `fcl` both write. */
export class SharedSqliteDialect extends SqliteDialect {
  private readonly thread: SqliteThread;

  constructor(database: Database) {
    // Preparing a small statement takes longer than running it.
    const statements = new LRUCache<string, SqliteStatement>({
      maxSize: CACHED_SQL_CHARACTERS,
      sizeCalculation: (_, sql) => sql.length,
      memoMethod: (sql) => database.prepare(sql),
    });
    const thread = new SqliteThread(database);
    super({
      database: { prepare: (sql) => statements.memo(sql), close: () => database.close() },
      async onCreateConnection(connection) {
        const executeHere = connection.executeQuery.bind(connection);
        connection.executeQuery = (query) =>
          thread.accepts(query) ? thread.execute(query) : executeHere(query);
      },
    });
    this.thread = thread;
  }

  override createAdapter() {
    return new AtomicMigrations();
  }

  override createDriver() {
    const driver = super.createDriver();
    // A deferred transaction that reads and then writes fails at once if another process wrote in between.
    driver.beginTransaction = async (connection) =>
      void (await connection.executeQuery(CompiledQuery.raw('begin immediate')));
    const closeMain = driver.destroy.bind(driver);
    driver.destroy = () => this.thread.close().then(closeMain);
    return driver;
  }
}
