import {
  CompiledQuery,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const CACHED_SQL_CHARACTERS = 200_000;

class AtomicMigrations extends SqliteAdapter {
  // Otherwise Kysely migrates outside a transaction, and a kill would leave half a migration.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite for a file that the server and `fcl` both write. */
export class SharedSqliteDialect extends SqliteDialect {
  constructor(database: SqliteDatabase) {
    // Preparing a small statement takes longer than running it.
    const statements = new LRUCache<string, SqliteStatement>({
      maxSize: CACHED_SQL_CHARACTERS,
      sizeCalculation: (_, sql) => sql.length,
      memoMethod: (sql) => database.prepare(sql),
    });
    super({ database: { prepare: (sql) => statements.memo(sql), close: () => database.close() } });
  }

  override createAdapter() {
    return new AtomicMigrations();
  }

  override createDriver() {
    const driver = super.createDriver();
    // A deferred transaction that reads and then writes fails at once if another process wrote in between.
    driver.beginTransaction = async (connection) =>
      void (await connection.executeQuery(CompiledQuery.raw('begin immediate')));
    return driver;
  }
}
