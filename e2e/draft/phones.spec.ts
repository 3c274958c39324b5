import { setUpLobby } from '@fcl/server/testing/drafts';
import { dock, hero, openLotAsHolder, passAll, roomPath, test } from './room';
import { capture } from '../support/capture';
import { LAN_HOST } from '../support/chromium';
import { expect } from '../support/journey';
import { box, button, sheet, tap } from '../support/page';

const clock = (page) => page.getByText(/^\d+:\d\d$/).last();

/** Android shrinks the page. iOS leaves it as it is, shows less of it, and scrolls that part to the field. */
const KEYBOARDS = {
  Android: (page, height) => page.setViewportSize({ ...page.viewportSize(), height }),
  iOS: (page, height) =>
    page.evaluate((value) => {
      const top = innerHeight - value;
      for (const [name, now] of Object.entries({ height: value, offsetTop: top, pageTop: top }))
        Object.defineProperty(visualViewport, name, { value: now, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    }, height),
};

/** Whole, uncovered, and in the part of the page that the keyboard leaves. */
const expectInView = (target) =>
  expect
    .poll(
      () =>
        target.evaluate((element) => {
          const { top, bottom, x, width } = element.getBoundingClientRect();
          const { offsetTop, height } = visualViewport;
          const isDrawnAt = (y) => document.elementsFromPoint(x + width / 2, y).includes(element);
          return (
            top >= offsetTop && bottom <= offsetTop + height && isDrawnAt(top + 2) && isDrawnAt(bottom - 2)
          );
        }),
      { message: `${target} is in view` },
    )
    .toBe(true);

for (const [phone, leave] of Object.entries(KEYBOARDS)) {
  test(`over ${phone}'s keyboard, the clock, the bid and a search's results stay in view, upright and sideways`, async ({
    server,
    open,
  }) => {
    const { page } = await openLotAsHolder({ server, open }, 5);
    const search = box(page, 'Search players');
    for (const [width, height, left] of [
      [360, 640, 300],
      [915, 350, 150],
    ]) {
      await page.setViewportSize({ width, height });
      // A busy page would hear of the turn and the keyboard as one resize, which no hand can do.
      await page.waitForFunction((turned) => innerWidth === turned, width);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await leave(page, height);
      await expect(hero(page)).toBeVisible();
      await search.focus();
      await leave(page, left);
      await expect(hero(page)).toBeHidden();
      await search.fill('bumrah');
      await expect(search).toBeFocused();
      for (const part of [
        clock(page),
        button(page, 'Bid 6'),
        search,
        page.getByText('Jasprit Bumrah').last(),
      ])
        await expectInView(part);
      await capture(page, `keyboard-${phone}`, { asIs: true });

      await page.getByLabel('Your bid').fill('9');
      for (const part of [clock(page), button(page, 'Bid 9')]) await expectInView(part);
      await page.getByLabel('Your bid').clear();
      await leave(page, height);
      await expect(hero(page)).toBeVisible();
    }
  });
}

test("a sheet's clock stays above iOS's keyboard", async ({ server, open }) => {
  const { page } = await openLotAsHolder({ server, open }, 5);
  await hero(page).getByRole('button').first().click();
  const limit = sheet(page).getByRole('textbox').first();
  await limit.focus();
  await KEYBOARDS.iOS(page, 330);
  for (const part of [clock(page), limit]) await expectInView(part);
});

test('sideways, the clock, the Right to Match line-up and the main action are in view for a bid and for a match', async ({
  server,
  open,
}) => {
  const { draft, page } = await openLotAsHolder({ server, open }, 5);
  async function expectOnEveryPhone(action) {
    for (const [width, height] of [
      [640, 280],
      [640, 360],
      [932, 380],
    ]) {
      await page.setViewportSize({ width, height });
      for (const part of [
        clock(page),
        hero(page).getByText('1. You'),
        button(dock(page), action),
        box(page, 'Search players'),
      ])
        await expectInView(part);
      await capture(page, `sideways-${action}-${height}`, { asIs: true });
    }
  }
  await expectOnEveryPhone('Bid 6');
  await passAll(draft, [2, 3, 4]);
  await expectOnEveryPhone('Match 5');
});

test('a cue is seen as well as heard', async ({ server, open }) => {
  const { draft, page } = await openLotAsHolder({ server, open }, 5);
  await tap(page, 'Mute');
  await tap(page, 'Bid 6');
  await expect(dock(page)).toContainText('You lead');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await draft.act(1, { type: 'bid', amount: 7 });
  await expect(page.getByText('Outbid', { exact: true })).toBeVisible();
  await capture(page, 'cue', { asIs: true });
  await page.clock.runFor(2000);
  await expect(page.getByText('Outbid', { exact: true })).toBeHidden();
});

async function openLobbyOnWiFi({ server, open }, browserQuirk) {
  const draft = await setUpLobby(server);
  const page = await open(draft.manager(2), '/', { origin: server.url.replace('127.0.0.1', LAN_HOST) });
  await page.addInitScript(browserQuirk);
  await page.goto(roomPath(draft));
  return page;
}

test('where playing needs a tap, the room asks for one, and then has sound and stays awake', async ({
  server,
  open,
}) => {
  const page = await openLobbyOnWiFi({ server, open }, () => {
    const isTapped = () => window.event?.type === 'mouseup';
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return isTapped() ? play.call(this) : Promise.reject(new DOMException('Tap first.', 'NotAllowedError'));
    };
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        void this.suspend();
      }
    };
  });
  const note = page.getByText('Tap anywhere');
  await expect(note).toHaveText('Tap anywhere to allow sound and keep the screen on.');
  await capture(page, 'needs-a-tap');
  await hero(page).click();
  await expect(note).toBeHidden();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);

  await tap(page, 'Leave the room');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('the lobby says so when nothing can keep the screen awake', async ({ server, open }) => {
  const page = await openLobbyOnWiFi({ server, open }, () => {
    HTMLMediaElement.prototype.play = () => new Promise(() => undefined);
  });
  await hero(page).click();
  await expect(page.getByText('cannot keep the screen awake')).toBeVisible();
});
