import {
  deleteOtherSessions,
  deleteSession,
  getMe,
  putMe,
  putSignInsSeen,
} from '@fcl/core/protocol/accounts';
import { DAY, MINUTE } from '@fcl/core/time';
import { test } from '@fcl/server/testing/serverTest';
import { signIn } from '@fcl/server/testing/signIn';
import { expect } from 'vitest';

const rename = (user, displayName) => user.call(putMe, { body: { displayName } });
const noted = async (user) => (await user.call(getMe)).consoleSignIns;

test('a display name is 3 to 20 printable characters in any script, tidied', async ({ server }) => {
  const user = await server.addUser();
  expect((await rename(user, '  महेंद्र   सिंह ')).displayName).toBe('महेंद्र सिंह');
  for (const name of ['Al', ' A  ', 'x'.repeat(21), 'Null\0byte', '\u200b\u200b\u200b'])
    await expect(rename(user, name)).rejects.toMatchObject({
      status: 400,
      fields: { displayName: expect.any(String) },
    });
});

test('a name cannot pass for one that is taken, though its holder may restyle it', async ({ server }) => {
  const [holder, rival] = [await server.addUser('Andre'), await server.addUser()];
  for (const name of ['Andre', 'ANDRE', 'André', 'An\u200bdre'])
    await expect(rename(rival, name)).rejects.toMatchObject({ status: 409, code: 'nameTaken' });
  expect((await rename(holder, 'ANDRÉ')).displayName).toBe('ANDRÉ');
});

test('of several who ask for one name together, one gets it', async ({ server }) => {
  const users = await Promise.all([1, 2, 3, 4].map(() => server.addUser()));
  const answers = await Promise.allSettled(users.map((user) => rename(user, 'Captain')));
  expect(answers.map((answer) => answer.reason?.status ?? 200).sort()).toEqual([200, 409, 409, 409]);
});

test('signing out ends this session, or all the others', async ({ server }) => {
  const phone = await server.addUser();
  const [laptop, tablet] = [await signIn(server, phone.email), await signIn(server, phone.email)];
  const bystander = await server.addUser();

  await tablet.call(deleteSession);
  await expect(tablet.call(getMe)).rejects.toMatchObject({ status: 401 });
  await laptop.call(getMe);

  await phone.call(deleteOtherSessions);
  await expect(laptop.call(getMe)).rejects.toMatchObject({ status: 401 });
  await Promise.all([phone.call(getMe), bystander.call(getMe)]);
});

test('a later console sign-in is noted for the owner, and whoever made it cannot hide it', async ({
  server,
}) => {
  const owner = await signIn(server, 'asha@example.com');
  expect(await noted(owner)).toEqual([]);

  server.clock.advance(MINUTE);
  const at = server.clock.now();
  const intruder = await signIn(server, 'asha@example.com');
  await intruder.call(putSignInsSeen, { body: { until: at } });
  await intruder.call(deleteSession);
  expect(await noted(owner)).toEqual([at]);

  await owner.call(putSignInsSeen, { body: { until: at + DAY } });
  server.clock.advance(MINUTE);
  await signIn(server, 'asha@example.com');
  expect(await noted(owner)).toEqual([at + MINUTE]);
});
