import { mergeWithNext } from '@fcl/core/league/editPeriods';
import { putMe } from '@fcl/core/protocol/accounts';
import { DAY } from '@fcl/core/time';
import { beginDrafting, editSettings, readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { addTournament } from '@fcl/server/testing/tournaments';
import { moveMatch } from '@fcl/server/tournaments/matchEdits';
import { loadMatches } from '@fcl/server/tournaments/tournament';
import { sectionPath } from './sections';
import { expect, test } from '../support/journey';
import { box, button, sees, sheet, shown, tap } from '../support/page';

async function threeWeeks(server) {
  const firstDay = (Math.floor(server.clock.now() / DAY) + 3) * DAY;
  const matches = Array.from({ length: 21 }, (_, day) => ({ startAt: firstDay + (day + 0.5) * DAY }));
  const { id: tournamentId } = await addTournament(server, { matches });
  return { firstDay, league: await setUpLeague(server, { tournamentId }) };
}

test("a period's sheet keeps to its period, and shows a change made meanwhile without undoing it", async ({
  server,
  open,
}) => {
  const { firstDay, league } = await threeWeeks(server);
  const page = await open(league.commissioner, sectionPath(league, 'schedule'));
  await tap(page, 'Dates of period 2');
  const starts = await page.getByLabel('Starts').inputValue();
  await editSettings(league, { schedule: { plan: null, periods: mergeWithNext(league.periods, 0) } });
  await sees(page, '14 matches');
  await expect(page.getByLabel('Starts')).toHaveValue(starts);

  await page.getByLabel('Ends').fill(new Date(firstDay + 12 * DAY).toISOString().slice(0, 16));
  await tap(sheet(page), 'Apply');
  await sees(page, /^This was changed elsewhere while you were editing/);
  await expect(button(page, 'Save')).toHaveCount(0);
  await tap(page, 'Discard mine');
  await sees(page, '14 matches');
  expect((await readLeague(league)).periods).toHaveLength(2);
});

test('an open schedule follows fixtures that move', async ({ server, open }) => {
  const { firstDay, league } = await threeWeeks(server);
  const page = await open(league.commissioner, sectionPath(league, 'schedule'));
  const counts = shown(page, /^\d+ matches$/);
  await expect(counts).toHaveText(['7 matches', '7 matches', '7 matches']);
  const [, second] = await loadMatches(server.db, league.tournament.id);
  await moveMatch(server.context, second, firstDay + 9 * DAY);
  await expect(counts).toHaveText(['6 matches', '8 matches', '7 matches']);
});

test('a page that locks drops its unsaved edit, says so, and shows the real rule', async ({
  server,
  open,
}) => {
  const league = await setUpLeague(server);
  const page = await open(league.commissioner, sectionPath(league, 'scoring'));
  await page.getByRole('switch', { name: 'Forties' }).click();
  await beginDrafting(server, league);
  await sees(page, /^Your unsaved change to .* was dropped/);
  await expect(shown(page, 'On')).toHaveCount(9);
});

test('a save whose answer was lost is shown as saved', async ({ server, open }) => {
  const league = await setUpLeague(server);
  const page = await open(league.commissioner, sectionPath(league, 'draft'));
  await page.route('**/leagues/*/settings', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await box(page, 'Pick timer').fill('90');
  await tap(page, 'Save');
  await sees(page, 'Saved, and posted in Activity.');
  await expect(page.getByRole('alert').filter({ hasText: /again/ })).toHaveCount(0);
});

test("Home's list and a friend's new name refresh by themselves", async ({ server, open }) => {
  const league = await setUpLeague(server);
  const home = await open(league.managers[1], '/');
  const members = await open(league.commissioner, sectionPath(league, 'members'));
  await sees(home, 'Sunday League');
  await sees(members, league.managers[2].displayName);
  await league.managers[2].call(putMe, { body: { displayName: 'Zubin' } });
  await sees(members, 'Zubin');
  await editSettings(league, { name: 'Monday League' });
  await sees(home, 'Monday League');
});
