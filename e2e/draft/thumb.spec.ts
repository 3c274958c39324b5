import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '@fcl/core/random';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { dock, hero, roomPath, test } from './room';
import { expect } from '../support/journey';
import { button, sheet, tap } from '../support/page';

const HASTY_PHONE = { hasty: true, hasTouch: true };
const A_CALM_MOMENT = 900;

async function spotOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Both halves are sent together with their own times, so that a slow machine cannot part them. */
async function doubleTap(page, control, gapMs) {
  await expect(control).toBeEnabled();
  await sleep(A_CALM_MOMENT);
  const [x, y] = await spotOf(control);
  const devTools = await page.context().newCDPSession(page);
  const startedAt = Date.now();
  for (const afterMs of [0, gapMs]) {
    await sleep(startedAt + afterMs - Date.now());
    const timestamp = (startedAt + afterMs) / 1000;
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
      timestamp,
    });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
  await sleep(A_CALM_MOMENT);
}

/** Runs in the page: when each of the dock's buttons began to say what, and when each finger came down. */
function record() {
  window.seen = { docks: [], touches: [] };
  const controls = () => [...document.querySelectorAll('[aria-label="Your move"] [aria-label^="Bid "]')];
  new MutationObserver(() => {
    const amounts = controls().map((each) => (each.disabled ? null : Number(/\d+/.exec(each.ariaLabel))));
    if (String(amounts) === String(window.seen.docks.at(-1)?.amounts)) return;
    const shown = { amounts, from: performance.now(), drawnAt: Number.MAX_VALUE };
    window.seen.docks.push(shown);
    requestAnimationFrame(() => setTimeout(() => (shown.drawnAt = performance.now())));
  }).observe(document, { subtree: true, childList: true, attributes: true });
  addEventListener('touchstart', ({ timeStamp }) => window.seen.touches.push(timeStamp), true);
}

/** Delays each message both ways, keeping their order. */
function delayMessages(page, random) {
  const slowly = (from, to) => {
    let queue = Promise.resolve();
    from.onMessage((message) => {
      const due = sleep(random() * 150);
      queue = queue.then(() => due).then(() => to.send(message));
    });
  };
  return page.routeWebSocket(/socket/, (app) => {
    const server = app.connectToServer();
    slowly(app, server);
    slowly(server, app);
  });
}

test('with rivals bidding just before each touch, every accepted bid is what its button said 400 ms earlier', async ({
  server,
  open,
}) => {
  const random = seededRandom(11);
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  const page = await open(draft.manager(4), '/health', HASTY_PHONE);
  await page.addInitScript(record);
  await delayMessages(page, seededRandom(12));
  await page.goto(roomPath(draft));
  await expect(hero(page)).toBeVisible();
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });

  const highBid = () => draft.state().lot.highBid;
  const rivalBids = () =>
    draft.act(highBid().teamId === draft.teamId(1) ? 2 : 1, {
      type: 'bid',
      amount: highBid().amount + 1 + Math.floor(random() * 7),
    });
  const taps = [];
  for (const nominator of [1, 2, 3]) {
    await draft.act(nominator, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 1 });
    for (let round = 0; round < 6; round++) {
      await rivalBids();
      await expect(button(page, `Bid ${highBid().amount + 1}`)).toBeEnabled();
      const control = round % 3;
      const spot = await spotOf(dock(page).getByRole('button', { name: /^Bid / }).nth(control));
      await sleep(A_CALM_MOMENT);
      await rivalBids();
      const isLastOfLot = round === 5;
      if (isLastOfLot) await expect(button(page, `Bid ${highBid().amount + 1}`)).toBeEnabled();
      await sleep(isLastOfLot ? 1000 : random() * 1000);
      const price = highBid().amount;
      await page.touchscreen.tap(...spot);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await expect(dock(page)).not.toContainText('Sending');
      taps.push({ control, price, accepted: highBid().teamId === draft.teamId(4) ? highBid().amount : null });
    }
    await draft.expire();
  }

  const { docks, touches } = await page.evaluate(() => window.seen);
  expect(touches).toHaveLength(taps.length);
  for (const [index, { control, price, accepted }] of taps.entries()) {
    const readAt = touches[index] - 400;
    // From a change in the page until it is drawn, either label may count.
    const readable = docks.filter(({ from }, at) => from <= readAt && !(docks[at + 1]?.drawnAt < readAt));
    if (accepted) expect(readable.map(({ amounts }) => amounts[control])).toContain(accepted);
    const isCalm = readable.length === 1 && readable[0].amounts[2] === price + 1;
    if (isCalm) expect(accepted).toBe(readable[0].amounts[control]);
  }
  expect(taps.filter(({ accepted }) => accepted).length).toBeGreaterThan(0);
});

