import { listLeagues } from '@fcl/core/protocol/leagues';
import { batted, setUpSeason } from '@fcl/server/testing/seasons';
import { playMatch } from '@fcl/server/testing/tournaments';
import { endTournament } from '@fcl/server/tournaments/manageTournaments';
import { loadTournaments } from '@fcl/server/tournaments/tournament';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { backLink, button } from './support/page';

test('every screen opens from its own address, and stays there', async ({ server, open }) => {
  const { commissioner, leagueId, draftId, tournament } = await setUpSeason(server);
  const inLeague = [
    ...['', '/team', '/matchups', '/players', '/trades', '/activity'],
    ...['/settings', '/settings/scoring', '/waivers', '/propose'],
    `/player/${tournament.players[0].id}`,
    `/match/${tournament.matches[0].id}`,
    `/squad/${commissioner.teamId}`,
  ].map((path) => `/league/${leagueId}${path}`);
  const outside = ['/settings', '/create', '/join', '/mock', `/draft/${draftId}`, `/draft/${draftId}/recap`];
  const page = await open(commissioner);
  const back = backLink(page);

  for (const path of [...outside, ...inLeague]) {
    await page.goto(path);
    const wayBack = path === `/draft/${draftId}` ? button(page, 'Leave the room') : back;
    await expect(wayBack, path).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expect(page.getByText('Something went wrong'), path).toBeHidden();
    await expect(page).toHaveURL(path);
  }
  await back.click();
  await expect(page).toHaveURL(`/league/${leagueId}`);
});

test("an unknown address, or someone else's league, leads back to Home", async ({ server, open }) => {
  const { leagueId } = await setUpSeason(server);
  const page = await open(await server.addUser(), '/no/such/page');
  await expect(page.getByText('No leagues yet')).toBeVisible();
  await expect(page).toHaveURL('/');

  await page.goto(`/league/${leagueId}/team`);
  await expect(page.getByText('You are not in this league')).toBeVisible();
  await capture(page, 'not-a-member');
  await page.getByRole('button', { name: 'Back to Home' }).click();
  await expect(page.getByText('No leagues yet')).toBeVisible();
});

test('with no active tournament, Home is the Off-season page, which names the winners and offers only Settings', async ({
  server,
  open,
}) => {
  const { tournament, managers } = await setUpSeason(server);
  await playMatch(server, tournament.matches[0].id, [batted(managers[1].playerIds[0], 30)]);
  for (const { id } of await loadTournaments(server.db)) await endTournament(server.context, id);
  await expect.poll(async () => (await managers[0].call(listLeagues))[0].phase).toBe('ended');
  const page = await open(managers[0]);
  await expect(page.getByText('Night Watchmen won the title.')).toBeVisible();
  await expect(page.getByText('You finished 2nd of 4.')).toBeVisible();
  await expect(page.getByText('will return for the next season')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Settings');
  await capture(page, 'off-season');
});
