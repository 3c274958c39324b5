import { sumTotals } from '@fcl/core/cricket/figures';
import { scorecardLineSchema } from '@fcl/core/protocol/feed';
import { seededRandom } from '@fcl/core/random';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scorecardOf } from './countFigures';
import { ballCount, recordingAfter } from './recording';
import { simulateMatch } from './simulateMatch';

function squad(id, size, past = null) {
  const players = Array.from({ length: size }, (_, index) => ({
    id: `${id}${index}`,
    name: `${id} ${index}`,
    role: null,
    past,
  }));
  return { id, name: id, players };
}
const simulate = (seed, home = squad('A', 15)) => simulateMatch(home, squad('B', 15), seededRandom(seed));

test('a seed always gives the same match, and another seed another', () => {
  expect(simulate(1)).toEqual(simulate(1));
  expect(simulate(1)).not.toEqual(simulate(2));
});

test('a simulated match keeps to the laws', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 2, max: 20 }), (seed, size) => {
      const { lines, totals } = scorecardOf(simulate(seed, squad('A', size)));
      expect(Math.max(...totals.map(({ balls }) => balls))).toBeLessThanOrEqual(120);
      expect(Math.max(...totals.map(({ wickets }) => wickets))).toBeLessThanOrEqual(10);
      expect(totals[1].runs).toBeLessThanOrEqual(totals[0].runs + 6);
      expect(lines.filter((line) => !scorecardLineSchema.safeParse(line).success)).toEqual([]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a side of proven hitters usually wins', () => {
  const hitters = squad('A', 11, { ...sumTotals([]), matches: 20, ballsFaced: 500, fours: 90, sixes: 70 });
  const results = Array.from({ length: 40 }, (_, seed) => simulate(seed, hitters).result);
  expect(results.filter((result) => result.startsWith('A won')).length).toBeGreaterThan(30);
});

test('part of a recording is live, and gives away neither the result nor a later innings', () => {
  const soFar = recordingAfter(simulate(1), 10);
  expect(soFar).toMatchObject({ status: 'live', result: undefined, innings: [{ side: 0 }] });
  expect(ballCount(soFar)).toBe(10);
});
