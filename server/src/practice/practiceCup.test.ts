import { DAY, HOUR } from '@fcl/core/time';
import { emptyCup } from '@fcl/server/testing/operatorFiles';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, practiceCup } from '@fcl/server/testing/tournaments';
import { endTournament } from '@fcl/server/tournaments/manageTournaments';
import { loadMatches, loadTournaments } from '@fcl/server/tournaments/tournament';
import { expect } from 'vitest';
import { ensurePracticeCup } from './practiceCup';

const cupsOf = async ({ db }) =>
  (await loadTournaments(db))
    .filter(({ kind }) => kind === 'practice')
    .map(({ name, status }) => `${name}: ${status}`);

test('an empty database gets the Practice Cup, ranked from its totals and starting a week ahead', async ({
  server,
}) => {
  const { players, realTeams, matches, startAt } = await practiceCup(server);
  expect([players.length, realTeams.length, startAt]).toEqual([229, 10, TEST_START + 7 * DAY + 2 * HOUR]);
  expect(players[0].value).toBeGreaterThan(players[100].value);
  const originOf = (name) => players.find((player) => player.name === name).origin;
  expect([originOf('Akash Madhwal'), originOf('Akeal Hosein')]).toEqual(['home', 'overseas']);
  expect(players.filter(({ origin }) => origin === null)).toEqual([]);
  const meetings = matches
    .filter(({ isPlayoff }) => !isPlayoff)
    .map(({ homeId, awayId }) => [homeId, awayId].sort().join());
  expect([new Set(meetings).size, matches.length]).toEqual([45, 48]);
});

test('one new cup follows the last, however many processes notice', async ({ server }) => {
  await emptyCup(server);
  await endTournament(server.context, (await practiceCup(server)).id);
  await Promise.all([1, 2, 3].map(() => ensurePracticeCup(server.context)));
  expect(await cupsOf(server)).toEqual(['Practice Cup: ended', 'Practice Cup 2: upcoming']);
});

test('no cup follows once a real tournament has been loaded', async ({ server }) => {
  await endTournament(server.context, (await addTournament(server)).id);
  await endTournament(server.context, (await practiceCup(server)).id);
  await server.advance(DAY);
  expect(await cupsOf(server)).toEqual(['Practice Cup: ended']);
});

test('practice matches play themselves ball by ball, and real ones never do', async ({ server }) => {
  const real = await addTournament(server);
  const firstMatch = async () => (await practiceCup(server)).matches[0];
  await server.advance(7 * DAY + 3 * HOUR);
  expect(await firstMatch()).toMatchObject({ status: 'live', summary: { innings: [{}], result: null } });
  expect(await cupsOf(server)).toEqual(['Practice Cup: live']);

  await server.advance(4 * HOUR);
  expect(await firstMatch()).toMatchObject({ status: 'done', summary: { innings: [{}, {}] } });
  expect((await loadMatches(server.db, real.id)).filter(({ status }) => status !== 'scheduled')).toEqual([]);
});

test('a cup left alone plays its final, is followed at once, and ends a week later', async ({ server }) => {
  await server.advance(55 * DAY);
  const [semi, otherSemi, final] = (await practiceCup(server)).matches.slice(-3);
  expect(final.status).toBe('done');
  expect([semi.homeId, semi.awayId]).toContain(final.homeId);
  expect([otherSemi.homeId, otherSemi.awayId]).toContain(final.awayId);
  expect(await cupsOf(server)).toEqual(['Practice Cup: live', 'Practice Cup 2: upcoming']);
  await server.advance(7 * DAY);
  expect(await cupsOf(server)).toEqual(['Practice Cup: ended', 'Practice Cup 2: upcoming']);
});
