import type { Database } from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { PatientSqliteDriver } from './sqliteDriver';

class AtomicMigrations extends SqliteAdapter {
  // Otherwise Kysely migrates outside a transaction, and a kill would leave half a migration.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite for a file that the server and `fcl` both write. */
export class SharedSqliteDialect extends SqliteDialect {
  constructor(private readonly database: Database) {
    super({ database });
  }

  override createAdapter() {
    return new AtomicMigrations();
  }

  override createDriver() {
    return new PatientSqliteDriver(this.database);
  }
}
