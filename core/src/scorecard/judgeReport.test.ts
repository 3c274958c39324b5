import { zeroFigures } from '@fcl/core/cricket/figures';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeReport } from './judgeReport';

/** A report in which each of several players has faced and bowled this many balls. */
function report(balls, { status = 'live', source = 'feed', revision, runs = 0 } = {}) {
  const lines = balls.map((count, key) => ({
    ...zeroFigures(),
    key,
    innings: 1,
    runs,
    ballsFaced: count,
    ballsBowled: count,
  }));
  return { status, source, revision, lines, print: JSON.stringify([status, lines]) };
}
const done = { status: 'done' };
const official = { status: 'done', source: 'cricsheet' };

test.each([
  ['more balls', report([6]), report([7]), 'recorded'],
  ['the same again', report([6]), report([6]), 'repeated'],
  ['fewer balls', report([6]), report([5]), 'late'],
  ['other runs off the same balls', report([6], { runs: 6 }), report([6], { runs: 4 }), 'recorded'],
  ['a lower revision', report([6], { revision: 2 }), report([7], { revision: 1 }), 'late'],
  [
    'fewer balls at a higher revision',
    report([60], { revision: 1 }),
    report([6], { revision: 2 }),
    'recorded',
  ],
  ['live after the result', report([6], done), report([6]), 'late'],
  [
    'more play after a result given too soon',
    report([6], { ...done, revision: 1 }),
    report([7], { revision: 2 }),
    'recorded',
  ],
  ['a corrected result', report([6, 6], done), report([6, 5], done), 'recorded'],
  ['a result cut short', report([6, 6]), report([6], done), 'incomplete'],
  ['a line set to zero', report([6, 6], done), report([6, 0], done), 'recorded'],
  ['no result', report([6]), report([], { status: 'abandoned' }), 'recorded'],
  [
    'an old copy of a sheet, saved later',
    report([6], { source: 'sheet', revision: 1 }),
    report([3], { source: 'sheet', revision: 2 }),
    'late',
  ],
  [
    "Cricsheet's result, naming fewer players",
    report([6, 6], { ...done, revision: 240 }),
    report([6], { ...official, revision: 1 }),
    'recorded',
  ],
  ["Cricsheet's result with no innings", report([6]), report([], official), 'incomplete'],
])('%s', (_, stored, incoming, verdict) => {
  expect(judgeReport(incoming, stored, [])).toBe(verdict);
});

test('a result that was corrected cannot come back unless its revision is newer', () => {
  const first = report([6], done);
  const corrected = report([6], { ...done, runs: 1 });
  expect(judgeReport(first, corrected, [first.print])).toBe('late');
  expect(judgeReport({ ...first, revision: 3 }, corrected, [first.print])).toBe('recorded');
});

test('however updates are repeated and reordered, the furthest one stands', () => {
  const updates = [...[1, 2, 3, 4, 5].map((balls) => report([balls])), report([6], done)];
  fc.assert(
    fc.property(fc.array(fc.nat(updates.length - 1), { minLength: 1 }), (arrivals) => {
      const keep = (stored, index) =>
        judgeReport(updates[index], stored, []) === 'recorded' ? updates[index] : stored;
      expect(arrivals.reduce(keep, null)).toBe(updates[Math.max(...arrivals)]);
    }),
    { seed: 1 },
  );
});
