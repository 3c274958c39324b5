import { afterEach, expect, test, vi } from 'vitest';
import { instantOfWallTime, leagueMidnight } from './leagueTime';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Australia/Sydney', 'America/Santiago', '2027-04-03T03:00Z', '2027-04-04T04:00Z'],
  ['America/Santiago', 'Australia/Sydney', '2027-04-02T13:00Z', '2027-04-03T13:00Z'],
  ['Europe/London', 'America/Nuuk', '2027-10-30T01:00Z', '2027-10-31T02:00Z'],
  ['America/New_York', 'Atlantic/Azores', '2027-10-30T00:00Z', '2027-10-31T00:00Z'],
  ['UTC', 'America/Nuuk', '2027-03-27T01:30Z', '2027-03-27T02:00Z'],
])('on a computer in %s, the next midnight in %s after %s is %s', (hostZone, leagueZone, from, next) => {
  vi.stubEnv('TZ', hostZone);
  expect(leagueMidnight(Date.parse(from), leagueZone, 1)).toBe(Date.parse(next));
});

test('a time that the clocks skip comes an hour on, and one that they repeat is the first', () => {
  const inLondon = (wallTime) => new Date(instantOfWallTime(Date.parse(`${wallTime}Z`), 'Europe/London'));
  expect(inLondon('2027-03-28T01:30')).toEqual(new Date('2027-03-28T02:30+01:00'));
  expect(inLondon('2027-10-31T01:30')).toEqual(new Date('2027-10-31T01:30+01:00'));
});
