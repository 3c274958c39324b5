import { reviseInstructions } from '@fcl/core/draft/instructions';
import {
  NO_INSTRUCTIONS,
  type Instructions,
  type StoredInstructions,
} from '@fcl/core/protocol/draftInstructions';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { changeInstructions, loadInstructions } from '@fcl/server/leagues/instructions';
import { loadDraftPool } from './pools';
import type { OwnSeat } from './seating';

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
