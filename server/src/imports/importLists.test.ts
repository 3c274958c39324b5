import { once } from 'node:events';
import { createServer } from 'node:http';
import { emptyCup, FIXTURES_CSV, harbourCup, matchFile, SQUADS_CSV } from '@fcl/server/testing/operatorFiles';
import { scratchFile, scratchFolder } from '@fcl/server/testing/scratchFiles';
import { test } from '@fcl/server/testing/serverTest';
import { everyRow } from '@fcl/server/testing/storage';
import { expect, onTestFinished } from 'vitest';
import { importPhotos } from './importPhotos';

const csv = (content) => scratchFile('list.csv', content);
const PNG = Buffer.from('89504e470d0a1a0a0000000d', 'hex');

test('importing the same lists again changes nothing', async ({ server }) => {
  const cup = await harbourCup(server);
  const before = [await cup.players(), await cup.matches()];
  expect(await cup.importSquads(csv(SQUADS_CSV))).toMatchObject({ added: 0, unlisted: [] });
  expect(await cup.importFixtures(csv(FIXTURES_CSV))).toEqual({
    added: 0,
    changed: 0,
    moved: [],
    unlisted: [],
  });
  expect([await cup.players(), await cup.matches()]).toEqual(before);
});

test('a revised squad list moves, ranks and adds players, and keeps those it leaves out', async ({
  server,
}) => {
  const cup = await harbourCup(server);
  const { id } = await cup.player('Asha Rao');
  const report = await cup.importSquads(
    csv('Name,Team,Rank\nAsha Rao,SS,1\nEla Novak,NH,2\nCara Stone,SS,\nDevi Naidoo,SS,'),
  );
  expect(report).toMatchObject({ added: 1, unlisted: ['Bina Patel'] });
  expect(report.changes).toEqual(['Asha Rao moves from NH to SS.', 'Ela Novak (NH) is new.']);
  const { realTeamId } = await cup.player('Cara Stone');
  expect(await cup.player('Asha Rao')).toMatchObject({ id, realTeamId, role: 'bat', operatorRank: 1 });
});

test("a revised fixture list moves a match and names a play-off's teams", async ({ server }) => {
  const cup = await harbourCup(server);
  const [first, final] = await cup.matches();
  await cup.importFixtures(csv('Date (UTC),Home,Away\n2026-06-05 10:00,SS,NH\n2026-06-20,NH,SS'));
  expect(await cup.matches()).toMatchObject([
    { id: first.id, startAt: Date.parse('2026-06-05T10:00Z') },
    { id: final.id, startAt: final.startAt, homeId: first.awayId, awayId: first.homeId, isPlayoff: true },
  ]);
});

test('an import is all or nothing, and names the row at fault', async ({ server }) => {
  const cup = await harbourCup(server);
  const stored = async () =>
    (await everyRow(server.db)).filter((row) => /^(matches|realTeams|tournaments) /.test(row));
  const before = await stored();
  await expect(
    cup.importFixtures(csv('Date,Home,Away\n2026-06-08,NH,SS\n2026-06-09,NH,Suthern Stars')),
  ).rejects.toThrow('Row 3: "Suthern Stars" is not one of this tournament\'s teams');
  expect(await stored()).toEqual(before);
});

test('lists loaded after the results give the same players their names, and the match its time', async ({
  server,
}) => {
  const cup = await emptyCup(server);
  await cup.importMatches(matchFile());
  await cup.importSquads(csv(SQUADS_CSV));
  await cup.importFixtures(csv(FIXTURES_CSV));
  expect(await cup.players()).toHaveLength(4);
  expect(await cup.runs()).toEqual({ 'Asha Rao': 10, 'Cara Stone': 1 });
  expect(await cup.matches()).toMatchObject([
    { status: 'done', startAt: Date.parse('2026-06-01T14:00Z') },
    {},
  ]);
});

test('a source id in a revised list mends a wrong link without renaming anyone', async ({ server }) => {
  const cup = await harbourCup(server);
  await cup.importMatches(matchFile());
  const { id } = await cup.player('Bina Patel');
  await cup.importSquads(csv('Name,Team,Source id\nBina Patel,NH,akrao'));
  expect(await cup.player('akrao')).toMatchObject({ id, name: 'Bina Patel' });
  expect(await cup.runs()).toEqual({ 'Bina Patel': 10, 'Cara Stone': 1 });
});

test('photos are copied and served by us; one that fails is reported and leaves initials', async ({
  server,
}) => {
  const pictures = { '/good': PNG, '/page': '<svg/>', '/huge': Buffer.concat([PNG, Buffer.alloc(2e6)]) };
  const site = createServer(({ url }, response) =>
    response.writeHead(url in pictures ? 200 : 404).end(pictures[url]),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => site.close().closeAllConnections());
  const folder = scratchFolder();
  scratchFile('beside.png', PNG, folder);
  const sources = [
    'beside.png',
    ...['good', 'page', 'huge', 'gone'].map((path) => `http://127.0.0.1:${site.address().port}/${path}`),
  ];
  const rows = sources.map((source, index) => `Player ${index},Hawks,${source}`);
  const listPath = scratchFile('squads.csv', ['Name,Team,Photo', ...rows].join('\n'), folder);

  const cup = await emptyCup(server);
  const { photos } = await cup.importSquads(listPath);
  const failures = await importPhotos(server.context, cup.id, { photos, listPath });

  expect(failures.sort()).toEqual(
    [/^Row 4.*not a PNG/, /^Row 5.*larger than 1 MB/, /^Row 6.*404/].map((cause) =>
      expect.stringMatching(cause),
    ),
  );
  const photoUrls = (await cup.players()).map(({ photoUrl }) => photoUrl);
  expect(photoUrls.map(Boolean)).toEqual([true, true, false, false, false]);
  const served = await fetch(server.url + photoUrls[1]);
  expect([served.headers.get('content-type'), Buffer.from(await served.arrayBuffer())]).toEqual([
    'image/png',
    PNG,
  ]);
});
