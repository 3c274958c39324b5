import type { Match } from '@fcl/core/protocol/cricket';
import type { Period } from '@fcl/core/protocol/schedule';
import type { PeriodStatus } from '@fcl/core/protocol/scoring';
import { isFinished } from '@fcl/core/tournament/lifecycle';
import { hasBegun, holds } from '@fcl/core/tournament/periods';
import { isCounted, type Season } from './season';

/** The moment at which a season is looked at. */
export interface Moment {
  now: number;
  /** The tournament or the league has ended, so no period waits for anything. */
  isOver: boolean;
}

type Timed = Pick<Match, 'startAt' | 'status'>;

/** The matches that score in a period, or will: those that start in it, after the draft. */
export function periodMatches<Fixture extends Timed>(
  { draftEndedAt }: Pick<Season, 'draftEndedAt'>,
  period: Period,
  matches: readonly Fixture[],
): Fixture[] {
  return matches.filter(
    ({ startAt, status }) =>
      holds(period, startAt) && (draftEndedAt === null ? status === 'scheduled' : startAt > draftEndedAt),
  );
}

/** When the first match that scores starts, or started. Null until the draft has ended. */
export function firstCountedMatchAt(
  season: Pick<Season, 'periods' | 'draftEndedAt'>,
  matches: readonly Timed[],
): number | null {
  if (season.draftEndedAt === null) return null;
  const starts = season.periods
    .flatMap((period) => periodMatches(season, period, matches))
    .filter(({ status }) => status !== 'abandoned')
    .map(({ startAt }) => startAt);
  return starts.length > 0 ? Math.min(...starts) : null;
}

/** The matches in which a player who joined a team now could still score for it. */
export const matchesAhead = <Fixture extends Timed>(
  periods: readonly Period[],
  matches: readonly Fixture[],
  now: number,
) =>
  matches.filter(
    ({ startAt, status }) =>
      status === 'scheduled' && startAt > now && periods.some((period) => holds(period, startAt)),
  );

/** A period is settled once its time is up and each of its own matches has a result. */
export function periodStatus(
  period: Period,
  ownMatches: readonly Match[],
  { now, isOver }: Moment,
): PeriodStatus {
  if (isOver || (now >= period.endAt && ownMatches.every(isFinished))) return 'settled';
  return hasBegun(period, now) || ownMatches.some(isCounted) ? 'provisional' : 'upcoming';
}

/** The period to show first: that of a live match, else the latest to have begun, else the first. */
export function currentPeriod(
  season: Pick<Season, 'periods' | 'draftEndedAt'>,
  matches: readonly Match[],
  now: number,
): Period | undefined {
  const latest = matches.filter(isCounted).slice(-1);
  const isLive = (period: Period) =>
    periodMatches(season, period, latest).some(({ status }) => status === 'live');
  const begun = season.periods.filter((period) => hasBegun(period, now));
  return season.periods.find(isLive) ?? begun.at(-1) ?? season.periods[0];
}
