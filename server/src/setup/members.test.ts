import { deleteMe } from '@fcl/core/protocol/accounts';
import { deleteLeague, getLeague, joinLeague, listLeagues } from '@fcl/core/protocol/leagues';
import {
  handOverLeague,
  leaveLeague,
  removeTeam,
  renameTeam,
  replaceInviteCode,
} from '@fcl/core/protocol/members';
import { listAllLeagues, replaceCommissioner } from '@fcl/server/leagues/operatorActions';
import { releaseTeamsOf } from '@fcl/server/phases/releaseTeams';
import { editSettings, readActivity, readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { everyRow } from '@fcl/server/testing/storage';
import { expect } from 'vitest';

const join = (user, code) => user.call(joinLeague, { body: { code, teamName: user.teamName } });
const release = ({ db, clock }, user) =>
  db.transaction().execute((tx) => releaseTeamsOf(tx, user.id, clock.now()));
const named = (server) => Promise.all(['Asha', 'Ben', 'Chitra', 'Dev'].map(server.addUser));

test('a manager who leaves frees a place, closes up the order, and may come back', async ({ server }) => {
  const league = await setUpLeague(server);
  const { params, commissioner } = league;
  const [, leaver] = league.managers;
  await expect(commissioner.call(leaveLeague, { params })).rejects.toMatchObject({ code: 'isCommissioner' });
  await leaver.call(leaveLeague, { params });
  await expect(leaver.call(getLeague, { params })).rejects.toMatchObject({ status: 404 });
  expect((await readLeague(league)).teams.map((team) => team.draftSlot)).toEqual([1, 2, 3]);
  expect((await readActivity(league))[0]).toBe('Night Watchmen left the league.');
  expect(await join(leaver, league.inviteCode)).toEqual(params);
});

test('a removed manager can come back only with a new code, and the old code then admits nobody', async ({
  server,
}) => {
  const league = await setUpLeague(server);
  const [commissioner, removed] = league.managers;
  await commissioner.call(removeTeam, { params: { ...league.params, teamId: removed.teamId } });
  await expect(join(removed, league.inviteCode)).rejects.toMatchObject({ code: 'removed' });
  await commissioner.call(replaceInviteCode, { params: league.params });
  await expect(join(removed, league.inviteCode)).rejects.toMatchObject({ code: 'badCode' });
  expect(await join(removed, (await readLeague(league)).inviteCode)).toEqual(league.params);
});

test("a manager renames their team, but not to another's name", async ({ server }) => {
  const league = await setUpLeague(server);
  const rename = (teamName) =>
    league.managers[1].call(renameTeam, { params: league.params, body: { teamName } });
  await expect(rename('Cover Drives')).rejects.toMatchObject({ status: 400 });
  await rename('சென்னை சிங்கங்கள்');
  expect((await readLeague(league)).teams[1].name).toBe('சென்னை சிங்கங்கள்');
});

test('handing over moves every control and the invite code to the new commissioner', async ({ server }) => {
  const league = await setUpLeague(server);
  const [founder, heir, gone] = league.managers;
  const handTo = ({ teamId }) => founder.call(handOverLeague, { params: league.params, body: { teamId } });
  await release(server, gone);
  await expect(handTo(gone)).rejects.toMatchObject({ code: 'unmanaged' });
  await handTo(heir);
  await expect(editSettings(league, { rtmCards: 1 })).rejects.toMatchObject({ status: 403 });
  await editSettings(league, { rtmCards: 1 }, heir);
  expect(await readLeague(league)).toMatchObject({ inviteCode: null, rules: { rtmCards: 1 } });
  expect((await readLeague({ ...league, commissioner: heir })).inviteCode).toBe(league.inviteCode);
});

test('deleting a league in season removes all of it', async ({ server }) => {
  const league = await setUpSeason(server);
  await league.commissioner.call(deleteLeague, { params: league.params });
  expect(await league.managers[1].call(listLeagues)).toEqual([]);
  for (const table of ['teams', 'periods', 'activity', 'drafts', 'rosterSpots'])
    expect(await server.db.selectFrom(table).selectAll().execute(), table).toEqual([]);
});

test('a deleted commissioner is replaced by the longest-standing manager, whatever the draft order', async ({
  server,
}) => {
  const league = await setUpLeague(server);
  const [founder, second, third] = league.managers;
  await editSettings(league, { order: league.teams.map((team) => team.id).reverse() });
  await release(server, second);
  await release(server, founder);
  const after = await readLeague({ ...league, commissioner: third });
  expect(after.isCommissioner).toBe(true);
  expect(after.teams.at(-1)).toMatchObject({ name: 'Team 2', isManaged: false, managerName: null });
});

test('a league with nobody left is deleted, even when its managers go at once', async ({ server }) => {
  const league = await setUpLeague(server);
  await Promise.all(league.managers.map((manager) => release(server, manager)));
  expect(await server.db.selectFrom('leagues').selectAll().execute()).toEqual([]);
});

test("a deleted account's team gets a neutral name, and its earlier names leave Activity", async ({
  server,
}) => {
  const league = await setUpLeague(server, { managers: await named(server) });
  const [, , chitra] = league.managers;
  for (const teamName of ["Chitra's Chargers", 'Raos Rock'])
    await chitra.call(renameTeam, { params: league.params, body: { teamName } });
  expect((await readActivity(league))[0]).toBe("Raos Rock changed its name. It was Chitra's Chargers.");

  await chitra.call(deleteMe);
  expect((await readLeague(league)).teams[2].name).toBe('Team 1');
  expect(await readActivity(league)).toContain('Team 1 changed its name.');
  expect((await everyRow(server.db)).filter((row) => /Chitra|Raos|Silly Points/.test(row))).toEqual([]);
});

test("a deleted account takes nobody else's name or text with it", async ({ server }) => {
  const league = await setUpLeague(server, { managers: await named(server), name: 'Ben Stokes Cup' });
  const [, ben, chitra] = league.managers;
  await chitra.call(renameTeam, { params: league.params, body: { teamName: 'Bengal Tigers' } });
  await ben.call(deleteMe);
  const { name, teams } = await readLeague(league);
  expect([name, ...teams.map((team) => team.name)]).toEqual([
    'Ben Stokes Cup',
    'Cover Drives',
    'Team 1',
    'Bengal Tigers',
    'Googly Eyes',
  ]);
});

test('a league that its commissioner called after themselves loses that name, and the earlier ones', async ({
  server,
}) => {
  const managers = [await server.addUser('Chitra Rao'), await server.addUser()];
  const league = await setUpLeague(server, { managers, name: 'Rao Cup' });
  await editSettings(league, { name: "Chitra's League" });
  expect((await readActivity(league))[0]).toBe('The commissioner renamed the league. It was Rao Cup.');

  await league.commissioner.call(deleteMe);
  const inherited = { ...league, commissioner: league.managers[1] };
  expect((await readLeague(inherited)).name).toBe('Our League');
  expect(await readActivity(inherited)).toContain('The commissioner renamed the league.');
});

test('a rename never replaces one made meanwhile on another device', async ({ server }) => {
  const { params, commissioner } = await setUpLeague(server);
  const rename = (teamName) =>
    commissioner.call(renameTeam, { params, body: { teamName, seen: 'Cover Drives' } });
  await rename('From the phone');
  await expect(rename('From the laptop')).rejects.toMatchObject({
    code: 'changedElsewhere',
    message: expect.stringContaining('From the phone'),
  });
});

test('the operator lists leagues and gives one a new commissioner', async ({ server }) => {
  const { context, printed } = server;
  const managers = await named(server);
  const league = await setUpLeague(server, { managers });
  await expect(replaceCommissioner(context, league.id, 'Zed')).rejects.toThrow(
    'Its managers are: Asha, Ben, Chitra, Dev.',
  );
  await replaceCommissioner(context, 'sunday league', 'chitra');
  await listAllLeagues(context, 'sunday');
  expect(printed.slice(-2)).toEqual([
    'Chitra is now the commissioner of Sunday League.',
    `${league.id}  Sunday League (practice-1, setup), run by Chitra`,
  ]);
  expect((await readActivity(league))[0]).toContain("The server's operator changed the commissioner");

  await setUpLeague(server, { managers });
  await expect(replaceCommissioner(context, 'Sunday League', managers[1].email)).rejects.toThrow(
    '2 leagues are called',
  );
});

test('a league loses the name of a founder who left it and then deleted their account', async ({
  server,
}) => {
  const { managers, params } = await setUpLeague(server, {
    managers: [await server.addUser('Zubin'), await server.addUser()],
    name: "Zubin's League",
  });
  const [founder, heir] = managers;
  await founder.call(handOverLeague, { params, body: { teamId: heir.teamId } });
  await founder.call(leaveLeague, { params });
  await founder.call(deleteMe);
  expect((await heir.call(getLeague, { params })).name).toBe('Our League');
});
