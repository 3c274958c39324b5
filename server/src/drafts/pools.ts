import { hash } from 'node:crypto';
import { type DraftPool, indexPool } from '@fcl/core/draft/room';
import { type PoolPlayer, poolPlayerSchema } from '@fcl/core/protocol/cricket';
import { MINUTE } from '@fcl/core/time';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import type { League } from '@fcl/server/leagues/league';
import { loadPlayers } from '@fcl/server/tournaments/players';
import { loadPool } from '@fcl/server/tournaments/pool';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Seating } from './seating';

const decodePool = decoder('draft pool', z.array(poolPlayerSchema));
const frozenPools = new LRUCache<string, DraftPool>({ max: 200 });
const lobbyPools = new WeakMap<PoolPlayer[], DraftPool>();

/** Stores a ranking unless the very same one is stored already, and gives its id. */
export async function freezePool(tx: Db, pool: readonly PoolPlayer[], now: number): Promise<string> {
  const players = JSON.stringify(pool);
  const id = hash('sha256', players);
  const reused = await tx
    .updateTable('draftPools')
    .set({ usedAt: now })
    .where('id', '=', id)
    .executeTakeFirst();
  if (reused.numUpdatedRows > 0) return id;
  await tx
    .deleteFrom('draftPools')
    .where('usedAt', '<', now - MINUTE)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('drafts').select('drafts.id').whereRef('poolId', '=', 'draftPools.id'))),
    )
    .execute();
  await tx
    .insertInto('draftPools')
    .values({ id, players, usedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

/** Once a draft is over the operator may remove those left undrafted, whom a reopened draft must not offer. */
export async function withdrawRemovedPlayers(
  tx: Db,
  league: League,
  frozen: DraftPool,
  now: number,
): Promise<void> {
  const remainingIds = new Set((await loadPlayers(tx, league.tournamentId)).map(({ id }) => id));
  const remaining = frozen.players.filter(({ id }) => remainingIds.has(id));
  const poolId = await freezePool(tx, remaining, now);
  await tx.updateTable('drafts').set({ poolId }).where('leagueId', '=', league.id).execute();
}

export async function loadDraftPool(db: Db, { poolId, tournamentId, rules }: Seating): Promise<DraftPool> {
  if (poolId) return frozenPools.get(poolId) ?? loadFrozenPool(db, poolId);
  const players = await loadPool(db, tournamentId, rules);
  const pool = lobbyPools.get(players) ?? indexPool(players);
  lobbyPools.set(players, pool);
  return pool;
}

async function loadFrozenPool(db: Db, poolId: string): Promise<DraftPool> {
  const { players } = await db
    .selectFrom('draftPools')
    .select('players')
    .where('id', '=', poolId)
    .executeTakeFirstOrThrow();
  // Another room may have loaded it meanwhile.
  const pool = frozenPools.get(poolId) ?? indexPool(decodePool(players));
  frozenPools.set(poolId, pool);
  return pool;
}
