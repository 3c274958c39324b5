import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { newStorage } from '../testing/storage';
import { openDatabase } from './database';
import { BULK_ROWS, SqliteThread } from './sqliteThread';

test('a bulk insert runs on the thread, is stored whole or not at all, and works again after a failure', async () => {
  const db = await openDatabase(readSettings(await newStorage(null)));
  onTestFinished(() => db.destroy());
  const onThread = vi.spyOn(SqliteThread.prototype, 'execute');
  const users = (prefix, count = BULK_ROWS) =>
    Array.from({ length: count }, (_, index) => ({
      id: prefix + index,
      email: prefix + index,
      createdAt: 0,
    }));
  const insert = (rows, into = db) => into.insertInto('users').values(rows).returning('id').execute();

  expect(await insert(users('a'))).toHaveLength(BULK_ROWS);
  await expect(insert([...users('b'), ...users('a', 1)])).rejects.toMatchObject({
    code: expect.stringContaining('CONSTRAINT'),
  });
  await insert(users('b'));
  expect(onThread).toHaveBeenCalledTimes(3);

  await insert(users('c', 1));
  await db.transaction().execute((tx) => insert(users('d'), tx));
  expect(onThread).toHaveBeenCalledTimes(3);
  expect(await db.selectFrom('users').select('id').execute()).toHaveLength(3 * BULK_ROWS + 1);
});
