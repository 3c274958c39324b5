import { hash } from 'node:crypto';
import { createSession, getMe, postSignOut, SIGN_IN } from '@fcl/core/protocol/accounts';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { GUESS_LIMITS } from '@fcl/server/sessions/guesses';
import { test } from '@fcl/server/testing/serverTest';
import { beginSignIn, obtainGrant, postForm, printedCode, signIn } from '@fcl/server/testing/signIn';
import { everyRow, newStorage, serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { describe, expect } from 'vitest';
import { CODE_MINUTES } from './digits';
import { TRIES_PER_CODE } from './tickets';

const EMAIL = 'asha@example.com';
const FAILED = { status: 400, code: 'signInFailed' };

async function askForCode(server) {
  const page = await beginSignIn(server).askForCode(EMAIL);
  return { code: printedCode(server, EMAIL), enter: (code) => postForm(page, { code }), page };
}

test('an email is one account, however it is typed, and starts without a name', async ({ server }) => {
  const first = await (await signIn(server, EMAIL)).call(getMe);
  const second = await (await signIn(server, ' Asha@Example.COM ')).call(getMe);
  expect(first).toMatchObject({ email: EMAIL, displayName: null });
  expect(second.id).toBe(first.id);
});

test('a sign-in lasts a season', async ({ server }) => {
  const user = await signIn(server, EMAIL);
  server.clock.advance(269 * DAY);
  await user.call(getMe);
  server.clock.advance(DAY);
  await expect(user.call(getMe)).rejects.toMatchObject({ status: 401 });
});

test("a device that signed out offline ends its session later, by the token's hash", async ({ server }) => {
  const [user, otherDevice] = [await signIn(server, EMAIL), await signIn(server, EMAIL)];
  await server.call(postSignOut, { body: { tokenHash: hash('sha256', user.token) } });
  await expect(user.call(getMe)).rejects.toMatchObject({ status: 401 });
  await otherDevice.call(getMe);
});

test('each step may reach a different process', async () => {
  const storage = await newStorage();
  const [one, other] = [await serverWith(storage), await serverWith(storage)];
  const { askForCode, enterCode } = beginSignIn(one);
  const page = await askForCode(EMAIL);
  const body = await enterCode(page.href.replace(one.url, other.url), printedCode(one, EMAIL));
  const { token } = await one.call(createSession, { body });
  expect(await apiCaller(other.url, token)(getMe)).toMatchObject({ email: EMAIL });
});

test('no code, ticket, token or address is stored as it is', async ({ server }) => {
  const { token } = await signIn(server, EMAIL);
  const grant = await obtainGrant(server, EMAIL);
  const { code, page } = await askForCode(server);
  const stored = String(await everyRow(server.db));
  for (const secret of [token, grant.code, `"${code}"`, page.searchParams.get('ticket'), '127.0.0.1'])
    expect(stored).not.toContain(secret);
});

test('the email of a sign-in that was never finished is forgotten', async ({ server }) => {
  await askForCode(server);
  await server.advance(CODE_MINUTES * MINUTE);
  expect(String(await everyRow(server.db))).not.toContain(EMAIL);
});

test('a bad email is refused beside its field, and shown back as text', async ({ server }) => {
  const response = await postForm(beginSignIn(server).pageUrl, { email: '"><b>asha\n@example' });
  const page = await response.text();
  expect(page).toContain('Enter an email address');
  expect(page).toContain('value="&#34;&#62;&#60;b&#62;asha');
  expect(String(server.printed)).not.toContain('Sign-in code');
});

describe('a one-time code', () => {
  test('is sent once for a double tap, and again when a new one is asked for', async ({ server }) => {
    const { askForCode, enterCode } = beginSignIn(server);
    const [, page] = await Promise.all([askForCode(EMAIL), askForCode(EMAIL)]);
    expect(server.printed).toHaveLength(1);
    server.clock.advance(MINUTE);
    await askForCode(EMAIL);
    expect(server.printed).toHaveLength(2);
    await server.call(createSession, { body: await enterCode(page, printedCode(server, EMAIL)) });
  });

  test('survives a double tap on its last try, may be typed with spaces, and opens one session', async ({
    server,
  }) => {
    const { askForCode, enterCode } = beginSignIn(server);
    const page = await askForCode(EMAIL);
    const spaced = [...printedCode(server, EMAIL)].join(' ');
    for (let tries = 1; tries < TRIES_PER_CODE; tries++) await postForm(page, { code: '0' });
    const [first, second] = await Promise.all([enterCode(page, spaced), enterCode(page, spaced)]);

    const otherApp = new URL(page);
    otherApp.searchParams.set('code_challenge', 'x'.repeat(43));
    expect((await postForm(otherApp, { code: spaced })).status).toBe(400);
    await server.call(createSession, { body: second });
    await expect(server.call(createSession, { body: first })).rejects.toMatchObject(FAILED);
    expect((await postForm(page, { code: spaced })).status).toBe(400);
  });

  test('expires', async ({ server }) => {
    const { code, enter } = await askForCode(server);
    server.clock.advance(CODE_MINUTES * MINUTE);
    expect(await (await enter(code)).text()).toContain('expired');
  });

  test.for([
    [TRIES_PER_CODE - 1, 303],
    [TRIES_PER_CODE, 400],
  ])('after %i wrong tries is answered with %i', async ([tries, status], { server }) => {
    const { code, enter } = await askForCode(server);
    await Promise.all(Array.from({ length: tries }, () => enter('0')));
    expect((await enter(code)).status).toBe(status);
  });

  test("grows too long to guess after a rival's wrong tries, and still lets its owner in", async ({
    server,
  }) => {
    const askedEarlier = await askForCode(server);
    for (let wrong = 0; wrong < GUESS_LIMITS.signInCode.max; wrong += TRIES_PER_CODE) {
      const { enter } = await askForCode(server);
      for (let tries = 0; tries < TRIES_PER_CODE; tries++) await enter('0');
    }
    expect((await askedEarlier.enter(askedEarlier.code)).status).toBe(303);
    const { code, enter } = await askForCode(server);
    expect(code).toMatch(/^\d{6}-\d{6}$/);
    expect((await enter(code)).status).toBe(303);
    server.clock.advance(DAY);
    expect((await askForCode(server)).code).toMatch(/^\d{6}$/);
  });

  test('cannot be given more tries by asking for many before guessing', async ({ server }) => {
    await Promise.all(Array.from({ length: GUESS_LIMITS.signInRequest.max }, () => askForCode(server)));
    const shortCodes = server.printed.filter((line) => /: \d{6} /.test(line));
    expect(shortCodes.length * TRIES_PER_CODE).toBeLessThanOrEqual(GUESS_LIMITS.signInCode.max);
  });

  test("cannot flood one inbox, and a rival's flood does not keep its owner out", async ({ server }) => {
    const { max } = GUESS_LIMITS.signInRequest;
    await Promise.all(Array.from({ length: 2 * max }, () => askForCode(server)));
    expect(server.printed).toHaveLength(max + 1);

    for (const wait of [CODE_MINUTES * MINUTE, 0, HOUR]) {
      server.clock.advance(wait);
      const rival = await askForCode(server);
      for (let tries = 0; tries < TRIES_PER_CODE; tries++) await rival.enter('0');
      const owner = await askForCode(server);
      expect((await owner.enter(owner.code)).status).toBe(303);
    }
  });
});

describe('an authorization code', () => {
  test('works once', async ({ server }) => {
    const body = await obtainGrant(server, EMAIL);
    await server.call(createSession, { body });
    await expect(server.call(createSession, { body })).rejects.toMatchObject(FAILED);
  });

  test('expires', async ({ server }) => {
    const body = await obtainGrant(server, EMAIL);
    server.clock.advance(6 * MINUTE);
    await expect(server.call(createSession, { body })).rejects.toMatchObject(FAILED);
  });

  test.for([{ codeVerifier: 'x'.repeat(43) }, { codeVerifier: '' }, { redirectUri: 'other://sign-in' }])(
    'is useless with %o',
    async (change, { server }) => {
      const body = { ...(await obtainGrant(server, EMAIL)), ...change };
      await expect(server.call(createSession, { body })).rejects.toMatchObject(FAILED);
    },
  );
});

describe('the sign-in page', () => {
  const statusOf = async (server, query) => (await fetch(beginSignIn(server, query).pageUrl)).status;

  test('returns only to our own apps, and insists on PKCE', async ({ server }) => {
    expect(await statusOf(server, { redirect_uri: server.url + SIGN_IN.webReturnPath })).toBe(200);
    expect(await statusOf(server, { redirect_uri: 'https://elsewhere.test/sign-in' })).toBe(400);
    expect(await statusOf(server, { redirect_uri: `${server.url}/sign-in/../other` })).toBe(400);
    expect(await statusOf(server, { code_challenge: '' })).toBe(400);
    expect(await statusOf(server, { code_challenge_method: 'plain' })).toBe(400);
  });

  test('follows PUBLIC_URL and SIGN_IN_REDIRECTS', async () => {
    const expoGo = 'exp://laptop.test:8081/--/sign-in';
    const server = await serverWith({ PUBLIC_URL: 'https://cricket.test/', SIGN_IN_REDIRECTS: expoGo });
    expect(await statusOf(server, { redirect_uri: 'https://cricket.test/sign-in' })).toBe(200);
    expect(await statusOf(server, { redirect_uri: expoGo })).toBe(200);
    expect(await statusOf(server, { redirect_uri: 'http://cricket.test/sign-in' })).toBe(400);
  });
});
