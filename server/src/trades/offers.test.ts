import { cancelTrade, rejectTrade } from '@fcl/core/protocol/trades';
import { HOUR } from '@fcl/core/time';
import { readActivity } from '@fcl/server/testing/leagues';
import { accept, setUpMarket, vote } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

test('nobody but its two teams sees an offer, open or rejected', async ({ server }) => {
  const league = await setUpMarket(server);
  const [commissioner, from, to] = league.managers;
  const activity = await readActivity(league);
  const offer = await league.offer(from, to);
  expect(await league.readTrade(offer, to)).toMatchObject({ state: 'proposed' });
  expect(await league.readTrade(offer, commissioner)).toBeUndefined();
  await expect(vote(commissioner, offer)).rejects.toMatchObject({ status: 404 });

  await to.call(rejectTrade, { params: offer });
  expect(await league.readTrade(offer, from)).toMatchObject({ state: 'rejected' });
  expect(await league.readTrade(offer, commissioner)).toBeUndefined();
  expect(await readActivity(league)).toEqual(activity);
});

test('the receiver answers and the proposer cancels, but neither once it is accepted', async ({ server }) => {
  const {
    managers: [from, to],
    offer,
    agree,
  } = await setUpMarket(server);
  const params = await offer(from, to);
  await expect(offer(from, to)).rejects.toMatchObject({ code: 'alreadyOffered' });
  await expect(accept(from, params)).rejects.toMatchObject({ status: 403 });
  await expect(to.call(cancelTrade, { params })).rejects.toMatchObject({ status: 403 });
  expect(await from.call(cancelTrade, { params })).toMatchObject({ state: 'cancelled' });
  await expect(accept(to, params)).rejects.toMatchObject({ code: 'offerClosed' });

  const agreed = await agree(from, to);
  await expect(from.call(cancelTrade, { params: agreed })).rejects.toMatchObject({ code: 'offerClosed' });
  await expect(to.call(rejectTrade, { params: agreed })).rejects.toMatchObject({ code: 'offerClosed' });
});

test('an uneven trade names its drop up front, and makes it only on completion', async ({ server }) => {
  const league = await setUpMarket(server, { rules: { tradeReviewHours: 1 } });
  const [from, to] = league.managers;
  const give = from.playerIds.slice(0, 2);
  const offer = await league.offer(from, to, { give });
  await expect(accept(to, offer)).rejects.toMatchObject({ code: 'dropsNeeded' });
  await accept(to, offer, [to.playerIds[1]]);
  expect((await league.teamOf(to)).playerIds).to.have.members(to.playerIds);

  await server.advance(HOUR);
  expect((await league.teamOf(from)).playerIds).to.have.members([
    to.playerIds[0],
    ...from.playerIds.slice(2),
  ]);
  expect((await league.teamOf(to)).playerIds).to.have.members([...give, ...to.playerIds.slice(2)]);
  expect((await readActivity(league))[0]).toBe(
    'Cover Drives sent Player 1 and Player 5 to Night Watchmen for Player 2. Night Watchmen dropped Player 6.',
  );
});

test("a player's other offers wait on his accepted trade, and end with its completion", async ({
  server,
}) => {
  const league = await setUpMarket(server, { rules: { tradeReviewHours: 1 } });
  const [seller, buyer, slowBuyer] = league.managers;
  const other = await league.offer(seller, slowBuyer);
  await league.agree(seller, buyer);
  await expect(accept(slowBuyer, other)).rejects.toMatchObject({ code: 'playerCommitted' });
  await expect(league.bid(seller, league.freeAgentIds[0], 1)).rejects.toMatchObject({ code: 'dropInTrade' });
  await server.advance(HOUR);
  expect(await league.readTrade(other)).toMatchObject({
    state: 'cancelled',
    cancelReason: 'A player in it was dropped or traded.',
  });
});

test('the deadline stops new trades, but not one in review', async ({ server }) => {
  const rules = { tradeReviewHours: 2, tradeDeadlineAt: server.clock.now() + HOUR };
  const {
    managers: [a, b, c, d],
    offer,
    agree,
    readTrade,
  } = await setUpMarket(server, { rules });
  const [agreed, unanswered] = [await agree(a, b), await offer(c, d)];
  await server.advance(HOUR);
  await expect(offer(d, c)).rejects.toMatchObject({ code: 'deadlinePassed' });
  await expect(accept(d, unanswered)).rejects.toMatchObject({ code: 'deadlinePassed' });
  await server.advance(HOUR);
  expect(await readTrade(agreed)).toMatchObject({ state: 'done' });
});

test('each turn of a trade is notified to those whom it concerns', async ({ server }) => {
  const { managers, agree } = await setUpMarket(server, { rules: { tradeReviewHours: 1 } });
  await agree(managers[0], managers[1]);
  await server.advance(HOUR);
  const titlesFor = ({ id }) =>
    server.notices.filter(({ userId }) => userId === id).map(({ title }) => title);
  expect(managers.map(titlesFor)).toEqual([
    ['Trade offer accepted', 'Trade completed'],
    ['Trade offer', 'Trade completed'],
    ['Trade to vote on'],
    ['Trade to vote on'],
  ]);
});
