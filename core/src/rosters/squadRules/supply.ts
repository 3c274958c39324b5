import { groupBy } from '@fcl/core/groupBy';
import type { Role } from '@fcl/core/protocol/cricket';
import { ROLE_NOUNS, ROLES } from '@fcl/core/protocol/rules/squadRules';
import { sumOf } from '@fcl/core/statistics';
import { countOf, listOf } from '@fcl/core/text/phrases';
import type { Limits } from './brokenRule';
import { demandOf, roomFor } from './demand';
import type { Member, Tally } from './tally';

const KINDS: (Role | null)[] = [...ROLES, null];
/** Every set of roles, smallest first, so that a shortage is told as narrowly as it can be. */
const ROLE_SETS = KINDS.reduce<(Role | null)[][]>(
  (sets, kind) => [...sets, ...sets.map((set) => [...set, kind])],
  [[]],
)
  .slice(1)
  .sort((a, b) => a.length - b.length);

function nameOf(set: readonly (Role | null)[]): string {
  if (set.includes(null)) {
    const others = ROLES.filter((role) => !set.includes(role)).map((role) => `${ROLE_NOUNS[role]}s`);
    return others.length === 0 ? 'players' : `players besides their ${listOf(others)}`;
  }
  return listOf(set.map((role) => `${ROLE_NOUNS[role as Role]}s`));
}

/** Rules that contradict themselves, whatever the pool. */
export function contradiction({ squadRules: { roles }, rosterSize }: Limits): string | null {
  const upsideDown = ROLES.find((role) => roles[role].least > (roles[role].most ?? Infinity));
  if (upsideDown) {
    const { least, most } = roles[upsideDown];
    return `At least ${countOf(least, ROLE_NOUNS[upsideDown])} is more than the most, ${most}.`;
  }
  const needed = sumOf(ROLES.map((role) => roles[role].least));
  return needed > rosterSize ? `The leasts add up to ${needed}, but a roster holds ${rosterSize}.` : null;
}

/**
 * Says, with the numbers, that the players left cannot complete all these squads; null if they can.
 * Each set of roles has to supply both its own leasts and the spots that the other roles' mosts leave open.
 * It counts all squads together, so a rare pool passes that cannot be dealt out; the rules then lapse for a pick.
 */
export function supplyProblem(
  limits: Limits,
  squads: readonly Tally[],
  pool: readonly Member[],
): string | null {
  const { rosterSize: spots, squadRules: demand } = demandOf(limits, squads);
  const withinFranchiseLimit = (players: readonly Member[]) =>
    sumOf(
      [...groupBy(players, ({ realTeamId }) => realTeamId)].map(([realTeamId, { length }]) => {
        const have = ({ franchises }: Tally) => franchises.get(realTeamId) ?? 0;
        return Math.min(
          length,
          roomFor(limits.rosterSize, squads, limits.squadRules.mostFromFranchise, have),
        );
      }),
    );

  for (const set of ROLE_SETS) {
    const leasts = sumOf(set.map((role) => (role ? demand.roles[role].least : 0)));
    const othersRoom = sumOf(
      KINDS.filter((kind) => !set.includes(kind)).map((role) => (role && demand.roles[role].most) ?? spots),
    );
    const needed = Math.max(leasts, spots - othersRoom);
    const players = pool.filter(({ role }) => set.includes(role));
    const usable = Math.min(
      withinFranchiseLimit(players),
      withinFranchiseLimit(players.filter(({ origin }) => origin !== 'overseas')) +
        (demand.mostOverseas ?? 0),
    );
    if (usable >= needed) continue;
    const supply =
      usable < players.length
        ? `the limits let them take only ${usable} of the ${players.length} in the pool`
        : `the pool has ${players.length}`;
    return `${squads.length} teams need ${needed} ${nameOf(set)}, but ${supply}.`;
  }
  return null;
}
