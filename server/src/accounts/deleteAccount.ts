import type { Context } from '@fcl/server/context';
import { releaseTeamsOf } from '@fcl/server/phases/releaseTeams';
import { forgetAttempts } from '@fcl/server/sessions/guesses';
import { sql } from 'kysely';

/** Erases a user. Their sessions and mock drafts go with their row; their teams stay, unmanaged. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { db, bus, clock, settings } = context;
  for (const seat of await db.selectFrom('teams').select('leagueId').where('userId', '=', userId).execute())
    await context.catchUp(seat);
  const leagueIds = await db.transaction().execute(async (tx) => {
    const changedLeagueIds = await releaseTeamsOf(tx, userId, clock.now());
    const user = await tx.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
    if (user) {
      for (const table of ['signInCodes', 'spareCodes'] as const)
        await tx.deleteFrom(table).where('email', '=', user.email).execute();
      await forgetAttempts(tx, [userId, user.email]);
    }
    return changedLeagueIds;
  });
  bus.publish('accessRevoked', { userId });
  for (const leagueId of leagueIds) bus.publish('leagueChanged', { leagueId });
  // SQLite's log still holds the old pages. This does not wait for a backup that is reading it.
  if (!settings.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
