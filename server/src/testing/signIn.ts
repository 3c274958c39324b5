import { hash } from 'node:crypto';
import { createSession, SIGN_IN } from '@fcl/core/protocol/accounts';
import { newSecret } from '@fcl/server/sessions/sessions';
import { apiCaller, type TestServer } from './testServer';

export const postForm = (url: string | URL, fields: Record<string, string>, headers = {}) =>
  fetch(url, { method: 'POST', headers, body: new URLSearchParams(fields), redirect: 'manual' });

const redirectOf = (response: Response) => new URL(String(response.headers.get('location')), response.url);

export function printedCode(server: TestServer, email: string): string {
  const lines = server.printed.filter((line) => line.includes(email));
  return String(lines.at(-1)?.match(/: ([\d-]+)/)?.[1]);
}

/** A sign-in as an app begins it, with a function for each later step. */
export function beginSignIn(server: { url: string }, overrides: Record<string, string> = {}) {
  const codeVerifier = newSecret();
  const query = {
    response_type: 'code',
    client_id: SIGN_IN.clientId,
    redirect_uri: SIGN_IN.phoneReturnUrl,
    state: 'state-of-this-app',
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  };
  const pageUrl = `${server.url}${SIGN_IN.pagePath}?${new URLSearchParams(query)}`;
  /** The body for `POST /auth/session`, from the answer to the last form. */
  const grantIn = (response: Response) => ({
    code: String(redirectOf(response).searchParams.get('code')),
    codeVerifier,
    redirectUri: query.redirect_uri,
  });
  return {
    pageUrl,
    grantIn,
    /** Returns the address of the code page. */
    askForCode: async (email: string) => redirectOf(await postForm(pageUrl, { email })),
    enterCode: async (codePage: string | URL, code: string) => grantIn(await postForm(codePage, { code })),
  };
}

/** Goes through both pages with the code from the console, stopping short of the exchange. */
export async function obtainGrant(server: TestServer, email: string) {
  const { askForCode, enterCode } = beginSignIn(server);
  const codePage = await askForCode(email);
  return enterCode(codePage, printedCode(server, email.trim().toLowerCase()));
}

export async function signIn(server: TestServer, email: string) {
  const { token } = await server.call(createSession, { body: await obtainGrant(server, email) });
  return { token, call: apiCaller(server.url, token) };
}
