import { setUpDraft } from '@fcl/server/testing/drafts';
import { roomPath, test } from './room';
import { expect } from '../support/journey';
import { box, button } from '../support/page';

const star = (page, { name }) => button(page.getByRole('tabpanel'), `Queue ${name}`);

async function openPool({ server, open }) {
  const draft = await setUpDraft(server);
  const page = await open(draft.manager(2), roomPath(draft));
  await expect(star(page, draft.pool.players[0])).toBeInViewport();
  return { draft, page, players: draft.pool.players };
}

test('a scrolled pool keeps its place through a pick, and a search takes it back to the top', async ({
  server,
  open,
}) => {
  const { draft, page, players } = await openPool({ server, open });
  const topOf = async (player) => (await star(page, player).boundingBox()).y;
  const [first, second] = [await topOf(players[0]), await topOf(players[1])];
  await star(page, players[0]).hover();
  await page.mouse.wheel(0, 100 * (second - first));
  await expect.poll(() => topOf(players[100])).toBe(first);

  await draft.act(1, { type: 'pick', playerId: players[0].id });
  await expect.poll(() => topOf(players[101])).toBe(first);

  await box(page, 'Search players').fill(players[1].name[0]);
  await expect(star(page, players[1])).toBeInViewport();
  await box(page, 'Search players').fill('');
  await expect.poll(() => topOf(players[1])).toBe(first);
});

test('the Tab key walks down the pool, past the rows that were in view', async ({ server, open }) => {
  const { page, players } = await openPool({ server, open });
  await star(page, players[0]).focus();
  for (const player of players.slice(1, 16)) {
    await expect(star(page, player)).toBeAttached();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(star(page, player)).toBeFocused();
  }
});
