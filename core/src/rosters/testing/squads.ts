import { NO_SQUAD_RULES, ROLES } from '@fcl/core/protocol/rules/squadRules';

/** Squad rules from only their limits: `{ wk: [1, 2], mostOverseas: 3 }`. */
export function squadRules(limits = {}) {
  const { mostOverseas = null, mostFromFranchise = null, mostOverseasStarters = null } = limits;
  const roles = ROLES.map((role) => [
    role,
    { least: limits[role]?.[0] ?? 0, most: limits[role]?.[1] ?? null },
  ]);
  return {
    ...NO_SQUAD_RULES,
    roles: Object.fromEntries(roles),
    mostOverseas,
    mostFromFranchise,
    mostOverseasStarters,
  };
}

/** Players from a line such as "bat wk* bowl@U ?": a star is from overseas, and the franchise is T unless named. */
export const members = (line) =>
  line
    .split(' ')
    .filter(Boolean)
    .map((word) => ({
      role: word.match(/^[a-z]+/)?.[0] ?? null,
      origin: word.includes('*') ? 'overseas' : null,
      realTeamId: word.split('@')[1] ?? 'T',
    }));
