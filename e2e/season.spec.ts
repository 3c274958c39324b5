import { zeroFigures } from '@fcl/core/cricket/figures';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { recordScorecard } from '@fcl/server/feed/recordScorecard';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { batted, setUpSeason } from '@fcl/server/testing/seasons';
import { addTournament, playMatch, practiceCup } from '@fcl/server/testing/tournaments';
import { capture } from './support/capture';
import { expect, test } from './support/journey';
import { addManagers } from './support/managers';
import { button, openTab, sees, select, sheet, shown, tap } from './support/page';

const firstShown = (page, text) => shown(page, text).first();
const linesIn = (page, name) => sheet(page).getByRole('group', { name, exact: true }).getByRole('button');

test('a league drafts, plays its matches and sees the table move without a reload', async ({
  server,
  open,
}) => {
  const day = (count) => server.clock.now() + count * DAY;
  const tournament = await addTournament(server, {
    teams: 2,
    matches: [{ startAt: day(1) }, { startAt: day(3) }],
  });
  const [first, second] = tournament.matches.map(({ id }) => id);
  const ranked = (rank) => tournament.players[rank - 1].id;
  const [start, boundary] = [day(0), day(2)];
  const draft = await setUpLobby(server, {
    managers: await addManagers(server),
    tournamentId: tournament.id,
    rules: { rosterSize: 3, starters: 2, enabledCategories: ['runs', 'economy'] },
    periods: [
      { startAt: start, endAt: boundary },
      { startAt: boundary, endAt: day(4) },
    ],
  });
  const page = await open(draft.manager(1), `/league/${draft.league.id}`);

  await test.step('the draft fills My Team, where a full lineup offers a swap', async () => {
    await expect(button(page, 'Cover Drives, Asha, 0 points')).toBeVisible();
    await capture(page, 'standings-before-draft');
    await openTab(page, 'My Team');
    await expect(firstShown(page, 'No players yet')).toBeVisible();
    await draft.start();
    await draft.pickBest(12);
    await tap(page, 'Start Player 9');
    await capture(page, 'my-team-swap');
    await select(page, /Player 8/);
    await expect(button(page, 'Start Player 8')).toBeEnabled();
  });

  await test.step('a live match locks its players and moves Standings', async () => {
    await server.advance(DAY + MINUTE);
    await playMatch(server, first, [batted(ranked(2), 30), batted(ranked(8), 70)], 'live');
    await expect(firstShown(page, 'Locked')).toBeVisible();
    await expect(button(page, 'Start Player 8')).toBeHidden();
    await openTab(page, 'Standings');
    await expect(button(page, 'Place 2, Cover Drives, Asha, 4.5 points')).toBeVisible();
    const bowled = { playerId: ranked(1), ballsBowled: 23, runsConceded: 10 };
    await playMatch(server, first, [
      batted(ranked(2), 30),
      batted(ranked(8), 70),
      batted(ranked(9), 30),
      bowled,
    ]);
    await expect(button(page, 'Place 1, Cover Drives, Asha, 6 points')).toBeVisible();
    await expect(firstShown(page, 'Provisional')).toBeVisible();
  });

  await test.step('acceptance check 10: two teams tied for first in Runs both get 3.5 points', async () => {
    await openTab(page, 'Matchups');
    for (const [team, scorer] of [
      ['Night Watchmen', /Player 2/],
      ['Cover Drives', /Player 9/],
    ]) {
      await tap(page, `${team}, Runs: 30, =1st`);
      await expect(sheet(page)).toContainText('3.5Points');
      await expect(linesIn(page, 'Counted')).toHaveText([scorer]);
      await tap(page, 'Close');
    }
  });

  await test.step('the drill-down also lists the innings that did not count, and why', async () => {
    await tap(page, 'Cover Drives, Runs: 30, =1st');
    await expect(linesIn(page, 'Did not count')).toHaveText([/Player 8.*70.*On the bench/]);
    await capture(page, 'matchups-uncounted');
    await tap(page, 'Close');
  });

  await test.step('a correction from 23 balls to 24 meets the Economy minimum', async () => {
    await expect(button(page, 'Cover Drives, Economy: 2.61*, =1st')).toBeVisible();
    const bowled = { playerId: ranked(1), ballsBowled: 24, runsConceded: 10 };
    await playMatch(server, first, [
      batted(ranked(2), 30),
      batted(ranked(8), 70),
      batted(ranked(9), 30),
      bowled,
    ]);
    await expect(button(page, 'Cover Drives, Economy: 2.50, 1st')).toBeVisible();
  });

  await test.step('the last period is settled and the winner is shown', async () => {
    await openTab(page, 'Standings');
    await server.advance(2 * DAY);
    await playMatch(server, second, [batted(ranked(1), 12)]);
    await server.advance(DAY);
    await expect(firstShown(page, 'Cover Drives won the title.')).toBeVisible();
    await capture(page, 'standings-ended');
  });
});

