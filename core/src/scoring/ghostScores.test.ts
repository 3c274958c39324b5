import { DAY } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { ghostScores } from './ghostScores';
import { matchOn, runsBy } from './testing/examples';

const stay = (teamId, fromDay, toDay = null, leftVia = null) => ({
  teamId,
  playerId: 'a',
  acquiredVia: 'waiver',
  fromAt: fromDay * DAY,
  toAt: toDay && toDay * DAY,
  leftVia,
});
const MATCHES = [1, 3, 5, 7].map((day, index) => matchOn(day, runsBy({ a: 10 ** index })));
const ghostRuns = (...history) =>
  ghostScores(history, MATCHES).map(({ teamId, record }) => [teamId, record.runs]);

test('a ghost score covers the matches that start after the drop, whoever owns the player', () => {
  expect(ghostRuns(stay('A', 0, 2, 'drop'), stay('B', 4))).toEqual([['A', 1110]]);
});

test('it stops when the same team signs the player again, and each drop has its own', () => {
  expect(ghostRuns(stay('A', 0, 2, 'drop'), stay('A', 4, 6, 'drop'))).toEqual([
    ['A', 10],
    ['A', 1000],
  ]);
});

test('a trade is not a drop', () => {
  expect(ghostRuns(stay('A', 0, 2, 'trade'), stay('B', 2))).toEqual([]);
});
