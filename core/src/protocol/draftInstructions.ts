import { z } from 'zod';
import { AUCTION_BUDGET } from './constants';
import { id, instant, wholeNumber } from './fields';

const MOST_PLAYERS = 300;
const tooMany = `List at most ${MOST_PLAYERS} players.`;

export const limitSchema = z.object({ playerId: id, amount: wholeNumber(1, AUCTION_BUDGET) });
export type Limit = z.infer<typeof limitSchema>;

const ceilingSchema = limitSchema.extend({
  raiseTo: limitSchema.shape.amount
    .optional()
    .describe('The final raise to make if he is matched; the same as `amount` if absent'),
});
export type Ceiling = z.infer<typeof ceilingSchema>;

const shortcut = (effect: string) => z.boolean().optional().describe(`${effect}. Left as it is if absent`);

/** A manager's private orders. Only that manager is ever sent them. */
export const instructionsSchema = z.object({
  queue: z.array(id).max(MOST_PLAYERS, tooMany).describe('Players to pick or nominate, in order'),
  ceilings: z.array(ceilingSchema).max(MOST_PLAYERS, tooMany).describe('Bid up to this for a player'),
  matchLimits: z.array(limitSchema).max(MOST_PLAYERS, tooMany).describe('Use Right to Match up to this'),
  passOutsidePlan: shortcut('In an auction, pass on any player who is on none of these lists'),
  nominateFromQueue: shortcut('In an auction, nominate the first in the queue without waiting'),
});
export type Instructions = z.infer<typeof instructionsSchema>;

export const instructionsEditSchema = instructionsSchema.extend({
  seen: instructionsSchema
    .optional()
    .describe(
      'What was edited. If given, only the differences from it are saved, and changes made meanwhile stay',
    ),
});
export type InstructionsEdit = z.infer<typeof instructionsEditSchema>;

/** As the server keeps them: each ceiling has the time that it was set, which settles ties. */
export const storedInstructionsSchema = instructionsSchema.extend({
  ceilings: z.array(ceilingSchema.extend({ setAt: instant })),
});
export type StoredInstructions = z.infer<typeof storedInstructionsSchema>;

export const NO_INSTRUCTIONS: StoredInstructions = { queue: [], ceilings: [], matchLimits: [] };
