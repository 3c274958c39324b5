import { CompiledQuery, SqliteAdapter, SqliteDialect } from 'kysely';

class AtomicMigrations extends SqliteAdapter {
  // Otherwise Kysely migrates outside a transaction, and a kill would leave half a migration.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite for a file that the server and `fcl` both write. */
export class SharedSqliteDialect extends SqliteDialect {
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
