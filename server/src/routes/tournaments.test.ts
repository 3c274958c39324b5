import { getTournament, listTournamentPlayers, listTournaments } from '@fcl/core/protocol/tournaments';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { loadPool } from '@fcl/server/tournaments/pool';
import { expect } from 'vitest';

test('real tournaments are listed before practice', async ({ server }) => {
  await addTournament(server);
  const user = await server.addUser();
  expect(await user.call(listTournaments)).toMatchObject([
    { name: 'Test Trophy', kind: 'real', status: 'upcoming' },
    { name: 'Practice Cup', kind: 'practice', status: 'upcoming' },
  ]);
});

test('a tournament comes with its teams, matches and players', async ({ server }) => {
  const { id, matches, players } = await addTournament(server, { teams: 2, playersPerTeam: 15 });
  await playMatch(server, matches[0].id, [{ playerId: players[0].id, runs: 5 }]);
  const user = await server.addUser();
  const params = { tournamentId: id };

  const detail = await user.call(getTournament, { params });
  expect(detail.realTeams).toMatchObject([
    { shortCode: 'TA', playerCount: 15 },
    { shortCode: 'TB', playerCount: 15 },
  ]);
  expect(detail.matches.slice(0, 2)).toMatchObject([{ status: 'done' }, { status: 'scheduled' }]);
  expect(await user.call(listTournamentPlayers, { params })).toHaveLength(30);
  await expect(user.call(getTournament, { params: { tournamentId: 'none' } })).rejects.toMatchObject({
    status: 404,
  });
});

test('players of an excluded team never appear in the pool', async ({ server }) => {
  const { id, realTeams } = await addTournament(server, { teams: 2, playersPerTeam: 2 });
  const pool = await loadPool(server.db, id, {
    excludedRealTeamIds: [realTeams[0].id],
    enabledCategories: ['runs'],
  });
  expect(pool).toMatchObject([
    { name: 'Player 2', rank: 1 },
    { name: 'Player 4', rank: 2 },
  ]);
});
