import { readFile } from 'node:fs/promises';
import { getDraftPool, getInstructions } from '@fcl/core/protocol/draftRoom';
import { setUpLeague } from '../server/src/testing/leagues';
import { button, dock, hero, openPlayer, sheet, test } from './draft/room';
import { capture } from './support/capture';
import { expect } from './support/journey';

const visibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function choose(page, field, choice) {
  await page.getByRole('button', { name: `${field}:` }).click();
  await sheet(page).getByRole('radio', { name: choice, exact: true }).click();
}

async function finish(page) {
  await button(page, 'Finish now').click();
  await button(sheet(page), 'Finish').click();
  await expect(visibleText(page, /^Projected .+ of \d+$/)).toBeVisible();
}

test('a snake mock is played, left, continued, finished and kept', async ({ server, open }) => {
  const page = await open(await server.addUser());
  await page.getByRole('button', { name: 'Mock Draft' }).click();
  await expect(visibleText(page, 'No mocks yet')).toBeVisible();
  await choose(page, 'Your slot', '3rd');
  await capture(page, 'mock-new');
  await button(page, 'Start mock draft').click();

  await button(page, 'Skip to my turn').click();
  await expect(page.getByRole('heading', { name: 'Pick 3 of 150' })).toBeVisible();
  await capture(page, 'mock-snake');
  await dock(page)
    .getByRole('button', { name: /^Draft / })
    .click();
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Leave the room').click();
  await expect(visibleText(page, 'Pick 4 of 150')).toBeVisible();

  await button(page, 'Continue').click();
  await button(page, 'Skip to my turn').click();
  await expect(page.getByRole('heading', { name: 'Pick 18 of 150' })).toBeVisible();
  await finish(page);
  await button(page, 'Keep').click();
  await expect(visibleText(page, 'Kept')).toBeVisible();
  await page.getByRole('tab', { name: 'Highlights' }).click();
  await capture(page, 'recap-snake');
  await page.goto('/mock');
  await button(page, 'Recap').scrollIntoViewIfNeeded();
  await capture(page, 'mock-list');
});

test('an auction mock is bid in, finished, exported and discarded', async ({ server, open }) => {
  const page = await open(await server.addUser(), '/mock');
  await page.getByRole('radio', { name: 'Auction' }).click();
  await choose(page, 'Your slot', '1st');
  await choose(page, 'Loyal franchise', 'Mumbai Indians');
  await capture(page, 'mock-new-auction');
  await button(page, 'Start mock draft').click();

  await dock(page).getByRole('button', { name: 'Nominate at 1' }).click();
  await expect(dock(page)).toContainText('You lead');
  server.clock.advance(1500);
  await expect(hero(page)).toContainText('Bot');
  await capture(page, 'mock-auction');
  await dock(page)
    .getByRole('button', { name: /^Bid \d+/ })
    .last()
    .click();
  await expect(dock(page)).toContainText('You lead');

  await finish(page);
  await capture(page, 'recap-projection');
  await page.getByRole('tab', { name: 'Squads' }).click();
  await expect(visibleText(page, /^Spent \d+ of 999$/)).toHaveCount(10);
  await capture(page, 'recap-squads');
  await page.getByRole('tab', { name: 'Highlights' }).click();
  await expect(page.getByRole('heading', { name: 'Dearest buys' })).toBeVisible();
  await capture(page, 'recap-highlights');

  const download = page.waitForEvent('download');
  await button(page, 'Export results as CSV').click();
  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n')).toHaveLength(151);

  await button(page, 'Discard').click();
  await button(sheet(page), 'Discard mock').click();
  await expect(visibleText(page, 'No mocks yet')).toBeVisible();
});

test("a rehearsal's queue reaches the real draft only on request", async ({ server, open }) => {
  const { managers, leagueId, draftId } = await setUpLeague(server);
  const [me, params] = [managers[2], { draftId }];
  const player = (await me.call(getDraftPool, { params }))[40];
  const page = await open(me, `/mock?leagueId=${leagueId}`);
  await expect(visibleText(page, /you go 3rd$/)).toBeVisible();
  await capture(page, 'mock-rehearse');
  await button(page, 'Start rehearsal').click();

  await (await openPlayer(page, player)).getByRole('button', { name: /queue/i }).click();
  await button(sheet(page), 'Close').click();
  await finish(page);
  expect((await me.call(getInstructions, { params })).queue).toEqual([]);

  await button(page, 'Copy my plan to the real draft').click();
  await button(sheet(page), 'Replace them').click();
  await expect(visibleText(page, /^Your real draft now has/)).toBeVisible();
  await capture(page, 'recap-rehearsal');
  expect((await me.call(getInstructions, { params })).queue).toEqual([player.id]);
});
