import { listLeagues } from '@fcl/core/protocol/leagues';
import { setUpMarket } from '@fcl/server/testing/market';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { box, button, openTab, sees } from './support/page';

const offlineNotice = (page) => page.getByRole('alert').filter({ hasText: 'Offline' });

async function openTradeVote({ server, open }) {
  const league = await setUpMarket(server, { name: 'சென்னை சூப்பர் நண்பர்கள் லீக் 2027' });
  await league.agree(league.managers[2], league.managers[3]);
  const page = await open(league.managers[1], `/league/${league.leagueId}/trades`);
  const vote = page.getByRole('radio', { name: 'Veto' });
  await expect(vote).toBeEnabled();
  return { page, vote };
}

test('losing the network makes a league read-only; when it returns, the screen catches up', async ({
  server,
  open,
}) => {
  const { page, vote } = await openTradeVote({ server, open });
  await page.context().setOffline(true);
  await expect(offlineNotice(page)).toBeVisible();
  await expect(vote).toBeDisabled();
  await capture(page, 'offline');

  await server.db.updateTable('leagues').set({ name: 'Renamed Meanwhile' }).execute();
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Renamed Meanwhile' })).toBeVisible();
  await expect(vote).toBeEnabled();
});

test('started with the server out of reach, the app shows saved data and recovers by itself', async ({
  server,
  open,
}) => {
  const { page, vote } = await openTradeVote({ server, open });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache') ?? '')).toContain('inReview');
  let isDown = true;
  await page.route('**', (route) =>
    isDown && route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.routeWebSocket('**/socket', (socket) => (isDown ? socket.close() : socket.connectToServer()));

  await page.reload();
  await expect(offlineNotice(page)).toBeVisible();
  await expect(vote).toBeDisabled();
  isDown = false;
  await expect(vote).toBeEnabled();
  await expect(offlineNotice(page)).toBeHidden();
});

test('an answer that never comes ends in a retry notice, and the retry does not act twice', async ({
  server,
  open,
}) => {
  const user = await server.addUser();
  const page = await open(user, '/create');
  await box(page, 'League name').fill('Only Once');
  await box(page, "Your team's name").fill('Cover Drives');
  await page.route('**/leagues', (route) => route.fetch(), { times: 1 });

  const create = button(page, 'Create league');
  await create.click();
  await expect(create).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByText('may or may not have been saved')).toBeVisible({ timeout: 60_000 });
  expect(await user.call(listLeagues)).toHaveLength(1);

  await create.click();
  await expect(page).toHaveURL(/\/settings$/);
  expect(await user.call(listLeagues)).toHaveLength(1);
});

test('offline, tabs that were never opened show saved data, and their moves are disabled', async ({
  server,
  open,
}) => {
  const league = await setUpMarket(server);
  await league.agree(league.managers[2], league.managers[3]);
  const page = await open(league.managers[0], `/league/${league.leagueId}`);
  await page.waitForLoadState('networkidle');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Trade accepted');
  await page.context().setOffline(true);
  await expect(offlineNotice(page)).toBeVisible();

  await openTab(page, 'Activity');
  await sees(page, 'Trade accepted');
  await openTab(page, 'Trades');
  await sees(page, 'In review');
  await expect(button(page, 'Propose a trade')).toBeDisabled();
  await openTab(page, 'Players');
  for (const move of ['Drop Player 1', 'Trade for Player 2']) await expect(button(page, move)).toBeDisabled();
  await capture(page, 'offline-players');
  await openTab(page, 'Free agents');
  await expect(button(page, 'Bid for Player 21')).toBeDisabled();
});
