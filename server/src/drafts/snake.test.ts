import { getDraftState, putInstructions } from '@fcl/core/protocol/draftRoom';
import { getLeague } from '@fcl/core/protocol/leagues';
import { SECOND } from '@fcl/core/time';
import { loadRosters } from '@fcl/server/rosters/rosters';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { eventually } from '@fcl/server/testing/eventually';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

test('acceptance check 3: the same team makes picks 4 and 5', async ({ server }) => {
  const draft = await setUpDraft(server);
  for (const slot of [1, 2, 3, 4, 4])
    await draft.act(slot, { type: 'pick', playerId: draft.bestAvailable().id });
  expect(draft.state().picks.map(({ teamId }) => teamId)).toEqual([1, 2, 3, 4, 4].map(draft.teamId));
  expect(draft.slotOnTurn()).toBe(3);
});

test('acceptance check 4: an expired timer adds an auto-pick and moves the clock on', async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.expire();
  expect(draft.socket(3).received('pick')).toMatchObject([
    { teamId: draft.teamId(1), playerId: draft.pool.players[0]!.id, madeBy: 'clock' },
  ]);
  expect(draft.slotOnTurn()).toBe(2);
  expect(draft.state().clock?.deadlineAt).toBe(server.clock.now() + 60 * SECOND);
});

test('an expiry takes the first free player in the queue', async ({ server }) => {
  const draft = await setUpDraft(server);
  const queue = [0, 40, 41].map((index) => draft.pool.players[index]!.id);
  await draft
    .manager(2)
    .call(putInstructions, { params: draft.params, body: { queue, ceilings: [], matchLimits: [] } });
  await draft.pickBest();
  await draft.expire();
  expect(draft.state().picks[1]).toMatchObject({ teamId: draft.teamId(2), playerId: queue[1] });
});

test('a pick that arrives just after the shown zero still counts', async ({ server }) => {
  const draft = await setUpDraft(server);
  await server.advance(60 * SECOND + 499);
  await draft.act(1, { type: 'pick', playerId: draft.pool.players[9]!.id });
  expect(draft.socket(1).received('pick')).toMatchObject([
    { playerId: draft.pool.players[9]!.id, madeBy: 'team' },
  ]);
});

test('when all 60 picks expire, 60 distinct players fill the rosters', async ({ server }) => {
  const draft = await setUpDraft(server, { rules: { rosterSize: 15 } });
  for (let pick = 1; pick <= 60; pick++) await draft.expire();

  expect(draft.state().status).toBe('done');
  const rosters = [...(await loadRosters(server.db, draft.league.id)).values()];
  expect(rosters.map((roster) => roster.length)).toEqual([15, 15, 15, 15]);
  expect(new Set(rosters.flat()).size).toBe(60);
  expect(await draft.manager(2).call(getLeague, { params: draft.league.params })).toMatchObject({
    phase: 'season',
  });
});

test('reconnecting five times in 2 s changes neither picks nor deadline', async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.pickBest();
  const before = draft.state();
  for (let time = 0; time < 5; time++) {
    await server.advance(400);
    await draft.reconnect(2);
  }
  expect(draft.socket(2).state).toEqual(before);
  expect(draft.socket(2).presentTeamIds).toHaveLength(4);
});

test.for(['the same id', 'two ids'])(
  'a double tap at pick 4, with %s, makes one pick',
  async (ids, { server }) => {
    const draft = await setUpDraft(server);
    await draft.pickBest(3);
    const [first, second] = draft.pool.players.slice(3);
    const taps = await Promise.allSettled([
      draft.act(4, { type: 'pick', playerId: first!.id, id: 'tap' }),
      draft.act(4, { type: 'pick', playerId: second!.id, id: ids === 'two ids' ? 'other' : 'tap' }),
    ]);
    expect(taps[1]).toMatchObject(
      ids === 'two ids' ? { reason: { code: 'staleTurn' } } : { status: 'fulfilled' },
    );
    expect(draft.state().picks).toHaveLength(4);
    expect(draft.slotOnTurn()).toBe(4);
  },
);

test("one manager's command id does not use up another's", async ({ server }) => {
  const draft = await setUpDraft(server);
  for (const slot of [1, 2])
    await draft.act(slot, { type: 'pick', playerId: draft.bestAvailable().id, id: '1' });
  expect(draft.state().picks).toHaveLength(2);
});

test('a draft that everyone has left runs on', async ({ server }) => {
  const draft = await setUpDraft(server);
  await Promise.all(draft.sockets.map((socket) => socket.close()));
  await server.advance(30 * SECOND);
  await server.advance(31 * SECOND);
  await eventually(
    async () => (await draft.manager(1).call(getDraftState, { params: draft.params })).state,
  ).toMatchObject({ status: 'live', turnTeamId: draft.teamId(2) });
});

test('the notifier hears of each pick, and of the turn of a manager who is away', async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.socket(2).close();
  await draft.socket(1).until(({ presentTeamIds }) => presentTeamIds.length === 3);
  await draft.pickBest();
  expect(server.notices).toEqual([
    {
      userId: draft.manager(1).id,
      title: 'Pick made',
      body: `You got ${draft.pool.players[0]!.name} in Sunday League.`,
    },
    { userId: draft.manager(2).id, title: 'Your turn', body: 'You are on the clock in Sunday League.' },
  ]);
});
