import { ROLES, type SquadRules } from '@fcl/core/protocol/rules/squadRules';
import { sumOf } from '@fcl/core/statistics';
import type { Limits } from './brokenRule';
import type { Tally } from './tally';

/** How many more of some kind of player all these squads together have room for. */
export const roomFor = (
  rosterSize: number,
  squads: readonly Tally[],
  most: number | null,
  countOf: (squad: Tally) => number,
) =>
  sumOf(
    squads.map((squad) =>
      Math.max(0, Math.min(rosterSize - squad.size, (most ?? Infinity) - countOf(squad))),
    ),
  );

/** The open spots of every squad, as the limits of one great squad that is still empty. Franchises are left out. */
export function demandOf({ squadRules, rosterSize }: Limits, squads: readonly Tally[]): Limits {
  const roles = ROLES.map((role) => {
    const { least, most } = squadRules.roles[role];
    const room = (limit: number | null) => roomFor(rosterSize, squads, limit, ({ roles }) => roles[role]);
    return [role, { least: room(least), most: room(most) }];
  });
  return {
    rosterSize: sumOf(squads.map(({ size }) => rosterSize - size)),
    squadRules: {
      roles: Object.fromEntries(roles) as SquadRules['roles'],
      mostOverseas: roomFor(rosterSize, squads, squadRules.mostOverseas, ({ overseas }) => overseas),
      mostFromFranchise: null,
      mostOverseasStarters: null,
    },
  };
}
