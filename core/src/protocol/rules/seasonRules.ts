import { instant, wholeNumber } from '@fcl/core/protocol/fields';
import { countOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { choice, rule } from './declare';

export const WAIVER_MODE_LABELS = { midnight: 'At midnight', preMatch: 'Before each match' };

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Choose a time zone such as Asia/Kolkata.');

export const SEASON_RULES = {
  timeZone: rule({
    label: 'League time zone',
    schema: timeZoneSchema,
    locksAt: 'firstMatch',
    word: (zone) => zone.replace(/_/g, ' '),
  }),
  faabBudget: rule({
    label: 'Waiver budget (FAAB)',
    schema: wholeNumber(0, 1000),
    initial: 100,
    locksAt: 'firstMatch',
    word: String,
  }),
  waiverMode: rule({ label: 'Waiver runs', ...choice(WAIVER_MODE_LABELS), locksAt: 'firstMatch' }),
  tradeReviewHours: rule({
    label: 'Trade review',
    schema: wholeNumber(1, 72),
    initial: 24,
    locksAt: 'firstMatch',
    word: (hours) => countOf(hours, 'hour'),
  }),
  vetoThreshold: rule({
    label: 'Veto threshold',
    schema: z.number().min(0).max(1),
    locksAt: 'firstMatch',
    word: (threshold, { votes }) => votes(threshold),
  }),
  tradeDeadlineAt: rule({
    label: 'Trade deadline',
    schema: instant.nullable(),
    initial: null,
    locksAt: 'firstMatch',
    word: (at, { time }) => (at === null ? 'None' : time(at)),
  }),
};
