import { teamOf } from '@fcl/core/market/market';
import { getMarket } from '@fcl/core/protocol/market';
import { putLineup } from '@fcl/core/protocol/rosters';
import { HOUR } from '@fcl/core/time';
import { setUpMarket } from '@fcl/server/testing/market';
import { batted, pointsBySlot } from '@fcl/server/testing/seasons';
import { startTestServer, TEST_START } from '@fcl/server/testing/testServer';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const HOURS = 96;
const MATCH_HOURS = [3, 10, 20, 26, 34, 45, 57, 59, 70, 82];
const hour = fc.integer({ min: 1, max: HOURS - 12 });

const anySeason = fc.record({
  rules: fc.record({
    waiverMode: fc.constantFrom('midnight', 'preMatch'),
    lineupLock: fc.constantFrom('period', 'match'),
    tradeReviewHours: fc.constantFrom(2, 9, 24),
  }),
  /** A result that takes longer than five hours comes after its lock has lapsed. */
  resultHours: fc.array(fc.constantFrom(3, 4, 8), { minLength: 10, maxLength: 10 }),
  moves: fc.array(
    fc.record({
      at: hour,
      kind: fc.constantFrom('bid', 'tie', 'trade', 'lineup'),
      seat: fc.nat(3),
      pick: fc.nat(4),
    }),
    { minLength: 14, maxLength: 14 },
  ),
  sleeps: fc.array(fc.record({ from: hour, hours: fc.integer({ min: 12, max: 72 }) }), {
    minLength: 2,
    maxLength: 4,
  }),
});

/** Moves name players by rank, so that they mean the same on two servers. */
function movesIn(league, { players }) {
  const ids = (ranks) => ranks.map((rank) => players[rank].id);
  const drafted = (seat, pick) => ids([seat + 4 * pick]);
  const bid = (seat, pick, amount) =>
    league.bid(league.managers[seat], league.freeAgentIds[pick * 3], amount, drafted(seat, pick)[0]);
  const other = (seat, pick) => (seat + 1 + (pick % 3)) % 4;
  return {
    bid: (seat, pick) => bid(seat, pick, seat + pick),
    tie: (seat, pick) => bid(seat, pick, 7).then(() => bid(other(seat, pick), pick, 7)),
    trade: (seat, pick) =>
      league.agree(league.managers[seat], league.managers[other(seat, pick)], {
        give: drafted(seat, pick),
        get: drafted(other(seat, pick), (pick + 1) % 5),
      }),
    lineup: (seat, pick) =>
      league.managers[seat].call(putLineup, {
        params: { ...league.params, teamId: league.managers[seat].teamId },
        body: { starterIds: [0, 1, 2].flatMap((next) => drafted(seat, (pick + next) % 5)) },
      }),
  };
}

/** A server that is asleep runs no chores. A move or a result that reaches it is the first thing after waking. */
async function play({ rules, resultHours, moves }, sleeps) {
  const server = await startTestServer();
  try {
    const fixtures = MATCH_HOURS.map((at, index) => ({
      startAt: TEST_START + at * HOUR,
      home: index % 4,
      away: (index + 1 + (index % 3)) % 4,
    }));
    const tournament = await addTournament(server, { matches: fixtures, playersPerTeam: 10 });
    const periods = [0, 48].map((at) => ({
      startAt: TEST_START + at * HOUR,
      endAt: TEST_START + (at + 48) * HOUR,
    }));
    const league = await setUpMarket(server, { tournament, periods, rules });
    const make = movesIn(league, tournament);
    const answers = [];

    for (let now = 1; now <= HOURS; now++) {
      server.clock.advance(HOUR);
      for (const [index, { id, homeId, awayId }] of tournament.matches.entries()) {
        if (MATCH_HOURS[index] + resultHours[index] !== now) continue;
        const playing = tournament.players.filter(({ realTeamId }) => [homeId, awayId].includes(realTeamId));
        await playMatch(
          server,
          id,
          playing.map((player) => batted(player.id, (player.rank * (index + 7)) % 61)),
        );
      }
      if (!sleeps.some(({ from, hours }) => from <= now && now < from + hours)) await server.advance(0);
      for (const { kind, seat, pick } of moves.filter(({ at }) => at === now))
        answers.push(
          await make[kind](seat, pick).then(
            () => 'taken',
            ({ code }) => code,
          ),
        );
    }
    await server.advance(HOUR);

    const rankOf = (playerId) => tournament.players.find(({ id }) => id === playerId).rank;
    const market = await league.commissioner.call(getMarket, { params: league.params });
    const spots = await server.db.selectFrom('lineupSpots').selectAll().execute();
    const teams = league.managers.map(({ teamId }) => ({
      budget: teamOf(market, teamId).faabLeft,
      roster: teamOf(market, teamId).playerIds.map(rankOf).sort(),
      lineups: spots
        .filter((spot) => spot.teamId === teamId)
        .map(({ playerId, fromAt, toAt }) => `${rankOf(playerId)} ${fromAt} ${toAt}`)
        .sort(),
    }));
    return { answers, teams, points: await pointsBySlot(league) };
  } finally {
    await server.close();
  }
}

test(
  'a season with any stretches of downtime ends with the rosters, budgets and standings of one with none',
  { timeout: 240_000 },
  async () => {
    const spent = [];
    const holds = fc.asyncProperty(anySeason, async (season) => {
      const awake = await play(season, []);
      expect(await play(season, season.sleeps)).toEqual(awake);
      spent.push(...awake.teams.filter(({ budget }) => budget < 100));
    });
    await fc.assert(holds, { seed: 12, numRuns: Number(process.env.RUNS ?? 4), endOnFailure: true });
    expect(spent).not.toEqual([]);
  },
);
