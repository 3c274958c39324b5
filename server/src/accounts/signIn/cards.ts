import { SIGN_IN } from '@fcl/core/protocol/accounts';
import type { Flag } from '@fcl/server/db/columns';
import { CODE_DIGITS, CODE_MINUTES } from './codes';
import type { Authorization } from './oauth';
import { escapeHtml } from './pageFrame';

export const CODE_PAGE_PATH = '/auth/code';

const withQuery = (path: string, query: Record<string, string>) => `${path}?${new URLSearchParams(query)}`;
const emailPageUrl = (authorization: Authorization) => withQuery(SIGN_IN.pagePath, authorization);
export const codePageUrl = (authorization: Authorization, ticket: string) =>
  withQuery(CODE_PAGE_PATH, { ...authorization, ticket });

export function emailCard(authorization: Authorization, email = '', error?: string): string {
  const { redirect_uri: returnUrl, state } = authorization;
  const input = `type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  return `
    <h1>What is your email?</h1>
    <p>You will get a one-time code, so there is no password. Other players never see your email.</p>
    <form method="post" action="${escapeHtml(emailPageUrl(authorization))}">
      ${field('email', 'Email', input, error)}
      <button>Get a code</button>
    </form>
    <nav><a href="${escapeHtml(withQuery(returnUrl, { error: 'access_denied', state }))}">Cancel</a></nav>`;
}

export function codeCard(
  authorization: Authorization,
  waiting: { email: string; byConsole: Flag },
  error?: string,
): string {
  const email = escapeHtml(waiting.email);
  const emailPage = escapeHtml(emailPageUrl(authorization));
  const whereItIs = waiting.byConsole
    ? `Ask your host for the ${CODE_DIGITS}-digit code for <strong>${email}</strong>. The server has printed it in their terminal.`
    : `We have mailed a ${CODE_DIGITS}-digit code to <strong>${email}</strong>.`;
  return `
    <h1>Enter your code</h1>
    <p>${whereItIs} It lasts ${CODE_MINUTES} minutes.</p>
    <form method="post">
      ${field('code', 'Code', 'inputmode="numeric" autocomplete="one-time-code"', error)}
      <button>Sign in</button>
    </form>
    <nav>
      <form method="post" action="${emailPage}">
        <button class="quiet" name="email" value="${email}">Get a new code</button>
      </form>
      <a href="${emailPage}">Change email</a>
    </nav>`;
}

export const problemCard = (message: string, appUrl = '/') => `
    <h1>Sign-in stopped</h1>
    <p role="alert">${escapeHtml(message)}</p>
    <nav><a href="${escapeHtml(appUrl)}">Start again</a></nav>`;

const field = (name: string, label: string, attributes: string, error?: string) => `
  <label for="${name}">${label}</label>
  <input id="${name}" name="${name}" required autofocus ${attributes}
    ${error ? 'aria-invalid="true" aria-describedby="error"' : ''}>
  ${error ? `<p id="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
