import type { Match } from '../protocol/cricket';
import type { PeriodStatus } from '../protocol/scoring';
import { isFinished } from '../rosters/locks';
import { hasFigures, type ScoringPeriod, type Season } from './season';

/** The moment at which a season is looked at. */
export interface Moment {
  now: number;
  /** The tournament or the league has ended, so no period waits for anything. */
  isOver: boolean;
}

const holds = (period: ScoringPeriod, instant: number) => period.startAt <= instant && instant < period.endAt;

/** The matches that score in a period, or will: those that start in it, after the draft. */
export function periodMatches<Fixture extends Match>(
  { draftEndedAt }: Pick<Season, 'draftEndedAt'>,
  period: ScoringPeriod,
  matches: readonly Fixture[],
): Fixture[] {
  return matches.filter(
    ({ startAt, status }) =>
      holds(period, startAt) && (draftEndedAt === null ? status === 'scheduled' : startAt > draftEndedAt),
  );
}

/** A period is settled once its time is up and each of its own matches has a result. */
export function periodStatus(
  period: ScoringPeriod,
  ownMatches: readonly Match[],
  { now, isOver }: Moment,
): PeriodStatus {
  if (isOver || (now >= period.endAt && ownMatches.every(isFinished))) return 'settled';
  return now >= period.startAt || ownMatches.some(hasFigures) ? 'provisional' : 'upcoming';
}

/** The period to show first: that of a live match, else the latest to have begun, else the first. */
export function currentPeriod(
  season: Pick<Season, 'periods' | 'draftEndedAt'>,
  matches: readonly Match[],
  now: number,
): ScoringPeriod | undefined {
  const latest = matches.filter(hasFigures).slice(-1);
  const isLive = (period: ScoringPeriod) =>
    periodMatches(season, period, latest).some(({ status }) => status === 'live');
  const begun = season.periods.filter((period) => period.startAt <= now);
  return season.periods.find(isLive) ?? begun.at(-1) ?? season.periods[0];
}

export function isSeasonOver(
  season: Pick<Season, 'periods' | 'draftEndedAt'>,
  matches: readonly Match[],
  moment: Moment,
): boolean {
  const last = season.periods.at(-1);
  return last
    ? periodStatus(last, periodMatches(season, last, matches), moment) === 'settled'
    : moment.isOver;
}
