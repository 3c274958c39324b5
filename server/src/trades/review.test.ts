import { saveSettings } from '@fcl/core/protocol/leagueSettings';
import { HOUR } from '@fcl/core/time';
import { readActivity } from '@fcl/server/testing/leagues';
import { override, setUpMarket, vote } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

const SIX_TEAMS = { managers: 6, rules: { vetoThreshold: 0.5, tradeReviewHours: 3 } };

test('acceptance check 9: 2 of the 4 other teams veto, and the rosters stay as they were', async ({
  server,
}) => {
  const league = await setUpMarket(server, SIX_TEAMS);
  const [from, to, first, second, late] = league.managers;
  const trade = await league.agree(from, to);
  expect(await vote(first, trade)).toMatchObject({ state: 'inReview', vetoes: 1, vetoesNeeded: 2 });
  expect(await vote(second, trade)).toMatchObject({ state: 'vetoed', vetoes: 2 });
  await expect(vote(late, trade)).rejects.toMatchObject({ code: 'votingClosed' });

  await server.advance(4 * HOUR);
  expect(await league.readTrade(trade)).toMatchObject({ state: 'vetoed' });
  for (const party of [from, to])
    expect((await league.teamOf(party)).playerIds).to.have.members(party.playerIds);
  expect((await readActivity(league))[0]).toBe(
    'The trade between Cover Drives and Night Watchmen was vetoed by 2 of 4 votes.',
  );
});

test('a vote counts once, can change and stays secret; the parties have none', async ({ server }) => {
  const {
    managers: [from, to, fickle, other],
    agree,
    readTrade,
  } = await setUpMarket(server, SIX_TEAMS);
  const trade = await agree(from, to);
  await expect(vote(to, trade)).rejects.toMatchObject({ code: 'ownTrade' });
  await vote(fickle, trade);
  expect(await vote(fickle, trade)).toMatchObject({ vetoes: 1, myVote: 'veto' });
  expect(await readTrade(trade, other)).toMatchObject({ vetoes: 1, myVote: null });
  expect(await vote(fickle, trade, false)).toMatchObject({ vetoes: 0, myVote: 'allow' });
  expect(await vote(other, trade)).toMatchObject({ state: 'inReview', vetoes: 1 });
});

test('short of a veto, a trade completes when its review hours have run', async ({ server }) => {
  const {
    managers: [from, to, objector],
    agree,
    readTrade,
    teamOf,
  } = await setUpMarket(server, SIX_TEAMS);
  const trade = await agree(from, to);
  await vote(objector, trade);
  await server.advance(3 * HOUR - 1);
  expect(await readTrade(trade)).toMatchObject({ state: 'inReview' });
  await server.advance(1);
  expect(await readTrade(trade)).toMatchObject({ state: 'done' });
  expect((await teamOf(from)).playerIds).to.have.members([to.playerIds[0], ...from.playerIds.slice(1)]);
});

test('a trade waits whole for a live match, at most until the lock lapses', async ({ server }) => {
  const {
    managers: [playing, , resting],
    agree,
    readTrade,
    teamOf,
  } = await setUpMarket(server);
  const trade = await agree(playing, resting);
  await server.advance(25 * HOUR);
  expect(await readTrade(trade)).toMatchObject({ state: 'accepted' });
  expect((await teamOf(resting)).playerIds).to.have.members(resting.playerIds);
  await server.advance(4 * HOUR);
  expect(await readTrade(trade)).toMatchObject({ state: 'done' });
});

test('only the commissioner overrides, with a public reason, even after a veto', async ({ server }) => {
  const league = await setUpMarket(server, SIX_TEAMS);
  const [commissioner, from, to, first, second] = league.managers;
  const trade = await league.agree(from, to);
  for (const voter of [first, second]) await vote(voter, trade);
  await expect(override(from, trade, 'approve')).rejects.toMatchObject({ status: 403 });
  await expect(override(commissioner, trade, 'approve', ' ')).rejects.toMatchObject({
    fields: { reason: expect.any(String) },
  });

  expect(await override(commissioner, trade, 'approve')).toMatchObject({ state: 'done' });
  expect((await league.teamOf(to)).playerIds).toContain(from.playerIds[0]);
  expect(await readActivity(league)).toContain(
    'The commissioner approved the trade between Night Watchmen and Silly Points. Reason: “Both asked me”',
  );
});

test("the commissioner's veto acts at once, and is final at the review's end", async ({ server }) => {
  const {
    managers: [commissioner, from, to],
    agree,
  } = await setUpMarket(server, SIX_TEAMS);
  const trade = await agree(from, to);
  expect(await override(commissioner, trade, 'veto')).toMatchObject({ state: 'vetoed' });
  await server.advance(3 * HOUR);
  await expect(override(commissioner, trade, 'approve')).rejects.toMatchObject({ code: 'reviewOver' });
});

test("an override of the commissioner's own trade is flagged and runs the full window", async ({
  server,
}) => {
  const league = await setUpMarket(server, SIX_TEAMS);
  const [commissioner, to, first, second] = league.managers;
  const trade = await league.agree(commissioner, to);
  for (const voter of [first, second]) await vote(voter, trade);
  expect(await override(commissioner, trade, 'approve')).toMatchObject({
    state: 'inReview',
    reviewEndsAt: trade.reviewEndsAt,
    ruling: { isOwnTrade: true },
  });
  expect((await readActivity(league))[0]).toContain("It is the commissioner's own trade");
  await server.advance(3 * HOUR);
  expect(await league.readTrade(trade)).toMatchObject({ state: 'done' });
});

test('changed trade rules govern later trades, not one already in review', async ({ server }) => {
  const {
    managers: [commissioner, b, c, d],
    params,
    agree,
    readTrade,
  } = await setUpMarket(server, SIX_TEAMS);
  const earlier = await agree(commissioner, b);
  await commissioner.call(saveSettings, {
    params,
    body: { vetoThreshold: 1, tradeReviewHours: 1, seen: SIX_TEAMS.rules },
  });
  expect(await readTrade(earlier)).toMatchObject({
    vetoesNeeded: 2,
    reviewEndsAt: server.clock.now() + 3 * HOUR,
  });
  expect(await agree(c, d)).toMatchObject({ vetoesNeeded: 4, reviewEndsAt: server.clock.now() + HOUR });
});

test('a named drop does not happen once another trade has opened a spot', async ({ server }) => {
  const league = await setUpMarket(server, { rules: { tradeReviewHours: 2 } });
  const [me, second, third] = league.managers;
  const twoForOne = { give: me.playerIds.slice(0, 2), get: [third.playerIds[0]] };
  await league.agree(me, third, twoForOne, [third.playerIds[4]]);
  await server.advance(HOUR);
  const oneForTwo = { give: [me.playerIds[2]], get: second.playerIds.slice(0, 2), drops: [me.playerIds[4]] };
  const trade = await league.agree(me, second, oneForTwo);
  await server.advance(2 * HOUR);

  expect(await league.readTrade(trade)).toMatchObject({ state: 'done', fromDrops: [] });
  const { playerIds } = await league.teamOf(me);
  expect([playerIds.length, playerIds.includes(me.playerIds[4])]).toEqual([5, true]);
});
