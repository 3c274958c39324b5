import { setUpDraft, setUpLobby } from '../../server/src/testing/drafts';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { button, hero, passAll, roomPath, sheet, showPanel, test } from './room';

test('two friends cannot start alone, but can seat bots', async ({ server, open }) => {
  const draft = await setUpLobby(server, { managers: 2 });
  const page = await open(draft.manager(1), roomPath(draft));
  await button(page, 'Start draft').click();
  await page.getByRole('radio', { name: 'Play with 2 teams' }).click();
  await expect(sheet(page)).toContainText('A draft needs 4 teams');
  await expect(button(page, 'Start now')).toBeDisabled();
  await capture(page, 'draft-start');
  await page.getByRole('radio', { name: 'Seat 2 bots' }).click();
  await button(page, 'Start now').click();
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
    await button(page, 'Commissioner tools').click();
    await button(sheet(page), name).click();
  };

  await expect(hero(rival)).toBeVisible();
  await expect(button(rival, 'Pause')).toBeHidden();
  await button(page, 'Pause').click();
  await expectRuling('paused the draft');
  await capture(rival, 'draft-paused-manager');

  await button(page, 'Commissioner tools').click();
  await capture(page, 'draft-tools');
  await button(page, 'Void the last bid').click();
  await button(page, 'Void').click();
  await expectRuling('voided the bid of 900 by Googly Eyes');
  await expect(hero(rival)).toContainText('120Silly Points');

  await useTool('Add 30 seconds');
  await expectRuling('added 30 s');
  await expect(rival.getByRole('timer')).toContainText('0:45');

  await useTool('Change the clocks');
  await page.getByRole('textbox', { name: 'Time to nominate' }).fill('90');
  await capture(page, 'draft-clocks');
  await button(page, 'Save clocks').click();
  await expectRuling('changed the clocks');

  await button(await showPanel(page, 'History'), 'Rewind to pick 1').click();
  await expect(sheet(page)).toContainText('Night WatchmenGets back 80');
  await capture(page, 'draft-rewind');
  await button(page, 'Revert 2 picks').click();
  await expectRuling('went back to pick 1');
  await expect(rival.getByLabel('Budget: 999')).toBeVisible();
  await expect(rival.getByRole('timer')).toContainText('1:30');

  await useTool('Reset the draft');
  await button(page, 'Reset').click();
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
  await button(page, 'Room menu').click();
  await page.getByRole('button', { name: 'Commissioner tools' }).click();
  await capture(page, 'draft-tools-live');
  await button(page, 'Act for Googly Eyes').click();

  await expect(page.getByText('Googly Eyes is away and has missed 2 turns.')).toBeVisible();
  await capture(page, 'draft-auto-offer');
  await button(page, 'Switch on auto mode').click();
  await expect((await showPanel(page, 'Teams')).getByRole('button', { name: 'Googly Eyes' })).toContainText(
    'Auto',
  );
});
