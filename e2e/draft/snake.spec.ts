import { LAG_MS } from '@fcl/core/protocol/constants';
import { MINUTE } from '@fcl/core/time';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { dock, findPlayer, hero, openPlayer, roomPath, showPanel, startFromLobby, test } from './room';
import { capture } from '../support/capture';
import { LAN_HOST } from '../support/chromium';
import { expect } from '../support/journey';
import { addManagers } from '../support/managers';
import { button, select, sheet, tap } from '../support/page';

const draftBest = (page) => tap(dock(page), /^Draft /);

test('acceptance check 3, acceptance check 4, acceptance check 5: four browsers finish a snake draft over plain http', async ({
  server,
  open,
}) => {
  const { players } = await practiceCup(server);
  const managers = await addManagers(server);
  const league = await setUpLeague(server, { managers, rules: { teamCount: 6, rosterSize: 3, starters: 2 } });
  const origin = server.url.replace('127.0.0.1', LAN_HOST);
  const pages = await Promise.all(managers.map((manager) => open(manager, roomPath(league), { origin })));
  const [first, second, third, fourth] = pages;
  const [queued, wanted] = [players[40], players[20]];
  const pick = async (page, pickNo) => {
    await expect(page.getByText(`Pick ${pickNo} of 12`)).toBeVisible();
    await draftBest(page);
  };

  await test.step('the lobby shows who is here and takes a queue', async () => {
    await expect(hero(first)).toContainText('4 of 4 here');
    await capture(first, 'draft-lobby');
    for (const player of [players[41], queued]) {
      await findPlayer(third, player);
      await tap(third, `Queue ${player.name}`);
    }
    await showPanel(third, 'Queue');
    await tap(third, `Move ${queued.name} up`);
    await capture(third, 'draft-queue');
    await startFromLobby(first);
  });

  await test.step('the same team makes picks 4 and 5', async () => {
    for (const [index, page] of pages.entries()) await pick(page, index + 1);
    await expect(fourth.getByText('Pick 5 of 12')).toBeVisible();
    await expect(hero(fourth)).toContainText('Your pick');
    await expect(first.getByLabel('until yours: 3 picks')).toBeVisible();
    await capture(fourth, 'draft-my-pick');
    const details = await openPlayer(fourth, wanted);
    await capture(fourth, 'draft-player');
    await tap(details, `Draft ${wanted.name}`);

    const history = await showPanel(second, 'History');
    await expect(history).toContainText('Pick 4 · Googly Eyes');
    await expect(history).toContainText('Pick 5 · Googly Eyes');
    await expect(history.getByRole('button', { name: 'Pick 3 · Silly Points' })).toContainText(queued.name);
    await capture(second, 'draft-history');
  });

  await test.step('an expired timer makes the pick and moves the clock on', async () => {
    await server.advance(MINUTE + LAG_MS);
    await expect(hero(third)).toContainText(`Last pick · You${players[41].name}`);
    await expect(hero(second)).toContainText('Your pick');
  });

  await test.step('a revert returns the player and the turn', async () => {
    await findPlayer(third, players[41]);
    const found = third.getByRole('tabpanel').getByRole('button').filter({ hasText: players[41].name });
    await expect(found).toContainText('Drafted by');
    await tap(first, 'Pause');
    await tap(first, 'Revert Last Pick');
    await expect(sheet(first)).toContainText(`Gives up ${players[41].name}`);
    await tap(first, 'Revert 1 pick');
    await expect(second.getByRole('log')).toContainText('The commissioner went back to pick 6');
    await capture(first, 'draft-paused');
    await expect(found).toBeVisible();
    await expect(found).not.toContainText('Drafted by');
    await expect(hero(third)).toContainText('Your pick');
    await expect(third.getByRole('timer')).toHaveText('1:00Paused');
    await tap(first, 'Resume');
  });

  await test.step('the rest is played to the recap', async () => {
    for (const [index, page] of [third, second, first, first, second, third].entries())
      await pick(page, index + 6);
    await showPanel(first, 'Board');
    await capture(first, 'draft-board');
    await pick(fourth, 12);
    for (const page of pages) await expect(hero(page)).toContainText('Draft complete');
    await expect(first.getByRole('tabpanel').getByRole('group')).toHaveCount(12);
    await capture(first, 'draft-done');
    await tap(first, 'See the recap');
    await expect(first).toHaveURL(/recap$/);
    await tap(fourth, 'My Team');
    await expect(fourth).toHaveURL(/team$/);
  });
});

test('a double tap at pick 4 makes one pick, and pick 5 is still theirs', async ({ server, open }) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(3);
  const page = await open(draft.manager(4), roomPath(draft), { hasty: true });
  await button(dock(page), /^Draft /).hover();
  await page.waitForTimeout(1000);
  await button(dock(page), /^Draft /).dblclick();
  await expect(page.getByText('Pick 5 of 60')).toBeVisible();
  await expect(button(dock(page), /^Draft /)).toBeEnabled();
  expect(draft.state().picks).toHaveLength(4);
});

test('the pool is scrolled, filtered and sorted, and auto mode is left with one tap', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  const page = await open(draft.manager(2), roomPath(draft));
  const wicketsOf = ({ past }) => past?.wickets ?? 0;
  const [best] = draft.pool.players
    .filter(({ role }) => role === 'ar')
    .sort((a, b) => wicketsOf(b) - wicketsOf(a));

  await page.getByText(draft.bestAvailable().name, { exact: true }).hover();
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByText(draft.pool.players.at(-1).name)).toBeInViewport();

  await tap(page, 'Filter and sort');
  await select(page, 'All-rounder');
  await tap(page, 'Sort by: Rank');
  await select(page, 'Wickets');
  await capture(page, 'draft-filters');
  await tap(page, 'Show players');
  await expect(page.getByRole('tabpanel').getByRole('button', { name: 'Wkts' }).first()).toContainText(
    best.name,
  );
  await capture(page, 'draft-waiting');

  await tap(page, 'Room menu');
  await page.getByRole('switch', { name: 'Auto mode' }).click();
  await expect.poll(() => draft.state().autoTeamIds).toEqual([draft.teamId(2)]);
  await capture(page, 'draft-menu');
  await tap(page, 'Close');
  await capture(page, 'draft-auto');
  await tap(page, 'Leave auto mode');
  await expect.poll(() => draft.state().autoTeamIds).toEqual([]);
});
