import type { CategoryId } from '@fcl/core/cricket/categories';
import type { Origin, Player, RealTeam, Role } from '@fcl/core/protocol/cricket';
import { type Searchable, searchPlayers } from './searchPlayers';

export interface PoolFilter {
  search: string;
  role: Role | null;
  realTeamId: string | null;
  origin: Origin | null;
  /** Without a category, the order given is kept. */
  sortBy: CategoryId | null;
}

export const NO_FILTER: PoolFilter = { search: '', role: null, realTeamId: null, origin: null, sortBy: null };

/** The search is over the whole list, so that a name which a filter hides is not taken for a typo. */
export const filterPlayers = <Listed extends Searchable & Pick<Player, 'role' | 'origin'>>(
  players: readonly Listed[],
  realTeams: readonly RealTeam[],
  { search, role, realTeamId, origin }: PoolFilter,
) =>
  searchPlayers(players, realTeams, search).filter(
    (player) =>
      (!role || player.role === role) &&
      (!realTeamId || player.realTeamId === realTeamId) &&
      (!origin || player.origin === origin),
  );
