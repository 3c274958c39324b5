import {
  createApproval,
  createApprovedSession,
  createSession,
  deleteMe,
  deleteOtherSessions,
  getMe,
  putMe,
} from '@fcl/core/protocol/accounts';
import { MINUTE } from '@fcl/core/time';
import { RATE_LIMITS } from '@fcl/server/http/rateLimits';
import { beginDrafting, setUpLeague } from '@fcl/server/testing/leagues';
import { startMailbox } from '@fcl/server/testing/mailbox';
import { test } from '@fcl/server/testing/serverTest';
import { beginSignIn, postForm, signIn } from '@fcl/server/testing/signIn';
import { everyRow, newStorage, serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { describe, expect } from 'vitest';
import { CODE_MINUTES } from './digits';
import { codesForWaiting } from './hostCodes';

const email = 'asha@example.com';
const callerWith = async (server, session) => apiCaller(server.url, (await session).token);
const finish = (server, body) => callerWith(server, server.call(createSession, { body }));
const openLeague = (server) => setUpLeague(server, { managers: 1 });

async function arriveWith(server, invite, as = email) {
  const { pageUrl, grantIn } = beginSignIn(server, { invite });
  const answer = await postForm(pageUrl, { email: as });
  const isAskedForCode = answer.headers.get('location').startsWith('/auth/code');
  return isAskedForCode ? 'asked for a code' : finish(server, grantIn(answer));
}

describe('on a server without mail, an invite', () => {
  test('lets a new email in with no code, though it is typed loosely and tapped twice', async ({
    server,
  }) => {
    const { inviteCode } = await openLeague(server);
    const { pageUrl, grantIn } = beginSignIn(server);
    const tap = () => postForm(pageUrl, { email, invite: ` ${inviteCode.toLowerCase()}` });
    const [, second] = await Promise.all([tap(), tap()]);

    expect(second.headers.get('location')).toContain(`invite=${inviteCode}`);
    expect(await (await finish(server, grantIn(second)))(getMe)).toMatchObject({ email });
    expect(server.printed).toEqual([]);
  });

  test('never opens an account that exists', async ({ server }) => {
    const { inviteCode, commissioner } = await openLeague(server);
    await arriveWith(server, inviteCode);
    expect(await arriveWith(server, inviteCode)).toBe('asked for a code');
    expect(await arriveWith(server, inviteCode, commissioner.email)).toBe('asked for a code');
  });

  test("leaves nobody lying in wait in a friend's account, and a real first device stays signed in", async ({
    server,
  }) => {
    const { inviteCode } = await openLeague(server);
    const lurker = await arriveWith(server, inviteCode);
    await signIn(server, email);
    await expect(lurker(getMe)).rejects.toMatchObject({ status: 401 });

    const phone = await arriveWith(server, inviteCode, 'ben@example.com');
    await phone(putMe, { body: { displayName: 'Ben' } });
    await signIn(server, 'ben@example.com');
    await phone(getMe);
  });

  test("counts during the draft only if it is a seat's", async ({ server }) => {
    const league = await setUpLeague(server, { rules: { teamCount: 6 } });
    await beginDrafting(server, league);
    const seatCode = 'ABCDEF234567';
    await server.db
      .updateTable('teams')
      .set({ seatCode })
      .where('id', '=', league.managers[1].teamId)
      .execute();
    expect(await arriveWith(server, league.inviteCode)).toBe('asked for a code');
    expect(await (await arriveWith(server, seatCode))(getMe)).toMatchObject({ email });
  });

  test('cannot be guessed at for long from one address, where a code still works', async ({ server }) => {
    const { inviteCode } = await openLeague(server);
    const type = (invite, as = email) => postForm(beginSignIn(server).pageUrl, { email: as, invite });
    for (let guess = 0; guess < RATE_LIMITS.wrongInvite.max; guess++) {
      expect((await type(inviteCode, `friend${guess}@example.com`)).status).toBe(303);
      expect(await (await type('AAAAAA')).text()).toContain('No league has that invite code');
    }
    const refused = await type(inviteCode);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect(await arriveWith(server, inviteCode)).toBe('asked for a code');
    await signIn(server, email);
  });
});

test('once there is mail an invite is not enough, and the first mailed sign-in ends the unproven ones', async () => {
  const [storage, mailbox] = [await newStorage(), await startMailbox()];
  const before = await serverWith(storage);
  const { inviteCode } = await openLeague(before);
  const pretender = await arriveWith(before, inviteCode);
  const after = await serverWith({ ...storage, SMTP_URL: mailbox.url });
  expect(await arriveWith(after, inviteCode, 'ben@example.com')).toBe('asked for a code');

  async function signInByMail() {
    const { askForCode, enterCode } = beginSignIn(after);
    return finish(after, await enterCode(await askForCode(email), mailbox.lastCode()));
  }
  const owner = await signInByMail();
  await expect(pretender(getMe)).rejects.toMatchObject({ status: 401 });
  await signInByMail();
  expect(await owner(getMe)).toMatchObject({ email });
});

describe("a signed-in device's approval", () => {
  const follow = (server, { link }) =>
    callerWith(server, server.call(createApprovedSession, { body: { approval: link.split('=')[1] } }));
  const GONE = { code: 'approvalGone' };

  test('lets one device in by its link, and is not stored as it is', async ({ server }) => {
    const user = await server.addUser();
    const approval = await apiCaller(server.url, user.token, { 'idempotency-key': 'key' })(createApproval);
    expect(String(await everyRow(server.db))).not.toMatch(
      new RegExp(`${approval.code}|${approval.link.slice(-20)}`),
    );

    expect(await (await follow(server, approval))(getMe)).toMatchObject({ id: user.id });
    await expect(follow(server, approval)).rejects.toMatchObject(GONE);
  });

  test('lets one device in by its code, with that email alone', async ({ server }) => {
    const user = await server.addUser();
    const approval = await user.call(createApproval);
    const stranger = await beginSignIn(server).askForCode(email);
    expect((await postForm(stranger, { code: approval.code })).status).toBe(400);

    server.clock.advance(MINUTE);
    const { askForCode, enterCode } = beginSignIn(server);
    const grant = await enterCode(await askForCode(user.email), approval.code);
    await expect(follow(server, approval)).rejects.toMatchObject(GONE);
    expect(await (await finish(server, grant))(getMe)).toMatchObject({ id: user.id });
    expect((await user.call(getMe)).consoleSignIns).toEqual([]);
  });

  test.for([
    ['its time is up', (server) => server.clock.advance(CODE_MINUTES * MINUTE)],
    ['a newer one is made', (_, user) => user.call(createApproval)],
    [
      'its device is signed out',
      async (server, user) => (await signIn(server, user.email)).call(deleteOtherSessions),
    ],
    ['the account is deleted', (_, user) => user.call(deleteMe)],
  ])('ends when %s', async ([, end], { server }) => {
    const user = await server.addUser();
    const approval = await user.call(createApproval);
    await end(server, user);
    await expect(follow(server, approval)).rejects.toMatchObject(GONE);
  });
});

test('the host can get a code for whoever is waiting, and the owner is told of its use', async ({
  server,
}) => {
  const owner = await signIn(server, email);
  expect(await codesForWaiting(server.context)).toEqual([]);
  server.clock.advance(MINUTE);
  const { askForCode, enterCode } = beginSignIn(server);
  const page = await askForCode(email);
  await beginSignIn(server).askForCode('ben@example.com');

  const [{ code }, ...others] = await codesForWaiting(server.context, email);
  await finish(server, await enterCode(page, code));
  expect(others).toEqual([]);
  expect((await owner.call(getMe)).consoleSignIns).toHaveLength(1);
  expect(await codesForWaiting(server.context)).toMatchObject([{ email: 'ben@example.com' }]);
});
