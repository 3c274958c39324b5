import { cricsheetJson } from '@fcl/core/scorecard/testing/cricsheetJson';
import { harbourCup } from '@fcl/server/testing/operatorFiles';
import { scratchFile, scratchFolder } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';
import { watchFolder } from './watchFolder';

test('a watched folder follows a typed scorecard, outlives a half-written file, and is settled by Cricsheet', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  const folder = scratchFolder();
  const expectNews = (text) =>
    expect.poll(() => server.printed.splice(0).join(), { timeout: 20_000 }).toContain(text);
  const official = JSON.stringify(cricsheetJson());
  scratchFile('match-1.csv', 'Player,Runs,Balls\nAsha Rao,4,1\n', folder);
  const stop = await watchFolder(server.context, cup.id, folder);
  await expectNews('Match 1, SS v NH: recorded.');

  scratchFile('match-1.csv', 'Player,Runs,Balls\nAsha Rao,9,2\nKid,1,1\n', folder);
  await expectNews('Waiting for "fcl link": Kid.');
  scratchFile('100001.json', official.slice(0, 300), folder);
  await expectNews('Skipped 100001.json until it changes.');
  expect(await cup.runs()).toEqual({ 'Asha Rao': 9 });

  scratchFile('100001.json', official, folder);
  await expectNews('100001.json: Match 1, SS v NH: recorded.');
  await stop();
  expect(await cup.runs()).toEqual({ 'Asha Rao': 10, 'Cara Stone': 1 });
});
