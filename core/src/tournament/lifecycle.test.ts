import { DAY, HOUR } from '@fcl/core/time';
import { expect, test } from 'vitest';
import { activeTournaments, isOverdue, tournamentDates, tournamentStatus } from './lifecycle';

const scheduled = (startAt) => ({ startAt, status: 'scheduled', resultAt: null });
const played = (startAt, resultAt = startAt + 3 * HOUR) => ({ startAt, status: 'done', resultAt });
const statusAt = (now, ...matches) => tournamentStatus(tournamentDates(matches, 't20'), now);

test('a tournament goes live at its first match', () => {
  expect([DAY - 1, DAY].map((now) => statusAt(now, scheduled(DAY)))).toEqual(['upcoming', 'live']);
  expect(statusAt(DAY)).toBe('upcoming');
});

test('a tournament ends a week after its last result', () => {
  const closesAt = 8 * DAY + 3 * HOUR;
  expect([closesAt - 1, closesAt].map((now) => statusAt(now, played(0), played(DAY)))).toEqual([
    'live',
    'ended',
  ]);
});

test('a long break does not end a tournament, but a final that is never reported does', () => {
  const matches = [played(0), scheduled(20 * DAY)];
  expect([19 * DAY, 28 * DAY].map((now) => statusAt(now, ...matches))).toEqual(['live', 'ended']);
});

test('a past season ends once all its results are loaded, and not halfway', () => {
  const now = 400 * DAY;
  expect(statusAt(now, played(0, now), scheduled(DAY))).toBe('live');
  expect(statusAt(now, played(0, now), played(DAY, now))).toBe('ended');
});

test('a match is overdue once it has run its longest without a result', () => {
  expect(['t20', 'odi', 'test'].map((format) => isOverdue(scheduled(0), format, 10 * HOUR))).toEqual([
    true,
    true,
    false,
  ]);
  expect(isOverdue(played(0), 't20', DAY)).toBe(false);
});

test('a tournament with no match left goes after the others, and an ended one is left out', () => {
  const played = { status: 'live', format: 't20', endAt: DAY };
  const playing = { ...played, endAt: 9 * DAY };
  const ended = { ...played, status: 'ended' };
  expect(activeTournaments([ended, played, playing], 2 * DAY)).toEqual([playing, played]);
});
