import { MINUTE, SECOND } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { flag } from '@fcl/server/db/columns';
import { attemptsSoFar, countAttempt, GUESS_LIMITS, refundAttempt } from '@fcl/server/sessions/guesses';
import { hashSecret } from '@fcl/server/sessions/sessions';
import { deliverCode } from './deliverCode';
import { CODE_MINUTES, longCode, shortCode } from './digits';
import { hasSpareCode, issueSpareCode, withdrawSpareCode } from './spareCodes';
import { hashCode, inTurn, NO_CODE, TRIES_PER_CODE } from './tickets';

const SAME_TAP_MS = 10 * SECOND;

/** Sees to it that the email's owner has a code for this ticket, whatever a stranger has done with their email. */
export function issueCode(context: Context, ticket: string, email: string): Promise<void> {
  const expiresAt = context.clock.now() + CODE_MINUTES * MINUTE;
  return inTurn(ticket, async () => {
    if (!(await beginWaiting(context, ticket, email, expiresAt))) return;
    const { isOver } = await countAttempt(context, 'signInRequest', email);
    try {
      if (!isOver) return await sendOwnCode(context, ticket, email);
      await inTurn(email, () => sendSharedCode(context, email, expiresAt));
      await storeHash(context, ticket, NO_CODE.isShared);
    } catch (error) {
      await storeHash(context, ticket, NO_CODE.wasNotMailed);
      await refundAttempt(context, 'signInRequest', email);
      throw error;
    }
  });
}

/** False if this ticket was given a code a moment ago. */
async function beginWaiting({ db, settings }: Context, ticket: string, email: string, expiresAt: number) {
  const row = { email, codeHash: '', byConsole: flag(!settings.smtpUrl), tries: 0, usedFor: null, expiresAt };
  const begun = await db
    .insertInto('signInCodes')
    .values({ id: hashSecret(ticket), ...row })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where((eb) =>
          eb('signInCodes.expiresAt', '<', expiresAt - SAME_TAP_MS)
            .or('signInCodes.tries', '>', 0)
            .or('signInCodes.codeHash', '=', NO_CODE.wasNotMailed),
        ),
    )
    .returning('id')
    .executeTakeFirst();
  return begun !== undefined;
}

async function storeHash({ db }: Context, ticket: string, codeHash: string): Promise<void> {
  await db.updateTable('signInCodes').set({ codeHash }).where('id', '=', hashSecret(ticket)).execute();
}

async function sendOwnCode(context: Context, ticket: string, email: string): Promise<void> {
  const isGuessedAt = (await guessesAllowedSoFar(context, ticket, email)) >= GUESS_LIMITS.signInCode.max;
  const code = isGuessedAt ? longCode() : shortCode();
  await storeHash(context, ticket, hashCode(ticket, code));
  await deliverCode(context, { email, code, minutes: CODE_MINUTES });
}

/** Today's wrong guesses, and those that the email's other waiting codes could still take. */
async function guessesAllowedSoFar(context: Context, ticket: string, email: string): Promise<number> {
  const others = await context.db
    .selectFrom('signInCodes')
    .select('tries')
    .where('email', '=', email)
    .where('id', '!=', hashSecret(ticket))
    .where('usedFor', 'is', null)
    .where('codeHash', 'not in', Object.values(NO_CODE))
    .where('expiresAt', '>', context.clock.now())
    .limit(GUESS_LIMITS.signInCode.max)
    .execute();
  const triesLeft = others.reduce((sum, { tries }) => sum + TRIES_PER_CODE - tries, 0);
  return triesLeft + (await attemptsSoFar(context, 'signInCode', email));
}

/** Past the hour's allowance, one code serves every sign-in with this email, so the inbox is spared. */
async function sendSharedCode(context: Context, email: string, neededUntil: number): Promise<void> {
  const [key, minutes] = [`shared ${email}`, 2 * CODE_MINUTES];
  if (await hasSpareCode(context, key, neededUntil)) return;
  const source = context.settings.smtpUrl ? 'mail' : 'console';
  const { code } = await issueSpareCode(context, { key, email, source, minutes });
  try {
    await deliverCode(context, { email, code, minutes });
  } catch (error) {
    await withdrawSpareCode(context, key);
    throw error;
  }
}
