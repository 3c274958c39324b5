import { formatPlace } from '@/format/scoring';
import type { CategoryId } from '@fcl/core/cricket/categories';
import { formatCategoryValue } from '@fcl/core/cricket/categoryValue';
import type { CategoryResult, PeriodTable } from '@fcl/core/protocol/scoring';

export interface RankedFigure extends CategoryResult {
  teamId: string;
  category: CategoryId;
  /** Starred when it rests on too few balls. */
  text: string;
  place: string;
}

export function rankedFigures({ categories, rows }: PeriodTable): RankedFigure[] {
  return categories.flatMap((category, index) => {
    const field = rows.map(({ teamId, results }) => ({ teamId, ...(results[index] as CategoryResult) }));
    return field.map((result) => {
      const star = result.meetsMinimum || result.value === null ? '' : '*';
      const text = formatCategoryValue(category, result.value) + star;
      return { ...result, category, text, place: formatPlace(result.points, field) };
    });
  });
}
