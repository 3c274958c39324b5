import type { Match } from '@fcl/core/protocol/cricket';
import type { LeaguePhase } from '@fcl/core/protocol/leagueRules';
import type { Standings } from '@fcl/core/protocol/scoring';
import { listOf } from '@fcl/core/text/phrases';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import { type Moment, periodMatches, periodStatus } from './periods';
import type { ScoredMatch, Season } from './season';

/** A league ends when its last period is settled or, if it never finished a draft, with its tournament. */
export function shouldEndLeague(
  phase: LeaguePhase,
  season: Season,
  matches: readonly Match[],
  moment: Moment,
): boolean {
  if (phase === 'ended') return false;
  const last = season.periods.at(-1);
  if (phase !== 'season' || !last) return moment.isOver;
  return periodStatus(last, periodMatches(season, last, matches), moment) === 'settled';
}

/** When the last period was settled, or will be; infinite while one of its matches has no result. */
export function lastPeriodSettlesAt(
  season: Pick<Season, 'periods' | 'draftEndedAt'>,
  matches: readonly ScoredMatch[],
): number {
  const last = season.periods.at(-1);
  const ownMatches = last ? periodMatches(season, last, matches) : [];
  if (!last || !ownMatches.every(isFinished)) return Infinity;
  return Math.max(last.endAt, ...ownMatches.map(({ resultAt }) => resultAt ?? 0));
}

/** Level totals share the title. A league in which nothing was scored has no winner. */
export const winnerIdsOf = ({ rows }: Standings) =>
  rows.filter(({ place, points }) => place === 1 && points > 0).map(({ teamId }) => teamId);

export function describeTitle(winnerNames: readonly string[]): string {
  if (winnerNames.length === 0) return 'No match was counted, so there is no winner.';
  return `${listOf(winnerNames)} ${winnerNames.length > 1 ? 'shared' : 'won'} the title.`;
}
