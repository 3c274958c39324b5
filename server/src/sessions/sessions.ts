import { hash, randomBytes } from 'node:crypto';
import { DAY } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { Refused } from '@fcl/server/refused';

export const SEASON_MS = 270 * DAY;

export interface Session {
  userId: string;
  sessionId: string;
}

export const newSecret = () => randomBytes(32).toString('base64url');
export const hashSecret = (secret: string) => hash('sha256', secret);
export const bearerToken = (authorization: string | undefined) =>
  authorization?.match(/^Bearer (\S+)$/i)?.[1];

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = newSecret();
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({ id: hashSecret(token), userId, signInsSeenAt: now, expiresAt: now + SEASON_MS })
    .execute();
  return token;
}

export async function authenticate({ db, clock }: Context, token: string | undefined): Promise<Session> {
  const session =
    token &&
    (await db
      .selectFrom('sessions')
      .select(['id as sessionId', 'userId'])
      .where('id', '=', hashSecret(token))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst());
  if (!session) throw new Refused(401, { code: 'signedOut', message: 'Please sign in.' });
  return session;
}

/** Signs out the given session, or all the user's others, and closes their sockets. */
export async function closeSessions(
  { db, bus }: Context,
  session: Session,
  which: 'this' | 'others',
): Promise<void> {
  const closed = await db
    .deleteFrom('sessions')
    .where('userId', '=', session.userId)
    .where('id', which === 'this' ? '=' : '!=', session.sessionId)
    .returning('id')
    .execute();
  for (const { id } of closed) bus.publish('accessRevoked', { userId: session.userId, sessionId: id });
}

/** For a device that signed out while offline. It keeps only the token's hash, which opens nothing. */
export async function closeSessionByHash({ db, bus }: Context, sessionId: string): Promise<void> {
  const closed = await db.deleteFrom('sessions').where('id', '=', sessionId).returning('userId').execute();
  for (const { userId } of closed) bus.publish('accessRevoked', { userId, sessionId });
}
