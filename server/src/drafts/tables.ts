export interface DraftTables {
  drafts: {
    id: string;
    /** Null for a mock. */
    leagueId: string | null;
    createdAt: number;
  };
}
