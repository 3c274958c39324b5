import { deleteMe, putMe } from '@fcl/core/protocol/accounts';
import { getInstructions, putInstructions } from '@fcl/core/protocol/draftRoom';
import { getLeague, joinLeague, previewInvite } from '@fcl/core/protocol/leagues';
import {
  addSeat,
  leaveLeague,
  makeSeatCode,
  removeTeam,
  renameSeat,
  renameTeam,
  setCare,
} from '@fcl/core/protocol/members';
import { beginDrafting, readActivity, readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpMarket, TO_MIDNIGHT } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

const offer = async ({ commissioner, params }, teamId) =>
  (await commissioner.call(makeSeatCode, { params: { ...params, teamId } })).code;
const join = (user, code, teamName = 'Newcomers') => user.call(joinLeague, { body: { code, teamName } });

async function withSeat(server) {
  const league = await setUpLeague(server, { managers: 3 });
  const { teamId } = await league.commissioner.call(addSeat, {
    params: league.params,
    body: { teamName: 'Nana XI' },
  });
  return { league, teamId };
}

test("a named seat fills a place, in the commissioner's care, and only they see its code", async ({
  server,
}) => {
  const { league, teamId } = await withSeat(server);
  const seatCode = await offer(league, teamId);
  expect((await readLeague(league)).teams[3]).toMatchObject({
    name: 'Nana XI',
    isManaged: false,
    isInCare: true,
    seatCode,
  });
  expect(JSON.stringify(await league.managers[1].call(getLeague, { params: league.params }))).not.toContain(
    seatCode,
  );
  await expect(join(await server.addUser(), league.inviteCode)).rejects.toMatchObject({ code: 'leagueFull' });
  await expect(
    league.commissioner.call(addSeat, { params: league.params, body: { teamName: 'Fifth' } }),
  ).rejects.toMatchObject({ code: 'leagueFull' });
});

test('a seat link works once, even when two friends use it together during the draft', async ({ server }) => {
  const { league, teamId } = await withSeat(server);
  await beginDrafting(server, league);
  const code = await offer(league, teamId);
  const friends = [await server.addUser(), await server.addUser()];
  await expect(join(friends[0], league.inviteCode)).rejects.toMatchObject({ code: 'draftUnderWay' });
  expect((await friends[0].call(previewInvite, { body: { code } })).seat).toEqual({
    teamName: 'Nana XI',
    liveDraftId: league.draftId,
  });

  const tries = await Promise.allSettled(friends.map((friend) => join(friend, code, 'Nana XI')));
  expect(tries.map(({ reason }) => reason?.code ?? 'seated').sort()).toEqual(['badCode', 'seated']);
  expect((await readLeague(league)).teams[3]).toMatchObject({
    isManaged: true,
    isInCare: false,
    seatCode: null,
  });
  await expect(offer(league, teamId)).rejects.toMatchObject({ code: 'hasManager' });
});

test('a new link ends the old one, and a member who opens a link does not spend it', async ({ server }) => {
  const { league, teamId } = await withSeat(server);
  const [old, code] = [await offer(league, teamId), await offer(league, teamId)];
  const friend = await server.addUser();
  await expect(join(friend, old)).rejects.toMatchObject({ code: 'badCode' });
  await join(league.managers[1], code);
  await join(friend, `Take over Nana XI: https://cricket.test/join/${code.toLowerCase()}`);
  expect((await friend.call(getLeague, { params: league.params })).myTeamId).toBe(teamId);
});

