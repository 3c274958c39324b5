import { z } from 'zod';
import { FIGURE_NAMES, type Figures } from '../scoring/figures';
import { id, typedText, wholeNumber } from './fields';

const MAX_LINES = 200;

const figure = wholeNumber(0, 2000).default(0);
const figures = Object.fromEntries(FIGURE_NAMES.map((name) => [name, figure]));

export const scorecardLineSchema = z
  .strictObject({
    innings: wholeNumber(1, 4),
    playerId: id.optional().describe("The player's id on this server"),
    sourceId: id.optional().describe("The player's Cricsheet id, or the source id in the squad list"),
    name: typedText(1, 80).optional(),
    team: typedText(1, 80).optional().describe("The name or code of the player's team"),
    ...(figures as Record<keyof Figures, typeof figure>),
  })
  .refine((line) => line.playerId ?? line.sourceId ?? line.name, 'Give a name, sourceId or playerId.');
export type ScorecardLine = z.infer<typeof scorecardLineSchema>;

export const scorecardSchema = z.object({
  status: z.enum(['live', 'done', 'abandoned']),
  revision: z.int().min(0).optional().describe('Rises with each update; a timestamp will do'),
  lines: z.array(scorecardLineSchema).max(MAX_LINES),
});
/** Everything that has happened in a match so far. */
export type Scorecard = z.infer<typeof scorecardSchema>;
