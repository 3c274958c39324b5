import { addPlayer } from '@fcl/server/operator/playerEdits';
import { setUpDraft, setUpLobby } from '@fcl/server/testing/drafts';
import { practiceCup } from '@fcl/server/testing/tournaments';
import { dock, hero, openPlayer, roomPath, showPanel, test } from '../draft/room';
import { hasRead } from '../support/calmHand';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { box, button, sees, select, sheet, tap } from '../support/page';

const AUCTION = { draftType: 'auction', rosterSize: 5, starters: 4 };
const picksReach = (draft, count) => draft.socket(2).until(({ state }) => state.picks.length === count);

async function calledDraft(server, options = {}) {
  const draft = await setUpDraft(server, { rules: AUCTION, ...options });
  await draft.act(1, { type: 'pause' });
  await draft.act(1, { type: 'call' });
  return draft;
}

test('a called auction is recorded in three touches while a phone follows, and then goes live', async ({
  server,
  open,
}) => {
  const [star] = (await practiceCup(server)).players;
  const draft = await setUpLobby(server, { rules: AUCTION, loyalties: [null, star.realTeamId] });
  const page = await open(draft.manager(1), roomPath(draft));
  const phone = await open(draft.manager(3), roomPath(draft));
  await tap(page, 'Start draft');
  await page.getByRole('switch', { name: 'Called draft' }).click();
  await tap(page, 'Start now');
  await sees(phone, 'Called auction');
  await expect(phone.getByRole('timer')).toHaveCount(0);
  await capture(page, 'called-room');

  await openPlayer(page, star);
  await select(sheet(page), 'Night Watchmen');
  await select(sheet(page), 'Night Watchmen');
  await expect(box(page, 'Price'), 'also after a second tap').toBeFocused();
  await expect(page.getByRole('switch', { name: 'By Right to Match' })).toBeInViewport();
  await page.keyboard.type('999');
  await sees(page, 'That team can pay at most 994, not 999: it has 999 left and 5 spots to fill.');
  await box(page, 'Price').fill('120');
  await page.getByRole('switch', { name: 'By Right to Match' }).click();
  await capture(page, 'called-record');
  await tap(page, 'Sold for 120 to Night Watchmen');
  await expect(hero(phone)).toContainText(star.name);
  expect(draft.state().teams[1]).toMatchObject({ budget: 879, rtmLeft: 1 });
  await capture(phone, 'called-follower');

  await tap(dock(page), 'Commissioner tools');
  await capture(page, 'called-tools');
  await tap(page, 'Go back to a live draft');
  await expect(phone.getByRole('timer')).toBeVisible();
});

test('on a laptop, sale after sale is recorded by keyboard alone', async ({ server, open }) => {
  const draft = await calledDraft(server);
  const page = await open(draft.manager(1), roomPath(draft), { viewport: { width: 1280, height: 800 } });
  await expect(button(page, 'Record a sale')).toBeEnabled();
  await page.evaluate(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) => reportError(new Error(blockedURI))),
  );
  await hasRead(page);
  await page.keyboard.press('r');
  const [first, second] = draft.pool.players;
  for (const [{ name }, team, price] of [
    [first, 'silly', '75'],
    [second, 'goo', '40'],
  ]) {
    for (const [field, text] of [
      ['Player', name],
      ['Find a team', team],
      ['Price', price],
    ]) {
      await expect(box(page, field)).toBeFocused();
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
  }
  await picksReach(draft, 2);
  expect(draft.socket(2).state.picks).toMatchObject([
    { playerId: first.id, teamId: draft.teamId(3), price: 75 },
    { playerId: second.id, teamId: draft.teamId(4), price: 40 },
  ]);
});

test('a price typed the instant that its field takes the focus keeps its first digit', async ({
  server,
  open,
}) => {
  const draft = await calledDraft(server);
  const page = await open(draft.manager(1), roomPath(draft));
  const card = await openPlayer(page, draft.pool.players[0]);
  await card.getByRole('radio', { name: 'Night Watchmen' }).evaluate(async (team: HTMLElement) => {
    team.click();
    await Promise.resolve();
    document.execCommand('insertText', false, '1');
    await new Promise((next) => setTimeout(next));
  });
  await page.keyboard.type('20');
  await expect(box(page, 'Price')).toHaveValue('120');
});

test('a name that is on a team already is not taken for a typo of another', async ({ server, open }) => {
  const { id, realTeams } = await practiceCup(server);
  await addPlayer(server.context, id, { name: 'Mohit Sharma', team: realTeams[0].name });
  const draft = await calledDraft(server, { rules: { rosterSize: 5, starters: 4 } });
  const rohit = draft.pool.players.find(({ name }) => name === 'Rohit Sharma');
  await draft.act(1, { type: 'record', sale: { teamId: draft.teamId(1), playerId: rohit.id, price: null } });
  const page = await open(draft.manager(1), roomPath(draft));
  await tap(page, 'Record a pick');
  await box(page, 'Player').fill(rohit.name);
  await sees(page, 'Rohit Sharma is with Cover Drives already.');
  await expect(sheet(page)).not.toContainText('Mohit');
});

