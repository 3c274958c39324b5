import { sql } from 'kysely';
import type { Batch } from './backupFile';
import { type AnyDb, run } from './dialects';
import { type Connection, listTables } from './withConnection';

/** Replaces every row of the database with these, in one transaction. Returns their number. */
export async function loadRows(
  { db, dialect }: Connection,
  batches: AsyncIterable<Batch>,
  onProgress?: (rows: number) => void,
): Promise<number> {
  const tables = await listTables(db);
  const checkReferences = await dialect.beginLoad(db);
  for (const table of tables) await db.deleteFrom(table).execute();
  let total = 0;
  for await (const { table, rows } of batches) {
    if (!tables.includes(table)) throw new Error(`The backup holds a table that is not ours: ${table}.`);
    await db.insertInto(table).values(rows).execute();
    total += rows.length;
    onProgress?.(total);
  }
  await checkReferences();
  await run(db, 'commit');
  return total;
}

export async function holdsRows(db: AnyDb): Promise<boolean> {
  for (const table of await listTables(db)) {
    const { rows } = await sql`select 1 from ${sql.table(table)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}
