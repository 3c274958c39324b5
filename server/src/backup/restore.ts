import { connectSqlite, type Location } from '@fcl/server/db/database';
import { LATEST_MIGRATION, migrate } from '@fcl/server/db/migrate';
import { keepBackup } from './automaticBackups';
import { type Batch, readBackupFile, readHeader } from './backupFile';
import { type AnyDb, run, sqlite } from './dialects';
import { holdsRows, loadRows } from './loadRows';
import { readBatches } from './readBatches';
import { type Connection, withConnection } from './withConnection';

/** SQLite's name for a database in a temporary file, which goes when its process does. */
const SCRATCH = '';

interface Options {
  overwrite?: boolean;
  onProgress?: (rows: number) => void;
}

/** Makes the database hold exactly what a backup does, or leaves its data untouched. Returns the number of rows. */
export async function restore(
  location: Location,
  file: string,
  { overwrite, onProgress }: Options = {},
): Promise<number> {
  const { version, schema } = await readHeader(file);
  if (schema > LATEST_MIGRATION)
    throw new Error(`This backup is from a newer version (${version}). Upgrade to restore it.`);

  const holdsData = await withConnection(location, async (connection) => {
    await requireSoleUse(connection);
    return holdsRows(connection.db);
  });
  if (holdsData && !overwrite)
    throw new Error('This database already holds data. Add --overwrite to replace all of it.');
  if (holdsData && !location.databaseUrl) await keepBackup(location, `before-restore-${Date.now()}`);

  return withConnection(location, async (connection) => {
    await requireSoleUse(connection);
    await migrate(connection.db);
    const batches = schema < LATEST_MIGRATION ? readUpgraded(file, schema) : readBackupFile(file);
    return loadRows(connection, batches, onProgress);
  });
}

/** A running server would carry on from the rooms in its memory. */
async function requireSoleUse({ db, dialect }: Connection): Promise<void> {
  if (await dialect.isOpenElsewhere(db))
    throw new Error('A server or another program is using this database. Stop it first.');
}

/** An older backup's rows go into tables of their own time, which are then migrated as any database is. */
async function* readUpgraded(file: string, schema: string): AsyncGenerator<Batch> {
  const scratch = { db: (await connectSqlite(SCRATCH)) as unknown as AnyDb, dialect: sqlite };
  try {
    await migrate(scratch.db, schema);
    await loadRows(scratch, readBackupFile(file));
    await run(scratch.db, 'pragma foreign_keys = on');
    await migrate(scratch.db);
    yield* readBatches(scratch);
  } finally {
    await scratch.db.destroy();
  }
}
