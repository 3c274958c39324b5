import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { bestFirst } from '@fcl/core/scoring/rankPoints';
import { passesFilter, type PoolFilter } from '@fcl/core/tournament/poolFilter';

export function narrowPool(players: readonly PoolPlayer[], filter: PoolFilter): PoolPlayer[] {
  const { sortBy } = filter;
  const found = players.filter((player) => passesFilter(player, filter));
  return sortBy ? found.sort((a, b) => bestFirst(sortBy, a.past, b.past) || a.rank - b.rank) : found;
}
