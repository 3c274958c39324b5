import { listAttention } from '@fcl/core/protocol/attention';
import { HOUR } from '@fcl/core/time';
import { beginDrafting, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpMarket, vote } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

const kindsFor = async (manager) => (await manager.call(listAttention)).map(({ kind }) => kind);

test('a draft is flagged from an hour before its date, and while it runs', async ({ server }) => {
  const draftAt = server.clock.now() + 2 * HOUR;
  const league = await setUpLeague(server, { rules: { draftAt } });
  const manager = league.managers[1];
  expect(await manager.call(listAttention)).toEqual([]);
  await server.advance(HOUR);
  expect(await manager.call(listAttention)).toMatchObject([{ draftId: league.draftId, startsAt: draftAt }]);
  await beginDrafting(server, league);
  expect(await manager.call(listAttention)).toMatchObject([{ kind: 'draft', startsAt: null }]);
});

test('an offer is flagged for its receiver until the deadline', async ({ server }) => {
  const { managers, offer } = await setUpMarket(server, {
    rules: { tradeDeadlineAt: server.clock.now() + HOUR },
  });
  await offer(managers[0], managers[1]);
  expect(await Promise.all(managers.map(kindsFor))).toEqual([[], ['offer'], [], []]);
  await server.advance(HOUR);
  expect(await kindsFor(managers[1])).toEqual([]);
});

test('a trade in review is flagged for each other team until it votes', async ({ server }) => {
  const { managers, agree } = await setUpMarket(server);
  const trade = await agree(managers[0], managers[1]);
  await vote(managers[2], trade, false);
  expect(await Promise.all(managers.map(kindsFor))).toEqual([[], [], [], ['vote']]);
});
