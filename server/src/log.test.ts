import { getMe } from '@fcl/core/protocol/accounts';
import { test } from '@fcl/server/testing/serverTest';
import { expect, vi } from 'vitest';
import { logLastingFailure, withoutIdentities } from './log';

function captureLog() {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  return () => write.mock.calls.map(([line]) => JSON.parse(line));
}

test.for([
  ['550 <asha.rao+fcl@mail.example.com>: unknown', '550 <[email]>: unknown'],
  ['connect ECONNREFUSED 203.0.113.9:5432', 'connect ECONNREFUSED [address]:5432'],
  ['from [2001:db8::7]:443 and ::1:54321', 'from [[address]]:443 and [address]'],
  ['at send (node_modules/@fastify/static/index.js:12:34) at 23:13:08', null],
])('"%s" is logged without emails or addresses', ([text, logged]) => {
  expect(withoutIdentities(text)).toBe(logged ?? text);
});

test("a failed request is logged by its route, with nothing of the caller or of the driver's row", async ({
  server,
}) => {
  const user = await server.addUser();
  const lines = captureLog();
  vi.spyOn(server.db, 'selectFrom').mockImplementationOnce(() => {
    const cause = new Error('from 127.0.0.1');
    throw Object.assign(new Error(`No row for ${user.email}`, { cause }), { detail: user.displayName });
  });
  await expect(user.call(getMe)).rejects.toMatchObject({ status: 500 });

  expect(lines()).toMatchObject([{ msg: 'GET /me failed', err: { message: 'No row for [email]' } }]);
  for (const secret of [user.email, user.displayName, user.token, '127.0.0.1'])
    expect(JSON.stringify(lines())).not.toContain(secret);
});

test('a failure that lasts is logged once', () => {
  const lines = captureLog();
  for (const message of ['Down', 'Down', 'Full']) logLastingFailure('Saving failed', new Error(message));
  expect(lines().map(({ err }) => err.message)).toEqual(['Down', 'Full']);
});
