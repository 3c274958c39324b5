import { openDatabase } from '@fcl/server/db/database';
import type { Settings } from '@fcl/server/settings';
import { type AnyDb, type Dialect, postgres, run, sqlite } from './dialects';

export type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export interface Connection {
  db: AnyDb;
  dialect: Dialect;
  tables: string[];
  /** The name of the last migration, which fixes the tables' shape. */
  schema: string;
}

/** Opens one connection for the length of some work. Closing it rolls back whatever was not committed. */
export async function withConnection<Result>(
  location: Location,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const database = (await openDatabase(location)) as unknown as AnyDb;
  try {
    return await database.connection().execute(async (db) => {
      const tables = (await db.introspection.getTables()).map((table) => table.name);
      const [latest] = await run(db, 'select max(name) as name from kysely_migration');
      return work({
        db,
        dialect: location.databaseUrl ? postgres : sqlite,
        tables,
        schema: String(latest?.name),
      });
    });
  } finally {
    await database.destroy();
  }
}
