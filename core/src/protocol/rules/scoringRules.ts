import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@fcl/core/cricket/categories';
import { wholeNumber } from '@fcl/core/protocol/fields';
import { listOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { choice, rule } from './declare';

export const LINEUP_LOCK_LABELS = { match: 'By match', period: 'By period' };

const categorySchema = z.enum(CATEGORY_IDS);
const weightsSchema = z
  .partialRecord(categorySchema, wholeNumber(1, 3))
  .describe('What a category’s rank points are multiplied by; 1 if it is left out');
export type CategoryWeights = z.infer<typeof weightsSchema>;

export const weightOf = (weights: CategoryWeights, category: CategoryId) => weights[category] ?? 1;
const weighted = (weights: CategoryWeights) => CATEGORY_IDS.filter((id) => weightOf(weights, id) !== 1);

export const describeWeights = (weights: CategoryWeights) =>
  listOf(weighted(weights).map((id) => `${CATEGORIES[id].label} ×${weights[id]}`));

function describeCategories(enabled: readonly CategoryId[]): string {
  const off = CATEGORY_IDS.filter((id) => !enabled.includes(id));
  const labels = (ids: readonly CategoryId[]) => listOf(ids.map((id) => CATEGORIES[id].label));
  if (off.length === 0) return 'All nine categories';
  return off.length < enabled.length ? `All but ${labels(off)}` : `Only ${labels(enabled)}`;
}

export const SCORING_RULES = {
  enabledCategories: rule({
    label: 'Scoring',
    schema: z.array(categorySchema).min(1, 'Keep at least one category on.').max(CATEGORY_IDS.length),
    initial: [...CATEGORY_IDS],
    locksAt: 'draft',
    word: describeCategories,
    tidy: (enabled) => CATEGORY_IDS.filter((id) => enabled.includes(id)),
  }),
  categoryWeights: rule({
    label: 'Category weights',
    schema: weightsSchema,
    initial: {},
    locksAt: 'draft',
    word: (weights) => describeWeights(weights) || 'All equal',
    tidy: (weights) => Object.fromEntries(weighted(weights).map((id) => [id, weights[id]])),
  }),
  lineupLock: rule({ label: 'Lineup lock', ...choice(LINEUP_LOCK_LABELS), locksAt: 'firstMatch' }),
};
