import { DAY } from '@fcl/core/time';
import { describe, expect, test } from 'vitest';
import { periodTableOf, standingsOf } from './standings';
import { matchOn, onDay, period, runsBy, season } from './testing/examples';

const pointsOf = (league, matches) =>
  Object.fromEntries(standingsOf(league, matches, onDay(20)).rows.map((row) => [row.teamId, row.points]));
const firstValuesOf = (league, matches) =>
  Object.fromEntries(
    periodTableOf(league, league.periods[0], matches).rows.map((row) => [row.teamId, row.results[0].value]),
  );

const TWO_WEEKS = [
  matchOn(1, runsBy({ a: 100, b: 30, c: 20, d: 10 })),
  matchOn(8, runsBy({ b: 30, c: 20, d: 10 })),
];

describe('the schedule', () => {
  test('standings are the sum of each period’s points', () => {
    expect(standingsOf(season(), TWO_WEEKS, onDay(20)).rows).toEqual([
      { teamId: 'B', place: 1, points: 7, periodPoints: [3, 4] },
      { teamId: 'A', place: 2, points: 5, periodPoints: [4, 1] },
      { teamId: 'C', place: 2, points: 5, periodPoints: [2, 3] },
      { teamId: 'D', place: 4, points: 3, periodPoints: [1, 2] },
    ]);
  });

  test('the same matches in one period have another winner', () => {
    expect(pointsOf(season({ periods: [period(0, 14)] }), TWO_WEEKS)).toEqual({ A: 4, B: 3, C: 2, D: 1 });
  });

  test('a match on a boundary belongs to the later period', () => {
    const { rows } = standingsOf(season(), [matchOn(7, runsBy({ a: 1 }))], onDay(20));
    expect(rows[0].periodPoints).toEqual([0, 4]);
  });

  test.each([
    ['in no period', matchOn(14, runsBy({ a: 50 }))],
    ['yet to be played', matchOn(1, [], 'scheduled')],
    ['abandoned', matchOn(1, runsBy({ a: 50 }), 'abandoned')],
    ['starting as the draft ends', matchOn(0, runsBy({ a: 50 }))],
  ])('a period awards nothing for a match %s', (_, match) => {
    expect(pointsOf(season(), [match])).toEqual({ A: 0, B: 0, C: 0, D: 0 });
  });

  test('teams stand at zero until the draft has ended', () => {
    expect(pointsOf(season({ draftEndedAt: null }), TWO_WEEKS)).toEqual({ A: 0, B: 0, C: 0, D: 0 });
  });
});

describe('the categories', () => {
  const matches = [
    matchOn(1, [
      { playerId: 'a', runs: 50 },
      { playerId: 'b', wickets: 3 },
    ]),
  ];

  test('only those switched on award points', () => {
    expect(pointsOf(season({ categories: ['runs', 'forties', 'wickets'] }), matches)).toEqual({
      A: 10,
      B: 8,
      C: 6,
      D: 6,
    });
    expect(pointsOf(season({ categories: ['wickets'] }), matches)).toEqual({ A: 2, B: 4, C: 2, D: 2 });
  });

  test('a minimum is met by the team’s total over the period', () => {
    const league = season({ categories: ['economy'] });
    const spells = [1, 2].map((day) => matchOn(day, [{ playerId: 'a', ballsBowled: 12, runsConceded: 20 }]));
    expect(pointsOf(league, spells.slice(1)).A).toBe(2.5);
    expect(pointsOf(league, spells).A).toBe(4);
  });
});

describe('who scores', () => {
  const daily = [1, 2, 3].map((day) => matchOn(day, runsBy({ a: 10 ** (day - 1) })));
  const tradedAt = (at) =>
    season({
      teams: [
        { id: 'A', lineupSpots: [{ playerId: 'a', fromAt: 0, toAt: at }] },
        { id: 'B', lineupSpots: [{ playerId: 'a', fromAt: at, toAt: null }] },
      ],
    });

  test('a match counts for the team that started the player as it began', () => {
    expect(firstValuesOf(tradedAt(2 * DAY - 1), daily)).toEqual({ A: 1, B: 110 });
    expect(firstValuesOf(tradedAt(2 * DAY), daily)).toEqual({ A: 11, B: 100 });
  });

  test('live figures count, and leave the table if the match is abandoned', () => {
    const withSecond = (status) => [daily[0], matchOn(2, runsBy({ a: 30 }), status)];
    expect(firstValuesOf(season(), withSecond('live')).A).toBe(31);
    expect(firstValuesOf(season(), withSecond('abandoned')).A).toBe(1);
  });
});
