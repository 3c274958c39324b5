import { readFile } from 'node:fs/promises';
import { getDraftPool, getInstructions } from '@fcl/core/protocol/draftRoom';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { dock, hero, openPlayer, test } from './draft/room';
import { capture } from './support/capture';
import { expect } from './support/journey';
import { button, choose, openTab, sees, select, sheet, shown, tap } from './support/page';

async function finish(page) {
  await tap(page, 'Room menu');
  await tap(page, 'Finish now');
  await tap(sheet(page), 'Finish');
  await sees(page, /^Projected .+ of \d+$/);
}

test('a snake mock is played, left, continued, finished and kept', async ({ server, open }) => {
  const page = await open(await server.addUser());
  await page.getByRole('button', { name: 'Mock Draft' }).click();
  await sees(page, 'No mocks yet');
  await choose(page, 'Your slot', '3rd');
  await capture(page, 'mock-new');
  await tap(page, 'Start mock draft');

  await tap(page, 'Skip to my turn');
  await expect(page.getByRole('heading', { name: 'Pick 3 of 150' })).toBeVisible();
  await capture(page, 'mock-snake');
  await dock(page)
    .getByRole('button', { name: /^Draft / })
    .click();
  await tap(page, 'Pause');
  await expect(button(page, 'Resume')).toBeVisible();
  await tap(page, 'Leave the room');
  await sees(page, 'Pick 4 of 150');

  await tap(page, 'Continue');
  await tap(page, 'Skip to my turn');
  await expect(page.getByRole('heading', { name: 'Pick 18 of 150' })).toBeVisible();
  await finish(page);
  await tap(page, 'Keep');
  await sees(page, 'Kept');
  await openTab(page, 'Highlights');
  await capture(page, 'recap-snake');
  await page.goto('/mock');
  await button(page, 'Recap').scrollIntoViewIfNeeded();
  await capture(page, 'mock-list');
});

test('an auction mock is bid in, finished, exported and discarded', async ({ server, open }) => {
  const page = await open(await server.addUser(), '/mock');
  await select(page, 'Auction');
  await choose(page, 'Your slot', '1st');
  await choose(page, 'Loyal franchise', 'Mumbai Indians');
  await capture(page, 'mock-new-auction');
  await tap(page, 'Start mock draft');

  await dock(page).getByRole('button', { name: 'Nominate at 1' }).click();
  await expect(dock(page)).toContainText('You lead');
  server.clock.advance(2000);
  await expect(hero(page)).toContainText('Bot');
  await expect(page.getByRole('button', { name: /^Queue / }).nth(3)).toBeInViewport({ ratio: 1 });
  await capture(page, 'mock-auction');
  await dock(page)
    .getByRole('button', { name: /^Bid \d+/ })
    .last()
    .click();
  await expect(dock(page)).toContainText('You lead');

  await finish(page);
  await capture(page, 'recap-projection');
  await openTab(page, 'Squads');
  await expect(shown(page, /^Spent \d+ of 999$/)).toHaveCount(10);
  await capture(page, 'recap-squads');
  await openTab(page, 'Highlights');
  await expect(page.getByRole('heading', { name: 'Dearest buys' })).toBeVisible();
  await capture(page, 'recap-highlights');

  const download = page.waitForEvent('download');
  await tap(page, 'Export results as CSV');
  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n')).toHaveLength(151);

  await tap(page, 'Discard');
  await tap(sheet(page), 'Discard mock');
  await sees(page, 'No mocks yet');
});

test("a rehearsal's queue reaches the real draft only on request", async ({ server, open }) => {
  const { managers, leagueId, draftId } = await setUpLeague(server);
  const [me, params] = [managers[2], { draftId }];
  const player = (await me.call(getDraftPool, { params }))[40];
  const page = await open(me, `/mock?leagueId=${leagueId}`);
  await sees(page, /you go 3rd$/);
  await capture(page, 'mock-rehearse');
  await tap(page, 'Start rehearsal');

  await (await openPlayer(page, player)).getByRole('button', { name: /queue/i }).click();
  await tap(sheet(page), 'Close');
  await finish(page);
  expect((await me.call(getInstructions, { params })).queue).toEqual([]);

  await tap(page, 'Copy my plan to the real draft');
  await tap(sheet(page), 'Replace them');
  await sees(page, /^Your real draft now has/);
  await capture(page, 'recap-rehearsal');
  expect((await me.call(getInstructions, { params })).queue).toEqual([player.id]);
});
