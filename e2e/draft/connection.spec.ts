import { MINUTE, SECOND } from '@fcl/core/time';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { dock, hero, openLotAsHolder, passAll, roomPath, test } from './room';
import { capture } from '../support/capture';
import { expect, test as testOnRunningClock } from '../support/journey';
import { backLink, button, tap } from '../support/page';

/** Reads the server's clock before and after the screen's, so that a slow reading counts against nobody. */
async function secondsOff(page, server, draft) {
  const secondsLeft = () => Math.ceil((draft.state().clock.deadlineAt - server.clock.now()) / SECOND);
  const most = secondsLeft();
  const [, minutes, seconds] = /(\d+):(\d\d)/.exec(await page.getByRole('timer').textContent()).map(Number);
  const shown = minutes * 60 + seconds;
  return Math.max(0, shown - most, secondsLeft() - shown);
}

testOnRunningClock(
  'acceptance check 11: offline, the room says so and cannot bid; back online, it is in step',
  async ({ server, open }) => {
    const draft = await setUpDraft(server, { rules: { draftType: 'auction', pickSeconds: 300 } });
    await draft.act(1, { type: 'pause' });
    await draft.act(1, { type: 'setClocks', clocks: { pickSeconds: 300, bidSeconds: 60, rtmSeconds: 10 } });
    await draft.act(1, { type: 'resume' });
    const page = await open(draft.manager(3), roomPath(draft));
    await expect(hero(page)).toBeVisible();
    const star = draft.bestAvailable();
    await draft.act(1, { type: 'nominate', playerId: star.id, amount: 50 });
    await expect(button(page, 'Bid 51')).toBeEnabled();

    await page.context().setOffline(true);
    await expect(page.getByRole('alert')).toContainText('Offline');
    await expect(dock(page).getByRole('button', { disabled: true })).toHaveCount(5);
    await capture(page, 'draft-offline');
    await passAll(draft, [2, 3, 4]);
    await server.advance(40 * SECOND);

    await page.context().setOffline(false);
    await expect(page.getByText(`While you were away: Rivals took ${star.name} (50).`)).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    expect(await secondsOff(page, server, draft)).toBeLessThanOrEqual(1);
    await capture(page, 'draft-back');
  },
);

testOnRunningClock(
  'a device clock 7 minutes wrong and a stall of 5 s leave the countdown right',
  async ({ server, open }) => {
    const draft = await setUpDraft(server, { rules: { pickSeconds: 300 } });
    const page = await open(draft.manager(2), '/health');
    await page.clock.setSystemTime(Date.now() + 7 * MINUTE);
    const stall = { isOn: false, held: [] };
    await page.routeWebSocket(/socket/, (socket) =>
      socket.connectToServer().onMessage((message) => {
        if (stall.isOn) stall.held.push(() => socket.send(message));
        else socket.send(message);
      }),
    );
    await page.goto(roomPath(draft));
    expect(await secondsOff(page, server, draft)).toBeLessThanOrEqual(1);

    stall.isOn = true;
    await draft.pickBest();
    await page.waitForTimeout(5 * SECOND);
    stall.isOn = false;
    for (const deliver of stall.held) deliver();
    await expect(hero(page)).toContainText('Your pick');
    expect(await secondsOff(page, server, draft)).toBeLessThanOrEqual(1);
  },
);

test('a holder whose phone sleeps for 4 s at the hammer returns to about 6 s and can match', async ({
  server,
  open,
}) => {
  const { draft, page } = await openLotAsHolder({ server, open }, 120);
  await expect(button(page, 'Bid 121')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('Offline');
  await draft.expire();
  await server.advance(4 * SECOND);
  await page.context().setOffline(false);

  await expect(page.getByRole('timer')).toHaveText(/0:0[56]to answer/);
  await tap(page, 'Match 120');
  await expect(page.getByLabel('Budget: 879')).toBeVisible();
});

test('a stranger is kept out of the room and told so', async ({ server, open }) => {
  const draft = await setUpDraft(server);
  const page = await open(await server.addUser(), roomPath(draft));
  await expect(page.getByRole('alert')).toContainText(/draft/i);
  await expect(hero(page)).toBeHidden();
  await expect(backLink(page)).toBeVisible();
  await capture(page, 'draft-stranger');
});
