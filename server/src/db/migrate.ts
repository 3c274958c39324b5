import { type Kysely, Migrator, sql } from 'kysely';
import * as accounts from './migrations/001-accounts';
import * as tournaments from './migrations/002-tournaments';
import * as leagues from './migrations/003-leagues';
import * as drafts from './migrations/004-drafts';
import * as rosters from './migrations/005-rosters';
import * as market from './migrations/006-market';
import * as signals from './migrations/007-signals';
import * as mocks from './migrations/008-mocks';
import * as origins from './migrations/009-origins';
import * as seats from './migrations/010-seats';
import * as dueWork from './migrations/011-dueWork';
import * as substitutions from './migrations/012-substitutions';
import * as spareCodes from './migrations/013-spare-codes';
import * as sources from './migrations/014-sources';
import * as bigScreens from './migrations/015-bigScreens';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-tournaments': tournaments,
  '003-leagues': leagues,
  '004-drafts': drafts,
  '005-rosters': rosters,
  '006-market': market,
  '007-signals': signals,
  '008-mocks': mocks,
  '009-origins': origins,
  '010-seats': seats,
  '011-dueWork': dueWork,
  '012-substitutions': substitutions,
  '013-spare-codes': spareCodes,
  '014-sources': sources,
  '015-bigScreens': bigScreens,
};

export const LATEST_MIGRATION = Object.keys(MIGRATIONS).reduce((a, b) => (a > b ? a : b));

/** The name of the last migration that was run, which fixes the tables' shape. A new database has none. */
export async function lastMigration<Shape>(db: Kysely<Shape>): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return undefined;
  const { rows } = await sql<{ name: string | null }>`select max(name) as name from kysely_migration`.execute(
    db,
  );
  return rows[0]?.name ?? undefined;
}

export async function refuseNewerDatabase<Shape>(db: Kysely<Shape>): Promise<void> {
  const last = await lastMigration(db);
  if (last && !(last in MIGRATIONS)) {
    throw new Error(
      `This database was written by a newer version (it has "${last}"). Upgrade to open it; nothing was changed.`,
    );
  }
}

export async function migrate<Shape>(db: Kysely<Shape>, upTo = LATEST_MIGRATION): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateTo(upTo);
  if (error) throw new Error(`The database could not be migrated. ${String(error)}`, { cause: error });
}
