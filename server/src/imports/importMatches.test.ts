import { cricsheetJson } from '@fcl/core/scorecard/testing/cricsheetJson';
import { linkByHand, listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { addPlayer } from '@fcl/server/operator/playerEdits';
import { emptyCup, harbourCup, matchFile } from '@fcl/server/testing/operatorFiles';
import { scratchFile } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { describeTournament } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';
import { importHistory } from './importHistory';
import { readMatchFiles } from './matchFiles';
import { tournamentOfFiles } from './tournamentOfFiles';

const openedBy = (name) => ({
  sides: [
    [name, 'B Patel'],
    ['CM Stone', 'D Naidoo'],
  ],
});

test('match files alone build a tournament, with roles inferred from the figures', async ({ server }) => {
  const cup = await emptyCup(server);
  await cup.importMatches(matchFile({ info: { match_type: 'ODI' } }));
  expect(await cup.tournament()).toMatchObject({
    format: 'odi',
    status: 'ended',
    startAt: Date.UTC(2026, 5, 1),
  });
  expect(await cup.matches()).toMatchObject([
    { status: 'done', summary: { result: 'Northern Hawks won by 9 runs' } },
  ]);
  expect((await cup.players()).map(({ name, role }) => `${name} ${role}`)).toEqual([
    'AK Rao bat',
    'B Patel bowl',
    'CM Stone bat',
    'D Naidoo bowl',
  ]);
});

test('a given role stays, and a blank one is inferred once there are figures', async ({ server }) => {
  const cup = await harbourCup(server);
  expect(await cup.player('Naidoo')).toMatchObject({ role: null });
  await cup.importMatches(matchFile());
  expect(await cup.player('Naidoo')).toMatchObject({ role: 'bowl', isRoleInferred: 1 });
  expect(await cup.player('Stone')).toMatchObject({ role: 'wk', isRoleInferred: 0 });
});

test('a revised file corrects its match, and neither a copy nor the old file counts again', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  const revised = { revision: 2, innings: [[{ runs: 4 }, { runs: 4 }]] };
  const verdicts = [];
  for (const path of [matchFile(), matchFile({}, 'live.json'), matchFile(revised), matchFile()])
    verdicts.push((await cup.importMatches(path))[0].verdict);
  expect(verdicts).toEqual(['recorded', 'repeated', 'recorded', 'late']);
  expect(await cup.runs()).toEqual({ 'Asha Rao': 8 });
});

test('a later version of the format corrects a match, although its revisions start again', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  const older = matchFile({ revision: 3 });
  const json = {
    ...cricsheetJson({ innings: [[{ runs: 4 }]] }),
    meta: { data_version: '1.10.0', revision: 1 },
  };
  const newer = scratchFile('100001.json', JSON.stringify(json));
  const verdicts = [];
  for (const paths of [[older], [older, newer], [older]])
    verdicts.push((await cup.importMatches(...paths))[0].verdict);
  expect(verdicts).toEqual(['recorded', 'recorded', 'late']);
  expect(await cup.runs()).toEqual({ 'Asha Rao': 4 });
});

test('rain: a no-result takes away figures already shown, and the replayed match counts', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  await cup.importMatches(matchFile({ outcome: null }));
  expect(await cup.runs()).toMatchObject({ 'Asha Rao': 10 });
  await cup.importMatches(matchFile({ outcome: { result: 'no result' } }));
  expect(await cup.runs()).toEqual({});
  await cup.importMatches(matchFile({ date: '2026-06-03' }, '100002.json'));
  expect((await cup.matches()).map(({ status }) => status)).toEqual(['abandoned', 'done', 'scheduled']);
});

test('a doubtful name is listed with its candidates, and its figures wait for the link', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  const [outcome] = await cup.importMatches(matchFile(openedBy('KA Rao')));
  expect(outcome.unlinked).toEqual(['KA Rao']);
  const [doubtful] = await listDoubtfulLinks(server.db, cup.id);
  expect(doubtful).toMatchObject({ name: 'KA Rao', candidates: [{ name: 'Asha Rao' }] });
  expect(await cup.runs()).toEqual({ 'Cara Stone': 1 });

  await linkByHand(server.context, doubtful, await cup.player('Bina Patel'));
  expect(await cup.runs()).toEqual({ 'Bina Patel': 10, 'Cara Stone': 1 });
  await linkByHand(server.context, doubtful, await cup.player('Asha Rao'));
  expect(await cup.runs()).toEqual({ 'Asha Rao': 10, 'Cara Stone': 1 });
  expect(await listDoubtfulLinks(server.db, cup.id)).toEqual([]);
});

test('a replacement player gets the figures that were waiting', async ({ server }) => {
  const cup = await harbourCup(server);
  await cup.importMatches(matchFile(openedBy('E Novak')));
  await addPlayer(server.context, cup.id, { name: 'Ela Novak', team: 'NH' });
  expect(await cup.runs()).toMatchObject({ 'Ela Novak': 10 });
});

test('a history ranks the pool, leaves out no-results, and can be repeated', async ({ server }) => {
  const cup = await harbourCup(server);
  const files = await readMatchFiles([
    matchFile({ date: '2025-06-01' }),
    matchFile({ date: '2025-06-02' }, '100002.json'),
    matchFile({ date: '2025-06-03', outcome: { result: 'no result' } }, '100003.json'),
  ]);
  await importHistory(server.context, cup.id, files);
  expect(await importHistory(server.context, cup.id, files)).toEqual({
    matchCount: 2,
    rankedCount: 4,
    playerCount: 4,
  });
  const { players } = await describeTournament(server, cup.id);
  expect(players.find(({ name }) => name === 'Asha Rao').past).toMatchObject({
    matches: 2,
    runs: 20,
    sixes: 2,
  });
  expect(
    players
      .slice(0, 2)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Asha Rao', 'Bina Patel']);
  expect(await cup.runs()).toEqual({});
});

test('the history of someone who has changed team is never guessed, and is kept for the link', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  await importHistory(
    server.context,
    cup.id,
    await readMatchFiles([matchFile({ teams: ['Western Kings', 'Southern Stars'] })]),
  );
  expect((await cup.player('Asha Rao')).past).toBeNull();
  const [moved] = await listDoubtfulLinks(server.db, cup.id);
  await linkByHand(server.context, moved, moved.candidates[0]);
  expect(JSON.parse((await cup.player('Asha Rao')).past)).toMatchObject({ runs: 10 });
});

test('match files find their own tournament, and others start a new one', async ({ server }) => {
  const cup = await harbourCup(server);
  const slugFor = async (...paths) =>
    (await tournamentOfFiles(server.context, await readMatchFiles(paths))).tournament.slug;
  expect(await slugFor(matchFile())).toBe('harbour-cup-2026');
  await cup.importMatches(matchFile());
  expect(await slugFor(matchFile({ info: { match_type: 'ODI' } }))).toBe('harbour-cup-odis-2026');
  await expect(slugFor(matchFile(), matchFile({ date: '2025-06-01' }, '100002.json'))).rejects.toThrow(
    '--season 2026',
  );
});
