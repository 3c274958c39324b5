import type { Standings } from '@fcl/core/protocol/scoring';
import type { ScoredMatch, Season } from '@fcl/core/scoring/season';
import { type PeriodPoints, pointsInPeriod, standingsOf } from '@fcl/core/scoring/standings';
import type { Db } from '../db/database';
import type { League } from '../leagues/league';
import { loadResults, type Results } from './results';
import { loadSeason } from './season';

type ScoredPeriods = Map<string, { matches: readonly ScoredMatch[]; points: number[] }>;

const scoredBySeason = new WeakMap<Season, ScoredPeriods>();

/** A ball changes one match, so only that match's period is worked out again. */
const rememberedPoints: PeriodPoints = (season, matches, periodId) => {
  const scored: ScoredPeriods = scoredBySeason.get(season) ?? new Map();
  const known = scored.get(periodId);
  if (
    known?.matches.length === matches.length &&
    known.matches.every((match, index) => match === matches[index])
  )
    return known.points;
  const points = pointsInPeriod(season, matches, periodId);
  scoredBySeason.set(season, scored.set(periodId, { matches, points }));
  return points;
};

export function leagueStandings(league: League, season: Season, results: Results, now: number): Standings {
  const isOver = results.hasEnded || league.phase === 'ended';
  return standingsOf(season, results.matches, { now, isOver }, rememberedPoints);
}

export async function loadStandings(db: Db, league: League, now: number): Promise<Standings> {
  return leagueStandings(
    league,
    await loadSeason(db, league),
    await loadResults(db, league.tournamentId),
    now,
  );
}
