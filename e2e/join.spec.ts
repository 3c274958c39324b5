import { beginDrafting, setUpLeague } from '@fcl/server/testing/leagues';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { box, shown, tap } from './support/page';
import { chooseName, signIn } from './support/signIn';

async function enterInviteCode(page, code) {
  await page.getByLabel('Invite code').fill(code);
  await page.getByRole('button', { name: 'Find league' }).click();
}

test('acceptance check 2: a second user enters the code, and Standings shows their team and "2 of N"', async ({
  server,
  open,
}) => {
  const [founder, friend] = [await open(null), await open(null)];
  await signIn(founder, server, 'asha@example.com');
  await chooseName(founder, 'Asha');
  await founder.getByRole('button', { name: 'Create League' }).click();
  await box(founder, 'League name').fill('Gully Legends');
  await box(founder, "Your team's name").fill('Cover Drives');
  await tap(founder, 'Create league');
  await founder.getByRole('button', { name: 'Go to the league' }).click();
  const code = await shown(founder, /^[A-Z2-9]{6}$/).innerText();

  await signIn(friend, server, 'dev@example.com');
  await chooseName(friend, 'Dev');
  await friend.getByRole('button', { name: 'Join League' }).click();
  await enterInviteCode(friend, `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await friend.getByLabel('Team name').fill('Marina Kings');
  await tap(friend, 'Join');

  for (const page of [friend, founder]) {
    await expect(page.getByText('Marina Kings').filter({ visible: true }).first()).toBeVisible();
    await expect(shown(page, /^2 of \d+ teams$/)).toBeVisible();
  }
  await friend.goto(`/join/${code}`);
  await expect(friend).toHaveURL(/\/league\//);
});

test('Join League explains a bad code, a full league and a draft under way', async ({ server, open }) => {
  const [full, drafting] = [
    await setUpLeague(server),
    await setUpLeague(server, { rules: { teamCount: 6 } }),
  ];
  await beginDrafting(server, drafting);
  const page = await open(await server.addUser(), '/join');

  await enterInviteCode(page, '000000');
  await expect(page.getByRole('alert')).toContainText('No league has that invite code');
  await capture(page, 'join-code');
  await enterInviteCode(page, full.inviteCode);
  await expect(page.getByRole('alert')).toContainText('league is full');
  await enterInviteCode(page, drafting.inviteCode);
  await expect(page.getByRole('alert')).toContainText('under way');
});
