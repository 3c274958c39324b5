import { readActivity, readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { openSection, save, sectionPath } from '../commissioner/sections';
import { capture } from '../support/capture';
import { expect, test } from '../support/journey';
import { box, button, choose, sees, select, sheet, shown, tap } from '../support/page';

const TEN_BY_FIFTEEN = { teamCount: 10, rosterSize: 15, starters: 11, draftType: 'auction' };

test('a commissioner sets IPL-style squads in one tap, and impossible ones are refused with the numbers', async ({
  server,
  open,
}) => {
  const league = await setUpLeague(server, { rules: TEN_BY_FIFTEEN });
  const page = await open(league.commissioner, sectionPath(league, 'squads'));
  await capture(page, 'squads-empty');
  await tap(page, 'IPL style');
  await expect(box(page, 'Most from overseas')).toHaveValue('5');
  await box(page, 'Least keepers').fill('6');
  await sees(page, /^10 teams need 60 keepers, but the pool has \d+\.$/);
  await capture(page, 'squads-impossible');
  await box(page, 'Least keepers').fill('1.5');
  await sees(page, 'Enter a whole number from 0 to 25.');
  await tap(page, 'Save');
  await box(page, 'Least keepers').fill('1');
  await save(page, 'squads-ipl');

  const limits =
    'At least 3 batters, at least 3 bowlers, at least 1 all-rounder, at least 1 keeper, at most 5 from overseas, at most 4 overseas starters';
  expect((await readActivity(league))[0]).toBe(`Squad rules: ${limits} (was None).`);
  const reader = await open(league.managers[1], sectionPath(league, 'squads'));
  await sees(reader, 'At most 5 from overseas');
  await expect(reader.getByRole('textbox')).toHaveCount(0);
  await capture(reader, 'squads-read-only');
});

test('a commissioner gives a team two players, within its budget and its cards', async ({ server, open }) => {
  const [first, second, third] = (await practiceCup(server)).players;
  const league = await setUpLeague(server, { rules: { draftType: 'auction' } });
  const page = await open(league.commissioner, sectionPath(league, 'retentions'));
  async function propose(player, price) {
    await tap(page, 'Retain a player for Night Watchmen');
    await choose(page, 'Player', player.name);
    await box(page, 'Price').fill(String(price));
  }

  await page.getByRole('switch', { name: 'A retention uses an RTM card' }).click();
  await propose(first, 990);
  await sees(page, 'Night Watchmen can pay 984 at most: it has 999 left and 15 spots to fill.');
  await capture(page, 'retention-sheet');
  await box(page, 'Price').fill('180');
  await tap(page, 'Add retention');
  await propose(second, 120);
  await tap(page, 'Add retention');
  await sees(page, 'Budget 699 · 13 to draft · 0 cards');
  await propose(third, 5);
  await sees(page, 'Each retention uses an RTM card, and Night Watchmen has only 2.');
  await expect(button(page, 'Add retention')).toBeDisabled();
  await tap(sheet(page), 'Close');
  await save(page, 'retentions');

  expect((await readActivity(league))[0]).toContain(`Night Watchmen retains ${first.name} at 180.`);
  const reader = await open(league.managers[2], sectionPath(league, 'retentions'));
  await sees(reader, `${second.name} at 120`);
  await expect(button(reader, /^(Retain|Remove)/)).toHaveCount(0);
});

test('pace shortens the night’s estimate, and weights move the ranking', async ({ server, open }) => {
  const league = await setUpLeague(server, { rules: TEN_BY_FIFTEEN });
  const page = await open(league.commissioner, `/league/${league.id}/settings`);
  await capture(page, 'settings-overview');
  await tap(page, /The draft should take about 2 h\./);
  await box(page, 'Bid clock').fill('8');
  await select(page, 'Stepped');
  await save(page, 'pace');

  await openSection(page, 'Scoring');
  await tap(page, 'Weight the categories');
  await select(page.getByRole('radiogroup', { name: 'Weight of Wickets' }), '×3');
  await capture(page, 'weights');
  await expect(shown(page, /^Up \d+$/).first()).toBeVisible();
  await select(page, 'By period');
  await save(page, 'lineup-lock');

  expect((await readLeague(league)).rules).toMatchObject({
    bidSeconds: 8,
    raises: 'stepped',
    categoryWeights: { wickets: 3 },
    lineupLock: 'period',
  });
  await page.goto(`/league/${league.id}/settings`);
  await sees(page, 'The draft should take about 1 h 25 min.');
});
