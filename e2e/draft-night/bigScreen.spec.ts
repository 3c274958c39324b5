import { join } from 'node:path';
import { suggestedPrices } from '@fcl/core/draft/advice/suggestedPrices';
import { withdrawBigScreenLink } from '@fcl/core/protocol/bigScreen';
import { makeScreenCode } from '@fcl/server/testing/bigScreen';
import { setUpDraft, setUpLobby } from '@fcl/server/testing/drafts';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { largestLeague, lengthenTeamNames } from '../accessibility/cast';
import { inspect } from '../accessibility/tour';
import { hero, roomPath, test } from '../draft/room';
import { expect } from '../support/journey';
import { sees, sheet, tap } from '../support/page';

const TELEVISION = { viewport: { width: 1920, height: 1080 } };
const STILL_TELEVISION = { ...TELEVISION, reducedMotion: 'reduce' };

test.describe.configure({ mode: 'parallel' });

const region = (page, name) => page.getByRole('region', { name });

/** A television cannot scroll, so nothing may lie below its edge. */
async function inspectTelevision(page, name) {
  const lowest = await page.evaluate(() =>
    Math.max(...[...document.body.querySelectorAll('*')].map((part) => part.getBoundingClientRect().bottom)),
  );
  expect(lowest, name).toBeLessThanOrEqual(1081);
  if (process.env.SCREENSHOT_DIR)
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}-1920.png`) });
  await inspect(page, name);
}

test('the commissioner puts the lobby on a television, with the invite, and takes it off again', async ({
  server,
  open,
}) => {
  const draft = await setUpLobby(server, { managers: 5, rules: { teamCount: 8 } });
  const phone = await open(draft.manager(1), roomPath(draft));
  await tap(phone, 'Room menu');
  await tap(phone, /^Big screen/);
  await tap(phone, 'Make a link');
  const link = await sheet(phone)
    .getByText(/\/screen#/)
    .innerText();
  await inspect(phone, 'big-screen-link');

  const television = await open(null, '/', STILL_TELEVISION);
  const addresses = [];
  television.on('request', (request) => addresses.push(request.url()));
  television.on('websocket', (socket) => addresses.push(socket.url()));
  await television.goto(link);
  await expect(region(television, 'Teams').getByText('Open seat')).toHaveCount(3);
  await expect(television.getByText(draft.league.inviteCode)).toHaveCount(0);

  await phone.getByRole('switch', { name: 'Show the invite' }).click();
  await sees(television, `Scan to join · ${draft.league.inviteCode}`);
  await inspectTelevision(television, 'big-screen-lobby');
  await expect(television.getByRole('button')).toHaveCount(0);
  expect(addresses.join()).not.toContain(link.split('#')[1]);

  await tap(phone, 'Withdraw the link');
  await tap(phone, 'Withdraw');
  await sees(television, 'This link is not open');
  await expect(television.getByText(draft.league.inviteCode)).toHaveCount(0);
  await television.reload();
  await sees(television, 'This link is not open');
});

test('it follows the largest auction through a lot, Right to Match, the sale and the last board', async ({
  server,
  open,
}) => {
  const LOTS_SOLD = 55;
  const { id: playerId, name, realTeamId } = (await practiceCup(server)).players[LOTS_SOLD];
  const options = await largestLeague(server, { draftType: 'auction' });
  const draft = await setUpLobby(server, { ...options, loyalties: [realTeamId] });
  await lengthenTeamNames(server, draft.league);
  await draft.start();
  async function sellWhile(isMore) {
    while (isMore(draft.state())) {
      const { id } = draft.bestAvailable();
      const amount = Math.ceil(suggestedPrices(draft.state(), draft.pool).get(id) * 0.3);
      await draft.act(draft.slotOnTurn(), { type: 'nominate', playerId: id, amount });
      while (draft.state().lot) await draft.expire();
    }
  }
  const television = await open(null, `/screen#${await makeScreenCode(draft.league)}`, STILL_TELEVISION);
  await expect(region(television, 'Teams')).toContainText('Thiruvananthapuramthunderbolts');
  await inspectTelevision(television, 'big-screen-order');

  await sellWhile(({ picks }) => picks.length < LOTS_SOLD);
  await draft.act(draft.slotOnTurn(), { type: 'nominate', playerId, amount: 100 });
  await draft.act(4, { type: 'bid', amount: 128 });
  await draft.act(5, { type: 'pass' });
  await expect(hero(television)).toContainText(new RegExp(`${name}.*128.*0:1\\d`));
  await expect(region(television, 'Board')).toContainText(/Leads.*Passed/);
  await inspectTelevision(television, 'big-screen-lot');

  await draft.expire();
  await expect(hero(television)).toContainText('Woolloomooloo Wicket Maidens I may match 128');
  await inspectTelevision(television, 'big-screen-rtm');

  await draft.act(1, { type: 'match' });
  await expect(hero(television)).toContainText(/by Right to Match.*SOLD128/);
  await inspectTelevision(television, 'big-screen-sold');
  await expect(region(television, 'Board')).toContainText(`${draft.state().teams[0].budget}`);

  await sellWhile(({ status }) => status !== 'done');
  await sees(television, 'Draft complete');
  await inspectTelevision(television, 'big-screen-done');
});

