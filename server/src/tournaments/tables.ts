import type { Match, Role, Tournament } from '@fcl/core/protocol/cricket';
import type { Figures } from '@fcl/core/scoring/figures';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../db/columns';

export interface TournamentTables {
  tournaments: Tournament & {
    /** What the operator calls it, such as ipl-2026. */
    slug: string;
    /** When it ends by itself. */
    closesAt: number | null;
    isEndedByOperator: Generated<Flag>;
    /** Rises with any change to its teams or players. */
    poolVersion: Generated<number>;
    /** Rises with any change to its matches or their lines. */
    matchesVersion: Generated<number>;
  };
  realTeams: {
    id: string;
    tournamentId: string;
    name: string;
    shortCode: string;
    /** Without one, the team's players are made from its match files. */
    hasSquadList: Generated<Flag>;
  };
  players: {
    id: string;
    tournamentId: string;
    realTeamId: string;
    name: string;
    role: Role | null;
    isRoleInferred: Generated<Flag>;
    photoUrl: string | null;
    sourceId: string | null;
    operatorRank: number | null;
    /** JSON: a `PlayingRecord` from before this tournament. */
    past: string | null;
  };
  /** The id is a hash of the picture. */
  photos: { id: string; contentType: string; base64: string };
  matches: Omit<Match, 'isPlayoff'> & {
    tournamentId: string;
    isPlayoff: Flag;
    sourceId: string | null;
    /** What the operator calls it; it stays the same when the match moves. */
    number: Generated<number>;
    /** How far a replayed or practice match has moved from its original start. */
    shiftedByMs: Generated<number>;
    /** When its result reached us. */
    resultAt: number | null;
    /** JSON: a `MatchSummary`. */
    summary: string | null;
    isAbandonedByOperator: Generated<Flag>;
    /** Rises with any change to this match or its lines. */
    version: Generated<number>;
  };
  /** What a player did in one innings. Only live and done matches have lines. */
  lines: Figures & {
    matchId: string;
    innings: number;
    playerId: string;
    /** Sorts an innings' batters and bowlers in the order that they came on. */
    position: Generated<number>;
  };
  /** The input that a match's lines are made from, unlinked players included. */
  scorecards: {
    matchId: string;
    /** JSON: a `Report`. */
    report: string;
    /** JSON: the fingerprints of every result that the match has had. */
    finalPrints: string;
  };
  /** JSON: a `Recording`, kept for replays. */
  recordings: { matchId: string; recording: string };
  /** Someone named in match input, and which player that is, once known. */
  playerLinks: {
    tournamentId: string;
    key: string;
    sourceId: string | null;
    name: string;
    realTeamId: string | null;
    playerId: string | null;
  };
  feedTokens: { tournamentId: string; tokenHash: string };
}

export type TournamentRow = Selectable<TournamentTables['tournaments']>;
export type RealTeamRow = Selectable<TournamentTables['realTeams']>;
export type PlayerRow = Selectable<TournamentTables['players']>;
export type MatchRow = Selectable<TournamentTables['matches']>;
export type PlayerLink = TournamentTables['playerLinks'];
