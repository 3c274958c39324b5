import { getLeague, joinLeague } from '@fcl/core/protocol/leagues';
import { DAY } from '@fcl/core/time';
import { readActivity, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { addTournament } from '@fcl/server/testing/tournaments';
import { openSection, save, sectionPath } from './sections';
import { capture } from '../support/capture';
import { expect, test } from '../support/journey';
import { addManagers } from '../support/managers';
import { backLink, box, choose, sees, select, shown, tap } from '../support/page';

test('a commissioner creates a league and sets its draft, scoring and trade rules', async ({
  server,
  open,
}) => {
  const asha = await server.addUser('Asha');
  const page = await open(asha, '/create');
  await sees(page, /229 players/);
  await capture(page, 'create-league');
  await tap(page, 'Create league');
  await sees(page, 'Use 3 to 40 characters.');
  await box(page, 'League name').fill('Gully Legends');
  await box(page, "Your team's name").fill('Cover Drives');
  await select(page, 'Auction');
  await choose(page, 'League time zone', 'Asia/Kolkata');
  await capture(page, 'create-league-filled');
  await tap(page, 'Create league');
  await sees(page, /^Auction · 6 teams of 15/);
  await capture(page, 'league-settings');
  const params = { leagueId: new URL(page.url()).pathname.split('/')[2] };

  await tap(page, /The draft should take about/);
  await box(page, 'Teams').fill('12');
  await box(page, 'Roster size').fill('20');
  await box(page, 'Pick timer').fill('5');
  await tap(page, 'Save');
  await expect(shown(page, '12 teams of 20 need 240 players, but the pool has 229.')).toHaveCount(2);
  await sees(page, 'Enter a whole number from 30 to 300.');
  await capture(page, 'settings-draft-errors');
  await box(page, 'Pick timer').fill('45');
  await tap(page, 'Use the suggested sizes');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await save(page, 'settings-draft');

  await openSection(page, 'Scoring');
  for (const name of ['Runs', 'Strike Rate', 'Boundaries', 'Forties'])
    await page.getByRole('switch', { name }).click();
  await shown(page, /^Up \d+$/)
    .first()
    .scrollIntoViewIfNeeded();
  await save(page, 'settings-scoring');

  await openSection(page, 'Trades and waivers');
  await capture(page, 'settings-trades-top');
  await box(page, 'Trade review').fill('12');
  await choose(page, 'Veto threshold', '7 of 10 votes');
  await page.getByRole('switch', { name: 'Trade deadline' }).click();
  await select(page, 'Before each match');
  await box(page, 'Waiver budget (FAAB)').fill('200');
  await save(page, 'settings-trades');

  await openSection(page, 'League');
  await box(page, 'League name').fill('गली क्रिकेट');
  await save(page, 'settings-league');

  const league = await asha.call(getLeague, { params });
  expect(league.name).toBe('गली क्रिकेट');
  expect(league.rules).toMatchObject({
    timeZone: 'Asia/Kolkata',
    teamCount: 12,
    rosterSize: 15,
    starters: 9,
    pickSeconds: 45,
    enabledCategories: ['wickets', 'dotBalls', 'economy', 'threeWicketHauls', 'dismissals'],
    tradeReviewHours: 12,
    vetoThreshold: 0.7,
    tradeDeadlineAt: league.periods.at(-1).startAt,
    waiverMode: 'preMatch',
    faabBudget: 200,
  });
  await page.goto(`/league/${league.id}/activity`);
  await sees(page, /Veto threshold: 7 of 10 votes \(was 5 of 10 votes\)/);
  await capture(page, 'activity-rules');
});

test('periods are generated, moved, split and merged, and an overlap is refused', async ({
  server,
  open,
}) => {
  const firstDay = (Math.floor(server.clock.now() / DAY) + 3) * DAY;
  const dayAt = (day) => new Date(firstDay + day * DAY).toISOString().slice(0, 16);
  const matches = Array.from({ length: 22 }, (_, day) => ({
    startAt: firstDay + (day + 0.5) * DAY,
    home: day % 4,
    away: (day + 1) % 4,
    isPlayoff: day >= 20,
  }));
  const { id: tournamentId } = await addTournament(server, { matches });
  const league = await setUpLeague(server, { tournamentId });
  const page = await open(league.commissioner, sectionPath(league, 'schedule'));
  const expectMatches = (...counts) =>
    expect(shown(page, /^\d+ match(es)?$/)).toHaveText(counts.map((count) => `${count} matches`));

  await expectMatches(7, 7, 8);
  await capture(page, 'settings-schedule-top');
  await select(page, 'By matches');
  await select(page, 'Included');
  await expectMatches(10, 10, 2);
  await select(page, 'Left out');
  await expectMatches(10, 10);

  await tap(page, 'Split period 1');
  await select(page, '4 matches, then 6');
  await expectMatches(4, 6, 10);
  await tap(page, 'Dates of period 1');
  await page.getByLabel('Ends').fill(dayAt(12));
  await sees(page, 'Period 1 would overlap period 2.');
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await page.getByLabel('Ends').fill(dayAt(7));
  await capture(page, 'settings-period-dates');
  await tap(page, 'Apply');
  await tap(page, 'Merge period 2 with the next');
  await expectMatches(7, 13);
  await sees(page, /^2 matches are in no period/);
  await save(page, 'settings-schedule');

  const { periods } = await league.commissioner.call(getLeague, { params: league.params });
  expect(periods.map(({ endAt }) => (endAt - firstDay) / DAY)).toEqual([7, 20]);
});

test('two devices never overwrite each other unasked, and nothing typed is lost', async ({
  server,
  open,
}) => {
  const league = await setUpLeague(server, { managers: 3 });
  const phone = await open(league.commissioner, sectionPath(league, 'draft'));
  const laptop = await open(league.commissioner, sectionPath(league, 'draft'));
  await box(phone, 'Pick timer').fill('120');

  const friend = await server.addUser();
  await friend.call(joinLeague, { body: { code: league.inviteCode, teamName: 'Late Cuts' } });
  await box(laptop, 'Starters').fill('8');
  await save(laptop);
  await expect(box(phone, 'Starters')).toHaveValue('8');
  await expect(phone.getByRole('button', { name: 'Save' })).toBeEnabled();

  await box(laptop, 'Pick timer').fill('90');
  await save(laptop);
  await sees(phone, /changed elsewhere while you were editing. Pick timer: 90 s./);
  await capture(phone, 'settings-conflict');
  await tap(phone, 'Keep mine');
  await backLink(phone).click();
  await tap(phone, 'Keep editing');
  await save(phone);
  await expect(box(laptop, 'Pick timer')).toHaveValue('120');
  await expect(box(laptop, 'Starters')).toHaveValue('8');
});

test('managers read the rules, and a locked control says why', async ({ server, open }) => {
  const league = await setUpSeason(server);
  const manager = await open(league.managers[1], sectionPath(league, 'trades'));
  await sees(manager, 'Only the commissioner can change these rules.');
  await sees(manager, '2 of 2 votes');
  await expect(manager.getByRole('textbox')).toHaveCount(0);
  await capture(manager, 'settings-read-only');

  await server.advance(2 * DAY);
  const page = await open(league.commissioner, sectionPath(league, 'scoring'));
  await sees(page, /Locked since the draft started/);
  await expect(page.getByRole('switch')).toHaveCount(0);
  await capture(page, 'settings-locked');
  await openSection(page, 'Trades and waivers');
  await sees(page, /Locked since the league's first counted match/);
  await openSection(page, 'Schedule');
  await expect(shown(page, 'Locked, because it has begun.')).toHaveCount(1);
  await tap(page, 'Split period 2');
  await select(page, '3 matches, then 4');
  await save(page, 'settings-schedule-in-season');
  await backLink(page).click();
  await sees(page, '3 periods, set by hand');
  await expect(shown(page, 'Right to Match')).toHaveCount(0);
  await capture(page, 'league-settings-in-season');
});

test('members are invited, removed and leave; the role is handed over; the league is deleted', async ({
  server,
  open,
}) => {
  const managers = await addManagers(server);
  const league = await setUpLeague(server, { managers });
  const members = sectionPath(league, 'members');
  const asha = await open(managers[0], members, { permissions: ['clipboard-read', 'clipboard-write'] });

  await tap(asha, /Googly Eyes/);
  await capture(asha, 'settings-member-menu');
  await tap(asha, 'Remove from league');
  await tap(asha, 'Remove');
  await sees(asha, '3 of 4 teams');
  await tap(asha, 'Replace the code');
  await tap(asha, 'Replace');
  await expect(shown(asha, league.inviteCode)).toHaveCount(0);
  await tap(asha, 'Copy link');
  await expect(asha.getByRole('button', { name: 'Copied' })).toBeVisible();
  const { inviteCode } = await league.commissioner.call(getLeague, { params: league.params });
  expect(await asha.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/join/${inviteCode}`);
  await capture(asha, 'settings-members');

  const chitra = await open(managers[2], members);
  await tap(chitra, 'Leave league');
  await tap(chitra, 'Leave');
  await sees(chitra, 'No leagues yet');

  await tap(asha, /Night Watchmen/);
  await tap(asha, 'Make commissioner');
  await tap(asha, 'Hand over');
  await expect(shown(asha, /^Invite code/)).toHaveCount(0);
  expect((await readActivity(league)).slice(0, 4)).toEqual([
    'The commissioner handed over the role: the manager of Night Watchmen now runs the league.',
    'Silly Points left the league.',
    'The commissioner replaced the invite code. The old one no longer works.',
    'Googly Eyes was removed by the commissioner.',
  ]);

  const ben = await open(managers[1], sectionPath(league, 'league'));
  await tap(ben, 'Delete league');
  await tap(ben, 'Delete');
  await sees(ben, 'No leagues yet');
});
