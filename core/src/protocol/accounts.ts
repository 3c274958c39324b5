import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, instant, typedText } from './fields';

/** What the app and the server's sign-in page agree on. */
export const SIGN_IN = {
  clientId: 'fantasy-cricket-app',
  pagePath: '/auth/authorize',
  webReturnPath: '/sign-in',
  phoneReturnUrl: 'fantasycricket://sign-in',
};

const meSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string().nullable().describe('Null until the user has chosen one'),
  createdAt: instant,
  consoleSignIns: z
    .array(instant)
    .describe('When this account was signed in to by console code, since this sign-in; newest first'),
});
export type Me = z.infer<typeof meSchema>;

export const createSession = endpoint({
  method: 'POST',
  path: '/auth/session',
  summary: "Exchange the sign-in page's authorization code for a session token",
  access: 'public',
  body: z.object({
    code: z.string().max(200),
    codeVerifier: z.string().max(128),
    redirectUri: z.string().max(500),
  }),
  response: z.object({ token: z.string() }),
});

export const deleteSession = endpoint({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Sign out on this device',
  access: 'user',
  response: done,
});

export const deleteOtherSessions = endpoint({
  method: 'DELETE',
  path: '/auth/other-sessions',
  summary: 'Sign out on every other device',
  access: 'user',
  response: done,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'My account',
  access: 'user',
  response: meSchema,
});

export const putMe = endpoint({
  method: 'PUT',
  path: '/me',
  summary: 'Set my display name, which must be unique',
  access: 'user',
  body: z.object({
    displayName: typedText(3, 20).refine(
      (name) => /[\p{L}\p{N}]/u.test(name),
      'Include a letter or a digit.',
    ),
  }),
  response: meSchema,
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete my account; my teams carry on unmanaged',
  access: 'user',
  response: done,
});

export const putSignInsSeen = endpoint({
  method: 'PUT',
  path: '/me/sign-ins-seen',
  summary: 'Stop noting, on this device, the console sign-ins up to a time',
  access: 'user',
  body: z.object({ until: instant }),
  response: done,
});
