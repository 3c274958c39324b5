import { randomUUID } from 'node:crypto';
import { BAD_CODE, BAD_SEAT_CODE, joiningRefusal } from '@fcl/core/league/membership';
import { isSeatCode } from '@fcl/core/protocol/inviteCode';
import { MINUTE } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { findInvite } from '@fcl/server/leagues/findInvite';
import { loadLeague, loadTeams } from '@fcl/server/leagues/league';
import { enforce, Refused } from '@fcl/server/refused';
import type { FastifyRequest } from 'fastify';

/** Refuses an invite, to a league or to one of its seats, that would let nobody in now. */
export async function requireOpenInvite(request: FastifyRequest, code: string): Promise<void> {
  const { limitRate, context } = request.server;
  // Counted first and refunded later, so that guesses sent together cannot all slip under the limit.
  await limitRate.wrongInvite(request);
  const invite = await findInvite(context.db, code);
  if (!invite) throw new Refused(400, isSeatCode(code) ? BAD_SEAT_CODE : BAD_CODE);
  await limitRate.wrongInvite(request, { refund: true });
  const league = await loadLeague(context.db, invite.leagueId);
  if (invite.teamId && league.phase !== 'ended') return;
  enforce(joiningRefusal(league, (await loadTeams(context.db, league.id)).length));
}

/**
 * Makes an account on the strength of an invite alone, and returns its id. Returns nothing if the email has one,
 * unless this same sign-in has just made it, as in a double tap.
 */
export async function admitNewcomer({ db, clock }: Context, email: string, challenge: string) {
  const now = clock.now();
  await db
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now, unprovenSignIn: challenge })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  const user = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ email, unprovenSignIn: challenge }))
    .where('createdAt', '>', now - MINUTE)
    .executeTakeFirst();
  return user?.id;
}

/** Whoever made an account without proof may not be the email's owner, who has now turned up. */
export async function proveEmail({ db, bus }: Context, userId: string): Promise<void> {
  const closed = await db.transaction().execute(async (tx) => {
    const proved = await tx
      .updateTable('users')
      .set({ unprovenSignIn: null })
      .where('id', '=', userId)
      .where('unprovenSignIn', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!proved) return [];
    await tx.deleteFrom('grants').where('userId', '=', userId).execute();
    return tx.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
  });
  for (const { id } of closed) bus.publish('accessRevoked', { userId, sessionId: id });
}
