import { reviseInstructions } from '@fcl/core/draft/instructions';
import { mergePlans } from '@fcl/core/draft/plan/mergePlans';
import {
  NO_INSTRUCTIONS,
  type InstructionsEdit,
  instructionsSchema,
  type StoredInstructions,
} from '@fcl/core/protocol/draftInstructions';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeInstructions, loadInstructions } from '@fcl/server/leagues/instructions';
import { enforce } from '@fcl/server/refused';
import { loadDraftPool } from './pools';
import type { OwnSeat } from './seating';

export async function loadOwnInstructions(db: Db, { draftId, teamId }: OwnSeat): Promise<StoredInstructions> {
  return (await loadInstructions(db, draftId)).get(teamId) ?? NO_INSTRUCTIONS;
}

export async function saveOwnInstructions(
  { db, bus, clock }: Context,
  { seating, ...seat }: OwnSeat,
  { seen, ...wanted }: InstructionsEdit,
): Promise<StoredInstructions> {
  const pool = await loadDraftPool(db, seating);
  function revise(stored: StoredInstructions) {
    const merged = seen ? mergePlans({ seen, wanted, stored }) : wanted;
    const [tooMany] = instructionsSchema.safeParse(merged).error?.issues ?? [];
    enforce(tooMany && { code: 'planTooLong', message: tooMany.message });
    return reviseInstructions(stored, merged, pool, clock.now());
  }
  const saved = await db.transaction().execute((tx) => changeInstructions(tx, seat, revise));
  bus.publish('instructionsChanged', seat);
  return saved;
}
