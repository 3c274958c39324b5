import type { LeaguePhase } from '@fcl/core/protocol/leagueRules';
import type { Generated } from 'kysely';

export interface LeagueTables {
  leagues: {
    id: string;
    tournamentId: string;
    commissionerId: string;
    name: string;
    inviteCode: string;
    /** JSON: `LeagueRules`. */
    rules: string;
    phase: LeaguePhase;
    draftEndedAt: number | null;
    createdAt: number;
    /** Rises with every change to anything in the league. */
    version: Generated<number>;
  };
  teams: {
    id: string;
    leagueId: string;
    /** Null for a bot's or a deleted account's team, which is unmanaged. */
    userId: string | null;
    name: string;
    /** Counts from 1. */
    draftSlot: number;
    loyalRealTeamId: string | null;
    faabSpent: Generated<number>;
    joinedAt: number;
  };
  periods: { id: string; leagueId: string; startAt: number; endAt: number };
}
