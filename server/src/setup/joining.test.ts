import { MAX_LEAGUES_PER_USER } from '@fcl/core/league/membership';
import { createLeague, getLeague, joinLeague, listLeagues, previewInvite } from '@fcl/core/protocol/leagues';
import { HOUR } from '@fcl/core/time';
import { GUESS_LIMITS } from '@fcl/server/sessions/guesses';
import { beginDrafting, newLeagueForm, readActivity, setUpLeague } from '@fcl/server/testing/leagues';
import { test } from '@fcl/server/testing/serverTest';
import { expect } from 'vitest';

const join = (user, code, teamName = 'Late Cuts') => user.call(joinLeague, { body: { code, teamName } });

test('acceptance check 2: a second user joins by code and makes 2 of N', async ({ server }) => {
  const league = await setUpLeague(server, { managers: 1, rules: { teamCount: 6 } });
  const friend = await server.addUser('Meera');
  expect(await join(friend, league.inviteCode)).toEqual(league.params);

  const seen = await friend.call(getLeague, { params: league.params });
  expect(seen.teams).toMatchObject([
    { name: 'Cover Drives', isCommissioner: true, draftSlot: 1 },
    { id: seen.myTeamId, name: 'Late Cuts', managerName: 'Meera', isCommissioner: false, draftSlot: 2 },
  ]);
  expect(seen).toMatchObject({ inviteCode: null, isCommissioner: false, rules: league.rules });
  expect(await friend.call(listLeagues)).toMatchObject([{ teamsJoined: 2, rules: { teamCount: 6 } }]);
  expect(await readActivity(league)).toEqual([
    'Late Cuts joined the league.',
    'Cover Drives founded the league.',
  ]);
});

test('a code is read in any case and with spaces', async ({ server }) => {
  const { inviteCode, params } = await setUpLeague(server, { managers: 1 });
  const typed = ` ${inviteCode.slice(0, 3)} ${inviteCode.slice(3)} `.toLowerCase();
  expect(await join(await server.addUser(), typed)).toEqual(params);
});

test('a bad code, a full league and a draft under way are each refused with their reason', async ({
  server,
}) => {
  const league = await setUpLeague(server);
  const late = await server.addUser();
  const expectRefusal = async (code, refusal) => {
    await expect(late.call(previewInvite, { body: { code } })).rejects.toMatchObject(refusal);
    await expect(join(late, code)).rejects.toMatchObject(refusal);
  };
  await expectRefusal('O0O0O0', { status: 400, code: 'badCode' });
  await expectRefusal('AB\0CDE', { status: 400, code: 'invalid' });
  await expectRefusal(league.inviteCode, { status: 409, code: 'leagueFull' });
  await beginDrafting(server, league);
  await expectRefusal(league.inviteCode, { status: 409, code: 'draftUnderWay' });
});

test('a member who enters the code again is given the league, not a second team', async ({ server }) => {
  const league = await setUpLeague(server);
  const [, friend] = league.managers;
  await beginDrafting(server, league);
  const preview = await friend.call(previewInvite, { body: { code: league.inviteCode } });
  expect(preview.joinedLeagueId).toBe(league.id);
  expect(await join(friend, league.inviteCode)).toEqual(league.params);
  expect((await friend.call(getLeague, { params: league.params })).teams).toHaveLength(4);
});

test('two teams cannot share a name', async ({ server }) => {
  const { inviteCode } = await setUpLeague(server, { managers: 1 });
  await expect(join(await server.addUser(), inviteCode, 'cover  DRIVES')).rejects.toMatchObject({
    fields: { teamName: 'Another team in this league has that name.' },
  });
});

test('of five friends who race for the last two places, two get them', async ({ server }) => {
  const { inviteCode, commissioner, params } = await setUpLeague(server, { managers: 2 });
  const friends = await Promise.all([1, 2, 3, 4, 5].map(() => server.addUser()));
  const results = await Promise.allSettled(friends.map((user, n) => join(user, inviteCode, `Racer ${n}`)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  const { teams } = await commissioner.call(getLeague, { params });
  expect(teams.map((team) => team.draftSlot)).toEqual([1, 2, 3, 4]);
});

test('too many wrong codes stop a user for an hour, even with the right one', async ({ server }) => {
  const { inviteCode, params } = await setUpLeague(server, { managers: 1 });
  const guesser = await server.addUser();
  for (let guess = 0; guess < GUESS_LIMITS.inviteCode.max; guess++)
    await expect(join(guesser, 'O0O0O0')).rejects.toMatchObject({ code: 'badCode' });
  await expect(join(guesser, inviteCode)).rejects.toMatchObject({ status: 429 });
  await server.advance(HOUR);
  expect(await join(guesser, inviteCode)).toEqual(params);
});

test('a user can be in only so many leagues at a time', async ({ server }) => {
  const other = await setUpLeague(server, { managers: 1 });
  const keen = await server.addUser();
  const body = newLeagueForm(server, other.tournamentId);
  const tries = Array.from({ length: MAX_LEAGUES_PER_USER + 2 }, () => keen.call(createLeague, { body }));
  await Promise.allSettled(tries);
  expect(await keen.call(listLeagues)).toHaveLength(MAX_LEAGUES_PER_USER);
  await expect(join(keen, other.inviteCode)).rejects.toMatchObject({ code: 'tooManyLeagues' });
});
