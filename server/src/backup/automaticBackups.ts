import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR } from '@fcl/core/time';
import type { Clock } from '@fcl/server/clock';
import type { Location } from '@fcl/server/db/database';
import { backUp } from './backUp';

export const DAYS_KEPT = 7;
/** Files of other names are the host's own, and are left alone. */
const OURS = /^(\d{4}-\d\d-\d\d)-(daily|before-[\w.-]+)\.backup\.gz(\.unfinished)?$/;

const dayOf = (instant: number) => new Date(instant).toISOString().slice(0, 10);

export function backupFolder({ dataDir }: Location): string {
  const folder = join(dataDir, 'backups');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Oldest first. */
export function listBackups(location: Location) {
  return readdirSync(backupFolder(location))
    .sort()
    .flatMap((name) => {
      const [, day, reason, unfinished] = OURS.exec(name) ?? [];
      return day ? [{ name, day, reason, isWhole: !unfinished }] : [];
    });
}

export async function keepBackup(location: Location, reason: string, now = Date.now()): Promise<void> {
  await backUp(location, join(backupFolder(location), `${dayOf(now)}-${reason}.backup.gz`));
}

/** A chore that backs up once a day, and only then deletes the backups that have had their time. */
export function dailyBackupChore(location: Location, clock: Clock): () => Promise<void> {
  let checkedAt = -Infinity;
  return async () => {
    const now = clock.now();
    if (Math.abs(now - checkedAt) < HOUR) return;
    checkedAt = now;
    const backups = listBackups(location);
    if (backups.some(({ day, reason, isWhole }) => day === dayOf(now) && reason === 'daily' && isWhole))
      return;
    await keepBackup(location, 'daily', now);
    for (const { name, day } of backups)
      if (day <= dayOf(now - DAYS_KEPT * DAY)) rmSync(join(backupFolder(location), name), { force: true });
  };
}
