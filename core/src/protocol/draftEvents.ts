import { z } from 'zod';
import {
  barredIdsSchema,
  bidSchema,
  draftPaceSchema,
  draftPickSchema,
  draftSetupSchema,
  pauseReasonSchema,
  rtmWindowSchema,
} from './draftState';
import { id, instant } from './fields';

const madeBy = z.enum(['team', 'clock', 'commissioner']).describe('Who took the turn');
export type MadeBy = z.infer<typeof madeBy>;

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), at: instant, ...shape });

/** Everyone in the room sees every event, so none says whether a private instruction caused it. */
export const draftEventSchema = z.discriminatedUnion('type', [
  event('start', { setup: draftSetupSchema }),
  event('pick', {
    ...draftPickSchema.omit({ turnTeamId: true }).shape,
    madeBy: madeBy.optional().describe('Absent for the sale of a lot'),
  }),
  event('nominate', { ...bidSchema.shape, playerId: id, realTeamId: id, barredIds: barredIdsSchema, madeBy }),
  event('bid', bidSchema.shape),
  event('pass', { teamId: id, playerId: id, price: z.int() }),
  event('rtmOpen', rtmWindowSchema.shape),
  event('auto', { teamId: id, on: z.boolean(), byCommissioner: z.boolean() }),
  event('botSeated', { teamId: id }),
  event('pause', { reason: pauseReasonSchema }),
  event('resumeScheduled', { resumeAt: instant }),
  event('hold', {}),
  event('resume', { byCommissioner: z.boolean() }),
  event('revert', { pickNo: z.int(), undone: z.array(draftPickSchema) }),
  event('bidVoided', { ...bidSchema.shape, playerId: id }),
  event('clocksChanged', { clocks: draftPaceSchema }),
  event('timeAdded', { seconds: z.int() }),
  event('reset', {}),
]);
export type DraftEvent = z.infer<typeof draftEventSchema>;
export type EventOf<Type extends DraftEvent['type']> = Extract<DraftEvent, { type: Type }>;
