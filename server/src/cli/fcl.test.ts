import { readdirSync } from 'node:fs';
import { listFeedMatches } from '@fcl/core/protocol/feed';
import { commandLine, SLOW } from '@fcl/server/testing/commandLine';
import { FIXTURES_CSV, harbourCup, matchFile, SQUADS_CSV } from '@fcl/server/testing/operatorFiles';
import { scratchFile, scratchFolder } from '@fcl/server/testing/scratchFiles';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { expect, test } from 'vitest';

test('dry runs and scorecards print only JSON, and need no database', SLOW, async () => {
  const FCL_DATA_DIR = scratchFolder();
  const json = async (...words) => JSON.parse(await commandLine({ FCL_DATA_DIR })(...words, '--json'));

  expect((await json('import', 'squads', scratchFile('squads.csv', SQUADS_CSV), '--dry-run')).at(-1)).toEqual(
    { name: 'Devi Naidoo', team: 'Southern Stars', role: null },
  );
  expect(await json('import', 'fixtures', scratchFile('fixtures.csv', FIXTURES_CSV), '--dry-run')).toEqual([
    { home: 'Southern Stars', away: 'Northern Hawks', startAt: '2026-06-01T14:00:00.000Z' },
    { home: null, away: null, startAt: '2026-06-20T14:00:00.000Z' },
  ]);
  expect((await json('scorecard', matchFile()))[0]).toMatchObject({
    matchSourceId: '100001',
    innings: 1,
    playerSourceId: 'akrao',
    runs: 10,
  });
  expect(readdirSync(FCL_DATA_DIR)).toEqual([]);
});

test('an operator goes from files to a finished replay while the server runs', SLOW, async () => {
  const storage = await newStorage();
  const server = await serverWith(storage);
  const fcl = commandLine(storage);
  const result = matchFile({
    sides: [
      ['KA Rao', 'B Patel'],
      ['CM Stone', 'D Naidoo'],
    ],
  });

  expect(await fcl('tournament', 'create', 'Harbour Cup 2026')).toContain('fcl import squads FILE');
  expect(await fcl('import', 'squads', scratchFile('squads.csv', SQUADS_CSV))).toContain(
    '4 players of 2 teams; 4 new.',
  );
  expect(await fcl('import', 'fixtures', scratchFile('fixtures.csv', FIXTURES_CSV))).toContain(
    '2 fixtures; 2 new',
  );
  expect(await fcl('import', 'matches', result)).toContain('Settle 1 doubtful name');
  expect(await fcl('match', 'overdue')).toMatch(/^Match.*\n2 .* TBA v TBA \(play-off\) +scheduled\n\n/);
  await expect(fcl('replay')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('fcl tournament shift'),
  });
  expect(await fcl('tournament', 'shift')).toContain('Harbour Cup 2026 is now a replay.');
  expect(await fcl('replay', '--all', '--speed', '500')).toMatch(
    /^Replayed match 1: NH 10\/0, SS 1\/1\..*1 doubtful name/s,
  );
  expect(await fcl('link', '--accept', 'KA Rao')).toContain('KA Rao is Asha Rao');
  expect(await fcl('practice', 'next')).toMatch(/^Simulated match 1: .*\n.* has 47 matches left/);

  const feed = apiCaller(server.url, (await fcl('feed', 'token')).trim());
  expect(await feed(listFeedMatches)).toMatchObject([{ status: 'done' }, { status: 'abandoned' }]);
});

test('changes of team are confirmed together, and a replay asks for its results', SLOW, async () => {
  const storage = await newStorage();
  const cup = await harbourCup(await serverWith(storage));
  const fcl = commandLine(storage);
  const history = matchFile({ teams: ['Western Kings', 'Southern Stars'] });

  expect(await fcl('import', 'history', history)).toContain('Confirm 2 changes of team');
  await expect(fcl('link', '--moved', '--except', 'B Patil')).rejects.toThrow('"B Patil" is not listed');
  await fcl('link', '--moved', '--except', 'B Patel');
  expect((await cup.players()).filter(({ past }) => !past)).toMatchObject([{ name: 'Bina Patel' }]);
  expect(await fcl('tournament', 'shift')).toMatch(/no results to play yet.*fcl import matches PATH/s);
});

test('a scorecard can be typed for the Practice Cup', SLOW, async () => {
  const storage = await newStorage();
  await serverWith(storage);
  const scorecard = scratchFile('match-1.csv', 'Player,Runs,Balls\nAsha Rao,4,1\n');
  expect(await commandLine(storage)('import', 'scorecard', scorecard)).toMatch(/^Match 1, .*: recorded/);
});
