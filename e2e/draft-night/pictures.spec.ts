import { readFileSync } from 'node:fs';
import { suggestedPrices } from '@fcl/core/draft/advice/suggestedPrices';
import { findTeam, maximumBid } from '@fcl/core/draft/teams';
import { DAY } from '@fcl/core/time';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { batted, setUpSeason } from '@fcl/server/testing/seasons';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { largestLeague, lengthenTeamNames } from '../accessibility/cast';
import { inspect } from '../accessibility/tour';
import { roomPath, showPanel, test } from '../draft/room';
import { LAN_HOST } from '../support/chromium';
import { expect } from '../support/journey';
import { button, openTab, tap } from '../support/page';

const chart = (page, title) => page.getByRole('img', { name: title });

async function sell(draft, lots) {
  for (let sold = 0; sold < lots; sold++) {
    const playerId = draft.bestAvailable().id;
    const amount = Math.ceil(
      suggestedPrices(draft.state(), draft.pool).get(playerId) * (0.5 + (sold % 7) / 12),
    );
    await draft.act(draft.slotOnTurn(), {
      type: 'nominate',
      playerId,
      amount: Math.min(amount, maximumBid(findTeam(draft.state(), draft.state().turnTeamId))),
    });
    while (draft.state().lot) await draft.expire();
  }
}

/** On plain http a page cannot read the clipboard, but a person can paste. */
async function pasted(page) {
  await page.evaluate(() => document.body.appendChild(document.createElement('textarea')).focus());
  await page.keyboard.press('Control+V');
  return page.evaluate(() => document.activeElement.value);
}
const onWifi = (server) => ({ origin: server.url.replace('127.0.0.1', LAN_HOST) });

test('a laptop shows twelve teams and follows the round, and the recap draws the draft', async ({
  server,
  open,
}) => {
  const draft = await setUpLobby(server, await largestLeague(server, { draftType: 'auction' }));
  await lengthenTeamNames(server, draft.league);
  await draft.start();
  await sell(draft, 12);
  const scripts = [];
  const page = await open(draft.manager(1), roomPath(draft), {
    ...onWifi(server),
    viewport: { width: 1280, height: 800 },
  });
  const board = await showPanel(page, 'Board');
  const headings = board.getByRole('button', { name: /left$/ });
  await expect(headings).toHaveCount(12);
  for (const heading of await headings.all()) await expect(heading).toBeInViewport({ ratio: 1 });

  await sell(draft, 12);
  const [first, last] = [0, -1].map((at) => draft.pool.byId.get(draft.state().picks.at(at).playerId));
  for (const { name } of [last, first]) await expect(board.getByLabel(`${name},`)).toBeInViewport();

  await sell(draft, 132);
  const latest = draft.pool.byId.get(draft.state().picks.at(-1).playerId);
  await expect(board.getByLabel(`${latest.name},`)).toBeInViewport();
  await inspect(page, 'board-of-twelve');

  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  await tap(await showPanel(page, 'Teams'), 'Spend by role');
  await expect(chart(page, /^Spend by role.*Batters \d+/)).toBeInViewport();
  await inspect(page, 'teams-spend');
  expect(scripts, 'the charts are fetched only now').toHaveLength(1);

  await sell(draft, 12);
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(`${roomPath(draft)}/recap`);
  await page.getByText('Projected standings').waitFor();
  await page
    .getByLabel(/, Runs: /)
    .last()
    .scrollIntoViewIfNeeded();
  await expect(page.getByText('Runs', { exact: true })).toBeInViewport({ ratio: 1 });
  await inspect(page, 'recap-table');
  const [heading, figure] = [
    page.getByText('Dis', { exact: true }),
    page.getByLabel(/, Dismissals: /).last(),
  ];
  await figure.scrollIntoViewIfNeeded();
  await expect(heading).toBeInViewport({ ratio: 0.9 });
  await expect
    .poll(async () => (await heading.boundingBox()).x - (await figure.boundingBox()).x)
    .toBeCloseTo(0, 0);
  await openTab(page, 'Charts');
  for (const title of ['Spend by role', 'Category strength', 'Price against']) {
    await chart(page, title).scrollIntoViewIfNeeded();
    await inspect(page, `recap-${title.split(' ')[0].toLowerCase()}`);
  }
  await expect(chart(page, /Price against.*of 168 sold above/)).toBeVisible();
  await tap(page, 'Copy recap');
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await pasted(page)).toContain(`${latest.name} ${draft.state().picks[155].price}`);
});

test('the invite is copied on plain http, and the draft goes into a calendar', async ({ server, open }) => {
  const { league } = await setUpLobby(server, { name: '<b>Sunday</b> League' });
  const page = await open(league.commissioner, `/league/${league.id}`, onWifi(server));
  const download = page.waitForEvent('download');
  await tap(page, 'Add to calendar');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'SUMMARY:<b>Sunday</b> League: draft night',
  );
  await inspect(page, 'invite');
  await tap(page, 'Copy invite');
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await pasted(page)).toMatch(
    /^Join <b>Sunday<\/b> League, .*\nDraft: .*\nCode: (\w{6})\nhttp:.*\/join\/\1$/,
  );
});

test('Standings draws the points race, and shares the table as text', async ({ server, open }) => {
  const day = (count) => server.clock.now() + count * DAY;
  const days = [1, 2, 3, 4];
  const tournament = await addTournament(server, { matches: days.map((count) => ({ startAt: day(count) })) });
  const periods = days.map((count) => ({ startAt: day(count - 0.5), endAt: day(count + 0.5) }));
  const season = await setUpSeason(server, { tournament, periods, rules: { enabledCategories: ['runs'] } });
  for (const [round, { id }] of tournament.matches.entries()) {
    server.clock.advance(DAY + 1);
    await playMatch(
      server,
      id,
      season.managers.map(({ playerIds }, slot) => batted(playerIds[0], 1 + ((slot * (round + 1)) % 5))),
    );
  }
  const page = await open(season.commissioner, `/league/${season.id}`, onWifi(server));
  await chart(page, /The points race.*Cover Drives: 1, 2, 3, 4\./).scrollIntoViewIfNeeded();
  await inspect(page, 'points-race');
  await tap(page, 'Copy standings');
  await expect(button(page, 'Copied')).toBeVisible();
  expect((await pasted(page)).split('\n').at(-1)).toBe('4th Cover Drives, 4 pts');
});
