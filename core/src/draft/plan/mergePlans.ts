import { limitOn } from '@fcl/core/draft/instructions';
import type { Ceiling, Instructions } from '@fcl/core/protocol/draftInstructions';

interface Versions<Value> {
  /** As its editor found it. */
  seen: Value;
  wanted: Value;
  /** As it is now, which another device or a pass may have changed meanwhile. */
  stored: Value;
}

function mergeQueues({ seen, wanted, stored }: Versions<string[]>): string[] {
  const kept = wanted.filter((id) => seen.includes(id));
  const isReordered = seen.filter((id) => wanted.includes(id)).some((id, place) => id !== kept[place]);
  const belongs = (id: string) => (wanted.includes(id) === seen.includes(id) ? stored : wanted).includes(id);
  return [...new Set(isReordered ? [...wanted, ...stored] : [...stored, ...wanted])].filter(belongs);
}

function mergeLimits({ seen, wanted, stored }: Versions<Ceiling[]>): Ceiling[] {
  return [...new Set([...stored, ...wanted].map(({ playerId }) => playerId))].flatMap((playerId) => {
    const [was, now] = [limitOn(seen, playerId), limitOn(wanted, playerId)];
    const isUntouched = was?.amount === now?.amount && was?.raiseTo === now?.raiseTo;
    return (isUntouched ? limitOn(stored, playerId) : now) ?? [];
  });
}

const mergeSwitch = ({ seen, wanted, stored }: Versions<boolean | undefined>) =>
  wanted === seen ? stored : wanted;

/** Makes only the changes that an editor made, so that a slow save never undoes a quicker one. */
export function mergePlans({ seen, wanted, stored }: Versions<Instructions>): Instructions {
  const versionsOf = <Name extends keyof Instructions>(name: Name) => ({
    seen: seen[name],
    wanted: wanted[name],
    stored: stored[name],
  });
  return {
    queue: mergeQueues(versionsOf('queue')),
    ceilings: mergeLimits(versionsOf('ceilings')),
    matchLimits: mergeLimits(versionsOf('matchLimits')),
    passOutsidePlan: mergeSwitch(versionsOf('passOutsidePlan')),
    nominateFromQueue: mergeSwitch(versionsOf('nominateFromQueue')),
  };
}
