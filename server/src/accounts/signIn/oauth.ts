import { type createSession, SIGN_IN } from '@fcl/core/protocol/accounts';
import type { ParsedRequestOf } from '@fcl/core/protocol/endpoint';
import { MINUTE } from '@fcl/core/time';
import type { Context } from '@fcl/server/context';
import { Refused } from '@fcl/server/refused';
import { hashSecret, openSession } from '@fcl/server/sessions/sessions';
import type { Settings } from '@fcl/server/settings';
import OAuth2Server from '@node-oauth/oauth2-server';
import { z } from 'zod';

const GRANT_MS = 5 * MINUTE;
const NOT_COMPLETED = { code: 'signInFailed', message: 'That sign-in has expired. Please try again.' };

export const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(SIGN_IN.clientId),
  redirect_uri: z.string().max(500),
  state: z.string().regex(/^[\w.~-]{1,200}$/),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  invite: z.string().max(200).optional(),
});
export type Authorization = z.infer<typeof authorizationSchema>;

/** Where a sign-in may return to: this server's own web app, the phone app, and whatever the host has added. */
export function allowedRedirects({ publicUrl, signInRedirects }: Settings, host: string): string[] {
  const origins = publicUrl ? [publicUrl] : [`http://${host}`, `https://${host}`];
  return [
    ...origins.map((origin) => origin + SIGN_IN.webReturnPath),
    SIGN_IN.phoneReturnUrl,
    ...signInRedirects,
  ];
}

/** Returns the address that hands the app an authorization code for this user, and the invite that they came with. */
export async function authorize(
  context: Context,
  host: string,
  query: Authorization,
  userId: string,
): Promise<string> {
  const response = new OAuth2Server.Response();
  await oauthServer(context, host).authorize(
    new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
    response,
    { authenticateHandler: { handle: () => ({ id: userId }) } },
  );
  const invite = query.invite && `&${new URLSearchParams({ invite: query.invite })}`;
  return response.get('location') + (invite ?? '');
}

/** Returns a session token to the app that began the sign-in, which alone holds the verifier. */
export async function exchangeGrant(
  context: Context,
  host: string,
  { code, codeVerifier, redirectUri }: ParsedRequestOf<typeof createSession>['body'],
): Promise<string> {
  const form = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: SIGN_IN.clientId,
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  const request = new OAuth2Server.Request({
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', 'content-length': String(form).length },
    query: {},
    body: Object.fromEntries(form),
  });
  try {
    const { accessToken } = await oauthServer(context, host).token(request, new OAuth2Server.Response());
    return accessToken;
  } catch (error) {
    if (error instanceof OAuth2Server.OAuthError && error.code < 500) throw new Refused(400, NOT_COMPLETED);
    throw error;
  }
}

function oauthServer(context: Context, host: string): OAuth2Server {
  const { db, clock, settings } = context;
  const client = {
    id: SIGN_IN.clientId,
    grants: ['authorization_code'],
    redirectUris: allowedRedirects(settings, host),
  };
  const model: OAuth2Server.AuthorizationCodeModel = {
    getClient: async (id) => id === client.id && client,
    async saveAuthorizationCode(code, _client, user) {
      const { authorizationCode, redirectUri, codeChallenge = '' } = code;
      const id = hashSecret(authorizationCode);
      await db
        .insertInto('grants')
        .values({ id, userId: user.id, codeChallenge, redirectUri, expiresAt: clock.now() + GRANT_MS })
        .execute();
      return { ...code, client, user };
    },
    async getAuthorizationCode(authorizationCode) {
      const grant = await db
        .selectFrom('grants')
        .selectAll()
        .where('id', '=', hashSecret(authorizationCode))
        .executeTakeFirst();
      if (!grant) return false;
      // The library reads the system's clock, not ours.
      const expiresAt = new Date(Date.now() + grant.expiresAt - clock.now());
      const user = { id: grant.userId };
      return { ...grant, authorizationCode, codeChallengeMethod: 'S256', expiresAt, client, user };
    },
    // A double tap leaves two grants for one sign-in. Both end here, and so does the code that earned them.
    async revokeAuthorizationCode({ id, codeChallenge = '' }) {
      const ended = await db
        .deleteFrom('grants')
        .where('codeChallenge', '=', codeChallenge)
        .returning('id')
        .execute();
      for (const table of ['signInCodes', 'spareCodes'] as const)
        await db.deleteFrom(table).where('usedFor', '=', codeChallenge).execute();
      return ended.some((grant) => grant.id === id);
    },
    saveToken: async (_token, _client, user) => ({
      accessToken: await openSession(context, user.id),
      client,
      user,
    }),
    // Tokens are checked by `authenticate`, which the socket shares.
    getAccessToken: async () => false,
  };
  return new OAuth2Server({ model, requirePKCE: true });
}
