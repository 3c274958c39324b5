import { setUpDraft } from '@fcl/server/testing/drafts';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { hero, passAll, roomPath, showPanel, test } from './room';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { button, sees, sheet, tap } from '../support/page';

test('a ruling shows above an open sheet, and is still in History after a reload', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(2);
  const page = await open(draft.manager(2), roomPath(draft));
  await tap(page, 'Room menu');
  for (const type of ['pause', 'revert']) await draft.act(1, { type });
  await expect(sheet(page).getByText(/^The commissioner went back to pick 2/)).toBeInViewport();
  await capture(page, 'ruling-over-sheet');

  await page.reload();
  const history = await showPanel(page, 'History');
  await expect(history).toContainText(/went back to pick 2.*paused the draft.*Pick 1/);
  await draft.act(1, { type: 'resume' });
  await expect(history).toContainText(/resumed the draft.*went back/);
  await capture(page, 'rulings-history');
});

test('an app that was closed says what was picked meanwhile', async ({ server, open }) => {
  const draft = await setUpDraft(server);
  const page = await open(draft.manager(4), roomPath(draft));
  await expect(hero(page)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('/state'));
  await page.goto('/health');
  const { name } = draft.bestAvailable();
  await draft.pickBest();
  await page.goto(roomPath(draft));
  await sees(page, `While you were away: Rivals took ${name}.`);
});

test('an open recap follows a rewind and a reset, and calls its reader back to the clock', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { rules: { rosterSize: 3, starters: 2 } });
  await draft.pickBest(12);
  const page = await open(draft.manager(4), `${roomPath(draft)}/recap`);
  await expect(button(page, 'Export results as CSV')).toBeVisible();

  for (const type of ['revert', 'resume']) await draft.act(1, { type });
  await expect(page.getByRole('alert')).toContainText(
    'The draft has not finished, and you are on the clock.',
  );
  await capture(page, 'recap-reopened');
  for (const type of ['pause', 'reset']) await draft.act(1, { type });
  await sees(page, 'No picks yet');
  await expect(button(page, 'Export results as CSV')).toBeHidden();
  await tap(page, 'Go to the draft room');
  await expect(hero(page)).toContainText('lobby');
});

test('skipping ahead is no absence, My mocks keeps count, and Back never finds a discarded mock', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/mock');
  await tap(page, /^Your slot/);
  await sheet(page).getByText('5th', { exact: true }).click();
  await tap(page, 'Start mock draft');
  await tap(page, 'Leave the room');
  await sees(page, 'Pick 1 of 150');
  await server.advance(1500);
  await sees(page, /^Pick [23] of 150$/);

  await tap(page, 'Continue');
  await tap(page, 'Skip to my turn');
  await expect(hero(page)).toContainText('Your pick');
  await expect(page.getByText(/While you were away/)).toBeHidden();
  await tap(page, 'Room menu');
  await tap(page, 'Finish now');
  await tap(sheet(page), 'Finish');
  await sees(page, /^Projected .+ of \d+$/);

  await page.goto(page.url().replace('/recap', ''));
  await tap(page, 'See the recap');
  await tap(page, 'Discard');
  await tap(sheet(page), 'Discard mock');
  await sees(page, 'No mocks yet');
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('discarded'));
  await page.goBack();
  await sees(page, 'No leagues yet');
});

for (const arrival of ['a link', 'the league']) {
  test(`in a room opened from ${arrival}, Back closes one sheet at a time before it leaves`, async ({
    server,
    open,
  }) => {
    const draft = await setUpDraft(server);
    const page = await open(
      draft.manager(2),
      arrival === 'a link' ? roomPath(draft) : `/league/${draft.league.id}`,
    );
    if (arrival === 'the league')
      await page
        .getByRole('button', { name: /draft room/i })
        .first()
        .click();
    const back = async () => {
      await page.evaluate(() => history.back());
      await page.waitForTimeout(500);
    };
    await tap(page, 'Filter and sort');
    await tap(page, /^Sort by/);
    await back();
    await expect(button(page, 'Show players')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Wickets' })).toBeHidden();
    await back();
    await expect(sheet(page)).toBeHidden();
    await expect(hero(page)).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`${roomPath(draft)}$`));

    if (arrival === 'the league') await back();
    else await tap(page, 'Leave the room');
    await expect(hero(page)).toBeHidden();
    await expect(page).not.toHaveURL(/\/draft\//);
  });
}

test('answering Right to Match for an absent manager is announced', async ({ server, open }) => {
  const star = (await practiceCup(server)).players[0];
  const draft = await setUpDraft(server, {
    rules: { draftType: 'auction' },
    loyalties: [null, star.realTeamId],
  });
  const page = await open(draft.manager(3), roomPath(draft));
  await hero(page).waitFor();
  await draft.act(1, { type: 'nominate', playerId: star.id, amount: 5 });
  await passAll(draft, [2, 3, 4]);
  await draft.socket(2).close();
  await expect(page.getByText(/3 of 4 here/)).toBeVisible();
  await draft.act(1, { type: 'actFor' });
  await expect(page.getByRole('log')).toContainText('The commissioner answered for Night Watchmen');
});
