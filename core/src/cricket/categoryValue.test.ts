import { matchOn, totals } from '@fcl/core/scoring/testing/examples';
import { expect, test } from 'vitest';
import { CATEGORY_IDS } from './categories';
import { categoryValue, formatCategory, meetsMinimum } from './categoryValue';
import { sumTotals } from './figures';

test('the nine categories follow their definitions', () => {
  const batting = { runs: 45, ballsFaced: 30, fours: 4, sixes: 2 };
  const bowling = { wickets: 3, ballsBowled: 24, runsConceded: 30, dotBalls: 11 };
  const line = totals({ ...batting, ...bowling, catches: 2, stumpings: 1, runOuts: 1 });
  expect(Object.fromEntries(CATEGORY_IDS.map((id) => [id, categoryValue(id, line)]))).toEqual({
    runs: 45,
    strikeRate: 150,
    boundaries: 6,
    forties: 1,
    wickets: 3,
    dotBalls: 11,
    economy: 7.5,
    threeWicketHauls: 1,
    dismissals: 4,
  });
});

test.each([
  ['forties', 'runs', [25, 20], 0],
  ['forties', 'runs', [45, 60], 2],
  ['forties', 'runs', [39, 40], 1],
  ['threeWicketHauls', 'wickets', [2, 2], 0],
  ['threeWicketHauls', 'wickets', [3, 6], 2],
])('%s are counted by innings: %s of %j make %i', (category, figure, innings, expected) => {
  const lines = innings.map((value, index) => ({ playerId: 'a', innings: 1 + 2 * index, [figure]: value }));
  expect(categoryValue(category, matchOn(1, lines).totals.get('a'))).toBe(expected);
});

test('a rate divides sums, and does not average rates', () => {
  const team = sumTotals([totals({ runs: 6, ballsFaced: 1 }), totals({ runs: 34, ballsFaced: 39 })]);
  expect(categoryValue('strikeRate', team)).toBe(100);
});

test('23 balls bowled misses the Economy minimum, and 24 meets it', () => {
  expect(meetsMinimum('economy', totals({ ballsBowled: 23 }))).toBe(false);
  expect(meetsMinimum('economy', totals({ ballsBowled: 24 }))).toBe(true);
});

test('29 balls faced misses the Strike Rate minimum, and 30 meets it', () => {
  expect(meetsMinimum('strikeRate', totals({ ballsFaced: 29 }))).toBe(false);
  expect(meetsMinimum('strikeRate', totals({ ballsFaced: 30 }))).toBe(true);
});

test('rates are written as on a scorecard, with a dash when there was no ball', () => {
  const line = totals({ runs: 40, ballsFaced: 30, runsConceded: 28, ballsBowled: 24 });
  expect(['runs', 'strikeRate', 'economy'].map((id) => formatCategory(id, line))).toEqual([
    '40',
    '133.3',
    '7.00',
  ]);
  expect(formatCategory('economy', totals({ runsConceded: 5 }))).toBe('–');
});
