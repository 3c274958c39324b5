import { isFreeAgent, teamOf } from '@fcl/core/market/market';
import { getMarket } from '@fcl/core/protocol/market';
import { getMatchups } from '@fcl/core/protocol/scoring';
import { acceptTrade, listTrades } from '@fcl/core/protocol/trades';
import { seededRandom, shuffled } from '@fcl/core/random';
import { DAY, HOUR } from '@fcl/core/time';
import { dropsNeeded, isParty } from '@fcl/core/trades/terms';
import { override, setUpMarket, vote } from '@fcl/server/testing/market';
import { test } from '@fcl/server/testing/serverTest';
import { addTournament, playMatch } from '@fcl/server/testing/tournaments';
import fc from 'fast-check';
import { expect } from 'vitest';

const RULES = { rosterSize: 5, faabBudget: 40, tradeReviewHours: 8, vetoThreshold: 0.5 };

/** Each move is planned on the market as it stood before its round, so many collide. */
const MOVES = {
  bid({ league, market, me, some, size }) {
    const [wanted] = some(market.players.filter(({ id }) => isFreeAgent(market, id)).slice(0, 3));
    const { playerIds, faabLeft } = teamOf(market, me.teamId);
    const drop = playerIds.length < RULES.rosterSize ? null : some(playerIds)[0];
    return league.bid(me, wanted.id, Math.ceil(faabLeft / size), drop);
  },
  async trade({ league, market, me, some, size }) {
    const [partner] = some(league.managers.filter((manager) => manager !== me));
    const [mine, theirs] = [me, partner].map(({ teamId }) => some(teamOf(market, teamId).playerIds));
    const [give, get] = [mine.splice(0, size), theirs.splice(0, some([1, 2])[0])];
    const needed = ({ teamId }, sends, receives) => dropsNeeded(market, { teamId, sends, receives });
    const params = await league.offer(me, partner, {
      give,
      get,
      drops: mine.slice(0, needed(me, give, get)),
    });
    await partner.call(acceptTrade, { params, body: { drops: theirs.slice(0, needed(partner, get, give)) } });
  },
  async veto({ league, me }) {
    const params = (await me.call(listTrades, league)).find(
      (trade) => trade.state === 'inReview' && !isParty(trade, me.teamId),
    );
    if (params) await vote(me, params);
  },
  async approve({ league }) {
    const [params] = await league.commissioner.call(listTrades, league);
    if (params) await override(league.commissioner, params, 'approve', 'Fair');
  },
};

const anyMove = fc.record({
  kind: fc.constantFrom('bid', 'bid', 'trade', 'trade', 'veto', 'veto', 'approve'),
  seat: fc.nat(3),
  size: fc.integer({ min: 1, max: 2 }),
  seed: fc.nat(),
});
const anyRound = fc.record({
  moves: fc.array(anyMove, { minLength: 4, maxLength: 8 }),
  hours: fc.constantFrom(1, 7, 12),
});

/** A league whose first period is over. A match then spans each midnight, so that moves meet locks. */
async function setUpAfterFirstPeriod(server) {
  const noon = Math.ceil(server.clock.now() / DAY) * DAY + 12 * HOUR;
  const matches = [1, 10, 34, 58, 82].map((hours) => ({ startAt: noon + hours * HOUR }));
  const tournament = await addTournament(server, { matches });
  const periods = [
    { startAt: noon, endAt: noon + 5 * HOUR },
    { startAt: noon + 5 * HOUR, endAt: noon + 5 * DAY },
  ];
  const league = await setUpMarket(server, { tournament, periods, rules: RULES });
  server.clock.advance(periods[0].endAt - server.clock.now());
  const lines = tournament.players
    .filter(({ realTeamId }) =>
      [tournament.matches[0].homeId, tournament.matches[0].awayId].includes(realTeamId),
    )
    .slice(0, 22)
    .map(({ id, rank }) => ({ playerId: id, runs: rank, ballsFaced: 10 }));
  await playMatch(server, tournament.matches[0].id, lines);
  return league;
}

function allowRefusal(error) {
  if (![400, 404, 409].includes(error.status)) throw error;
}

test(
  'under any concurrent moves: one owner a player, rosters fit, budgets hold, the past stands, bids stay blind',
  { timeout: 120_000 },
  async ({ server }) => {
    const holds = fc.asyncProperty(fc.array(anyRound, { minLength: 8, maxLength: 8 }), async (rounds) => {
      const league = await setUpAfterFirstPeriod(server);
      const { commissioner, managers, params } = league;
      const firstPeriod = () =>
        commissioner.call(getMatchups, { params, query: { periodId: league.periods[0].id } });
      const past = await firstPeriod();
      let market = await commissioner.call(getMarket, { params });

      for (const { moves, hours } of rounds) {
        const play = ({ kind, seat, size, seed }) => {
          const random = seededRandom(seed);
          return MOVES[kind]({
            league,
            market,
            me: managers[seat],
            size,
            some: (items) => shuffled(items, random),
          });
        };
        await Promise.all(moves.map((move) => play(move).catch(allowRefusal)));
        const claims = await server.db
          .selectFrom('claims')
          .selectAll()
          .where('state', '=', 'pending')
          .execute();
        for (const manager of managers) {
          const own = claims.filter(({ teamId }) => teamId === manager.teamId).map(({ id }) => id);
          expect((await league.claimsOf(manager)).pending.map(({ id }) => id)).to.have.members(own);
        }
        await server.advance(hours * HOUR);

        market = await commissioner.call(getMarket, { params });
        const owned = market.teams.flatMap(({ playerIds }) => playerIds);
        expect(new Set(owned).size).toBe(owned.length);
        for (const { playerIds, faabLeft } of market.teams) {
          expect(playerIds.length).toBeLessThanOrEqual(RULES.rosterSize);
          expect(faabLeft).toBeGreaterThanOrEqual(0);
        }
        expect(await firstPeriod()).toEqual(past);
      }
    });
    await fc.assert(holds, { seed: 7, numRuns: 5, endOnFailure: true });

    const statesIn = async (table) =>
      (await server.db.selectFrom(table).select('state').execute()).map(({ state }) => state);
    expect(await statesIn('claims')).toContain('won');
    expect(await statesIn('trades')).toContain('done');
  },
);
