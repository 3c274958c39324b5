import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Context } from '@fcl/server/context';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

type Host = Pick<Context, 'db' | 'settings'>;

const FAIL_COMMITS = {
  sqlite: `create trigger full_disk before insert on "draftLog" begin select raise(abort, 'disk full'); end`,
  postgres: `
    create function full_disk() returns trigger language plpgsql as $$ begin raise 'disk full'; end $$;
    create constraint trigger full_disk after insert on "draftLog" initially deferred for each row execute function full_disk()`,
};

/** Makes the database refuse every write to a draft's log. Gives the function that mends it. */
export async function failCommits({ db, settings: { databaseUrl } }: Host): Promise<() => Promise<unknown>> {
  await sql.raw(databaseUrl ? FAIL_COMMITS.postgres : FAIL_COMMITS.sqlite).execute(db);
  return () =>
    sql.raw(databaseUrl ? 'drop function full_disk cascade' : 'drop trigger full_disk').execute(db);
}

/** Cuts every server's LISTEN connection, and gives how many there were. */
export async function dropListeners({ db }: Host): Promise<number> {
  const { rows } = await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'fcl_signals'`.execute(db);
  return rows.length;
}

/** Takes SQLite's write lock, as a suspended `fcl` would hold it. Gives the function that lets go. */
export function holdWriteLock({ settings }: Host): () => void {
  const other = new Sqlite(join(settings.dataDir, 'fcl.sqlite'));
  other.exec('begin immediate');
  return () => void other.close();
}

/** Lets a process write no more to any file, as on a full disk. Needs Linux. Gives the function that mends it. */
export function fillDisk(pid: number): () => void {
  const limitFiles = (bytes: string) => void execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
  limitFiles('0');
  return () => limitFiles('unlimited');
}
