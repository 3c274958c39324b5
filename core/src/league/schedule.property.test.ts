import { HOUR } from '@fcl/core/time';
import { hasBegun, holds, matchesIn } from '@fcl/core/tournament/periods';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeWithNext, moveBoundaries, periodsProblem, splitPeriod, splitPoints } from './editPeriods';
import { followFixtures, uncoveredMatches } from './followFixtures';
import { planPeriods } from './planPeriods';

// Forty days that take in the changes of clock in America, Britain and Australia.
const START = Date.parse('2027-03-05T00:00Z');
const instants = fc.nat(240).map((step) => START + step * 4 * HOUR);
const zones = fc.constantFrom('Asia/Kolkata', 'Europe/London', 'America/Havana', 'Australia/Lord_Howe');
const fixtures = fc
  .tuple(fc.array(instants, { minLength: 1, maxLength: 25, size: 'max' }), instants)
  .map(([starts, playoffsFrom]) => starts.map((startAt) => ({ startAt, isPlayoff: startAt > playoffsFrom })));
const plans = fc.record({
  cadence: fc.constantFrom('weekly', 'matches', 'whole'),
  matchesPerPeriod: fc.integer({ min: 1, max: 8 }),
  playoffs: fc.constantFrom('included', 'merged', 'leftOut'),
});
const seasons = fc
  .record({ plan: plans, matches: fixtures, timeZone: zones })
  .map((season) => ({ ...season, periods: planPeriods(season.plan, [], { ...season, now: 0 }) }));

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 150 });
const homesOf = (periods, { startAt }) => periods.filter((period) => holds(period, startAt)).length;

test('a generated schedule is valid, has no empty period, and holds each wanted match once', () => {
  check(seasons, ({ plan, matches, periods }) => {
    expect(periodsProblem([], periods, 0)).toBeNull();
    expect(periods.filter((period) => matchesIn(period, matches).length === 0)).toEqual([]);
    for (const match of matches)
      expect(homesOf(periods, match)).toBe(match.isPlayoff && plan.playoffs === 'leftOut' ? 0 : 1);
  });
});

test('generating again in season, by any plan, passes the locks and covers what is to come', () => {
  check(seasons, plans, instants, (season, plan, now) => {
    const periods = planPeriods(plan, season.periods, { ...season, now });
    fc.pre(periods.length > 0);
    expect(periodsProblem(season.periods, periods, now)).toBeNull();
    expect(uncoveredMatches({ plan, periods }, season.matches, now)).toEqual([]);
  });
});

test('whatever the fixtures become, every match to come is covered and no past one changes period', () => {
  check(seasons, fixtures, instants, ({ plan, matches, periods, timeZone }, announced, now) => {
    const past = matches.filter((match) => match.startAt <= now);
    const all = [...past, ...announced.filter((match) => match.startAt > now)];
    const followed = followFixtures(plan, periods, { matches: all, timeZone, now });
    const placeIn = (spans) => past.map(({ startAt }) => spans.findIndex((span) => holds(span, startAt)));
    expect(periodsProblem([], followed, 0)).toBeNull();
    expect(uncoveredMatches({ plan, periods: followed }, all, now)).toEqual([]);
    expect(placeIn(followed)).toEqual(placeIn(periods));
  });
});

test('a split leaves matches on both sides, and a merge undoes it', () => {
  check(seasons, ({ matches, periods, timeZone }) => {
    for (const [index, period] of periods.entries()) {
      for (const { at, before, after } of splitPoints(period, matches, timeZone)) {
        const split = splitPeriod(periods, at);
        expect(split.slice(index, index + 2).map((half) => matchesIn(half, matches).length)).toEqual([
          before,
          after,
        ]);
        expect(mergeWithNext(split, index)).toEqual(periods);
      }
    }
  });
});

test('no accepted move makes an overlap or touches a period that has begun', () => {
  const nudges = fc.integer({ min: -100, max: 100 }).map((hours) => hours * HOUR);
  check(seasons, fc.nat(), nudges, nudges, instants, ({ periods }, choice, early, late, now) => {
    fc.pre(periods.length > 0);
    const index = choice % periods.length;
    const dates = { startAt: periods[index].startAt + early, endAt: periods[index].endAt + late };
    const moved = moveBoundaries(periods, index, dates, now);
    fc.pre(periodsProblem(periods, moved, now) === null);
    const edges = moved.flatMap(({ startAt, endAt }) => [startAt, endAt]);
    expect(edges).toEqual([...edges].sort((a, b) => a - b));
    expect(moved.filter((period) => hasBegun(period, now))).toEqual(
      periods.filter((period) => hasBegun(period, now)),
    );
  });
});
