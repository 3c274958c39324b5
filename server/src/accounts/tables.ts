export interface AccountTables {
  users: {
    id: string;
    email: string;
    displayName: string | null;
    /** The display name as compared for uniqueness. */
    nameKey: string | null;
    createdAt: number;
  };
  sessions: {
    /** The token's SHA-256. */
    id: string;
    userId: string;
    createdAt: number;
    expiresAt: number;
  };
}
