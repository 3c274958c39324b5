import { getInstructions, putInstructions } from '@fcl/core/protocol/draftRoom';
import { setUpDraft, setUpLobby } from '@fcl/server/testing/drafts';
import { inspect } from '../accessibility/tour';
import { passAll, roomPath, showPanel, test } from '../draft/room';
import { expect } from '../support/journey';
import { box, button, sheet, tap } from '../support/page';

const AUCTION = { rules: { draftType: 'auction' } };

test('a plan is pasted, priced and reordered on one screen', async ({ server, open }) => {
  const draft = await setUpLobby(server, AUCTION);
  const page = await open(draft.manager(2), roomPath(draft));
  const nameOf = (id) => draft.pool.byId.get(id).name;
  async function saved() {
    const { queue, ceilings } = await draft.manager(2).call(getInstructions, { params: draft.params });
    return queue.map((id) => [nameOf(id), ceilings.find(({ playerId }) => playerId === id)?.amount]);
  }
  const savedNames = async () => (await saved()).map(([name]) => name);
  const queue = await showPanel(page, 'Queue');

  await test.step('doubtful lines are shown, and never guessed', async () => {
    await tap(queue, 'Paste a list');
    await sheet(page)
      .getByRole('textbox')
      .fill('1. Bumrah - 120\nV Kohli\nPandya 80\nDon Bradman 500\nM.S. Dhoni 12.5\nJasprit Bumrah');
    await expect(sheet(page)).toContainText('“Don Bradman 500”: Nobody in this draft has that name.');
    await expect(sheet(page)).toContainText('12.5 is not a whole number');
    await expect(button(page, 'Add 3 players')).toBeEnabled();
    await inspect(page, 'plan-paste');
    await sheet(page)
      .getByRole('radio', { name: /^Hardik Pandya/ })
      .click();
    await tap(page, 'Add 4 players');
    await expect.poll(saved).toEqual([
      ['Jasprit Bumrah', 120],
      ['Virat Kohli', undefined],
      ['Hardik Pandya', 80],
      ['MS Dhoni', undefined],
    ]);
  });

  await test.step('a limit is edited in place, and the rest are filled', async () => {
    await box(queue, 'Virat Kohli: bid up to').fill('900');
    await page.keyboard.press('Enter');
    await expect(queue).toContainText('Limits 1100 of 999, 101 over');
    await tap(queue, /^Fill prices/);
    await expect
      .poll(async () => (await saved()).map(([, limit]) => limit))
      .toEqual([120, 900, 80, expect.any(Number)]);
    await inspect(page, 'plan');
  });

  await test.step('a row is dragged past the edge of the list, or moved by its button', async () => {
    await queue.getByTestId('drag handle').first().hover();
    await page.mouse.down();
    await page.mouse.move(30, 630, { steps: 8 });
    await page.mouse.up();
    await expect.poll(savedNames).toEqual(['Virat Kohli', 'Hardik Pandya', 'MS Dhoni', 'Jasprit Bumrah']);
    await tap(queue, 'Move Jasprit Bumrah up');
    await expect.poll(savedNames).toEqual(['Virat Kohli', 'Hardik Pandya', 'Jasprit Bumrah', 'MS Dhoni']);
  });

  await test.step('a player who is struck off leaves no limit behind', async () => {
    await tap(queue, 'Remove Virat Kohli from your plan');
    await expect.poll(savedNames).toEqual(['Hardik Pandya', 'Jasprit Bumrah', 'MS Dhoni']);
    await expect(queue).not.toContainText('Virat Kohli');
  });
});

test('a slow save from a phone does not undo a limit lowered meanwhile on a laptop', async ({
  server,
  open,
}) => {
  const draft = await setUpLobby(server, AUCTION);
  const [first, second] = draft.pool.players;
  const ceilings = [{ playerId: first.id, amount: 300 }];
  const plan = { queue: [first.id, second.id], ceilings, matchLimits: [] };
  const save = (body) => draft.manager(2).call(putInstructions, { params: draft.params, body });
  await save(plan);
  const phone = await open(draft.manager(2), roomPath(draft));
  const queue = await showPanel(phone, 'Queue');
  await phone.route('**/instructions', async (route) => {
    if (route.request().method() === 'PUT')
      await save({ ...plan, ceilings: [{ playerId: first.id, amount: 40 }] });
    await route.continue();
  });
  await tap(queue, `Remove ${second.name} from your plan`);
  await expect
    .poll(() => draft.manager(2).call(getInstructions, { params: draft.params }))
    .toMatchObject({ queue: [first.id], ceilings: [{ amount: 40 }] });
  await expect(box(queue, `${first.name}: bid up to`)).toHaveValue('40');
});

test('the pool forgives a search, finds the sold and explains its figures', async ({ server, open }) => {
  const draft = await setUpDraft(server, AUCTION);
  const bumrah = draft.pool.players.find(({ name }) => name === 'Jasprit Bumrah');
  await draft.act(1, { type: 'nominate', playerId: bumrah.id, amount: 77 });
  await passAll(draft, [2, 3, 4]);
  await draft.act(2, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 5 });
  const page = await open(draft.manager(3), roomPath(draft));
  const pool = await showPanel(page, 'Pool');

  await expect(pool.getByRole('button', { name: /^Queue / }).nth(3)).toBeInViewport({ ratio: 0.9 });
  await inspect(page, 'pool');
  for (const [search, found] of [
    ['dekock', 'Quinton de Kock'],
    ['M.S. Dhoni', 'MS Dhoni'],
    ['csk gaikvad', 'Ruturaj Gaikwad'],
    ['bumra', 'Sold for 77 to Cover Drives'],
  ]) {
    await pool.getByRole('textbox').fill(search);
    await expect(pool).toContainText(found);
  }
  await inspect(page, 'pool-sold');
  await pool.getByText('Jasprit Bumrah').click();
  await tap(sheet(page), /3W$/);
  await expect(sheet(page)).toContainText('Innings with 3 wickets or more.');
  await expect(sheet(page)).toContainText(`Econ · ${bumrah.past.ballsBowled} balls`);
  await expect(sheet(page)).toContainText('IPL 2025 and 2026');
  await inspect(page, 'player-figures');
});
