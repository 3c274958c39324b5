import { getLeague, listLeagues } from '@fcl/core/protocol/leagues';
import { putLineup } from '@fcl/core/protocol/rosters';
import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { updateLeague } from '@fcl/server/leagues/league';
import { readActivity, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpMarket } from '@fcl/server/testing/market';
import { batted, setUpSeason } from '@fcl/server/testing/seasons';
import { seedSeasons } from '@fcl/server/testing/seedSeasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import { moveMatch } from '@fcl/server/tournaments/matchEdits';
import { expect } from 'vitest';
import { endLeaguesChore } from './endLeagues';

const FIRST_MATCH_ONLY = [{ startAt: TEST_START, endAt: TEST_START + DAY + HOUR }];
const phaseOf = async ({ commissioner, params }) => (await commissioner.call(getLeague, { params })).phase;

test('a league waits for its last result, then ends once and names its winner', async ({ server }) => {
  const season = await setUpSeason(server, { periods: FIRST_MATCH_ONLY });
  await server.advance(DAY + 2 * HOUR);
  expect(await phaseOf(season)).toBe('season');

  await playMatch(server, season.tournament.matches[0].id, [batted(season.managers[1].playerIds[0], 30)]);
  const twoProcesses = [endLeaguesChore(server.context), endLeaguesChore(server.context)];
  await Promise.all(twoProcesses.map((sweep) => sweep()));
  await server.advance(MINUTE);

  expect(await phaseOf(season)).toBe('ended');
  expect((await readActivity(season)).filter((message) => message.includes('title'))).toEqual([
    'Night Watchmen won the title.',
  ]);
  expect(await season.commissioner.call(listLeagues)).toMatchObject([{ winnerNames: ['Night Watchmen'] }]);
});

test('a final played on its reserve day counts, though the move is reported only afterwards', async ({
  server,
}) => {
  const matches = [{ startAt: TEST_START + HOUR }, { startAt: TEST_START + DAY, isPlayoff: true }];
  const tournament = await addTournament(server, { matches });
  const [opener, final] = tournament.matches;
  const season = await setUpSeason(server, { tournament });
  await server.advance(5 * HOUR);
  await playMatch(server, opener.id, [batted(season.managers[0].playerIds[0], 10)]);
  await server.advance(2 * DAY);

  await moveMatch(server.context, final, final.startAt + DAY);
  await playMatch(server, final.id, [batted(season.managers[1].playerIds[0], 90)]);
  await server.advance(DAY);
  expect(await readActivity(season)).toContain('Night Watchmen won the title.');
});

test('the end of a league cancels its open claims and trades, and closes its lineups', async ({ server }) => {
  const tournament = await addTournament(server, { matches: [{ startAt: TEST_START + MINUTE }] });
  const periods = [{ startAt: TEST_START, endAt: TEST_START + HOUR }];
  const market = await setUpMarket(server, { tournament, periods });
  const [me, rival] = market.managers;
  await market.bid(me, market.freeAgentIds[0], 5, me.playerIds[4]);
  const trade = await market.agree(me, rival);
  await playMatch(server, tournament.matches[0].id, [], 'abandoned');
  await server.advance(HOUR);

  expect(await market.readTrade(trade)).toMatchObject({ state: 'cancelled' });
  expect(await market.claimsOf(me)).toMatchObject({ pending: [], results: [{ state: 'cancelled' }] });
  const lineup = { params: { ...market.params, teamId: me.teamId }, body: { starterIds: [] } };
  await expect(me.call(putLineup, lineup)).rejects.toMatchObject({ code: 'leagueEnded' });
});

test('a league that never drafted ends with its tournament', async ({ server }) => {
  const tournament = await addTournament(server, { matches: [{ startAt: TEST_START + HOUR }] });
  const league = await setUpLeague(server, { tournamentId: tournament.id });
  await server.advance(2 * DAY);
  await playMatch(server, tournament.matches[0].id, [batted(tournament.players[0].id, 1)]);
  await server.advance(DAY);
  expect(await phaseOf(league)).toBe('setup');

  await server.advance(7 * DAY);
  expect(await phaseOf(league)).toBe('ended');
});

test('a sweep reaches every league, past its first page', async ({ server }) => {
  const tournament = await addTournament(server, { matches: [{ startAt: TEST_START + HOUR }] });
  const { id } = await server.addUser();
  const rules = { teamCount: 4, rosterSize: 3, starters: 1, waiverMode: 'preMatch' };
  await seedSeasons(server.context, tournament, { leagues: 101, managerIdsOf: () => [id], rules });
  server.clock.advance(3 * DAY);
  await playMatch(server, tournament.matches[0].id, [batted(tournament.players[0].id, 1)]);
  await endLeaguesChore(server.context)();

  expect(await server.db.selectFrom('leagues').select('phase').distinct().execute()).toEqual([
    { phase: 'ended' },
  ]);
});

test('a league that cannot be read keeps no other from ending', async ({ server }) => {
  const setUp = () => setUpSeason(server, { periods: FIRST_MATCH_ONLY });
  const [damaged, sound] = [await setUp(), await setUp()].sort((a, b) => a.id.localeCompare(b.id));
  await updateLeague(server.db, damaged.id, { rules: 'not JSON' });
  server.clock.advance(DAY);
  await playMatch(server, sound.tournament.matches[0].id, []);

  await expect(server.advance(HOUR)).rejects.toThrow('1 league failed');

  expect(await phaseOf(sound)).toBe('ended');
});
