import type { MatchFormat } from '@fcl/core/protocol/cricket';
import type { Scorecard } from '@fcl/core/protocol/feed';
import { sumOf } from '@fcl/core/statistics';
import { SECOND } from '@fcl/core/time';

/** An index into a recording's `teams`. */
export type Side = 0 | 1;
export const otherSide = (side: Side): Side => (side === 0 ? 1 : 0);

export interface Person {
  name: string;
  side: Side;
  sourceId?: string;
  playerId?: string;
}

/** One delivery. People are indexes into the recording's `people`. */
export interface Ball {
  batter: number;
  bowler: number;
  /** Off the bat. */
  runs: number;
  /** A four or six that did not reach the rope. */
  wasRun?: boolean;
  wides?: number;
  noBalls?: number;
  /** Byes, leg-byes and penalties: the team's runs, but nobody's figures. */
  otherExtras?: number;
  wickets?: { kind: string; fielders: number[] }[];
}

export interface Innings {
  side: Side;
  penaltyRuns: number;
  balls: Ball[];
}

/** A match ball by ball, without its super overs. */
export interface Recording {
  teams: [string, string];
  people: Person[];
  innings: Innings[];
  status: Scorecard['status'];
  result?: string;
}

/** The pace of real play, breaks included. */
const BALL_MS: Record<MatchFormat, number> = {
  t20: 45 * SECOND,
  hundred: 45 * SECOND,
  odi: 45 * SECOND,
  test: 150 * SECOND,
};

export const ballsPlayedIn = (elapsedMs: number, format: MatchFormat) =>
  Math.floor(elapsedMs / BALL_MS[format]);

export const ballCount = ({ innings }: Recording) => sumOf(innings.map(({ balls }) => balls.length));

/** The match as it stood, still live, after its first `count` deliveries. */
export function recordingAfter(recording: Recording, count: number): Recording {
  let left = count;
  const innings = recording.innings.flatMap((whole) => {
    const balls = whole.balls.slice(0, left);
    const hasBegun = left > 0;
    left -= balls.length;
    return hasBegun ? { ...whole, balls } : [];
  });
  return { ...recording, innings, status: 'live', result: undefined };
}
