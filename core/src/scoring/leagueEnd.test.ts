import { expect, test } from 'vitest';
import { describeTitle, shouldEndLeague, winnerIdsOf } from './leagueEnd';
import { standingsOf } from './standings';
import { matchOn, onDay, runsBy, season } from './testing/examples';

const titleAfter = (matches) => describeTitle(winnerIdsOf(standingsOf(season(), matches, onDay(14))));

test('a league ends when its last period is settled', () => {
  expect(shouldEndLeague('season', season(), [matchOn(13)], onDay(13.9))).toBe(false);
  expect(shouldEndLeague('season', season(), [matchOn(13, [], 'live')], onDay(14))).toBe(false);
  expect(shouldEndLeague('season', season(), [matchOn(13), matchOn(15, [], 'scheduled')], onDay(14))).toBe(
    true,
  );
});

test('a league that never finished a draft, or has no periods, ends with its tournament', () => {
  for (const [phase, league] of [
    ['setup', season()],
    ['drafting', season()],
    ['season', season({ periods: [] })],
  ]) {
    expect(shouldEndLeague(phase, league, [], onDay(20))).toBe(false);
    expect(shouldEndLeague(phase, league, [], onDay(20, true))).toBe(true);
  }
});

test('the most points win, and level totals share the title', () => {
  expect(titleAfter([matchOn(1, runsBy({ c: 9, a: 8 }))])).toBe('C won the title.');
  expect(titleAfter([matchOn(1, runsBy({ c: 9, a: 9 }))])).toBe('A and C shared the title.');
  expect(titleAfter([])).toBe('No match was counted, so there is no winner.');
});
