import { existsSync, statfsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@fcl/core/time';
import { backupFolder, listBackups } from '@fcl/server/backup/automaticBackups';
import { connect, SQLITE_FILE } from '@fcl/server/db/database';
import { lastMigration, LATEST_MIGRATION } from '@fcl/server/db/migrate';
import { messageOf } from '@fcl/server/errorMessages';
import type { Settings } from '@fcl/server/settings';
import { sql } from 'kysely';
import { fault, type Finding, ok, warning } from './finding';

const MB = 1024 * 1024;
const LEAST_FREE_BYTES = 200 * MB;
const SAME_SETTINGS = "Run fcl with the server's FCL_DATA_DIR or DATABASE_URL, or start the server first.";
const RESTORE =
  'Stop the server, move the fcl.sqlite files aside, and run "fcl restore" on the newest backup.';

export async function checkDatabase(settings: Settings): Promise<Finding> {
  const { databaseUrl, dataDir } = settings;
  const name = databaseUrl ? 'PostgreSQL' : join(dataDir, SQLITE_FILE);
  if (!databaseUrl && !existsSync(name)) return fault(`There is no ${name}.`, SAME_SETTINGS);
  try {
    return await examineDatabase(settings, name);
  } catch (error) {
    const { code = '' } = error as { code?: string };
    const text = `${name}: ${messageOf(error)}`;
    if (databaseUrl) return fault(text, 'See that PostgreSQL is running, and that DATABASE_URL is right.');
    if (/CORRUPT|NOTADB/.test(code)) return fault(text, RESTORE);
    if (/BUSY/.test(code)) return fault(text, 'End any fcl command that was suspended or has hung.');
    return fault(text, "Run fcl as the server's user and at its version, with space on the disk.");
  }
}

async function examineDatabase(settings: Settings, name: string): Promise<Finding> {
  const db = await connect(settings);
  try {
    const last = await lastMigration(db);
    if (!last) return fault(`${name} is empty.`, SAME_SETTINGS);
    if (last !== LATEST_MIGRATION)
      return fault(`${name} is an older version's.`, 'Restart the server, which upgrades it.');
    if (!settings.databaseUrl) {
      const [check] = (await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db)).rows;
      if (check?.quick_check !== 'ok') return fault(`${name} is damaged.`, RESTORE);
    }
    await db.deleteFrom('signals').where('signal', '=', '').execute();
    return ok(`${name} can be read and written.`);
  } finally {
    await db.destroy();
  }
}

export async function checkDisk({ databaseUrl, dataDir }: Settings): Promise<Finding | null> {
  const file = join(dataDir, SQLITE_FILE);
  if (databaseUrl || !existsSync(file)) return null;
  const { bavail, bsize } = statfsSync(dataDir);
  const text = `${Math.floor((bavail * bsize) / MB).toLocaleString('en')} MB is free.`;
  const isEnough = bavail * bsize >= Math.max(LEAST_FREE_BYTES, statSync(file).size);
  return isEnough ? ok(text) : fault(text, `Make room on the disk that holds ${dataDir}.`);
}

export async function checkBackups(settings: Settings): Promise<Finding | null> {
  if (settings.databaseUrl || !existsSync(settings.dataDir)) return null;
  const newest = listBackups(settings)
    .filter(({ isWhole }) => isWhole)
    .at(-1);
  const text = newest ? `The newest is ${join(backupFolder(settings), newest.name)}.` : 'There is none.';
  if (newest && Date.now() - Date.parse(newest.day) < 2 * DAY) return ok(text);
  return warning(text, 'A running server makes one each day, and its log says why if it cannot.');
}
