import { setUpLeague } from '@fcl/server/testing/leagues';
import { printedCode, signIn as signInElsewhere } from '@fcl/server/testing/signIn';
import { capture } from './support/capture';
import { LAN_HOST } from './support/chromium';
import { expect, test } from './support/journey';
import { backLink, button, tap } from './support/page';
import { askForCode, chooseName, enterCode, signIn } from './support/signIn';

const storedText = (page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

test('acceptance check 1: a new user signs in, sets a name and sees "No leagues yet"', async ({
  server,
  open,
}) => {
  await server.addUser('Rohit');
  const page = await open(null);
  await expect(button(page, 'Sign in')).toBeVisible();
  await capture(page, 'sign-in');
  await tap(page, 'Sign in');
  await expect(page.getByLabel('Email')).toBeFocused();
  await capture(page, 'sign-in-email');

  await askForCode(page, 'asha@example.com');
  await page.reload();
  await expect(page.getByText('Ask your host')).toBeVisible();
  await enterCode(page, '1');
  await expect(page.getByRole('alert')).toHaveText('That code is not right.');
  await capture(page, 'sign-in-code');
  await enterCode(page, printedCode(server, 'asha@example.com'));

  await chooseName(page, 'As');
  await expect(page.getByRole('alert')).toHaveText('Use 3 to 20 characters.');
  await chooseName(page, 'ROHIT');
  await expect(page.getByRole('alert')).toContainText('That name is taken');
  await capture(page, 'display-name');
  await chooseName(page, 'Asha');

  await expect(page.getByText('No leagues yet')).toBeVisible();
  await expect(page.getByText('Practice', { exact: true })).toBeVisible();
  await capture(page, 'home-empty');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
});

test('on a plain-http home network, an invite link outlasts a first sign-in, which needs no code', async ({
  server,
  open,
}) => {
  const league = await setUpLeague(server, { managers: 1 });
  const origin = server.url.replace('127.0.0.1', LAN_HOST);
  const page = await open(null, `/join/${league.inviteCode}`, { origin, isMobile: true, hasTouch: true });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  await tap(page, 'Sign in');
  await page.getByLabel('Email').fill('dev@example.com');
  await tap(page, 'Continue');
  await chooseName(page, 'தேவ் கார்த்திக்');
  await expect(page.getByText(league.name)).toBeVisible();
  await page.getByLabel('Team name').fill('Marina Kings');
  await capture(page, 'join-team');
  await tap(page, 'Join');
  await expect(page).toHaveURL(`${origin}/league/${league.leagueId}`);
  await expect(page.getByRole('heading', { name: league.name })).toBeVisible();
  await capture(page, 'league-home');
});

test('a cancelled sign-in shows a banner, and Retry starts again', async ({ server, open }) => {
  const { email } = await server.addUser('Meera');
  const page = await open(null);
  await tap(page, 'Sign in');
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect(page.getByRole('alert')).toContainText('Sign-in was not completed.');
  await expect(button(page, 'Retry')).toBeVisible();
  await capture(page, 'sign-in-failed');

  await signIn(page, server, email);
  await expect(page.getByRole('heading', { name: 'Meera' })).toBeVisible();
});

test('Home notes a later sign-in by console code, and can end it', async ({ server, open }) => {
  const { commissioner } = await setUpLeague(server, { managers: 1 });
  const intruder = await signInElsewhere(server, commissioner.email);
  const page = await open(commissioner);
  await expect(page.getByText('Someone signed in as you')).toBeVisible();
  await capture(page, 'home-note');

  await tap(page, 'Sign out my other devices');
  await expect(page.getByText('Someone signed in as you')).toBeHidden();
  await capture(page, 'home');
  await expect(button(await open(intruder), 'Sign in')).toBeVisible();
});

test('Settings renames, asks before losing an edit, and signs out leaving nothing behind', async ({
  server,
  open,
}) => {
  const { commissioner: user, name: leagueName } = await setUpLeague(server, { managers: 1 });
  const page = await open(user);
  await expect.poll(() => storedText(page)).toContain(leagueName);
  await tap(page, 'Settings');
  await expect(page.getByText('Cricsheet')).toBeVisible();
  await capture(page, 'settings');

  await page.getByLabel('Display name').fill('कप्तान साहब');
  await backLink(page).click();
  await tap(page, 'Keep editing');
  await tap(page, 'Save name');
  await expect(page.getByText('Name saved.')).toBeVisible();
  await backLink(page).click();
  await expect(page.getByRole('heading', { name: 'कप्तान साहब' })).toBeVisible();

  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await storedText(page)).not.toMatch(new RegExp([leagueName, user.email, user.token].join('|')));
  await expect(button(await open(user), 'Sign in')).toBeVisible();
});

test('a 401 returns to Sign in, and signing in again returns to the same screen', async ({
  server,
  open,
}) => {
  const user = await server.addUser('Zoya');
  const page = await open(user, '/settings');
  await expect(page.getByLabel('Display name')).toHaveValue('Zoya');
  await server.db.deleteFrom('sessions').execute();
  await page.reload();

  await signIn(page, server, user.email);
  await expect(page.getByLabel('Display name')).toHaveValue('Zoya');
});

test('deleting the account is confirmed first', async ({ server, open }) => {
  const page = await open(await server.addUser(), '/settings');
  await tap(page, 'Delete account');
  await capture(page, 'delete-account');
  await tap(page, 'Delete for good');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await server.db.selectFrom('users').selectAll().execute()).toEqual([]);
});
