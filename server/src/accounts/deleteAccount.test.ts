import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApproval, deleteMe, deleteSession, getMe, putMe } from '@fcl/core/protocol/accounts';
import { getLeague, listLeagues, previewInvite } from '@fcl/core/protocol/leagues';
import { startMock, startRehearsal } from '@fcl/core/protocol/mocks';
import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { beginSignIn, signIn } from '@fcl/server/testing/signIn';
import { openSocket } from '@fcl/server/testing/sockets';
import { everyRow, newStorage, serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { expect } from 'vitest';

const NAME = 'Zephyrine';

/** A commissioner who has left a trace wherever a user can. */
async function setUpBusyCommissioner(server, processes = [server]) {
  const managers = [
    await server.addUser(NAME),
    ...(await Promise.all([1, 2, 3].map(() => server.addUser()))),
  ];
  const [leaver, friend] = managers;
  const draft = await setUpLobby(server, { managers, processes, name: `${NAME}'s League` });
  const { params, tournamentId } = draft.league;
  await friend.call(startRehearsal, { params });
  await leaver.call(startMock, {
    body: { tournamentId, draftType: 'snake', slot: 1, loyalRealTeamId: null },
  });
  await setUpLeague(server, { managers: [leaver] });
  await draft.start();
  await draft.pickBest(2);
  await signIn(server, leaver.email);
  await beginSignIn(server).askForCode(leaver.email);
  await leaver.call(createApproval);
  const withKey = apiCaller(server.url, friend.token, { 'idempotency-key': 'key' });
  await withKey(previewInvite, { body: { code: draft.league.inviteCode } });
  return { leaver, friend, draft };
}

test("a deleted account's sockets close, and its email and name are nowhere in the database", async () => {
  const storage = await newStorage();
  const server = await serverWith(storage);
  const socketServer = storage.DATABASE_URL ? await serverWith(storage) : server;
  const { leaver, draft } = await setUpBusyCommissioner(server, [socketServer]);
  const traces = new RegExp(`${NAME}|${leaver.email}`, 'i');
  const rowsWithTraces = async () => (await everyRow(server.db)).filter((row) => traces.test(row));
  expect((await rowsWithTraces()).length).toBeGreaterThan(3);

  await leaver.call(deleteMe);

  await draft.socket(1).closed;
  const reconnection = await openSocket(socketServer, leaver);
  expect(await reconnection.closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  await expect(leaver.call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(await rowsWithTraces()).toEqual([]);
  const files = readdirSync(storage.FCL_DATA_DIR).map((name) => join(storage.FCL_DATA_DIR, name));
  expect(files.filter((file) => traces.test(readFileSync(file, 'latin1')))).toEqual([]);
});

test('its league carries on, and its email and name are free for a fresh start', async ({ server }) => {
  const { leaver, friend, draft } = await setUpBusyCommissioner(server);
  await leaver.call(deleteMe);

  const { teams } = await friend.call(getLeague, { params: draft.league.params });
  expect(teams[0]).toMatchObject({ isManaged: false, managerName: null, isCommissioner: false });
  await draft.pickBest();

  const returner = await signIn(server, leaver.email);
  expect((await returner.call(putMe, { body: { displayName: NAME } })).id).not.toBe(leaver.id);
  expect(await returner.call(listLeagues)).toEqual([]);
});

test("signing out closes that device's sockets and no others", async ({ server }) => {
  const phone = await server.addUser();
  const laptop = await signIn(server, phone.email);
  const [phoneSocket, laptopSocket] = [await openSocket(server, phone), await openSocket(server, laptop)];
  await phoneSocket.ping();

  await phone.call(deleteSession);
  expect(await phoneSocket.closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  expect(await laptopSocket.ping()).toMatchObject({ type: 'pong' });
});
