import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import { MOST_COMMANDS_FROM_A_TEAM } from '@fcl/server/drafts/limits';
import { appendToLogs } from '@fcl/server/drafts/log/log';
import { RATE_LIMITS } from '@fcl/server/http/rateLimits';
import { test } from '@fcl/server/testing/cluster';
import { setUpLot } from '@fcl/server/testing/drafts';
import { eventually } from '@fcl/server/testing/eventually';
import { openSocket } from '@fcl/server/testing/sockets';
import { expect, onTestFinished, vi } from 'vitest';
import { SOCKET_LIMITS } from './limits';

test('an oversized message closes its socket, and the room goes on', async ({ server }) => {
  const draft = await setUpLot(server);
  draft.socket(4).send({ type: 'ping', id: 'x'.repeat(SOCKET_LIMITS.messageBytes) });
  expect(await draft.socket(4).closed).toMatchObject({ code: 1009 });
  await draft.act(2, { type: 'bid', amount: 60 });
});

test("connecting too often is refused before the upgrade, and never by another's doing", async ({
  server,
}) => {
  const [busy, friend] = [await server.addUser(), await server.addUser()];
  const request = { ip: '127.0.0.1', session: { userId: busy.id }, routeOptions: {} };
  for (const kind of ['socket', 'address'])
    for (let count = 1; count < RATE_LIMITS[kind].max; count++) await server.app.limitRate[kind](request);

  for (const caller of [busy, { token: 'guess' }]) {
    await openSocket(server, caller);
    await expect(openSocket(server, caller)).rejects.toThrow('429');
  }
  expect(await (await openSocket(server, friend)).ping()).toMatchObject({ type: 'pong' });
});

test('a burst is answered, more is refused, and a flood is cut off', async ({ server }) => {
  const [flooder, neighbour] = [
    await openSocket(server, await server.addUser()),
    await openSocket(server, await server.addUser()),
  ];
  for (let count = 0; count < 10 * SOCKET_LIMITS.messageBurst; count++)
    flooder.send({ type: 'ping', id: String(count) });

  expect(await flooder.closed).toMatchObject({ code: CLOSE_CODES.overLimit });
  expect(flooder.messages.findIndex(({ type }) => type !== 'pong')).toBeGreaterThanOrEqual(
    SOCKET_LIMITS.messageBurst,
  );
  expect(flooder.received('refused')[0]).toMatchObject({ code: 'tooFast', id: expect.any(String) });
  await expect(neighbour.ping()).resolves.toMatchObject({ type: 'pong' });
});

test('one socket too many is closed, until another has gone', async ({ server }) => {
  const user = await server.addUser();
  const connect = async () => {
    const client = await openSocket(server, user);
    await client.ping();
    return client;
  };
  const [first] = await Promise.all(Array.from({ length: SOCKET_LIMITS.socketsPerUser }, connect));
  await expect(connect()).rejects.toMatchObject({
    code: CLOSE_CODES.overLimit,
    reason: expect.stringContaining('At most 20'),
  });
  await first.close();
  await eventually(connect).toBeTruthy();
});

test('a client that never reads is cut off, and holds nobody up', async ({ server }) => {
  const draft = await setUpLot(server);
  await draft.socket(4).watch(draft.league.id);
  draft.socket(4).socket.pause();
  const large = { type: 'leagueChanged', leagueId: 'x'.repeat(100_000) };
  for (let count = 0; count < 300; count++) server.app.watchers.send(draft.league.id, large);

  await draft.socket(2).command({ type: 'bid', amount: 60 });
  await eventually(() => draft.socket(1).presentTeamIds).not.toContain(draft.teamId(4));
});

test('a silent client is pinged, and dropped if it does not answer', async ({ startServer }) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const draft = await setUpLot(await startServer());
  const pinged = new Promise((resolve) => draft.socket(1).socket.once('ping', resolve));
  draft.socket(4).socket.pause();

  vi.advanceTimersByTime(SOCKET_LIMITS.quietSecondsBeforePing * SECOND);
  await pinged;
  await Promise.all([1, 2, 3].map((slot) => draft.socket(slot).ping()));
  vi.advanceTimersByTime(
    (SOCKET_LIMITS.quietSecondsBeforeCutOff - SOCKET_LIMITS.quietSecondsBeforePing) * SECOND,
  );
  await eventually(() => draft.socket(1).presentTeamIds.sort()).toEqual([1, 2, 3].map(draft.teamId).sort());
});

test('a team that has acted too often in one draft is refused, and the others are not', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const teamId = draft.teamId(2);
  const entries = Array.from({ length: MOST_COMMANDS_FROM_A_TEAM }, (_, index) => ({
    teamId,
    commandId: String(index),
    events: [{ type: 'auto', at: 0, teamId, on: index % 2 === 0, byCommissioner: false }],
  }));
  await appendToLogs(server.db, [
    { ...draft.params, seq: draft.socket(1).seq + 1, entries: JSON.stringify(entries) },
  ]);
  await expect(draft.act(2, { type: 'bid', amount: 60 })).rejects.toMatchObject({ code: 'tooManyCommands' });
  await draft.act(3, { type: 'bid', amount: 60 });
});
