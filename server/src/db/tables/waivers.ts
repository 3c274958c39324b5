import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import type { Claim } from '@fcl/core/protocol/waivers';
import type { RunsPassed } from '@fcl/core/waivers/runTimes';

export interface WaiverTables {
  claims: Claim & {
    leagueId: string;
    teamId: string;
    /** The order in which a team placed its claims for one run. */
    position: number;
  };
  waiverSchedules: RunsPassed & {
    leagueId: string;
    /** What brings on the next run; null while no claim is pending. */
    awaits: LeagueRules['waiverMode'] | null;
    midnightAt: number;
  };
}