test('a manager replaced in season leaves the squad, and none of their instructions, bids or offers', async ({
  server,
}) => {
  const league = await setUpMarket(server);
  const { params, commissioner, draftId } = league;
  const [, leaver, rival] = league.managers;
  const queue = [league.freeAgentIds[0]];
  await leaver.call(putInstructions, { params: { draftId }, body: { queue, ceilings: [], matchLimits: [] } });
  await league.bid(leaver, queue[0], 37);
  await league.offer(leaver, rival);

  await commissioner.call(removeTeam, { params: { ...params, teamId: leaver.teamId } });
  await expect(leaver.call(getLeague, { params })).rejects.toMatchObject({ status: 404 });
  expect((await readActivity(league))[0]).toBe(
    'The manager of Night Watchmen was removed by the commissioner. The team stays.',
  );

  const heir = await server.addUser();
  await join(heir, await offer(league, leaver.teamId));
  expect((await heir.call(getInstructions, { params: { draftId } })).queue).toEqual([]);
  for (const table of ['claims', 'trades'])
    expect(await server.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
  const squad = await server.db
    .selectFrom('rosterSpots')
    .select('playerId')
    .where('teamId', '=', leaver.teamId)
    .execute();
  expect(squad).toHaveLength(leaver.playerIds.length);
});

test("an heir sees the team's winning bids, but not what its last manager bid in vain", async ({
  server,
}) => {
  const league = await setUpMarket(server);
  const [, leaver, rival] = league.managers;
  const [wanted, spare] = league.freeAgentIds;
  await league.bid(leaver, wanted, 37);
  await league.bid(rival, wanted, 38);
  await league.bid(leaver, spare, 2);
  await server.advance(TO_MIDNIGHT);
  await leaver.call(leaveLeague, { params: league.params });

  const heir = await server.addUser();
  await join(heir, await offer(league, leaver.teamId));
  expect((await league.claimsOf(heir)).results).toMatchObject([{ state: 'won', bid: 2 }]);
});

test('a name left behind in season goes with its account, and the commissioner can choose another', async ({
  server,
}) => {
  const league = await setUpLeague(server);
  const { params, commissioner } = league;
  const [, leaver, stayer] = league.managers;
  const rename = ({ teamId }) =>
    commissioner.call(renameSeat, { params: { ...params, teamId }, body: { teamName: 'Spare Men' } });
  await beginDrafting(server, league);
  await leaver.call(renameTeam, { params, body: { teamName: 'Zubin XI' } });
  await leaver.call(leaveLeague, { params });
  await leaver.call(deleteMe);
  expect((await readLeague(league)).teams[1].name).toBe('Team 1');

  await expect(rename(stayer)).rejects.toMatchObject({ code: 'hasManager' });
  await rename(leaver);
  expect((await readActivity(league))[0]).toBe('Spare Men was renamed by the commissioner. It was Team 1.');
});

test("only its manager puts a team in the commissioner's care", async ({ server }) => {
  const { league, teamId } = await withSeat(server);
  const [commissioner, manager] = league.managers;
  const care = (user, id, on) =>
    user.call(setCare, { params: { ...league.params, teamId: id }, body: { on } });
  await expect(care(commissioner, manager.teamId, true)).rejects.toMatchObject({ code: 'managerOnly' });
  await care(manager, manager.teamId, true);
  await care(commissioner, teamId, false);
  expect((await readLeague(league)).teams.map(({ isInCare }) => isInCare)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('the name that a seat was given for a friend leaves Activity with their account', async ({ server }) => {
  const { league, teamId } = await withSeat(server);
  const nana = await server.addUser();
  await join(nana, await offer(league, teamId), 'Late Cuts');
  expect((await readActivity(league)).join()).toContain('It was Nana XI.');
  await nana.call(deleteMe);
  expect((await readActivity(league)).join()).not.toMatch(/Nana|Late Cuts/);
});

test.for([
  ['Chitra XI', 'Team 1'],
  ['Night Owls', 'Night Owls'],
])(
  'a name that an heir kept, %s, goes with its author’s account only if it names them',
  async ([teamName, after], { server }) => {
    const league = await setUpLeague(server);
    const { params, managers } = league;
    const [, leaver] = managers;
    await beginDrafting(server, league);
    await leaver.call(putMe, { body: { displayName: 'Chitra Rao' } });
    await leaver.call(renameTeam, { params, body: { teamName } });
    await leaver.call(leaveLeague, { params });
    await join(await server.addUser(), await offer(league, leaver.teamId), teamName);
    await leaver.call(deleteMe);
    expect((await readLeague(league)).teams[1].name).toBe(after);
  },
);

test('an heir who renames a team does not keep its former manager’s name in Activity', async ({ server }) => {
  const league = await setUpLeague(server);
  const { params, managers } = league;
  const [[, leaver], heir] = [managers, await server.addUser()];
  await beginDrafting(server, league);
  await leaver.call(putMe, { body: { displayName: 'Chitra Rao' } });
  await leaver.call(renameTeam, { params, body: { teamName: 'Chitra XI' } });
  await leaver.call(leaveLeague, { params });
  await join(heir, await offer(league, leaver.teamId), 'Chitra XI');
  await heir.call(renameTeam, { params, body: { teamName: 'Late Cuts' } });
  await leaver.call(deleteMe);
  expect((await readActivity(league)).join()).not.toContain('Chitra');
  expect((await readLeague(league)).teams[1].name).toBe('Late Cuts');
});
