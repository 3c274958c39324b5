import { cancelTrade } from '@fcl/core/protocol/trades';
import { cancelClaim } from '@fcl/core/protocol/waivers';
import { HOUR } from '@fcl/core/time';
import { readActivity } from '@fcl/server/testing/leagues';
import { accept, setUpMarket, TO_MIDNIGHT, vote } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { expect } from 'vitest';

const successes = async (requests) =>
  (await Promise.allSettled(requests)).filter(({ status }) => status === 'fulfilled');
const entriesWith = async (league, word) =>
  (await readActivity(league)).filter((message) => message.includes(word));

/** A claim and a trade that both fall due at midnight, and a check that each has acted exactly once. */
async function setUpDueWork(server) {
  const league = await setUpMarket(server, { rules: { tradeReviewHours: 12 } });
  const [bidder, from, to] = league.managers;
  await league.bid(bidder, league.freeAgentIds[0], 12);
  await league.agree(from, to);
  return async (notices) => {
    expect((await league.teamOf(bidder)).faabLeft).toBe(88);
    expect(await entriesWith(league, ' signed ')).toHaveLength(1);
    expect(await entriesWith(league, ' sent ')).toHaveLength(1);
    expect(notices.filter(({ title }) => title === 'Trade completed')).toHaveLength(2);
  };
}

test('workers that all find a run and a review due act on each once', async ({ server }) => {
  const expectActedOnce = await setUpDueWork(server);
  server.clock.advance(TO_MIDNIGHT);
  await Promise.all([1, 2, 3].map(() => server.app.chores.runAll()));
  await expectActedOnce(server.notices);
});

test('a process started after midnight makes up the run and the review, and no other repeats them', async () => {
  const storage = await newStorage();
  const first = await serverWith(storage);
  const expectActedOnce = await setUpDueWork(first);
  const second = await serverWith(storage);
  await second.advance(TO_MIDNIGHT + HOUR);
  await expectActedOnce(second.notices);
  await first.advance(TO_MIDNIGHT + HOUR);
  await expectActedOnce([...first.notices, ...second.notices]);
});

test('of three offers for one player accepted together, one is', async ({ server }) => {
  const {
    managers: [seller, ...buyers],
    offer,
  } = await setUpMarket(server);
  const offers = await Promise.all(buyers.map((buyer) => offer(seller, buyer)));
  expect(await successes(buyers.map((buyer, index) => accept(buyer, offers[index])))).toHaveLength(1);
});

test('an offer accepted and cancelled together is one or the other', async ({ server }) => {
  const {
    managers: [from, to],
    offer,
    readTrade,
  } = await setUpMarket(server);
  const params = await offer(from, to);
  const answers = await successes([accept(to, params), from.call(cancelTrade, { params })]);
  expect(answers.map(({ value }) => value.state)).toEqual([(await readTrade(params)).state]);
});

test('vetoes cast together stop a trade once, at the threshold', async ({ server }) => {
  const league = await setUpMarket(server, { managers: 6 });
  const [from, to, ...voters] = league.managers;
  const params = await league.agree(from, to);
  expect(await successes(voters.map((voter) => vote(voter, params)))).toHaveLength(2);
  expect(await entriesWith(league, 'vetoed')).toHaveLength(1);
});

test('one claim sent many times at once is one claim', async ({ server }) => {
  const { commissioner, freeAgentIds, bid, claimsOf } = await setUpMarket(server);
  await Promise.all([1, 2, 3, 4, 5].map(() => bid(commissioner, freeAgentIds[0], 7)));
  expect((await claimsOf(commissioner)).pending).toHaveLength(1);
});

test('a claim cancelled as the run starts is either cancelled and free, or won and paid for', async ({
  server,
}) => {
  const { managers, freeAgentIds, bid, teamOf } = await setUpMarket(server);
  const claims = await Promise.all(managers.map((manager, index) => bid(manager, freeAgentIds[index], 10)));
  const cancelling = managers.map((manager, index) => manager.call(cancelClaim, { params: claims[index] }));
  await Promise.race(cancelling);
  const [answers] = await Promise.all([Promise.allSettled(cancelling), server.advance(TO_MIDNIGHT)]);
  const teams = await Promise.all(managers.map(teamOf));
  expect(teams.map(({ faabLeft }) => faabLeft)).toEqual(
    answers.map(({ status }) => (status === 'fulfilled' ? 100 : 90)),
  );
});
