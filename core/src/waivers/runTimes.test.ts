import { expect, test } from 'vitest';
import { afterRun, nextMidnight, nextRunAt, NO_RUNS } from './runTimes';

const at = (text) => Date.parse(`2027-${text}Z`);
const match = (start, status = 'scheduled') => ({ startAt: at(start), status });
const preMatch = { waiverMode: 'preMatch', timeZone: 'UTC' };

test.each([
  ['Asia/Kolkata', '03-01T12:00', '03-01T18:30'],
  ['Asia/Kolkata', '03-01T18:30', '03-02T18:30'],
  ['Europe/London', '03-28T00:00', '03-28T23:00'],
  ['Europe/London', '10-30T23:00', '11-01T00:00'],
  // Havana skips midnight in March and has it twice in November.
  ['America/Havana', '03-13T12:00', '03-14T05:00'],
  ['America/Havana', '11-06T12:00', '11-07T04:00'],
  ['America/Havana', '11-07T04:00', '11-08T05:00'],
])('in %s, the midnight after %s UTC is %s UTC', (timeZone, now, midnight) => {
  expect(nextMidnight(timeZone, NO_RUNS, at(now))).toBe(at(midnight));
});

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'America/Nuuk'])(
  'a year in %s has 365 runs',
  (timeZone) => {
    let runs = 0;
    let now = nextMidnight(timeZone, NO_RUNS, at('01-01T12:00'));
    for (; now < Date.parse('2028-01-01T12:00Z'); runs++)
      now = nextMidnight(timeZone, afterRun(timeZone, [], NO_RUNS, now), now);
    expect(runs).toBe(365);
  },
);

test("a claim made late on the eve of a skipped hour still waits for that night's run", () => {
  // Nuuk has no 23:30 on 27 March.
  expect(nextMidnight('America/Nuuk', NO_RUNS, at('03-27T01:30'))).toBe(at('03-27T02:00'));
});

test('neither a clock set back nor a new league zone gives a date a second run', () => {
  const passed = afterRun('Asia/Kolkata', [], NO_RUNS, at('03-01T18:30'));
  expect(nextMidnight('Asia/Kolkata', passed, at('03-01T18:00'))).toBe(at('03-02T18:30'));
  expect(nextMidnight('Europe/London', passed, at('03-01T19:00'))).toBe(at('03-03T00:00'));
});

test('before matches, there is one run for each distinct start that is still to be played', () => {
  const matches = [
    match('03-05T10:00'),
    match('03-05T10:00'),
    match('03-05T12:00', 'abandoned'),
    match('03-05T14:00'),
  ];
  expect(nextRunAt(preMatch, matches, NO_RUNS, at('03-05T08:59'))).toBe(at('03-05T09:00'));
  const passed = afterRun('UTC', matches, NO_RUNS, at('03-05T09:00'));
  expect(nextRunAt(preMatch, matches, passed, at('03-05T09:00'))).toBe(at('03-05T13:00'));
  expect(nextRunAt(preMatch, matches, passed, at('03-05T08:00'))).toBe(at('03-05T13:00'));
  expect(nextRunAt(preMatch, matches, passed, at('03-05T13:00'))).toBeNull();
});
