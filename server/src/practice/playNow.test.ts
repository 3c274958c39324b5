import { DAY, HOUR, MINUTE } from '@fcl/core/time';
import { holds } from '@fcl/core/tournament/periods';
import { chooseToShift } from '@fcl/server/operator/chooseTournament';
import { readLeague } from '@fcl/server/testing/leagues';
import { setUpMarket } from '@fcl/server/testing/market';
import { emptyCup, matchFile } from '@fcl/server/testing/operatorFiles';
import { pointsBySlot, setUpSeason } from '@fcl/server/testing/seasons';
import { test } from '@fcl/server/testing/serverTest';
import { TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, describeTournament, playMatch, practiceCup } from '@fcl/server/testing/tournaments';
import { loadMatches } from '@fcl/server/tournaments/tournament';
import { expect } from 'vitest';
import { playNow } from './playNow';
import { shiftTournament } from './shiftTournament';

const NEXT_WEEK = TEST_START + 7 * DAY;

async function matchNumbersByPeriod(server, season) {
  const matches = await loadMatches(server.db, season.tournament.id);
  const { periods } = await readLeague(season);
  return periods.map((period) =>
    matches.filter(({ startAt }) => holds(period, startAt)).map(({ number }) => number),
  );
}

test('the next practice match scores at once, and the fixtures, periods and trade deadline come with it', async ({
  server,
}) => {
  const tournament = await practiceCup(server);
  const [first, second] = tournament.matches;
  const season = await setUpSeason(server, {
    tournament,
    rules: { rosterSize: 15, starters: 11, tradeDeadlineAt: second.startAt },
  });
  const before = await matchNumbersByPeriod(server, season);

  await playNow(server.context, tournament, first.id);
  await server.advance(MINUTE);

  expect(new Set(await pointsBySlot(season)).size).toBeGreaterThan(1);
  const [played, next] = await loadMatches(server.db, tournament.id);
  expect([played.status, next.status, next.startAt - played.startAt]).toEqual(['done', 'scheduled', DAY]);
  expect((await readLeague(season)).rules.tradeDeadlineAt).toBe(next.startAt);
  expect(await matchNumbersByPeriod(server, season)).toEqual(before);
});

test('a league plays the whole Practice Cup to its end without a day passing', async ({ server }) => {
  const tournament = await practiceCup(server);
  const season = await setUpSeason(server, { tournament });
  const before = await matchNumbersByPeriod(server, season);

  for (const { id } of tournament.matches) await playNow(server.context, tournament, id);
  await server.advance(MINUTE);

  expect(await matchNumbersByPeriod(server, season)).toEqual(before);
  const pointsInAPeriod = 9 * (4 + 3 + 2 + 1);
  expect((await pointsBySlot(season)).reduce((sum, points) => sum + points)).toBe(
    before.length * pointsInAPeriod,
  );
  expect((await readLeague(season)).phase).toBe('ended');
});

test('a shifted tournament is a replay whose results are held back until their new time', async ({
  server,
}) => {
  const cup = await emptyCup(server);
  await cup.importMatches(matchFile());
  await shiftTournament(server.context, cup.id, NEXT_WEEK);
  expect(
    await cup.importMatches(matchFile(), matchFile({ date: '2026-06-03' }, '100002.json')),
  ).toMatchObject([{ verdict: 'held' }, { verdict: 'held' }]);
  expect(await cup.tournament()).toMatchObject({
    kind: 'replay',
    status: 'upcoming',
    startAt: Date.UTC(2027, 2, 8),
  });
  expect(await cup.matches()).toMatchObject([
    { status: 'scheduled', summary: null },
    { startAt: Date.UTC(2027, 2, 10) },
  ]);
  expect(await cup.runs()).toEqual({});

  await server.advance(7 * DAY);
  expect(await cup.runs()).toEqual({ 'AK Rao': 10, 'CM Stone': 1 });
});

test('a shift picks the past tournament, and never one with matches to come', async ({ server }) => {
  const past = await emptyCup(server);
  await past.importMatches(matchFile());
  const coming = await addTournament(server);
  expect(await chooseToShift(server.context)).toMatchObject({ id: past.id });
  await expect(chooseToShift(server.context, coming.id)).rejects.toThrow('all in the past');
});

test("a replay's match that the operator feeds is left to them", async ({ server }) => {
  const cup = await emptyCup(server);
  await cup.importMatches(matchFile());
  await shiftTournament(server.context, cup.id, NEXT_WEEK);
  await cup.importMatches(matchFile({ outcome: null, innings: [[{ runs: 4 }]] }));
  await server.advance(DAY);
  expect(await cup.runs()).toEqual({ 'AK Rao': 4 });
  await cup.importMatches(matchFile());
  expect(await cup.matches()).toMatchObject([{ status: 'done' }]);
});

test('a replay shows each ball at the chosen speed', async ({ server }) => {
  const cup = await emptyCup(server);
  await cup.importMatches(matchFile());
  await shiftTournament(server.context, cup.id, NEXT_WEEK);
  const seen = [];
  async function onTick() {
    seen.push(Object.values(await cup.runs()).reduce((sum, runs) => sum + runs, 0));
    setImmediate(() => server.clock.advance(1000));
  }
  await playNow(server.context, await cup.tournament(), (await cup.matches())[0].id, { speed: 45, onTick });
  expect(seen).toEqual([0, 4, 10, 11]);
  expect(await cup.matches()).toMatchObject([{ status: 'done' }]);
});

test('a league scores a replay of fed results, past a washout, and then it cannot be shifted again', async ({
  server,
}) => {
  const past = await addTournament(server, {
    matches: [30, 20].map((days) => ({ startAt: TEST_START - days * DAY })),
  });
  await playMatch(server, past.matches[0].id, [{ playerId: past.players[1].id, runs: 50 }]);
  await expect(shiftTournament(server.context, past.id, TEST_START - HOUR)).rejects.toThrow(
    'Choose a later --start.',
  );
  await shiftTournament(server.context, past.id, NEXT_WEEK);
  const tournament = await describeTournament(server, past.id);
  const season = await setUpSeason(server, { tournament, rules: { enabledCategories: ['runs'] } });

  for (const { id } of tournament.matches) await playNow(server.context, tournament, id);
  await server.advance(MINUTE);

  expect((await loadMatches(server.db, past.id)).map(({ status }) => status)).toEqual(['done', 'abandoned']);
  expect([await pointsBySlot(season), (await readLeague(season)).phase]).toEqual([[2, 4, 2, 2], 'ended']);
  await expect(shiftTournament(server.context, past.id, NEXT_WEEK)).rejects.toThrow(
    'would erase its standings',
  );
});

test('waivers that were to run before a match still do when it is played early', async ({ server }) => {
  const cup = await practiceCup(server);
  const league = await setUpMarket(server, { tournament: cup, rules: { waiverMode: 'preMatch' } });
  await league.bid(league.commissioner, league.freeAgentIds[0], 3);
  await playNow(server.context, cup, cup.matches[0].id);

  const [played] = await loadMatches(server.db, cup.id);
  const { results } = await league.claimsOf(league.commissioner);
  expect(results[0].movedAt).toBeLessThan(played.startAt);
});
