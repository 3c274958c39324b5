import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, instant, typedText } from './fields';

/** What the app and the server's sign-in page agree on. */
export const SIGN_IN = {
  clientId: 'fantasy-cricket-app',
  pagePath: '/auth/authorize',
  webReturnPath: '/sign-in',
  phoneReturnUrl: 'fantasycricket://sign-in',
  /** Names the secret in the fragment of an approval's link. */
  approvalMark: 'approval',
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

const approvalSchema = z.object({
  link: z
    .string()
    .describe('Opens the web app; its fragment holds the secret for POST /auth/approved-session'),
  qrImage: z.string().describe('The link as a QR code, in a data URL'),
  code: z.string().describe('For the sign-in page, in place of the link'),
  expiresAt: instant,
});
export type Approval = z.infer<typeof approvalSchema>;

export const createApproval = endpoint({
  method: 'POST',
  path: '/auth/approval',
  summary: 'Let one more device sign in as me; replaces the last approval from this device',
  access: 'user',
  isRepeatable: true,
  response: approvalSchema,
});

export const createApprovedSession = endpoint({
  method: 'POST',
  path: '/auth/approved-session',
  summary: "Exchange the secret in an approval's link for a session token",
  access: 'public',
  body: z.object({ approval: z.string().max(200) }),
  response: z.object({ token: z.string() }),
});

export const postSignOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End a session whose token the device has already forgotten',
  access: 'public',
  body: z.object({
    tokenHash: z
      .string()
      .regex(/^[\da-f]{64}$/)
      .describe("The token's SHA-256, in hex"),
  }),
  response: done,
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
  summary: 'Delete my account; my teams carry on with no manager',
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
