import { CATEGORIES, type Category, type CategoryId } from '@fcl/core/cricket/categories';
import { sumTotals, type Totals } from '@fcl/core/cricket/figures';
import type { PlayingRecord } from '@fcl/core/protocol/cricket';
import { spreadOf } from '@fcl/core/statistics';

/** Blank matches added to every record, so that one great game does not outrank a good season. */
const SHRINKAGE_MATCHES = 6;

export const perMatch = (total: number, { matches }: PlayingRecord) => total / (matches + SHRINKAGE_MATCHES);

/** A rate counts as the runs gained or saved against the pool's rate, which weights it by balls. */
function totalContribution({ count, rate, lowerIsBetter }: Category, past: Totals, pool: Totals): number {
  if (!rate) return count(past);
  const surplus = count(past) - (rate.balls(past) * count(pool)) / (rate.balls(pool) || 1);
  return lowerIsBetter ? -surplus : surplus;
}

/**
 * What each record adds to each category in a match, in standard deviations of the pool, so that
 * categories can be added and compared. A row a record, a column a category; more is always better.
 */
export function contributions(
  records: readonly (PlayingRecord | null)[],
  categories: readonly CategoryId[],
): number[][] {
  const known = records.filter((past) => past !== null);
  const pool = sumTotals(known);
  const columns = categories.map((category) => {
    const measure = (past: PlayingRecord) =>
      perMatch(totalContribution(CATEGORIES[category], past, pool), past);
    return { measure, spread: spreadOf(known.map(measure)) || 1 };
  });
  return records.map((past) => columns.map(({ measure, spread }) => (past ? measure(past) / spread : 0)));
}

export const SEASON_MATCHES = 14;
/** Short of a whole season's matches, the most often picked fifth of a pool still count as regulars. */
const SHARE_OF_REGULARS = 0.2;

/** Judges, from how often a player was picked, the share of his team's matches that he will play. */
export function chanceToPlayAmong(
  records: readonly (PlayingRecord | null)[],
): (past: PlayingRecord | null) => number {
  const mostFirst = records.flatMap((past) => past?.matches ?? []).sort((a, b) => b - a);
  const regular = Math.min(SEASON_MATCHES, mostFirst[Math.floor(mostFirst.length * SHARE_OF_REGULARS)] ?? 0);
  return (past) =>
    past ? Math.min(1, (past.matches + SHRINKAGE_MATCHES) / (regular + SHRINKAGE_MATCHES)) : 1;
}
