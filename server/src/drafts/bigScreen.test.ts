import { deleteMe } from '@fcl/core/protocol/accounts';
import { listActivity } from '@fcl/core/protocol/activity';
import { changeBigScreenLink, getSpectatorRoom, withdrawBigScreenLink } from '@fcl/core/protocol/bigScreen';
import { NO_INSTRUCTIONS } from '@fcl/core/protocol/draftInstructions';
import { getDraftState, putInstructions } from '@fcl/core/protocol/draftRoom';
import { deleteLeague } from '@fcl/core/protocol/leagues';
import { CLOSE_CODES } from '@fcl/core/protocol/socket';
import { SECOND } from '@fcl/core/time';
import { SOCKET_LIMITS } from '@fcl/server/connections/limits';
import { makeScreenCode, openSpectatorSocket, spectate } from '@fcl/server/testing/bigScreen';
import { ON_POSTGRES, test } from '@fcl/server/testing/cluster';
import { setUpLobby, setUpLot } from '@fcl/server/testing/drafts';
import { eventually } from '@fcl/server/testing/eventually';
import { openSocket } from '@fcl/server/testing/sockets';
import { apiCaller } from '@fcl/server/testing/testServer';
import { expect } from 'vitest';

const readRoom = (server, code) => apiCaller(server.url, code)(getSpectatorRoom);
const withdraw = ({ league }) => league.commissioner.call(withdrawBigScreenLink, { params: league.params });

test('a spectator hears just what a manager with no instructions hears, and is not counted as present', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const screen = await spectate(server, await makeScreenCode(draft.league));
  await draft.socket(4).join(draft.draftId);
  const heardBefore = draft.socket(4).messages.length - 1;
  const ceilings = [{ playerId: draft.player.id, amount: 99 }];
  await draft
    .manager(2)
    .call(putInstructions, { params: draft.params, body: { ...NO_INSTRUCTIONS, ceilings } });
  await draft.waitOut(3 * SECOND);
  await expect(draft.act(1, { type: 'bid', amount: 1 })).rejects.toMatchObject({ code: 'bidTooLow' });
  await draft.act(3, { type: 'pass' });

  await screen.until(({ seq }) => seq === draft.socket(4).seq);
  expect(screen.messages).toEqual(draft.socket(4).messages.slice(heardBefore));
  expect(screen.messages.map(({ type }) => type)).toEqual(['state', 'bid', 'pass']);
  expect(screen.presentTeamIds).toHaveLength(4);
});

test('its route gives names and players, and no manager, email, instruction or invite', async ({
  server,
}) => {
  const draft = await setUpLobby(server, { rules: { teamCount: 6 }, managers: 4 });
  const code = await makeScreenCode(draft.league);
  const before = await readRoom(server, code.toLowerCase());
  const queue = [draft.bestAvailable().id];
  await draft.manager(2).call(putInstructions, { params: draft.params, body: { ...NO_INSTRUCTIONS, queue } });

  expect(await readRoom(server, code)).toEqual(before);
  expect(before.teams.map((team) => Object.keys(team))).toEqual(Array(4).fill(['id', 'name']));
  const secrets = draft.league.managers.flatMap(({ id, email, token }) => [id, email, token]);
  for (const secret of [...secrets, draft.league.inviteCode])
    expect(JSON.stringify(before)).not.toContain(secret);
});

test('the invite shows only if the commissioner chooses, and only until the draft starts', async ({
  server,
}) => {
  const draft = await setUpLobby(server, { rules: { teamCount: 6 }, managers: 4 });
  const { commissioner, params, inviteCode } = draft.league;
  const code = await makeScreenCode(draft.league);
  const told = (await spectate(server, code)).next('roomChanged');
  await commissioner.call(changeBigScreenLink, { params, body: { showsInvite: true } });
  await told;
  expect((await readRoom(server, code)).invite).toMatchObject({ link: `${server.url}/join/${inviteCode}` });
  await draft.start('bots');
  expect((await readRoom(server, code)).invite).toBeNull();
});

test('a spectator can only ping, and the code opens nothing else', async ({ server }) => {
  const [draft, other] = [await setUpLot(server), await setUpLot(server)];
  const code = await makeScreenCode(draft.league);
  const screen = await spectate(server, code);
  await expect(screen.command({ type: 'pause' })).rejects.toMatchObject({ code: 'readOnly' });
  await expect(screen.join(other.draftId)).rejects.toMatchObject({ code: 'readOnly' });
  await expect(screen.watch(draft.league.id)).rejects.toMatchObject({ code: 'readOnly' });
  await expect(screen.ping()).resolves.toMatchObject({ serverTime: server.clock.now() });

  await expect(apiCaller(server.url, code)(getDraftState, { params: draft.params })).rejects.toMatchObject({
    status: 401,
  });
  expect(await (await openSocket(server, { token: code })).closed).toMatchObject({
    code: CLOSE_CODES.signedOut,
  });
});

test('once the link is withdrawn it carries nothing at all, even after a new one is made', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const code = await makeScreenCode(draft.league);
  const screen = await spectate(server, code);
  await withdraw(draft);
  await draft.act(2, { type: 'bid', amount: 60 });
  expect(await makeScreenCode(draft.league)).not.toBe(code);

  const late = await openSpectatorSocket(server, code);
  for (const { closed } of [screen, late])
    expect(await closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  expect([screen.messages.map(({ type }) => type), late.messages]).toEqual([['state'], []]);
  await expect(readRoom(server, code)).rejects.toMatchObject({ status: 404 });
  const { items } = await draft.manager(2).call(listActivity, { params: draft.league.params, query: {} });
  expect(items.slice(0, 2).map(({ title }) => title)).toEqual(['Big screen opened', 'Big screen closed']);
});

test('an open screen is told when an account is deleted, and then reads a neutral name', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const code = await makeScreenCode(draft.league);
  const screen = await spectate(server, code);
  await draft.manager(2).call(deleteMe);
  await screen.until(({ state }) => state.teams[1].isBot && screen.received('roomChanged').length > 0);
  expect((await readRoom(server, code)).teams[1]).toEqual({ id: draft.teamId(2), name: 'Team 1' });
});

test('a deleted league puts its spectators out', async ({ server }) => {
  const { league } = await setUpLot(server);
  const screen = await spectate(server, await makeScreenCode(league));
  await league.commissioner.call(deleteLeague, { params: league.params });
  expect(await screen.closed).toMatchObject({ code: CLOSE_CODES.signedOut });
});

test('one spectator too many is turned away until another leaves, and managers still get in', async ({
  server,
}) => {
  const draft = await setUpLot(server);
  const code = await makeScreenCode(draft.league);
  const join = () => spectate(server, code);
  const [first] = await Promise.all(Array.from({ length: SOCKET_LIMITS.spectatorsPerRoom }, join));
  await expect(join()).rejects.toMatchObject({
    code: CLOSE_CODES.overLimit,
    reason: expect.stringContaining('100'),
  });
  await draft.reconnect(2);
  await first.close();
  await eventually(join).toBeTruthy();
});

test(
  'a spectator on another process follows the room until the link is withdrawn',
  ON_POSTGRES,
  async ({ startServer }) => {
    const [first, second] = [await startServer(), await startServer()];
    const draft = await setUpLot(first);
    const screen = await spectate(second, await makeScreenCode(draft.league));
    await draft.act(2, { type: 'bid', amount: 60 });
    await screen.until(({ state }) => state.lot.highBid.amount === 60);
    await withdraw(draft);
    expect(await screen.closed).toMatchObject({ code: CLOSE_CODES.signedOut });
  },
);
