import { availablePlayers, squadOf } from '@fcl/core/draft/availablePlayers';
import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import { ROLES } from '@fcl/core/protocol/rules/squadRules';
import { brokenRule, limitsSquads } from '@fcl/core/rosters/squadRules/brokenRule';
import { demandOf } from '@fcl/core/rosters/squadRules/demand';
import { countIn, tally, tallyOf } from '@fcl/core/rosters/squadRules/tally';
import { oncePerPick } from './oncePerPick';

/** One number for each pair of role and origin: a whole pool is sorted into kinds at every pick. */
const kindOf = ({ role, origin }: PoolPlayer) =>
  (role ? ROLES.indexOf(role) + 1 : 0) * 3 + (origin === 'overseas' ? 2 : origin ? 1 : 0);

/**
 * What the squad rules add to a player's value, or take from it. He is worth only as much as he beats the best
 * player of use in his place who will go undrafted: more for a needed keeper, less when overseas places are few.
 */
export const scarcity = oncePerPick((state, pool): ((player: PoolPlayer) => number) => {
  if (!limitsSquads(state.rules.squadRules)) return () => 0;
  const available = availablePlayers(state, pool);
  const demand = demandOf(
    state.rules,
    state.teams.map(({ id }) => tally(squadOf(state, pool, id))),
  );

  const drafted = tally([]);
  const lastDrafted = new Map<number, PoolPlayer>();
  const bestLeft = new Map<number, PoolPlayer>();
  for (const player of available) {
    const kind = kindOf(player);
    if (drafted.size < demand.rosterSize && !brokenRule(demand, drafted, tallyOf(player))) {
      countIn(drafted, player);
      lastDrafted.set(kind, player);
    } else if (!bestLeft.has(kind)) bestLeft.set(kind, player);
  }

  const usual = (available[demand.rosterSize] ?? available.at(-1))?.value ?? 0;
  const premiums = new Map([...bestLeft].map(([kind, { value }]) => [kind, Math.min(0, usual - value)]));
  for (const [kind, last] of lastDrafted) {
    const standIn = [...bestLeft.values()].find(
      (other) => !brokenRule(demand, drafted, tally([other], [last])),
    );
    premiums.set(kind, usual - (standIn ?? last).value);
  }
  return (player) => premiums.get(kindOf(player)) ?? 0;
});
