import { createSession, getMe, SIGN_IN } from '@fcl/core/protocol/accounts';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { GUESS_LIMITS } from '@fcl/server/sessions/guesses';
import { startMailbox } from '@fcl/server/testing/mailbox';
import { test } from '@fcl/server/testing/serverTest';
import { beginSignIn, obtainGrant, postForm, printedCode, signIn } from '@fcl/server/testing/signIn';
import { everyRow, newStorage, serverWith } from '@fcl/server/testing/storage';
import { apiCaller } from '@fcl/server/testing/testServer';
import { describe, expect, onTestFinished } from 'vitest';
import { CODE_MINUTES, TRIES_PER_CODE } from './codes';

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
  test('works once, even when sent twice together, and may be typed with spaces', async ({ server }) => {
    const { code, enter } = await askForCode(server);
    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    const answers = await Promise.all([enter(spaced), enter(spaced)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 400]);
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

  test('cannot be guessed at for ever by asking for new ones', async ({ server }) => {
    for (let wrong = 0; wrong < GUESS_LIMITS.signInCode.max; wrong += TRIES_PER_CODE) {
      const { enter } = await askForCode(server);
      for (let tries = 0; tries < TRIES_PER_CODE; tries++) await enter('0');
    }
    const { code, enter } = await askForCode(server);
    expect(await (await enter(code)).text()).toContain(
      'Too many wrong codes for this email. Try again in 1 day.',
    );
  });

  test('cannot flood one inbox', async ({ server }) => {
    const ask = async () => (await postForm(beginSignIn(server).pageUrl, { email: EMAIL })).status;
    for (let asked = 0; asked < GUESS_LIMITS.signInRequest.max; asked++) expect(await ask()).toBe(303);
    expect(await ask()).toBe(429);
    server.clock.advance(HOUR);
    expect(await ask()).toBe(303);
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

describe('with SMTP_URL', () => {
  async function mailingServer() {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    return { mailbox, server: await serverWith({ SMTP_URL: mailbox.url, MAIL_FROM: 'club@example.com' }) };
  }

  test('the code is mailed and not printed, and Home has no console sign-in to note', async () => {
    const { mailbox, server } = await mailingServer();
    const earlier = await server.addUser();
    server.clock.advance(MINUTE);
    const { askForCode, enterCode } = beginSignIn(server);
    const page = await askForCode(earlier.email);

    expect(await (await fetch(page)).text()).toContain('We have mailed');
    const [mail] = mailbox.messages;
    expect(mail).toContain(`To: ${earlier.email}`);
    expect(mail).toContain('From: Fantasy Cricket League <club@example.com>');
    await server.call(createSession, { body: await enterCode(page, mail.match(/code is (\d{6})/)[1]) });
    expect(String(server.printed)).not.toContain(earlier.email);
    expect((await earlier.call(getMe)).consoleSignIns).toEqual([]);
  });

  test('mail that is refused is reported to the user, and to the host without the address', async () => {
    const { server } = await mailingServer();
    const response = await postForm(beginSignIn(server).pageUrl, { email: 'nobody@example.com' });
    expect(await response.text()).toContain('could not be mailed');
    expect(server.printed.at(-1)).toContain('550');
    expect(server.printed.at(-1)).not.toContain('nobody');
  });
});
