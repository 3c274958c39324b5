import { mkdirSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { setUpDraft } from '@fcl/server/testing/drafts';
import { printedCode } from '@fcl/server/testing/signIn';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { findFirefox, findWebKit } from './findBrowsers';
import { openChromium, openFirefox } from './puppeteerBrowsers';
import { openWebKit } from './webKit';
import { passAll, roomPath, test } from '../draft/room';
import { findChromium, LAN_HOST } from '../support/chromium';
import { expect } from '../support/journey';

const BROWSERS = {
  Chromium: { find: findChromium, launch: openChromium },
  Firefox: { find: findFirefox, launch: openFirefox },
  WebKit: { find: findWebKit, launch: openWebKit },
};
/** Longer than the room ignores a tap on a control that has just changed. */
const READING_MS = 1000;

const button = (name) =>
  `//button[(@aria-label="${name}" or normalize-space()="${name}") and not(@disabled)]`;
const field = (name) => `//input[@aria-label="${name}" or @name="${name}"]`;

const COUNT_CHIMES = `void (() => {
  const { start } = AudioBufferSourceNode.prototype;
  window.chimes = 0;
  AudioBufferSourceNode.prototype.start = function () { window.chimes++; start.call(this); };
})()`;

function handOn(device) {
  const check = (expression) =>
    expect.poll(() => device.evaluate(expression).catch(String), { message: expression });
  const sees = (text) => check('document.body.innerText').toContain(text);
  async function tap(name) {
    await sees(name);
    await setTimeout(READING_MS);
    await device.click(button(name));
  }
  return { check, sees, tap };
}

for (const [name, { find, launch }] of Object.entries(BROWSERS)) {
  test(`on plain http, a manager in ${name} signs in, searches, bids, matches and reloads`, async ({
    server,
  }) => {
    test.skip(!find(), `${name} is not installed.`);
    const [star, second] = (await practiceCup(server)).players;
    const draft = await setUpDraft(server, {
      rules: { draftType: 'auction' },
      loyalties: [null, star.realTeamId],
    });
    const { email } = draft.manager(2);
    const device = await launch();
    const { check, sees, tap } = handOn(device);

    try {
      await device.goto(server.url.replace('127.0.0.1', LAN_HOST) + roomPath(draft));
      expect(await device.evaluate('isSecureContext')).toBe(false);
      await tap('Sign in');
      await device.type(field('email'), email);
      await device.click(button('Continue'));
      await expect.poll(() => printedCode(server, email)).toMatch(/\d{6}/);
      await device.type(field('code'), printedCode(server, email));
      await device.click(button('Sign in'));

      await sees(star.name);
      await device.type(field('Search players'), second.name.toLowerCase());
      await check(`document.querySelector('[role=tabpanel]').innerText`).not.toContain(star.name);
      await sees(second.name);

      await draft.act(1, { type: 'nominate', playerId: star.id, amount: 5 });
      await tap('Bid 6');
      await sees('You lead');

      await device.reload();
      await sees('You lead');
      await device.evaluate(COUNT_CHIMES);
      await device.click('//*[@aria-label="Search players"]');
      await check(`document.querySelector('video').currentTime`).toBeGreaterThan(0);
      await check('document.body.innerText').not.toContain('Tap anywhere');
      await draft.act(1, { type: 'bid', amount: 7 });
      await check('chimes').toBe(1);

      await tap('Pass');
      await passAll(draft, [3, 4]);
      await tap('Match 7');
      await sees('992');
      await check(`[...document.fonts].filter((font) => font.status === 'loaded').length`).toBe(4);

      const dir = process.env.SCREENSHOT_DIR;
      if (dir) mkdirSync(dir, { recursive: true });
      if (dir) writeFileSync(`${dir}/${name}.png`, await device.screenshot());
    } finally {
      await device.close();
    }
  });
}
