import { DAY, HOUR } from '@fcl/core/time';
import { matchesIn } from '@fcl/core/tournament/periods';
import { describe, expect, test } from 'vitest';
import { mergeWithNext, moveBoundaries, periodsProblem, splitPeriod, splitPoints } from './editPeriods';
import { followFixtures, uncoveredMatches } from './followFixtures';
import { DEFAULT_PLAN, planPeriods } from './planPeriods';

const day = (number) => Date.parse('2027-03-22T00:00Z') + number * DAY;
const on = (...days) => days.map((number) => ({ startAt: day(number) + 10 * HOUR, isPlayoff: false }));
const playoffsOn = (...days) => on(...days).map((match) => ({ ...match, isPlayoff: true }));
const spans = (...days) =>
  days.slice(1).map((end, index) => ({ startAt: day(days[index]), endAt: day(end) }));
const calendar = (matches, today = -3, timeZone = 'UTC') => ({ matches, timeZone, now: day(today) });
const plan = (changes) => ({ ...DEFAULT_PLAN, matchesPerPeriod: 4, ...changes });

const SEASON = [...on(0, 2, 4, 6, 7, 9, 13), ...playoffsOn(15, 17)];

describe('generating', () => {
  test.each([
    ['weekly', 'included', spans(0, 7, 14, 18)],
    ['weekly', 'merged', spans(0, 7, 18)],
    ['weekly', 'leftOut', spans(0, 7, 14)],
    ['matches', 'included', spans(0, 7, 17, 18)],
    ['matches', 'merged', spans(0, 7, 18)],
    ['whole', 'included', spans(0, 18)],
    ['whole', 'leftOut', spans(0, 14)],
  ])('%s periods with the play-offs %s', (cadence, playoffs, expected) => {
    expect(planPeriods(plan({ cadence, playoffs }), [], calendar(SEASON))).toEqual(expected);
  });

  test('a week with no match makes no period', () => {
    expect(planPeriods(DEFAULT_PLAN, [], calendar(on(0, 22)))).toEqual(spans(0, 21, 23));
  });

  test('weeks turn at league midnight across a change of clocks', () => {
    const [first] = planPeriods(DEFAULT_PLAN, [], calendar(SEASON, -3, 'Europe/London'));
    expect(first).toEqual({ startAt: day(0), endAt: day(7) - HOUR });
  });

  test('a double-header can be parted, but not matches that start together', () => {
    const matches = on(0, 0.25, 1, 1);
    const periods = planPeriods(plan({ cadence: 'matches', matchesPerPeriod: 1 }), [], calendar(matches));
    expect(periods.map((period) => matchesIn(period, matches).length)).toEqual([1, 1, 2]);
  });

  test('a league made mid-tournament starts with the next match, in a period that is still open', () => {
    const [first] = planPeriods(DEFAULT_PLAN, [], calendar(SEASON, 4.25));
    expect(first).toEqual({ startAt: day(4) + 10 * HOUR, endAt: day(11) });
  });
});

describe('editing', () => {
  const periods = spans(0, 7, 14, 21);
  const move = (index, [start, end], today = -3) =>
    moveBoundaries(periods, index, spans(start, end)[0], day(today));

  test('a boundary moves for both of its periods', () => {
    expect(move(1, [5, 16])).toEqual(spans(0, 5, 16, 21));
  });

  test('a period splits between its matches, and merges with the next', () => {
    const [{ at, before, after }] = splitPoints(periods[0], SEASON, 'UTC');
    expect([before, after]).toEqual([1, 3]);
    expect(splitPeriod(periods, at)).toEqual(spans(0, 2, 7, 14, 21));
    expect(mergeWithNext(periods, 1)).toEqual(spans(0, 7, 21));
  });

  test.each([
    ['Period 1 would overlap period 2.', [...spans(0, 8), ...spans(7, 14)], -3],
    ['Period 1 would overlap period 2.', move(0, [0, 15]), -3],
    ['Period 1 would overlap period 2.', move(1, [6, 14], 1), 1],
    ['Period 1 must end after it starts.', move(0, [0, 0]), -3],
    ['Period 1 cannot start in the past.', move(0, [-4, 7]), -3],
    ['Period 1 has begun, so it can no longer change.', mergeWithNext(periods, 0), 0],
    ['Keep at least one period.', [], -3],
    [null, mergeWithNext(periods, 1), 6],
  ])('is answered with: %s', (problem, next, today) => {
    expect(periodsProblem(periods, next, day(today))).toBe(problem);
  });

  test('matches outside every period are flagged, unless past or left out on purpose', () => {
    const groupStage = spans(3, 14);
    expect(uncoveredMatches({ plan: null, periods: groupStage }, SEASON, day(1))).toEqual([
      ...on(2),
      ...playoffsOn(15, 17),
    ]);
    expect(
      uncoveredMatches({ plan: plan({ playoffs: 'leftOut' }), periods: groupStage }, SEASON, day(3)),
    ).toEqual([]);
  });
});

describe('when fixtures arrive in season', () => {
  test('a second phase gets weeks of its own, and begun periods stay', () => {
    expect(followFixtures(DEFAULT_PLAN, spans(0, 7, 14), calendar(on(0, 13, 15, 22), 8))).toEqual(
      spans(0, 7, 14, 21, 23),
    );
  });

  test('play-offs that were to be merged lengthen the last period', () => {
    expect(followFixtures(DEFAULT_PLAN, spans(0, 7, 14), calendar(SEASON, 8))).toEqual(spans(0, 7, 18));
  });

  test('a single period stays single', () => {
    expect(followFixtures(plan({ cadence: 'whole' }), spans(0, 5), calendar(on(0, 4, 30), 1))).toEqual(
      spans(0, 31),
    );
  });
});
