import { CATEGORY_IDS } from '@fcl/core/cricket/categories';
import { z } from 'zod';
import { MAX_ROSTER, MAX_TEAMS, MIN_ROSTER, MIN_TEAMS } from './constants';
import { id, instant, wholeNumber } from './fields';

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

export const leagueRulesSchema = z.object({
  teamCount: wholeNumber(MIN_TEAMS, MAX_TEAMS),
  draftType: z.enum(['snake', 'auction']),
  draftAt: instant,
  pickSeconds: wholeNumber(30, 300),
  rosterSize: wholeNumber(MIN_ROSTER, MAX_ROSTER),
  starters: wholeNumber(1, MAX_ROSTER),
  rtmCards: wholeNumber(0, 6),
  rtmStyle: z.enum(['match', 'finalRaise']),
  excludedRealTeamIds: z.array(id).max(64),
  enabledCategories: z
    .array(z.enum(CATEGORY_IDS))
    .min(1, 'Keep at least one category on.')
    .max(CATEGORY_IDS.length),
  timeZone: timeZoneSchema,
  faabBudget: wholeNumber(0, 1000),
  waiverMode: z.enum(['midnight', 'preMatch']),
  tradeReviewHours: wholeNumber(1, 72),
  vetoThreshold: z.number().min(0).max(1),
  tradeDeadlineAt: instant.nullable(),
});
export type LeagueRules = z.infer<typeof leagueRulesSchema>;

export const leaguePhaseSchema = z.enum(['setup', 'drafting', 'season', 'ended']);
export type LeaguePhase = z.infer<typeof leaguePhaseSchema>;
