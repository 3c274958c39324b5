import { randomUUID } from 'node:crypto';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { freezePool } from './pools';
import type { MockSeating } from './seating';

interface NewMockDraft extends MockSeating {
  ownerId: string;
  pool: readonly PoolPlayer[];
  seed: number;
  now: number;
}

/** Stores a draft that has no league, ready to be started by its owner, and gives its id. */
export async function createMockDraft(
  tx: Db,
  { ownerId, pool, seed, now, ...seating }: NewMockDraft,
): Promise<string> {
  const id = randomUUID();
  const poolId = await freezePool(tx, pool, now);
  await tx
    .insertInto('drafts')
    .values({ id, ownerId, mockSeating: JSON.stringify(seating), poolId, seed, createdAt: now })
    .execute();
  return id;
}

export async function deleteMockDraft({ db, bus }: Context, draftId: string): Promise<void> {
  await db.deleteFrom('drafts').where('id', '=', draftId).where('leagueId', 'is', null).execute();
  bus.publish('draftChanged', { draftId });
}
