import { getDraftResults } from '@fcl/core/protocol/draftResults';
import { getDraftPool, getDraftState, startDraft } from '@fcl/core/protocol/draftRoom';
import { removeTeam } from '@fcl/core/protocol/members';
import { listMocks, skipMock, startRehearsal } from '@fcl/core/protocol/mocks';
import { getSquad } from '@fcl/core/protocol/rosters';
import { squadRules } from '@fcl/core/rosters/testing/squads';
import { setUpLobby } from '@fcl/server/testing/drafts';
import { editSettings, readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { markOverseas } from '@fcl/server/testing/origins';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

/** Four teams of five, from 80 players of whom 20 play each role. */
async function setUp(server, rules = {}, setUpWith = setUpLeague) {
  const tournament = await addTournament(server);
  const made = await setUpWith(server, {
    tournamentId: tournament.id,
    rules: { rosterSize: 5, starters: 3, draftType: 'auction', ...rules },
  });
  const league = made.league ?? made;
  const keep = (slot, rank, cost) => ({
    teamId: league.teams[slot - 1].id,
    playerId: tournament.players[rank - 1].id,
    price: null,
    round: null,
    ...cost,
  });
  return { tournament, league, keep, draft: made };
}

const refusalOf = (league, changes) =>
  editSettings(league, changes).then(
    () => null,
    ({ message }) => message,
  );

test('a retention is refused with the numbers, and changes nothing', async ({ server }) => {
  const { league, keep } = await setUp(server, { squadRules: squadRules({ mostFromFranchise: 2 }) });
  const atOne = (...ranks) => ranks.map((rank) => keep(1, rank, { price: 1 }));
  const cases = [
    [[keep(1, 1, { price: 995 })], 'Cover Drives can pay 994 at most: it has 999 left and 5 spots to fill.'],
    [[keep(1, 1, { price: 1 }), keep(2, 1, { price: 1 })], 'Player 1 is already retained.'],
    [[keep(1, 1, { round: 1 })], 'In an auction a retention has a price. Remove those with a round.'],
    [atOne(1, 2, 3, 4, 6), 'Cover Drives can retain 4 at most, so that it has someone to draft.'],
    [
      atOne(1, 5, 9),
      expect.stringMatching(/^Cover Drives cannot retain Player \d: at most 2 from one franchise/),
    ],
    [[{ ...atOne(1)[0], teamId: 'stranger' }], 'A retention names a team that is not in this league.'],
    [[{ ...atOne(1)[0], playerId: 'stranger' }], expect.stringContaining('is not in this tournament')],
  ];
  for (const [retentions, message] of cases) expect(await refusalOf(league, { retentions })).toEqual(message);
  expect((await readLeague(league)).rules.retentions).toEqual([]);
});

test('another setting cannot be changed so as to undo a retention or a squad rule', async ({ server }) => {
  const { league, keep, tournament } = await setUp(server, { draftType: 'snake' });
  await editSettings(league, { retentions: [keep(2, 1, { round: 5 })], squadRules: squadRules({ wk: [3] }) });
  expect(await refusalOf(league, { rosterSize: 4 })).toBe('There is no round 5 in a draft of 4.');
  expect(await refusalOf(league, { draftType: 'auction' })).toContain('Remove those with a round.');
  expect(await refusalOf(league, { teamCount: 7 })).toBe('7 teams need 21 keepers, but the pool has 20.');
  expect(await refusalOf(league, { excludedRealTeamIds: [tournament.players[0].realTeamId] })).toBe(
    'Night Watchmen retains Player 1, so his franchise cannot be excluded.',
  );
});

test('a draft does not start on rules that its pool can no longer meet', async ({ server }) => {
  const { league, tournament } = await setUp(server, { squadRules: squadRules({ mostOverseas: 1 }) });
  await markOverseas(server, tournament, ({ rank }) => rank > 10);
  const start = league.commissioner.call(startDraft, {
    params: { draftId: league.draftId },
    body: { emptySeats: 'bots' },
  });
  await expect(start).rejects.toMatchObject({
    message: '4 teams need 20 players, but the limits let them take only 14 of the 80 in the pool.',
  });
  expect((await readLeague(league)).phase).toBe('setup');
});

test('a team that is removed takes its retentions with it', async ({ server }) => {
  const { league, keep } = await setUp(server);
  const retentions = [keep(1, 1, { price: 9 }), keep(4, 2, { price: 9 })];
  await editSettings(league, { retentions });
  await league.commissioner.call(removeTeam, { params: { ...league.params, teamId: league.teams[3].id } });
  expect((await readLeague(league)).rules.retentions).toEqual([retentions[0]]);
});

test('a retained player joins the roster and heads the results file', async ({ server }) => {
  const { league, keep, draft } = await setUp(server, { draftType: 'snake' }, setUpLobby);
  await editSettings(league, { retentions: [keep(1, 40, { round: 1 })] });
  await draft.start();
  await draft.pickBest(19);
  const { players } = await league.commissioner.call(getSquad, {
    params: { ...league.params, teamId: draft.teamId(1) },
  });
  expect(players.map(({ rank }) => rank)).toEqual([7, 8, 15, 16, 40]);
  const { csv } = await league.commissioner.call(getDraftResults, { params: draft.params });
  expect(csv.split('\r\n').slice(1, 3)).toEqual([
    expect.stringMatching(/^Retained,Cover Drives,Player 40,.*,1$/),
    expect.stringMatching(/^1,Night Watchmen,Player 1,.*,1$/),
  ]);
});

test('a rehearsal has the league’s retentions, and its bots keep to its squad rules', async ({ server }) => {
  const { league, keep } = await setUp(server, { squadRules: squadRules({ wk: [2], mostFromFranchise: 2 }) });
  await editSettings(league, { retentions: [keep(3, 1, { price: 400 })] });
  const { call } = league.commissioner;
  const params = await call(startRehearsal, { params: league.params });
  expect((await call(getDraftState, { params })).state.teams.map(({ budget }) => budget)).toEqual([
    999, 999, 599, 999,
  ]);

  await call(skipMock, { params, body: { to: 'end' } });
  expect(await call(listMocks)).toMatchObject([{ picksMade: 19, picksLeft: 0 }]);
  const { picks, teams } = (await call(getDraftState, { params })).state;
  const keeperIds = (await call(getDraftPool, { params }))
    .filter(({ role }) => role === 'wk')
    .map(({ id }) => id);
  for (const { id } of teams)
    expect(
      picks.filter((pick) => pick.teamId === id && keeperIds.includes(pick.playerId)).length,
    ).toBeGreaterThan(1);
});
