import type { Db } from '@fcl/server/db/database';

const RESULTS_SHOWN = 40;

/** Highest bid first, then in the order that a team placed them. */
export const selectPendingClaims = (db: Db, leagueId: string) =>
  db
    .selectFrom('claims')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .where('state', '=', 'pending')
    .orderBy('bid', 'desc')
    .orderBy('position');

/** Claims that are won and paid for, but whose players have yet to move. */
export const selectWaitingWins = (db: Db) =>
  db.selectFrom('claims').selectAll('claims').where('state', '=', 'won').where('movedAt', 'is', null);

export const loadPendingClaims = (db: Db, leagueId: string, teamId: string) =>
  selectPendingClaims(db, leagueId).where('teamId', '=', teamId).execute();

export const loadClaimResults = (db: Db, teamId: string) =>
  db
    .selectFrom('claims')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('decidedAt', 'is not', null)
    .orderBy('decidedAt', 'desc')
    .orderBy('bid', 'desc')
    .orderBy('position')
    .limit(RESULTS_SHOWN)
    .execute();

/** Takes a winning bid from a team's waiver budget; a negative amount gives it back. */
export async function chargeBudget(tx: Db, teamId: string, amount: number): Promise<void> {
  await tx
    .updateTable('teams')
    .set((eb) => ({ faabSpent: eb('faabSpent', '+', amount) }))
    .where('id', '=', teamId)
    .execute();
}
