import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { hashSecret, SEASON_MS, type Session } from '@fcl/server/sessions/sessions';

const MOST_NOTED = 20;

/** Kept apart from the session, so that signing out again does not hide the sign-in from the account's owner. */
export async function noteConsoleSignIn(
  { db, clock }: Context,
  userId: string,
  challenge: string,
): Promise<void> {
  const at = clock.now();
  await db
    .insertInto('consoleSignIns')
    // A double tap is noted once, but a challenge that is used again cannot hide a later sign-in.
    .values({ id: hashSecret(`${userId} ${challenge}`), userId, at, expiresAt: at + SEASON_MS })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ at, expiresAt: at + SEASON_MS }))
    .execute();
}

export async function unseenConsoleSignIns(db: Db, { sessionId }: Session): Promise<number[]> {
  const signIns = await db
    .selectFrom('sessions')
    .innerJoin('consoleSignIns', 'consoleSignIns.userId', 'sessions.userId')
    .select('at')
    .where('sessions.id', '=', sessionId)
    .whereRef('at', '>', 'signInsSeenAt')
    .orderBy('at', 'desc')
    .limit(MOST_NOTED)
    .execute();
  return signIns.map(({ at }) => at);
}

/** For this session alone: an intruder cannot dismiss the note on the owner's device. */
export async function markSignInsSeen(db: Db, sessionId: string, until: number): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ signInsSeenAt: until })
    .where('id', '=', sessionId)
    .where('signInsSeenAt', '<', until)
    .execute();
}
