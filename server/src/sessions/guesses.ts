import { DAY, HOUR } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { TooMany } from '@fcl/server/refused';
import { hashSecret } from './sessions';

/** Counted in the database, so that more processes never mean more guesses. */
export const GUESS_LIMITS = {
  inviteCode: { max: 20, windowMs: HOUR, what: 'wrong invite codes' },
  signInCode: { max: 20, windowMs: DAY, what: 'wrong codes for this email' },
  signInRequest: { max: 10, windowMs: HOUR, what: 'codes asked for with this email' },
};
type Kind = keyof typeof GUESS_LIMITS;

/**
 * Runs `guess`, which answers `undefined` when it was wrong, unless `subject` (a user's id or an email) has been
 * wrong too often. Call it outside any transaction: a rollback would forget the count.
 */
export async function limitGuesses<Found>(
  context: Context,
  kind: Kind,
  subject: string,
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  // Counted first and refunded later, so that guesses sent together cannot all slip under the limit.
  await countAttempt(context, kind, subject);
  const found = await guess();
  if (found !== undefined) {
    await context.db
      .updateTable('attempts')
      .set((eb) => ({ count: eb('count', '-', 1) }))
      .where('subject', '=', hashSecret(subject))
      .where('kind', '=', kind)
      .execute();
  }
  return found;
}

export async function countAttempt({ db, clock }: Context, kind: Kind, subject: string): Promise<void> {
  const { max, windowMs, what } = GUESS_LIMITS[kind];
  const now = clock.now();
  const key = { subject: hashSecret(subject), kind };
  await db
    .deleteFrom('attempts')
    .where((eb) => eb.and(key))
    .where('expiresAt', '<=', now)
    .execute();
  const { count, expiresAt } = await db
    .insertInto('attempts')
    .values({ ...key, count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'kind']).doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > max) throw new TooMany(what, expiresAt - now);
}

export async function forgetAttempts(db: Db, subjects: string[]): Promise<void> {
  await db.deleteFrom('attempts').where('subject', 'in', subjects.map(hashSecret)).execute();
}
