import type { Match, Role, Tournament } from '@fcl/core/protocol/cricket';
import type { Figures } from '@fcl/core/scoring/figures';
import type { Generated } from 'kysely';
import type { Flag } from '../db/columns';

export interface TournamentTables {
  tournaments: Tournament & {
    /** Rises with any change to its teams or players. */
    poolVersion: Generated<number>;
    /** Rises with any change to its matches or their lines. */
    matchesVersion: Generated<number>;
  };
  realTeams: { id: string; tournamentId: string; name: string; shortCode: string };
  players: {
    id: string;
    tournamentId: string;
    realTeamId: string;
    name: string;
    role: Role | null;
    photoUrl: string | null;
    sourceId: string | null;
    operatorRank: number | null;
    /** JSON: a `PlayingRecord` from before this tournament. */
    past: string | null;
  };
  matches: Omit<Match, 'isPlayoff'> & {
    tournamentId: string;
    isPlayoff: Flag;
    sourceId: string | null;
    /** Rises with any change to this match or its lines. */
    version: Generated<number>;
  };
  /** What a player did in one innings. */
  lines: Figures & { matchId: string; innings: number; playerId: string };
}
