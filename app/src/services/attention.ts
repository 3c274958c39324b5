import { serverQuery } from '@/api/queries';
import { listAttention } from '@fcl/core/protocol/attention';
import { SECOND } from '@fcl/core/time';

/** Given a league it reloads with that league. It also polls: Home watches no league, and draft dates simply arrive. */
export const attentionQuery = (leagueId?: string) => ({
  ...serverQuery(listAttention, {}),
  queryKey: [leagueId ?? null, listAttention.path],
  refetchInterval: 30 * SECOND,
});
