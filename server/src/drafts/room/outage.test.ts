import { MINUTE, SECOND } from '@fcl/core/time';
import { readLog } from '@fcl/server/drafts/log/log';
import { loadLeague } from '@fcl/server/leagues/league';
import { log } from '@fcl/server/log';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { failCommits } from '@fcl/server/testing/databaseFaults';
import { setUpDraft, setUpLot } from '@fcl/server/testing/drafts';
import { eventually } from '@fcl/server/testing/eventually';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';

const pausedByOutage = (remainingMs) => ({ status: 'paused', pause: { reason: 'outage', remainingMs } });
const untilPaused = (draft) => draft.socket(1).until(({ state }) => state.pause?.resumeAt);

function muteErrors() {
  const errors = vi.spyOn(log, 'error').mockReturnValue();
  onTestFinished(() => errors.mockRestore());
}

test('a server that is away for 3 minutes mid-lot comes back paused, with every bid and a full clock', async ({
  startServer,
}) => {
  const first = await startServer();
  const draft = await setUpLot(first);
  await draft.act(2, { type: 'bid', amount: 120 });
  await first.advance(11 * SECOND);
  await first.close();
  first.clock.advance(3 * MINUTE);

  const second = await startServer();
  for (const slot of [1, 2]) await draft.reconnect(slot, second);
  expect(draft.state()).toMatchObject({
    ...pausedByOutage(15 * SECOND),
    picks: [],
    lot: { highBid: { amount: 120 } },
  });
  expect(draft.state().pause.resumeAt).toBeNull();

  await draft.reconnect(3, second);
  expect(await untilPaused(draft)).toBe(second.clock.now() + MINUTE);
  await draft.waitOut(MINUTE);
  expect(draft.state().clock.deadlineAt).toBe(second.clock.now() + 15 * SECOND);
});

test('a command repeated after a restart is accepted and not applied again', async ({ startServer }) => {
  const first = await startServer();
  const draft = await setUpDraft(first);
  await draft.act(1, { type: 'pause' });
  await draft.act(1, { type: 'addTime', seconds: 30, id: 'more' });
  await first.close();

  await draft.reconnect(1, await startServer());
  await draft.act(1, { type: 'addTime', seconds: 30, id: 'more' });
  expect(draft.state().pause).toEqual({ reason: 'commissioner', remainingMs: 90 * SECOND, resumeAt: null });
});

test('a stopping server answers the commands that it has, then says goodbye', async ({ startServer }) => {
  const server = await startServer();
  const draft = await setUpLot(server);
  const bid = draft.socket(2).command({ type: 'bid', amount: 60 });
  await draft.socket(2).ping();
  await server.close();
  await expect(bid).resolves.toMatchObject({ type: 'accepted' });
  expect(await draft.socket(2).closed).toMatchObject({ code: 1012 });
});

test('a frozen process makes no auto-pick when it thaws', async ({ server }) => {
  const draft = await setUpDraft(server);
  server.clock.stall(3 * MINUTE);
  await untilPaused(draft);
  expect(draft.state()).toMatchObject({ ...pausedByOutage(MINUTE), picks: [] });
});

test('a stall of two seconds pauses only a room whose clock it ran out', async ({ server }) => {
  const late = await setUpDraft(server);
  await server.advance(59 * SECOND);
  const early = await setUpDraft(server);
  server.clock.stall(2 * SECOND);
  await untilPaused(late);
  await early.pickBest();
  expect(late.state()).toMatchObject({ ...pausedByOutage(MINUTE), picks: [] });
  expect(early.socket(1).received('pause')).toEqual([]);
});

test('a pick that cannot be stored is refused and shown to nobody, and costs no time', async ({ server }) => {
  muteErrors();
  const draft = await setUpDraft(server);
  const mend = await failCommits(server.context);
  await expect(draft.pickBest()).rejects.toMatchObject({ code: 'unavailable' });
  server.clock.advance(2 * MINUTE);
  await mend();

  await untilPaused(draft);
  expect(draft.state()).toMatchObject({ ...pausedByOutage(MINUTE), picks: [] });
  expect(draft.socket(2).received('pick')).toEqual([]);
});

test('the last pick is stored with the rosters or not at all', async ({ server }) => {
  muteErrors();
  const draft = await setUpDraft(server, { rules: { rosterSize: 3, starters: 2 } });
  await draft.pickBest(11);
  await sql`alter table "lineupSpots" rename to broken`.execute(server.db);
  await expect(draft.pickBest()).rejects.toMatchObject({ code: 'unavailable' });

  const picksStored = (await readLog(server.db, draft.draftId)).filter(({ entries }) =>
    entries.includes('"pick"'),
  );
  expect([picksStored.length, (await loadLeague(server.db, draft.league.id)).phase]).toEqual([
    11,
    'drafting',
  ]);
});

test('a room deleted under a shared commit does not fail the others', async ({ server }) => {
  const [doomed, other] = [await setUpLot(server), await setUpLot(server)];
  await server.db.deleteFrom('leagues').where('id', '=', doomed.league.id).execute();
  const bids = await Promise.allSettled(
    [doomed, other].map((draft) => draft.act(2, { type: 'bid', amount: 60 })),
  );
  expect(bids).toMatchObject([{ reason: { code: 'notFound' } }, { status: 'fulfilled' }]);
  expect(other.state().status).toBe('live');
});

test('a clock that runs out just after a process has gone quiet pauses only for a manager who was on it', async ({
  server,
}) => {
  const draft = await setUpDraft(server);
  await draft.socket(2).close();
  await draft.socket(1).until(({ presentTeamIds }) => presentTeamIds.length === 3);
  server.context.bus.publish('roomPresence', {
    ...draft.params,
    processId: 'dying',
    seq: 0,
    teamIds: [draft.teamId(2)],
  });
  server.clock.stall(2 * SECOND);
  await draft.reconnect(3);

  await draft.expire();
  await draft.expire();
  expect(draft.state()).toMatchObject({ ...pausedByOutage(MINUTE), picks: [{ teamId: draft.teamId(1) }] });
});

test('a commit that hangs on a lock does not use up the next clock', ON_POSTGRES, async ({ server }) => {
  const draft = await setUpDraft(server);
  const lock = await server.db.startTransaction().execute();
  await sql`lock table "draftLog" in share mode`.execute(lock);
  const pick = draft.pickBest();
  await eventually(
    async () =>
      (
        await sql`select 1 from pg_locks where not granted and relation = '"draftLog"'::regclass`.execute(
          server.db,
        )
      ).rows,
  ).not.toEqual([]);
  server.clock.stall(2 * MINUTE);
  await lock.commit().execute();
  await pick;
  await untilPaused(draft);
  expect(draft.state()).toMatchObject({ ...pausedByOutage(MINUTE), picks: { length: 1 } });
});
