import { setUpDraft } from '@fcl/server/testing/drafts';
import { TestClock } from '@fcl/server/testing/testClock';
import { startTestServer } from '@fcl/server/testing/testServer';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { expect, test as journey } from '../support/journey';
import { openTab, sheet, tap } from '../support/page';

/** Journeys on a server whose clock moves only when told, so that a slow machine misses no turn. */
export const test = journey.extend({
  async server({}, provide) {
    const server = await startTestServer({ clock: new TestClock(Date.now()) });
    await provide(server);
    await server.close();
  },
});

export const roomPath = ({ draftId }) => `/draft/${draftId}`;
export const hero = (page) => page.getByRole('region', { name: 'Now' });
export const dock = (page) => page.getByRole('region', { name: 'Your move' });

export async function showPanel(page, name) {
  await openTab(page, name);
  return page.getByRole('tabpanel', { name });
}

export async function findPlayer(page, { name }) {
  const pool = await showPanel(page, 'Pool');
  await pool.getByRole('textbox').fill(name.toUpperCase());
  return pool.getByText(name, { exact: true });
}

export async function openPlayer(page, player) {
  await (await findPlayer(page, player)).click();
  return sheet(page);
}

export async function typeBid(page, amount) {
  await page.getByLabel('Your bid').fill(String(amount));
  await tap(page, `Bid ${amount}`);
}

export async function startFromLobby(page) {
  await tap(page, 'Start draft');
  await tap(page, 'Start now');
  await expect(sheet(page)).toBeHidden();
}

export async function passAll(draft, slots) {
  for (const slot of slots) await draft.act(slot, { type: 'pass' });
}

/** An auction's first lot, on the screen of slot 2, who could match it. */
export async function openLotAsHolder({ server, open }, amount) {
  const [star] = (await practiceCup(server)).players;
  const draft = await setUpDraft(server, {
    rules: { draftType: 'auction' },
    loyalties: [null, star.realTeamId],
  });
  const page = await open(draft.manager(2), roomPath(draft));
  await draft.act(1, { type: 'nominate', playerId: star.id, amount });
  return { draft, page };
}
