import { reviseInstructions } from '@fcl/core/draft/instructions';
import {
  NO_INSTRUCTIONS,
  type Instructions,
  type StoredInstructions,
  storedInstructionsSchema,
} from '@fcl/core/protocol/draftInstructions';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import { loadDraftPool } from './pools';
import type { OwnSeat } from './seating';

const decodeInstructions = decoder('instructions', storedInstructionsSchema);

/** By team id. */
export async function loadInstructions(db: Db, draftId: string): Promise<Map<string, StoredInstructions>> {
  const rows = await db.selectFrom('draftInstructions').selectAll().where('draftId', '=', draftId).execute();
  return new Map(rows.map(({ teamId, instructions }) => [teamId, decodeInstructions(instructions)]));
}

export async function loadOwnInstructions(db: Db, { draftId, teamId }: OwnSeat): Promise<StoredInstructions> {
  return (await loadInstructions(db, draftId)).get(teamId) ?? NO_INSTRUCTIONS;
}

export async function saveOwnInstructions(
  { db, bus, clock }: Context,
  { seating, ...seat }: OwnSeat,
  wanted: Instructions,
): Promise<StoredInstructions> {
  const pool = await loadDraftPool(db, seating);
  const revise = (stored: StoredInstructions) => reviseInstructions(stored, wanted, pool, clock.now());
  const saved = await db.transaction().execute((tx) => changeInstructions(tx, seat, revise));
  bus.publish('instructionsChanged', seat);
  return saved;
}

/** Publish `instructionsChanged` after the commit. */
export async function changeInstructions(
  tx: Db,
  { draftId, teamId }: { draftId: string; teamId: string },
  change: (stored: StoredInstructions) => StoredInstructions,
): Promise<StoredInstructions> {
  // Writing first locks the row, so that two changes take turns.
  const stored = await tx
    .insertInto('draftInstructions')
    .values({ draftId, teamId, instructions: JSON.stringify(NO_INSTRUCTIONS) })
    .onConflict((conflict) => conflict.columns(['draftId', 'teamId']).doUpdateSet({ teamId }))
    .returning('instructions')
    .executeTakeFirstOrThrow();
  const changed = change(decodeInstructions(stored.instructions));
  await tx
    .updateTable('draftInstructions')
    .set({ instructions: JSON.stringify(changed) })
    .where('draftId', '=', draftId)
    .where('teamId', '=', teamId)
    .execute();
  return changed;
}
