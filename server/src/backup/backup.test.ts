import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { getLeague } from '@fcl/core/protocol/leagues';
import { openDatabase } from '@fcl/server/db/database';
import { readSettings } from '@fcl/server/settings';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { everyRow, newStorage, serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backUp } from './backUp';
import { restore } from './restore';
import { withConnection } from './withConnection';

const rowsIn = (storage) => withConnection(readSettings(storage), ({ db }) => everyRow(db));

async function backUpRunningSeason(storage) {
  const server = await serverWith(storage);
  const season = await setUpSeason(server);
  await server.addUser('"தோனி"\u2028 🏏');
  const file = join(storage.FCL_DATA_DIR, 'season.backup.gz');
  await backUp(readSettings(storage), file);
  return { server, season, file, rows: await everyRow(server.db) };
}

const edited = (file, edit) => gzipSync(edit(String(gunzipSync(readFileSync(file)))));

test("a running server moves from SQLite to this project's database and back, row for row", async () => {
  const { season, file, rows } = await backUpRunningSeason(await newStorage(null));
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const [moved, movedBack] = [await newStorage(), await newStorage(null)];

  expect(await restore(readSettings(moved), file)).toBe(rows.length);
  expect(await rowsIn(moved)).toEqual(rows);
  await backUp(readSettings(moved), file);
  await restore(readSettings(movedBack), file);
  expect(await rowsIn(movedBack)).toEqual(rows);

  const server = await serverWith(moved);
  const league = await apiCaller(server.url, season.commissioner.token)(getLeague, { params: season.params });
  expect(league.teams).toEqual(season.teams);
  await server.db.deleteFrom('leagues').execute();
  expect(await server.db.selectFrom('teams').selectAll().execute()).toEqual([]);
});

test('every column holds what JSON can carry, and none has a sequence to move on', async () => {
  const tables = await withConnection(readSettings(await newStorage()), ({ db }) =>
    db.introspection.getTables(),
  );
  const columns = tables.flatMap((table) => table.columns);
  const isPlain = ({ dataType, isAutoIncrementing }) =>
    /^(text|int|bigint)/i.test(dataType) && !isAutoIncrementing;
  expect(columns.filter((column) => !isPlain(column))).toEqual([]);
});

test('a backup sees one moment, while the server goes on writing', async () => {
  const storage = await newStorage();
  const server = await serverWith(storage);
  await server.addUser('Before');

  const names = await withConnection(readSettings(storage), async ({ db, dialect }) => {
    const seen = [];
    await dialect.beginSnapshot(db);
    for await (const user of dialect.readRows(db, 'users')) await server.addUser(`Not ${user.displayName}`);
    for await (const user of dialect.readRows(db, 'users')) seen.push(user.displayName);
    return seen;
  });
  expect(names).toEqual(['Before']);
});

test('a restore waits for the server to stop, and overwrites data only when asked', async () => {
  const storage = await newStorage();
  const { server, file, rows } = await backUpRunningSeason(storage);
  await server.addUser('Latecomer');
  await expect(restore(readSettings(storage), file, { overwrite: true })).rejects.toThrow('Stop it first');
  await server.close();

  await expect(restore(readSettings(storage), file)).rejects.toThrow('--overwrite');
  expect(String(await rowsIn(storage))).toContain('Latecomer');
  await restore(readSettings(storage), file, { overwrite: true });
  expect(await rowsIn(storage)).toEqual(rows);
});

test('a bad backup is refused with its cause, and the database is left as it was', async () => {
  const storage = await newStorage();
  const { server, file, rows } = await backUpRunningSeason(storage);
  await server.close();
  const badFiles = [
    ['damaged', readFileSync(file).subarray(0, -20)],
    ['damaged', 'name,team\n'],
    ['damaged', ''],
    ['damaged', gzipSync('')],
    ['damaged', edited(file, (text) => text.replace(/^.*\n/, ''))],
    ['newer version', edited(file, (text) => text.replace(/"schema":"\d+/, '"schema":"999'))],
    ['foreign key', edited(file, (text) => text.replace(/\{"table":"users"[^\n]*\n/, ''))],
    ['not ours', edited(file, (text) => text.replace('"table":"users"', '"table":"kysely_migration"'))],
  ];
  for (const [cause, content] of badFiles) {
    writeFileSync(file, content);
    await expect(restore(readSettings(storage), file, { overwrite: true })).rejects.toThrow(cause);
  }
  expect(await rowsIn(storage)).toEqual(rows);
});

test('backing up an empty database, as from the wrong folder, fails and leaves no file', async () => {
  const storage = await newStorage();
  await expect(backUp(readSettings(storage), join(storage.FCL_DATA_DIR, 'a.backup.gz'))).rejects.toThrow(
    'empty',
  );
  expect(String(readdirSync(storage.FCL_DATA_DIR))).not.toContain('backup');
});

test('a database from a newer version is refused untouched', async () => {
  const storage = await newStorage();
  const { server, file, rows } = await backUpRunningSeason(storage);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(server.db);

  await expect(openDatabase(readSettings(storage))).rejects.toThrow('newer version');
  await expect(restore(readSettings(storage), file, { overwrite: true })).rejects.toThrow('newer version');
  expect(await everyRow(server.db)).toEqual(rows);
});
