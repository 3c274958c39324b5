import { getLeaguePlayers, getPlayerDetail, getSquad } from '@fcl/core/protocol/rosters';
import { getScorecard } from '@fcl/core/protocol/scoring';
import { DAY, HOUR } from '@fcl/core/time';
import { batted, makeMoves, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { expect } from 'vitest';

const detailOf = ({ commissioner, leagueId }, playerId) =>
  commissioner.call(getPlayerDetail, { params: { leagueId, playerId } });

test('the pool shows owners, season figures and the live line', async ({ server }) => {
  const season = await setUpSeason(server);
  const {
    commissioner,
    params,
    tournament: { matches },
  } = season;
  const [star] = commissioner.playerIds;
  await server.advance(3 * DAY);
  await playMatch(server, matches[0].id, [batted(star, 44)]);
  await playMatch(server, matches[2].id, [batted(star, 12)], 'live');

  const pool = await commissioner.call(getLeaguePlayers, { params });
  expect(pool.filter(({ teamId }) => teamId === null).map(({ id }) => id)).toEqual(season.freeAgentIds);
  expect(pool[0]).toMatchObject({
    teamId: commissioner.teamId,
    isLocked: true,
    season: { matches: 2, runs: 56, forties: 1 },
  });
  expect(await detailOf(season, star)).toMatchObject({
    nextMatch: { id: matches[2].id },
    liveLine: { runs: 12 },
  });
});

test('acceptance check 12: a dropped player who then scores 50 has a ghost score of 50 runs', async ({
  server,
}) => {
  const season = await setUpSeason(server);
  const {
    teamId,
    playerIds: [playerId],
  } = season.commissioner;
  await server.advance(2 * DAY);
  await playMatch(server, season.tournament.matches[0].id, [batted(playerId, 7)]);
  await makeMoves(server, season, [{ playerId, fromTeamId: teamId, toTeamId: null }]);
  await server.advance(DAY);
  await playMatch(server, season.tournament.matches[2].id, [batted(playerId, 50)]);

  expect((await detailOf(season, playerId)).ghostScores).toMatchObject([
    { teamId, fromAt: TEST_START + 2 * DAY, toAt: null, record: { matches: 1, runs: 50, forties: 1 } },
  ]);
});

test('roster history follows a player through the draft, a trade, a drop and waivers', async ({ server }) => {
  const season = await setUpSeason(server);
  const [first, second, third] = season.managers.map(({ teamId }) => teamId);
  const [playerId] = season.commissioner.playerIds;
  for (const [fromTeamId, toTeamId] of [
    [first, second],
    [second, null],
    [null, third],
  ]) {
    await server.advance(HOUR);
    await makeMoves(server, season, [{ playerId, fromTeamId, toTeamId }]);
  }

  const hour = (count) => TEST_START + count * HOUR;
  expect((await detailOf(season, playerId)).history).toEqual([
    { teamId: first, acquiredVia: 'draft', fromAt: hour(0), leftVia: 'trade', toAt: hour(1) },
    { teamId: second, acquiredVia: 'trade', fromAt: hour(1), leftVia: 'drop', toAt: hour(2) },
    { teamId: third, acquiredVia: 'waiver', fromAt: hour(3), leftVia: null, toAt: null },
  ]);
});

test('an excluded franchise’s players appear nowhere', async ({ server }) => {
  const tournament = await addTournament(server);
  const [excluded, allowed] = tournament.players;
  const season = await setUpSeason(server, {
    tournament,
    rules: { excludedRealTeamIds: [excluded.realTeamId] },
  });
  const { commissioner, params } = season;
  const matchId = tournament.matches[0].id;
  await server.advance(DAY);
  await playMatch(server, matchId, [batted(excluded.id, 90), { ...batted(allowed.id, 5), innings: 2 }]);

  const pool = await commissioner.call(getLeaguePlayers, { params });
  expect(pool).toHaveLength(60);
  expect(pool.map(({ realTeamId }) => realTeamId)).not.toContain(excluded.realTeamId);
  const { lines } = await commissioner.call(getScorecard, { params: { ...params, matchId } });
  expect(lines.map(({ player }) => player.id)).toEqual([allowed.id]);
  await expect(detailOf(season, excluded.id)).rejects.toMatchObject({ status: 404 });
});

test('an owned player who moves to an excluded franchise stays in their team’s squad', async ({ server }) => {
  const tournament = await addTournament(server);
  const realTeamId = tournament.realTeams[0].id;
  const { commissioner, leagueId } = await setUpSeason(server, {
    tournament,
    rules: { excludedRealTeamIds: [realTeamId] },
  });
  const [moved, ...others] = commissioner.playerIds;
  await changeTournament(server.context, tournament.id, (tx) =>
    tx.updateTable('players').set({ realTeamId }).where('id', '=', moved).execute(),
  );

  const { players } = await commissioner.call(getSquad, {
    params: { leagueId, teamId: commissioner.teamId },
  });
  expect(players.map(({ id }) => id)).toEqual([...others, moved]);
});
