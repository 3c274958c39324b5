import type { Context } from '@fcl/server/context';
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
