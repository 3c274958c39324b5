import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { CATEGORIES, type CategoryId } from '@fcl/core/scoring/categories';
import { categoryValue, meetsMinimum } from '@fcl/core/scoring/categoryValue';
import { matchesSearch } from '@fcl/core/text/search';
import type { PoolFilter } from '../../../stores/draftView';

/** More is better. A rate over a handful of balls goes last, with the players who have no figures. */
function merit(category: CategoryId, { past }: PoolPlayer): number {
  const value = past && meetsMinimum(category, past) ? categoryValue(category, past) : null;
  if (value === null) return -Number.MAX_VALUE;
  return CATEGORIES[category].lowerIsBetter ? -value : value;
}

export function narrowPool(
  players: readonly PoolPlayer[],
  { search, role, realTeamId, sortBy }: PoolFilter,
): PoolPlayer[] {
  const found = players.filter(
    (player) =>
      (role === null || player.role === role) &&
      (realTeamId === null || player.realTeamId === realTeamId) &&
      (search === '' || matchesSearch(player.name, search)),
  );
  return sortBy ? found.sort((a, b) => merit(sortBy, b) - merit(sortBy, a) || a.rank - b.rank) : found;
}
