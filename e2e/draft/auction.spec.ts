import { LAG_MS } from '@fcl/core/protocol/constants';
import { getInstructions } from '@fcl/core/protocol/draftRoom';
import { SECOND } from '@fcl/core/time';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { practiceCup } from '@fcl/server/testing/tournaments';
import {
  dock,
  hero,
  openLotAsHolder,
  openPlayer,
  passAll,
  roomPath,
  showPanel,
  startFromLobby,
  test,
  typeBid,
} from './room';
import { hasRead } from '../support/calmHand';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { addManagers } from '../support/managers';
import { button, openTab, sheet, tap } from '../support/page';

test('acceptance check 7: four browsers finish an auction, with a Right to Match, to its recap', async ({
  server,
  open,
}) => {
  const star = (await practiceCup(server)).players[2];
  const managers = await addManagers(server);
  const league = await setUpLeague(server, {
    managers,
    rules: { draftType: 'auction', rosterSize: 3, starters: 2, rtmCards: 1 },
    loyalties: [null, null, star.realTeamId],
  });
  const pages = await Promise.all(managers.map((manager) => open(manager, roomPath(league))));
  const [first, bidder, holder, fourth] = pages;
  const passAllBut = (leader) =>
    Promise.all(pages.filter((page) => page !== leader).map((page) => tap(page, 'Pass')));
  await startFromLobby(first);

  await test.step('the loyal manager matches a winning bid of 120', async () => {
    await capture(first, 'auction-nominate');
    await button(await openPlayer(first, star), /^Nominate at 1/).click();
    await tap(fourth, 'Bid 6 (+5)');
    await expect(hero(bidder)).toContainText('6Googly Eyes');
    await typeBid(bidder, 120);
    await expect(hero(fourth)).toContainText('120Night Watchmen');
    await expect(hero(fourth)).toContainText('1. Silly Pointsup to 996');
    await capture(fourth, 'auction-bidding');
    await capture(bidder, 'auction-leading');
    await passAllBut(bidder);

    await expect(dock(bidder)).toContainText('Silly Points may match 120');
    await expect(button(fourth, 'Bid 121')).toBeDisabled();
    await capture(holder, 'auction-rtm');
    await tap(holder, 'Match 120');
    await capture(bidder, 'auction-sold');
    await expect(bidder.getByRole('log')).toContainText(
      `${star.name} to Silly Points for 120, by Right to Match.`,
    );
    await expect(holder.getByLabel('Budget: 879')).toBeVisible();
    await expect(hero(holder)).toContainText('0 RTM cards');
    await expect(bidder.getByLabel('Budget: 999')).toBeVisible();
  });

  await test.step('each later lot goes to its nominator', async () => {
    const openSpots = [3, 3, 2, 3];
    for (const [index, seat] of [1, 2, 3, 0, 1, 2, 3, 0, 1, 3, 0].entries()) {
      await expect(pages[seat].getByText(`Lot ${index + 2} of 12`)).toBeVisible();
      await button(pages[seat], /^Nominate at 1/).click();
      const rivals = pages.filter((_, other) => other !== seat && openSpots[other] > 0);
      await Promise.all(rivals.map((page) => tap(page, 'Pass')));
      openSpots[seat]--;
    }
    for (const page of pages) await expect(hero(page)).toContainText('Draft complete');
    const board = await showPanel(holder, 'Board');
    await expect(board.getByLabel(/Silly Points, 120 by Right to Match/)).toContainText('RTM');
    await capture(holder, 'auction-board');
    for (const page of pages) {
      await tap(page, 'See the recap');
      await expect(page.getByText(/^Projected .+ of 4$/)).toBeVisible();
    }
    await openTab(holder, 'Squads');
    await expect(holder.getByText('Spent 122 of 999')).toBeVisible();
  });
});

