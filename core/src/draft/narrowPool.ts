import { CATEGORIES, type CategoryId } from '@fcl/core/cricket/categories';
import type { PoolPlayer, RealTeam } from '@fcl/core/protocol/cricket';
import { bestFirst } from '@fcl/core/scoring/rankPoints';
import { filterPlayers, type PoolFilter } from '@fcl/core/tournament/poolFilter';

/** A rate qualifies at this share of the most balls that anyone in the pool has. */
const QUALIFYING_SHARE = 0.15;

/** So that a part-timer's few overs do not top Economy. */
function qualifiedRecords(players: readonly PoolPlayer[], category: CategoryId) {
  const ballsOf = ({ past }: PoolPlayer) => (past && CATEGORIES[category].rate?.balls(past)) ?? 0;
  const least = QUALIFYING_SHARE * Math.max(...players.map(ballsOf));
  return (player: PoolPlayer) => (ballsOf(player) >= least ? player.past : null);
}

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
