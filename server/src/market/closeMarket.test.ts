import { deleteMe } from '@fcl/core/protocol/accounts';
import { HOUR } from '@fcl/core/time';
import { actOnce } from '@fcl/server/http/actOnce';
import { changeLeague } from '@fcl/server/leagues/league';
import { clearRosters } from '@fcl/server/phases/fillRosters';
import { override, setUpMarket, vote } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { everyRow } from '@fcl/server/testing/storage';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { runWaiversNow } from '@fcl/server/waivers/runNow';
import { expect } from 'vitest';
import { closeMarket } from './closeMarket';

test("a league's end cancels its open claims and trades, and takes no more", async ({ server }) => {
  const tournament = await addTournament(server, { matches: [{ startAt: TEST_START + HOUR }] });
  const periods = [{ startAt: TEST_START, endAt: TEST_START + 6 * HOUR }];
  const league = await setUpMarket(server, { tournament, periods });
  const [a, b, c] = league.managers;
  await league.bid(c, league.freeAgentIds[0], 5);
  const trades = [await league.offer(a, c), await league.agree(a, b)];
  await server.advance(4 * HOUR);
  await playMatch(server, tournament.matches[0].id, [{ playerId: a.playerIds[0], runs: 1, ballsFaced: 1 }]);
  await server.advance(2 * HOUR);

  expect(await league.claimsOf(c)).toMatchObject({ pending: [], results: [{ state: 'cancelled' }] });
  for (const trade of trades) expect(await league.readTrade(trade)).toMatchObject({ state: 'cancelled' });
  await expect(league.bid(c, league.freeAgentIds[0], 5)).rejects.toMatchObject({ code: 'marketClosed' });
  await expect(league.offer(a, c)).rejects.toMatchObject({ code: 'marketClosed' });
});

test('reopening the draft cancels trades, and refunds a win that was waiting for a lock', async ({
  server,
}) => {
  const matches = [{ startAt: TEST_START - HOUR }, { startAt: TEST_START + 48 * HOUR }];
  const league = await setUpMarket(server, { tournament: await addTournament(server, { matches }) });
  const [winner, , c, d] = league.managers;
  const trade = await league.agree(c, d);
  await league.bid(winner, league.freeAgentIds[0], 30);
  await runWaiversNow(server.context);
  expect((await league.teamOf(winner)).faabLeft).toBe(70);

  await changeLeague(server.context, league.id, (tx) => clearRosters(tx, league.id, server.clock.now()));
  expect((await league.teamOf(winner)).faabLeft).toBe(100);
  expect((await league.claimsOf(winner)).results).toMatchObject([{ state: 'cancelled' }]);
  expect(await league.readTrade(trade)).toMatchObject({ state: 'cancelled' });
});

test("a deleted account's team loses its claims, trades and votes, and the rest stand", async ({
  server,
}) => {
  const league = await setUpMarket(server, { managers: 6 });
  const [commissioner, leaver, c, d] = league.managers;
  const [own, others] = [await league.agree(leaver, commissioner), await league.agree(c, d)];
  await vote(leaver, others);
  await league.bid(leaver, league.freeAgentIds[0], 50, leaver.playerIds[1]);
  await league.bid(c, league.freeAgentIds[0], 1, c.playerIds[1]);
  await leaver.call(deleteMe);

  expect(await league.readTrade(own)).toMatchObject({ state: 'cancelled' });
  expect(await league.readTrade(others)).toMatchObject({ state: 'inReview', vetoes: 0 });
  await expect(league.offer(commissioner, leaver)).rejects.toMatchObject({ code: 'notPartner' });
  await server.advance(12 * HOUR);
  expect((await league.claimsOf(c)).results).toMatchObject([{ state: 'won' }]);
});

test('no override revives a vetoed trade with a team that has lost its manager', async ({ server }) => {
  const {
    managers: [commissioner, leaver, ...voters],
    agree,
  } = await setUpMarket(server);
  const params = await agree(commissioner, leaver);
  for (const voter of voters) await vote(voter, params);
  await leaver.call(deleteMe);
  await expect(override(commissioner, params, 'approve', 'Nobody minds')).rejects.toMatchObject({
    code: 'reviewOver',
  });
});

test("a commissioner's reason goes with their account if it names them, and with nobody else's", async ({
  server,
}) => {
  const {
    managers: [commissioner, leaver, c, d],
    agree,
  } = await setUpMarket(server);
  const rule = (params, reason) => override(commissioner, params, 'approve', reason);
  const ruled = await rule(await agree(leaver, c), `${commissioner.displayName} has spoken`);
  await actOnce(server.context, { userId: d.id, key: 'key' }, {}, async () => ruled);
  await rule(await agree(commissioner, d), 'A fair swap');
  const rowsWith = async (text) => (await everyRow(server.db)).filter((row) => row.includes(text));

  await leaver.call(deleteMe);
  expect(await rowsWith('has spoken')).not.toEqual([]);
  await commissioner.call(deleteMe);
  expect(await rowsWith(commissioner.displayName)).toEqual([]);
  expect(await rowsWith('A fair swap')).not.toEqual([]);
});

test('a vetoed trade keeps its own time when the market closes during its window', async ({ server }) => {
  const league = await setUpMarket(server);
  const trade = await league.agree(league.managers[1], league.managers[2]);
  const vetoed = await override(league.commissioner, trade, 'veto');
  server.clock.advance(1000);
  await changeLeague(server.context, league.id, (tx, _, now) => closeMarket(tx, league.id, now));
  expect(await league.readTrade(trade)).toMatchObject({ state: 'vetoed', updatedAt: vetoed.updatedAt });
});
