import { hash } from 'node:crypto';
import { STILL_WORKING } from '@fcl/core/protocol/endpoint';
import { HOUR, MINUTE } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { Refused } from '@fcl/server/refused';
import type { FastifyRequest } from 'fastify';

const REMEMBERED_MS = HOUR;
/** A request that has no answer after this long died with its process. */
const LONGEST_REQUEST_MS = MINUTE;

const KEY_REUSED = { code: 'keyReused', message: 'That Idempotency-Key was used for a different request.' };
const OUTCOME_UNKNOWN = {
  code: 'outcomeUnknown',
  message: 'Your first try may have gone through. Check before you try again.',
};

interface RequestKey {
  userId: string;
  key: string;
}

/** Runs `act` at most once for a key, whichever process is asked, and gives repeats the first answer. */
export async function actOnce(
  context: Context,
  requestKey: RequestKey,
  { method, url, body }: FastifyRequest,
  act: () => Promise<unknown>,
): Promise<unknown> {
  const { db, clock } = context;
  const fingerprint = hash('sha256', JSON.stringify([method, url, body]));
  const now = clock.now();
  const claim = await db
    .insertInto('requests')
    .values({
      ...requestKey,
      fingerprint,
      busyUntil: now + LONGEST_REQUEST_MS,
      expiresAt: now + REMEMBERED_MS,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!claim) return firstAnswer(context, requestKey, fingerprint);

  const finish = (answer: string | null) =>
    db
      .updateTable('requests')
      .set({ answer, busyUntil: 0 })
      .where((eb) => eb.and(requestKey))
      .execute();
  try {
    const answer = await act();
    await finish(JSON.stringify(answer));
    return answer;
  } catch (error) {
    // A refusal changed nothing, so its key is free again. Any other failure may have followed a commit.
    if (error instanceof Refused)
      await db
        .deleteFrom('requests')
        .where((eb) => eb.and(requestKey))
        .execute();
    else await finish(null);
    throw error;
  }
}

async function firstAnswer(
  { db, clock }: Context,
  requestKey: RequestKey,
  fingerprint: string,
): Promise<unknown> {
  const first = await db
    .selectFrom('requests')
    .selectAll()
    .where((eb) => eb.and(requestKey))
    .executeTakeFirst();
  if (first && first.fingerprint !== fingerprint) throw new Refused(422, KEY_REUSED);
  if (!first || first.busyUntil > clock.now()) throw new Refused(409, STILL_WORKING);
  if (first.answer === null) throw new Refused(409, OUTCOME_UNKNOWN);
  return JSON.parse(first.answer);
}
