import { MAX_ROSTER } from '@fcl/core/protocol/constants';
import { type Role, roleSchema } from '@fcl/core/protocol/cricket';
import { wholeNumber } from '@fcl/core/protocol/fields';
import { capitalized, countOf } from '@fcl/core/text/phrases';
import { z } from 'zod';
import { rule } from './declare';

export const ROLES = roleSchema.options;
export const ROLE_NOUNS: Record<Role, string> = {
  bat: 'batter',
  bowl: 'bowler',
  ar: 'all-rounder',
  wk: 'keeper',
};

const count = wholeNumber(0, MAX_ROSTER);
const most = count.nullable().describe('Null for no limit');
const roleLimitSchema = z.object({ least: count, most });
type RoleLimit = z.infer<typeof roleLimitSchema>;

const squadRulesSchema = z.object({
  roles: z.record(roleSchema, roleLimitSchema),
  mostOverseas: most,
  mostFromFranchise: most,
  mostOverseasStarters: most,
});
export type SquadRules = z.infer<typeof squadRulesSchema>;

const ANY: RoleLimit = { least: 0, most: null };
export const NO_SQUAD_RULES: SquadRules = {
  roles: { bat: ANY, bowl: ANY, ar: ANY, wk: ANY },
  mostOverseas: null,
  mostFromFranchise: null,
  mostOverseasStarters: null,
};

function describeRole({ least, most }: RoleLimit, noun: string): string | false {
  if (most === null) return least > 0 && `at least ${countOf(least, noun)}`;
  if (least === 0) return `at most ${countOf(most, noun)}`;
  return least === most ? `exactly ${countOf(most, noun)}` : `${least} to ${most} ${noun}s`;
}

/** A phrase for each limit in force. */
export const listSquadRules = (rules: SquadRules): string[] =>
  [
    ...ROLES.map((role) => describeRole(rules.roles[role], ROLE_NOUNS[role])),
    rules.mostOverseas !== null && `at most ${rules.mostOverseas} from overseas`,
    rules.mostOverseasStarters !== null &&
      `at most ${countOf(rules.mostOverseasStarters, 'overseas starter')}`,
    rules.mostFromFranchise !== null && `at most ${rules.mostFromFranchise} from one franchise`,
  ].filter((phrase) => phrase !== false);

export const SQUAD_RULES = {
  squadRules: rule({
    label: 'Squad rules',
    schema: squadRulesSchema,
    initial: NO_SQUAD_RULES,
    locksAt: 'draft',
    word: (rules) => capitalized(listSquadRules(rules).join(', ')) || 'None',
  }),
};
