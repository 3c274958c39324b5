import { putLineup } from '@fcl/core/protocol/rosters';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { deleteAccount } from '@fcl/server/accounts/deleteAccount';
import { playNow } from '@fcl/server/practice/playNow';
import { readLeague } from '@fcl/server/testing/leagues';
import { override, setUpMarket } from '@fcl/server/testing/market';
import { batted, pointsBySlot } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch, practiceCup } from '@fcl/server/testing/tournaments';
import { moveMatch } from '@fcl/server/tournaments/matchEdits';
import { loadMatches } from '@fcl/server/tournaments/tournament';
import { expect } from 'vitest';

const MIDNIGHT = TEST_START + 12 * HOUR;
const RUNS_ONLY = { enabledCategories: ['runs'] };

/** Franchise A plays B at each of these hours after noon. The first free agent is of A. */
async function setUp(server, hours, { rules, ...options } = {}) {
  const matches = hours.map((after) => ({ startAt: TEST_START + after * HOUR }));
  const tournament = await addTournament(server, { matches });
  const league = await setUpMarket(server, { tournament, rules: { ...RUNS_ONLY, ...rules }, ...options });
  const sleepUntil = (hour) => server.clock.advance(TEST_START + hour * HOUR - server.clock.now());
  return { league, matches: tournament.matches, wanted: league.freeAgentIds[0], sleepUntil };
}

const lastResultOf = async (league, manager) => (await league.claimsOf(manager)).results[0];

test('a player won at a midnight that the server slept through scores in the next match', async ({
  server,
}) => {
  const { league, matches, wanted, sleepUntil } = await setUp(server, [26, 200]);
  await league.bid(league.managers[2], wanted, 5);
  sleepUntil(30);
  await playMatch(server, matches[0].id, [batted(wanted, 50)]);
  await server.advance(HOUR);

  expect(await pointsBySlot(league)).toEqual([2, 2, 4, 2]);
  expect(await lastResultOf(league, league.managers[2])).toMatchObject({ movedAt: MIDNIGHT });
});

test('a trade whose review ended in downtime scores for its new owner', async ({ server }) => {
  const { league, matches, sleepUntil } = await setUp(server, [26, 200]);
  const [first, second] = league.managers;
  await league.agree(first, second);
  sleepUntil(30);
  await playMatch(server, matches[0].id, [batted(first.playerIds[0], 50)]);
  await server.advance(0);
  expect(await pointsBySlot(league)).toEqual([2, 4, 2, 2]);
});

test('a move that waited on a lock is made when that ended, though another has begun', async ({ server }) => {
  const { league, wanted, sleepUntil } = await setUp(server, [11, 26]);
  await league.bid(league.commissioner, wanted, 5);
  await server.advance(13 * HOUR);
  expect(await lastResultOf(league, league.commissioner)).toMatchObject({ state: 'won', movedAt: null });
  sleepUntil(27);
  await server.advance(0);
  expect((await lastResultOf(league, league.commissioner)).movedAt).toBe(TEST_START + 16 * HOUR);
});

test('a tie at a missed run goes by the standings of its time', async ({ server }) => {
  const { league, matches, wanted, sleepUntil } = await setUp(server, [1, 26, 200]);
  const [first, second] = league.managers;
  sleepUntil(4);
  await playMatch(server, matches[0].id, [batted(second.playerIds[0], 10)]);
  for (const manager of [first, second]) await league.bid(manager, wanted, 5, manager.playerIds[4]);
  sleepUntil(30);
  await playMatch(server, matches[1].id, [batted(first.playerIds[0], 99)]);
  await server.advance(0);
  expect((await league.teamOf(first)).playerIds).toContain(wanted);
});

test('what fell due comes before the first change after waking', async ({ server }) => {
  const { league, wanted, sleepUntil } = await setUp(server, [200]);
  const [first, second] = league.managers;
  await league.bid(first, wanted, 1);
  sleepUntil(20);
  await expect(league.bid(second, wanted, 50)).rejects.toMatchObject({ code: 'notFreeAgent' });
  await expect(
    first.call(putLineup, {
      params: { ...league.params, teamId: first.teamId },
      body: { starterIds: first.playerIds.slice(0, 3) },
    }),
  ).rejects.toMatchObject({ code: 'notOnRoster' });
});

test('a trade that was due is completed before its manager’s account is deleted', async ({ server }) => {
  const { league, sleepUntil } = await setUp(server, [200]);
  const [first, second] = league.managers;
  const trade = await league.agree(first, second);
  sleepUntil(30);
  await deleteAccount(server.context, second.id);
  expect((await league.readTrade(trade)).state).toBe('done');
});

