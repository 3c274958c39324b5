import { z } from 'zod';
import { filledShapeOf } from './rules/declare';
import { DRAFT_RULES } from './rules/draftRules';
import { RETENTION_RULES } from './rules/retentionRules';
import { SCORING_RULES } from './rules/scoringRules';
import { SEASON_RULES } from './rules/seasonRules';
import { SQUAD_RULES } from './rules/squadRules';

/** Every league rule, each declared once. Schemas, defaults, locks and wording are all read from here. */
export const RULES = {
  ...DRAFT_RULES,
  ...SQUAD_RULES,
  ...RETENTION_RULES,
  ...SCORING_RULES,
  ...SEASON_RULES,
};

export const leagueRulesSchema = z.object(filledShapeOf(RULES));
export type LeagueRules = z.infer<typeof leagueRulesSchema>;

/** What a new league has of the rules that it is not asked for, and that do not follow from its size. */
export const INITIAL_RULES = leagueRulesSchema.partial().parse({}) as LeagueRules;

export const leaguePhaseSchema = z.enum(['setup', 'drafting', 'season', 'ended']);
export type LeaguePhase = z.infer<typeof leaguePhaseSchema>;
