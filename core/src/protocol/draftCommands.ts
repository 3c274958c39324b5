import { z } from 'zod';
import { draftPaceSchema, type DraftSetup, type Sale, saleSchema } from './draftState';
import { id, wholeNumber } from './fields';

export const turn = z.int().min(0).describe("The state's `turn` that the sender was looking at");
const amount = z.int('Bid a whole number.').min(1, 'Bid at least 1.');

const command = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

const playSchema = z.discriminatedUnion('type', [
  command('pick', { turn, playerId: id }),
  command('nominate', { turn, playerId: id, amount }),
  command('bid', { turn, amount }),
  command('pass', { turn }),
  command('match', { turn }),
  command('raise', { turn, amount }),
  command('decline', { turn }),
]);
export type Play = z.infer<typeof playSchema>;

export const isPlay = (sent: DraftCommand): sent is Play =>
  playSchema.options.some(({ shape }) => shape.type.value === sent.type);

/** What a person may send to a room. */
export const draftCommandSchema = z.discriminatedUnion('type', [
  ...playSchema.options,
  command('setAuto', { teamId: id, on: z.boolean() }),

  command('pause', {}),
  command('hold', {}),
  command('resume', {}),
  command('revert', {
    turn,
    pickNo: z.int().min(1).optional().describe('Undo this pick and all later ones; the last pick if absent'),
  }),
  command('voidBid', { turn }),
  command('setClocks', {
    clocks: draftPaceSchema,
    seen: draftPaceSchema
      .optional()
      .describe('The clocks as you last read them; a change made since is not overwritten'),
  }),
  command('addTime', { seconds: wholeNumber(1, 300) }),
  command('actFor', { turn }),
  command('reset', { turn }),
  command('playFor', { teamId: id, play: playSchema }),
  command('call', {}),
  command('record', { turn, sale: saleSchema }),
  command('correct', {
    turn,
    pickNo: z.int().min(1),
    sale: saleSchema.nullable().describe('The pick as it should have been; null undoes an auction’s sale'),
  }),
]);
export type DraftCommand = z.infer<typeof draftCommandSchema>;

/** What only the server sends. No schema admits these, so no client can. */
type ServerCommand =
  | { type: 'begin'; setup: DraftSetup; isCalled?: boolean }
  | { type: 'expire'; turn: number }
  | { type: 'bidCeilings'; turn: number }
  | { type: 'outage' }
  | { type: 'scheduleResume' }
  | { type: 'seatBot'; teamId: string }
  | { type: 'changeSeat'; teamId: string; isBot: boolean; isInCare: boolean }
  | { type: 'addPicks'; turn: number; sales: Sale[]; source: 'paste' | 'finish' }
  | { type: 'addPlayers' };

export type AnyCommand = DraftCommand | ServerCommand;
export type CommandOf<Type extends AnyCommand['type']> = Extract<AnyCommand, { type: Type }>;
