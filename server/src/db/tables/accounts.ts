import type { Flag } from '@fcl/server/db/columns';

/** How a sign-in code reached its user. */
export type CodeSource = 'mail' | 'console' | 'device';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    displayName: string | null;
    /** The display name as compared for uniqueness. */
    nameKey: string | null;
    createdAt: number;
    /** The PKCE challenge of the sign-in that made the account on an invite alone, until a mailed code is used. */
    unprovenSignIn: string | null;
  };
  sessions: {
    /** The token's SHA-256. */
    id: string;
    userId: string;
    /** Home on this device notes the console sign-ins made after this time. */
    signInsSeenAt: number;
    expiresAt: number;
  };
  /** One-time codes that are waiting to be typed. */
  signInCodes: {
    /** The SHA-256 of the ticket that the sign-in page holds. */
    id: string;
    email: string;
    /** Hashed together with the ticket, so that the database alone cannot try every code. */
    codeHash: string;
    byConsole: Flag;
    tries: number;
    /** The PKCE challenge of the sign-in that gave the right code, until it is finished. */
    usedFor: string | null;
    expiresAt: number;
  };
  /** Long codes that belong to an email, and not to one sign-in with it. */
  spareCodes: {
    id: string;
    email: string;
    codeHash: string;
    source: CodeSource;
    /** The device that approved another. */
    sessionId: string | null;
    usedFor: string | null;
    expiresAt: number;
  };
  /** OAuth authorization codes that are waiting to be exchanged for a session. */
  grants: {
    /** The authorization code's SHA-256. */
    id: string;
    userId: string;
    codeChallenge: string;
    redirectUri: string;
    expiresAt: number;
  };
  consoleSignIns: { id: string; userId: string; at: number; expiresAt: number };
  attempts: {
    /** The SHA-256 of a user's id or of an email. */
    subject: string;
    kind: string;
    count: number;
    expiresAt: number;
  };
  /** Changes sent with an Idempotency-Key. */
  requests: {
    userId: string;
    key: string;
    fingerprint: string;
    answer: string | null;
    /** Until then, a request with no answer is taken to be still running. */
    busyUntil: number;
    expiresAt: number;
  };
}
