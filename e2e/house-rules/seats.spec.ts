import { addSeat, makeSeatCode } from '@fcl/core/protocol/members';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { sectionPath } from '../commissioner/sections';
import { dock, hero, roomPath, showPanel, test, typeBid } from '../draft/room';
import { capture } from '../support/capture';
import { expect } from '../support/journey';
import { box, button, sees, select, sheet, shown, tap } from '../support/page';

test('the commissioner adds a team for a friend, who takes it over by its link', async ({ server, open }) => {
  const league = await setUpLeague(server, { managers: 3 });
  const page = await open(league.commissioner, sectionPath(league, 'members'));
  await tap(page, 'Add a team for a friend');
  await box(page, 'Name of the new team').fill('Nana XI');
  await tap(page, 'Add team');
  await tap(page, /^Nana XI/);
  await tap(page, 'Hand it to a friend');
  const link = await sheet(page)
    .getByText(/\/join\/\w{12}$/)
    .innerText();
  await capture(page, 'seat-link');

  const friend = await open(await server.addUser('Nana'), '/join');
  await box(friend, 'Invite code').fill(link);
  await tap(friend, 'Find league');
  await sees(friend, /^Nana XI is yours to take over/);
  await capture(friend, 'seat-take');
  await tap(friend, 'Take over the team');
  await expect(friend).toHaveURL(new RegExp(`/league/${league.id}`));
  await expect(button(page, 'Make commissioner')).toBeVisible();
});

test('the commissioner bids for a team in their care, until its friend arrives mid-lot', async ({
  server,
  open,
}) => {
  const draft = await setUpLobby(server, { managers: 3, rules: { draftType: 'auction' } });
  const { commissioner, params } = draft.league;
  const { teamId } = await commissioner.call(addSeat, { params, body: { teamName: 'Nana XI' } });
  await draft.start();
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 10 });
  await draft.act(2, { type: 'bid', amount: 20 });
  const page = await open(commissioner, roomPath(draft));
  const rival = await open(draft.manager(2), roomPath(draft));

  const fourthRow = page
    .getByRole('tabpanel')
    .getByRole('button', { name: /^Queue / })
    .nth(3);
  const switcher = dock(page).getByRole('radio', { name: 'Nana XI' });
  const place = await switcher.boundingBox();
  await switcher.click();
  await expect(button(dock(page), 'Stay in…')).toBeHidden();
  await expect(fourthRow).toBeInViewport({ ratio: 1 });
  expect(await switcher.boundingBox()).toEqual(place);
  await capture(page, 'care-bidding');
  await tap(page, 'Pass');
  await expect(dock(page)).toContainText('Nana XI passed.');
  await tap(page, 'Bid 21 for Nana XI');
  await expect(await showPanel(rival, 'History')).toContainText('The commissioner bid 21 for Nana XI.');
  await expect(await showPanel(page, 'Queue')).toContainText('of Nana XI are private to its manager');
  await showPanel(page, 'Pool');
  await select(dock(page), 'My team');
  await expect(button(dock(page), 'Stay in…')).toBeEnabled();
  await capture(page, 'care-own-team');
  await expect(fourthRow).toBeInViewport({ ratio: 1 });
  await tap(page, 'Bid 22');
  await draft.socket(2).until(({ state }) => state.lot.highBid.teamId === commissioner.teamId);

  const { code } = await commissioner.call(makeSeatCode, { params: { ...params, teamId } });
  const friend = await open(await server.addUser('Nana'), `/join/${code}`);
  await tap(friend, 'Take over the team');
  await expect(hero(friend)).toContainText('22');
  await typeBid(friend, 30);
  await draft.socket(2).until(({ state }) => state.lot.highBid.teamId === teamId);
  await expect(dock(page).getByRole('radio')).toHaveCount(0);
});

test('on the smallest phone, each of three teams in care is one tap away', async ({ server, open }) => {
  const draft = await setUpLobby(server, { managers: 2, rules: { draftType: 'auction', teamCount: 5 } });
  const { commissioner, params } = draft.league;
  for (const teamName of ['Nana XI', 'Uncle Raj', 'Priya’s Panthers'])
    await commissioner.call(addSeat, { params, body: { teamName } });
  await draft.start();
  await draft.act(1, { type: 'nominate', playerId: draft.bestAvailable().id, amount: 10 });
  const page = await open(commissioner, roomPath(draft), { viewport: { width: 320, height: 568 } });
  await expect(button(dock(page), 'Stay in…')).toBeVisible();
  await capture(page, 'care-three');
  await expect(dock(page).getByRole('radio', { name: 'Priya’s Panthers' })).toBeInViewport({ ratio: 1 });
});

test('a manager removed in season is told so and is not offline, and one who leaves mid-edit gets Home', async ({
  server,
  open,
}) => {
  const league = await setUpSeason(server);
  const [commissioner, removed, leaver] = league.managers;
  const theirs = await open(removed, `/league/${league.id}`);
  await sees(theirs, /Night Watchmen/);
  const page = await open(commissioner, sectionPath(league, 'members'));
  await tap(page, /^Night Watchmen/);
  await tap(page, 'Remove its manager');
  await tap(page, 'Remove');
  await sees(theirs, 'You are not in this league');
  await expect(shown(theirs, /^Offline/)).toHaveCount(0);

  const leaving = await open(leaver, sectionPath(league, 'members'));
  await box(leaving, 'Team name').fill('Half a thought');
  await tap(leaving, 'Leave league');
  await tap(leaving, 'Leave');
  await sees(leaving, 'No leagues yet');
  expect((await readLeague(league)).teams.map(({ isManaged }) => isManaged)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
