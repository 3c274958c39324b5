import {
  NO_INSTRUCTIONS,
  type StoredInstructions,
  storedInstructionsSchema,
} from '@fcl/core/protocol/draftInstructions';
import type { Db } from '@fcl/server/db/database';
import { decoder } from '@fcl/server/db/decoder';
import { loadDraftId, type Team } from './league';

const decodeInstructions = decoder('instructions', storedInstructionsSchema);

/** By team id. */
export async function loadInstructions(db: Db, draftId: string): Promise<Map<string, StoredInstructions>> {
  const rows = await db.selectFrom('draftInstructions').selectAll().where('draftId', '=', draftId).execute();
  return new Map(rows.map(({ teamId, instructions }) => [teamId, decodeInstructions(instructions)]));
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

export async function deleteInstructions(tx: Db, { id: teamId, leagueId }: Team): Promise<void> {
  const draftId = await loadDraftId(tx, leagueId);
  await tx
    .deleteFrom('draftInstructions')
    .where((eb) => eb.and({ draftId, teamId }))
    .execute();
}
