import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { NO_FILTER, passesFilter, type PoolFilter } from '@fcl/core/tournament/poolFilter';
import { bestFirst } from './rankPoints';

export interface PlayerFilter extends PoolFilter {
  freeAgentsOnly: boolean;
}

export const EVERY_PLAYER: PlayerFilter = { ...NO_FILTER, freeAgentsOnly: false };

export function findPlayers(players: readonly LeaguePlayer[], filter: PlayerFilter): LeaguePlayer[] {
  const { freeAgentsOnly, sortBy } = filter;
  const found = players.filter(
    (player) => (!freeAgentsOnly || player.teamId === null) && passesFilter(player, filter),
  );
  return sortBy ? found.sort((a, b) => bestFirst(sortBy, a.season, b.season)) : found;
}
