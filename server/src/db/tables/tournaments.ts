import type { Figures } from '@fcl/core/cricket/figures';
import type { Match, Origin, Role, Tournament } from '@fcl/core/protocol/cricket';
import type { ReportSource } from '@fcl/core/scorecard/judgeReport';
import type { Flag } from '@fcl/server/db/columns';
import type { Generated, Selectable } from 'kysely';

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
    origin: Origin | null;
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
    /** How far it is played from the start that its files give. */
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
    source: ReportSource;
    /** JSON: a `MatchReport`. */
    report: string;
    /** JSON: the fingerprints of every result that the match has had. */
    finalPrints: string;
  };
  /** What a replay or a practice match plays back. */
  recordings: {
    matchId: string;
    /** JSON: a `Recording`. */
    recording: string | null;
    /** JSON: the `MatchReport` that was the result before the tournament was shifted. */
    heldReport: string | null;
  };
  /** Someone named in a scorecard or a history. With a source id, they are the player who has that id. */
  playerLinks: {
    tournamentId: string;
    key: string;
    sourceId: string | null;
    name: string;
    /** JSON: the teams that they may belong to. */
    realTeamIds: string;
    hasPlayed: Flag;
    /** JSON: a `PlayingRecord`, which their player takes. */
    past: string | null;
    /** The link of someone known only by name. */
    playerId: string | null;
  };
  feedTokens: { tournamentId: string; tokenHash: string };
}

export type TournamentRow = Selectable<TournamentTables['tournaments']>;
export type RealTeamRow = Selectable<TournamentTables['realTeams']>;
export type PlayerRow = Selectable<TournamentTables['players']>;
export type MatchRow = Selectable<TournamentTables['matches']>;
