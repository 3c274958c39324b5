import type { MatchFormat } from '@fcl/core/protocol/cricket';
import { LONGEST_MATCH_MS } from '@fcl/core/tournament/formats';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import type { ScoredMatch } from './season';

const unplayed = (match: ScoredMatch): ScoredMatch => ({
  ...match,
  status: 'scheduled',
  summary: null,
  resultAt: null,
  totals: new Map(),
});

const hadFinishedBy = (match: ScoredMatch, instant: number) =>
  isFinished(match) && (match.resultAt ?? 0) <= instant;

/** The matches with only the results that were in by then. A part-played match's figures are not kept, so it has none. */
export const resultsAsOf = (matches: readonly ScoredMatch[], instant: number) =>
  matches.map((match) => (hadFinishedBy(match, instant) ? match : unplayed(match)));

/** The matches as their locks stood at an instant up to now. One that is live ahead of its start is locked throughout. */
export const locksAsOf = (matches: readonly ScoredMatch[], instant: number, now: number) =>
  matches.map((match) => {
    const isLiveEarly = match.status === 'live' && match.startAt > now;
    const isAsItWas = isLiveEarly || match.status === 'scheduled' || hadFinishedBy(match, instant);
    return isAsItWas ? match : unplayed(match);
  });

/** When each match's lock ended, or will at the latest, earliest first. */
export const lockEnds = (matches: readonly ScoredMatch[], format: MatchFormat) =>
  matches
    .map(({ startAt, resultAt }) => Math.min(resultAt ?? Infinity, startAt + LONGEST_MATCH_MS[format]))
    .sort((a, b) => a - b);
