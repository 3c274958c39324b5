import type { Context } from '@fcl/server/context';
import { CODE_MINUTES } from './digits';
import { issueSpareCode } from './spareCodes';

/** A fresh code for each email that waits at the sign-in page, newest first. The codes that were sent still work. */
export async function codesForWaiting(context: Context, onlyEmail?: string) {
  const waiting = await context.db
    .selectFrom('signInCodes')
    .select('email')
    .where('usedFor', 'is', null)
    .where('expiresAt', '>', context.clock.now())
    .orderBy('expiresAt', 'desc')
    .execute();
  const codes: { email: string; code: string }[] = [];
  for (const email of new Set(waiting.map((signIn) => signIn.email))) {
    if (onlyEmail && email !== onlyEmail) continue;
    const spare = { key: `host ${email}`, email, source: 'console', minutes: CODE_MINUTES } as const;
    codes.push({ email, code: (await issueSpareCode(context, spare)).code });
  }
  return codes;
}
