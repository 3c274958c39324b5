import { getInstructions } from '@fcl/core/protocol/draftRoom';
import { squadRules } from '@fcl/core/rosters/testing/squads';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { editSettings } from '@fcl/server/testing/leagues';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { sectionPath } from '../commissioner/sections';
import { dock, findPlayer, hero, openPlayer, passAll, roomPath, showPanel, test } from '../draft/room';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { box, button, sees, select, sheet, tap } from '../support/page';

/** A started draft in which slot 2 has filled its one overseas place with a retention. */
async function setUpLimited(server, rules, cost) {
  const { players } = await practiceCup(server);
  const [kept, barred] = players.filter(({ origin, role }) => origin === 'overseas' && role !== 'wk');
  const draft = await setUpLobby(server, { rules: { rosterSize: 4, starters: 3, ...rules } });
  await editSettings(draft.league, {
    squadRules: squadRules({ mostOverseas: 1, wk: [1] }),
    retentions: [{ teamId: draft.teamId(2), playerId: kept.id, price: null, round: null, ...cost }],
  });
  await draft.start();
  return { draft, kept, barred, players };
}

test('an auction shows whom my team cannot take, what each team needs, and stepped raises', async ({
  server,
  open,
}) => {
  const rules = { draftType: 'auction', raises: 'stepped' };
  const { draft, kept, barred, players } = await setUpLimited(server, rules, { price: 200 });
  const page = await open(draft.manager(2), roomPath(draft));

  const board = await showPanel(page, 'Board');
  await expect(board.getByRole('group', { name: new RegExp(`^${kept.name}.*200 retained`) })).toBeVisible();
  await capture(page, 'rules-board');
  const teams = await showPanel(page, 'Teams');
  await expect(teams.getByText('Needs 1 keeper · 1 of 1 overseas')).toBeVisible();
  await capture(page, 'rules-teams');

  const pool = await showPanel(page, 'Pool');
  await expect(pool.getByText('At most 1 from overseas').first()).toBeVisible();
  await capture(page, 'rules-pool');
  await tap(page, 'Filter and sort');
  await select(sheet(page), 'Home');
  await tap(page, 'Show players');
  await expect(pool.getByRole('img', { name: 'Overseas' })).toHaveCount(0);

  await draft.act(1, { type: 'nominate', playerId: barred.id, amount: 100 });
  await expect(dock(page)).toContainText('at most 1 from overseas');
  await expect(button(dock(page), /^Bid \d+$/)).toBeDisabled();
  await capture(page, 'rules-barred-lot');
  await passAll(draft, [3, 4]);

  const home = players.find(({ origin }) => origin === 'home');
  await draft.act(2, { type: 'nominate', playerId: home.id, amount: 1 });
  await draft.act(3, { type: 'bid', amount: 50 });
  await tap(dock(page), 'Bid 55');
  await expect.poll(() => draft.state().lot.highBid).toEqual({ teamId: draft.teamId(2), amount: 55 });
});

test('a snake draft skips a retention’s round, and keeps the last spot for a keeper', async ({
  server,
  open,
}) => {
  const { draft, kept, barred, players } = await setUpLimited(server, {}, { round: 1 });
  const page = await open(draft.manager(2), roomPath(draft));
  await expect(hero(page)).toContainText('5 picks');
  await findPlayer(page, kept);
  await sees(page, 'Retained in round 1 by you');
  await expect(await openPlayer(page, barred)).toContainText(
    'Your squad cannot take him: at most 1 from overseas.',
  );
  await capture(page, 'rules-barred-sheet');
  await tap(sheet(page), 'Close');
  await box(page, 'Search players').fill('');

  const outfield = players.filter(({ origin, role }) => origin === 'home' && role !== 'wk');
  for (const { id } of outfield.slice(0, 11))
    await draft.act(draft.slotOnTurn(), { type: 'pick', playerId: id });
  while (draft.slotOnTurn() !== 2) await draft.expire();
  const taken = draft.state().picks.map(({ playerId }) => playerId);
  const keeper = players.find(
    ({ id, origin, role }) => origin === 'home' && role === 'wk' && !taken.includes(id),
  );
  await expect(hero(page)).toContainText('Round 4 of 4');
  await findPlayer(page, outfield[20]);
  await sees(page, 'Room must be kept for 1 keeper');
  await capture(page, 'rules-last-spot');
  await tap(dock(page), `Draft ${keeper.name}`);
  await showPanel(page, 'Board');
  await capture(page, 'rules-snake-board');
  await expect.poll(() => draft.state().picks.at(-1).playerId).toBe(keeper.id);
});

test('a limit shows the final raise that it would make, and makes it when the raise clock ends', async ({
  server,
  open,
}) => {
  const [star] = (await practiceCup(server)).players;
  const draft = await setUpLobby(server, {
    rules: { draftType: 'auction', rtmStyle: 'finalRaise' },
    loyalties: [null, null, star.realTeamId],
  });
  await draft.start();
  const page = await open(draft.manager(2), roomPath(draft));
  const card = await openPlayer(page, star);
  await box(card, 'Bid up to').fill('300');
  await tap(card, 'Set: Bid up to');
  await expect(box(card, 'If matched, raise to')).toHaveValue('300');
  await box(card, 'If matched, raise to').fill('90');
  await tap(card, 'Set: If matched, raise to');
  await box(card, 'Bid up to').fill('310');
  await tap(card, 'Set: Bid up to');
  await capture(page, 'raise-limit');
  await expect
    .poll(async () => (await draft.manager(2).call(getInstructions, { params: draft.params })).ceilings)
    .toEqual([{ playerId: star.id, amount: 310, raiseTo: 90 }]);
  await page.close();

  await draft.act(1, { type: 'nominate', playerId: star.id, amount: 5 });
  await draft.waitOut(3000);
  await draft.expire();
  await draft.act(3, { type: 'match' });
  await draft.expire();
  await draft.act(3, { type: 'decline' });
  expect(draft.state().picks).toMatchObject([{ teamId: draft.teamId(2), price: 90 }]);
});

test('a pace changed while paused shows in League Settings, and outlasts a reset', async ({
  server,
  open,
}) => {
  const draft = await setUpLobby(server, { rules: { draftType: 'auction' } });
  await draft.start();
  await draft.act(1, { type: 'pause' });
  const page = await open(draft.manager(1), roomPath(draft));
  await tap(page, 'Commissioner tools');
  await tap(sheet(page), 'Change the clocks');
  await box(page, 'Time after each bid').fill('20');
  await select(page, 'Stepped');
  await tap(page, 'Save clocks');
  await expect(sheet(page)).toBeHidden();

  await page.goto(sectionPath(draft.league, 'draft'));
  await sees(page, '20 s');
  await sees(page, 'Stepped');
  await draft.act(1, { type: 'reset' });
  await expect(box(page, 'Bid clock')).toHaveValue('20');
});
