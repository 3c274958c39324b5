import type { Batch } from './backupFile';
import type { Row } from './dialects';
import { type Connection, listTables } from './withConnection';

/** A batch becomes one insert, so it stays under both databases' limits on parameters. */
const BATCH_ROWS = 500;
const BATCH_CHARACTERS = 1_000_000;

export async function* readBatches({ db, dialect }: Connection): AsyncGenerator<Batch> {
  for (const table of await listTables(db))
    for await (const rows of inBatches(dialect.readRows(db, table))) yield { table, rows };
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