test('acceptance check 6: with 50 left and 10 spots to fill, a bid of 45 is rejected', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction', rosterSize: 11, starters: 10 } });
  const page = await open(draft.manager(3), roomPath(draft));
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 1 });
  await typeBid(page, 949);
  await expect(sheet(page)).toContainText('That is a large jump');
  await tap(page, 'Yes, 949');
  await expect(hero(page)).toContainText('949You');
  await passAll(draft, [1, 2, 4]);

  await draft.act(2, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 30 });
  await expect(button(page, 'Bid 50 (+20)')).toBeDisabled();
  await expect(page.getByLabel('Budget: 50')).toBeVisible();
  await typeBid(page, 45);
  await expect(dock(page).getByRole('alert')).toContainText('Your maximum bid is 40');
  await capture(page, 'auction-refused');
  expect(draft.state().lot.highBid.amount).toBe(30);

  await expect(await showPanel(page, 'Teams')).toContainText('Budget 50 · Max 40 · 10 spots');
  await capture(page, 'auction-teams');
  await page.getByRole('button', { name: '3. Silly Points' }).click();
  await expect(sheet(page)).toContainText('Your squad is projected');
  await expect(sheet(page)).not.toContainText('Your maximum bid');
  await capture(page, 'auction-squad');
});

test('in the final raise style, the winner raises once and the holder matches again', async ({
  server,
  open,
}) => {
  const [star] = (await practiceCup(server)).players;
  const draft = await setUpDraft(server, {
    rules: { draftType: 'auction', rtmStyle: 'finalRaise' },
    loyalties: [null, star.realTeamId, star.realTeamId, star.realTeamId],
  });
  const [winner, holder] = await Promise.all(
    [1, 3].map((slot) => open(draft.manager(slot), roomPath(draft))),
  );
  await draft.act(1, { type: 'nominate', playerId: star.id, amount: 100 });
  await passAll(draft, [2, 3, 4]);
  await expect(dock(holder)).toContainText('Googly Eyes may match 100');
  await capture(holder, 'auction-rtm-waiting');
  await draft.act(4, { type: 'decline' });

  await tap(holder, 'Match 100');
  await expect(dock(winner)).toContainText('Silly Points matched 100');
  await capture(winner, 'auction-final-raise');
  await tap(winner, 'Raise to 120 (+20)');
  await tap(holder, 'Match 120');
  await expect(holder.getByLabel('Budget: 879')).toBeVisible();
});

test('a ceiling bids by itself, keys bid on a desktop, and no bid moves a button', async ({
  server,
  open,
}) => {
  const { draft, page } = await openLotAsHolder({ server, open }, 1);
  const placesOfButtons = () =>
    dock(page)
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((each) => each.getBoundingClientRect().toJSON()));

  await expect(button(page, 'Bid 2')).toBeEnabled();
  const places = await placesOfButtons();
  await hasRead(page);
  await page.keyboard.press('b');
  await expect(hero(page)).toContainText('2You');
  await draft.act(3, { type: 'bid', amount: 100 });
  await expect(page.getByRole('log')).toHaveText('You have been outbid.');
  expect(await placesOfButtons()).toEqual(places);
  await page.keyboard.type('104\n');
  await expect(hero(page)).toContainText('104You');

  await hero(page).getByRole('button').click();
  await sheet(page).getByRole('textbox', { name: 'Bid up to' }).fill('150');
  await tap(page, 'Set: Bid up to');
  await expect
    .poll(() => draft.manager(2).call(getInstructions, { params: draft.params }))
    .toMatchObject({ ceilings: [{ amount: 150 }] });
  await capture(page, 'auction-limits');
  await tap(page, 'Close');
  await draft.act(3, { type: 'bid', amount: 130 });
  await server.advance(3 * SECOND);
  await expect(hero(page)).toContainText('131You');

  await server.advance(12 * SECOND);
  await expect(page.getByRole('timer')).toContainText('Going twice');
  await capture(page, 'auction-going-twice');
  await server.advance(3 * SECOND + LAG_MS);
  await expect(page.getByLabel('Budget: 868')).toBeVisible();
});
