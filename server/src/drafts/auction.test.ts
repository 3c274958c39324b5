import { SECOND } from '@fcl/core/time';
import { setUpLot } from '@fcl/server/testing/drafts';
import { test } from '@fcl/server/testing/serverTest';
import { joinRoom } from '@fcl/server/testing/sockets';
import { expect } from 'vitest';

test('acceptance check 6: with 50 left and 10 spots to fill, 45 is refused', async ({ server }) => {
  const draft = await setUpLot(server, { rules: { rosterSize: 11, rtmCards: 0 } });
  await draft.act(4, { type: 'bid', amount: 949 });
  await draft.expire();
  await draft.act(2, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 1 });
  expect(draft.state().teams[3]).toMatchObject({ budget: 50, openSpots: 10 });

  await expect(draft.act(4, { type: 'bid', amount: 45 })).rejects.toThrow('Your maximum bid is 40');
  await draft.act(4, { type: 'bid', amount: 40 });
});

test('acceptance check 7: Match takes the player at 120 and spends the card', async ({ server }) => {
  const draft = await setUpLot(server);
  await draft.act(2, { type: 'bid', amount: 120 });
  await draft.expire();
  expect(draft.socket(1).received('rtmOpen')).toMatchObject([{ holderId: draft.teamId(3), price: 120 }]);

  await draft.act(3, { type: 'match' });
  expect(draft.state().picks).toMatchObject([
    { teamId: draft.teamId(3), playerId: draft.player.id, viaRtm: true },
  ]);
  expect(draft.state().teams[2]).toMatchObject({ budget: 879, rtmLeft: 0 });
});

test('of two bids of 51 together, one leads and the other is told why', async ({ server }) => {
  const draft = await setUpLot(server);
  const bids = await Promise.allSettled([2, 4].map((slot) => draft.act(slot, { type: 'bid', amount: 51 })));
  expect(bids.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'bidTooLow' } },
  ]);
  expect(draft.socket(1).received('bid')).toMatchObject([{ amount: 51 }]);
});

test('a holder whose phone sleeps for 4 s at the hammer returns to 6 s and can match', async ({ server }) => {
  const draft = await setUpLot(server);
  await draft.socket(3).close();
  await draft.expire();
  await server.advance(4 * SECOND);
  await draft.reconnect(3);

  const [{ state, serverTime }] = draft.socket(3).received('state');
  expect(state.clock.deadlineAt - serverTime).toBe(6 * SECOND);
  await draft.act(3, { type: 'match' });
  expect(draft.state().picks[0]).toMatchObject({ teamId: draft.teamId(3), price: 50 });
});

test("after every event, each client's state equals a fresh snapshot", async ({ server }) => {
  const draft = await setUpLot(server, { rules: { rosterSize: 3, starters: 2, rtmStyle: 'finalRaise' } });
  const clocks = { pickSeconds: 45, bidSeconds: 20, rtmSeconds: 8 };
  const steps = [
    () => draft.act(2, { type: 'bid', amount: 60 }),
    () => draft.act(1, { type: 'bid', amount: 70 }),
    () => draft.act(1, { type: 'pause' }),
    () => draft.act(1, { type: 'voidBid' }),
    () => draft.act(1, { type: 'setClocks', clocks }),
    () => draft.act(1, { type: 'addTime', seconds: 5 }),
    () => draft.act(1, { type: 'resume' }),
    () => draft.act(4, { type: 'pass' }),
    () => draft.expire(),
    () => draft.act(3, { type: 'match' }),
    () => draft.act(2, { type: 'raise', amount: 90 }),
    () => draft.act(3, { type: 'decline' }),
    () => draft.expire(),
    () => draft.act(4, { type: 'setAuto', teamId: draft.teamId(4), on: true }),
    () => draft.waitOut(3 * SECOND),
    () => draft.act(1, { type: 'pause' }),
    () => draft.act(1, { type: 'revert' }),
    () => draft.act(1, { type: 'reset' }),
    () => draft.start(),
  ];
  for (const step of steps) {
    await step();
    const newcomer = await joinRoom(server, draft.manager(2), draft.draftId);
    await Promise.all(draft.sockets.map((socket) => socket.ping()));
    for (const { state, seq } of draft.sockets) expect([state, seq]).toEqual([newcomer.state, newcomer.seq]);
    await newcomer.close();
  }
});
