import { estimateFinish, likelyDraftMs } from '@fcl/core/draft/estimateFinish';
import { withSetup } from '@fcl/core/draft/lobby';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import { indexPool } from '@fcl/core/draft/room';
import { player } from '@fcl/core/draft/testing/pools';
import { auction, snake } from '@fcl/core/draft/testing/table';
import { sumOf } from '@fcl/core/statistics';
import { HOUR, MINUTE } from '@fcl/core/time';
import { describe, expect, test } from 'vitest';
import { asIfFull } from './asIfFull';
import { isLargeJump } from './isLargeJump';
import { picksUntilTurn } from './picksUntilTurn';
import { projectSquads } from './projectSquads';
import { suggestedPrices } from './suggestedPrices';

describe('suggested prices', () => {
  const pricesAt = (table) => suggestedPrices(table.state, table.room.pool);

  test("share the room's money among those who will be drafted, and value the rest at 1", () => {
    const prices = [...pricesAt(auction()).values()];
    expect(Math.abs(sumOf(prices.slice(0, 20)) - 4 * 998)).toBeLessThanOrEqual(10);
    expect(prices).toEqual([...prices].sort((a, b) => b - a));
    expect(new Set(prices.slice(20))).toEqual(new Set([1]));
  });

  test('in a lobby with empty seats are those of the full draft', () => {
    const table = auction();
    const { rules, teams } = table.state;
    const lobby = withSetup(table.state, { rules, seats: teams.slice(0, 1) });
    expect(suggestedPrices(asIfFull(lobby, teams.length), table.room.pool)).toEqual(pricesAt(table));
    expect(asIfFull(table.state, 12)).toBe(table.state);
  });

  test('fall after an overpayment and rise after a bargain', () => {
    const [dear, cheap] = [auction(), auction()];
    const before = pricesAt(dear).get('p2');
    dear.hammerAt('B', 'p1', 950);
    cheap.hammerAt('B', 'p1', 2);
    expect(pricesAt(dear).get('p2')).toBeLessThan(before);
    expect(pricesAt(cheap).get('p2')).toBeGreaterThan(before);
    expect(pricesAt(cheap).has('p1')).toBe(false);
  });

  test('are level when nothing tells the players apart', () => {
    const pool = indexPool(
      rankPlayers(
        Array.from({ length: 20 }, (_, index) => player(`p${index}`)),
        ['runs'],
      ),
    );
    expect(new Set(pricesAt(auction({ pool })).values())).toEqual(new Set([200]));
  });
});

test('a squad is projected by its categories, with its mix of roles', () => {
  const table = snake({ enabledCategories: ['runs', 'wickets'] });
  const best = (role) => table.room.pool.players.find((each) => each.role === role).id;
  table.send('A', 'pick', { playerId: best('bat') });
  table.send('B', 'pick', { playerId: best('bowl') });
  const squads = projectSquads(table.state, table.room.pool);
  expect(squads.map(({ results }) => results.map(({ rank }) => rank).join())).toEqual([
    '1,4',
    '4,1',
    '2.5,2.5',
    '2.5,2.5',
  ]);
  expect(squads[0].roles).toEqual({ bat: 1, bowl: 0, ar: 0, wk: 0 });
});

test('picks until my turn follow the snake', () => {
  const table = snake();
  table.step();
  expect([...'ABCD'].map((teamId) => picksUntilTurn(table.state, teamId))).toEqual([6, 0, 1, 2]);
  expect(picksUntilTurn(table.playOut(), 'A')).toBeNull();
});

test.each([
  [12, 130, 20, true],
  [12, 130, 120, false],
  [1, 20, 1, false],
  [200, 250, 100, false],
  [200, 320, 100, true],
])(
  'from %i to %i on a player suggested at %i is a large jump: %s',
  (highBid, amount, suggested, expected) => {
    expect(isLargeJump(highBid, amount, suggested)).toBe(expected);
  },
);

test("the finish estimate starts at the likely length, then follows the room's pace and ignores pauses", () => {
  const table = snake({ rosterSize: 15 });
  const msToGo = () => estimateFinish(table.state, table.now) - table.now;
  expect(msToGo()).toBe(likelyDraftMs({ ...table.state.rules, teamCount: 4 }));
  table.send('A', 'pause');
  table.wait(HOUR);
  table.send('A', 'resume');
  table.wait(30 * 60_500);
  expect(Math.round(msToGo() / MINUTE)).toBe(29);
});
