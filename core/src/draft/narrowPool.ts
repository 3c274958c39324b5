import type { PoolPlayer, RealTeam } from '@fcl/core/protocol/cricket';
import { bestFirst } from '@fcl/core/scoring/rankPoints';
import { filterPlayers, type PoolFilter } from '@fcl/core/tournament/poolFilter';
import { qualifiedRecords } from './qualifiedRecords';

export function narrowPool(
  players: readonly PoolPlayer[],
  realTeams: readonly RealTeam[],
  filter: PoolFilter,
): PoolPlayer[] {
  const { sortBy } = filter;
  const found = filterPlayers(players, realTeams, filter);
  if (!sortBy) return found;
  const recordOf = qualifiedRecords(players, sortBy);
  return found.sort((a, b) => bestFirst(sortBy, recordOf(a), recordOf(b)) || a.rank - b.rank);
}
