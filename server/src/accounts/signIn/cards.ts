import { SIGN_IN } from '@fcl/core/protocol/accounts';
import type { Flag } from '@fcl/server/db/columns';
import { CODE_MINUTES } from './digits';
import type { Authorization } from './oauth';
import { escapeHtml } from './pageFrame';
import { NO_CODE } from './tickets';

export const CODE_PAGE_PATH = '/auth/code';

const withQuery = (path: string, query: Record<string, string>) => `${path}?${new URLSearchParams(query)}`;
const emailPageUrl = (authorization: Authorization) => withQuery(SIGN_IN.pagePath, authorization);
export const codePageUrl = (authorization: Authorization, ticket: string) =>
  withQuery(CODE_PAGE_PATH, { ...authorization, ticket });

export interface EmailForm {
  email?: string;
  invite?: string;
  errors?: { email?: string; invite?: string };
}

/** On a server without mail, a newcomer's invite stands in for the code. */
export function emailCard(authorization: Authorization, hasMail: boolean, form: EmailForm = {}): string {
  const { redirect_uri: returnUrl, state, invite: linkedInvite } = authorization;
  const { email = '', invite = '', errors = {} } = form;
  const emailInput = `type="email" autocomplete="email" required autofocus value="${escapeHtml(email)}"`;
  const inviteInput = `autocomplete="off" autocapitalize="characters" spellcheck="false" value="${escapeHtml(invite)}"`;
  const inviteField = field('invite', 'Invite, if you are new here', inviteInput, errors.invite);
  return `
    <h1>What is your email?</h1>
    <p>${hasMail ? 'You will get a one-time code, so there' : 'There'} is no password. Other players never see your email.</p>
    <form method="post" action="${escapeHtml(emailPageUrl(authorization))}">
      ${field('email', 'Email', emailInput, errors.email)}
      ${hasMail || linkedInvite ? '' : inviteField}
      <button>${hasMail ? 'Get a code' : 'Continue'}</button>
    </form>
    <nav><a href="${escapeHtml(withQuery(returnUrl, { error: 'access_denied', state }))}">Cancel</a></nav>`;
}

interface Waiting {
  email: string;
  byConsole: Flag;
  codeHash: string;
}

function whereTheCodeIs({ email, byConsole, codeHash }: Waiting): string {
  const whose = `<strong>${escapeHtml(email)}</strong>`;
  if (codeHash === NO_CODE.wasNotMailed) return `Check that ${whose} is right, or ask your host for a code.`;
  const place = byConsole
    ? `Ask your host for the code for ${whose}. The server has printed it in their terminal.`
    : `We have mailed a code to ${whose}.`;
  return codeHash === NO_CODE.isShared
    ? `${place} Many were asked for, so use the newest, which may have come a few minutes ago.`
    : `${place} It lasts ${CODE_MINUTES} minutes.`;
}

export function codeCard(
  authorization: Authorization,
  ticket: string,
  waiting: Waiting,
  error?: string,
): string {
  const email = escapeHtml(waiting.email);
  const emailPage = escapeHtml(emailPageUrl(authorization));
  return `
    <h1>Enter your code</h1>
    <p>${whereTheCodeIs(waiting)}</p>
    <form method="post" action="${escapeHtml(codePageUrl(authorization, ticket))}">
      ${field('code', 'Code', 'inputmode="numeric" autocomplete="one-time-code" required autofocus', error)}
      <button>Sign in</button>
    </form>
    <p>Signed in elsewhere? <strong>Add a device</strong>, in Settings there, also gives you a code.</p>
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
  <input id="${name}" name="${name}" ${attributes}
    ${error ? 'aria-invalid="true" aria-describedby="error"' : ''}>
  ${error ? `<p id="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
