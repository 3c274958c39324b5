import { tz } from '@date-fns/tz';
import type { Match } from '@fcl/core/protocol/cricket';
import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { MINUTE } from '@fcl/core/time';
import { leagueMidnight } from '@fcl/core/tournament/leagueTime';
import { formatISO } from 'date-fns/formatISO';

export const RUN_BEFORE_MATCH_MS = 60 * MINUTE;

type Fixture = Pick<Match, 'startAt' | 'status'> & { resultAt?: number | null };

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

/** A match that was called off before its run has none. */
const hasRun = ({ status, startAt, resultAt }: Fixture) =>
  status !== 'abandoned' || (resultAt ?? 0) > startAt - RUN_BEFORE_MATCH_MS;

const startsOf = (matches: readonly Fixture[]) => matches.filter(hasRun).map(({ startAt }) => startAt);

const runBeforeMatchAfter = (matches: readonly Fixture[], lastStart: number) =>
  Math.min(...startsOf(matches).filter((start) => start > lastStart)) - RUN_BEFORE_MATCH_MS;

/** The run that a league's pending claims await. */
export interface Booking extends Pick<RunsPassed, 'lastMatchStart'> {
  /** Null while no claim is pending. */
  awaits: LeagueRules['waiverMode'] | null;
  midnightAt?: number;
}

/** When the booked run is due, which may be past; infinite if there is none to come. */
export function bookedRunAt(
  { awaits, midnightAt, lastMatchStart }: Booking,
  matches: readonly Fixture[],
): number {
  if (awaits === 'preMatch') return runBeforeMatchAfter(matches, lastMatchStart);
  return (awaits && midnightAt) ?? Infinity;
}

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
  const runAt = runBeforeMatchAfter(matches, lastMatchStart(matches, passed, now));
  return runAt === Infinity ? null : runAt;
}

/** A run decides every pending claim, so it stands for all whose time has come. */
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
