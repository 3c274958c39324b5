import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { Db } from '@fcl/server/db/database';
import type { League } from '@fcl/server/leagues/league';
import { loadPool } from '@fcl/server/tournaments/pool';

/** A league's pool, followed by those of its teams' players who have since moved to an excluded franchise. */
export async function loadLeaguePool(
  db: Db,
  { tournamentId, rules }: League,
  ownedIds: Iterable<string>,
): Promise<PoolPlayer[]> {
  const pool = await loadPool(db, tournamentId, rules);
  const missingIds = new Set(ownedIds);
  for (const { id } of pool) missingIds.delete(id);
  if (missingIds.size === 0) return pool;
  const everyone = await loadPool(db, tournamentId, { ...rules, excludedRealTeamIds: [] });
  const moved = everyone.filter(({ id }) => missingIds.has(id));
  return [...pool, ...moved.map((player, index) => ({ ...player, rank: pool.length + index + 1 }))];
}
