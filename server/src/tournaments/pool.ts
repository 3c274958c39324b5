import type { CategoryId } from '@fcl/core/cricket/categories';
import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { CategoryWeights } from '@fcl/core/protocol/rules/scoringRules';
import type { SquadPlayer } from '@fcl/core/protocol/tournaments';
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
const squads = new LRUCache<string, { poolVersion: number; players: SquadPlayer[] }>({ max: 32 });

/** Every player of a tournament, by name, reread only when one has changed. Callers share the result. */
export async function loadSquads(db: Db, tournamentId: string): Promise<SquadPlayer[]> {
  const { poolVersion } = await loadTournament(db, tournamentId);
  const held = squads.get(tournamentId);
  if (held?.poolVersion === poolVersion) return held.players;
  const players = await loadPlayers(db, tournamentId);
  // Within a transaction the version runs ahead of the changes, which may yet be rolled back.
  if (!db.isTransaction) squads.set(tournamentId, { poolVersion, players });
  return players;
}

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
  const players = await loadSquads(db, tournamentId);
  const allowed = players.filter((player) => !excludedRealTeamIds.includes(player.realTeamId));
  const pool = rankPlayers(allowed, enabledCategories, categoryWeights);
  pools.set(key, pool);
  return pool;
}
