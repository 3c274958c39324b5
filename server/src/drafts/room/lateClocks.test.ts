import { MINUTE, SECOND } from '@fcl/core/time';
import { appendOrThrow } from '@fcl/server/drafts/log/log';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { setUpDraft, setUpLot } from '@fcl/server/testing/drafts';
import { expect } from 'vitest';

/** As another process would, if it went down before it could pass the event on. */
const storeUnannounced = (server, draft, event) =>
  appendOrThrow(server.db, {
    draftId: draft.draftId,
    seq: draft.socket(1).seq + 1,
    entries: JSON.stringify([{ events: [{ ...event, at: server.clock.now() }] }]),
  });

async function outcomeOf(draft) {
  await draft.socket(1).until(({ state }) => state.picks.length > 0 || state.pause?.reason === 'outage');
  return draft.socket(1).state;
}

const UNHARMED = { picks: [], pause: { reason: 'outage' } };

test('a bid stored just before downtime, and heard of after it, does not win by the clock', async ({
  server,
}) => {
  const draft = await setUpLot(server, { loyalties: [] });
  await storeUnannounced(server, draft, { type: 'bid', teamId: draft.teamId(2), amount: 60 });
  server.clock.stall(20 * SECOND);
  expect(await outcomeOf(draft)).toMatchObject({ ...UNHARMED, lot: { highBid: { amount: 60 } } });
});

test('a clock that nobody was shown until it had run out picks for nobody', async ({ server }) => {
  const draft = await setUpDraft(server);
  await draft.act(1, { type: 'pause' });
  await storeUnannounced(server, draft, { type: 'resume', byCommissioner: true });
  server.clock.advance(2 * MINUTE);
  server.context.bus.publish('draftChanged', draft.params);
  expect(await outcomeOf(draft)).toMatchObject(UNHARMED);
});

test(
  'a process that never saw a clock does not say that it ran fairly',
  ON_POSTGRES,
  async ({ startServer }) => {
    const behind = await startServer();
    const draft = await setUpDraft(behind);
    await draft.act(1, { type: 'pause' });
    await storeUnannounced(behind, draft, { type: 'resume', byCommissioner: true });
    behind.clock.advance(2 * MINUTE);
    await draft.reconnect(1, await startServer());
    expect(await outcomeOf(draft)).toMatchObject(UNHARMED);
  },
);

// A freeze can fall between any two readings of the clock.
test.for([1, 2, 3, 4, 5, 6, 7, 8])(
  'a freeze at reading %i of the clock, while the room is at work, picks for nobody',
  { skip: !ON_POSTGRES.skip },
  async (reading, { server }) => {
    const draft = await setUpDraft(server);
    const { clock } = server;
    const { now } = clock;
    await server.app.rooms.visit(draft.draftId, draft.manager(1).id, async (room) => {
      let readings = 0;
      clock.now = () => {
        if (++readings === reading) clock.stall(2 * MINUTE);
        return now();
      };
      while (readings < reading) await room.ask({ type: 'read' });
    });
    expect(await outcomeOf(draft)).toMatchObject(UNHARMED);
  },
);
