import { setUpDraft, setUpLobby } from '@fcl/server/testing/drafts';
import { hero, passAll, roomPath, showPanel, test } from './room';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { box, button, select, sheet, tap } from '../support/page';

test('two friends cannot start alone, but can seat bots', async ({ server, open }) => {
  const draft = await setUpLobby(server, { managers: 2 });
  const page = await open(draft.manager(1), roomPath(draft));
  await tap(page, 'Start draft');
  await select(page, 'Play with 2 teams');
  await expect(sheet(page)).toContainText('A draft needs 4 teams');
  await expect(button(page, 'Start now')).toBeDisabled();
  await capture(page, 'draft-start');
  await select(page, 'Seat 2 bots');
  await tap(page, 'Start now');
  await expect(hero(page)).toContainText('Your pick');
  await expect((await showPanel(page, 'Teams')).getByText('Bot', { exact: true })).toHaveCount(2);
});

test('the commissioner voids a bid, changes clocks, rewinds and resets, and the room is told of each', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  for (const slot of [1, 2, 3]) {
    await draft.act(slot, { type: 'nominate', playerId: draft.bestAvailable().id, amount: slot * 40 });
    if (slot < 3)
      await passAll(
        draft,
        [1, 2, 3, 4].filter((rival) => rival !== slot),
      );
  }
  await draft.act(4, { type: 'bid', amount: 900 });
  const [page, rival] = await Promise.all([1, 2].map((slot) => open(draft.manager(slot), roomPath(draft))));
  const expectRuling = (deed) => expect(rival.getByRole('log')).toContainText(`The commissioner ${deed}`);
  const useTool = async (name) => {
    await tap(page, 'Commissioner tools');
    await tap(sheet(page), name);
  };

  await expect(hero(rival)).toBeVisible();
  await expect(button(rival, 'Pause')).toBeHidden();
  await tap(page, 'Pause');
  await expectRuling('paused the draft');
  await capture(rival, 'draft-paused-manager');

  await tap(page, 'Commissioner tools');
  await capture(page, 'draft-tools');
  await tap(page, 'Void the last bid');
  await tap(page, 'Void');
  await expectRuling('voided the bid of 900 by Googly Eyes');
  await expect(hero(rival)).toContainText('120Silly Points');

  await useTool('Add 30 seconds');
  await expectRuling('added 30 s');
  await expect(rival.getByRole('timer')).toContainText('0:45');

  await useTool('Change the clocks');
  await box(page, 'Time to nominate').fill('90');
  await capture(page, 'draft-clocks');
  await tap(page, 'Save clocks');
  await expectRuling('changed the clocks');

  await button(await showPanel(page, 'History'), 'Rewind to pick 1').click();
  await expect(sheet(page)).toContainText('Night WatchmenGets back 80');
  await capture(page, 'draft-rewind');
  await tap(page, 'Revert 2 picks');
  await expectRuling('went back to pick 1');
  await expect(rival.getByLabel('Budget: 999')).toBeVisible();
  await expect(rival.getByRole('timer')).toContainText('1:30');

  await useTool('Reset the draft');
  await tap(page, 'Reset');
  await expectRuling('reset the draft');
  await expect(hero(rival)).toContainText('lobby');
});

test('the commissioner acts for a manager who has gone, and is offered auto mode after two turns', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(3);
  await draft.socket(4).close();
  const page = await open(draft.manager(1), roomPath(draft));
  await draft.expire();
  await tap(page, 'Room menu');
  await page.getByRole('button', { name: 'Commissioner tools' }).click();
  await capture(page, 'draft-tools-live');
  await tap(page, 'Act for Googly Eyes');

  await expect(page.getByText('Googly Eyes is away and has missed 2 turns.')).toBeVisible();
  await capture(page, 'draft-auto-offer');
  await tap(page, 'Switch on auto mode');
  await expect((await showPanel(page, 'Teams')).getByRole('button', { name: 'Googly Eyes' })).toContainText(
    'Auto',
  );
});
