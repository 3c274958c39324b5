import { ApiError, UNREACHABLE } from '@/api/ApiError';
import { serverUrl } from '@/api/serverUrl';
import { setEntryPath } from '@/navigation/entryLink';
import { exchangeCode } from '@/services/accounts';
import { beginSession } from '@/stores/session';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { AuthRequest, type AuthSessionResult, makeRedirectUri } from 'expo-auth-session';
import { reachServer } from './reachServer';

export const NOT_FINISHED = { code: 'signInFailed', message: 'Sign-in was not completed.' };

export function createAuthRequest({ state, invite }: { state?: string; invite?: string }): AuthRequest {
  const redirectUri = makeRedirectUri({ native: SIGN_IN.phoneReturnUrl, path: SIGN_IN.webReturnPath });
  return new AuthRequest({
    clientId: SIGN_IN.clientId,
    redirectUri,
    state,
    extraParams: invite ? { invite } : {},
  });
}

/** Checks the server first, so that a failure shows here and not as a browser's error page. */
export async function findSignInPage() {
  if (!(await reachServer(serverUrl()))) throw new ApiError('offline', UNREACHABLE);
  return { authorizationEndpoint: serverUrl() + SIGN_IN.pagePath };
}

export async function finishSignIn(request: AuthRequest, result: AuthSessionResult): Promise<void> {
  const { codeVerifier, redirectUri } = request;
  const { code, invite } = result.type === 'success' ? result.params : {};
  if (!code || !codeVerifier) throw new ApiError('refused', NOT_FINISHED);
  const { token } = await exchangeCode({ code, codeVerifier, redirectUri });
  if (invite) setEntryPath(`/join/${encodeURIComponent(invite)}`);
  beginSession(token);
}
