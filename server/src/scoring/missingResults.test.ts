import { zeroFigures } from '@fcl/core/cricket/figures';
import { putLineup } from '@fcl/core/protocol/rosters';
import { getStandings, getUncountedLines } from '@fcl/core/protocol/scoring';
import { describeMissing } from '@fcl/core/scoring/missingResults';
import { DAY, HOUR } from '@fcl/core/time';
import { recordScorecard } from '@fcl/server/feed/recordScorecard';
import { linkByHand, listDoubtfulLinks } from '@fcl/server/operator/manualLinks';
import { batted, makeMoves, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { expect } from 'vitest';

const missingIn = async ({ commissioner, params }) =>
  (await commissioner.call(getStandings, { params })).missing;

const scoreByName = (server, { id }, names) =>
  recordScorecard(server.context, id, {
    status: 'done',
    lines: names.map((name) => ({ ...zeroFigures(), name, team: 'TA', innings: 1, runs: 9, ballsFaced: 5 })),
  });

test('standings name overdue matches and count waiting figures, until each is mended', async ({ server }) => {
  const season = await setUpSeason(server);
  const { id: tournamentId, matches, players } = season.tournament;
  await server.advance(DAY + 4 * HOUR);
  expect(await missingIn(season)).toBeNull();

  await scoreByName(server, matches[0], ['Nobody Known', 'Someone Else']);
  await server.advance(DAY + HOUR);
  expect(describeMissing(await missingIn(season))).toBe(
    'Provisional: match 2 has no result yet; 2 players’ figures are waiting.',
  );

  await playMatch(server, matches[1].id, [], 'abandoned');
  const [link] = await listDoubtfulLinks(server.db, tournamentId);
  await linkByHand(server.context, link, { ...players[0], tournamentId });
  expect(describeMissing(await missingIn(season))).toBe('Provisional: 1 player’s figures are waiting.');

  await playMatch(server, matches[0].id, [batted(players[0].id, 9), batted(players[4].id, 9)]);
  expect(await missingIn(season)).toBeNull();
});

test('a league is not told of gaps before its draft, or in a franchise that it excludes', async ({
  server,
}) => {
  const matches = [-1, 1].map((days) => ({ startAt: TEST_START + days * DAY }));
  const tournament = await addTournament(server, { matches });
  const periods = [{ startAt: TEST_START - 2 * DAY, endAt: TEST_START + 5 * DAY }];
  const rules = { excludedRealTeamIds: [tournament.realTeams[0].id] };
  const [whole, excluding] = [
    await setUpSeason(server, { tournament, periods }),
    await setUpSeason(server, { tournament, periods, rules }),
  ];
  await server.advance(2 * DAY);
  await scoreByName(server, tournament.matches[1], ['Nobody Known']);
  expect(await missingIn(whole)).toMatchObject({ matchNumbers: [], playerCount: 1 });
  expect(await missingIn(excluding)).toBeNull();
});

test('a team is shown what its players did on the bench, before they joined, and in a washout', async ({
  server,
}) => {
  const matches = [1, 2].map((hours) => ({ startAt: TEST_START + hours * HOUR }));
  const tournament = await addTournament(server, { matches });
  const season = await setUpSeason(server, { tournament });
  const { commissioner: me, params, freeAgentIds, managers } = season;
  const { teamId } = me;
  const [starter, benched] = me.playerIds;
  await me.call(putLineup, { params: { ...params, teamId }, body: { starterIds: [starter] } });
  await server.advance(3 * HOUR);
  const others = [batted(managers[1].playerIds[4], 4), batted(freeAgentIds[4], 5)];
  await playMatch(server, tournament.matches[0].id, [
    batted(starter, 1),
    batted(benched, 2),
    batted(freeAgentIds[0], 3),
    ...others,
  ]);
  await playMatch(server, tournament.matches[1].id, [batted(starter, 6)], 'abandoned');
  await makeMoves(server, season, [{ playerId: freeAgentIds[0], fromTeamId: null, toTeamId: teamId }]);

  const lines = await me.call(getUncountedLines, {
    params: { ...params, teamId, periodId: season.periods[0].id },
  });
  expect(lines.map(({ totals, reason }) => [totals.runs, reason])).toEqual([
    [2, 'benched'],
    [3, 'notYetOwned'],
    [6, 'abandoned'],
  ]);
});
