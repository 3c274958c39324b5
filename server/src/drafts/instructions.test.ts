import { listActivity } from '@fcl/core/protocol/activity';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import {
  getDraftPool,
  getDraftRoom,
  getDraftState,
  getInstructions,
  putInstructions,
} from '@fcl/core/protocol/draftRoom';
import { getLeague } from '@fcl/core/protocol/leagues';
import { SECOND } from '@fcl/core/time';
import { setUpLot } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import { expect, onTestFinished } from 'vitest';

const instruct = (draft, slot, body) =>
  draft.manager(slot).call(putInstructions, { params: draft.params, body: { ...NO_INSTRUCTIONS, ...body } });
const instructionsOf = (draft, slot) => draft.manager(slot).call(getInstructions, { params: draft.params });

test('a ceiling set during the lot bids the least needed, and a match limit then matches', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const upTo = (amount) => [{ playerId: draft.player.id, amount }];
  await instruct(draft, 2, { ceilings: upTo(200) });
  await instruct(draft, 4, { ceilings: upTo(90) });
  await instruct(draft, 3, { matchLimits: upTo(100) });
  await draft.waitOut(3 * SECOND);
  expect(draft.state().lot.highBid).toEqual({ teamId: draft.teamId(2), amount: 91 });

  await draft.expire();
  await draft.waitOut(3 * SECOND);
  expect(draft.state().picks).toMatchObject([{ teamId: draft.teamId(3), price: 91, viaRtm: true }]);
});

test('a save that was slow to arrive does not bring back a limit that has been passed on', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const seen = await instruct(draft, 2, { ceilings: [{ playerId: draft.player.id, amount: 200 }] });
  await draft.act(2, { type: 'pass' });
  const queue = [draft.pool.players[1].id];
  expect(await instruct(draft, 2, { ...seen, queue, seen })).toMatchObject({ queue, ceilings: [] });
});

test('two saves that would together pass the most players are not merged', async ({ server }) => {
  const draft = await setUpLot(server);
  await instruct(draft, 2, { queue: [draft.player.id] });
  const queue = Array.from({ length: 300 }, (_, index) => `player${index}`);
  await expect(instruct(draft, 2, { queue, seen: NO_INSTRUCTIONS })).rejects.toMatchObject({
    code: 'planTooLong',
  });
});

test('no message or response to anyone else, the commissioner included, changes with an instruction', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const commissioner = draft.manager(1);
  const readEverything = async () => [
    await draft.socket(1).join(draft.draftId),
    await commissioner.call(getLeague, { params: draft.league.params }),
    await commissioner.call(listActivity, { params: draft.league.params, query: {} }),
    await Promise.all(
      [getDraftRoom, getDraftState, getDraftPool, getInstructions].map((route) =>
        commissioner.call(route, { params: draft.params }),
      ),
    ),
    await server.db.selectFrom('draftLog').selectAll().execute(),
  ];
  await draft.socket(1).watch(draft.league.id);
  const before = await readEverything();
  const heard = draft.socket(1).messages.length;

  const limits = [{ playerId: draft.pool.players[5].id, amount: 777 }];
  const secrets = { queue: [draft.pool.players[9].id], ceilings: limits, matchLimits: limits };
  await instruct(draft, 3, secrets);
  await Promise.all([1, 3].map((slot) => draft.socket(slot).ping()));

  expect(draft.socket(1).messages.slice(heard)).toMatchObject([{ type: 'pong' }]);
  expect(await readEverything()).toEqual(before);
  expect(draft.socket(3).received('instructionsChanged')).toHaveLength(1);
  expect(await instructionsOf(draft, 3)).toEqual(secrets);
});

test("a ceiling's bid looks like one made by hand", async ({ server }) => {
  const draft = await setUpLot(server);
  await draft.act(4, { type: 'bid', amount: 60 });
  await instruct(draft, 2, { ceilings: [{ playerId: draft.player.id, amount: 200 }] });
  await draft.waitOut(3 * SECOND);
  const [byHand, byCeiling] = draft.socket(1).received('bid');
  expect(Object.keys(byCeiling)).toEqual(Object.keys(byHand));
});

test('a revert leaves the ceilings alone, so that one may bid again', async ({ server }) => {
  const draft = await setUpLot(server, { rules: { rtmCards: 0 } });
  const ceilings = draft.pool.players.slice(0, 2).map(({ id }) => ({ playerId: id, amount: 200 }));
  await instruct(draft, 2, { ceilings });
  await draft.waitOut(3 * SECOND);
  await draft.expire();
  for (const type of ['pause', 'revert', 'resume']) await draft.act(1, { type });
  expect((await instructionsOf(draft, 2)).ceilings).toEqual(ceilings);

  await draft.act(1, { type: 'nominate', playerId: draft.player.id, amount: 5 });
  await draft.waitOut(3 * SECOND);
  await draft.expire();
  expect(draft.state().picks).toMatchObject([{ teamId: draft.teamId(2), price: 6 }]);
});

test('a pass withdraws the ceiling on that lot', async ({ server }) => {
  const draft = await setUpLot(server, { rules: { rtmCards: 0 } });
  await instruct(draft, 2, { ceilings: [{ playerId: draft.player.id, amount: 200 }] });
  await draft.act(2, { type: 'pass' });
  await draft.expire();
  expect(draft.state().picks).toMatchObject([{ teamId: draft.teamId(1), price: 50 }]);
});

test("a pass that withdraws a ceiling tells the league's watchers nothing", async ({ server }) => {
  const draft = await setUpLot(server);
  await instruct(draft, 2, { ceilings: [{ playerId: draft.player.id, amount: 200 }] });
  const told = [];
  server.context.bus.subscribe('leagueChanged', (change) => told.push(change));
  await draft.act(2, { type: 'pass' });
  expect(told).toEqual([]);
});

test('instructions that never stop changing hold up neither bids, clocks nor joins', async ({ server }) => {
  const draft = await setUpLot(server, { rules: { rtmCards: 0 } });
  let next = setImmediate(function change() {
    server.context.bus.publish('instructionsChanged', { ...draft.params, teamId: 'restless' });
    next = setImmediate(change);
  });
  onTestFinished(() => clearImmediate(next));

  await draft.act(2, { type: 'bid', amount: 60 });
  await draft.reconnect(3);
  await draft.expire();
  expect(draft.state().picks).toMatchObject([{ teamId: draft.teamId(2), price: 60 }]);
});
