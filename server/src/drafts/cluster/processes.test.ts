import { setTimeout } from 'node:timers/promises';
import { deleteSession } from '@fcl/core/protocol/accounts';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { putInstructions } from '@fcl/core/protocol/draftRoom';
import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import { CHECK_EVERY_MS } from '@fcl/server/drafts/room/downtimeWatch';
import { loadOwners } from '@fcl/server/rosters/rosters';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { dropListeners } from '@fcl/server/testing/databaseFaults';
import { setUpDraft, setUpLot } from '@fcl/server/testing/drafts';
import { TestClock } from '@fcl/server/testing/testClock';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';

const untilPresent = (socket, count) => socket.until(({ presentTeamIds }) => presentTeamIds.length === count);

describe('a room whose managers are on two processes', ON_POSTGRES, () => {
  test('of two equal bids on different processes, one leads', async ({ startServer }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpLot(processes[0], { processes });
    for (let amount = 51; amount < 71; amount++) {
      const slots = amount % 2 ? [3, 4] : [1, 2];
      const bids = await Promise.allSettled(slots.map((slot) => draft.act(slot, { type: 'bid', amount })));
      expect(bids.filter(({ status }) => status === 'rejected')).toMatchObject([
        { reason: { code: 'bidTooLow' } },
      ]);
    }
    for (const socket of draft.sockets)
      expect(socket.received('bid')).toEqual(draft.socket(1).received('bid'));
  });

  test('timers and auto mode act once, and the rosters are filled once', async ({ startServer }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpDraft(processes[0], { processes, rules: { rosterSize: 3, starters: 2 } });
    await draft.act(2, { type: 'setAuto', teamId: draft.teamId(2), on: true });
    for (let picks = 1; picks <= 12; picks++) {
      await (draft.slotOnTurn() === 2 ? draft.waitOut(3 * SECOND) : draft.expire());
      expect(draft.state().picks).toHaveLength(picks);
    }
    expect((await loadOwners(processes[0].db, draft.league.id)).size).toBe(12);
  });

  test('a command repeated on another process applies once', async ({ startServer }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpDraft(processes[0], { processes });
    await draft.act(1, { type: 'pause' });
    await draft.act(1, { type: 'addTime', seconds: 30, id: 'more' });
    await draft.reconnect(1, processes[1]);
    await draft.act(1, { type: 'addTime', seconds: 30, id: 'more' });
    expect(draft.state().pause.remainingMs).toBe(90 * SECOND);
  });

  test('when one process stops, the other carries on with no pause', async ({ startServer }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpDraft(processes[0], { processes });
    await untilPresent(draft.socket(2), 4);
    await processes[0].close();
    await untilPresent(draft.socket(2), 2);

    await draft.reconnect(1, processes[1]);
    await draft.pickBest(2);
    expect(draft.socket(2).received('pause')).toEqual([]);
  });

  test('a process that first meets a running room does not take it for an outage', async ({
    startServer,
  }) => {
    const draft = await setUpDraft(await startServer());
    await draft.reconnect(1, await startServer());
    await untilPresent(draft.socket(1), 4);
    await draft.pickBest();
    expect(draft.socket(2).received('pause')).toEqual([]);
  });

  test('one frozen process is no outage while another carries the room', async ({ startServer }) => {
    const awake = await startServer();
    const frozen = await startServer(new TestClock(awake.clock.now()));
    const draft = await setUpDraft(awake, { processes: [frozen, awake] });
    awake.clock.advance(20 * SECOND);
    frozen.clock.stall(20 * SECOND);
    await draft.pickBest(2);
    expect(draft.socket(2).received('pause')).toEqual([]);
  });

  test('a database that answers but holds up commits is an outage, whatever an idle process says', async ({
    startServer,
  }) => {
    const busy = await startServer();
    const idle = await startServer(new TestClock(busy.clock.now()));
    const draft = await setUpDraft(busy, { processes: [busy, idle] });
    const lock = await idle.db.startTransaction().execute();
    await sql`lock table "draftLog" in share mode`.execute(lock);
    const pick = draft.pickBest();
    await draft.socket(1).ping();
    // Each step is too short for the process itself to seem to have stood still.
    for (let step = 0; step < 7; step++) {
      busy.clock.stall(0.9 * SECOND);
      await setTimeout(CHECK_EVERY_MS + 50);
    }
    await lock.commit().execute();
    await pick;
    expect(await draft.socket(2).until(({ state }) => state.pause)).toMatchObject({ reason: 'outage' });
  });

  test('instructions saved through one process are followed by the other', async ({ startServer }) => {
    const [api, carrier] = [await startServer(), await startServer()];
    const draft = await setUpLot(api, { processes: [carrier] });
    const told = draft.socket(2).next('instructionsChanged');
    const ceilings = [{ playerId: draft.player.id, amount: 99 }];
    await draft
      .manager(2)
      .call(putInstructions, { params: draft.params, body: { ...NO_INSTRUCTIONS, ceilings } });
    await told;
    await api.close();
    await draft.waitOut(3 * SECOND);
    expect(draft.state().lot.highBid).toEqual({ teamId: draft.teamId(2), amount: 51 });
  });

  test('what happens while LISTEN is down is caught up afterwards', async ({ startServer }) => {
    const processes = [await startServer(), await startServer()];
    const draft = await setUpLot(processes[0], { processes });
    expect(await dropListeners(processes[0].context)).toBe(2);
    await Promise.all([
      draft.socket(3).command({ type: 'bid', amount: 60 }),
      draft.manager(4).call(deleteSession),
    ]);

    await draft.socket(2).until(({ state }) => state.lot.highBid.amount === 60);
    expect(await draft.socket(4).closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  });
});
