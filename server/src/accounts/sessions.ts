import { hash, randomBytes } from 'node:crypto';
import type { Context } from '../context';
import { Refused } from '../http/errors';

const SEASON_MS = 270 * 24 * 3_600_000;

export interface Session {
  userId: string;
  sessionId: string;
}

export const hashSecret = (secret: string) => hash('sha256', secret);
export const bearerToken = (authorization: string | undefined) =>
  authorization?.match(/^Bearer (\S+)$/i)?.[1];

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({ id: hashSecret(token), userId, createdAt: now, expiresAt: now + SEASON_MS })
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
