import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { deleteMe } from '@fcl/core/protocol/accounts';
import { DAY } from '@fcl/core/time';
import { connect } from '@fcl/server/db/database';
import { lastMigration, migrate } from '@fcl/server/db/migrate';
import { readSettings } from '@fcl/server/settings';
import { everyRow, newStorage, serverWith } from '@fcl/server/testing/storage';
import { expect, test } from 'vitest';
import { backupFolder, dailyBackupChore, DAYS_KEPT, listBackups } from './automaticBackups';
import { backUp } from './backUp';
import { restore } from './restore';
import { withConnection } from './withConnection';

const FIRST_MIGRATION = '001-accounts';

const pathsOf = (settings) => listBackups(settings).map(({ name }) => join(backupFolder(settings), name));
const textOf = (settings) => pathsOf(settings).map((path) => String(gunzipSync(readFileSync(path))));

async function olderDatabase(settings) {
  const db = await connect(settings);
  await migrate(db, FIRST_MIGRATION);
  await db.insertInto('users').values({ id: 'old', email: 'old@example.com', createdAt: 0 }).execute();
  return db;
}

test('there is one backup a day, and a deleted account has left them all within a week', async () => {
  const server = await serverWith(await newStorage(null));
  const { settings } = server.context;
  const user = await server.addUser();
  writeFileSync(join(backupFolder(settings), 'mine.backup.gz'), '');
  const startAndBackUp = () => dailyBackupChore(settings, server.clock)();
  await startAndBackUp();
  await user.call(deleteMe);
  await startAndBackUp();
  expect(textOf(settings)).toEqual([expect.stringContaining(user.email)]);

  const chore = dailyBackupChore(settings, server.clock);
  for (let day = 0; day < DAYS_KEPT; day++) {
    expect(String(textOf(settings))).toContain(user.email);
    server.clock.advance(DAY);
    await chore();
  }
  expect(textOf(settings)).toHaveLength(DAYS_KEPT);
  expect(String(textOf(settings))).not.toContain(user.email);
  expect(readdirSync(backupFolder(settings))).toContain('mine.backup.gz');
});

test('an upgrade waits for the older server to stop, and first keeps a backup that restores', async () => {
  const storage = await newStorage(null);
  const settings = readSettings(storage);
  const older = await olderDatabase(settings);
  await expect(serverWith(storage)).rejects.toThrow('An older version is still running');
  expect(await lastMigration(older)).toBe(FIRST_MIGRATION);
  await older.destroy();

  await serverWith(storage);
  expect(textOf(settings)).toEqual([expect.stringContaining(`"schema":"${FIRST_MIGRATION}"`)]);
  const elsewhere = readSettings(await newStorage());
  await restore(elsewhere, pathsOf(settings)[0]);
  expect(await withConnection(elsewhere, ({ db }) => everyRow(db))).toEqual([
    expect.stringContaining('old@example.com'),
  ]);
});

test('what a restore overwrites is kept', async () => {
  const storage = await newStorage(null);
  const settings = readSettings(storage);
  const server = await serverWith(storage);
  const file = join(settings.dataDir, 'early.backup.gz');
  await backUp(settings, file);
  await server.addUser('Latecomer');
  await server.close();

  await restore(settings, file, { overwrite: true });
  expect(textOf(settings)).toEqual([expect.stringContaining('Latecomer')]);
});
