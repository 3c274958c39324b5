import { isWriteLocked } from '@fcl/server/db/sqliteDriver';
import { type Kysely, sql } from 'kysely';

export type Row = Record<string, string | number | null>;
/** A backup takes whatever tables there are, so that a new one is never missed. */
export type AnyDb = Kysely<Record<string, Row>>;

/** The steps of a backup and a restore that differ between the databases. Each gets a connection to itself. */
export interface Dialect {
  /** Begins a transaction that sees one moment and holds up no writer. */
  beginSnapshot(db: AnyDb): Promise<void>;
  readRows(db: AnyDb, table: string): AsyncIterable<Row>;
  isOpenElsewhere(db: AnyDb): Promise<boolean>;
  /** Begins a transaction that takes rows in any order. Returns the step that checks their references. */
  beginLoad(db: AnyDb): Promise<() => Promise<void>>;
}

export async function run(db: AnyDb, statement: string): Promise<Row[]> {
  return (await sql.raw<Row>(statement).execute(db)).rows;
}

export const sqlite: Dialect = {
  beginSnapshot: async (db) => void (await run(db, 'begin deferred')),

  readRows: (db, table) => db.selectFrom(table).selectAll().stream(),

  async isOpenElsewhere(db) {
    // In this mode a write needs the file to itself, and then keeps it.
    await run(db, 'pragma locking_mode = exclusive');
    return isWriteLocked(db);
  },

  async beginLoad(db) {
    await run(db, 'pragma foreign_keys = off');
    await run(db, 'begin immediate');
    return async () => {
      const [orphan] = await run(db, 'pragma foreign_key_check');
      if (orphan) throw new Error(`A row of ${orphan.table} violates a foreign key to ${orphan.parent}.`);
    };
  },
};

// The server's own limit would cut off a transaction that waits for a slow disk.
const WAIT_FOR_DISK = 'set local idle_in_transaction_session_timeout = 0';

export const postgres: Dialect = {
  async beginSnapshot(db) {
    await run(db, 'begin isolation level repeatable read, read only');
    await run(db, WAIT_FOR_DISK);
  },

  async *readRows(db, table) {
    await sql`declare backup no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    for (let rows; (rows = await run(db, 'fetch 100 from backup')).length > 0;) yield* rows;
    await run(db, 'close backup');
  },

  async isOpenElsewhere(db) {
    const others = await run(
      db,
      `select 1 from pg_stat_activity where backend_type = 'client backend'
       and datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
    );
    return others.length > 0;
  },

  async beginLoad(db) {
    await run(db, 'begin');
    await run(db, WAIT_FOR_DISK);
    const foreignKeys = await run(
      db,
      `select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as rule
       from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
    );
    for (const { owner, name } of foreignKeys) await run(db, `alter table ${owner} drop constraint ${name}`);
    return async () => {
      for (const { owner, name, rule } of foreignKeys)
        await run(db, `alter table ${owner} add constraint ${name} ${rule}`);
    };
  },
};
