import { randomUUID } from 'node:crypto';
import { noteConsoleSignIn } from '@fcl/server/accounts/consoleSignIns';
import type { Context } from '@fcl/server/context';
import type { CodeSource } from '@fcl/server/db/tables/accounts';
import { Refused } from '@fcl/server/refused';
import { countAttempt, refundAttempt } from '@fcl/server/sessions/guesses';
import { hashSecret } from '@fcl/server/sessions/sessions';
import { proveEmail } from './invited';
import { spendSpareCode } from './spareCodes';
import { hashCode, inTurn, TRIES_PER_CODE } from './tickets';

const WRONG = { code: 'wrongCode', message: 'That code is not right.' };

interface Try {
  ticket: string;
  code: string;
  /** The PKCE challenge of the app that is signing in. A code that it has used works again for it alone. */
  challenge: string;
}

/** Spends a code and returns the id of its user, whose account is made on first use. */
export function redeemCode(context: Context, attempt: Try): Promise<string> {
  return inTurn(attempt.ticket, async () => {
    const { email, source } = await tryCode(context, attempt);
    const { id: userId, displayName } = await context.db
      .insertInto('users')
      .values({ id: randomUUID(), email, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'displayName'])
      .executeTakeFirstOrThrow();
    if (source === 'console') await noteConsoleSignIn(context, userId, attempt.challenge);
    // With no name, the account looks new to its owner, who would never suspect that someone else is in it.
    if (source === 'mail' || (source === 'console' && displayName === null))
      await proveEmail(context, userId);
    return userId;
  });
}

async function tryCode(context: Context, attempt: Try): Promise<{ email: string; source: CodeSource }> {
  const { ticket, code, challenge } = attempt;
  const signIn = context.db.updateTable('signInCodes').where('id', '=', hashSecret(ticket));
  // The try is taken before the comparison, so that guesses sent together share the same few.
  const tried = await signIn
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', context.clock.now())
    .where((eb) => eb('usedFor', 'is', null).or('usedFor', '=', challenge))
    .returning(['email', 'codeHash', 'byConsole'])
    .executeTakeFirst();
  if (!tried) throw new Refused(400, WRONG);

  const { email, codeHash, byConsole } = tried;
  await countAttempt(context, 'signInCode', email);
  const sentBy = byConsole ? 'console' : 'mail';
  const source =
    codeHash === hashCode(ticket, code) ? sentBy : await spendSpareCode(context, email, code, challenge);
  if (!source) throw new Refused(400, WRONG);

  await refundAttempt(context, 'signInCode', email);
  await signIn.set((eb) => ({ tries: eb('tries', '-', 1), usedFor: challenge })).execute();
  return { email, source };
}
