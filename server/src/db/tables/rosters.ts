import type { LineupSpot, RosterSpot } from '@fcl/core/rosters/spots';

export interface RosterTables {
  rosterSpots: RosterSpot & { id: string; leagueId: string };
  /** Each lies within a roster spot, so under a lock by match these alone say who scores for whom. */
  lineupSpots: LineupSpot & { id: string; teamId: string };
  /** Under a lock by period, a team's locked lineup after each roster move. */
  substitutions: { teamId: string; at: number; starterIds: string };
}
