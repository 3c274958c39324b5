import { getInstructions } from '@fcl/core/protocol/draftRoom';
import { SECOND } from '@fcl/core/time';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { dock, hero, openLotAsHolder, passAll, roomPath, test } from '../draft/room';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { box, button, sheet, tap } from '../support/page';

const GAIN = /For you: (.+ \d+\w\w → \d+\w\w|no category would rank higher)/;

test('with twelve teams on a small phone, the lot card answers "should I bid?" and the pool keeps four rows', async ({
  server,
  open,
}) => {
  const star = (await practiceCup(server)).players[1];
  const loyal = star.realTeamId;
  const draft = await setUpDraft(server, {
    managers: 12,
    rules: { draftType: 'auction', teamCount: 12 },
    loyalties: [null, null, null, null, loyal, null, loyal, null, loyal],
  });
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 960 });
  while (draft.state().lot) await draft.expire();
  const page = await open(draft.manager(7), roomPath(draft));
  await expect(hero(page).getByRole('listitem')).toHaveCount(12);
  const heroBox = await hero(page).boundingBox();
  await capture(page, 'card-between-lots');

  await draft.act(2, { type: 'nominate', playerId: star.id, amount: 12 });
  for (const [slot, amount] of [
    [3, 40],
    [7, 55],
    [4, 101],
  ])
    await draft.act(slot, { type: 'bid', amount });
  await passAll(draft, [5, 10]);

  await expect(hero(page)).toContainText(/Suggested \d+/);
  await expect(hero(page)).toContainText(new RegExp(`${star.past.runs} Runs|${star.past.wickets} Wkts`));
  await expect(hero(page)).toContainText(/You 55 · SP 40 · NW 12/);
  await expect(hero(page)).toContainText(GAIN);
  for (const label of ['Cover Drives has 39 left, cannot bid', 'Googly Eyes has 999 left, leads'])
    await expect(hero(page).getByLabel(label)).toBeInViewport({ ratio: 1 });
  await expect(hero(page).getByLabel(/has passed$/)).toHaveCount(2);
  expect(await hero(page).boundingBox()).toEqual(heroBox);
  const stars = page.getByRole('tabpanel').getByRole('button', { name: /^Queue / });
  await expect(stars.nth(3)).toBeInViewport({ ratio: 1 });
  await capture(page, 'card-lot');

  await page.setViewportSize({ width: 320, height: 568 });
  const isCut = (text) => text.scrollWidth > text.clientWidth;
  expect(await dock(page).getByText('Bid 102').evaluate(isCut)).toBe(false);
  for (const line of await hero(page).getByRole('listitem').locator('> :last-child').all()) {
    await expect(line).toHaveCSS('font-size', '12px');
    expect(await line.evaluate(isCut), await line.innerText()).toBe(false);
  }
});

test('the card keeps its height from turn to lot for a manager whose roster is full', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction', rosterSize: 3, starters: 3 } });
  const nominate = () =>
    draft.act(draft.slotOnTurn(), { type: 'nominate', playerId: draft.bestAvailable().id, amount: 1 });
  const page = await open(draft.manager(4), roomPath(draft));
  await expect(hero(page).getByRole('listitem')).toHaveCount(4);
  const heroBox = await hero(page).boundingBox();
  for (let bought = 0; bought < 3; bought++) {
    await nominate();
    await draft.act(4, { type: 'bid', amount: 2 });
    await draft.expire();
  }
  await expect(hero(page)).toContainText('Your roster is full');
  expect(await hero(page).boundingBox()).toEqual(heroBox);
  await nominate();
  await expect(hero(page)).toContainText('Opening bid');
  expect(await hero(page).boundingBox()).toEqual(heroBox);
});

test('in a snake draft the card describes the player on the gold button, and counts the picks to wait', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(4);
  const page = await open(draft.manager(2), roomPath(draft));
  await expect(page.getByLabel('until yours: 2 picks')).toBeVisible();
  await capture(page, 'card-snake-waiting');
  await draft.pickBest(2);
  const { name } = draft.bestAvailable();
  await expect(button(page, `Draft ${name}`)).toBeVisible();
  await expect(hero(page)).toContainText(new RegExp(`${name} · \\d+ (Runs|Wkts)`));
  await expect(hero(page)).toContainText(GAIN);
  await capture(page, 'card-snake');
});

test('two touches stay in up to a limit, which then bids by itself', async ({ server, open }) => {
  const { draft, page } = await openLotAsHolder({ server, open }, 10);
  await tap(page, 'Stay in…');
  await capture(page, 'stay-in');
  await box(sheet(page), 'Bid up to').fill('11');
  const suggested = sheet(page).getByRole('button').filter({ hasText: 'Suggested' });
  const limit = Number(/\d+/.exec(await suggested.textContent()));
  await suggested.click();
  await expect(sheet(page)).toBeHidden();
  await expect
    .poll(() => draft.manager(2).call(getInstructions, { params: draft.params }))
    .toMatchObject({ ceilings: [{ amount: limit }] });

  await draft.act(3, { type: 'bid', amount: limit - 10 });
  await server.advance(3 * SECOND);
  await expect(hero(page)).toContainText(`${limit - 9}You`);
  await capture(page, 'stay-in-set');
  await draft.act(3, { type: 'bid', amount: limit });
  await expect(dock(page)).toContainText('The price has reached your limit.');

  await tap(page, `In up to ${limit}`);
  await draft.expire();
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, `Match ${limit}`)).toBeVisible();
});

test('a shorter night: the room nominates and passes for a manager, keeps their RTM, and ends sooner', async ({
  server,
  open,
}) => {
  const { players } = await practiceCup(server);
  const [star] = players;
  const draft = await setUpDraft(server, {
    rules: { draftType: 'auction' },
    loyalties: [null, star.realTeamId],
  });
  const page = await open(draft.manager(2), roomPath(draft));
  const finish = page.getByText(/^Ends ~/);
  const firstGuess = await finish.textContent();
  await tap(page, `Queue ${players[2].name}`);
  await tap(page, 'Room menu');
  for (const name of ['Pass on players outside my plan', 'Nominate from my queue at once'])
    await page.getByRole('switch', { name }).click();
  await capture(page, 'shorter-night');
  await tap(page, 'Close');
  await expect
    .poll(() => draft.manager(2).call(getInstructions, { params: draft.params }))
    .toMatchObject({ passOutsidePlan: true, nominateFromQueue: true });

  await draft.act(1, { type: 'nominate', playerId: star.id, amount: 5 });
  await server.advance(5 * SECOND);
  await expect(dock(page)).toContainText('You passed. Bid to come back in.');
  await passAll(draft, [3, 4]);
  await tap(page, 'Match 5');
  await expect(hero(page)).toContainText('Your nomination');
  await server.advance(5 * SECOND);
  await expect(hero(page)).toContainText(`${players[2].name}Suggested`);
  await expect(dock(page)).toContainText('You lead');
  await expect(finish).not.toHaveText(firstGuess);
});
