import { DAY, HOUR } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import type { Db } from '@fcl/server/db/database';
import { TooMany } from '@fcl/server/refused';
import { hashSecret } from './sessions';

/** Counted in the database, so that more processes never mean more guesses. */
export const GUESS_LIMITS = {
  inviteCode: { max: 20, windowMs: HOUR },
  // These two refuse nobody, or a stranger could lock an email's owner out. They change which code is sent.
  signInCode: { max: 20, windowMs: DAY },
  signInRequest: { max: 10, windowMs: HOUR },
};
type Kind = keyof typeof GUESS_LIMITS;

const keyOf = (kind: Kind, subject: string) => ({ subject: hashSecret(subject), kind });

/**
 * Runs `guess`, which answers `undefined` when it was wrong, unless this user has been wrong too often.
 * Call it outside any transaction: a rollback would forget the count.
 */
export async function limitGuesses<Found>(
  context: Context,
  kind: 'inviteCode',
  userId: string,
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  // Counted first and refunded later, so that guesses sent together cannot all slip under the limit.
  const { isOver, waitMs } = await countAttempt(context, kind, userId);
  if (isOver) throw new TooMany('wrong invite codes', waitMs);
  const found = await guess();
  if (found !== undefined) await refundAttempt(context, kind, userId);
  return found;
}

/** `subject` is a user's id or an email. */
export async function countAttempt({ db, clock }: Context, kind: Kind, subject: string) {
  const { max, windowMs } = GUESS_LIMITS[kind];
  const now = clock.now();
  const key = keyOf(kind, subject);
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
  return { isOver: count > max, waitMs: expiresAt - now };
}

export async function refundAttempt({ db }: Context, kind: Kind, subject: string): Promise<void> {
  await db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where((eb) => eb.and(keyOf(kind, subject)))
    .execute();
}

export async function attemptsSoFar({ db, clock }: Context, kind: Kind, subject: string): Promise<number> {
  const attempts = await db
    .selectFrom('attempts')
    .select('count')
    .where((eb) => eb.and(keyOf(kind, subject)))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return attempts?.count ?? 0;
}

export async function forgetAttempts(db: Db, subjects: string[]): Promise<void> {
  await db.deleteFrom('attempts').where('subject', 'in', subjects.map(hashSecret)).execute();
}
