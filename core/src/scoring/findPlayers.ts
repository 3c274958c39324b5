import { dealFor } from '@fcl/core/market/market';
import type { RealTeam } from '@fcl/core/protocol/cricket';
import type { Market } from '@fcl/core/protocol/market';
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
  market?: Market,
): LeaguePlayer[] {
  const { freeAgentsOnly, sortBy } = filter;
  const found = filterPlayers(players, realTeams, filter).filter(
    ({ id, teamId }) => !freeAgentsOnly || (teamId === null && !(market && dealFor(market, id))),
  );
  return sortBy ? found.sort((a, b) => bestFirst(sortBy, a.season, b.season)) : found;
}
