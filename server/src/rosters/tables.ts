export interface RosterTables {
  /** One stay of a player on a team; `toAt` is null while it lasts. */
  rosterSpots: {
    id: string;
    leagueId: string;
    teamId: string;
    playerId: string;
    acquiredVia: 'draft' | 'waiver' | 'trade';
    fromAt: number;
    toAt: number | null;
    leftVia: 'drop' | 'trade' | null;
  };
}
