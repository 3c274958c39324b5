import { getMe } from '@fcl/core/protocol/accounts';
import { HOUR } from '@fcl/core/time';
import { GUESS_LIMITS, limitGuesses } from '@fcl/server/sessions/guesses';
import { readSettings } from '@fcl/server/settings';
import { test } from '@fcl/server/testing/serverTest';
import { beginSignIn, postForm, signIn } from '@fcl/server/testing/signIn';
import { newStorage, serverWith } from '@fcl/server/testing/storage';
import { describe, expect } from 'vitest';
import { MAX_BODY_BYTES } from './guards';
import { RATE_LIMITS } from './rateLimits';

async function repeat(times, send) {
  const statuses = new Set();
  for (let sent = 0; sent < times; sent++) statuses.add(await send(sent));
  return [...statuses];
}

describe('headers', () => {
  test('keep pages to our own origin, and ask for nothing that plain http lacks', async ({ server }) => {
    const { headers } = await fetch(beginSignIn(server).pageUrl);
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.has('strict-transport-security')).toBe(false);
  });

  test('hold browsers to https where the public address has it', async () => {
    const server = await serverWith({ PUBLIC_URL: 'https://cricket.test' });
    expect((await fetch(`${server.url}/health`)).headers.has('strict-transport-security')).toBe(true);
  });
});

test.for([
  ['too large', 413, JSON.stringify({ displayName: 'x'.repeat(MAX_BODY_BYTES) })],
  ['not JSON', 400, '{"displayName":'],
  ['nested very deeply', 400, `{"displayName":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['of the wrong shape', 400, '[]'],
])('a body that is %s gets a %i in the usual shape', async ([, status, body], { server }) => {
  const { token } = await server.addUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await server.app.inject({ method: 'PUT', url: '/me', headers, body });
  expect(response.statusCode).toBe(status);
  expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

describe('rate limits', () => {
  const getMeAs = (server, token) =>
    server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });
  const attemptSignIn = async (server, forwardedFor) =>
    (await postForm(beginSignIn(server).pageUrl, { email: '' }, { 'x-forwarded-for': forwardedFor })).status;

  test('leave room for twelve friends on one address, with two devices each', async ({ server }) => {
    const devices = await Promise.all(
      Array.from({ length: 24 }, (_, n) => signIn(server, `friend${n}@example.com`)),
    );
    expect(new Set(devices.map(({ token }) => token)).size).toBe(24);
  });

  test('stop one busy user, and not a friend on the same address', async ({ server }) => {
    const [busy, friend] = [await server.addUser(), await server.addUser()];
    const request = { session: { userId: busy.id }, routeOptions: {} };
    await repeat(RATE_LIMITS.user.max - 1, () => server.app.limitRate.user(request));
    await busy.call(getMe);

    const refused = await getMeAs(server, busy.token);
    expect(refused.json()).toMatchObject({
      code: 'tooMany',
      message: expect.stringContaining('Try again in'),
    });
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    await friend.call(getMe);
  });

  test('stop guessing at tokens, and not the signed-in users on that address', async ({ server }) => {
    const guess = async () => (await getMeAs(server, 'guess')).statusCode;
    expect(await repeat(RATE_LIMITS.address.max, guess)).toEqual([401]);
    expect(await guess()).toBe(429);
    await (await server.addUser()).call(getMe);
  });

  test('say when to come back, on the sign-in pages too', async ({ server }) => {
    await repeat(RATE_LIMITS.signIn.max, () => attemptSignIn(server, ''));
    const { status, headers } = await postForm(beginSignIn(server).pageUrl, { email: '' });
    expect([status, Number(headers.get('retry-after')) > 0]).toEqual([429, true]);
  });

  test('ignore X-Forwarded-For unless the proxy is trusted', async ({ server }) => {
    await repeat(RATE_LIMITS.signIn.max, (n) => attemptSignIn(server, `203.0.113.${n}`));
    expect(await attemptSignIn(server, '198.51.100.1')).toBe(429);
  });

  test('behind a trusted proxy, count the address that it saw and not one that the caller claims', async () => {
    const server = await serverWith({ TRUST_PROXY: 'loopback' });
    await repeat(RATE_LIMITS.signIn.max, (n) => attemptSignIn(server, `203.0.113.${n}, 198.51.100.1`));
    expect(await attemptSignIn(server, '198.51.100.1')).toBe(429);
    expect(await attemptSignIn(server, '198.51.100.2')).toBe(400);
  });

  test('cannot be set to trust every proxy by a slip', () => {
    expect(() => readSettings({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY');
  });
});

test('wrong guesses are counted across processes, even sent together; right ones are free', async () => {
  const storage = await newStorage();
  const servers = [await serverWith(storage), await serverWith(storage)];
  const { max } = GUESS_LIMITS.inviteCode;
  const guess = (n, found) => limitGuesses(servers[n % 2].context, 'inviteCode', 'user', async () => found);

  expect(await repeat(max + 1, (n) => guess(n, 'league'))).toEqual(['league']);
  const answers = await Promise.allSettled(Array.from({ length: 2 * max }, (_, n) => guess(n)));
  expect(answers.filter(({ status }) => status === 'fulfilled')).toHaveLength(max);
  await expect(guess(0, 'league')).rejects.toThrow('Too many wrong invite codes');
  servers[0].clock.advance(HOUR);
  expect(await guess(0, 'league')).toBe('league');
});
