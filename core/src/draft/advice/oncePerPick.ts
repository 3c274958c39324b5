import type { DraftPool } from '@fcl/core/draft/room';
import type { DraftState } from '@fcl/core/protocol/draftState';

/** Remembers what depends only on the picks made, so that it is not worked out again at every bid. */
export function oncePerPick<Result>(work: (state: DraftState, pool: DraftPool) => Result) {
  const remembered = new WeakMap<DraftState['picks'], { pool: DraftPool; result: Result }>();
  return (state: DraftState, pool: DraftPool): Result => {
    const known = remembered.get(state.picks);
    if (known?.pool === pool) return known.result;
    const result = work(state, pool);
    remembered.set(state.picks, { pool, result });
    return result;
  };
}
