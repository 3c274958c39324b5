import { getSquad, putLineup } from '@fcl/core/protocol/rosters';
import { starterIdsOf } from '@fcl/core/rosters/lineup';
import { DAY, HOUR } from '@fcl/core/time';
import { makeMoves, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

/** A team's lineup as `user` reads and sets it. */
function lineupOf({ leagueId }, user, teamId = user.teamId) {
  const params = { leagueId, teamId };
  return {
    squad: () => user.call(getSquad, { params }),
    starters: async () => starterIdsOf((await user.call(getSquad, { params })).players),
    set: (...starterIds) => user.call(putLineup, { params, body: { starterIds } }),
  };
}

test('the best-ranked start until the manager chooses others', async ({ server }) => {
  const season = await setUpSeason(server);
  const lineup = lineupOf(season, season.managers[1]);
  const [a, b, c, d] = season.managers[1].playerIds;
  expect(await lineup.starters()).toEqual([a, b, c]);

  await lineup.set(a, d, d);
  await expect(lineup.set(a, b, c, d)).rejects.toMatchObject({
    status: 409,
    message: 'Only 3 players can start.',
  });
  expect(await lineup.starters()).toEqual([a, d]);
});

test('a stale lineup that holds a dropped player is refused', async ({ server }) => {
  const season = await setUpSeason(server);
  const {
    teamId,
    playerIds: [dropped, b, c, d],
  } = season.commissioner;
  const [signed] = season.freeAgentIds;
  await makeMoves(server, season, [
    { playerId: dropped, fromTeamId: teamId, toTeamId: null },
    { playerId: signed, fromTeamId: null, toTeamId: teamId },
  ]);

  const lineup = lineupOf(season, season.commissioner);
  await expect(lineup.set(dropped, b, d)).rejects.toMatchObject({ status: 409, code: 'notOnRoster' });
  expect(await lineup.starters()).toEqual([b, c, signed]);
});

test('during a double-header’s first match, the evening’s players can still be swapped', async ({
  server,
}) => {
  const matches = [
    { startAt: TEST_START + HOUR, home: 0, away: 1 },
    { startAt: TEST_START + 5 * HOUR, home: 4, away: 5 },
  ];
  const tournament = await addTournament(server, { teams: 8, matches });
  const season = await setUpSeason(server, { tournament, rules: { rosterSize: 4, starters: 2 } });
  const [afternoon, evening, afternoonReserve, eveningReserve] = season.commissioner.playerIds;
  const lineup = lineupOf(season, season.commissioner);
  await server.advance(2 * HOUR);

  expect((await lineup.squad()).players.map(({ isLocked }) => isLocked)).toEqual([true, false, true, false]);
  await lineup.set(afternoon, eveningReserve);
  await expect(lineup.set(afternoonReserve, eveningReserve)).rejects.toMatchObject({
    message: 'Player 1 is locked until the match ends.',
  });

  await playMatch(server, tournament.matches[0].id, [{ playerId: afternoon, runs: 1, ballsFaced: 1 }]);
  await lineup.set(evening, eveningReserve);
  expect(await lineup.starters()).toEqual([evening, eveningReserve]);
});

test('the commissioner sets an unmanaged team’s lineup, and nobody sets a rival’s', async ({ server }) => {
  const season = await setUpSeason(server, { managers: 3 });
  const [commissioner, manager] = season.managers;
  const botTeamId = season.teams.find(({ isManaged }) => !isManaged).id;

  const unmanaged = lineupOf(season, commissioner, botTeamId);
  const { players, canSetLineup } = await unmanaged.squad();
  expect(canSetLineup).toBe(true);
  await unmanaged.set(players[4].id);
  expect(await unmanaged.starters()).toEqual([players[4].id]);

  for (const forbidden of [
    lineupOf(season, manager, botTeamId),
    lineupOf(season, commissioner, manager.teamId),
  ]) {
    expect((await forbidden.squad()).canSetLineup).toBe(false);
    await expect(forbidden.set()).rejects.toMatchObject({ code: 'notYourTeam' });
  }
});

test('a team of another league cannot be reached through my own', async ({ server }) => {
  const mine = await setUpSeason(server);
  const other = await setUpSeason(server, { managers: 3, tournament: mine.tournament });
  const lineup = lineupOf(mine, mine.commissioner, other.teams.find(({ isManaged }) => !isManaged).id);
  await expect(lineup.squad()).rejects.toMatchObject({ status: 404 });
  await expect(lineup.set()).rejects.toMatchObject({ status: 404 });
});

test('of lineups sent together, one stands whole', async ({ server }) => {
  const season = await setUpSeason(server);
  const [a, b, c, d, e] = season.commissioner.playerIds;
  const lineup = lineupOf(season, season.commissioner);
  const sent = [
    [a, b, d],
    [a, c, e],
    [c, d, e],
    [b, d, e],
  ];
  await Promise.all(sent.map((starterIds) => lineup.set(...starterIds)));
  expect(sent).toContainEqual(await lineup.starters());
});

test('after a hundred promotions in a day, a team must wait', async ({ server }) => {
  const tournament = await addTournament(server, { matches: [{ startAt: TEST_START + 2 * DAY }] });
  const season = await setUpSeason(server, { tournament, rules: { rosterSize: 20, starters: 10 } });
  const { playerIds } = season.commissioner;
  const halves = [playerIds.slice(0, 10), playerIds.slice(10)];
  const lineup = lineupOf(season, season.commissioner);
  for (let change = 1; change < 10; change++) await lineup.set(...halves[change % 2]);

  await expect(lineup.set(...halves[0])).rejects.toMatchObject({ code: 'tooManyLineups' });
  await server.advance(DAY);
  await lineup.set(...halves[0]);
  expect(await lineup.starters()).toEqual(halves[0]);
});
