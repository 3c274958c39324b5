import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { FIGURE_NAMES } from '@fcl/core/cricket/figures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankCategory, rankTeams } from './rankPoints';
import { totals } from './testing/examples';

const pointsIn = (category, teams) => rankCategory(category, teams.map(totals)).map(({ points }) => points);
const bowled = (runsConceded, ballsBowled) => ({ runsConceded, ballsBowled });

test('acceptance check 10: two of four teams tied for first in Runs get 3.5 points each', () => {
  const results = rankCategory(
    'runs',
    [120, 80, 120, 40].map((runs) => totals({ runs })),
  );
  expect(results.map(({ points }) => points)).toEqual([3.5, 2, 3.5, 1]);
  expect(results.map(({ rank }) => rank)).toEqual([1.5, 3, 1.5, 4]);
});

test('a lower economy is better', () => {
  expect(pointsIn('economy', [bowled(40, 24), bowled(0, 24), bowled(60, 48), bowled(20, 24)])).toEqual([
    1, 4, 2, 3,
  ]);
});

test('teams below a minimum share the bottom places, however good their rates', () => {
  expect(pointsIn('economy', [bowled(1, 23), bowled(70, 24), bowled(0, 0), bowled(30, 24)])).toEqual([
    1.5, 3, 1.5, 4,
  ]);
});

test('rates compare as exact fractions, not as the figures shown', () => {
  const batted = (runs, ballsFaced) => ({ runs, ballsFaced });
  const allShownAs133 = [batted(40, 30), batted(400, 300), batted(1333, 1000), batted(4000, 3001)];
  expect(pointsIn('strikeRate', allShownAs133)).toEqual([3.5, 3.5, 2, 1]);
});

test('each category hands out 1 + 2 + … + N points, whatever the order of the teams', () => {
  const figures = fc.record(Object.fromEntries(FIGURE_NAMES.map((name) => [name, fc.nat(60)])));
  fc.assert(
    fc.property(fc.array(figures.map(totals), { minLength: 4, maxLength: 12 }), (teams) => {
      const ranked = rankTeams(teams, CATEGORY_IDS);
      const handedOut = ranked.reduce((sum, team) => sum + team.points, 0);
      expect(handedOut).toBe((9 * teams.length * (teams.length + 1)) / 2);
      expect(rankTeams([...teams].reverse(), CATEGORY_IDS).reverse()).toEqual(ranked);
    }),
    { seed: 1 },
  );
});
