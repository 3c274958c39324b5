import { useDraftStore } from '@/stores/draft';
import { legalPlayers } from '@fcl/core/draft/eligibility';
import { useRoom } from './roomContext';
import { usePicks } from './selectors';
import { useInstructions } from './useInstructions';

/** Of the players whom this user may take: the one for the gold button, and the best who is not yet in the queue. */
export function useChoices() {
  const { pool, myTeamId } = useRoom();
  const { queue } = useInstructions();
  // Only a pick changes who is left.
  usePicks();
  const legal = legalPlayers(useDraftStore().getState().state, pool, myTeamId);
  const legalIds = new Set(legal.map(({ id }) => id));
  const queued = pool.byId.get(queue.find((playerId) => legalIds.has(playerId)) ?? '');
  return { queued, first: queued ?? legal[0], unqueued: legal.find(({ id }) => !queue.includes(id)) };
}
