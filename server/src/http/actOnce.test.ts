import { listLeagues } from '@fcl/core/protocol/leagues';
import { MINUTE } from '@fcl/core/time';
import { newLeagueForm, setUpLeague } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { expect, vi } from 'vitest';
import { actOnce } from './actOnce';

async function send(server, user, method, path, body) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${user.token}`,
      'idempotency-key': 'one-key',
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

const leagueForm = async (server) => newLeagueForm(server, (await practiceCup(server)).id);

test('repeats, sent together to two processes, create one league and later get the first answer', async () => {
  const storage = await newStorage();
  const servers = [await serverWith(storage), await serverWith(storage)];
  const [user, form] = [await servers[0].addUser(), await leagueForm(servers[0])];
  const create = (server) => send(server, user, 'POST', '/leagues', form);

  const answers = await Promise.all([...servers, ...servers].map(create));
  const leagues = await user.call(listLeagues);
  expect(leagues).toHaveLength(1);
  for (const { leagueId, code } of answers)
    expect(leagueId ?? code).toBeOneOf([leagues[0].id, 'stillWorking']);
  expect(await create(servers[1])).toEqual({ leagueId: leagues[0].id });
});

test('a key belongs to one user and one request', async ({ server }) => {
  const [asha, dev] = [await server.addUser(), await server.addUser()];
  await send(server, asha, 'PUT', '/me', { displayName: 'Asha' });
  expect(await send(server, asha, 'PUT', '/me', { displayName: 'Other' })).toMatchObject({
    code: 'keyReused',
  });
  expect(await send(server, dev, 'PUT', '/me', { displayName: 'Dev' })).toMatchObject({ displayName: 'Dev' });
});

test("one user's deletion leaves another's first answer alone", async ({ server }) => {
  const [user, leaver, form] = [await server.addUser(), await server.addUser(), await leagueForm(server)];
  const first = await send(server, user, 'POST', '/leagues', form);
  await send(server, leaver, 'DELETE', '/me');
  expect(await send(server, user, 'POST', '/leagues', form)).toEqual({ leagueId: first.leagueId });
});

test('a refusal leaves its key free', async ({ server }) => {
  const [holder, rival] = [await server.addUser('Asha'), await server.addUser()];
  const take = () => send(server, rival, 'PUT', '/me', { displayName: 'Asha' });
  expect(await take()).toMatchObject({ code: 'nameTaken' });
  await send(server, holder, 'PUT', '/me', { displayName: 'Asha B' });
  expect(await take()).toMatchObject({ displayName: 'Asha' });
});

test("a repeat succeeds even when the first try took away the caller's access", async ({ server }) => {
  const { commissioner, leagueId } = await setUpLeague(server, { managers: 1 });
  const remove = () => send(server, commissioner, 'DELETE', `/leagues/${leagueId}`);
  expect([await remove(), await remove()]).toEqual([{ ok: true }, { ok: true }]);
});

test.for([
  ['failed', () => Promise.reject(new Error('The connection was lost during the commit.'))],
  ['died with its process', () => new Promise(() => undefined)],
])('a first try that %s may have acted, so its repeat does not', async ([, firstTry], { server }) => {
  const { id: userId } = await server.addUser();
  const act = vi.fn(firstTry);
  const attempt = () =>
    actOnce(server.context, { userId, key: 'one-key' }, { method: 'POST', url: '/' }, act);

  attempt().catch(() => undefined);
  await expect.poll(() => act).toHaveBeenCalled();
  server.clock.advance(MINUTE);
  await expect(attempt()).rejects.toMatchObject({ refusal: { code: 'outcomeUnknown' } });
  expect(act).toHaveBeenCalledOnce();
});
