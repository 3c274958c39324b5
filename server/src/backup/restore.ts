import { sql } from 'kysely';
import { type Header, readBackupFile } from './backupFile';
import { run } from './dialects';
import { type Connection, type Location, withConnection } from './withConnection';

interface Options {
  overwrite?: boolean;
  onProgress?: (rows: number) => void;
}

/** Makes the database hold exactly what a backup does, or leaves it untouched. Returns the number of rows. */
export function restore(
  location: Location,
  file: string,
  { overwrite, onProgress }: Options = {},
): Promise<number> {
  return withConnection(location, async (connection) => {
    const { db, dialect, tables, schema } = connection;
    // A running server would carry on from the rooms in its memory.
    if (await dialect.isOpenElsewhere(db))
      throw new Error('A server or another program is using this database. Stop it first.');
    const checkReferences = await dialect.beginLoad(db);
    if (!overwrite && (await holdsData(connection)))
      throw new Error('This database already holds data. Add --overwrite to replace all of it.');

    for (const table of tables) await db.deleteFrom(table).execute();
    let total = 0;
    for await (const { table, rows } of readBackupFile(file, (header) => requireSchema(header, schema))) {
      if (!tables.includes(table)) throw new Error(`The backup holds a table that is not ours: ${table}.`);
      await db.insertInto(table).values(rows).execute();
      total += rows.length;
      onProgress?.(total);
    }
    await checkReferences();
    await run(db, 'commit');
    return total;
  });
}

async function holdsData({ db, tables }: Connection): Promise<boolean> {
  for (const table of tables) {
    const { rows } = await sql`select 1 from ${sql.table(table)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

function requireSchema({ version, schema }: Header, ours: string): void {
  if (schema > ours)
    throw new Error(`This backup is from a newer version (${version}). Upgrade to restore it.`);
  if (schema < ours)
    throw new Error(`This backup is from version ${version}. Restore it with that one, then upgrade.`);
}
