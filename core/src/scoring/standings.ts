import type { Period } from '@fcl/core/protocol/schedule';
import type { PeriodTable, Standings } from '@fcl/core/protocol/scoring';
import { sumOf } from '@fcl/core/statistics';
import { type Moment, periodMatches, periodStatus } from './periods';
import { placeOf } from './rankPoints';
import { scorePeriod } from './scorePeriod';
import type { ScoredMatch, Season } from './season';

/** Each team's points from a period's own matches. A caller may remember them in place of working them out. */
export type PeriodPoints = (season: Season, ownMatches: readonly ScoredMatch[], periodId: string) => number[];

export const pointsInPeriod: PeriodPoints = (season, ownMatches) =>
  scorePeriod(season, ownMatches).map(({ points }) => points);

/** Best first; level teams share a place and keep their draft order. */
export function inPlaces<Row extends { points: number }>(rows: Row[]): (Row & { place: number })[] {
  const allPoints = rows.map(({ points }) => points);
  return rows
    .map((row) => ({ place: placeOf(row.points, allPoints), ...row }))
    .sort((a, b) => a.place - b.place);
}

export function standingsOf(
  season: Season,
  matches: readonly ScoredMatch[],
  moment: Moment,
  pointsIn = pointsInPeriod,
): Standings {
  const scored = season.periods.map((period) => {
    const ownMatches = periodMatches(season, period, matches);
    return {
      period: { status: periodStatus(period, ownMatches, moment), ...period },
      points: pointsIn(season, ownMatches, period.id),
    };
  });
  const rows = season.teams.map((team, index) => {
    const periodPoints = scored.map(({ points }) => points[index] ?? 0);
    return { teamId: team.id, points: sumOf(periodPoints), periodPoints };
  });
  return { periods: scored.map(({ period }) => period), rows: inPlaces(rows) };
}

export function periodTableOf(season: Season, period: Period, matches: readonly ScoredMatch[]): PeriodTable {
  const ownMatches = periodMatches(season, period, matches);
  const results = scorePeriod(season, ownMatches);
  const rows = season.teams.flatMap((team, index) => {
    const result = results[index];
    return result ? { teamId: team.id, ...result } : [];
  });
  return {
    periodId: period.id,
    categories: [...season.categories],
    rows: inPlaces(rows),
    matches: ownMatches.map(({ totals, resultAt, ...match }) => match),
  };
}
