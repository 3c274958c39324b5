import type { Location } from '@fcl/server/db/database';
import { lastMigration, LATEST_MIGRATION } from '@fcl/server/db/migrate';
import { keepBackup } from './automaticBackups';
import { holdsRows } from './loadRows';
import { withConnection } from './withConnection';
import manifest from '../../../package.json' with { type: 'json' };

/** Before SQLite's tables are migrated, makes sure that no older server is using them, and backs them up. */
export async function prepareUpgrade(location: Location): Promise<void> {
  if (location.databaseUrl) return;
  const isAtStake = await withConnection(location, async ({ db, dialect }) => {
    if ((await lastMigration(db)) === LATEST_MIGRATION || !(await holdsRows(db))) return false;
    if (await dialect.isOpenElsewhere(db))
      throw new Error(`An older version is still running on ${location.dataDir}. Stop it, then try again.`);
    return true;
  });
  if (isAtStake) await keepBackup(location, `before-${manifest.version}`);
}
