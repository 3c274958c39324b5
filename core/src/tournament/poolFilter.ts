import type { CategoryId } from '@fcl/core/cricket/categories';
import type { Player, Role } from '@fcl/core/protocol/cricket';
import { matchesSearch } from '@fcl/core/text/search';

export interface PoolFilter {
  search: string;
  role: Role | null;
  realTeamId: string | null;
  /** Without a category, the order given is kept. */
  sortBy: CategoryId | null;
}

export const NO_FILTER: PoolFilter = { search: '', role: null, realTeamId: null, sortBy: null };

export const passesFilter = (
  player: Pick<Player, 'name' | 'role' | 'realTeamId'>,
  { search, role, realTeamId }: PoolFilter,
) =>
  (!role || player.role === role) &&
  (!realTeamId || player.realTeamId === realTeamId) &&
  (!search || matchesSearch(player.name, search));