test('a review that would have ended after the league did is cancelled, as when awake', async ({
  server,
}) => {
  const periods = [{ startAt: TEST_START, endAt: MIDNIGHT }];
  const { league, matches, wanted, sleepUntil } = await setUp(server, [1, 200], { periods });
  sleepUntil(4);
  await playMatch(server, matches[0].id, [batted(wanted, 1)]);
  const trade = await league.agree(...league.managers.slice(0, 2));
  await server.advance(3 * DAY);
  expect([(await league.readTrade(trade)).state, (await readLeague(league)).phase]).toEqual([
    'cancelled',
    'ended',
  ]);
});

test('a league that ended in downtime takes no override on waking', async ({ server }) => {
  const periods = [{ startAt: TEST_START, endAt: MIDNIGHT }];
  const { league, matches, wanted, sleepUntil } = await setUp(server, [1, 200], { periods });
  sleepUntil(4);
  await playMatch(server, matches[0].id, [batted(wanted, 1)]);
  const trade = await league.agree(...league.managers.slice(2));
  sleepUntil(20);
  await expect(override(league.commissioner, trade, 'approve')).rejects.toMatchObject({ code: 'reviewOver' });
});

test('a match moved into the past dates no signing before its bid', async ({ server }) => {
  const { league, matches, wanted, sleepUntil } = await setUp(server, [200], {
    rules: { waiverMode: 'preMatch' },
  });
  await league.bid(league.commissioner, league.freeAgentIds[1], 1, league.commissioner.playerIds[4]);
  sleepUntil(30);
  await league.bid(league.commissioner, wanted, 5);
  await moveMatch(server.context, matches[0], TEST_START + 2 * HOUR);
  await server.advance(HOUR);
  expect((await lastResultOf(league, league.commissioner)).movedAt).toBe(TEST_START + 30 * HOUR);
});

test('a practice match that was slept through releases its players when its play ended', async ({
  server,
}) => {
  const tournament = await practiceCup(server);
  const league = await setUpMarket(server, { tournament, rules: { tradeReviewHours: 1, rosterSize: 15 } });
  const [{ startAt, homeId }] = tournament.matches;
  const isPlaying = (playerId) => tournament.players.find(({ id }) => id === playerId).realTeamId === homeId;
  const owner = league.managers.find(({ playerIds }) => playerIds.some(isPlaying));
  const partner = league.managers.find((manager) => manager !== owner);
  server.clock.advance(startAt - 30 * MINUTE - server.clock.now());
  const trade = await league.agree(owner, partner, { give: [owner.playerIds.find(isPlaying)] });

  server.clock.advance(20 * HOUR);
  await server.context.catchUp(league.params);

  const [{ resultAt }] = await loadMatches(server.db, tournament.id);
  expect(resultAt).toBeLessThan(startAt + 4 * HOUR);
  expect(await league.readTrade(trade)).toMatchObject({ state: 'done', updatedAt: resultAt });
});

test('matches played early bring midnight waivers and reviews forward, each to its place', async ({
  server,
}) => {
  const tournament = await practiceCup(server);
  const league = await setUpMarket(server, { tournament, rules: { tradeReviewHours: 36 } });
  const [first, second, third] = league.managers;
  const play = async (index) => {
    await playNow(server.context, tournament, tournament.matches[index].id);
    server.clock.advance(MINUTE);
  };
  await play(0);
  await league.bid(third, league.freeAgentIds[0], 3);
  const trade = await league.agree(first, second);

  await play(1);
  const [before, after] = await loadMatches(server.db, tournament.id);
  const { movedAt } = await lastResultOf(league, third);
  expect([before.startAt < movedAt, movedAt < after.startAt]).toEqual([true, true]);
  expect((await league.readTrade(trade)).state).toBe('inReview');

  await play(2);
  expect((await league.readTrade(trade)).state).toBe('done');
});

test('playing every match left completes a trade in review', async ({ server }) => {
  const tournament = await practiceCup(server);
  const league = await setUpMarket(server, { tournament });
  const trade = await league.agree(...league.managers.slice(0, 2));
  for (const { id } of tournament.matches) await playNow(server.context, tournament, id);
  await server.advance(MINUTE);
  expect([(await league.readTrade(trade)).state, (await readLeague(league)).phase]).toEqual([
    'done',
    'ended',
  ]);
});
