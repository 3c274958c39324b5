import { ApiError } from '@/api/ApiError';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { createAuthRequest, findSignInPage, finishSignIn, NOT_FINISHED } from './authRequest';

const PENDING_KEY = 'pendingSignIn';

const pendingSchema = z.object({
  state: z.string(),
  codeVerifier: z.string(),
  /** Where the user was heading, such as an invite link. */
  destination: z.string(),
});

const readPending = () =>
  pendingSchema.safeParse(JSON.parse(sessionStorage.getItem(PENDING_KEY) ?? 'null')).data;

const toBase64Url = (bytes: Uint8Array) =>
  btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

/** Leaves for the sign-in page in this same tab: the browsers of phones and chat apps block or lose pop-ups. */
export async function signIn(invite?: string): Promise<void> {
  // Both halves of a double tap must begin the same sign-in, since either may be the one that is followed.
  const earlier = readPending();
  const request = createAuthRequest({ state: earlier?.state, invite });
  const codeVerifier = earlier?.codeVerifier ?? toBase64Url(randomBytes(32));
  // The library would hash with WebCrypto, which a plain-http address on a home network lacks.
  request.codeVerifier = codeVerifier;
  request.codeChallenge = toBase64Url(sha256(utf8ToBytes(codeVerifier)));
  const pending = { state: request.state, codeVerifier, destination: location.href };
  sessionStorage.setItem(PENDING_KEY, JSON.stringify(pending));
  location.assign(await request.makeAuthUrlAsync(await findSignInPage()));
}

/** Finishes the sign-in, if this page load is the return from one. */
export async function resumeSignIn(): Promise<void> {
  if (location.pathname !== SIGN_IN.webReturnPath || !location.search) return;
  const returnUrl = location.href;
  const pending = readPending();
  sessionStorage.removeItem(PENDING_KEY);
  history.replaceState(null, '', pending?.destination ?? '/');
  if (!pending) throw new ApiError('refused', NOT_FINISHED);

  const request = createAuthRequest(pending);
  request.codeVerifier = pending.codeVerifier;
  await finishSignIn(request, request.parseReturnUrl(returnUrl));
}