test('a Practice Cup league follows simulated matches, players and squads', async ({ server, open }) => {
  const tournament = await practiceCup(server);
  const managers = await addManagers(server, [
    'Asha',
    'முத்துக்குமார்',
    'प्रियंका शर्मा',
    'Bartholomew Fothergi',
    'Dev',
  ]);
  const rules = { teamCount: 8, rosterSize: 14, starters: 11 };
  const season = await setUpSeason(server, { tournament, managers, rules });
  await server.advance(tournament.matches[12].startAt + 2 * HOUR - server.clock.now());
  const page = await open(season.commissioner, `/league/${season.id}`);

  await expect(firstShown(page, 'By period')).toBeVisible();
  await capture(page, 'standings');
  await button(page, /No manager/)
    .first()
    .click();
  await button(page, /^Bench /)
    .first()
    .click();
  await expect(firstShown(page, '10 of 11')).toBeVisible();
  await capture(page, 'squad');
  await page.goBack();

  await openTab(page, 'My Team');
  await expect(firstShown(page, '11 of 11')).toBeVisible();
  await expect(firstShown(page, /^\d+ runs?.* in \d+ match(es)?$/)).toBeVisible();
  await capture(page, 'my-team');

  await openTab(page, 'Matchups');
  await expect(firstShown(page, 'Your categories')).toBeVisible();
  await capture(page, 'matchups');
  await tap(page, /^Cover Drives, Strike Rate/);
  await expect(firstShown(page, /off \d+ balls/)).toBeVisible();
  await capture(page, 'matchups-lines');
  await tap(page, 'Close');
  await page.setViewportSize({ width: 360, height: 640 });
  await firstShown(page, /^Scroll sideways for .* and Dis$/).scrollIntoViewIfNeeded();
  await capture(page, 'matchups-table');
  await tap(page, /Simulated.*Live/i);
  await openTab(page, '1st innings');
  await expect(firstShown(page, 'Bowling')).toBeVisible();
  await capture(page, 'scorecard');
  await page.goBack();

  await openTab(page, 'Players');
  const [best] = tournament.players;
  const freeKeeper = tournament.players.find(
    ({ id, role }) => role === 'wk' && season.freeAgentIds.includes(id),
  );
  await expect(button(page, `Drop ${best.name}`)).toBeVisible();
  await capture(page, 'players');
  await button(page, new RegExp(`^${best.name}`)).click();
  await expect(firstShown(page, /^Drafted/)).toBeVisible();
  await capture(page, 'player-detail');
  await firstShown(page, 'Match by match').scrollIntoViewIfNeeded();
  await capture(page, 'player-history');
  await page.goBack();
  await openTab(page, 'Free agents');
  await tap(page, 'Role: Any role');
  await select(page, 'Keeper');
  await expect(button(page, /^Bid for/).first()).toHaveAccessibleName(`Bid for ${freeKeeper.name}`);
  await tap(page, `Bid for ${freeKeeper.name}`);
  await expect(page).toHaveURL(new RegExp(`waivers\\?addPlayerId=${freeKeeper.id}`));
});

test('the league sees what its table waits for, and the commissioner what the host should run', async ({
  server,
  open,
}) => {
  const { id, managers, tournament } = await setUpSeason(server);
  const [first, second] = tournament.matches;
  await server.advance(2 * DAY + 6 * HOUR);
  const line = (name) => ({ ...zeroFigures(), name, team: 'TA', innings: 1, runs: 9, ballsFaced: 5 });
  await recordScorecard(server.context, first.id, {
    status: 'done',
    lines: ['A Stranger', 'B Unknown'].map(line),
  });
  const [commissioner, manager] = [
    await open(managers[0], `/league/${id}`),
    await open(managers[1], `/league/${id}`),
  ];

  for (const page of [commissioner, manager])
    await sees(page, 'Provisional: match 2 has no result yet; 2 players’ figures are waiting.');
  await sees(commissioner, /^fcl match overdue -t \S+\sfcl link -t \S+$/);
  await expect(shown(manager, /fcl/)).toHaveCount(0);
  await capture(commissioner, 'standings-waiting');

  await playMatch(server, second.id, [], 'abandoned');
  await sees(manager, 'Provisional: 2 players’ figures are waiting.');
  await server.advance(DAY);
  await sees(manager, 'Provisional: match 3 has no result yet; 2 players’ figures are waiting.');
});

test('a live scorecard follows each ball, and stays on the last innings at the result', async ({
  server,
  open,
}) => {
  const { id, commissioner, tournament } = await setUpSeason(server);
  const [match] = tournament.matches;
  const [opener, chaser, , , , nextIn] = tournament.players.map((player) => player.id);
  const score = (runs, status, ...more) =>
    playMatch(
      server,
      match.id,
      [batted(opener, 20), { ...batted(chaser, runs), innings: 2 }, ...more],
      status,
    );
  await server.advance(DAY + HOUR);
  await score(1, 'live');
  const page = await open(commissioner, `/league/${id}/matchups`);
  await tap(page, /Live/i);
  const runsOf = (name, runs) => page.getByRole('group', { name: `${name}, runs: ${runs}`, exact: true });

  for (const runs of [1, 5, 11]) {
    await score(runs, 'live');
    await expect(runsOf('Player 2', runs)).toBeVisible();
  }
  const newcomer = { ...batted(nextIn, 6), innings: 2 };
  await score(11, 'live', newcomer);
  await expect(runsOf('Player 6', 6)).toBeVisible();
  await score(15, 'done', newcomer);
  await expect(runsOf('Player 2', 15)).toBeVisible();
});
