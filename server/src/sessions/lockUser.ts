import type { Db } from '@fcl/server/db/database';

/** Touching a user's row makes their requests take turns, so that several at once cannot pass a limit together. */
export async function lockUser(tx: Db, userId: string): Promise<void> {
  await tx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', userId)
    .execute();
}
