import { FIGURE_NAMES, type Figures } from '@fcl/core/cricket/figures';
import { z } from 'zod';
import { matchSchema } from './cricket';
import { endpoint } from './endpoint';
import { id, typedText, wholeNumber } from './fields';

export const MAX_LINES = 200;
export const MAX_INNINGS = 4;

const name = typedText(1, 80);
const figure = wholeNumber(0, 2000).default(0);
const figures = Object.fromEntries(FIGURE_NAMES.map((figureName) => [figureName, figure]));

// Strict, since a misspelt figure would otherwise count as zero.
export const scorecardLineSchema = z
  .strictObject({
    innings: wholeNumber(1, MAX_INNINGS),
    playerId: id.optional().describe("The player's id on this server"),
    sourceId: id.optional().describe("The player's Cricsheet id, or the source id in the squad list"),
    name: name.optional(),
    team: name.optional().describe("The name or code of the player's team"),
    ...(figures as Record<keyof Figures, typeof figure>),
    wickets: wholeNumber(0, 10).default(0),
  })
  .refine((line) => line.playerId ?? line.sourceId ?? line.name, 'Say who the player is.')
  .refine(
    (line) => 4 * line.fours + 6 * line.sixes <= line.runs,
    'The boundaries come to more than the runs.',
  )
  .refine((line) => line.dotBalls <= line.ballsBowled, 'There are more dot balls than balls bowled.');
export type ScorecardLine = z.infer<typeof scorecardLineSchema>;

const scorecardSchema = z.object({
  status: z.enum(['live', 'done', 'abandoned']),
  revision: z.int().min(0).optional().describe('Rises with each update; a timestamp will do'),
  lines: z.array(scorecardLineSchema).max(MAX_LINES),
  totals: z
    .array(z.object({ team: name, runs: figure, wickets: figure, balls: figure }))
    .max(MAX_INNINGS)
    .optional()
    .describe("Each innings' total, for display"),
  result: typedText(1, 160).optional(),
});
/** Everything that has happened in a match so far. */
export type Scorecard = z.infer<typeof scorecardSchema>;

const receiptSchema = z.object({
  verdict: z.enum(['recorded', 'repeated', 'late', 'incomplete', 'closed']),
  unlinked: z.array(z.string()).describe('People whose figures wait for `fcl link`'),
});
export type Receipt = z.infer<typeof receiptSchema>;
export type Verdict = Receipt['verdict'];

export const listFeedMatches = endpoint({
  method: 'GET',
  path: '/feed/matches',
  summary: "The matches of the token's tournament",
  access: 'feed',
  response: z.array(
    matchSchema.pick({ id: true, startAt: true, status: true }).extend({
      number: z.int(),
      sourceId: z.string().nullable(),
      home: z.string().nullable(),
      away: z.string().nullable(),
    }),
  ),
});

export const putScorecard = endpoint({
  method: 'PUT',
  path: '/feed/matches/:match',
  summary: "Report a match's whole scorecard so far",
  access: 'feed',
  params: z.object({ match: id.describe("The match's number, source id or id") }),
  body: scorecardSchema,
  response: receiptSchema,
});