test('in a called auction it shows the purses from the start, and keeps the last sale on the stage', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server, { managers: 6, rules: { draftType: 'auction' } });
  for (const type of ['pause', 'call']) await draft.act(1, { type });
  const television = await open(null, `/screen#${await makeScreenCode(draft.league)}`, STILL_TELEVISION);
  await expect(region(television, 'Board')).toContainText('Cover Drives999');
  const isCut = (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 2;
  expect(await television.getByText('Night Watchmen').evaluate(isCut)).toBe(false);
  await inspectTelevision(television, 'big-screen-called');

  const { id: playerId, name } = draft.bestAvailable();
  await draft.act(1, { type: 'record', sale: { teamId: draft.teamId(3), playerId, price: 120 } });
  await expect(hero(television)).toContainText(new RegExp(`${name}.*To Silly Points120Last sale`));
  await inspectTelevision(television, 'big-screen-last-sale');

  await draft.act(1, { type: 'correct', pickNo: 1, sale: { teamId: draft.teamId(2), playerId, price: 12 } });
  expect(await television.getByText(/corrected pick 1/).evaluate(isCut)).toBe(false);
  await expect(hero(television)).toContainText('To Night Watchmen12');
  await inspectTelevision(television, 'big-screen-corrected');
});

test('it reveals the order from the last slot up, and catches up by itself after losing the line', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  const television = await open(null, '/', TELEVISION);
  await television.addInitScript(() =>
    new MutationObserver(() => {
      const covered = document.querySelector('[aria-label="Teams"]')?.textContent.match(/\d\?/g)?.join(' ');
      if (covered) (window['covered'] ??= new Set()).add(covered);
    }).observe(document, { subtree: true, childList: true, characterData: true }),
  );
  await television.goto(`/screen#${await makeScreenCode(draft.league)}`);
  await expect(region(television, 'Teams')).toContainText(/Draft order[^?]*$/);
  expect(await television.evaluate(() => [...window['covered']])).toEqual([
    '1? 2? 3? 4?',
    '1? 2? 3?',
    '1? 2?',
    '1?',
  ]);

  await draft.pickBest();
  await expect(hero(television)).toContainText('PICKED');
  await inspectTelevision(television, 'big-screen-picked');
  const [line] = [...server.app.websocketServer.clients].filter(({ protocol }) => protocol);
  line.terminate();
  await draft.pickBest(5);
  await draft.act(1, { type: 'pause' });
  await sees(television, 'Pick 7 of 60 · 4 of 4 here');
  await expect(hero(television)).toContainText(/Round 2.*Paused/);
  await inspectTelevision(television, 'big-screen-snake');

  await draft.league.commissioner.call(withdrawBigScreenLink, { params: draft.league.params });
  await sees(television, 'This link is not open');
});
