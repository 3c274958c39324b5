import { connect, type Location } from '@fcl/server/db/database';
import { type AnyDb, type Dialect, postgres, sqlite } from './dialects';

export interface Connection {
  db: AnyDb;
  dialect: Dialect;
}

/** Opens one connection for the length of some work. Closing it rolls back whatever was not committed. */
export async function withConnection<Result>(
  location: Location,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const database = (await connect(location)) as unknown as AnyDb;
  const dialect = location.databaseUrl ? postgres : sqlite;
  try {
    return await database.connection().execute((db) => work({ db, dialect }));
  } finally {
    await database.destroy();
  }
}

export const listTables = async (db: AnyDb) => (await db.introspection.getTables()).map(({ name }) => name);