test('a double tap falls through no closing sheet, and makes one pick of two in a row', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  await draft.pickBest(3);
  const page = await open(draft.manager(4), roomPath(draft), HASTY_PHONE);
  await tap(page, 'Filter and sort');
  await doubleTap(page, button(page, 'Show players'), 200);
  await expect(sheet(page)).toBeHidden();
  expect(draft.state().picks).toHaveLength(3);

  await doubleTap(page, button(dock(page), /^Draft /), 480);
  await expect(page.getByText('Pick 5 of 60')).toBeVisible();
  expect(draft.state().picks).toHaveLength(4);
});

test('a double tap on a tool acts once and resumes nothing, and the room hears which clock changed', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  await draft.act(1, { type: 'pause' });
  const page = await open(draft.manager(1), roomPath(draft), HASTY_PHONE);
  const openTools = () => doubleTap(page, button(page, 'Commissioner tools'), 200);
  await openTools();
  await button(page, 'Add 30 seconds').scrollIntoViewIfNeeded();
  await doubleTap(page, button(page, 'Add 30 seconds'), 100);
  await expect(page.getByRole('timer')).toContainText('1:30');

  await openTools();
  await tap(page, 'Change the clocks');
  await page.getByRole('textbox', { name: 'Time after each bid' }).fill('20');
  await doubleTap(page, button(page, 'Save clocks'), 500);
  await expect(page.getByRole('log')).toHaveText('You changed the clocks: now 20 s after each bid.');
  expect(draft.state().status).toBe('paused');
});

test('a key pressed as the price leaps bids nothing higher than was shown', async ({ server, open }) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 5 });
  const page = await open(draft.manager(3), roomPath(draft), { hasty: true });
  await expect(button(page, 'Bid 6')).toBeEnabled();
  await sleep(A_CALM_MOMENT);
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[aria-label="Bid 13"]')) return;
      observer.disconnect();
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'b' }));
    }).observe(document, { subtree: true, attributes: true });
  });
  await draft.act(2, { type: 'bid', amount: 12 });
  await expect(dock(page).getByRole('alert')).toContainText('Night Watchmen got there first with 12.');
  expect(draft.state().lot.highBid.amount).toBe(12);
});

test('on a line that dies silently, a tap shows that it is sending and then that the room is reconnecting', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { rules: { draftType: 'auction' } });
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 5 });
  const page = await open(draft.manager(3), '/health');
  await page.routeWebSocket(/socket/, (app) => {
    const line = app.connectToServer();
    let isDead = false;
    app.onMessage((message) => (isDead ||= message.includes('"bid"')) || line.send(message));
  });
  await page.goto(roomPath(draft));
  await hero(page).waitFor();
  await dock(page).evaluate((region) => {
    window.said = '';
    new MutationObserver(() => (window.said += region.textContent)).observe(region, {
      subtree: true,
      characterData: true,
      childList: true,
    });
  });
  await tap(page, 'Bid 6');
  await expect(dock(page).getByRole('alert')).toHaveText(/^The connection dropped before an answer came/);
  expect(await page.evaluate(() => window.said)).toMatch(/Sending….*Reconnecting/);
  await expect(button(page, 'Bid 6')).toBeEnabled();
});
