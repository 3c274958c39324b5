import { listActivity } from '@fcl/core/protocol/activity';
import { createLeague, joinLeague } from '@fcl/core/protocol/leagues';
import { saveSettings } from '@fcl/core/protocol/leagueSettings';
import { setLoyalty } from '@fcl/core/protocol/members';
import { DAY } from '@fcl/core/time';
import { updateTeam } from '@fcl/server/leagues/league';
import {
  editSettings,
  newLeagueForm,
  readActivity,
  readLeague,
  setUpLeague,
} from '@fcl/server/testing/leagues';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, practiceCup } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

const send = ({ commissioner, params }, body) => commissioner.call(saveSettings, { params, body });

test('a league is not created with more teams than the pool can fill, in the past, or on an ended tournament', async ({
  server,
}) => {
  const { id } = await addTournament(server, { teams: 2, playersPerTeam: 15 });
  await server.db.updateTable('tournaments').set({ status: 'ended' }).where('id', '=', id).execute();
  const body = { ...newLeagueForm(server, id), teamCount: 11, draftAt: TEST_START - DAY };
  await expect((await server.addUser()).call(createLeague, { body })).rejects.toMatchObject({
    fields: {
      tournamentId: 'That tournament has no match left to play.',
      teamCount: '11 teams of 3 need 33 players, but the pool has 30.',
      draftAt: 'Choose a time that has not passed.',
    },
  });
});

test('an invalid value is refused at its field, and nothing else in that save is kept', async ({
  server,
}) => {
  const { id, realTeams } = await addTournament(server);
  const league = await setUpLeague(server, { managers: 5, tournamentId: id });
  for (const [name, value, message] of [
    ['pickSeconds', 29, 'from 30 to 300'],
    ['rtmCards', 1.5, 'from 0 to 6'],
    ['timeZone', 'India', 'such as Asia/Kolkata'],
    ['enabledCategories', [], 'at least one category'],
    ['teamCount', 4, '5 teams have joined'],
    ['rosterSize', 17, '5 teams of 17 need 85 players, but the pool has 80.'],
    ['excludedRealTeamIds', [realTeams[0].id, realTeams[1].id], 'need 60 players, but the pool has 40.'],
    ['excludedRealTeamIds', ['nowhere'], 'not in this tournament'],
    ['starters', 13, 'A roster of 12'],
    ['order', league.teams.map(() => league.myTeamId), 'each team once'],
    ['tradeDeadlineAt', TEST_START + 1, 'after the draft'],
  ]) {
    await expect(editSettings(league, { [name]: value, faabBudget: 7 })).rejects.toMatchObject({
      status: 400,
      fields: { [name]: expect.stringContaining(message) },
    });
  }
  await expect(send(league, { pickSeconds: 90, seen: {} })).rejects.toMatchObject({ status: 400 });
  await expect(send(league, { pickSecs: 90, seen: {} })).rejects.toMatchObject({ status: 400 });
  expect((await readLeague(league)).rules).toEqual(league.rules);
});

test('the waiver budget cannot fall below what a team has spent', async ({ server }) => {
  const league = await setUpSeason(server);
  await updateTeam(server.db, league.managers[1].teamId, { faabSpent: 40 });
  await expect(editSettings(league, { faabBudget: 39 })).rejects.toThrow('already spent 40');
});

test('of two devices that change one setting at once, the second is told what the first chose', async ({
  server,
}) => {
  const league = await setUpLeague(server);
  const saves = await Promise.allSettled(
    [90, 120].map((pickSeconds) => send(league, { pickSeconds, seen: { pickSeconds: 60 } })),
  );
  const { pickSeconds } = (await readLeague(league)).rules;
  expect(saves.flatMap((save) => save.reason ?? [])).toMatchObject([
    {
      status: 409,
      code: 'changedElsewhere',
      message: expect.stringContaining(`Pick timer: ${pickSeconds} s.`),
    },
  ]);
});

