import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDatabase } from '@fcl/server/db/database';
import { readSettings } from '@fcl/server/settings';
import { releaseFiles } from '@fcl/server/testing/releases';
import { scratchFolder } from '@fcl/server/testing/scratchFiles';
import { expect, onTestFinished, test } from 'vitest';

test('a Practice Cup made by 1.0.0 learns who is from overseas', async () => {
  const FCL_DATA_DIR = scratchFolder();
  writeFileSync(join(FCL_DATA_DIR, 'fcl.sqlite'), gunzipSync(readFileSync(releaseFiles('1.0.0').database)));
  const db = await openDatabase(readSettings({ FCL_DATA_DIR }));
  onTestFinished(() => db.destroy());

  const players = await db
    .selectFrom('players')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select(['players.name', 'origin'])
    .where('kind', '=', 'practice')
    .execute();
  expect(players).toContainEqual({ name: 'Akeal Hosein', origin: 'overseas' });
  expect(players).toContainEqual({ name: 'Akash Madhwal', origin: 'home' });
  expect(players.filter(({ origin }) => !origin)).toEqual([]);
});
