import { DAY } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { currentPeriod, periodStatus } from './periods';
import { matchOn, onDay, period, season } from './testing/examples';

test.each([
  ['upcoming', 'before its start', 'scheduled', onDay(6)],
  ['provisional', 'while it runs', 'done', onDay(13)],
  ['provisional', 'past its end while a match is live', 'live', onDay(15)],
  ['provisional', 'past its end while a result is awaited', 'scheduled', onDay(15)],
  ['settled', 'at its end', 'done', onDay(14)],
  ['settled', 'at its end after rain', 'abandoned', onDay(14)],
  ['settled', 'once the tournament has ended', 'scheduled', onDay(10, true)],
])('a period is %s %s', (expected, _, status, moment) => {
  expect(periodStatus(period(7, 14), [matchOn(8, [], status)], moment)).toBe(expected);
});

test('the current period is the latest to have begun, or the first', () => {
  const currentOn = (day) => currentPeriod(season(), [], day * DAY).id;
  expect([-1, 6, 7, 30].map(currentOn)).toEqual(['from-0', 'from-0', 'from-7', 'from-7']);
  expect(currentPeriod(season({ periods: [] }), [], 0)).toBeUndefined();
});

test('a match that runs past its period keeps that period current, until a later one is played', () => {
  const running = matchOn(6, [], 'live');
  expect(currentPeriod(season(), [running], 9 * DAY).id).toBe('from-0');
  expect(currentPeriod(season(), [running, matchOn(8)], 9 * DAY).id).toBe('from-7');
});
