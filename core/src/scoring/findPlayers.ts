import type { RealTeam } from '@fcl/core/protocol/cricket';
import type { LeaguePlayer } from '@fcl/core/protocol/rosters';
import { NO_FILTER, filterPlayers, type PoolFilter } from '@fcl/core/tournament/poolFilter';
import { bestFirst } from './rankPoints';

export interface PlayerFilter extends PoolFilter {
  freeAgentsOnly: boolean;
}

export const EVERY_PLAYER: PlayerFilter = { ...NO_FILTER, freeAgentsOnly: false };

export function findPlayers(
  players: readonly LeaguePlayer[],
  realTeams: readonly RealTeam[],
  filter: PlayerFilter,
): LeaguePlayer[] {
  const { freeAgentsOnly, sortBy } = filter;
  const found = filterPlayers(players, realTeams, filter).filter(
    ({ teamId }) => !freeAgentsOnly || teamId === null,
  );
  return sortBy ? found.sort((a, b) => bestFirst(sortBy, a.season, b.season)) : found;
}
