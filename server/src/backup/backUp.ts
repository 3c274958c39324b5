import { type Batch, FORMAT, writeBackupFile } from './backupFile';
import type { Row } from './dialects';
import { type Location, withConnection } from './withConnection';
import manifest from '../../../package.json' with { type: 'json' };

/** A batch becomes one insert, so it stays under both databases' limits on parameters. */
const BATCH_ROWS = 500;
const BATCH_CHARACTERS = 1_000_000;

/** Copies the whole database, as it stood at one moment, to a file. Returns the number of rows. */
export function backUp(
  location: Location,
  file: string,
  onProgress?: (rows: number) => void,
): Promise<number> {
  return withConnection(location, async ({ db, dialect, tables, schema }) => {
    let total = 0;
    async function* batches(): AsyncGenerator<Batch> {
      for (const table of tables) {
        for await (const rows of inBatches(dialect.readRows(db, table))) {
          total += rows.length;
          onProgress?.(total);
          yield { table, rows };
        }
      }
      if (total === 0)
        throw new Error("This database is empty. Use the server's FCL_DATA_DIR or DATABASE_URL.");
    }
    await dialect.beginSnapshot(db);
    await writeBackupFile(file, { format: FORMAT, version: manifest.version, schema }, batches());
    return total;
  });
}

async function* inBatches(rows: AsyncIterable<Row>): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  let characters = 0;
  for await (const row of rows) {
    batch.push(row);
    for (const value of Object.values(row)) characters += typeof value === 'string' ? value.length : 0;
    if (batch.length < BATCH_ROWS && characters < BATCH_CHARACTERS) continue;
    yield batch;
    batch = [];
    characters = 0;
  }
  if (batch.length > 0) yield batch;
}
