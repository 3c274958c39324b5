import { rankPlayers } from '@fcl/core/draft/rankPlayers';
import type { PlayingRecord, PoolPlayer } from '@fcl/core/protocol/cricket';
import type { SquadPlayer } from '@fcl/core/protocol/tournaments';
import type { CategoryId } from '@fcl/core/scoring/categories';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import { loadTournament } from './tournament';

interface PoolRules {
  excludedRealTeamIds: readonly string[];
  enabledCategories: readonly CategoryId[];
}

const pools = new LRUCache<string, PoolPlayer[]>({ max: 200 });

export const parsePast = (past: string | null) => (past ? (JSON.parse(past) as PlayingRecord) : null);

/** Every player of a tournament, by name. */
export async function loadPlayers(db: Db, tournamentId: string): Promise<SquadPlayer[]> {
  const rows = await db
    .selectFrom('players')
    .select(['id', 'name', 'realTeamId', 'role', 'photoUrl', 'operatorRank', 'past'])
    .where('tournamentId', '=', tournamentId)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({ ...row, past: parsePast(row.past) }));
}

/** The players that a league may own, best first. Callers share the result, so they must not change it. */
export async function loadPool(
  db: Db,
  tournamentId: string,
  { excludedRealTeamIds, enabledCategories }: PoolRules,
): Promise<PoolPlayer[]> {
  const { poolVersion } = await loadTournament(db, tournamentId);
  const key = JSON.stringify([tournamentId, poolVersion, excludedRealTeamIds, enabledCategories]);
  const cached = pools.get(key);
  if (cached) return cached;
  const players = await loadPlayers(db, tournamentId);
  const allowed = players.filter((player) => !excludedRealTeamIds.includes(player.realTeamId));
  const pool = rankPlayers(allowed, enabledCategories);
  pools.set(key, pool);
  return pool;
}
