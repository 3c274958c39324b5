import { DAY, HOUR } from '@fcl/core/time';
import { describe, expect, test } from 'vitest';
import { placeFixtures, placeResults } from './placeMatches';

/** Teams are letters: "AB" is A at home to B, and "" is a play-off with no teams yet. */
const listing = ([homeId = null, awayId = null], startAt, more) => ({
  homeId,
  awayId,
  startAt,
  isPlayoff: !homeId,
  sourceId: null,
  status: 'scheduled',
  ...more,
});
const fixture = (teams, day, more) => listing(teams, day * DAY + 14 * HOUR, more);
const result = (teams, day, more) => listing(teams, day * DAY, more);

/** The index of the match that each listing is, or -1 for a new match. */
function placesOf(place, listings, matches) {
  const placed = place(listings, matches);
  return listings.map((one) => matches.indexOf(placed.get(one)));
}

describe('a result', () => {
  const playoff = { isPlayoff: true };
  test.each([
    [
      "takes its own day's fixture, whoever batted first",
      [result('BA', 2)],
      [fixture('AB', 1), fixture('AB', 2)],
      [1],
    ],
    ['takes a fixture that was put off', [result('AB', 9)], [fixture('AB', 1), fixture('BA', 12)], [0]],
    ['never takes a later fixture', [result('AB', 9)], [fixture('BA', 12)], [-1]],
    [
      'of a replayed match leaves the abandoned one',
      [result('AB', 9)],
      [fixture('AB', 1, { status: 'abandoned' })],
      [-1],
    ],
    [
      'fills play-offs that were put off in order',
      [result('AB', 8, playoff), result('AC', 9, playoff)],
      [fixture('', 1), fixture('', 2)],
      [0, 1],
    ],
    [
      "of a group match put off to a play-off's day keeps its own fixture",
      [result('AB', 5)],
      [fixture('', 5), fixture('AB', 1)],
      [1],
    ],
    [
      'with another id is a second match that day',
      [result('AB', 1, { sourceId: '2' })],
      [fixture('AB', 1, { sourceId: '1' })],
      [-1],
    ],
    ['with no id is the match of that day', [result('AB', 1)], [fixture('AB', 1, { sourceId: '1' })], [0]],
  ])('%s', (_, results, matches, places) => {
    expect(placesOf(placeResults, results, matches)).toEqual(places);
  });
});

describe('a fixture list imported again', () => {
  test.each([
    ['moves a match', [fixture('AB', 1), fixture('CD', 7)], [fixture('AB', 1), fixture('CD', 2)], [0, 1]],
    ["names a play-off's teams", [fixture('AB', 9)], [fixture('', 9)], [0]],
    ['adds a second half without moving the first', [fixture('BA', 20)], [fixture('AB', 1)], [-1]],
    [
      'finds matches known only by their date',
      [fixture('AB', 1), fixture('AB', 2)],
      [result('BA', 1), result('AB', 2)],
      [0, 1],
    ],
  ])('%s', (_, rows, matches, places) => {
    expect(placesOf(placeFixtures, rows, matches)).toEqual(places);
  });
});
