import { listActivity } from '@fcl/core/protocol/activity';
import { getDraftState } from '@fcl/core/protocol/draftRoom';
import { HOUR, MINUTE, SECOND } from '@fcl/core/time';
import { SteadyClock } from '@fcl/server/clock';
import { log } from '@fcl/server/log';
import { holdWriteLock } from '@fcl/server/testing/databaseFaults';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { startTestServer } from '@fcl/server/testing/testServer';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

describe("while another program holds SQLite's lock", { skip: !!process.env.TEST_POSTGRES_URL }, () => {
  async function lockedDraft() {
    const errors = vi.spyOn(log, 'error').mockReturnValue();
    onTestFinished(() => errors.mockRestore());
    const server = await serverWith(await newStorage());
    const draft = await setUpDraft(server);
    const letGo = holdWriteLock(server.context);
    onTestFinished(letGo);
    return { server, draft, letGo };
  }

  test('a pick waits for it, and reads, joins and the health check do not', async () => {
    const { server, draft, letGo } = await lockedDraft();
    const pick = draft.socket(1).command({ type: 'pick', playerId: draft.bestAvailable().id });
    await draft.socket(1).ping();
    server.clock.stall(2 * SECOND);

    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect((await draft.manager(2).call(getDraftState, { params: draft.params })).state.picks).toEqual([]);
    await draft.reconnect(3);
    letGo();
    await pick;
    expect(draft.socket(1).state).toMatchObject({ status: 'live', picks: { length: 1 } });
  });

  test('for long, commands are refused, no clock picks, and the room comes back paused', async () => {
    const { server, draft, letGo } = await lockedDraft();
    server.clock.stall(3 * MINUTE);
    await expect(draft.pickBest()).rejects.toMatchObject({ code: 'unavailable' });
    await draft.reconnect(3);
    letGo();
    await draft.socket(1).until(({ state }) => state.pause);
    expect(draft.socket(1).state).toMatchObject({
      pause: { reason: 'outage', remainingMs: MINUTE },
      picks: [],
    });
  });
});

test("setting the system back an hour neither stretches a room's clock nor reorders Activity", async () => {
  let setBackMs = 0;
  const clock = new SteadyClock({ wall: () => Date.now() - setBackMs, steady: () => performance.now() });
  // A busy machine is not the downtime under test.
  clock.realNow = () => 0;
  const server = await startTestServer({ clock });
  onTestFinished(() => server.close());
  const draft = await setUpDraft(server);
  setBackMs = HOUR;

  await draft.act(1, { type: 'pause' });
  expect(draft.state().pause.remainingMs).toBeLessThanOrEqual(MINUTE);
  await draft.act(1, { type: 'resume' });
  const { items } = await draft.manager(1).call(listActivity, { params: draft.league.params, query: {} });
  expect(items.slice(0, 3).map(({ title }) => title)).toEqual([
    'Draft resumed',
    'Draft paused',
    'Draft started',
  ]);
});
