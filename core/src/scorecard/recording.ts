import { type MatchFormat, matchSchema } from '@fcl/core/protocol/cricket';
import { sumOf } from '@fcl/core/statistics';
import { SECOND } from '@fcl/core/time';
import { z } from 'zod';

/** An index into a recording's `teams`. */
const sideSchema = z.literal([0, 1]);
export type Side = z.infer<typeof sideSchema>;
export const otherSide = (side: Side): Side => (side === 0 ? 1 : 0);

const personSchema = z.object({
  name: z.string(),
  side: sideSchema,
  sourceId: z.string().optional(),
  playerId: z.string().optional(),
});
export type Person = z.infer<typeof personSchema>;

/** One delivery. People are indexes into the recording's `people`. */
const ballSchema = z.object({
  batter: z.int(),
  bowler: z.int(),
  /** Off the bat. */
  runs: z.number(),
  /** A four or six that did not reach the rope. */
  wasRun: z.boolean().optional(),
  wides: z.number().optional(),
  noBalls: z.number().optional(),
  /** Byes, leg-byes and penalties: the team's runs, but nobody's figures. */
  otherExtras: z.number().optional(),
  wickets: z.array(z.object({ kind: z.string(), fielders: z.array(z.int()) })).optional(),
});
export type Ball = z.infer<typeof ballSchema>;

const inningsSchema = z.object({ side: sideSchema, penaltyRuns: z.number(), balls: z.array(ballSchema) });
export type Innings = z.infer<typeof inningsSchema>;

/** A match ball by ball, without its super overs. */
export const recordingSchema = z.object({
  teams: z.tuple([z.string(), z.string()]),
  people: z.array(personSchema),
  innings: z.array(inningsSchema),
  status: matchSchema.shape.status.exclude(['scheduled']),
  result: z.string().optional(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** The pace of real play, breaks included. */
const BALL_MS: Record<MatchFormat, number> = {
  t20: 45 * SECOND,
  hundred: 45 * SECOND,
  odi: 45 * SECOND,
  test: 150 * SECOND,
};

export const ballsPlayedIn = (elapsedMs: number, format: MatchFormat) =>
  Math.floor(elapsedMs / BALL_MS[format]);

export const timeToPlay = (balls: number, format: MatchFormat) => balls * BALL_MS[format];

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
