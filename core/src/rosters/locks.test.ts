import { matchOn } from '@fcl/core/scoring/testing/examples';
import { DAY, HOUR } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { lockedRealTeamIds, nextMatchOf } from './locks';

const BOTH = ['home', 'away'];
const lockedAfter = (ms, status, format = 't20') =>
  lockedRealTeamIds([matchOn(1, [], status)], format, DAY + ms);

test('a lock begins at the scheduled start, or with the first ball if that comes sooner', () => {
  expect(lockedAfter(-1, 'scheduled')).toEqual([]);
  expect(lockedAfter(0, 'scheduled')).toEqual(BOTH);
  expect(lockedAfter(-1, 'live')).toEqual(BOTH);
});

test.each(['done', 'abandoned'])('a lock ends when the match is %s', (status) => {
  expect(lockedAfter(HOUR, status)).toEqual([]);
});

test.each([
  ['t20', 5],
  ['hundred', 5],
  ['odi', 10],
  ['test', 120],
])('with no result, a %s lock lasts %i hours', (format, hours) => {
  expect(lockedAfter(hours * HOUR - 1, 'live', format)).toEqual(BOTH);
  expect(lockedAfter(hours * HOUR, 'live', format)).toEqual([]);
});

test('a play-off locks only the teams that are known', () => {
  expect(lockedRealTeamIds([{ ...matchOn(1, [], 'scheduled'), awayId: null }], 't20', DAY)).toEqual(['home']);
});

test('a franchise’s next match is the one under way, else the first ahead', () => {
  const matches = [matchOn(1), matchOn(2, [], 'live'), matchOn(3, [], 'scheduled')];
  expect(nextMatchOf('away', matches, 't20', 2 * DAY).id).toBe('day-2');
  expect(nextMatchOf('away', matches, 't20', 2.5 * DAY).id).toBe('day-3');
  expect(nextMatchOf('other', matches, 't20', 0)).toBeUndefined();
});
