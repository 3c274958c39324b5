import type { Location } from '@fcl/server/db/database';
import { lastMigration } from '@fcl/server/db/migrate';
import { type Batch, FORMAT, writeBackupFile } from './backupFile';
import { readBatches } from './readBatches';
import { withConnection } from './withConnection';
import manifest from '../../../package.json' with { type: 'json' };

const EMPTY = "This database is empty. Use the server's FCL_DATA_DIR or DATABASE_URL.";

/** Copies the whole database, as it stood at one moment and without migrating it, to a file. Returns the number of rows. */
export function backUp(
  location: Location,
  file: string,
  onProgress?: (rows: number) => void,
): Promise<number> {
  return withConnection(location, async (connection) => {
    let total = 0;
    async function* batches(): AsyncGenerator<Batch> {
      for await (const batch of readBatches(connection)) {
        total += batch.rows.length;
        onProgress?.(total);
        yield batch;
      }
      if (total === 0) throw new Error(EMPTY);
    }
    await connection.dialect.beginSnapshot(connection.db);
    const schema = await lastMigration(connection.db);
    if (!schema) throw new Error(EMPTY);
    await writeBackupFile(file, { format: FORMAT, version: manifest.version, schema }, batches());
    return total;
  });
}
