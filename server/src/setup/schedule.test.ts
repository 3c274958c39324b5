import { mergeWithNext, splitPeriod } from '@fcl/core/league/editPeriods';
import { DEFAULT_PLAN } from '@fcl/core/league/planPeriods';
import { DAY } from '@fcl/core/time';
import { matchesIn } from '@fcl/core/tournament/periods';
import { editSettings, readActivity, readLeague, setUpLeague } from '@fcl/server/testing/leagues';
import { setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament } from '@fcl/server/testing/tournaments';
import { changeTournament } from '@fcl/server/tournaments/changeTournament';
import { moveMatch } from '@fcl/server/tournaments/matchEdits';
import { findMatch, loadMatches } from '@fcl/server/tournaments/tournament';
import { expect } from 'vitest';

const setByHand = (league, periods) => editSettings(league, { schedule: { plan: null, periods } });

async function matchesByPeriod(server, league) {
  const matches = await loadMatches(server.db, league.tournamentId);
  return (await readLeague(league)).periods.map((period) => matchesIn(period, matches).length);
}

async function announce(server, { tournamentId }, days) {
  const matches = days.map((day) => ({
    id: `day-${day}`,
    tournamentId,
    number: 100 + day,
    startAt: TEST_START + day * DAY,
    isPlayoff: 0,
    status: 'scheduled',
  }));
  await changeTournament(server.context, tournamentId, (tx) =>
    tx.insertInto('matches').values(matches).execute(),
  );
  await server.advance(0);
}

test('a new league has weekly periods, which follow a new plan and a new time zone', async ({ server }) => {
  const league = await setUpLeague(server, { tournamentId: (await addTournament(server)).id });
  expect(await matchesByPeriod(server, league)).toEqual([7, 7]);
  await editSettings(league, {
    schedule: { plan: { ...DEFAULT_PLAN, cadence: 'matches', matchesPerPeriod: 5 }, periods: [] },
  });
  await editSettings(league, { timeZone: 'Asia/Kolkata' });
  expect(await matchesByPeriod(server, league)).toEqual([5, 5, 4]);
  expect((await readLeague(league)).periods[0].startAt).toBe(Date.parse('2027-03-02T00:00+05:30'));
});

test('a league created mid-tournament schedules only the matches to come', async ({ server }) => {
  const { id } = await addTournament(server);
  await server.advance(5.5 * DAY);
  expect(await matchesByPeriod(server, await setUpLeague(server, { tournamentId: id }))).toEqual([7, 2]);
});

test('a league created before the fixtures gets its periods when they arrive', async ({ server }) => {
  const league = await setUpLeague(server, {
    tournamentId: (await addTournament(server, { matches: [] })).id,
  });
  expect(league.periods).toEqual([]);
  await announce(server, league, [3, 4, 12]);
  expect(await matchesByPeriod(server, league)).toEqual([2, 1]);
  expect((await readActivity(league))[0]).toBe(
    'The schedule was fitted to the new fixtures and has 2 periods.',
  );
});

test('a schedule set by hand is left alone when fixtures arrive, and its gap is reported', async ({
  server,
}) => {
  const league = await setUpSeason(server);
  await setByHand(league, mergeWithNext(league.periods, 0));
  await announce(server, league, [20, 21]);
  expect(await matchesByPeriod(server, league)).toEqual([14]);
  expect((await readActivity(league))[0]).toContain('The schedule leaves out 2 matches.');
});

test('in season a period locks at its own start, and later ones stay editable', async ({ server }) => {
  const league = await setUpSeason(server);
  const [first, second] = league.periods;
  await server.advance(first.startAt - server.clock.now());
  await expect(setByHand(league, mergeWithNext(league.periods, 0))).rejects.toThrow('Period 1 has begun');
  await expect(setByHand(league, [first, { ...second, startAt: second.startAt - 1 }])).rejects.toMatchObject({
    fields: { schedule: 'Period 1 would overlap period 2.' },
  });
  await server.advance(3 * DAY);
  await setByHand(league, splitPeriod(league.periods, second.startAt + 2 * DAY));
  expect(await matchesByPeriod(server, league)).toEqual([7, 2, 5]);
  expect((await readActivity(league))[0]).toContain('Period 3 runs from Thu 11 Mar, 00:00');
});

test('fixtures moved while the server is stopped are followed as of each edit', async ({ server }) => {
  const tournament = await addTournament(server);
  const league = await setUpLeague(server, { tournamentId: tournament.id });
  await editSettings(league, {
    schedule: { plan: { ...DEFAULT_PLAN, cadence: 'matches', matchesPerPeriod: 4 }, periods: [] },
  });
  const putOff = async (index, day) => {
    const match = await findMatch(server.db, tournament.id, tournament.matches[index].id);
    await moveMatch(server.context, match, TEST_START + day * DAY);
  };

  await putOff(1, 20);
  server.clock.advance(7 * DAY);
  await putOff(7, 21);
  await server.advance(15 * DAY);

  // The second period had begun by the second edit, so it alone is left short.
  expect(await matchesByPeriod(server, league)).toEqual([4, 3, 4, 3]);
});
