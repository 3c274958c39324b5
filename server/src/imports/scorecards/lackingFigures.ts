import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@fcl/core/cricket/categories';
import { FIGURE_NAMES, type Figures, inningsTotals, zeroFigures } from '@fcl/core/cricket/figures';
import { listOf } from '@fcl/core/text/phrases';
import type { Db } from '@fcl/server/db/database';
import { openLeagueIds } from '@fcl/server/fixtures/moveTime';
import { wordsFor } from '@fcl/server/imports/sheets/columns';
import { decodeRules } from '@fcl/server/leagues/league';
import type { TypedScorecard } from './scorecardFile';

function countsToward(figure: keyof Figures, categoryId: CategoryId): boolean {
  const { count, rate } = CATEGORIES[categoryId];
  const totals = inningsTotals({ ...zeroFigures(), [figure]: 100 });
  return count(totals) > 0 || Boolean(rate?.balls(totals));
}

/** Names the categories that a file cannot fill, for want of a column. */
export function lackingFigures(
  scorecards: Iterable<TypedScorecard>,
  counted: readonly CategoryId[] = CATEGORY_IDS,
): string[] {
  const given = new Set([...scorecards].flatMap(({ scope }) => scope.figures));
  const lacking = FIGURE_NAMES.filter(
    (name) => !given.has(name) && counted.some((id) => countsToward(name, id)),
  );
  const categories = counted.filter((id) => lacking.some((name) => countsToward(name, id)));
  if (lacking.length === 0) return [];
  const labels = listOf(categories.map((id) => CATEGORIES[id].label));
  return [
    `There is no column for ${listOf(lacking.map(wordsFor))}, needed for ${labels}. Send another card with them, or add --column.`,
  ];
}

/** What this tournament's leagues count; before there are any, everything. */
export async function countedCategories(db: Db, tournamentId: string): Promise<readonly CategoryId[]> {
  const leagues = await openLeagueIds(db, tournamentId).select('rules').execute();
  const counted = new Set(leagues.flatMap(({ rules }) => decodeRules(rules).enabledCategories));
  return CATEGORY_IDS.filter((id) => leagues.length === 0 || counted.has(id));
}
