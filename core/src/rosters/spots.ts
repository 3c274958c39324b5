/** A stretch of time; `toAt` is null while it lasts. */
export interface Stay {
  fromAt: number;
  toAt: number | null;
}

/** One stay of a player in a team's starting lineup. */
export interface LineupSpot extends Stay {
  playerId: string;
}

/** One stay of a player on a team. */
export interface RosterSpot extends Stay {
  teamId: string;
  playerId: string;
  acquiredVia: 'draft' | 'waiver' | 'trade';
  leftVia: 'drop' | 'trade' | null;
}

/** A change bears only on matches that start after it. */
export const coversStart = ({ fromAt, toAt }: Stay, startAt: number) =>
  fromAt < startAt && (toAt === null || startAt <= toAt);
