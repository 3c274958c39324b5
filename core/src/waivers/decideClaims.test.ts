import { testMarket, testOffer } from '@fcl/core/market/testing/examples';
import { tradeDeal } from '@fcl/core/trades/terms';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decideClaims, turnedOnTie, winnersOf } from './decideClaims';

const claim = (teamId, addPlayerId, bid, dropPlayerId = `${teamId.toLowerCase()}1`) => ({
  id: `${teamId} ${addPlayerId} ${dropPlayerId}`,
  teamId,
  addPlayerId,
  dropPlayerId,
  bid,
});

/** Each claim's state and reason, in the order given. */
function outcomes(claims, { market = testMarket(), points = {} } = {}) {
  const decisions = decideClaims(market, claims, new Map(Object.entries(points)));
  return claims.map((placed) => {
    const { state, reason } = decisions.find((decision) => decision.claim === placed);
    return reason ? `${state}. ${reason}` : state;
  });
}

test('acceptance check 8: a bid of 12 beats a bid of 9', () => {
  expect(outcomes([claim('A', 'x', 9), claim('B', 'x', 12)])).toEqual([
    'lost. Outbid: the winning bid was 12.',
    'won',
  ]);
});

test('of claims of 12, 9 and 0, one wins and the others are told why not', () => {
  const outbid = 'lost. Outbid: the winning bid was 12.';
  expect(outcomes([claim('A', 'x', 0), claim('B', 'x', 12), claim('C', 'x', 9)])).toEqual([
    outbid,
    'won',
    outbid,
  ]);
});

test('a bid of 0 wins unopposed', () => {
  expect(outcomes([claim('A', 'x', 0)])).toEqual(['won']);
});

test('a tie goes to the team lower in the standings, then to the later draft slot', () => {
  const tied = [claim('A', 'x', 7), claim('F', 'x', 7)];
  expect(outcomes(tied, { points: { A: 10, F: 10.5 } })).toEqual([
    'won',
    'lost. Tied at 7: the team lower in the standings won.',
  ]);
  expect(outcomes(tied, { points: { A: 10, F: 10 } })).toEqual([
    'lost. Tied at 7 and level in the standings: the later draft slot won.',
    'won',
  ]);
});

test('the budget is rechecked after each win, and the next bidder gains', () => {
  expect(outcomes([claim('A', 'y', 50, 'a2'), claim('A', 'x', 60), claim('B', 'y', 1)])).toEqual([
    'invalid. A bid must be from 0 to 40, the budget left.',
    'won',
    'won',
  ]);
});

test('a second choice with the same drop counts only if the first fails', () => {
  const choices = [claim('A', 'x', 20), claim('A', 'y', 5)];
  expect(outcomes(choices)).toEqual(['won', 'invalid. The player to drop has already left your roster.']);
  expect(outcomes([...choices, claim('B', 'x', 21)])[1]).toBe('won');
});

test("a team's equal bids are tried in the order placed", () => {
  expect(outcomes([claim('A', 'y', 5), claim('A', 'x', 5)])[0]).toBe('won');
});

test('one open spot takes one player', () => {
  const market = testMarket({ rosterSize: 4 });
  expect(outcomes([claim('A', 'x', 2, null), claim('A', 'y', 1, null)], { market })).toEqual([
    'won',
    'invalid. A full roster needs a player to drop.',
  ]);
});

test('a team does not outbid itself', () => {
  expect(outcomes([claim('A', 'x', 9), claim('A', 'x', 3, 'a2')])[1]).toBe(
    'invalid. That player had already been signed.',
  );
});

test('a claim is invalid if its drop has since entered an accepted trade', () => {
  const market = { ...testMarket(), deals: [tradeDeal(testOffer())] };
  expect(outcomes([claim('A', 'x', 9)], { market })).toEqual([
    'invalid. The player to drop is in an accepted trade.',
  ]);
});

const anyClaim = fc
  .tuple(fc.constantFrom(...'ABCD'), fc.constantFrom(...'uvwxyz'), fc.constantFrom(0, 30, 45, 80), fc.nat(3))
  .map(([team, add, bid, drop]) => claim(team, add, bid, drop ? `${team.toLowerCase()}${drop}` : null));

test('the standings matter only to a run in which a claim loses a tie', () => {
  const market = testMarket({ rosterSize: 4 });
  const points = new Map(Object.entries({ A: 1, B: 2, C: 3, D: 4 }));
  const holds = fc.property(fc.array(anyClaim), (claims) => {
    const level = decideClaims(market, claims, new Map());
    fc.pre(!turnedOnTie(level));
    expect(decideClaims(market, claims, points)).to.have.deep.members(level);
  });
  fc.assert(holds, { seed: 8, numRuns: 1000 });
});

test('whatever is claimed, a player has one owner, rosters fit and no budget is overspent', () => {
  const market = testMarket({ rosterSize: 4 });
  const holds = fc.property(fc.array(anyClaim, { maxLength: 30, size: 'max' }), (claims) => {
    const decisions = decideClaims(market, claims, new Map());
    expect(decisions).toHaveLength(claims.length);
    const wins = winnersOf(decisions);
    const moved = wins.flatMap((win) => [win.addPlayerId, win.dropPlayerId]).filter(Boolean);
    expect(new Set(moved).size).toBe(moved.length);
    for (const team of market.teams) {
      const own = wins.filter((win) => win.teamId === team.id);
      expect(own.reduce((spent, win) => spent + win.bid, 0)).toBeLessThanOrEqual(100);
      expect(own.filter((win) => !win.dropPlayerId).length).toBeLessThanOrEqual(1);
    }
    for (const { claim: lost } of decisions.filter(({ state }) => state === 'lost'))
      expect(wins.find((win) => win.addPlayerId === lost.addPlayerId).bid).toBeGreaterThanOrEqual(lost.bid);
  });
  fc.assert(holds, { seed: 8, numRuns: 300 });
});
