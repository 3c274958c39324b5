import { HOUR } from '@fcl/core/time';
import { readActivity } from '@fcl/server/testing/leagues';
import { setUpMarket, TO_MIDNIGHT } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';
import { runWaiversNow } from './runNow';

/** Its first match, between franchises 0 and 1, starts this many hours after noon. */
const tournamentStartingIn = (server, hours) =>
  addTournament(server, { matches: [hours, 100].map((after) => ({ startAt: TEST_START + after * HOUR })) });

test('acceptance check 8: the bid of 12 wins and is charged, and the bid of 9 is lost', async ({
  server,
}) => {
  const {
    managers: [low, high],
    freeAgentIds: [player],
    bid,
    claimsOf,
    teamOf,
  } = await setUpMarket(server);
  await bid(low, player, 9);
  await bid(high, player, 12);
  await server.advance(TO_MIDNIGHT);

  expect(await claimsOf(high)).toMatchObject({ pending: [], results: [{ state: 'won' }] });
  expect(await claimsOf(low)).toMatchObject({ pending: [], results: [{ state: 'lost' }] });
  const winner = await teamOf(high);
  expect(winner.faabLeft).toBe(88);
  expect(winner.playerIds).to.have.members([player, ...high.playerIds.slice(1)]);
  expect((await teamOf(low)).playerIds).to.have.members(low.playerIds);
});

test('claims of 12, 9 and 0 show as one signing; the losers see why and pay nothing', async ({ server }) => {
  const league = await setUpMarket(server);
  const [winner, ...losers] = league.managers.slice(0, 3);
  for (const [index, amount] of [12, 9, 0].entries())
    await league.bid(league.managers[index], league.freeAgentIds[0], amount);
  const before = await readActivity(league);
  await server.advance(TO_MIDNIGHT);

  expect(await readActivity(league)).toEqual([
    `${winner.teamName} signed Player 21 for 12 and dropped Player 1.`,
    ...before,
  ]);
  for (const loser of losers) {
    expect((await league.claimsOf(loser)).results).toMatchObject([
      { reason: 'Outbid: the winning bid was 12.' },
    ]);
    expect((await league.teamOf(loser)).faabLeft).toBe(100);
  }
});

test('a tie goes to the team lower in the standings, and a later correction reruns nothing', async ({
  server,
}) => {
  const tournament = await tournamentStartingIn(server, 1);
  const {
    managers: [trailing, leading],
    freeAgentIds: [player],
    bid,
    teamOf,
  } = await setUpMarket(server, { tournament });
  await server.advance(2 * HOUR);
  await playMatch(server, tournament.matches[0].id, [
    { playerId: leading.playerIds[0], runs: 50, ballsFaced: 30 },
  ]);
  await bid(leading, player, 5);
  await bid(trailing, player, 5);
  await server.advance(TO_MIDNIGHT);
  expect((await teamOf(trailing)).playerIds).toContain(player);

  await playMatch(server, tournament.matches[0].id, [
    { playerId: trailing.playerIds[0], runs: 50, ballsFaced: 30 },
  ]);
  await server.advance(24 * HOUR);
  expect((await teamOf(trailing)).playerIds).toContain(player);
});

test("during a live match every claim is decided, and only the winner's move waits", async ({ server }) => {
  const tournament = await tournamentStartingIn(server, 11);
  const {
    managers: [winner, , loser],
    freeAgentIds,
    bid,
    claimsOf,
    teamOf,
    offer,
  } = await setUpMarket(server, { tournament });
  const resting = freeAgentIds[2];
  await bid(winner, resting, 12);
  await bid(loser, resting, 9);
  await server.advance(TO_MIDNIGHT);

  expect((await claimsOf(winner)).results).toMatchObject([{ state: 'won', movedAt: null }]);
  expect((await claimsOf(loser)).results).toMatchObject([{ state: 'lost' }]);
  expect(await teamOf(winner)).toMatchObject({
    faabLeft: 88,
    playerIds: expect.arrayContaining(winner.playerIds),
  });
  await expect(bid(loser, resting, 50)).rejects.toMatchObject({ code: 'notFreeAgent' });
  await expect(offer(winner, loser)).rejects.toMatchObject({ code: 'playerCommitted' });

  await playMatch(server, tournament.matches[0].id, [
    { playerId: winner.playerIds[0], runs: 1, ballsFaced: 1 },
  ]);
  await server.advance(0);
  expect(await teamOf(winner)).toMatchObject({ faabLeft: 88, playerIds: expect.arrayContaining([resting]) });
});

test('a claim is invalid if its drop was traded away before the run', async ({ server }) => {
  const league = await setUpMarket(server, { rules: { tradeReviewHours: 1 } });
  const [me, partner] = league.managers;
  await league.bid(me, league.freeAgentIds[0], 12);
  await league.agree(me, partner);
  await server.advance(HOUR);
  await server.advance(TO_MIDNIGHT);
  expect((await league.claimsOf(me)).results).toMatchObject([
    { state: 'invalid', reason: 'The player to drop has already left your roster.' },
  ]);
  expect((await league.teamOf(me)).faabLeft).toBe(100);
});

test('fcl runs waivers now, and the midnight run still follows', async ({ server }) => {
  const {
    leagueId,
    managers: [early, late],
    freeAgentIds,
    bid,
    teamOf,
  } = await setUpMarket(server);
  await bid(early, freeAgentIds[0], 3);
  await runWaiversNow(server.context, leagueId);
  await runWaiversNow(server.context);
  expect(server.printed.slice(-2)).toEqual(['Sunday League: 1 bid, 1 signing.', 'No bids are pending.']);

  await bid(late, freeAgentIds[1], 4);
  await server.advance(TO_MIDNIGHT);
  expect([(await teamOf(early)).faabLeft, (await teamOf(late)).faabLeft]).toEqual([97, 96]);
});
