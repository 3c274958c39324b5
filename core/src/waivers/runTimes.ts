import { tz } from '@date-fns/tz';
import type { Match } from '@fcl/core/protocol/cricket';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { MINUTE } from '@fcl/core/time';
import { leagueMidnight } from '@fcl/core/tournament/leagueTime';
import { formatISO } from 'date-fns/formatISO';

export const RUN_BEFORE_MATCH_MS = 60 * MINUTE;

type Fixture = Pick<Match, 'startAt' | 'status'>;

/** The runs that are behind a league. Neither mark ever moves back, so a clock that does repeats no run. */
export interface RunsPassed {
  /** A league date such as 2027-03-28. */
  lastDate: string;
  lastMatchStart: number;
}

export const NO_RUNS: RunsPassed = { lastDate: '', lastMatchStart: 0 };

const leagueDate = (instant: number, timeZone: string) =>
  formatISO(instant, { representation: 'date', in: tz(timeZone) });

/** The start of the next league date that has had no run. Where clocks skip midnight, that is 01:00. */
export function nextMidnight(timeZone: string, { lastDate }: RunsPassed, now: number): number {
  let midnight = leagueMidnight(now, timeZone);
  do midnight = leagueMidnight(midnight, timeZone, 1);
  while (leagueDate(midnight, timeZone) <= lastDate);
  return midnight;
}

const startsOf = (matches: readonly Fixture[]) =>
  matches.filter(({ status }) => status !== 'abandoned').map(({ startAt }) => startAt);

/** The latest match start whose run time has come. */
export const lastMatchStart = (matches: readonly Fixture[], passed: RunsPassed, now: number) =>
  Math.max(passed.lastMatchStart, ...startsOf(matches).filter((start) => start - RUN_BEFORE_MATCH_MS <= now));

export function nextRunAt(
  { waiverMode, timeZone }: Pick<LeagueRules, 'waiverMode' | 'timeZone'>,
  matches: readonly Fixture[],
  passed: RunsPassed,
  now: number,
): number | null {
  if (waiverMode === 'midnight') return nextMidnight(timeZone, passed, now);
  const last = lastMatchStart(matches, passed, now);
  const coming = startsOf(matches).filter((start) => start > last);
  return coming.length > 0 ? Math.min(...coming) - RUN_BEFORE_MATCH_MS : null;
}

/** One run stands for all whose time has come, so downtime is made up once. */
export function afterRun(
  timeZone: string,
  matches: readonly Fixture[],
  passed: RunsPassed,
  now: number,
): RunsPassed {
  const today = leagueDate(now, timeZone);
  return {
    lastDate: today > passed.lastDate ? today : passed.lastDate,
    lastMatchStart: lastMatchStart(matches, passed, now),
  };
}
