import type { Db } from '../db/database';

/** Takes a winning bid from a team's waiver budget; a negative amount gives it back. */
export async function chargeBudget(tx: Db, teamId: string, amount: number): Promise<void> {
  await tx
    .updateTable('teams')
    .set((eb) => ({ faabSpent: eb('faabSpent', '+', amount) }))
    .where('id', '=', teamId)
    .execute();
}
