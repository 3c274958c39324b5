import type { Role } from '../protocol/cricket';
import type { LeaguePlayer } from '../protocol/rosters';
import type { CategoryId } from '../scoring/categories';
import { bestFirst } from '../scoring/rankPoints';
import { matchesSearch } from '../text/search';

export interface PlayerFilter {
  search: string;
  freeAgentsOnly: boolean;
  role: Role | null;
  realTeamId: string | null;
  /** A category of this season's figures; otherwise the order given is kept. */
  sortBy: CategoryId | null;
}

export const EVERY_PLAYER: PlayerFilter = {
  search: '',
  freeAgentsOnly: false,
  role: null,
  realTeamId: null,
  sortBy: null,
};

export function findPlayers(players: readonly LeaguePlayer[], filter: PlayerFilter): LeaguePlayer[] {
  const { search, freeAgentsOnly, role, realTeamId, sortBy } = filter;
  const found = players.filter(
    (player) =>
      (!freeAgentsOnly || player.teamId === null) &&
      (!role || player.role === role) &&
      (!realTeamId || player.realTeamId === realTeamId) &&
      matchesSearch(player.name, search),
  );
  return sortBy ? found.sort((a, b) => bestFirst(sortBy, a.season, b.season)) : found;
}
