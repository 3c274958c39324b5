import { MINUTE } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';

const EXPIRING_TABLES = [
  'sessions',
  'signInCodes',
  'spareCodes',
  'grants',
  'consoleSignIns',
  'attempts',
  'requests',
] as const;

/** A chore that, once a minute, deletes whatever has outlived its use. */
export function forgetExpiredChore({ db, clock }: Context): () => Promise<void> {
  let dueAt = 0;
  return async () => {
    const now = clock.now();
    if (now < dueAt) return;
    dueAt = now + MINUTE;
    for (const table of EXPIRING_TABLES) await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  };
}
