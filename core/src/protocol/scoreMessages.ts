import type { Totals } from '@fcl/core/cricket/figures';
import type { CategoryWeights } from './rules/scoringRules';
import type { LeagueScorecard, LeagueTable, MatchScore, PeriodTable } from './scoring';

/** A team's figures in the current period. */
export interface TeamTotals {
  teamId: string;
  totals: Totals;
}

/** Sent to a league's watchers when figures or fixtures change, so that tables move without a request. */
export interface ScoreMessage {
  type: 'score';
  leagueId: string;
  standings: LeagueTable;
  /** That of the current period. */
  table: PeriodTable | null;
  /** For a watcher that asked for changes: what `table` was worked out from, with the teams in draft order. */
  basis?: { teams: TeamTotals[]; weights?: CategoryWeights };
}

/** What a ball changed since the last `score` or `scoreChange`. Each value replaces the one before. */
export interface ScoreChange {
  type: 'scoreChange';
  leagueId: string;
  match: MatchScore;
  teams: TeamTotals[];
  lines: LeagueScorecard['lines'];
}