test('a pasted draft asks about unclear names, names the row at fault, and is then stored whole', async ({
  server,
  open,
}) => {
  const draft = await calledDraft(server);
  const [first, second] = draft.pool.players;
  const rows = (price) =>
    `Player\tTeam\tPrice\n${first.name}\tLong Shots\t90\nSharma\tSilly Points\t12\n${second.name}\tLong Shots\t${price}`;
  const page = await open(draft.manager(1), roomPath(draft));
  await tap(page, 'Paste a draft');
  await box(page, 'Rows of player, team, price and RTM').fill(rows(950));
  await expect(button(page, '2 names to settle')).toBeDisabled();
  await capture(page, 'paste-questions');
  await tap(page, /^Row 2: which team/);
  await page.getByRole('radio', { name: 'Googly Eyes' }).click();
  await tap(page, /^Row 3: which player/);
  await select(page, /^Rohit Sharma/);
  await sees(page, /^Row 4 .* can pay at most 905, not 950/);

  await box(page, 'Rows of player, team, price and RTM').fill(rows(95));
  await capture(page, 'paste-preview');
  await tap(page, 'Record 3 picks');
  await picksReach(draft, 3);
  await expect(sheet(page)).toBeHidden();
  expect(draft.socket(2).state.teams.map(({ budget }) => budget)).toEqual([999, 999, 987, 814]);
});

test('the rest of a draft is finished at once, and one sale is then corrected from its board cell', async ({
  server,
  open,
}) => {
  const draft = await calledDraft(server);
  const [star] = draft.pool.players;
  await draft.act(1, { type: 'record', sale: { teamId: draft.teamId(1), playerId: star.id, price: 120 } });
  const page = await open(draft.manager(1), roomPath(draft));
  await tap(dock(page), 'Commissioner tools');
  await tap(page, 'Finish the draft now');
  await tap(page, 'Finish');
  await sees(page, 'Draft complete');
  await expect(hero(page).getByRole('list')).not.toContainText('full');

  await tap(await showPanel(page, 'Board'), new RegExp(`^${star.name}`));
  await select(sheet(page), 'Silly Points');
  await sees(page, 'That team already has all 5 of its players.');
  await select(sheet(page), 'Cover Drives');
  await box(page, 'Price').fill('12');
  await sees(page, new RegExp(`^Pick 1: ${star.name} to Cover Drives for 12\\. Cover Drives has`));
  await page.setViewportSize({ width: 360, height: 400 });
  await expect(box(page, 'Price'), 'between the keyboard and its preview').toBeInViewport({ ratio: 0.9 });
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(hero(page)).toBeVisible();
  await capture(page, 'correct');
  await tap(page, 'Save the correction');
  await draft.socket(2).until(({ state }) => state.picks[0].price === 12);
  expect(draft.socket(2).state).toMatchObject({ status: 'done', picks: { length: 20 } });
});

test('a called snake draft takes a name and Enter for each pick, and two picks are swapped on the board', async ({
  server,
  open,
}) => {
  const draft = await calledDraft(server, { rules: { rosterSize: 5, starters: 4 } });
  const page = await open(draft.manager(1), roomPath(draft));
  const [first, second] = draft.pool.players;
  await tap(page, 'Record a pick');
  for (const [{ name }, team] of [
    [first, 'Cover Drives'],
    [second, 'Night Watchmen'],
  ]) {
    await sees(page, `Pick for ${team}`);
    await expect(button(page, 'Record')).toHaveAttribute('aria-busy', 'false');
    await box(page, 'Player').fill(name);
    await page.keyboard.press('Enter');
  }
  await sees(page, 'Pick for Silly Points');
  await tap(page, 'Close');

  await tap(await showPanel(page, 'Board'), new RegExp(`^${first.name}`));
  await tap(page, 'Change the player');
  await box(page, 'Player').fill(second.name);
  await tap(sheet(page), new RegExp(second.name));
  await sees(page, `Pick 1: ${second.name} to Cover Drives. Pick 2: ${first.name} to Night Watchmen.`);
  await capture(page, 'correct-swap');
  await tap(page, 'Save the correction');
  await draft.socket(2).until(({ state }) => state.picks[0]?.playerId === second.id);
  expect(draft.socket(2).state.picks[1].playerId).toBe(first.id);
});

test('a player whom the operator adds mid-draft is announced, and can be drafted', async ({
  server,
  open,
}) => {
  const draft = await setUpDraft(server);
  const page = await open(draft.manager(1), roomPath(draft));
  await sees(page, 'Your pick');
  const { id, realTeams } = await practiceCup(server);
  await addPlayer(server.context, id, { name: 'Late Comer', team: realTeams[0].name });
  await expect(await showPanel(page, 'History')).toContainText('New in the pool: Late Comer.');
  await tap(await openPlayer(page, { name: 'Late Comer' }), 'Draft Late Comer');
  await picksReach(draft, 1);
});
