import type { CategoryId } from '@fcl/core/cricket/categories';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { CategoryWeights } from '@fcl/core/protocol/rules/scoringRules';
import type { Db } from '@fcl/server/db/database';
import { LRUCache } from 'lru-cache';
import { loadPlayers } from './players';
import { loadTournament } from './tournament';

interface PoolRules {
  excludedRealTeamIds: readonly string[];
  enabledCategories: readonly CategoryId[];
  categoryWeights?: CategoryWeights;
}

const pools = new LRUCache<string, PoolPlayer[]>({ max: 200 });

/** The players that a league may own, best first. Callers share the result, so they must not change it. */
export async function loadPool(
  db: Db,
  tournamentId: string,
  { excludedRealTeamIds, enabledCategories, categoryWeights = {} }: PoolRules,
): Promise<PoolPlayer[]> {
  const { poolVersion } = await loadTournament(db, tournamentId);
  const key = JSON.stringify([
    tournamentId,
    poolVersion,
    excludedRealTeamIds,
    enabledCategories,
    categoryWeights,
  ]);
  const cached = pools.get(key);
  if (cached) return cached;
  const players = await loadPlayers(db, tournamentId);
  const allowed = players.filter((player) => !excludedRealTeamIds.includes(player.realTeamId));
  const pool = rankPlayers(allowed, enabledCategories, categoryWeights);
  pools.set(key, pool);
  return pool;
}
