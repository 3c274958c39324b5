import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { ROLE_NOUNS, ROLES, type SquadRules } from '@fcl/core/protocol/rules/squadRules';
import type { Refusal } from '@fcl/core/refusal';
import { countOf, listOf } from '@fcl/core/text/phrases';
import type { Tally } from './tally';

export type Limits = Pick<LeagueRules, 'squadRules' | 'rosterSize'>;

/** Whether any rule bears on whom a team may own. The limit on starters does not. */
export const limitsSquads = ({ roles, mostOverseas, mostFromFranchise }: SquadRules) =>
  mostOverseas !== null ||
  mostFromFranchise !== null ||
  ROLES.some((role) => roles[role].least > 0 || roles[role].most !== null);

/** "1 keeper and 2 bowlers"; empty once every least is met. */
export const describeNeeds = ({ roles }: SquadRules, squad: Tally) =>
  listOf(
    ROLES.flatMap((role) => {
      const short = roles[role].least - squad.roles[role];
      return short > 0 ? countOf(short, ROLE_NOUNS[role]) : [];
    }),
  );

const goesOver = (most: number | null, have: number, change: number) =>
  most !== null && change > 0 && have + change > most;

/**
 * The rule that a change would take a squad outside, or further outside, as a phrase; null if none.
 * Every way of gaining a player asks this: a pick, a bid, a match, a retention, a claim and a trade.
 */
export function brokenRule({ squadRules, rosterSize }: Limits, squad: Tally, change: Tally): string | null {
  const { roles, mostOverseas, mostFromFranchise } = squadRules;
  if (goesOver(mostOverseas, squad.overseas, change.overseas)) return `at most ${mostOverseas} from overseas`;
  for (const [realTeamId, more] of change.franchises) {
    if (goesOver(mostFromFranchise, squad.franchises.get(realTeamId) ?? 0, more))
      return `at most ${mostFromFranchise} from one franchise`;
  }
  let [shortBefore, shortAfter] = [0, 0];
  for (const role of ROLES) {
    const { least, most } = roles[role];
    const [have, more] = [squad.roles[role], change.roles[role]];
    if (goesOver(most, have, more)) return `at most ${countOf(most ?? 0, ROLE_NOUNS[role])}`;
    if (more < 0 && have + more < least) return `at least ${countOf(least, ROLE_NOUNS[role])}`;
    shortBefore += Math.max(0, least - have);
    shortAfter += Math.max(0, least - have - more);
  }
  const spots = rosterSize - squad.size;
  const isCrowdedOut = shortAfter - Math.max(0, spots - change.size) > Math.max(0, shortBefore - spots);
  return isCrowdedOut ? `room must be kept for ${describeNeeds(squadRules, squad)}` : null;
}

export const squadRefusal = (rule: string | null | undefined, teamName?: string): Refusal | null =>
  rule
    ? {
        code: 'squadRule',
        message: `That would break the squad rules${teamName ? ` for ${teamName}` : ''}: ${rule}.`,
      }
    : null;
