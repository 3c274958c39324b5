import type { Flag } from '@fcl/server/db/columns';
import type { Generated } from 'kysely';

export interface DraftTables {
  /** Rankings as frozen at a start. Drafts that froze the same one share its row. */
  draftPools: {
    /** The SHA-256 of `players`. */
    id: string;
    usedAt: number;
    /** JSON: `PoolPlayer[]`. */
    players: string;
  };
  drafts: {
    id: string;
    /** Null for a mock, which has an owner and its own seating instead. */
    leagueId: string | null;
    ownerId: string | null;
    /** JSON: `MockSeating`. */
    mockSeating: string | null;
    /** Null in a league's lobby, where the ranking still follows the rules. */
    poolId: string | null;
    seed: Generated<number>;
    createdAt: number;
  };
  /** One row holds all that a room decided for one commit, so that it is stored whole or not at all. */
  draftLog: {
    draftId: string;
    /** The number of the row's first event, counting from 1. */
    seq: number;
    /** JSON: `LogEntry[]`. */
    entries: string;
  };
  /** A league's link to the read-only view of its draft. */
  bigScreens: { leagueId: string; code: string; showsInvite: Flag };
  draftInstructions: {
    draftId: string;
    teamId: string;
    /** JSON: `StoredInstructions`. */
    instructions: string;
  };
}
