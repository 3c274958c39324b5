import type { ScoreMessage } from '@fcl/core/protocol/scoreMessages';
import type { LeagueTable, Standings } from '@fcl/core/protocol/scoring';
import { resultsAsOf } from '@fcl/core/scoring/asOf';
import { missingResultsIn, type ResultGap } from '@fcl/core/scoring/missingResults';
import { currentPeriod, type Moment } from '@fcl/core/scoring/periods';
import type { ScoredMatch, Season } from '@fcl/core/scoring/season';
import { type PeriodPoints, periodTableOf, pointsInPeriod, standingsOf } from '@fcl/core/scoring/standings';
import type { Db } from '@fcl/server/db/database';
import { findMissingResults } from '@fcl/server/feed/missingResults';
import type { League } from '@fcl/server/leagues/league';
import { loadResults, type Results } from '@fcl/server/tournaments/results';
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

const momentOf = (league: League, { hasEnded }: Results, now: number): Moment => ({
  now,
  isOver: hasEnded || league.phase === 'ended',
});

export async function loadStandings(db: Db, league: League, now: number): Promise<Standings> {
  const results = await loadResults(db, league.tournamentId);
  return standingsOf(
    await loadSeason(db, league),
    results.matches,
    momentOf(league, results, now),
    rememberedPoints,
  );
}

function missingOf({ rules }: League, season: Season, { slug }: Results, gaps: readonly ResultGap[]) {
  const missing = missingResultsIn(season, rules.excludedRealTeamIds, gaps);
  return missing && { ...missing, tournament: slug };
}

/** The standings as managers see them, with what they still wait for. */
export async function loadLeagueTable(db: Db, league: League, now: number): Promise<LeagueTable> {
  const gaps = await findMissingResults(db, league.tournamentId, now);
  const results = await loadResults(db, league.tournamentId);
  const season = await loadSeason(db, league);
  const standings = standingsOf(season, results.matches, momentOf(league, results, now), rememberedPoints);
  return { ...standings, missing: missingOf(league, season, results, gaps) };
}

/** From the matches that had finished by then. */
export async function loadStandingsAsOf(db: Db, league: League, instant: number): Promise<Standings> {
  const { matches } = await loadResults(db, league.tournamentId);
  const moment = { now: instant, isOver: false };
  return standingsOf(await loadSeason(db, league), resultsAsOf(matches, instant), moment);
}

/** The current period's table, and standings that take that period's points from it. */
export async function loadScoreMessage(
  db: Db,
  league: League,
  results: Results,
  gaps: readonly ResultGap[],
  now: number,
): Promise<ScoreMessage> {
  const season = await loadSeason(db, league);
  const period = currentPeriod(season, results.matches, now);
  const table = period ? periodTableOf(season, period, results.matches) : null;
  const pointsIn: PeriodPoints = (_, matches, periodId) =>
    periodId === table?.periodId
      ? season.teams.map(({ id }) => table.rows.find(({ teamId }) => teamId === id)?.points ?? 0)
      : rememberedPoints(season, matches, periodId);
  const standings = standingsOf(season, results.matches, momentOf(league, results, now), pointsIn);
  return {
    type: 'score',
    leagueId: league.id,
    standings: { ...standings, missing: missingOf(league, season, results, gaps) },
    table,
  };
}
