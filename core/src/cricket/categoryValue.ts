import { CATEGORIES, type CategoryId } from './categories';
import type { Totals } from './figures';

/** Null for a rate over no balls. Minimums are for ranking teams, so they do not apply here. */
export function categoryValue(category: CategoryId, totals: Totals): number | null {
  const { count, rate } = CATEGORIES[category];
  if (!rate) return count(totals);
  const balls = rate.balls(totals);
  return balls > 0 ? (rate.perBalls * count(totals)) / balls : null;
}

export function meetsMinimum(category: CategoryId, totals: Totals): boolean {
  const { rate } = CATEGORIES[category];
  return !rate || rate.balls(totals) >= rate.minimumBalls;
}

const DECIMALS: Partial<Record<CategoryId, number>> = { strikeRate: 1, economy: 2 };

export function formatCategoryValue(category: CategoryId, value: number | null): string {
  return value === null ? '–' : value.toFixed(DECIMALS[category] ?? 0);
}

export const formatCategory = (category: CategoryId, totals: Totals) =>
  formatCategoryValue(category, categoryValue(category, totals));
