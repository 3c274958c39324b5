import type { CategoryId } from '@fcl/core/cricket/categories';
import { chanceToPlayAmong, contributions } from '@fcl/core/draft/contributions';
import type { DraftPool } from '@fcl/core/draft/room';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftRules } from '@fcl/core/protocol/draftState';
import { weightOf } from '@fcl/core/protocol/rules/scoringRules';
import { sumOf } from '@fcl/core/statistics';

export interface Report {
  player: PoolPlayer;
  /** His value, and what he adds to each enabled category, allowing for luck and for the matches that he sits out. */
  value: number;
  strengths: number[];
}

type Scoring = Pick<DraftRules, 'enabledCategories' | 'categoryWeights'>;

/**
 * How much of a player's edge in a category comes again, against dot balls, which repeat best. These are the slopes
 * from one half of IPL 2025 to the other: a strike rate is mostly luck, while runs say that he bats high.
 */
const REPEATS: Record<CategoryId, number> = {
  runs: 0.95,
  strikeRate: 0.15,
  boundaries: 0.9,
  forties: 0.75,
  wickets: 0.85,
  dotBalls: 1,
  economy: 0.3,
  threeWicketHauls: 0.3,
  dismissals: 0.5,
};

function writeReports({ players }: DraftPool, { enabledCategories, categoryWeights }: Scoring): Report[] {
  const records = players.map(({ past }) => past);
  const chanceToPlayOf = chanceToPlayAmong(records);
  const perMatchPlayed = contributions(records, enabledCategories);
  return players.map((player, index) => {
    const chanceToPlay = chanceToPlayOf(player.past);
    const shown = (column: number) => perMatchPlayed[index]?.[column] ?? 0;
    const luck = sumOf(
      enabledCategories.map(
        (id, column) => shown(column) * (1 - REPEATS[id]) * weightOf(categoryWeights, id),
      ),
    );
    const strengths = enabledCategories.map((id, column) => shown(column) * REPEATS[id] * chanceToPlay);
    return { player, value: (player.value - luck) * chanceToPlay, strengths };
  });
}

const reportsByPool = new WeakMap<DraftPool, Map<string, Report[]>>();

/** A report on every player in the pool, best rank first. */
export function scout(pool: DraftPool, scoring: Scoring): Report[] {
  const key = JSON.stringify([scoring.enabledCategories, scoring.categoryWeights]);
  const known = reportsByPool.get(pool) ?? new Map<string, Report[]>();
  const reports = known.get(key) ?? writeReports(pool, scoring);
  reportsByPool.set(pool, known.set(key, reports));
  return reports;
}