test('a save is not refused for a friend joining, another setting, or the same change made twice', async ({
  server,
}) => {
  const league = await setUpLeague(server, { managers: 3 });
  await (
    await server.addUser()
  ).call(joinLeague, { body: { code: league.inviteCode, teamName: 'Late Cuts' } });
  await editSettings(league, { starters: 8 });
  await send(league, { pickSeconds: 90, seen: { pickSeconds: 60 } });
  await send(league, { pickSeconds: 90, seen: { pickSeconds: 60 } });
  expect((await readLeague(league)).rules).toMatchObject({ pickSeconds: 90, starters: 8 });
  expect((await readActivity(league)).slice(0, 2)).toEqual([
    'Pick timer: 90 s (was 60 s).',
    'Starters: 8 (was 11).',
  ]);
});

test('managers choose their loyalties, may share one, and the commissioner may choose for them', async ({
  server,
}) => {
  const [chennai, delhi] = (await practiceCup(server)).realTeams;
  const league = await setUpLeague(server, {
    rules: { draftType: 'auction', excludedRealTeamIds: [delhi.id] },
  });
  const [commissioner, second, third] = league.managers;
  const choose = (user, { teamId }, realTeamId, seen = null) =>
    user.call(setLoyalty, { params: { ...league.params, teamId }, body: { realTeamId, seen } });

  await choose(second, second, chennai.id);
  await choose(commissioner, third, chennai.id);
  await expect(choose(commissioner, second, null)).rejects.toMatchObject({ code: 'changedElsewhere' });
  await expect(choose(commissioner, commissioner, delhi.id)).rejects.toThrow('not part of this league');
  await expect(
    choose(commissioner, (await setUpLeague(server)).commissioner, chennai.id),
  ).rejects.toMatchObject({ status: 404 });
  expect((await readLeague(league)).teams.map((team) => team.loyalRealTeamId)).toEqual([
    null,
    chennai.id,
    chennai.id,
    null,
  ]);
  expect((await readActivity(league)).slice(0, 2)).toEqual([
    'The commissioner set Silly Points to back Chennai Super Kings.',
    'Night Watchmen now backs Chennai Super Kings.',
  ]);
});

test('excluding a franchise clears the loyalties to it and tells those managers', async ({ server }) => {
  const [chennai, delhi] = (await practiceCup(server)).realTeams;
  const league = await setUpLeague(server, {
    rules: { draftType: 'auction' },
    loyalties: [delhi.id, chennai.id],
  });
  await editSettings(league, { excludedRealTeamIds: [chennai.id] });
  expect((await readLeague(league)).teams.slice(0, 2)).toMatchObject([
    { loyalRealTeamId: delhi.id, lostLoyaltyId: null },
    { loyalRealTeamId: null, lostLoyaltyId: chennai.id },
  ]);
  expect(server.notices).toMatchObject([
    { userId: league.managers[1].id, title: 'Choose another franchise' },
  ]);
  expect((await readActivity(league)).slice(0, 2)).toEqual([
    'Night Watchmen no longer backs Chennai Super Kings, which was excluded.',
    'Excluded franchises: Chennai Super Kings (was None).',
  ]);
});

test('Activity comes in pages that hold each entry once, newest first', async ({ server }) => {
  const league = await setUpLeague(server, { managers: 1 });
  const budgets = Array.from({ length: 35 }, (_, index) => 101 + index);
  for (const faabBudget of budgets) await send(league, { faabBudget, seen: { faabBudget: faabBudget - 1 } });
  const read = (query) => league.commissioner.call(listActivity, { params: league.params, query });
  const first = await read({});
  const second = await read({ before: first.next });
  expect(second.next).toBeNull();
  expect([...first.items, ...second.items].map((item) => item.message).reverse()).toEqual([
    'Cover Drives founded the league.',
    ...budgets.map((budget) => `Waiver budget (FAAB): ${budget} (was ${budget - 1}).`),
  ]);
});

test('the draft cannot be moved past the trade deadline', async ({ server }) => {
  const league = await setUpLeague(server);
  const tradeDeadlineAt = league.rules.draftAt + 1000;
  await editSettings(league, { tradeDeadlineAt });
  await expect(editSettings(league, { draftAt: tradeDeadlineAt })).rejects.toMatchObject({
    message: 'Choose a time before the trade deadline, or move that first.',
  });
});
