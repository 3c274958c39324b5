import type { LineupSpot, RosterSpot } from '@fcl/core/rosters/spots';

export interface RosterTables {
  rosterSpots: RosterSpot & { id: string; leagueId: string };
  /** Each lies within a roster spot, so these alone say who scores for whom. */
  lineupSpots: LineupSpot & { id: string; teamId: string };
}
