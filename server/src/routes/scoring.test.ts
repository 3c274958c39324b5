import { putLineup } from '@fcl/core/protocol/rosters';
import { getContributions, getMatchups, getScorecard, getStandings } from '@fcl/core/protocol/scoring';
import { DAY, HOUR } from '@fcl/core/time';
import { changeLeague } from '@fcl/server/leagues/league';
import { writeLineup } from '@fcl/server/rosters/lineups';
import { loadStandings } from '@fcl/server/scoring/standings';
import { setUpLeague } from '@fcl/server/testing/leagues';
import { batted, pointsBySlot, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

/** A league scored on runs alone, an hour into its first match. */
async function openingMatch(server) {
  const season = await setUpSeason(server, { rules: { enabledCategories: ['runs'] } });
  await server.advance(DAY + HOUR);
  const matchId = season.tournament.matches[0].id;
  const [home, away] = season.managers;
  return { season, home, away, matchId, play: (lines, status) => playMatch(server, matchId, lines, status) };
}

test('before the draft, Standings lists the teams at zero', async ({ server }) => {
  expect(await pointsBySlot(await setUpLeague(server, { managers: 2 }))).toEqual([0, 0]);
});

test('acceptance check 10: two teams tied for first in Runs both get 3.5 points', async ({ server }) => {
  const { season, home, away, play } = await openingMatch(server);
  await play([batted(home.playerIds[0], 20), batted(home.playerIds[1], 30), batted(away.playerIds[0], 50)]);

  const { table } = await home.call(getMatchups, { params: season.params, query: {} });
  const tied = { place: 1, results: [{ value: 50, rank: 1.5, points: 3.5 }] };
  expect(table.rows.slice(0, 2)).toMatchObject([tied, tied]);
  expect(await pointsBySlot(season)).toEqual([3.5, 3.5, 1.5, 1.5]);
});

test('live figures are provisional, and leave the table when the match is abandoned', async ({ server }) => {
  const { season, home, play } = await openingMatch(server);
  await play([batted(home.playerIds[0], 20)], 'live');
  const { periods } = await home.call(getStandings, { params: season.params });
  expect(periods.map(({ status }) => status)).toEqual(['provisional', 'upcoming']);
  expect(await pointsBySlot(season)).toEqual([4, 2, 2, 2]);

  await play([batted(home.playerIds[0], 20)], 'abandoned');
  expect(await pointsBySlot(season)).toEqual([0, 0, 0, 0]);
});

test('a correction recomputes a settled period', async ({ server }) => {
  const { season, home, away, play } = await openingMatch(server);
  await play([batted(home.playerIds[0], 20), batted(away.playerIds[0], 19)]);
  await server.advance(8 * DAY);
  expect(await pointsBySlot(season)).toEqual([4, 3, 1.5, 1.5]);

  await play([batted(home.playerIds[0], 19), batted(away.playerIds[0], 20)]);
  expect(await pointsBySlot(season)).toEqual([3, 4, 1.5, 1.5]);
});

test('the lines behind a figure are those of the starters at the match’s start', async ({ server }) => {
  const { season, home, matchId, play } = await openingMatch(server);
  const {
    teamId,
    playerIds: [starter, , , reserve],
  } = home;
  const params = { ...season.params, teamId, matchId, periodId: season.periods[0].id };
  await play([batted(starter, 3), batted(reserve, 99)]);
  await home.call(putLineup, { params, body: { starterIds: [reserve] } });

  expect(await home.call(getContributions, { params })).toMatchObject([
    { player: { id: starter }, matchId, totals: { runs: 3 } },
  ]);
  const { lines } = await home.call(getScorecard, { params });
  expect(Object.fromEntries(lines.map((line) => [line.figures.runs, line.teamId]))).toEqual({
    3: teamId,
    99: null,
  });
});

test('a match that started before the draft ended scores for nobody', async ({ server }) => {
  const tournament = await addTournament(server);
  const periods = [{ startAt: server.clock.now(), endAt: server.clock.now() + 7 * DAY }];
  await server.advance(DAY + HOUR);
  const season = await setUpSeason(server, { tournament, periods });
  const matchId = tournament.matches[0].id;
  await playMatch(server, matchId, [batted(season.commissioner.playerIds[0], 80)]);

  expect(await pointsBySlot(season)).toEqual([0, 0, 0, 0]);
  const scorecard = await season.commissioner.call(getScorecard, { params: { ...season.params, matchId } });
  expect(scorecard).toMatchObject({ isInSchedule: false, lines: [{ teamId: null }] });
});

test('standings read in a change that is rolled back are not remembered', async ({ server }) => {
  const season = await setUpSeason(server, { rules: { enabledCategories: ['runs'] } });
  const { teamId, playerIds } = season.commissioner;
  const failing = changeLeague(server.context, season.id, async (tx, league) => {
    await writeLineup(tx, teamId, [], server.clock.now());
    await loadStandings(tx, league, server.clock.now());
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  await changeLeague(server.context, season.id, async () => undefined);

  await server.advance(DAY);
  await playMatch(server, season.tournament.matches[0].id, [batted(playerIds[0], 9)]);
  expect(await pointsBySlot(season)).toEqual([4, 2, 2, 2]);
});

test('periods and matches from elsewhere are not found', async ({ server }) => {
  const {
    commissioner: { call },
    params,
  } = await setUpSeason(server);
  const { periods, tournament } = await setUpSeason(server);
  await expect(call(getMatchups, { params, query: { periodId: periods[0].id } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    call(getScorecard, { params: { ...params, matchId: tournament.matches[0].id } }),
  ).rejects.toMatchObject({ status: 404 });
});
