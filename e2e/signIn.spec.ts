import { setUpLeague } from '@fcl/server/testing/leagues';
import { printedCode } from '@fcl/server/testing/signIn';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { button, tap } from './support/page';
import { askForCode, chooseName, enterCode } from './support/signIn';

test('a newcomer who was told the invite code needs no other, and lands on Join League', async ({
  server,
  open,
}) => {
  const league = await setUpLeague(server, { managers: 1 });
  const page = await open(null);
  await tap(page, 'Sign in');
  await page.getByLabel('Email').fill('dev@example.com');
  await page.getByLabel('Invite').fill('AAAAAA');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('No league has that invite code');
  await capture(page, 'sign-in-invite');

  await page.getByLabel('Invite').fill(league.inviteCode);
  await tap(page, 'Continue');
  await chooseName(page, 'Dev');
  await expect(page.getByText(league.name)).toBeVisible();
  expect(server.printed).toEqual([]);
});

test('a double tap at each step, on a slow link, sends one code and signs in', async ({ server, open }) => {
  const user = await server.addUser('Meera');
  const page = await open(null);
  // The first tap's request is served, and the browser drops its answer for the second's.
  await page.route('**/auth/{authorize,code}?*', async (route) => {
    if (route.request().method() === 'POST') await route.fetch({ maxRedirects: 0 });
    await route.continue();
  });
  await button(page, 'Sign in').dblclick();
  await askForCode(page, user.email);
  await enterCode(page, printedCode(server, user.email));
  await expect(page.getByRole('heading', { name: 'Meera' })).toBeVisible();
  expect(server.printed).toHaveLength(1);
});

test('a signed-in device lets another in by its link, once, or by its code', async ({ server, open }) => {
  const user = await server.addUser('Zoya');
  const laptop = await open(user, '/settings');
  async function approve() {
    const answer = laptop.waitForResponse('**/auth/approval');
    await tap(laptop, 'Add a device');
    return (await answer).json();
  }
  const { link } = await approve();
  await expect(laptop.getByRole('img', { name: 'QR code' })).toBeVisible();
  await capture(laptop, 'add-device');

  const phone = await open(null, link);
  await tap(phone, 'Sign in');
  await expect(phone.getByRole('heading', { name: 'Zoya' })).toBeVisible();
  await expect(phone).toHaveURL('/');

  const tablet = await open(null, link);
  await tap(tablet, 'Sign in');
  await expect(tablet.getByRole('alert')).toContainText('has been used');
  await tap(tablet, 'Retry');
  await askForCode(tablet, user.email);
  await tap(laptop, 'Close');
  const { code } = await approve();
  await expect(laptop.getByText(code)).toBeVisible();
  await tablet.getByLabel('Code').fill(code);
  await capture(tablet, 'sign-in-long-code');
  await enterCode(tablet, code);
  await expect(tablet.getByRole('heading', { name: 'Zoya' })).toBeVisible();

  await tap(laptop, 'Close');
  await tap(laptop, 'Sign out other devices');
  await tap(laptop, 'Sign them out');
  await expect(laptop.getByText('Only this device is signed in now.')).toBeVisible();
  await capture(laptop, 'settings-devices');
  await phone.reload();
  await expect(button(phone, 'Sign in')).toBeVisible();
});

test('signing out while offline forgets the token at once, and ends the session on return', async ({
  server,
  open,
}) => {
  const user = await server.addUser();
  const sessions = () => server.db.selectFrom('sessions').select('id').execute();
  const page = await open(user, '/settings');
  await expect(page.getByText(user.email)).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(user.token);
  expect(await sessions()).toHaveLength(1);

  await page.context().setOffline(false);
  await expect.poll(sessions).toEqual([]);
});
