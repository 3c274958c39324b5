import { z } from 'zod';
import { id, instant, wholeNumber } from './fields';

export const MAX_PERIODS = 200;
export const MAX_MATCHES_PER_PERIOD = 100;

/** From `startAt` up to, but not including, `endAt`. */
const spanSchema = z.object({ startAt: instant, endAt: instant });
export type Span = z.infer<typeof spanSchema>;

export const periodSchema = spanSchema.extend({ id });
export type Period = z.infer<typeof periodSchema>;

export const schedulePlanSchema = z.object({
  cadence: z.enum(['weekly', 'matches', 'whole']),
  matchesPerPeriod: wholeNumber(1, MAX_MATCHES_PER_PERIOD).describe('Used when the cadence is "matches"'),
  playoffs: z.enum(['included', 'merged', 'leftOut']),
});
export type SchedulePlan = z.infer<typeof schedulePlanSchema>;

export const scheduleSchema = z.object({
  plan: schedulePlanSchema
    .nullable()
    .describe('Periods follow the fixtures by this plan; null if set by hand'),
  periods: z.array(spanSchema).max(MAX_PERIODS, `Use at most ${MAX_PERIODS} periods.`),
});
export type Schedule = z.infer<typeof scheduleSchema>;
