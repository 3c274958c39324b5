import { randomInt, randomUUID } from 'node:crypto';
import { MINUTE } from '@fcl/core/time';
import { noteConsoleSignIn } from '@fcl/server/accounts/consoleSignIns';
import type { Context } from '@fcl/server/context';
import { flag } from '@fcl/server/db/columns';
import { Refused } from '@fcl/server/refused';
import { countAttempt, limitGuesses } from '@fcl/server/sessions/guesses';
import { hashSecret, newSecret } from '@fcl/server/sessions/sessions';
import { deliverCode } from './deliverCode';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const TRIES_PER_CODE = 5;

/** Sends a one-time code to an email. Returns the ticket that the code must be presented with. */
export async function issueCode(context: Context, email: string): Promise<string> {
  const { db, clock, settings } = context;
  await countAttempt(context, 'signInRequest', email);
  const ticket = newSecret();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await db
    .insertInto('signInCodes')
    .values({
      id: hashSecret(ticket),
      email,
      codeHash: hashSecret(ticket + code),
      byConsole: flag(!settings.smtpUrl),
      tries: 0,
      expiresAt: clock.now() + CODE_MINUTES * MINUTE,
    })
    .execute();
  await deliverCode(context, { email, code, minutes: CODE_MINUTES });
  return ticket;
}

/** The sign-in that a ticket stands for, while its code can still be used. */
export function findWaitingCode({ db, clock }: Context, ticket: string) {
  return db
    .selectFrom('signInCodes')
    .select(['email', 'byConsole'])
    .where('id', '=', hashSecret(ticket))
    .where('expiresAt', '>', clock.now())
    .where('tries', '<', TRIES_PER_CODE)
    .executeTakeFirst();
}

/** Spends a code and returns the id of its user, whose account is made on first use. */
export async function redeemCode(context: Context, ticket: string, code: string): Promise<string> {
  const waiting = await findWaitingCode(context, ticket);
  const spent =
    waiting &&
    (await limitGuesses(context, 'signInCode', waiting.email, () => tryCode(context, ticket, code)));
  if (!waiting || !spent) throw new Refused(400, { code: 'wrongCode', message: 'That code is not right.' });

  const { id: userId } = await context.db
    .insertInto('users')
    .values({ id: randomUUID(), email: waiting.email, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: waiting.email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (waiting.byConsole) await noteConsoleSignIn(context, userId);
  return userId;
}

async function tryCode({ db }: Context, ticket: string, code: string) {
  // The try is taken before the comparison, so that guesses sent together share the same few.
  const tried = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('id', '=', hashSecret(ticket))
    .where('tries', '<', TRIES_PER_CODE)
    .returning('id')
    .executeTakeFirst();
  if (!tried) return undefined;
  return db
    .deleteFrom('signInCodes')
    .where('id', '=', tried.id)
    .where('codeHash', '=', hashSecret(ticket + code))
    .returning('id')
    .executeTakeFirst();
}
