import type { PoolPlayer } from '@fcl/core/protocol/cricket';
import type { DraftPool } from './room';

/** The players who have joined the tournament since a draft's pool was frozen, ranked below all of it. */
export function latePlayers(frozen: DraftPool, current: readonly PoolPlayer[]): PoolPlayer[] {
  const { rank = 0, value = 0 } = frozen.players.at(-1) ?? {};
  return current
    .filter(({ id }) => !frozen.byId.has(id))
    .map((player, index) => ({ ...player, rank: rank + index + 1, value }));
}
