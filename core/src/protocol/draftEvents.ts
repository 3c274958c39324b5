import { z } from 'zod';
import {
  barredIdsSchema,
  bidSchema,
  draftPaceSchema,
  draftPickSchema,
  draftSetupSchema,
  pauseReasonSchema,
  rtmWindowSchema,
  saleSchema,
} from './draftState';
import { id, instant } from './fields';

const madeBy = z.enum(['team', 'clock', 'commissioner']).describe('Who took the turn');
export type MadeBy = z.infer<typeof madeBy>;

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), at: instant, ...shape });

const play = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  event(type, {
    ...shape,
    playedFor: id.optional().describe('The team for which the commissioner made this move'),
  });

export const correctionSchema = z.object({
  pickNo: z.int(),
  was: saleSchema,
  now: saleSchema.nullable().describe('Null if the sale was undone, which renumbers later picks'),
});
export type Correction = z.infer<typeof correctionSchema>;

/** Everyone in the room sees every event, so none says whether a private instruction caused it. */
export const draftEventSchema = z.discriminatedUnion('type', [
  event('start', { setup: draftSetupSchema }),
  play('pick', {
    ...draftPickSchema.omit({ turnTeamId: true }).shape,
    madeBy: madeBy.optional().describe('Absent for the sale of a lot'),
  }),
  play('nominate', { ...bidSchema.shape, playerId: id, realTeamId: id, barredIds: barredIdsSchema, madeBy }),
  play('bid', bidSchema.shape),
  play('pass', { teamId: id, playerId: id, price: z.int() }),
  play('rtmOpen', rtmWindowSchema.shape),
  event('auto', { teamId: id, on: z.boolean(), byCommissioner: z.boolean() }),
  event('botSeated', { teamId: id }),
  event('pause', { reason: pauseReasonSchema }),
  event('resumeScheduled', { resumeAt: instant }),
  event('hold', {}),
  event('resume', { byCommissioner: z.boolean() }),
  event('revert', { pickNo: z.int(), undone: z.array(draftPickSchema) }),
  event('bidVoided', { ...bidSchema.shape, playerId: id }),
  event('clocksChanged', { clocks: draftPaceSchema, was: draftPaceSchema.optional() }),
  event('timeAdded', { seconds: z.int() }),
  event('reset', {}),
  event('seatChanged', { teamId: id, isBot: z.boolean(), isInCare: z.boolean() }),
  event('called', {}),
  event('picksAdded', { sales: z.array(saleSchema), source: z.enum(['paste', 'finish']) }),
  event('corrected', { changes: z.array(correctionSchema) }),
  event('playersAdded', { players: z.array(z.object({ id, name: z.string() })) }),
]);
export type DraftEvent = z.infer<typeof draftEventSchema>;
export type EventOf<Type extends DraftEvent['type']> = Extract<DraftEvent, { type: Type }>;
