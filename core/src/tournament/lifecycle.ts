import type { Match, MatchFormat, Tournament } from '@fcl/core/protocol/cricket';
import { DAY } from '@fcl/core/time';
import { LONGEST_MATCH_MS } from './formats';

const WEEK = 7 * DAY;

type TimedMatch = Pick<Match, 'startAt' | 'status'>;
/** `resultAt` is when the result reached us. */
type ReportedMatch = TimedMatch & { resultAt: number | null };

interface TournamentDates {
  startAt: number | null;
  endAt: number | null;
  /** When it ends by itself. */
  closesAt: number | null;
}

export const isFinished = ({ status }: Pick<Match, 'status'>) => status === 'done' || status === 'abandoned';

export const isOverdue = (match: TimedMatch, format: MatchFormat, now: number) =>
  !isFinished(match) && match.startAt + LONGEST_MATCH_MS[format] <= now;

export function tournamentDates(matches: readonly ReportedMatch[], format: MatchFormat): TournamentDates {
  if (matches.length === 0) return { startAt: null, endAt: null, closesAt: null };
  const longest = LONGEST_MATCH_MS[format];
  const starts = matches.map((match) => match.startAt);
  const span = { startAt: Math.min(...starts), endAt: Math.max(...starts) + longest };
  const results = matches.flatMap(({ startAt, resultAt }) =>
    resultAt === null ? [] : { startAt, resultAt },
  );
  if (results.length === 0) return { ...span, closesAt: null };
  // Once all are in, a result dates from its match, so a past season ends as soon as it is loaded.
  // Until then, each arrival and each fixture keeps the tournament open for another week.
  const times =
    results.length === matches.length
      ? results.map(({ startAt, resultAt }) => Math.min(Math.max(resultAt, startAt), startAt + longest))
      : [span.endAt, ...results.map(({ resultAt }) => resultAt)];
  return { ...span, closesAt: Math.max(...times) + WEEK };
}

export function tournamentStatus(
  { startAt, closesAt }: Pick<TournamentDates, 'startAt' | 'closesAt'>,
  now: number,
): Tournament['status'] {
  if (closesAt !== null && closesAt <= now) return 'ended';
  return startAt !== null && startAt <= now ? 'live' : 'upcoming';
}

/** Whether a league founded now could score: a match is still to start, or the fixtures are not yet known. */
export const hasMatchesAhead = ({ status, endAt, format }: Tournament, now: number) =>
  status !== 'ended' && (endAt === null || endAt - LONGEST_MATCH_MS[format] > now);

/** Upcoming or live: leagues and mock drafts can be made on it. */
export const isActive = ({ status }: Pick<Tournament, 'status'>) => status !== 'ended';

/** One that has played its last match stays active for a week, but goes after those still to be played. */
export const activeTournaments = (tournaments: readonly Tournament[], now: number) =>
  tournaments
    .filter(isActive)
    .sort((a, b) => Number(hasMatchesAhead(b, now)) - Number(hasMatchesAhead(a, now)));
