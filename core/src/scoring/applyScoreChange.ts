import type { ScoreChange, ScoreMessage } from '@fcl/core/protocol/scoreMessages';
import type { LeagueScorecard } from '@fcl/core/protocol/scoring';
import { sumOf } from '@fcl/core/statistics';
import { rankTeams, type TeamResult } from './rankPoints';
import { inPlaces } from './standings';

/** The whole score that the server would have sent in place of this change. */
export function scoreAfter(score: ScoreMessage, change: ScoreChange): ScoreMessage {
  const { standings, table, basis } = score;
  if (!table || !basis) return score;
  const teams = basis.teams.map((team) => change.teams.find(({ teamId }) => teamId === team.teamId) ?? team);
  const totals = teams.map((team) => team.totals);
  const results = rankTeams(totals, table.categories, basis.weights);
  const rows = teams.map(({ teamId }, index) => ({ teamId, ...(results[index] as TeamResult) }));

  const periodIndex = standings.periods.findIndex(({ id }) => id === table.periodId);
  const seasonRows = rows.map(({ teamId, points }) => {
    const before = standings.rows.find((row) => row.teamId === teamId)?.periodPoints ?? [];
    const periodPoints = before.map((earlier, index) => (index === periodIndex ? points : earlier));
    return { teamId, points: sumOf(periodPoints), periodPoints };
  });
  const matches = table.matches.map((match) => (match.id === change.match.id ? change.match : match));
  return {
    ...score,
    standings: { ...standings, rows: inPlaces(seasonRows) },
    table: { ...table, rows: inPlaces(rows), matches },
    basis: { ...basis, teams },
  };
}

export function scorecardAfter(scorecard: LeagueScorecard, { match, lines }: ScoreChange): LeagueScorecard {
  const unchanged = scorecard.lines.filter(
    ({ innings, player }) => !lines.some((line) => line.innings === innings && line.player.id === player.id),
  );
  const all = [...unchanged, ...lines].sort((a, b) => a.innings - b.innings || a.position - b.position);
  return { ...scorecard, match, lines: all };
}
