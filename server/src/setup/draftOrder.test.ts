import { settingsOf } from '@fcl/core/league/settings';
import { createLeague, getLeague, joinLeague } from '@fcl/core/protocol/leagues';
import { rollDraftOrder } from '@fcl/core/protocol/leagueSettings';
import {
  beginDrafting,
  editSettings,
  newLeagueForm,
  readActivity,
  readLeague,
  setUpLeague,
} from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

const numbered = (teams) => teams.map(({ draftSlot, name }) => `${draftSlot}. ${name}`).join(', ');

async function roll(league, seen?) {
  const body = { seen: seen ?? settingsOf(await readLeague(league)).order };
  await league.commissioner.call(rollDraftOrder, { params: league.params, body });
  return numbered((await readLeague(league)).teams);
}

test('an order that nobody set is rolled at the start, bots included, and published', async ({ server }) => {
  const commissioner = await server.addUser();
  const params = await commissioner.call(createLeague, {
    body: newLeagueForm(server, (await practiceCup(server)).id),
  });
  const { league, teams } = await beginDrafting(
    server,
    await commissioner.call(getLeague, { params }),
    'bots',
  );
  expect(league).toMatchObject({ phase: 'drafting', orderSource: 'rolled' });
  expect((await readActivity({ commissioner, params })).slice(0, 2)).toEqual([
    `Rolled as the draft started: ${numbered(teams)}.`,
    'The commissioner filled the league with Yorker Bot, Googly Bot and Bouncer Bot.',
  ]);
});

test('an order arranged by hand is published and kept at the start', async ({ server }) => {
  const league = await setUpLeague(server);
  await editSettings(league, { order: league.teams.map((team) => team.id).reverse() });
  const order = '1. Googly Eyes, 2. Silly Points, 3. Night Watchmen, 4. Cover Drives';
  expect(numbered((await beginDrafting(server, league)).teams)).toBe(order);
  expect((await readActivity(league))[0]).toBe(`Draft order, arranged by hand: ${order}.`);
});

test('each roll gives a new order, and every one is published', async ({ server }) => {
  const league = await setUpLeague(server, { managers: 12 });
  const rolls = [await roll(league), await roll(league), await roll(league)];
  expect(new Set(rolls).size).toBe(3);
  expect((await readActivity(league)).slice(0, 3)).toEqual(
    rolls.map((order) => `The commissioner rolled: ${order}.`).reverse(),
  );
  const stale = league.teams.map((team) => team.id);
  await expect(roll(league, stale)).rejects.toMatchObject({ code: 'changedElsewhere' });
});

test('a team that joins after a roll gets its chance in another', async ({ server }) => {
  const league = await setUpLeague(server, { managers: 3 });
  await roll(league);
  await (
    await server.addUser()
  ).call(joinLeague, { body: { code: league.inviteCode, teamName: 'Late Cuts' } });
  expect((await readLeague(league)).orderSource).toBe('pending');
});

test('starting with empty seats shrinks the league, but never below four teams', async ({ server }) => {
  const four = await setUpLeague(server, { managers: 4, rules: { teamCount: 8 } });
  expect((await beginDrafting(server, four)).league.rules).toMatchObject({ teamCount: 4, vetoThreshold: 1 });
  expect((await readActivity(four))[0]).toBe(
    'Teams: 4 (was 8).\nVeto threshold: 2 of 2 votes (was 3 of 6 votes).',
  );
  const three = await setUpLeague(server, { managers: 3 });
  await expect(beginDrafting(server, three)).rejects.toThrow('A draft needs 4 teams and this league has 3.');
});

test('a draft does not start on a pool that has become too small', async ({ server }) => {
  const league = await setUpLeague(server, { rules: { teamCount: 12, rosterSize: 20 } });
  await expect(beginDrafting(server, league, 'bots')).rejects.toThrow(
    '12 teams of 20 need 240 players, but the pool has 229.',
  );
  expect(await readLeague(league)).toMatchObject({ phase: 'setup', teams: league.teams });
});
