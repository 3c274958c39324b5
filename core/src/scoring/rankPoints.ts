import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import { categoryValue, meetsMinimum } from '@fcl/core/cricket/categoryValue';
import type { Totals } from '@fcl/core/cricket/figures';
import { type CategoryWeights, weightOf } from '@fcl/core/protocol/rules/scoringRules';
import type { CategoryResult } from '@fcl/core/protocol/scoring';

export interface TeamResult {
  /** In the order of the categories asked for. */
  results: CategoryResult[];
  points: number;
}

interface Fraction {
  count: number;
  balls: number;
}

/** Null below the minimum. The count is negated where lower is better, so that more always wins. */
function fractionOf(category: CategoryId, totals: Totals | null): Fraction | null {
  if (!totals || !meetsMinimum(category, totals)) return null;
  const { count, rate, lowerIsBetter } = CATEGORIES[category];
  return { count: lowerIsBetter ? -count(totals) : count(totals), balls: rate?.balls(totals) ?? 1 };
}

/** Positive when `a` beats `b`. Cross-multiplying keeps rates exact. */
function compareFractions(a: Fraction | null, b: Fraction | null): number {
  return a && b ? a.count * b.balls - b.count * a.balls : Number(a !== null) - Number(b !== null);
}

/** A rate below its minimum goes last, level with having no figures. */
export const bestFirst = (category: CategoryId, a: Totals | null, b: Totals | null) =>
  compareFractions(fractionOf(category, b), fractionOf(category, a));

/** Each team's result in one category, in the order of the teams given. */
export function rankCategory(category: CategoryId, teams: readonly Totals[], weight = 1): CategoryResult[] {
  const entries = teams.map((totals) => ({ totals, fraction: fractionOf(category, totals) }));
  return entries.map(({ totals, fraction }) => {
    // Half a place for each level team; the team is level with itself, which makes the best rank 1.
    let rank = 0.5;
    for (const rival of entries) {
      const lead = compareFractions(rival.fraction, fraction);
      if (lead >= 0) rank += lead > 0 ? 1 : 0.5;
    }
    return {
      value: categoryValue(category, totals),
      meetsMinimum: fraction !== null,
      rank,
      points: (teams.length - rank + 1) * weight,
    };
  });
}

/** Each team's results over several categories and their sum, in the order of the teams given. */
export function rankTeams(
  teams: readonly Totals[],
  categories: readonly CategoryId[],
  weights: CategoryWeights = {},
): TeamResult[] {
  const ranked = teams.map((): TeamResult => ({ results: [], points: 0 }));
  for (const category of categories) {
    rankCategory(category, teams, weightOf(weights, category)).forEach((result, index) => {
      const team = ranked[index] as TeamResult;
      team.results.push(result);
      team.points += result.points;
    });
  }
  return ranked;
}

/** A place in a table of points. Level teams share the better place: 1, 1, 3. */
export const placeOf = (points: number, allPoints: readonly number[]) =>
  1 + allPoints.filter((rivalPoints) => rivalPoints > points).length;
