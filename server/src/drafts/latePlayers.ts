import { latePlayers } from '@fcl/core/draft/latePlayers';
import type { DraftPool, RoomFacts } from '@fcl/core/draft/room';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { Db } from '@fcl/server/db/database';
import { loadPool } from '@fcl/server/tournaments/pool';
import { Overtaken } from './log/log';
import { freezePool } from './pools';
import type { Seating } from './seating';

/** A mock keeps the pool that it started with. */
export async function loadLatePlayers(db: Db, seating: Seating, frozen: DraftPool): Promise<PoolPlayer[]> {
  const { leagueId, poolId, tournamentId, rules } = seating;
  return leagueId && poolId ? latePlayers(frozen, await loadPool(db, tournamentId, rules)) : [];
}

export async function addLatePlayers(tx: Db, seating: Seating, facts: RoomFacts, now: number): Promise<void> {
  const poolId = await freezePool(tx, [...facts.pool.players, ...(facts.latePlayers ?? [])], now);
  const { numUpdatedRows } = await tx
    .updateTable('drafts')
    .set({ poolId })
    .where('id', '=', seating.draftId)
    .where('poolId', '=', seating.poolId)
    .executeTakeFirst();
  // Another process has added them already.
  if (numUpdatedRows === 0n) throw new Overtaken();
}
