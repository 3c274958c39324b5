import { once } from 'node:events';
import { deleteSession } from '@fcl/core/protocol/accounts';
import { deleteLeague } from '@fcl/core/protocol/leagues';
import { removeTeam, renameTeam } from '@fcl/core/protocol/members';
import { BEARER_PROTOCOL, CLOSE_CODES } from '@fcl/core/protocol/socket';
import { openSession } from '@fcl/server/sessions/sessions';
import { setUpLobby, setUpLot } from '@fcl/server/testing/drafts';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { openSocket, socketUrl, TestSocket } from '@fcl/server/testing/sockets';
import { expect } from 'vitest';
import { WebSocket } from 'ws';

test("a browser signs in by subprotocol, and a ping gives the server's time", async ({ server }) => {
  const { token } = await server.addUser();
  const browser = new TestSocket(new WebSocket(socketUrl(server.url), [BEARER_PROTOCOL, token]));
  await once(browser.socket, 'open');
  expect(browser.socket.protocol).toBe(BEARER_PROTOCOL);
  expect(await browser.ping()).toMatchObject({ serverTime: server.clock.now() });
});

test('a socket with no token, a wrong one or one in its address is closed unheard', async ({ server }) => {
  const { token } = await server.addUser();
  const inAddress = new TestSocket(new WebSocket(`${socketUrl(server.url)}?token=${token}`));
  for (const client of [inAddress, await openSocket(server), await openSocket(server, { token: 'wrong' })]) {
    expect(await client.closed).toEqual({ code: CLOSE_CODES.signedOut, reason: 'Please sign in.' });
    expect(client.messages).toEqual([]);
  }
});

test("signing out closes that session's sockets and no others", async ({ server }) => {
  const user = await server.addUser();
  const phone = await openSocket(server, user);
  const laptop = await openSocket(server, { token: await openSession(server.context, user.id) });
  await phone.ping();
  await user.call(deleteSession);
  expect(await phone.closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  await expect(laptop.ping()).resolves.toMatchObject({ type: 'pong' });
});

test("removal from a league closes the manager's socket, and keeps them out of the room", async ({
  server,
}) => {
  const lobby = await setUpLobby(server);
  await lobby.manager(1).call(removeTeam, { params: { ...lobby.league.params, teamId: lobby.teamId(2) } });
  expect(await lobby.socket(2).closed).toMatchObject({ code: CLOSE_CODES.accessChanged });
  await expect(lobby.reconnect(2)).rejects.toMatchObject({ code: 'notFound' });
});

test('a watcher hears of changes to that league only, until it stops watching', async ({ server }) => {
  const [league, other] = [await setUpLeague(server), await setUpLeague(server)];
  const rename = ({ commissioner, params }, teamName) =>
    commissioner.call(renameTeam, { params, body: { teamName } });
  const [watcher, leaver] = [
    await openSocket(server, league.managers[1]),
    await openSocket(server, league.managers[2]),
  ];
  await expect(watcher.watch(other.id)).rejects.toMatchObject({ code: 'notFound', leagueId: other.id });
  await Promise.all([watcher.watch(league.id), leaver.watch(league.id)]);
  leaver.send({ type: 'unwatch', leagueId: league.id });
  await leaver.ping();

  const told = watcher.next('leagueChanged');
  await rename(other, 'Elsewhere XI');
  await rename(league, 'Renamed XI');
  expect(await told).toEqual({ type: 'leagueChanged', leagueId: league.id, topics: ['league'] });
  await leaver.ping();
  expect(leaver.received('leagueChanged')).toEqual([]);
});

test('deleting a league closes the sockets that watch it', async ({ server }) => {
  const league = await setUpLeague(server);
  const watcher = await openSocket(server, league.managers[1]);
  await watcher.watch(league.id);
  await league.commissioner.call(deleteLeague, { params: league.params });
  expect(await watcher.closed).toMatchObject({ code: CLOSE_CODES.accessChanged });
});

test('a command sent straight after a join waits for it', async ({ server }) => {
  const draft = await setUpLot(server);
  const client = await openSocket(server, draft.manager(2));
  client.send({ type: 'join', draftId: draft.draftId });
  await client.command({ type: 'bid', amount: 60, draftId: draft.draftId, turn: draft.state().turn });
  expect(client.messages.map(({ type }) => type)).toEqual(['state', 'bid', 'accepted']);
});

test('malformed messages are refused with the reason, and disturb nobody', async ({ server }) => {
  const draft = await setUpLot(server);
  const bid = { type: 'bid', id: 'a', draftId: draft.draftId, turn: draft.state().turn, amount: 60 };
  const cases = [
    ['{"type":', 'A message must be JSON.'],
    [Buffer.from([0xff, 0x00]), 'A message must be JSON.'],
    ['null', 'expected object'],
    ['['.repeat(2000) + ']'.repeat(2000), 'expected object'],
    [JSON.stringify({ ...bid, type: 'expire' }), 'type:'],
    [JSON.stringify({ ...bid, type: '__proto__' }), 'type:'],
    [JSON.stringify({ ...bid, amount: 60.5 }), 'amount: Bid a whole number.'],
    [JSON.stringify({ ...bid, amount: '60' }), 'amount: Bid a whole number.'],
    [JSON.stringify({ ...bid, id: undefined }), 'id:'],
    [JSON.stringify({ type: 'join', draftId: 'a\u0000b' }), 'draftId: Not a valid id.'],
  ];
  for (const [text, reason] of cases) {
    const answer = draft.socket(2).next('refused');
    draft.socket(2).socket.send(text);
    expect(await answer).toMatchObject({ code: 'invalid', message: expect.stringContaining(reason) });
  }
  await draft.act(2, bid);
  expect(draft.socket(1).received('bid')).toMatchObject([{ amount: 60 }]);
});
