import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { backUp } from '@fcl/server/backup/backUp';
import { restore } from '@fcl/server/backup/restore';
import { readSettings } from '@fcl/server/settings';
import { readAnswers, releaseFiles, RELEASES } from '@fcl/server/testing/releases';
import { newStorage } from '@fcl/server/testing/storage';
import { TestClock } from '@fcl/server/testing/testClock';
import { startTestServer } from '@fcl/server/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';

async function expectSameAnswers(version, env) {
  const { now, token, answers } = JSON.parse(gunzipSync(readFileSync(releaseFiles(version).reading)));
  const server = await startTestServer({ env, clock: new TestClock(now) });
  onTestFinished(() => server.close());
  expect(Object.keys(answers)).not.toHaveLength(0);
  expect(await readAnswers(server.url, token, Object.keys(answers))).toMatchObject(answers);
}

test.each(RELEASES)('a database written by %s opens whole', async (version) => {
  const env = await newStorage();
  writeFileSync(
    join(env.FCL_DATA_DIR, 'fcl.sqlite'),
    gunzipSync(readFileSync(releaseFiles(version).database)),
  );
  if (env.DATABASE_URL) {
    const backup = join(env.FCL_DATA_DIR, 'move.backup.gz');
    await backUp(readSettings({ FCL_DATA_DIR: env.FCL_DATA_DIR }), backup);
    await restore(readSettings(env), backup);
  }
  await expectSameAnswers(version, env);
});

test.each(RELEASES)('a backup made by %s restores whole', async (version) => {
  const env = await newStorage();
  await restore(readSettings(env), releaseFiles(version).backup);
  await expectSameAnswers(version, env);
});
