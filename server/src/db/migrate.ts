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
import type { Tables } from './tables';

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
};

export async function refuseNewerDatabase(db: Kysely<Tables>): Promise<void> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return;
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  const unknown = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(
      `This database was written by a newer version (it has "${unknown.name}"). Upgrade to open it; nothing was changed.`,
    );
  }
}

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw new Error(`The database could not be migrated. ${String(error)}`, { cause: error });
}
