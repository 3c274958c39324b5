import type { Context } from '@fcl/server/context';
import { hashSecret } from '@fcl/server/sessions/sessions';
import { digitsOf } from './digits';
import type { Authorization } from './oauth';

export const TRIES_PER_CODE = 5;
/** What stands for the hash in a sign-in that has no code of its own. It can still take a spare one. */
export const NO_CODE = { isShared: 'shared', wasNotMailed: 'not mailed' };

/** Names one device's sign-in with one email, so that both halves of a double tap mean the same one. */
export const ticketFor = ({ state, code_challenge: challenge }: Authorization, email: string) =>
  hashSecret(`${state} ${challenge} ${email}`);

export const hashCode = (ticket: string, code: string) => hashSecret(ticket + digitsOf(code));

/** The sign-in that a ticket stands for, while it can still take a code. */
export function findWaitingSignIn({ db, clock }: Context, ticket: string) {
  return db
    .selectFrom('signInCodes')
    .select(['email', 'byConsole', 'codeHash'])
    .where('id', '=', hashSecret(ticket))
    .where('expiresAt', '>', clock.now())
    .where('tries', '<', TRIES_PER_CODE)
    .executeTakeFirst();
}

const lastTurns = new Map<string, Promise<unknown>>();

/** Steps with one key run one after another, so the second half of a double tap sees how the first ended. */
export function inTurn<Result>(key: string, step: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(key) ?? Promise.resolve()).then(step, step);
  lastTurns.set(key, turn);
  return turn.finally(() => lastTurns.get(key) === turn && lastTurns.delete(key));
}
